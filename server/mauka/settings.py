"""Settings read from the environment or the repository's .env file."""

from functools import cache
from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

ENV_FILE_PATH = Path(__file__).parents[2] / ".env"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ENV_FILE_PATH, env_file_encoding="utf-8-sig", env_ignore_empty=True, extra="ignore"
    )

    database_url: str


@cache
def get_settings() -> Settings:
    return Settings()
