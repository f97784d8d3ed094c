import asyncio

import pytest

from tests.support.actions import cancel_trip, complete_trip
from tests.support.builders import create_id, format_time
from tests.support.messages import (
    build_driver_message,
    emit_message,
    list_dispatch_messages,
    list_message_webhooks,
    send_driver_message,
)


async def test_ack_holds_message_with_its_sent_time(active_trip, driver_socket, clock):
    payload = build_driver_message(active_trip)
    clock.advance_time(hours=1)

    ack = await driver_socket.send_event("message:send", payload)

    assert ack == {"message": payload | {"sender": "driver", "state": "sent", "isRelayed": True}}


async def test_dispatch_reads_acknowledged_message(dispatch_client, active_trip, driver_socket):
    message = await send_driver_message(driver_socket, active_trip)

    assert await list_dispatch_messages(dispatch_client, active_trip) == [message]


async def test_message_enqueues_webhook(session_factory, driver, active_trip, driver_socket):
    message = await send_driver_message(driver_socket, active_trip)

    expected_data = message | {"driverId": driver.id, "externalReference": None}
    assert await list_message_webhooks(session_factory) == [expected_data]


async def test_parallel_copies_have_one_effect(
    session_factory, dispatch_client, driver, active_trip, connect_socket
):
    sockets = [await connect_socket(driver) for _ in range(20)]
    payload = build_driver_message(active_trip)

    acks = await asyncio.gather(*(socket.send_event("message:send", payload) for socket in sockets))

    [message] = await list_dispatch_messages(dispatch_client, active_trip)
    assert acks == [{"message": message}] * 20
    assert len(await list_message_webhooks(session_factory)) == 1


async def test_replay_after_trip_end_returns_stored_message(dispatch_client, active_trip, driver_socket):
    payload = build_driver_message(active_trip, sentAt=format_time(seconds=5))
    first_ack = await driver_socket.send_event("message:send", payload)
    await cancel_trip(dispatch_client, active_trip)

    assert await driver_socket.send_event("message:send", payload) == {"message": first_ack["message"]}


async def test_same_id_with_different_body_is_refused(active_trip, driver_socket):
    message = await send_driver_message(driver_socket, active_trip)

    ack = await emit_message(driver_socket, active_trip, id=message["id"], body="Running late")

    assert ack["error"]["code"] == "id-conflict"


@pytest.mark.parametrize("body", ["Señora <b>O'Neil</b> & 100% \\n", "🚐" * 500], ids=["markup", "500 emoji"])
async def test_body_is_stored_unchanged(dispatch_client, active_trip, driver_socket, body):
    await send_driver_message(driver_socket, active_trip, body=body)

    [message] = await list_dispatch_messages(dispatch_client, active_trip)
    assert message["body"] == body


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("body", "a" * 501, id="501 characters"),
        pytest.param("body", "\ud800", id="lone surrogate"),
        pytest.param("body", "a\x00b", id="NUL"),
        ("body", "  "),
        ("id", "1"),
        ("channel", "sms"),
        ("sentAt", "0001-01-01T00:00:00Z"),
        ("sentAt", float("nan")),
    ],
)
async def test_invalid_field_is_named_in_error_ack(active_trip, driver_socket, field, value):
    ack = await emit_message(driver_socket, active_trip, **{field: value})

    assert ack["error"]["code"] == "validation-failed"
    assert ack["error"]["message"].startswith(f"{field}:")


async def test_message_on_unknown_trip_is_refused(active_trip, driver_socket):
    ack = await emit_message(driver_socket, active_trip, tripId=create_id())

    assert ack["error"]["code"] == "not-found"


async def test_message_on_unaccepted_offer_is_refused(offer, driver_socket):
    assert (await emit_message(driver_socket, offer))["error"]["code"] == "not-found"


async def test_message_on_other_drivers_trip_is_refused(active_trip, other_driver, connect_socket):
    ack = await emit_message(await connect_socket(other_driver), active_trip)

    assert ack["error"]["code"] == "not-found"


async def test_passenger_message_written_after_trip_end_is_refused(driver, active_trip, driver_socket):
    await complete_trip(driver, active_trip)

    ack = await emit_message(driver_socket, active_trip, sentAt=format_time(seconds=1))

    assert ack["error"]["code"] == "thread-read-only"


async def test_late_passenger_message_is_stored(dispatch_client, driver, active_trip, driver_socket):
    await complete_trip(driver, active_trip, at=format_time(minutes=2))

    await send_driver_message(driver_socket, active_trip, sentAt=format_time(minutes=1))

    [message] = await list_dispatch_messages(dispatch_client, active_trip)
    assert message["isRelayed"] is False


async def test_late_passenger_message_enqueues_no_webhook(
    session_factory, driver, active_trip, driver_socket
):
    await complete_trip(driver, active_trip, at=format_time(minutes=2))

    await send_driver_message(driver_socket, active_trip, sentAt=format_time(minutes=1))

    assert await list_message_webhooks(session_factory) == []


async def test_dispatch_channel_stays_open_after_trip_end(driver, active_trip, driver_socket):
    await complete_trip(driver, active_trip)

    message = await send_driver_message(
        driver_socket, active_trip, channel="dispatch", sentAt=format_time(minutes=1)
    )

    assert message["isRelayed"] is True
