from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from asfound.models.base import Base, CreatedAtColumn, EmailColumn, NameColumn, UuidPrimaryKey
from asfound.models.user import User
from asfound.models.workspace import Workspace
from asfound.schemas import Language


class Role(StrEnum):
    OWNER = auto()
    MANAGER = auto()
    MEMBER = auto()


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Membership(Base):
    """A user's access to a workspace. An invitation is a Membership with no `user_id` yet."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("workspace_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invited_email: Mapped[EmailColumn | None] = mapped_column(index=True)
    inviter_name: Mapped[NameColumn | None]
    invitation_language: Mapped[Language | None]
    invitation_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAtColumn]
    joined_at: Mapped[datetime | None]

    workspace: Mapped[Workspace] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def is_manager(self) -> bool:
        return self.role in (Role.OWNER, Role.MANAGER)
