"""Sign-in and sign-out. They live here because a first sign-in creates the account."""

from fastapi import APIRouter

from asfound.accounts.service import authenticate_credentials, close_revoked_websockets
from asfound.auth.codes import InvalidCodeError
from asfound.auth.dependencies import BearerToken, CurrentUser
from asfound.auth.passwords import InvalidCredentialsError
from asfound.auth.schemas import CodeCredentials, PasswordCredentials, TokenResponse
from asfound.auth.service import create_auth_session, delete_auth_session
from asfound.dependencies import DbSession, Services
from asfound.workspaces.service import list_user_memberships

router = APIRouter(tags=["auth"])


@router.post("/auth/verify")
def verify_credentials(
    credentials: CodeCredentials | PasswordCredentials, db_session: DbSession
) -> TokenResponse:
    try:
        user = authenticate_credentials(db_session, credentials)
    except (InvalidCodeError, InvalidCredentialsError):
        # The failed attempt counts toward its limit.
        db_session.commit()
        raise
    token = create_auth_session(db_session, user)
    db_session.commit()
    return TokenResponse(token=token)


@router.post("/auth/signout", status_code=204)
def sign_out(
    user: CurrentUser, token: BearerToken, db_session: DbSession, services: Services
) -> None:
    memberships = list_user_memberships(db_session, user.id)
    delete_auth_session(db_session, token)
    db_session.commit()
    close_revoked_websockets(services.event_publisher, memberships)
