from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from asfound.limits import MAX_COMPANY_ADDRESS_LENGTH
from asfound.models.base import Base, CreatedAtColumn, NameColumn, UuidPrimaryKey


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[NameColumn] = mapped_column(default="")
    address: Mapped[str] = mapped_column(String(MAX_COMPANY_ADDRESS_LENGTH), default="")
    logo_key: Mapped[str | None] = mapped_column(String(128))
    extra_addresses: Mapped[list[str]] = mapped_column(JSON, default=list)
    created_at: Mapped[CreatedAtColumn]
