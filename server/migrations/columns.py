"""Column types of the migrations. They do not import the models, which change over time."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

NAME_COLLATION = "utf8mb4_unicode_520_ci"

UUID = sa.Uuid(native_uuid=False)
DATETIME = mysql.DATETIME(fsp=6)
ENUM = sa.String(32)
EMAIL = sa.String(254)
NAME = sa.String(120, collation=NAME_COLLATION)


def create_table(table_name: str, *schema_items: SchemaItem) -> None:
    # Binary by default: MySQL's default collations treat "josé@" and "jose@" as one address.
    op.create_table(table_name, *schema_items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")
