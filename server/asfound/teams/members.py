from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.billing.plans import get_current_product
from asfound.billing.seats import list_members_by_seniority
from asfound.errors import NotFoundError
from asfound.models.credit import Plan
from asfound.models.membership import Membership, MembershipStatus, Role
from asfound.models.user import User
from asfound.teams.access import lock_managed_workspace
from asfound.teams.errors import InvalidMemberError, TeamHasMembersError
from asfound.teams.invitations import DELETE_INVITATIONS, list_sent_invitations
from asfound.teams.schemas import SentInvitation, TeamMember, TeamResponse
from asfound.workspaces.service import create_workspace, list_user_memberships, lock_workspace


def build_sent_invitation(invitation: Membership) -> SentInvitation:
    return SentInvitation(
        id=invitation.id,
        email=invitation.invited_email,
        expires_at=invitation.invitation_expires_at,
    )


def get_team(db_session: Session, workspace_id: UUID) -> TeamResponse:
    product = get_current_product(db_session, workspace_id)
    return TeamResponse(
        has_team_plan=product.plan is Plan.TEAM,
        seat_limit=product.seat_count,
        members=[
            TeamMember(
                id=member.id,
                user_id=member.user.id,
                display_name=member.user.display_name,
                email=member.user.email,
                role=member.role,
                has_seat=seat_index < product.seat_count,
            )
            for seat_index, member in enumerate(list_members_by_seniority(db_session, workspace_id))
            if member.user
        ],
        invitations=[
            build_sent_invitation(invitation)
            for invitation in list_sent_invitations(db_session, workspace_id)
        ],
    )


def remove_member(db_session: Session, *, manager: Membership, membership_id: UUID) -> None:
    _lock_other_member(db_session, manager, membership_id).status = MembershipStatus.REMOVED


def transfer_management(db_session: Session, *, manager: Membership, membership_id: UUID) -> None:
    """Make `membership_id` the owner. The former owner stays in the team as a member."""
    new_owner = _lock_other_member(db_session, manager, membership_id)
    former_owner = list_members_by_seniority(db_session, manager.workspace_id)[0]
    former_owner.role = Role.MEMBER
    new_owner.role = Role.OWNER
    user = db_session.get_one(User, former_owner.user_id)
    roles = {membership.role for membership in list_user_memberships(db_session, user.id)}
    if Role.OWNER not in roles:
        create_workspace(db_session, owner=user)


def leave_all_teams(db_session: Session, user: User) -> None:
    """End the invitations and team memberships of a user who is being deleted.

    Raise TeamHasMembersError for an owner who has members.
    """
    memberships = list_user_memberships(db_session, user.id)
    # A fixed lock order keeps two concurrent deletions from deadlocking.
    for membership in sorted(memberships, key=lambda membership: membership.workspace_id):
        workspace_id = membership.workspace_id
        lock_workspace(db_session, workspace_id)
        db_session.refresh(membership)
        if membership.role is not Role.OWNER:
            membership.status = MembershipStatus.REMOVED
        elif len(list_members_by_seniority(db_session, workspace_id)) > 1:
            raise TeamHasMembersError(f"workspace_id={workspace_id} has other active members")
        else:
            db_session.execute(DELETE_INVITATIONS.where(Membership.workspace_id == workspace_id))
    db_session.execute(DELETE_INVITATIONS.where(Membership.invited_email == user.email))


def _lock_other_member(db_session: Session, manager: Membership, membership_id: UUID) -> Membership:
    lock_managed_workspace(db_session, manager)
    member = db_session.scalar(
        select(Membership).filter_by(
            id=membership_id, workspace_id=manager.workspace_id, status=MembershipStatus.ACTIVE
        )
    )
    if member is None:
        raise NotFoundError(f"no active member with membership_id={membership_id}")
    if member.role is Role.OWNER:
        raise InvalidMemberError(f"membership_id={membership_id} is the workspace's owner")
    return member
