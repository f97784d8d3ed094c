from collections.abc import Sequence
from typing import TypeVar

from pydantic import ValidationError

from curbline.auth.schemas import Secret
from curbline.core.errors import InvalidFieldError, UnauthorizedError
from curbline.core.schemas import ApiModel
from curbline.locations.models import AppState

PayloadT = TypeVar("PayloadT", bound=ApiModel)


class HandshakeAuth(ApiModel):
    token: Secret


class Presence(ApiModel):
    app_state: AppState


def parse_access_token(auth: object) -> str:
    try:
        return HandshakeAuth.model_validate(auth).token
    except ValidationError:
        raise UnauthorizedError(
            "invalid-token", "The handshake's auth.token is missing or malformed"
        ) from None


def parse_payload(payload_class: type[PayloadT], arguments: Sequence[object]) -> PayloadT:
    if len(arguments) != 1:
        raise InvalidFieldError("payload", f"Expected 1 event argument, received {len(arguments)}")
    try:
        return payload_class.model_validate(arguments[0])
    except ValidationError as error:
        first_error = error.errors()[0]
        field = ".".join(map(str, first_error["loc"])) or "payload"
        raise InvalidFieldError(field, first_error["msg"]) from None
