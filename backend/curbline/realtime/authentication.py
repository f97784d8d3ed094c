from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.models import AuthSession
from curbline.auth.service import authenticate_token
from curbline.auth.tokens import decode_token
from curbline.core.context import AppContext
from curbline.realtime.registry import DriverSocket, SocketRegistry

SELECT_AUTH_SESSION_ID = select(AuthSession.id).where(AuthSession.driver_id == bindparam("driver_id"))


async def authenticate_socket(
    context: AppContext, registry: SocketRegistry, socket_id: str, access_token: str
) -> None:
    """Add the socket to `registry`, or raise.

    Registration precedes the query, so the listener cannot miss a revocation that commits after the
    query has read the auth session. The listener then removes the socket, and the query runs again.
    """
    jwt_secret = context.settings.jwt_secret
    claims = decode_token(access_token, jwt_secret)
    socket = DriverSocket(socket_id, claims.driver_id, claims.auth_session_id)
    try:
        while registry.find_socket(socket_id) is not socket:
            registry.add_socket(socket)
            async with context.autocommit_engine.connect() as connection:
                await authenticate_token(connection, access_token, "access", jwt_secret)
    except BaseException:
        registry.remove_socket(socket_id)
        raise
    socket.is_authenticated = True


async def find_auth_session_id(session: AsyncSession, driver_id: str) -> UUID | None:
    return await session.scalar(SELECT_AUTH_SESSION_ID, {"driver_id": driver_id})
