"""A refused or disconnected client keeps its WebSocket, on which it can still write event packets."""

import pytest

from tests.access import credentials
from tests.support.actions import accept_offer, offer_trip, patch_json, post_json, start_trip, unassign_trip
from tests.support.builders import PASSWORD
from tests.support.messages import emit_message, post_delivery_receipt, send_dispatch_message
from tests.support.raw_sockets import DISCONNECT_PACKET
from tests.support.route_examples import SOCKET_PAYLOAD_BUILDERS
from tests.support.routes import SOCKET_EVENT_NAMES
from tests.support.scenarios import add_active_trip, add_deactivation, create_scenario
from tests.support.snapshots import read_all_rows
from tests.support.sockets import open_socket


async def omit_token(_scenario):
    return None


@pytest.fixture
async def scenario(app, dispatch_client):
    scenario = await create_scenario(app, dispatch_client)
    await add_active_trip(scenario)
    return scenario


@pytest.fixture(params=SOCKET_EVENT_NAMES)
def valid_event(request, scenario):
    return [request.param, SOCKET_PAYLOAD_BUILDERS[request.param](scenario.trip)]


@pytest.fixture
async def reassigned_trip(dispatch_client, active_trip, other_driver):
    await unassign_trip(dispatch_client, active_trip)
    return await accept_offer(other_driver, await offer_trip(dispatch_client, other_driver, active_trip))


async def test_event_with_valid_token_changes_rows(session_factory, scenario, raw_socket, valid_event):
    await raw_socket.send_handshake(scenario.driver.access_token)
    rows_before = await read_all_rows(session_factory)

    await raw_socket.send_event(valid_event)

    assert await read_all_rows(session_factory) != rows_before


@pytest.mark.parametrize(
    "create_token",
    [
        omit_token,
        credentials.create_expired_token,
        credentials.get_refresh_token,
        credentials.create_signed_out_token,
        credentials.create_token_with_other_secret,
        credentials.get_api_key,
    ],
)
async def test_event_after_refused_handshake_changes_no_row(
    session_factory, scenario, raw_socket, valid_event, create_token
):
    await raw_socket.send_handshake(await create_token(scenario))
    rows_before = await read_all_rows(session_factory)

    await raw_socket.send_event(valid_event)

    assert await read_all_rows(session_factory) == rows_before


@pytest.mark.parametrize(
    "revoke_token", [credentials.create_signed_out_token, credentials.create_replaced_token, add_deactivation]
)
async def test_event_after_revocation_changes_no_row(
    session_factory, scenario, raw_socket, valid_event, revoke_token
):
    await raw_socket.send_handshake(scenario.driver.access_token)
    await revoke_token(scenario)
    rows_before = await read_all_rows(session_factory)

    await raw_socket.send_event(valid_event)

    assert await read_all_rows(session_factory) == rows_before


async def test_socket_receives_only_disconnect_after_sign_in_on_another_phone(
    anonymous_client, dispatch_client, server_url, scenario, raw_socket
):
    await raw_socket.send_handshake(scenario.driver.access_token)
    login = {"username": scenario.driver.username, "password": PASSWORD}
    tokens = await post_json(anonymous_client, "/auth/login", login)

    async with open_socket(server_url, {"token": tokens["accessToken"]}) as new_socket:
        await send_dispatch_message(dispatch_client, scenario.trip)
        await new_socket.wait_for_event("message:new")

    assert await raw_socket.receive_pending_packets() == [DISCONNECT_PACKET]


async def test_next_driver_cannot_write_to_previous_drivers_thread(
    active_trip, reassigned_trip, other_driver, connect_socket
):
    ack = await emit_message(await connect_socket(other_driver), active_trip, channel="dispatch")

    assert ack["error"]["code"] == "not-found"


async def test_next_driver_cannot_read_earlier_message_by_replaying_its_id(
    dispatch_client, active_trip, reassigned_trip, other_driver, connect_socket
):
    message = await send_dispatch_message(dispatch_client, active_trip, offerId=active_trip["offerId"])

    ack = await emit_message(await connect_socket(other_driver), reassigned_trip, id=message["id"])

    assert ack["error"]["code"] == "id-conflict"


async def test_next_driver_receives_no_event_of_previous_drivers_thread(
    dispatch_client, active_trip, reassigned_trip, other_driver, connect_socket
):
    next_socket = await connect_socket(other_driver)
    message = await send_dispatch_message(dispatch_client, active_trip, offerId=active_trip["offerId"])
    await post_delivery_receipt(dispatch_client, message)

    own_message = await send_dispatch_message(dispatch_client, reassigned_trip)

    # A driver's events arrive in order, so a leaked one would come first.
    assert await next_socket.wait_for_event("message:new") == own_message


async def test_previous_driver_receives_no_event_of_next_driver(
    dispatch_client, driver, driver_socket, reassigned_trip
):
    await send_dispatch_message(dispatch_client, reassigned_trip)
    await patch_json(dispatch_client, f"/dispatch/trips/{reassigned_trip['id']}", {"notes": "Gate code 4411"})

    later_trip = await start_trip(dispatch_client, driver)
    await driver_socket.wait_for_event("trip:offer", id=later_trip["id"])

    assert reassigned_trip["offerId"] not in {payload["offerId"] for _, payload in driver_socket.events}
