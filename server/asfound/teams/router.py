from uuid import UUID

from fastapi import APIRouter

from asfound.auth.dependencies import CurrentUser
from asfound.dependencies import DbSession, Services
from asfound.errors import ServiceUnavailableError
from asfound.integrations.task_queue import TaskName
from asfound.teams import invitations, members
from asfound.teams.schemas import (
    AcceptedInvitation,
    InvitationRequest,
    SentInvitation,
    TeamResponse,
)
from asfound.workspaces.dependencies import ManagerMembership

router = APIRouter(tags=["teams"])


@router.get("/team")
def get_team(manager: ManagerMembership, db_session: DbSession) -> TeamResponse:
    return members.get_team(db_session, manager.workspace_id)


@router.post("/invitations", status_code=201)
def create_invitation(
    request: InvitationRequest,
    manager: ManagerMembership,
    user: CurrentUser,
    db_session: DbSession,
    services: Services,
) -> SentInvitation:
    invitation = invitations.invite_member(
        db_session, manager=manager, inviter=user, email=request.email, language=request.language
    )
    db_session.commit()
    if not services.task_queue.enqueue_task(TaskName.SEND_INVITATION, invitation_id=invitation.id):
        invitations.revert_invitation(db_session, invitation)
        db_session.commit()
        raise ServiceUnavailableError("task queue is unavailable, so no invitation was sent")
    return members.build_sent_invitation(invitation)


@router.delete("/invitations/{invitation_id}", status_code=204)
def cancel_invitation(
    invitation_id: UUID, manager: ManagerMembership, db_session: DbSession
) -> None:
    invitations.cancel_invitation(db_session, manager=manager, invitation_id=invitation_id)
    db_session.commit()


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, user: CurrentUser, db_session: DbSession
) -> AcceptedInvitation:
    membership = invitations.accept_invitation(db_session, user=user, invitation_id=invitation_id)
    db_session.commit()
    return AcceptedInvitation(workspace_id=membership.workspace_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(invitation_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    invitations.decline_invitation(db_session, user=user, invitation_id=invitation_id)
    db_session.commit()


@router.delete("/members/{membership_id}", status_code=204)
def remove_member(
    membership_id: UUID, manager: ManagerMembership, db_session: DbSession, services: Services
) -> None:
    members.remove_member(db_session, manager=manager, membership_id=membership_id)
    db_session.commit()
    # Each WebSocket checks its access on an event, so this closes the removed member's.
    services.event_publisher.publish_reports_changed(manager.workspace_id)


@router.post("/members/{membership_id}/transfer", status_code=204)
def transfer_management(
    membership_id: UUID, manager: ManagerMembership, db_session: DbSession, services: Services
) -> None:
    members.transfer_management(db_session, manager=manager, membership_id=membership_id)
    db_session.commit()
    # Both users now see other reports than before.
    services.event_publisher.publish_reports_changed(manager.workspace_id)
