from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from asfound.auth.service import UnauthorizedError, authenticate_token
from asfound.dependencies import DbSession
from asfound.models.user import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(db_session: DbSession, token: BearerToken) -> User:
    user = authenticate_token(db_session, token)
    # Stores last_used_at on routes that only read, too.
    db_session.commit()
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
