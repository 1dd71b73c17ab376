from sqlalchemy.orm import Session

from asfound.auth.codes import delete_code
from asfound.auth.service import delete_user_auth_sessions
from asfound.clock import get_current_time
from asfound.models.user import User
from asfound.teams.members import leave_all_teams


def mark_user_deleted(db_session: Session, user: User) -> None:
    """End all access and free the address. purge_deleted_accounts removes the data later."""
    leave_all_teams(db_session, user)
    delete_code(db_session, user.email)
    delete_user_auth_sessions(db_session, user.id)
    # Unique, and not an address, so nobody can sign in with it.
    user.email = f"deleted:{user.id}"
    user.password_hash = None
    user.deleted_at = get_current_time()
