from uuid import UUID

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.limits import MAX_ZONE_NAME_LENGTH
from asfound.models.base import Base
from asfound.models.photo import Photo
from asfound.models.report_enums import Condition


class Zone(Base):
    __tablename__ = "zones"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str] = mapped_column(String(MAX_ZONE_NAME_LENGTH))
    note: Mapped[str] = mapped_column(Text)
    condition: Mapped[Condition | None]
    linked_zone_id: Mapped[UUID | None]

    photos: Mapped[list[Photo]] = relationship(order_by=Photo.position, lazy="selectin")
