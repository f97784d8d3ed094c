"""A real uvicorn server on loopback, and Socket.IO clients that connect to it as the app does."""

import asyncio
import socket
from contextlib import asynccontextmanager

import socketio
import uvicorn

from tests.support.actions import PUBLIC_URL

TIMEOUT_SECONDS = 20
POLL_INTERVAL_SECONDS = 0.005


class HandshakeRefusedError(Exception):
    """Its message is the server's error code, or 'upgrade-refused' when no WebSocket was opened."""


async def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of `app`, whose lifespan the caller runs."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", ws="websockets-sansio", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        await wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class SocketClient:
    """Records `(event name, payload)` pairs in `events`, including 'disconnect' and 'connect_error'."""

    def __init__(self):
        self.events = []
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", self.record_event)
        self.client.on("disconnect", lambda reason: self.record_event("disconnect", reason))
        self.client.on("connect_error", lambda error: self.record_event("connect_error", error))

    def record_event(self, event_name, payload=None):
        self.events.append((event_name, payload))

    def get_event_names(self):
        return [name for name, _ in self.events]

    def get_payloads(self, event_name, **expected_fields):
        return [
            payload
            for name, payload in self.events
            if name == event_name and all(payload[key] == value for key, value in expected_fields.items())
        ]

    async def wait_for_event(self, event_name, **expected_fields):
        """Return the payload of the first `event_name` that has `expected_fields`."""
        payloads = await wait_until(lambda: self.get_payloads(event_name, **expected_fields))
        return payloads[0]

    async def send_event(self, event_name, *arguments):
        """Return the ack."""
        return await self.client.call(event_name, arguments, timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def open_socket(server_url, auth, headers=None):
    socket_client = SocketClient()
    try:
        await socket_client.client.connect(
            server_url,
            headers={"Origin": PUBLIC_URL} | (headers or {}),
            auth=auth,
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
    except socketio.exceptions.ConnectionError:
        error = await socket_client.wait_for_event("connect_error")
        code = error["data"]["code"] if isinstance(error, dict) else "upgrade-refused"
        raise HandshakeRefusedError(code) from None
    else:
        yield socket_client
    finally:
        await socket_client.client.disconnect()


async def get_handshake_result(server_url, auth, headers=None):
    """Return 'connected', or the message of the HandshakeRefusedError."""
    try:
        async with open_socket(server_url, auth, headers):
            return "connected"
    except HandshakeRefusedError as error:
        return str(error)
