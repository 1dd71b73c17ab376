from sqlalchemy import select
from sqlalchemy.orm import Session

from asfound.models.user import User
from asfound.workspaces.service import create_workspace


def get_or_create_user(db_session: Session, email: str) -> User:
    """Return the user of `email`. A new user gets a workspace with the Discovery credit."""
    user = db_session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db_session.add(user)
        db_session.flush()
        create_workspace(db_session, owner=user)
    return user
