from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.models.base import Base, CreatedAtColumn, EmailColumn
from asfound.models.user import User
from asfound.schemas import Language


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAtColumn]
    last_used_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """The latest code requested for an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[EmailColumn] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(index=True)
    language: Mapped[Language]
    # NULL until the worker generates the code, which therefore never passes through the broker.
    code_hash: Mapped[str | None] = mapped_column(String(255))
    guess_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
