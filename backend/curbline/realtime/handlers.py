import asyncio
from time import monotonic

import socketio

from curbline.auth.service import AuthSessionRevokedError, validate_auth_session
from curbline.core.context import AppContext
from curbline.core.database import open_transaction
from curbline.core.errors import InternalServerError, InvalidFieldError, ServiceUnavailableError
from curbline.core.failures import report_failure
from curbline.locations.tracking import record_app_state
from curbline.messages.schemas import DriverMessageCreate
from curbline.messages.service import build_message_response
from curbline.realtime.authentication import authenticate_socket
from curbline.realtime.registry import DriverSocket, SocketRegistry
from curbline.realtime.schemas import Presence, parse_access_token, parse_payload
from curbline.workflows.messages import send_driver_message

# Keeps HTTP requests from waiting for a connection behind thousands of handshakes or messages.
MAX_CONCURRENT_HANDSHAKES = 5
MAX_CONCURRENT_MESSAGES = 6
# A socket that waits 45 s fails its first ping. Refusing earlier keeps a backlog from expiring them all.
MAX_HANDSHAKE_WAIT_SECONDS = 30

Ack = dict[str, object]


def build_error_body(error: Exception) -> dict[str, str]:
    api_error = report_failure(error)
    # An ack has no HTTP status, so one code stands for every fault after which the app retries.
    if isinstance(api_error, InternalServerError):
        api_error = ServiceUnavailableError()
    return {"code": api_error.code, "message": api_error.message}


class SocketHandlers:
    """Events from the app. An exception that escapes a handler would leave the app without an answer."""

    def __init__(self, context: AppContext, registry: SocketRegistry) -> None:
        self._context = context
        self._registry = registry
        # A socket reads no pong while its handler waits, so messages must not queue behind handshakes.
        self._handshake_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKES)
        self._message_semaphore = asyncio.Semaphore(MAX_CONCURRENT_MESSAGES)

    async def handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        deadline_seconds = monotonic() + MAX_HANDSHAKE_WAIT_SECONDS
        try:
            async with self._handshake_semaphore:
                if monotonic() > deadline_seconds:
                    raise ServiceUnavailableError
                await authenticate_socket(self._context, self._registry, socket_id, parse_access_token(auth))
        except Exception as error:
            body = build_error_body(error)
            raise socketio.exceptions.ConnectionRefusedError(body["message"], body) from None

    async def handle_disconnect(self, socket_id: str, _reason: object) -> None:
        self._registry.remove_socket(socket_id)

    async def handle_message_send(self, socket_id: str, *arguments: object) -> Ack:
        try:
            socket = self._get_socket(socket_id)
            async with self._message_semaphore, open_transaction(self._context.session_factory) as session:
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
            state_version = await record_app_state(self._context.autocommit_engine, socket, app_state)
            return {"stateVersion": state_version}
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
