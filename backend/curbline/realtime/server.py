from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import socketio

from curbline.core.context import AppContext
from curbline.locations.report_writer import ReportWriter
from curbline.realtime.emitter import SocketEmitter
from curbline.realtime.handlers import SocketHandlers
from curbline.realtime.listener import NotificationListener
from curbline.realtime.registry import SocketRegistry

SOCKET_PATH = "/socket.io/"
DEFAULT_PING_TIMEOUT_SECONDS = 20


class RealtimeServer:
    """The Socket.IO server of one API process, and the listener that feeds it."""

    def __init__(
        self,
        context: AppContext,
        writer: ReportWriter,
        allowed_origins: Sequence[str],
        ping_timeout_seconds: float,
    ) -> None:
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            # Long polling would need every request of a client to reach the same process.
            transports=["websocket"],
            cors_allowed_origins=list(allowed_origins),
            ping_timeout=ping_timeout_seconds,
            # Handles each socket's events one at a time, in the order in which they were sent.
            async_handlers=False,
        )
        registry = SocketRegistry()
        handlers = SocketHandlers(context, writer, registry)
        self._server.on("connect", handlers.handle_connect)
        self._server.on("disconnect", handlers.handle_disconnect)
        self._server.on("message:send", handlers.handle_message_send)
        self._server.on("presence", handlers.handle_presence)
        self._server.on("*", handlers.handle_unknown_event)
        emitter = SocketEmitter(self._server, context, registry)
        self._listener = NotificationListener(context.settings.database_url, emitter)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=SOCKET_PATH)

    @asynccontextmanager
    async def run_lifespan(self) -> AsyncIterator[None]:
        async with self._listener.run_in_background():
            yield
        await self._server.shutdown()
