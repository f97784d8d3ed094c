from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import Executable, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from curbline.auth.models import AuthSession
from curbline.auth.tokens import TokenAudience, TokenClaims, decode_token, validate_claims
from curbline.core.errors import AccountInactiveError, UnauthorizedError
from curbline.drivers.models import Driver, DriverStatus
from curbline.outbox.notifications import notify_driver

AUTH_SESSION_LIFETIME = timedelta(days=90)

SELECT_ACCOUNT = (
    select(Driver.id, Driver.status, Driver.state_version, AuthSession.id)
    .outerjoin(AuthSession)
    .where(Driver.id == bindparam("driver_id"))
)
LOCK_ACCOUNT = SELECT_ACCOUNT.with_for_update(of=Driver, key_share=True)


class Account(NamedTuple):
    driver_id: str
    status: DriverStatus
    state_version: int
    auth_session_id: UUID | None


async def load_authenticated_account(
    connection: AsyncConnection, statement: Executable, claims: TokenClaims, audience: TokenAudience
) -> Account:
    row = (await connection.execute(statement, {"driver_id": claims.driver_id})).one_or_none()
    account = Account(*row) if row else None
    if account is not None and account.status != "active":
        raise AccountInactiveError
    validate_claims(claims, audience)
    if account is None or account.auth_session_id != claims.auth_session_id:
        raise UnauthorizedError("invalid-token", "The token's auth session is revoked")
    return account


async def authenticate_token(
    session: AsyncSession, token: str, audience: TokenAudience, jwt_secret: SecretStr
) -> TokenClaims:
    claims = decode_token(token, jwt_secret)
    await load_authenticated_account(await session.connection(), SELECT_ACCOUNT, claims, audience)
    return claims


async def lock_authenticated_account(
    connection: AsyncConnection, access_token: str, jwt_secret: SecretStr
) -> Account:
    """Authenticate `access_token` and take its driver's row lock in one round trip."""
    claims = decode_token(access_token, jwt_secret)
    return await load_authenticated_account(connection, LOCK_ACCOUNT, claims, "access")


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
