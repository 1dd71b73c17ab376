"""Decides which addresses a send request mails."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from asfound.integrations.mail import Mailer
from asfound.models.delivery import Delivery, DeliveryKind, DeliveryState
from asfound.models.membership import Membership, MembershipStatus
from asfound.models.report import Report
from asfound.models.workspace import Workspace


def is_author_active(db_session: Session, report: Report) -> bool:
    is_active = exists().where(
        Membership.workspace_id == report.workspace_id,
        Membership.user_id == report.author_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    return db_session.execute(select(is_active)).scalar_one()


def queue_all_recipients(
    db_session: Session, mailer: Mailer, report: Report, *, workspace: Workspace, client_email: str
) -> None:
    """Queue the author, the client and the current extra addresses, each address once."""
    kinds_by_email = {}
    if is_author_active(db_session, report):
        kinds_by_email[report.author_email] = DeliveryKind.AUTHOR
    kinds_by_email.setdefault(client_email, DeliveryKind.CLIENT)
    for email in workspace.extra_addresses:
        kinds_by_email.setdefault(email, DeliveryKind.EXTRA)

    # A former recipient stays listed only if it received the report.
    report.deliveries = [
        delivery
        for delivery in report.deliveries
        if delivery.email in kinds_by_email or delivery.state == DeliveryState.SENT
    ]
    for email, kind in kinds_by_email.items():
        _queue_delivery(mailer, report, email, kind)


def replace_client_delivery(
    mailer: Mailer, report: Report, *, workspace: Workspace, client_email: str
) -> None:
    """The replaced address stays a recipient if it is also an extra address."""
    for delivery in report.deliveries:
        if delivery.kind == DeliveryKind.CLIENT and delivery.email in workspace.extra_addresses:
            delivery.kind = DeliveryKind.EXTRA
    report.deliveries = [
        delivery for delivery in report.deliveries if delivery.kind != DeliveryKind.CLIENT
    ]
    _queue_delivery(mailer, report, client_email, DeliveryKind.CLIENT)


def _queue_delivery(mailer: Mailer, report: Report, email: str, kind: DeliveryKind) -> None:
    delivery = next((delivery for delivery in report.deliveries if delivery.email == email), None)
    if delivery is None:
        delivery = Delivery(email=email, kind=kind)
        report.deliveries.append(delivery)
    delivery.state = DeliveryState.QUEUED
    delivery.message_id = mailer.create_message_id()
