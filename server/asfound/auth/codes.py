"""One-time sign-in codes."""

import secrets
from uuid import UUID, uuid4

from sqlalchemy import Update, delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from asfound.auth.hashing import hash_code, verify_secret
from asfound.clock import get_current_time
from asfound.errors import ApiError, ErrorCode
from asfound.limits import (
    MAX_GUESSES_PER_SIGN_IN_CODE,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_LIFETIME,
    SIGN_IN_CODES_PER_EMAIL,
    SIGN_IN_CODES_PER_IP_ADDRESS,
)
from asfound.models.auth import SignInCode
from asfound.rate_limiting import consume_rate_limit, refund_rate_limit
from asfound.schemas import Language


class InvalidCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CODE


class CodeExpiredError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED


def create_code_request(
    db_session: Session, *, email: str, language: Language, ip_address: str
) -> UUID:
    """Replace any earlier code of `email`, and return the new request's id."""
    consume_rate_limit(db_session, SIGN_IN_CODES_PER_EMAIL, subject=email)
    consume_rate_limit(db_session, SIGN_IN_CODES_PER_IP_ADDRESS, subject=ip_address)
    request_id = uuid4()
    values = {
        "request_id": request_id,
        "language": language,
        "code_hash": None,
        "guess_count": 0,
        "expires_at": get_current_time() + SIGN_IN_CODE_LIFETIME,
        "sent_at": None,
    }
    db_session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(**values)
    )
    return request_id


def refund_code_request(db_session: Session, *, email: str, ip_address: str) -> None:
    refund_rate_limit(db_session, SIGN_IN_CODES_PER_EMAIL, subject=email)
    refund_rate_limit(db_session, SIGN_IN_CODES_PER_IP_ADDRESS, subject=ip_address)


def find_unsent_code(db_session: Session, request_id: UUID) -> SignInCode | None:
    return db_session.scalar(
        select(SignInCode).where(
            SignInCode.request_id == request_id,
            SignInCode.sent_at.is_(None),
            SignInCode.expires_at > get_current_time(),
        )
    )


def generate_code(db_session: Session, sign_in_code: SignInCode) -> str:
    """Return new random digits and store their hash."""
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    db_session.execute(_build_update(sign_in_code).values(code_hash=hash_code(code)))
    return code


def mark_code_sent(db_session: Session, sign_in_code: SignInCode) -> None:
    db_session.execute(_build_update(sign_in_code).values(sent_at=get_current_time()))


def consume_code(db_session: Session, *, email: str, code: str) -> None:
    """Delete the code if it matches. After InvalidCodeError, commit to count the guess."""
    sign_in_code = db_session.get(SignInCode, email, with_for_update=True)
    if (
        sign_in_code is None
        or sign_in_code.expires_at <= get_current_time()
        or sign_in_code.guess_count >= MAX_GUESSES_PER_SIGN_IN_CODE
    ):
        raise CodeExpiredError(
            f"code was used, is older than SIGN_IN_CODE_LIFETIME ({SIGN_IN_CODE_LIFETIME}) "
            f"or reached MAX_GUESSES_PER_SIGN_IN_CODE ({MAX_GUESSES_PER_SIGN_IN_CODE})"
        )
    if not verify_secret(code, sign_in_code.code_hash):
        sign_in_code.guess_count += 1
        raise InvalidCodeError("code does not match the latest one sent to email")
    db_session.delete(sign_in_code)


def delete_code(db_session: Session, email: str) -> None:
    db_session.execute(delete(SignInCode).where(SignInCode.email == email))


def delete_expired_codes(db_session: Session) -> None:
    db_session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


def _build_update(sign_in_code: SignInCode) -> Update:
    # Matches no row once a newer request has replaced this one.
    return update(SignInCode).where(
        SignInCode.email == sign_in_code.email, SignInCode.request_id == sign_in_code.request_id
    )
