from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.models import AuthSession
from curbline.auth.tokens import TokenAudience, TokenClaims, decode_token, validate_claims
from curbline.core.errors import AccountInactiveError, UnauthorizedError
from curbline.drivers.models import Driver
from curbline.outbox.notifications import notify_driver

AUTH_SESSION_LIFETIME = timedelta(days=90)

SELECT_ACCOUNT = (
    select(Driver.status, AuthSession.id.label("auth_session_id"))
    .outerjoin(AuthSession)
    .where(Driver.id == bindparam("driver_id"))
)


class Principal(Protocol):
    """The identity that a token or a socket claims."""

    @property
    def driver_id(self) -> str: ...

    @property
    def auth_session_id(self) -> UUID: ...


class AuthSessionRevokedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid-token", "The auth session is revoked")


async def validate_auth_session(session: AsyncSession, principal: Principal) -> None:
    account = (await session.execute(SELECT_ACCOUNT, {"driver_id": principal.driver_id})).one_or_none()
    if account is not None and account.status != "active":
        raise AccountInactiveError
    if account is None or account.auth_session_id != principal.auth_session_id:
        raise AuthSessionRevokedError


async def authenticate_token(
    session: AsyncSession, token: str, audience: TokenAudience, jwt_secret: SecretStr
) -> TokenClaims:
    claims = decode_token(token, jwt_secret)
    await validate_auth_session(session, claims)
    validate_claims(claims, audience)
    return claims


async def revoke_auth_session(session: AsyncSession, driver_id: str) -> None:
    """Invalidate the driver's tokens and disconnect their sockets. Requires the driver's row lock."""
    auth_session_id = await session.scalar(
        delete(AuthSession).where(AuthSession.driver_id == driver_id).returning(AuthSession.id)
    )
    if auth_session_id is not None:
        await notify_driver(session, driver_id, "session:revoked", str(auth_session_id))


async def replace_auth_session(session: AsyncSession, driver_id: str, now: datetime) -> AuthSession:
    await revoke_auth_session(session, driver_id)
    auth_session = AuthSession(
        id=uuid4(), driver_id=driver_id, refresh_generation=0, expires_at=now + AUTH_SESSION_LIFETIME
    )
    session.add(auth_session)
    return auth_session


async def rotate_refresh_generation(
    session: AsyncSession, auth_session: AuthSession, token_generation: int
) -> None:
    """Accept the current generation, and the previous one in case the response to it was lost."""
    if token_generation == auth_session.refresh_generation:
        auth_session.refresh_generation += 1
    elif token_generation != auth_session.refresh_generation - 1:
        await revoke_auth_session(session, auth_session.driver_id)
        raise UnauthorizedError(
            "invalid-token",
            f"Refresh token generation {token_generation} was reused; the auth session is revoked",
            commits_transaction=True,
        )
