from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]


def create_session_factory(database_url: str) -> SessionFactory:
    engine = create_engine(
        database_url,
        # A query that follows a row lock must see the commits that the lock waited for.
        isolation_level="READ COMMITTED",
        connect_args={"charset": "utf8mb4"},
        pool_pre_ping=True,
        # More connections than the API's 40 request threads, so that no thread waits for one.
        pool_size=10,
        max_overflow=40,
        # Keeps users' data out of logged exceptions.
        hide_parameters=True,
    )
    return sessionmaker(engine, expire_on_commit=False)
