"""A WebSocket that carries Socket.IO packets as text, for packets that a Socket.IO client does not send."""

import json

import aiohttp
import pytest

from tests.support.actions import PUBLIC_URL
from tests.support.sockets import TIMEOUT_SECONDS

CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
EVENT_PACKET = "42"
CONNECT_ERROR_PACKET = "44"
UNKNOWN_NAMESPACE = "/unknown,"


class RawSocket:
    def __init__(self, websocket):
        self.websocket = websocket

    async def receive_packet(self):
        return await self.websocket.receive_str(timeout=TIMEOUT_SECONDS)

    async def receive_pending_packets(self):
        """Return once the server has handled every packet sent so far.

        The server handles a WebSocket's packets in order, and always refuses an unknown namespace.
        """
        await self.websocket.send_str(CONNECT_PACKET + UNKNOWN_NAMESPACE)
        packets = []
        while not (packet := await self.receive_packet()).startswith(
            CONNECT_ERROR_PACKET + UNKNOWN_NAMESPACE
        ):
            packets.append(packet)
        return packets

    async def send_packet(self, packet):
        """Return the packets that the server has sent by the time it has handled `packet`."""
        await self.websocket.send_str(packet)
        return await self.receive_pending_packets()

    async def send_handshake(self, token):
        return await self.send_packet(CONNECT_PACKET + json.dumps({"token": token}))

    async def send_event(self, name_and_arguments):
        return await self.send_packet(EVENT_PACKET + json.dumps(name_and_arguments))


@pytest.fixture
async def raw_socket(server_url):
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as session, session.ws_connect(url, origin=PUBLIC_URL) as websocket:
        raw_socket = RawSocket(websocket)
        # Engine.IO's opening packet.
        await raw_socket.receive_packet()
        yield raw_socket
