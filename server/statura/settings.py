"""Settings, read from environment variables. `.env.example` describes each."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    support_email: str
    mail_sender: str
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    rate_limit_multiplier: int = Field(default=1, ge=1)


class ProductionSettings(Settings):
    s3_bucket: str
    s3_endpoint_url: str | None = None
    worker_memory_limit_mb: int = Field(default=3072, ge=512)
    trusted_proxy_count: int = Field(default=0, ge=0)
