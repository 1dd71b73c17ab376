from sqlalchemy.orm import Session

from asfound.auth.codes import consume_code
from asfound.auth.passwords import authenticate_password
from asfound.auth.schemas import CodeCredentials, PasswordCredentials
from asfound.auth.service import find_user_by_email
from asfound.billing.credits import grant_discovery_credit
from asfound.integrations.events import EventPublisher
from asfound.models.membership import Membership
from asfound.models.user import User
from asfound.workspaces.service import create_workspace


def authenticate_credentials(
    db_session: Session, credentials: CodeCredentials | PasswordCredentials
) -> User:
    """A correct code for an unknown address signs the user up."""
    if isinstance(credentials, PasswordCredentials):
        return authenticate_password(
            db_session, email=credentials.email, password=credentials.password
        )
    consume_code(db_session, email=credentials.email, code=credentials.code)
    return get_or_create_user(db_session, credentials.email)


def get_or_create_user(db_session: Session, email: str) -> User:
    """Return the user of `email`. A new user gets a workspace with the Discovery credit."""
    user = find_user_by_email(db_session, email)
    if user is None:
        user = User(email=email)
        db_session.add(user)
        db_session.flush()
        workspace = create_workspace(db_session, owner=user)
        grant_discovery_credit(db_session, workspace.id)
    return user


def close_revoked_websockets(
    event_publisher: EventPublisher, memberships: list[Membership]
) -> None:
    """A WebSocket checks its token at each event, and closes if the session has ended."""
    for membership in memberships:
        event_publisher.publish_reports_changed(membership.workspace_id)
