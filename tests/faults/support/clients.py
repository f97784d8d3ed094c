"""Clients that retry and reconnect as the app does."""

import asyncio
from contextlib import suppress
from itertools import cycle

import httpx
from socketio.exceptions import SocketIOError

from dev.processes.polling import TIMEOUT_SECONDS, wait_until
from tests.support.actions import parse_success
from tests.support.sockets import HandshakeRefusedError, open_socket

ATTEMPT_INTERVAL_SECONDS = 0.1
ACK_TIMEOUT_SECONDS = 10
# A kill seldom falls between a commit and its response, so every fifth response is discarded too.
DISCARDED_RESPONSE_PERIOD = 5


class RetryingClient:
    """Alternates between `api_urls`, as a load balancer does, until a request is acknowledged."""

    def __init__(self, http_client, api_urls, headers):
        self._http_client = http_client
        self._api_urls = cycle(api_urls)
        self._headers = headers
        self._response_count = 0

    async def post_json(self, path, body):
        return await asyncio.wait_for(self._post_until_acknowledged(path, body), TIMEOUT_SECONDS)

    async def _post_until_acknowledged(self, path, body):
        while True:
            await asyncio.sleep(ATTEMPT_INTERVAL_SECONDS)
            url = next(self._api_urls) + path
            try:
                response = await self._http_client.post(url, json=body, headers=self._headers)
            except httpx.TransportError:
                continue
            self._response_count += 1
            is_discarded = self._response_count % DISCARDED_RESPONSE_PERIOD == 0
            if not response.is_server_error and not is_discarded:
                return parse_success(response)


class ReconnectingSocket:
    """Always connects to the one API process at `api_url`."""

    def __init__(self, api_url, access_token):
        self.connection_count = 0
        self._api_url = api_url
        self._access_token = access_token
        self._socket = None

    def is_connected(self):
        return self._socket is not None and "disconnect" not in self._socket.get_event_names()

    async def maintain_connection(self):
        while True:
            with suppress(HandshakeRefusedError, TimeoutError):
                async with open_socket(self._api_url, {"token": self._access_token}) as self._socket:
                    self.connection_count += 1
                    # Cancelling wait() would cancel the client's reader, which disconnect() awaits.
                    await asyncio.shield(self._socket.client.eio.wait())
            await asyncio.sleep(ATTEMPT_INTERVAL_SECONDS)

    async def wait_for_connection(self):
        """Return the connected SocketClient."""
        await wait_until(self.is_connected, f"a socket is connected to {self._api_url}")
        return self._socket

    async def send_message(self, message):
        while True:
            await asyncio.sleep(ATTEMPT_INTERVAL_SECONDS)
            socket = await self.wait_for_connection()
            with suppress(SocketIOError):
                ack = await socket.client.call("message:send", message, timeout=ACK_TIMEOUT_SECONDS)
                if "message" in ack:
                    return
                assert ack["error"]["code"] == "service-unavailable", ack
