from typing import Annotated
from uuid import UUID

from pydantic import Field

from asfound.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from asfound.models.credit import Plan
from asfound.models.membership import Role
from asfound.schemas import ApiModel, Name
from asfound.teams.schemas import ReceivedInvitation


class WorkspaceSummary(ApiModel):
    id: UUID
    name: str
    role: Role
    plan: Plan


class AccountResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    has_password: bool
    workspaces: list[WorkspaceSummary]
    invitations: list[ReceivedInvitation]


class AccountUpdate(ApiModel):
    display_name: Name


class PasswordUpdate(ApiModel):
    password: Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
