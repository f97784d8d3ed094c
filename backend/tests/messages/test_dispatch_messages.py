import asyncio

import pytest

from tests.support.actions import cancel_trip, complete_trip, parse_error, parse_success, unassign_trip
from tests.support.builders import create_id
from tests.support.messages import (
    list_driver_messages,
    list_message_webhooks,
    post_delivery_receipt,
    post_dispatch_message,
    send_dispatch_message,
    send_driver_message,
)


@pytest.mark.parametrize("channel", ["dispatch", "passenger"])
async def test_channel_determines_sender(dispatch_client, active_trip, channel):
    message = await send_dispatch_message(dispatch_client, active_trip, channel=channel)

    assert message["sender"] == channel


async def test_message_from_operator_enqueues_no_webhook(session_factory, dispatch_client, active_trip):
    await send_dispatch_message(dispatch_client, active_trip, channel="passenger")

    assert await list_message_webhooks(session_factory) == []


async def test_parallel_copies_store_one_message(dispatch_client, driver, active_trip):
    message_id = create_id()

    messages = await asyncio.gather(
        *(send_dispatch_message(dispatch_client, active_trip, id=message_id) for _ in range(20))
    )

    assert messages == await list_driver_messages(driver, active_trip) * 20


async def test_replay_after_unassignment_returns_stored_message(dispatch_client, active_trip, clock):
    message = await send_dispatch_message(dispatch_client, active_trip)
    await unassign_trip(dispatch_client, active_trip)
    clock.advance_time(minutes=1)

    assert await send_dispatch_message(dispatch_client, active_trip, id=message["id"]) == message


async def test_same_id_with_different_body_returns_409(dispatch_client, active_trip):
    message = await send_dispatch_message(dispatch_client, active_trip)

    response = await post_dispatch_message(dispatch_client, active_trip, id=message["id"], body="West door")

    assert parse_error(response) == (409, "id-conflict")


async def test_message_before_acceptance_returns_409(dispatch_client, offer):
    assert parse_error(await post_dispatch_message(dispatch_client, offer)) == (409, "trip-not-accepted")


async def test_message_after_unassignment_returns_409(dispatch_client, active_trip):
    await unassign_trip(dispatch_client, active_trip)

    assert parse_error(await post_dispatch_message(dispatch_client, active_trip)) == (
        409,
        "trip-not-accepted",
    )


async def test_offer_id_addresses_former_driver(dispatch_client, driver, active_trip):
    await unassign_trip(dispatch_client, active_trip)

    message = await send_dispatch_message(dispatch_client, active_trip, offerId=active_trip["offerId"])

    assert await list_driver_messages(driver, active_trip) == [message]


async def test_passenger_message_after_trip_end_returns_409(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    response = await post_dispatch_message(dispatch_client, active_trip, channel="passenger")

    assert parse_error(response) == (409, "thread-read-only")


async def test_dispatch_message_after_trip_end_is_stored(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    message = await send_dispatch_message(dispatch_client, active_trip)

    assert await list_driver_messages(driver, active_trip) == [message]


async def test_receipt_emits_message_as_delivered(dispatch_client, active_trip, driver_socket):
    message = await send_driver_message(driver_socket, active_trip)

    await post_delivery_receipt(dispatch_client, message)

    assert (await driver_socket.wait_for_event("message:new", state="delivered"))["id"] == message["id"]


async def test_repeated_receipt_succeeds(dispatch_client, active_trip, driver_socket):
    message = await send_driver_message(driver_socket, active_trip)
    await post_delivery_receipt(dispatch_client, message)

    response = await post_delivery_receipt(dispatch_client, message)

    assert parse_success(response) == message | {"state": "delivered"}


async def test_receipt_for_unrelayed_message_returns_409(dispatch_client, active_trip, driver_socket):
    await cancel_trip(dispatch_client, active_trip)
    message = await send_driver_message(driver_socket, active_trip)

    assert parse_error(await post_delivery_receipt(dispatch_client, message)) == (409, "message-not-relayed")


async def test_receipt_for_unknown_message_returns_404(dispatch_client):
    assert parse_error(await post_delivery_receipt(dispatch_client, {"id": create_id()})) == (
        404,
        "not-found",
    )
