from datetime import datetime

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.models import AuthSession
from curbline.auth.service import authenticate_token, revoke_auth_session, rotate_refresh_generation
from curbline.auth.tokens import TokenClaims
from curbline.core.errors import UnauthorizedError
from curbline.drivers.service import lock_active_driver
from curbline.shifts.service import find_open_shift


async def lock_auth_session(session: AsyncSession, claims: TokenClaims) -> AuthSession:
    """Lock the driver and read the auth session again, since a new sign-in can follow authentication."""
    await lock_active_driver(session, claims.driver_id)
    auth_session = await session.get(AuthSession, claims.auth_session_id)
    if auth_session is None:
        raise UnauthorizedError("invalid-token", "The token's auth session is revoked")
    return auth_session


async def end_auth_session(session: AsyncSession, access_token: str, jwt_secret: SecretStr) -> None:
    claims = await authenticate_token(session, access_token, "access", jwt_secret)
    await lock_auth_session(session, claims)
    await revoke_auth_session(session, claims.driver_id)


async def refresh_auth_session(
    session: AsyncSession, refresh_token: str, jwt_secret: SecretStr, now: datetime
) -> AuthSession:
    claims = await authenticate_token(session, refresh_token, "refresh", jwt_secret)
    auth_session = await lock_auth_session(session, claims)
    # Signing a driver out stops tracking, so expiry waits for the end of the shift.
    if auth_session.expires_at <= now and not await find_open_shift(session, claims.driver_id):
        raise UnauthorizedError("invalid-token", "The token's auth session has expired")
    await rotate_refresh_generation(session, auth_session, claims.refresh_generation)
    return auth_session
