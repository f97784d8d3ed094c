from pathlib import Path

from pydantic import HttpUrl, SecretStr

from curbline.core.settings import ApiSettings

JWT_SECRET = SecretStr("development-only-secret-that-signs-tokens")


def build_api_settings(database_url: str, upload_directory: Path, public_url: str) -> ApiSettings:
    return ApiSettings(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        public_url=HttpUrl(public_url),
        upload_directory=upload_directory,
        log_level="warning",
    )
