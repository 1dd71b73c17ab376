from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import Dialect, Enum, MetaData, String, TypeDecorator, Uuid
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from asfound.clock import get_current_time
from asfound.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH

# Tables compare text by its bytes. Searched or sorted columns ignore case and accents instead.
NAME_COLLATION = "utf8mb4_unicode_520_ci"


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC. Plain DATETIME would round to whole seconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAtColumn = Annotated[datetime, mapped_column(default=get_current_time)]
EmailColumn = Annotated[str, mapped_column(String(MAX_EMAIL_LENGTH))]
NameColumn = Annotated[str, mapped_column(String(MAX_NAME_LENGTH, collation=NAME_COLLATION))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            datetime: UtcDateTime,
            # CHAR(32) on both servers; MariaDB would otherwise get its own UUID type.
            UUID: Uuid(native_uuid=False),
            # VARCHAR(32), so that a new member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda enum_class: [member.value for member in enum_class],
            ),
        },
    )
