import pytest

from tests.support.actions import (
    cancel_trip,
    complete_trip,
    get_json,
    get_state,
    parse_error,
    parse_success,
    post_json,
    start_shift,
    start_trip,
    unassign_trip,
)
from tests.support.builders import build_shift_start, format_time
from tests.support.locations import get_dispatch_driver
from tests.support.requests import post_accept, post_shift_end


async def list_shifts(driver):
    return (await get_json(driver.client, "/shifts"))["items"]


async def test_new_shift_is_available(shift):
    assert shift["availability"] == "available"


@pytest.mark.parametrize(("offset_minutes", "expected_offset_minutes"), [(-90, -90), (5, 5), (6, 0)])
async def test_only_future_dated_start_takes_server_time(driver, offset_minutes, expected_offset_minutes):
    shift = await start_shift(driver, startedAt=format_time(minutes=offset_minutes))

    assert shift["startedAt"] == format_time(minutes=expected_offset_minutes)


@pytest.mark.parametrize(("offset_minutes", "expected_offset_minutes"), [(-5, 0), (30, 30), (66, 60)])
async def test_end_time_is_limited_to_plausible_range(
    driver, shift, clock, offset_minutes, expected_offset_minutes
):
    clock.advance_time(minutes=60)

    await post_shift_end(driver, shift, endedAt=format_time(minutes=offset_minutes))

    assert (await list_shifts(driver))[0]["endedAt"] == format_time(minutes=expected_offset_minutes)


async def test_second_open_shift_returns_409(driver, shift):
    response = await driver.client.post("/shifts", json=build_shift_start())

    assert parse_error(response) == (409, "shift-already-open")


async def test_start_replay_does_not_reopen_shift(driver, shift):
    await post_shift_end(driver, shift)

    assert await start_shift(driver, id=shift["id"]) is None


@pytest.mark.parametrize("second_end_minutes", [0, 2])
async def test_second_end_keeps_first_end_time(driver, shift, second_end_minutes):
    await post_shift_end(driver, shift, endedAt=format_time(minutes=1))

    parse_success(await post_shift_end(driver, shift, endedAt=format_time(minutes=second_end_minutes)))

    assert (await list_shifts(driver))[0]["endedAt"] == format_time(minutes=1)


async def test_end_during_active_trip_returns_409(driver, shift, active_trip):
    assert parse_error(await post_shift_end(driver, shift)) == (409, "trip-in-progress")


async def test_end_declines_open_offer(driver, shift, offer):
    await post_shift_end(driver, shift)

    assert (await get_json(driver.client, f"/trips/{offer['id']}"))["declineReason"] == "shift_ending"


async def test_dispatch_ends_shift(dispatch_client, driver, shift):
    await post_json(dispatch_client, f"/dispatch/shifts/{shift['id']}/end")

    assert (await get_state(driver))["shift"] is None


async def test_end_by_dispatch_withdraws_open_offer(dispatch_client, driver, shift, offer):
    await post_json(dispatch_client, f"/dispatch/shifts/{shift['id']}/end")

    assert parse_error(await post_accept(driver, offer)) == (409, "offer-withdrawn")


@pytest.fixture
async def shift_ended_by_dispatch(dispatch_client, shift, clock):
    """Dispatch ended it after 14 hours."""
    clock.advance_time(hours=14)
    return await post_json(dispatch_client, f"/dispatch/shifts/{shift['id']}/end")


@pytest.mark.parametrize(("end_hours", "expected_hours"), [(8, 8), (15, 14)])
async def test_queued_end_replaces_only_later_end_by_dispatch(
    driver, shift_ended_by_dispatch, clock, end_hours, expected_hours
):
    clock.advance_time(hours=10)

    await post_shift_end(driver, shift_ended_by_dispatch, endedAt=format_time(hours=end_hours))

    assert (await list_shifts(driver))[0]["endedAt"] == format_time(hours=expected_hours)


async def test_queued_end_keeps_next_shift_available(dispatch_client, driver, shift_ended_by_dispatch):
    await start_shift(driver, startedAt=format_time(hours=14))

    await post_shift_end(driver, shift_ended_by_dispatch, endedAt=format_time(hours=8))

    assert (await get_dispatch_driver(dispatch_client, driver))["availability"] == "available"


async def test_list_has_own_shifts_newest_first(driver, shift, other_driver):
    await post_shift_end(driver, shift)
    later_shift = await start_shift(driver, startedAt=format_time(minutes=1))

    assert [item["id"] for item in await list_shifts(driver)] == [later_shift["id"], shift["id"]]


async def test_trip_count_includes_only_completed_trips(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)
    await cancel_trip(dispatch_client, await start_trip(dispatch_client, driver))

    assert (await list_shifts(driver))[0]["tripCount"] == 1


async def test_shift_trips_include_every_outcome(dispatch_client, driver, shift, active_trip):
    await complete_trip(driver, active_trip)
    await unassign_trip(dispatch_client, await start_trip(dispatch_client, driver))

    page = await get_json(driver.client, f"/shifts/{shift['id']}/trips")

    assert [trip["status"] for trip in page["items"]] == ["completed", "unassigned"]
