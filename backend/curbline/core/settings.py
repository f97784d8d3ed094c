from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def require_https_or_loopback(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("URL must use https unless its host is loopback")
    return url


def require_postgresql_url(url: str) -> str:
    """The error does not quote `url`, which holds a password."""
    try:
        parts = urlsplit(url)
        is_valid = parts.scheme in ("postgresql", "postgres") and parts.port != 0
    except ValueError:
        is_valid = False
    if not is_valid:
        raise ValueError("URL must have the form postgresql://user:password@host:port/database")
    return url.strip()


SecureUrl = Annotated[HttpUrl, AfterValidator(require_https_or_loopback)]
LogLevel = Annotated[Literal["debug", "info", "warning", "error"], BeforeValidator(str.lower)]


class DatabaseSettings(BaseSettings):
    database_url: Annotated[str, AfterValidator(require_postgresql_url)] = Field(repr=False)


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: SecureUrl
    upload_directory: Path
    log_level: LogLevel = "info"

    @property
    def public_origin(self) -> str:
        url = urlsplit(str(self.public_url))
        return f"{url.scheme}://{url.netloc}"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class(_env_ignore_empty=True)
    except ValidationError as error:
        lines = [f"Invalid setting {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(lines)) from None
