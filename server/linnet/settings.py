from functools import cache

from pydantic import AnyUrl, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """All that migrations and operator commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    """Read from the environment variables of the same names. See docs/deployment.md."""

    redis_url: str
    redis_key_prefix: str = "linnet"
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: AnyUrl
    mail_from: str
    public_url: str
    attachment_storage_url: str
    code_request_limit_per_address: str = "5 per 15 minutes"
    code_request_limit_per_client: str = "60 per hour"
    trial_feed_url: str | None = None
    fitbit_client_id: str | None = None
    fitbit_client_secret: SecretStr | None = None


@cache
def get_settings() -> Settings:
    return Settings()
