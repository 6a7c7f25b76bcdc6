"""Settings read from the environment or the repository's .env file."""

from functools import cache
from pathlib import Path

from pydantic import Field, PositiveFloat, PositiveInt, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from mauka.errors import CommandError

ENV_FILE_PATH = Path(__file__).parents[2] / ".env"
MAX_LOAN_REFRESH_HOURS = 366 * 24


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ENV_FILE_PATH, env_file_encoding="utf-8-sig", env_ignore_empty=True, extra="ignore"
    )

    database_url: str
    loan_table_source: str | None = None
    loan_refresh_hours: PositiveFloat = Field(default=24, le=MAX_LOAN_REFRESH_HOURS)
    rate_limit_per_minute: PositiveInt = Field(
        default=1200, description="Requests from one address to one worker process."
    )

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        try:
            url = make_url(value.strip())
        except (ArgumentError, ValueError):
            url = None
        if url is None or not url.drivername.startswith("postgres") or not url.database:
            raise ValueError("expected a URL such as postgresql://localhost/mauka")
        return value.strip()


@cache
def get_settings() -> Settings:
    """Raise CommandError for an invalid setting, omitting its value, which may be a password."""
    try:
        return Settings()
    except UnicodeDecodeError:
        raise CommandError(".env is not UTF-8 text. Save it as UTF-8.") from None
    except ValidationError as error:
        detail = error.errors()[0]
        name = str(detail["loc"][0]).upper()
        problem = "is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})"
        raise CommandError(f"{name} {problem}. Set it in the environment or in .env.") from None
