"""Configuration, read from the environment variables that docs/deployment.md lists."""

import re
from pathlib import Path
from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import AfterValidator, DirectoryPath, Field, FilePath, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


def normalize_database_url(url: str) -> str:
    """Accept the `postgres://` scheme, which PostgreSQL's tools know and SQLAlchemy does not."""
    return re.sub(r"^postgres://", "postgresql://", url)


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str = Field(pattern=r"^https?://")
    redis_url: str
    storage_directory: Path
    frontend_directory: DirectoryPath | None = None
    trusted_proxy_count: int = 0
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    job_lease_sec: PositiveFloat = 30
    job_recovery_interval_sec: PositiveFloat = 5

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = "Scorelark <scorelark@localhost>"

    application_id: str = "com.scorelark.app"
    product_ids: frozenset[str] = frozenset({"scorelark_pro_monthly", "scorelark_pro_yearly"})
    accepts_sandbox_receipts: bool = False
    apple_root_certificate_file: FilePath | None = None
    apple_team_id: str | None = None
    google_service_account_file: FilePath | None = None
    android_certificate_fingerprints: tuple[str, ...] = ()

    @property
    def browser_url(self) -> str:
        return f"{self.public_url.rstrip('/')}/app/"


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
