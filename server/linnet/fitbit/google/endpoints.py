from functools import cache

from pydantic_settings import BaseSettings, SettingsConfigDict


class GoogleEndpoints(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="FITBIT_", env_ignore_empty=True)

    consent_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    oauth_url: str = "https://oauth2.googleapis.com"
    api_url: str = "https://health.googleapis.com"


@cache
def get_endpoints() -> GoogleEndpoints:
    return GoogleEndpoints()
