import time
from functools import lru_cache
from typing import Literal
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import BaseModel, Field, SecretStr

from curbline.auth.models import AuthSession
from curbline.auth.schemas import TokenResponse
from curbline.core.errors import UnauthorizedError

TokenAudience = Literal["access", "refresh"]

SIGNING_ALGORITHM = "HS256"
# One access token for each driver on shift. A larger fleet only verifies signatures more often.
DECODED_TOKEN_CACHE_SIZE = 16_384

# A refresh token outlives its auth session, whose expiry is checked in the database.
TOKEN_LIFETIME_SECONDS: dict[TokenAudience, int] = {"access": 15 * 60, "refresh": 180 * 24 * 60 * 60}


class TokenClaims(BaseModel, validate_by_name=True, frozen=True):
    driver_id: str = Field(alias="sub")
    auth_session_id: UUID = Field(alias="sid")
    refresh_generation: int = Field(alias="gen")
    audience: TokenAudience = Field(alias="aud")
    expiry_epoch_seconds: int = Field(alias="exp")


def encode_token(auth_session: AuthSession, audience: TokenAudience, jwt_secret: SecretStr) -> str:
    claims = TokenClaims(
        driver_id=auth_session.driver_id,
        auth_session_id=auth_session.id,
        refresh_generation=auth_session.refresh_generation,
        audience=audience,
        expiry_epoch_seconds=int(time.time()) + TOKEN_LIFETIME_SECONDS[audience],
    )
    payload = claims.model_dump(mode="json", by_alias=True)
    return jwt.encode(payload, jwt_secret.get_secret_value(), SIGNING_ALGORITHM)


def issue_tokens(auth_session: AuthSession, jwt_secret: SecretStr) -> TokenResponse:
    return TokenResponse(
        access_token=encode_token(auth_session, "access", jwt_secret),
        refresh_token=encode_token(auth_session, "refresh", jwt_secret),
        driver_id=auth_session.driver_id,
    )


# Expiry and revocation are checked on every request, outside this cache.
@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, jwt_secret: SecretStr) -> TokenClaims:
    """Verify only the signature: `account-inactive` takes precedence over `validate_claims`."""
    try:
        payload = jwt.decode(
            token,
            jwt_secret.get_secret_value(),
            algorithms=[SIGNING_ALGORITHM],
            options={"verify_exp": False, "verify_aud": False},
        )
        return TokenClaims.model_validate(payload)
    # The header is parsed before the signature is checked, and deeply nested JSON raises RecursionError.
    except (JOSEError, ValueError, RecursionError):
        raise UnauthorizedError(
            "invalid-token", "The token is malformed or its signature is invalid"
        ) from None


def validate_claims(claims: TokenClaims, expected_audience: TokenAudience) -> None:
    if claims.audience != expected_audience:
        raise UnauthorizedError(
            "invalid-token", f"Token audience is '{claims.audience}', expected '{expected_audience}'"
        )
    if claims.expiry_epoch_seconds <= time.time():
        raise UnauthorizedError("invalid-token", "The token has expired")
