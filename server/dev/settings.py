from pathlib import Path

from asfound.settings import DatabaseSettings, RedisSettings

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/asfound_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


class DevSettings(DatabaseSettings, RedisSettings):
    """Every value has a default, and the variable of the same name in capitals overrides it."""

    database_url: str = DEFAULT_DATABASE_URL
    redis_url: str = DEFAULT_REDIS_URL
    redis_key_prefix: str = "asfound_dev:"
    # All interfaces, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    data_directory: Path = Path(__file__).parents[1] / ".data" / "dev"

    @property
    def storage_directory(self) -> Path:
        return self.data_directory / "storage"

    @property
    def mail_directory(self) -> Path:
        return self.data_directory / "mail"
