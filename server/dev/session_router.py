from fastapi import APIRouter

from asfound.accounts.service import get_or_create_user
from asfound.auth.schemas import TokenResponse
from asfound.auth.service import create_auth_session
from asfound.dependencies import DbSession
from asfound.schemas import ApiModel, EmailAddress

router = APIRouter(prefix="/dev")


class SessionRequest(ApiModel):
    email: EmailAddress


@router.post("/sessions")
def create_session(body: SessionRequest, db_session: DbSession) -> TokenResponse:
    """Sign up or in without a code, for the set-up of end-to-end tests."""
    token = create_auth_session(db_session, get_or_create_user(db_session, body.email))
    db_session.commit()
    return TokenResponse(token=token)
