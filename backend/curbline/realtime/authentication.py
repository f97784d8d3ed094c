from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.models import AuthSession
from curbline.auth.tokens import decode_token, validate_claims
from curbline.locations.report_writer import ReportWriter
from curbline.locations.reports import Report
from curbline.realtime.registry import DriverSocket, SocketRegistry

SELECT_AUTH_SESSION_ID = select(AuthSession.id).where(AuthSession.driver_id == bindparam("driver_id"))


async def authenticate_socket(
    writer: ReportWriter, registry: SocketRegistry, socket_id: str, access_token: str, jwt_secret: SecretStr
) -> None:
    """Add the socket to `registry`, or raise.

    Registration precedes the query, so the listener cannot miss a revocation that commits after the
    query has read the auth session. The listener then removes the socket, and the query runs again.
    """
    claims = decode_token(access_token, jwt_secret)
    socket = DriverSocket(socket_id, claims.driver_id, claims.auth_session_id)
    try:
        while registry.find_socket(socket_id) is not socket:
            registry.add_socket(socket)
            await writer.write_report(Report(socket))
        validate_claims(claims, "access")
    except BaseException:
        registry.remove_socket(socket_id)
        raise
    socket.is_authenticated = True


async def find_auth_session_id(session: AsyncSession, driver_id: str) -> UUID | None:
    return await session.scalar(SELECT_AUTH_SESSION_ID, {"driver_id": driver_id})
