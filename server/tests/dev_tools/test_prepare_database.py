import pytest

from dev.prepare_database import check_connections
from dev.settings import DevSettings


def test_unreachable_mysql_exits_with_the_variable_name(closed_port):
    settings = DevSettings(database_url=f"mysql+pymysql://root@127.0.0.1:{closed_port}/dev")

    with pytest.raises(SystemExit, match="set DATABASE_URL"):
        check_connections(settings)


def test_unreachable_redis_exits_with_the_variable_name(database_url, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"

    with pytest.raises(SystemExit, match="set REDIS_URL"):
        check_connections(DevSettings(database_url=database_url, redis_url=redis_url))
