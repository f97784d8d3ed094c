from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from curbline.core.schemas import ApiModel
from curbline.drivers.schemas import NewPassword, Username


def remove_whitespace(value: str) -> str:
    return "".join(value.split())


Secret = Annotated[str, StringConstraints(min_length=1, max_length=2000)]
Password = Annotated[Secret, StringConstraints(max_length=1000)]


class LoginRequest(ApiModel):
    username: Username
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Secret


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    driver_id: str


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    username: Username


class PasswordResetConfirmation(PasswordResetRequest):
    code: Annotated[Secret, AfterValidator(remove_whitespace)]
    new_password: NewPassword
