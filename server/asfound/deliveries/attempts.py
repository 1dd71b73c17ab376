"""A worker's claim on a report, and the retry schedule."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Update, select, update
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.deliveries.status import derive_final_status, has_queued_delivery, mark_failed
from asfound.limits import MAX_DELIVERY_ATTEMPTS
from asfound.models.report import Report
from asfound.models.report_enums import FailureReason

# Longer than the mailer's timeout. The claim is renewed before each message.
CLAIM_LIFETIME = timedelta(minutes=3)
# The delays between the MAX_DELIVERY_ATTEMPTS attempts. They add up to 24 hours.
RETRY_DELAYS = (
    timedelta(seconds=5),
    timedelta(seconds=25),
    timedelta(minutes=2, seconds=30),
    timedelta(minutes=17),
    timedelta(hours=1, minutes=40),
    timedelta(hours=6),
    timedelta(hours=16),
)


class ClaimLostError(Exception):
    """The claim expired and another worker took the report, or the report was purged."""


@dataclass(frozen=True)
class Claim:
    id: UUID
    report_id: UUID


def claim_report(db_session: Session, report_id: UUID) -> Claim | None:
    """Start an attempt if one is due. Of several concurrent workers, exactly one gets the claim."""
    claim = Claim(uuid4(), report_id)
    statement = (
        update(Report)
        .where(
            Report.id == report_id,
            Report.next_attempt_at <= get_current_time(),
            Report.attempt_count < MAX_DELIVERY_ATTEMPTS,
        )
        .values(claim_id=claim.id, attempt_count=Report.attempt_count + 1)
    )
    return claim if _set_claim_expiry(db_session, statement) else None


def renew_claim(db_session: Session, claim: Claim) -> None:
    statement = update(Report).filter_by(id=claim.report_id, claim_id=claim.id)
    if not _set_claim_expiry(db_session, statement):
        raise ClaimLostError(f"claim on report_id={claim.report_id} was lost")


def release_claim(db_session: Session, claim: Claim) -> timedelta | None:
    """End the attempt. Return the delay until the next one, or None if there is none."""
    # The API and the bounce task may have changed the deliveries during the attempt.
    db_session.expire_all()
    report = db_session.scalar(
        select(Report).filter_by(id=claim.report_id, claim_id=claim.id).with_for_update()
    )
    return _end_attempt(report) if report else None


def release_abandoned_last_claims(db_session: Session) -> list[Report]:
    """End the last attempts whose worker died, since no later attempt will."""
    reports = db_session.scalars(
        select(Report)
        .where(
            Report.next_attempt_at <= get_current_time(),
            Report.attempt_count >= MAX_DELIVERY_ATTEMPTS,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for report in reports:
        _end_attempt(report)
    return list(reports)


def list_due_report_ids(db_session: Session) -> list[UUID]:
    query = select(Report.id).where(Report.next_attempt_at <= get_current_time())
    return list(db_session.scalars(query.order_by(Report.next_attempt_at)))


def _set_claim_expiry(db_session: Session, statement: Update) -> bool:
    """Return whether `statement` matched a report."""
    statement = statement.values(next_attempt_at=get_current_time() + CLAIM_LIFETIME)
    return db_session.connection().execute(statement).rowcount == 1


def _end_attempt(report: Report) -> timedelta | None:
    if not has_queued_delivery(report):
        derive_final_status(report)
        return None
    if report.attempt_count >= MAX_DELIVERY_ATTEMPTS:
        mark_failed(report, FailureReason.DELIVERY_FAILED)
        return None
    retry_delay = RETRY_DELAYS[report.attempt_count - 1]
    report.claim_id = None
    report.next_attempt_at = get_current_time() + retry_delay
    return retry_delay
