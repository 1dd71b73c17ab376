from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.models.base import Base, CreatedAtColumn, UuidPrimaryKey
from asfound.models.report_enums import CaptureSource


class StoredPoint(TypedDict):
    x: float
    y: float


class PhotoUpload(Base):
    """An uploaded JPEG and its renditions. Their media keys derive from `id`.

    An unattached upload without an `uploader_id` is unreachable: it is still being stored, or it
    waits for the purge task.
    """

    __tablename__ = "photo_uploads"
    __table_args__ = (
        UniqueConstraint("uploader_id", "photo_id"),
        Index(None, "is_attached", "uploader_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    photo_id: Mapped[UUID]
    is_attached: Mapped[bool] = mapped_column(default=False)
    width: Mapped[int]
    height: Mapped[int]
    # Keyed by RenditionSize.name.
    rendition_byte_sizes: Mapped[dict[str, int]] = mapped_column(JSON)
    created_at: Mapped[CreatedAtColumn]


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        ForeignKeyConstraint(
            ["report_id", "zone_id"], ["zones.report_id", "zones.id"], ondelete="CASCADE"
        ),
    )

    report_id: Mapped[UUID] = mapped_column(primary_key=True)
    zone_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("photo_uploads.id", ondelete="CASCADE"), unique=True
    )
    position: Mapped[int]
    taken_at: Mapped[datetime]
    capture_source: Mapped[CaptureSource]
    damage_markers: Mapped[list[StoredPoint]] = mapped_column(JSON)

    upload: Mapped[PhotoUpload] = relationship(lazy="joined", innerjoin=True)
