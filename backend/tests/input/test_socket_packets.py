import json

import pytest

from tests.input.extreme_values import build_extreme_bodies
from tests.support.raw_sockets import EVENT_PACKET
from tests.support.route_examples import SOCKET_PAYLOAD_BUILDERS
from tests.support.routes import SOCKET_EVENT_NAMES

EVENT_WITH_ACK_ID = f"{EVENT_PACKET}1"
ACK_PREFIX = "431"
MALFORMED_PACKETS = {
    "no Socket.IO type": "4",
    "unknown Socket.IO type": "49",
    "unknown Engine.IO type": "9",
    "event without data": "42",
    "truncated JSON": '42["presence",',
    "empty array": "42[]",
    "object instead of array": '42{"presence": 1}',
    "number as event name": "42[1]",
    "object as event name": "42[{}]",
    "lone surrogate as event name": r'42["\ud800"]',
    "unknown namespace": '42/admin,["presence"]',
    "unrequested ack": "4399[]",
}


async def collect_error_codes(raw_socket, event_name, payload_texts):
    """A packet that is not parsed has no ack id, and so gets no ack."""
    acks = [
        json.loads(packet.removeprefix(ACK_PREFIX))[0]
        for text in payload_texts
        for packet in await raw_socket.send_packet(f'{EVENT_WITH_ACK_ID}["{event_name}",{text}]')
        if packet.startswith(ACK_PREFIX)
    ]
    return {ack["error"]["code"] for ack in acks if "error" in ack}


@pytest.mark.parametrize("event_name", SOCKET_EVENT_NAMES)
async def test_extreme_payload_value_causes_no_server_error(raw_socket, driver, active_trip, event_name):
    await raw_socket.send_handshake(driver.access_token)
    payload_texts = build_extreme_bodies(SOCKET_PAYLOAD_BUILDERS[event_name](active_trip)).values()

    error_codes = await collect_error_codes(raw_socket, event_name, payload_texts)

    assert error_codes - {"not-found", "id-conflict"} == {"validation-failed"}


@pytest.mark.parametrize("packet", MALFORMED_PACKETS.values(), ids=MALFORMED_PACKETS)
async def test_socket_works_after_malformed_packet(raw_socket, driver, packet):
    await raw_socket.send_handshake(driver.access_token)
    await raw_socket.send_packet(packet)

    packets = await raw_socket.send_packet(
        EVENT_WITH_ACK_ID + json.dumps(["presence", {"appState": "active"}])
    )

    assert packets == [ACK_PREFIX + '[{"stateVersion":0}]']
