"""Sliding-window rate limits, stored in MySQL so that they hold across API instances."""

from hashlib import sha256
from math import ceil
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.errors import RateLimitedError
from asfound.limits import RateLimit
from asfound.models.rate_limit import RateLimitWindow


def consume_rate_limit(db_session: Session, rate_limit: RateLimit, *, subject: str | UUID) -> None:
    """Record one event for `subject`, or raise RateLimitedError.

    The event counts once the caller commits. Until then, other calls for `subject` block.
    """
    window = _lock_window(db_session, rate_limit, subject)
    current_timestamp = get_current_time().timestamp()
    window_start = current_timestamp - rate_limit.window.total_seconds()
    timestamps = [timestamp for timestamp in window.event_timestamps if timestamp > window_start]
    if len(timestamps) >= rate_limit.max_count:
        raise RateLimitedError(
            f"{rate_limit.name} ({rate_limit.max_count} in {rate_limit.window}) exceeded",
            limit=rate_limit.max_count,
            retry_after_seconds=ceil(timestamps[0] - window_start),
        )
    window.event_timestamps = [*timestamps, current_timestamp]


def refund_rate_limit(db_session: Session, rate_limit: RateLimit, *, subject: str | UUID) -> None:
    """Remove the latest event recorded for `subject`."""
    window = _lock_window(db_session, rate_limit, subject)
    window.event_timestamps = window.event_timestamps[:-1]


def delete_expired_rate_limit_windows(db_session: Session) -> None:
    db_session.execute(
        delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_current_time())
    )


def _lock_window(
    db_session: Session, rate_limit: RateLimit, subject: str | UUID
) -> RateLimitWindow:
    key_hash = sha256(f"{rate_limit.name}:{subject}".encode()).hexdigest()
    expires_at = get_current_time() + rate_limit.window
    # The upsert takes the row lock whether or not the row already exists.
    db_session.execute(
        insert(RateLimitWindow)
        .values(key_hash=key_hash, event_timestamps=[], expires_at=expires_at)
        .on_duplicate_key_update(expires_at=expires_at)
    )
    return db_session.get_one(RateLimitWindow, key_hash, populate_existing=True)
