from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from asfound.models.base import Base, CreatedAtColumn, EmailColumn, NameColumn, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[EmailColumn] = mapped_column(unique=True)
    display_name: Mapped[NameColumn] = mapped_column(default="")
    password_hash: Mapped[str | None] = mapped_column(String(255))
    created_at: Mapped[CreatedAtColumn]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
