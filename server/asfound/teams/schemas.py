from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from asfound.models.membership import Role
from asfound.schemas import NULL_AS_DEFAULT, ApiModel, EmailAddress, Language


class InvitationRequest(ApiModel):
    email: EmailAddress
    language: Annotated[Language, NULL_AS_DEFAULT] = Language.EN


class SentInvitation(ApiModel):
    id: UUID
    email: str
    expires_at: datetime


class ReceivedInvitation(ApiModel):
    id: UUID
    workspace_name: str
    inviter_name: str
    expires_at: datetime


class AcceptedInvitation(ApiModel):
    workspace_id: UUID


class TeamMember(ApiModel):
    id: UUID = Field(description="The membership's id, as the /members routes take it.")
    user_id: UUID
    display_name: str
    email: str
    role: Role
    has_seat: bool = Field(description="False for the members past the plan's seat limit.")


class TeamResponse(ApiModel):
    has_team_plan: bool
    seat_limit: int
    members: list[TeamMember] = Field(description="The owner first, then by seniority.")
    invitations: list[SentInvitation] = Field(description="Each one holds a seat.")
