from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect, text

from asfound.models.base import Base
from dev.database import create_alembic_config, create_database

COLLATED_COLUMNS_QUERY = text(
    "SELECT table_name, column_name, collation_name FROM information_schema.columns "
    "WHERE table_schema = DATABASE() AND table_name != 'alembic_version' "
    "AND collation_name != 'utf8mb4_bin'"
)


def test_migrations_match_the_models(db_session):
    migration_context = MigrationContext.configure(db_session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_only_columns_that_declare_a_collation_ignore_case_and_accents(db_session):
    expected_columns = {
        (table.name, column.name, column.type.collation)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if getattr(column.type, "collation", None)
    }

    assert set(db_session.execute(COLLATED_COLUMNS_QUERY)) == expected_columns


def test_downgrade_drops_every_table(unused_database_url):
    create_database(unused_database_url)

    command.downgrade(create_alembic_config(unused_database_url), "base")

    engine = create_engine(unused_database_url, poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
