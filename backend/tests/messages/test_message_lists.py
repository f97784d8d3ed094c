import pytest

from tests.support.actions import accept_offer, get_json, offer_trip, parse_error, unassign_trip
from tests.support.builders import format_time
from tests.support.messages import (
    list_dispatch_messages,
    list_driver_messages,
    send_dispatch_message,
    send_driver_message,
)


async def reassign_trip(dispatch_client, trip, new_driver):
    await unassign_trip(dispatch_client, trip)
    await accept_offer(new_driver, await offer_trip(dispatch_client, new_driver, trip))


@pytest.fixture
async def first_message(dispatch_client, active_trip):
    return await send_dispatch_message(dispatch_client, active_trip)


async def test_thread_is_ordered_by_sent_time(driver, active_trip, first_message, driver_socket):
    queued_message = await send_driver_message(driver_socket, active_trip, sentAt=format_time(minutes=-1))

    assert await list_driver_messages(driver, active_trip) == [queued_message, first_message]


async def test_cursor_separates_messages_with_equal_times(dispatch_client, driver, trip, first_message):
    second_message = await send_dispatch_message(dispatch_client, trip)

    first_page = await get_json(driver.client, f"/trips/{trip['id']}/messages", limit=1)

    assert first_page["items"] == [first_message]
    assert await list_driver_messages(driver, trip, cursor=first_page["nextCursor"]) == [second_message]


async def test_other_drivers_thread_returns_404(active_trip, other_driver):
    response = await other_driver.client.get(
        f"/trips/{active_trip['id']}/messages", params={"offerId": active_trip["offerId"]}
    )

    assert parse_error(response) == (404, "not-found")


async def test_next_driver_sees_no_earlier_message(dispatch_client, trip, first_message, other_driver):
    await reassign_trip(dispatch_client, trip, other_driver)

    assert await list_driver_messages(other_driver, trip) == []


async def test_offer_id_selects_drivers_earlier_thread(dispatch_client, driver, trip, first_message):
    await reassign_trip(dispatch_client, trip, driver)

    assert await list_driver_messages(driver, trip, offerId=first_message["offerId"]) == [first_message]


async def test_dispatch_sees_threads_of_all_drivers(dispatch_client, trip, first_message, other_driver):
    await reassign_trip(dispatch_client, trip, other_driver)
    second_message = await send_dispatch_message(dispatch_client, trip)

    assert await list_dispatch_messages(dispatch_client, trip) == [first_message, second_message]
