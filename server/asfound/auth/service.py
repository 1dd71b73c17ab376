"""Sign-in sessions."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.errors import ApiError, ErrorCode
from asfound.limits import SESSION_IDLE_TIMEOUT
from asfound.models.auth import AuthSession
from asfound.models.user import User

# last_used_at is written at most this often, so that most requests only read the session.
LAST_USED_RESOLUTION = timedelta(hours=1)


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


def find_user_by_email(db_session: Session, email: str) -> User | None:
    return db_session.scalar(select(User).where(User.email == email))


def create_auth_session(db_session: Session, user: User) -> str:
    """Return the bearer token of a new session. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    db_session.add(
        AuthSession(token_hash=_hash_token(token), user_id=user.id, last_used_at=get_current_time())
    )
    return token


def authenticate_token(db_session: Session, token: str) -> User:
    current_time = get_current_time()
    auth_session = db_session.get(AuthSession, _hash_token(token))
    if (
        auth_session is None
        or auth_session.user.deleted_at is not None
        or current_time - auth_session.last_used_at >= SESSION_IDLE_TIMEOUT
    ):
        raise UnauthorizedError("bearer token is unknown or expired")
    if current_time - auth_session.last_used_at >= LAST_USED_RESOLUTION:
        db_session.execute(
            update(AuthSession)
            .where(AuthSession.token_hash == auth_session.token_hash)
            .values(last_used_at=current_time)
        )
    return auth_session.user


def delete_auth_session(db_session: Session, token: str) -> None:
    db_session.execute(delete(AuthSession).where(AuthSession.token_hash == _hash_token(token)))


def delete_user_auth_sessions(db_session: Session, user_id: UUID) -> None:
    db_session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))


def delete_other_auth_sessions(db_session: Session, user_id: UUID, *, current_token: str) -> None:
    db_session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.token_hash != _hash_token(current_token)
        )
    )


def delete_expired_auth_sessions(db_session: Session) -> None:
    cutoff_time = get_current_time() - SESSION_IDLE_TIMEOUT
    db_session.execute(delete(AuthSession).where(AuthSession.last_used_at <= cutoff_time))


def _hash_token(token: str) -> str:
    return sha256(token.encode(errors="replace")).hexdigest()
