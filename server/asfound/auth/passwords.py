from sqlalchemy.orm import Session

from asfound.auth.hashing import hash_secret, verify_secret
from asfound.auth.service import find_user_by_email
from asfound.errors import ApiError, ErrorCode
from asfound.limits import PASSWORD_FAILURES_PER_EMAIL
from asfound.models.user import User
from asfound.rate_limiting import consume_rate_limit, refund_rate_limit


class InvalidCredentialsError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CREDENTIALS


def set_password(user: User, password: str) -> None:
    user.password_hash = hash_secret(password)


def authenticate_password(db_session: Session, *, email: str, password: str) -> User:
    """After InvalidCredentialsError, commit to count the failure."""
    # Counted before the check, so that concurrent attempts cannot pass the limit together.
    consume_rate_limit(db_session, PASSWORD_FAILURES_PER_EMAIL, subject=email)
    user = find_user_by_email(db_session, email)
    is_match = verify_secret(password, user.password_hash if user else None)
    if user is None or not is_match:
        raise InvalidCredentialsError("email and password match no account")
    refund_rate_limit(db_session, PASSWORD_FAILURES_PER_EMAIL, subject=email)
    return user
