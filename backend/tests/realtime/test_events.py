import pytest

from curbline.main import create_app
from tests.support.actions import cancel_trip, get_json, get_state, offer_trip, start_trip
from tests.support.messages import send_dispatch_message
from tests.support.sockets import open_socket, serve_app


async def test_offer_emits_trip_offer(dispatch_client, driver, shift, trip, driver_socket):
    offer = await offer_trip(dispatch_client, driver, trip)

    assert await driver_socket.wait_for_event("trip:offer") == offer


async def test_cancellation_emits_trip_update(dispatch_client, active_trip, driver_socket):
    await cancel_trip(dispatch_client, active_trip)

    updated_trip = await driver_socket.wait_for_event("trip:update", status="cancelled")
    assert updated_trip["offerId"] == active_trip["offerId"]


async def test_dispatch_message_emits_message_new(dispatch_client, active_trip, driver_socket):
    message = await send_dispatch_message(dispatch_client, active_trip)

    assert await driver_socket.wait_for_event("message:new") == message


async def test_socket_receives_no_event_of_another_driver(
    dispatch_client, active_trip, driver_socket, other_driver, connect_socket
):
    other_socket = await connect_socket(other_driver)
    await send_dispatch_message(dispatch_client, await start_trip(dispatch_client, other_driver))
    await other_socket.wait_for_event("message:new")

    own_message = await send_dispatch_message(dispatch_client, active_trip)

    assert await driver_socket.wait_for_event("message:new") == own_message


async def test_offer_reaches_socket_of_another_app_instance(
    settings, clock, dispatch_client, driver, shift, trip
):
    other_app = create_app(settings, clock=clock)
    async with (
        other_app.router.lifespan_context(other_app),
        serve_app(other_app) as other_url,
        open_socket(other_url, {"token": driver.access_token}) as driver_socket,
    ):
        offer = await offer_trip(dispatch_client, driver, trip)

        assert await driver_socket.wait_for_event("trip:offer") == offer


@pytest.mark.parametrize("app_state", ["active", "background"])
async def test_presence_sets_app_state(dispatch_client, driver, shift, driver_socket, app_state):
    await driver_socket.send_event("presence", {"appState": app_state})

    assert (await get_json(dispatch_client, f"/dispatch/drivers/{driver.id}"))["appState"] == app_state


async def test_presence_ack_has_current_state_version(driver, active_trip, driver_socket):
    ack = await driver_socket.send_event("presence", {"appState": "active"})

    assert ack == {"stateVersion": (await get_state(driver))["stateVersion"]}


async def test_presence_off_shift_stores_nothing(dispatch_client, driver, driver_socket):
    ack = await driver_socket.send_event("presence", {"appState": "active"})

    assert "error" not in ack
    assert (await get_json(dispatch_client, f"/dispatch/drivers/{driver.id}"))["appState"] is None


@pytest.mark.parametrize("event_name", ["message:send", "presence"])
@pytest.mark.parametrize(
    "arguments", [[], [None], ["text"], [[]], [{}], [b"\x00"], [{}, {}], [{"appState": 1}]], ids=repr
)
async def test_malformed_payload_gets_error_ack(driver_socket, event_name, arguments):
    ack = await driver_socket.send_event(event_name, *arguments)

    assert ack["error"]["code"] == "validation-failed"


async def test_unknown_event_gets_error_ack(driver_socket):
    ack = await driver_socket.send_event("message:delete", {})

    assert ack["error"]["code"] == "validation-failed"
