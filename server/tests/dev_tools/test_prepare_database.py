import pytest

from dev.prepare_database import check_connections
from dev.settings import DevSettings
from tests.support.network import find_free_port


def test_unreachable_mysql_exits_with_the_variable_name():
    settings = DevSettings(database_url=f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/dev")

    with pytest.raises(SystemExit, match="set DATABASE_URL"):
        check_connections(settings)


def test_unreachable_redis_exits_with_the_variable_name(database_url):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with pytest.raises(SystemExit, match="set REDIS_URL"):
        check_connections(DevSettings(database_url=database_url, redis_url=redis_url))
