"""Development settings. Their environment variables have the prefix `SCORELARK_`, so production's never apply."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from dev.processes import StackLayout
from scorelark.server.settings import Settings


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_prefix="SCORELARK_")

    secret_key: SecretStr = SecretStr("development-only-key-that-protects-nothing")
    mail_directory: Path


def build_dev_settings(layout: StackLayout) -> DevSettings:
    return DevSettings(
        database_url=layout.resolved_database_url,
        redis_url=layout.redis_url,
        public_url=layout.frontend_url,
        storage_directory=layout.data_directory / "storage",
        mail_directory=layout.data_directory / "mail",
    )
