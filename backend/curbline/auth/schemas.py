from typing import Annotated

from pydantic import StringConstraints

from curbline.core.schemas import ApiModel
from curbline.drivers.schemas import Username

Secret = Annotated[str, StringConstraints(min_length=1, max_length=2000)]


class LoginRequest(ApiModel):
    username: Username
    password: Annotated[Secret, StringConstraints(max_length=1000)]


class RefreshRequest(ApiModel):
    refresh_token: Secret


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    driver_id: str
