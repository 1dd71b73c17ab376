"""Which users of a workspace a subscription covers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from asfound.billing.products import Product
from asfound.models.membership import Membership, MembershipStatus, Role


def list_members_by_seniority(db_session: Session, workspace_id: UUID) -> list[Membership]:
    """Return the active memberships in seat order: the owner, then by `joined_at`."""
    return list(
        db_session.scalars(
            select(Membership)
            .options(joinedload(Membership.user))
            .where(
                Membership.workspace_id == workspace_id,
                Membership.status == MembershipStatus.ACTIVE,
            )
            .order_by(Membership.role != Role.OWNER, Membership.joined_at, Membership.id)
        )
    )


def has_seat(db_session: Session, product: Product, *, workspace_id: UUID, user_id: UUID) -> bool:
    seated_members = list_members_by_seniority(db_session, workspace_id)[: product.seat_count]
    return any(member.user_id == user_id for member in seated_members)
