from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

MAX_REQUEST_SESSIONS = 40


def create_session_factory(database_url: str) -> SessionFactory:
    engine = create_engine(
        database_url,
        # A query that follows a row lock must see the commits that the lock waited for.
        isolation_level="READ COMMITTED",
        connect_args={"charset": "utf8mb4"},
        pool_pre_ping=True,
        # Ten connections more than requests can hold, for the WebSockets' access checks.
        pool_size=10,
        max_overflow=MAX_REQUEST_SESSIONS,
        # Keeps users' data out of logged exceptions.
        hide_parameters=True,
    )
    return sessionmaker(engine, expire_on_commit=False)
