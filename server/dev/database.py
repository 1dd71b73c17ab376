"""Creates and drops the databases of development, tests and benchmarks."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def check_server_connection(database_url: str) -> None:
    _execute_on_server(database_url, "SELECT 1")


def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists, and apply all migrations."""
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def _execute_on_server(database_url: str, statement_template: str) -> None:
    engine = create_engine(replace_database_name(database_url, ""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(
        make_url(database_url).database or ""
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(name=quoted_name))
