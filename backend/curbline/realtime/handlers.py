import socketio

from curbline.auth.service import AuthSessionRevokedError, validate_auth_session
from curbline.core.context import AppContext
from curbline.core.database import open_transaction
from curbline.core.errors import InternalServerError, InvalidFieldError, ServiceUnavailableError
from curbline.core.failures import report_failure
from curbline.locations.report_writer import ReportWriter
from curbline.locations.reports import Report
from curbline.messages.schemas import DriverMessageCreate
from curbline.messages.service import build_message_response
from curbline.realtime.authentication import authenticate_socket
from curbline.realtime.registry import DriverSocket, SocketRegistry
from curbline.realtime.schemas import Presence, parse_access_token, parse_payload
from curbline.workflows.messages import send_driver_message

Ack = dict[str, object]


def build_error_body(error: Exception) -> dict[str, str]:
    api_error = report_failure(error)
    # An ack has no HTTP status, so one code stands for every fault after which the app retries.
    if isinstance(api_error, InternalServerError):
        api_error = ServiceUnavailableError()
    return {"code": api_error.code, "message": api_error.message}


class SocketHandlers:
    """Events from the app. An exception that escapes a handler would leave the app without an answer."""

    def __init__(self, context: AppContext, writer: ReportWriter, registry: SocketRegistry) -> None:
        self._context = context
        self._writer = writer
        self._registry = registry

    async def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        jwt_secret = self._context.settings.jwt_secret
        try:
            access_token = parse_access_token(auth)
            await authenticate_socket(self._writer, self._registry, socket_id, access_token, jwt_secret)
        except Exception as error:
            body = build_error_body(error)
            raise socketio.exceptions.ConnectionRefusedError(body["message"], body) from None

    async def handle_disconnect(self, socket_id: str, _reason: object) -> None:
        self._registry.remove_socket(socket_id)

    async def handle_message_send(self, socket_id: str, *arguments: object) -> Ack:
        try:
            socket = self._get_socket(socket_id)
            async with open_transaction(self._context.session_factory) as session:
                await validate_auth_session(session, socket)
                request = parse_payload(DriverMessageCreate, arguments)
                message = await send_driver_message(session, socket.driver_id, request, self._context.clock())
                # A revocation can have committed while this transaction waited for the driver's lock.
                await validate_auth_session(session, socket)
            return {"message": build_message_response(message).model_dump(mode="json", by_alias=True)}
        except Exception as error:
            return {"error": build_error_body(error)}

    async def handle_presence(self, socket_id: str, *arguments: object) -> Ack:
        """The ack tells an app that has just connected whether its state is outdated."""
        try:
            socket = self._get_socket(socket_id)
            app_state = parse_payload(Presence, arguments).app_state
            result = await self._writer.write_report(Report(socket, app_state=app_state))
            return {"stateVersion": result.state_version}
        except Exception as error:
            return {"error": build_error_body(error)}

    async def handle_unknown_event(self, *_arguments: object) -> Ack:
        return {
            "error": build_error_body(InvalidFieldError("event", "Expected 'message:send' or 'presence'"))
        }

    def _get_socket(self, socket_id: str) -> DriverSocket:
        socket = self._registry.find_socket(socket_id)
        if socket is None:
            raise AuthSessionRevokedError
        return socket
