"""Settings of the development stack. Each has a default, which `.env` or a variable overrides."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from statura.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
# The seed pairs the first with the dev account. The second is for a new sign-up.
SIMULATOR_SERIALS = ("STA-0001", "STA-0002")


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql://localhost:5432/statura_dev"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("public-key-for-local-development-only")
    support_email: str = "support@example.com"
    mail_sender: str = "statura@example.com"
    mail_server: str = "localhost"
    # End-to-end tests sign up many accounts from one address.
    rate_limit_multiplier: int = 100

    api_host: str = "127.0.0.1"
    api_port: int = 5050
    simulator_port: int = 5051
    preview_origin: str = "http://localhost:8081"
    data_directory: Path = SERVER_DIRECTORY / ".data"

    @property
    def objects_directory(self) -> Path:
        return self.data_directory / "objects"

    @property
    def mail_file(self) -> Path:
        return self.data_directory / "mail.jsonl"
