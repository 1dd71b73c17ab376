from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session, joinedload

from asfound.billing.plans import get_current_product
from asfound.billing.seats import list_members_by_seniority
from asfound.clock import get_current_time
from asfound.errors import NotFoundError
from asfound.limits import INVITATION_LIFETIME, INVITATIONS_PER_WORKSPACE, MAX_NAME_LENGTH
from asfound.models.credit import Plan
from asfound.models.membership import Membership, MembershipStatus, Role
from asfound.models.user import User
from asfound.rate_limiting import consume_rate_limit, refund_rate_limit
from asfound.schemas import Language
from asfound.teams.access import lock_managed_workspace
from asfound.teams.errors import AlreadyMemberError, SeatLimitError, TeamPlanRequiredError
from asfound.teams.schemas import ReceivedInvitation
from asfound.workspaces.service import lock_workspace

DELETE_INVITATIONS = delete(Membership).where(Membership.status == MembershipStatus.INVITED)


def select_pending_invitations() -> Select[Membership]:
    return (
        select(Membership)
        .options(joinedload(Membership.workspace))
        .where(
            Membership.status == MembershipStatus.INVITED,
            Membership.invitation_expires_at > get_current_time(),
        )
        .order_by(Membership.created_at)
    )


def list_sent_invitations(db_session: Session, workspace_id: UUID) -> list[Membership]:
    query = select_pending_invitations().where(Membership.workspace_id == workspace_id)
    return list(db_session.scalars(query))


def list_received_invitations(db_session: Session, user: User) -> list[ReceivedInvitation]:
    query = select_pending_invitations().where(Membership.invited_email == user.email)
    return [
        ReceivedInvitation(
            id=invitation.id,
            workspace_name=invitation.workspace.name,
            inviter_name=invitation.inviter_name,
            expires_at=invitation.invitation_expires_at,
        )
        for invitation in db_session.scalars(query)
    ]


def invite_member(
    db_session: Session, *, manager: Membership, inviter: User, email: str, language: Language
) -> Membership:
    workspace_id = manager.workspace_id
    lock_managed_workspace(db_session, manager)
    members = list_members_by_seniority(db_session, workspace_id)
    seat_holder_emails = [
        *(member.user.email for member in members if member.user),
        *(sent.invited_email for sent in list_sent_invitations(db_session, workspace_id)),
    ]
    if email in seat_holder_emails:
        raise AlreadyMemberError(
            f"email is already active or invited in workspace_id={workspace_id}"
        )
    _require_free_seat(db_session, workspace_id, used_seat_count=len(seat_holder_emails))
    consume_rate_limit(db_session, INVITATIONS_PER_WORKSPACE, subject=workspace_id)
    db_session.execute(
        DELETE_INVITATIONS.where(
            Membership.workspace_id == workspace_id,
            Membership.invitation_expires_at <= get_current_time(),
        )
    )
    invitation = Membership(
        workspace_id=workspace_id,
        role=Role.MEMBER,
        status=MembershipStatus.INVITED,
        invited_email=email,
        inviter_name=inviter.display_name or inviter.email[:MAX_NAME_LENGTH],
        invitation_language=language,
        invitation_expires_at=get_current_time() + INVITATION_LIFETIME,
    )
    db_session.add(invitation)
    return invitation


def revert_invitation(db_session: Session, invitation: Membership) -> None:
    """Undo invite_member: free the seat, and refund the event of the rate limit."""
    lock_workspace(db_session, invitation.workspace_id)
    db_session.execute(DELETE_INVITATIONS.where(Membership.id == invitation.id))
    refund_rate_limit(db_session, INVITATIONS_PER_WORKSPACE, subject=invitation.workspace_id)


def cancel_invitation(db_session: Session, *, manager: Membership, invitation_id: UUID) -> None:
    lock_managed_workspace(db_session, manager)
    query = select_pending_invitations().where(Membership.workspace_id == manager.workspace_id)
    db_session.delete(_get_invitation(db_session, query, invitation_id))


def accept_invitation(db_session: Session, *, user: User, invitation_id: UUID) -> Membership:
    invitation = _lock_received_invitation(db_session, user, invitation_id)
    workspace_id = invitation.workspace_id
    # The plan may have lapsed or shrunk since the invitation was sent.
    member_count = len(list_members_by_seniority(db_session, workspace_id))
    _require_free_seat(db_session, workspace_id, used_seat_count=member_count)
    db_session.delete(invitation)
    removed_membership = db_session.scalar(
        select(Membership).filter_by(workspace_id=workspace_id, user_id=user.id)
    )
    membership = removed_membership or Membership(workspace_id=workspace_id, user_id=user.id)
    membership.role = Role.MEMBER
    membership.status = MembershipStatus.ACTIVE
    membership.joined_at = get_current_time()
    db_session.add(membership)
    return membership


def decline_invitation(db_session: Session, *, user: User, invitation_id: UUID) -> None:
    db_session.delete(_lock_received_invitation(db_session, user, invitation_id))


def _require_free_seat(db_session: Session, workspace_id: UUID, *, used_seat_count: int) -> None:
    product = get_current_product(db_session, workspace_id)
    if product.plan is not Plan.TEAM:
        raise TeamPlanRequiredError(f"workspace_id={workspace_id} is on plan={product.plan}")
    if used_seat_count >= product.seat_count:
        raise SeatLimitError(
            f"used_seat_count {used_seat_count} has reached seat_limit ({product.seat_count})",
            seat_limit=product.seat_count,
        )


def _lock_received_invitation(db_session: Session, user: User, invitation_id: UUID) -> Membership:
    query = select_pending_invitations().where(Membership.invited_email == user.email)
    lock_workspace(db_session, _get_invitation(db_session, query, invitation_id).workspace_id)
    # Read again: the request that held the lock may have cancelled or accepted the invitation.
    return _get_invitation(db_session, query, invitation_id)


def _get_invitation(
    db_session: Session, query: Select[Membership], invitation_id: UUID
) -> Membership:
    invitation = db_session.scalar(query.where(Membership.id == invitation_id))
    if invitation is None:
        raise NotFoundError(f"no pending invitation with invitation_id={invitation_id}")
    return invitation
