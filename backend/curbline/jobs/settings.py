from base64 import b64decode
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, SecretStr, ValidationInfo, field_validator

from curbline.core.settings import DatabaseSettings, LogLevel, SecureUrl

WEBHOOK_SECRET_PREFIX = "whsec_"
MIN_WEBHOOK_SECRET_BYTES = 24


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    error_message = (
        f"Expected '{WEBHOOK_SECRET_PREFIX}' and the base64 of {MIN_WEBHOOK_SECRET_BYTES} or more bytes"
    )
    try:
        key = b64decode(secret.get_secret_value().removeprefix(WEBHOOK_SECRET_PREFIX), validate=True)
    except ValueError:
        raise ValueError(error_message) from None
    if len(key) < MIN_WEBHOOK_SECRET_BYTES:
        raise ValueError(error_message)
    return secret


class WorkerSettings(DatabaseSettings):
    celery_broker_url: str = Field(pattern=r"^[a-z+]+://", repr=False)
    webhook_url: SecureUrl
    webhook_secret: Annotated[SecretStr, AfterValidator(validate_webhook_secret)]
    mail_server: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_from: EmailStr
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    schedule_lead_minutes: int = Field(default=45, ge=1, le=24 * 60)
    location_retention_days: int = Field(default=90, ge=1, le=36500)
    outbox_retention_days: int = Field(default=7, ge=1, le=36500)
    log_level: LogLevel = "info"

    @field_validator("mail_password")
    @classmethod
    def validate_mail_credentials(cls, password: SecretStr, info: ValidationInfo) -> SecretStr:
        if bool(password.get_secret_value()) != bool(info.data.get("mail_username")):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        return password
