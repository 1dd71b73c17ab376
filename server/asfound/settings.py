"""Settings of the release entries, read from environment variables. See docs/deployment.md."""

from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # An empty variable counts as missing, and a validation error prints no other variable's value.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class RedisSettings(EnvironmentSettings):
    redis_url: str
    redis_key_prefix: str = "asfound:"


class S3Settings(EnvironmentSettings):
    s3_endpoint_url: str
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    mail_from: str
    bounce_address: str
