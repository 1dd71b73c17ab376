from alembic import context
from sqlalchemy import NullPool, create_engine

from asfound.models.base import Base
from asfound.settings import DatabaseSettings

# A caller of alembic.command passes the URL as an attribute; the CLI reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
