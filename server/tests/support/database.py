from asfound.models.base import Base


def dump_rows(db_session):
    """Return every row of the database, as a set of `(table_name, repr(row))`."""
    return {
        (table.name, repr(tuple(row)))
        for table in Base.metadata.tables.values()
        for row in db_session.execute(table.select())
    }
