import pytest

from tests.races.ordering import list_outcomes
from tests.support.actions import get_dispatch_trip, get_json, post_event
from tests.support.builders import build_shift_start, format_time
from tests.support.locations import build_fix, build_trip_fixes, post_fixes, record_events, upload_fixes
from tests.support.requests import post_cancellation, post_deactivation, post_shift_end

parametrize_both_orders = pytest.mark.parametrize("order_requests", [list, reversed])


@pytest.fixture
async def boarded_trip(driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0)
    return active_trip


async def post_completion(driver, trip):
    return await post_event(driver, trip, "completed", at=format_time(seconds=90))


async def post_shift_start(driver):
    return await driver.client.post("/shifts", json=build_shift_start())


async def test_second_of_two_shift_starts_is_refused(race_in_order, driver):
    responses = await race_in_order(post_shift_start(driver), post_shift_start(driver))

    assert list_outcomes(responses) == ["ok", "shift-already-open"]


@parametrize_both_orders
async def test_shift_start_during_deactivation_leaves_no_open_shift(
    race_in_order, dispatch_client, driver, order_requests
):
    await race_in_order(
        *order_requests([post_shift_start(driver), post_deactivation(dispatch_client, driver)])
    )

    assert (await get_json(dispatch_client, "/dispatch/shifts", isOpen=True))["items"] == []


async def test_second_of_two_completions_is_refused(race_in_order, driver, boarded_trip):
    responses = await race_in_order(
        post_completion(driver, boarded_trip), post_completion(driver, boarded_trip)
    )

    assert list_outcomes(responses) == ["ok", "invalid-transition"]


async def test_completion_before_cancellation_refuses_cancellation(
    race_in_order, dispatch_client, driver, boarded_trip
):
    responses = await race_in_order(
        post_completion(driver, boarded_trip), post_cancellation(dispatch_client, boarded_trip)
    )

    assert list_outcomes(responses) == ["ok", "trip-finished"]


async def test_cancellation_before_completion_keeps_completion_for_review(
    race_in_order, dispatch_client, driver, boarded_trip
):
    await race_in_order(
        post_cancellation(dispatch_client, boarded_trip), post_completion(driver, boarded_trip)
    )

    trip = await get_dispatch_trip(dispatch_client, boarded_trip)
    assert (trip["status"], trip["events"][-1]["type"], trip["needsReview"]) == (
        "cancelled",
        "completed",
        True,
    )


@parametrize_both_orders
async def test_fixes_during_completion_count_toward_distance(
    race_in_order, dispatch_client, driver, boarded_trip, order_requests
):
    upload = post_fixes(driver, *build_trip_fixes(boarded_trip, 0, 90))

    await race_in_order(*order_requests([upload, post_completion(driver, boarded_trip)]))

    assert (await get_dispatch_trip(dispatch_client, boarded_trip))["distanceM"] == 900


async def test_state_read_during_write_has_version_and_content_of_write(race_in_order, driver, boarded_trip):
    write_response, read_response = await race_in_order(
        post_completion(driver, boarded_trip), driver.client.get("/me/state")
    )

    assert read_response.json() == write_response.json()


async def test_batch_during_shift_end_is_checked_against_end(race_in_order, driver, shift):
    fix = build_fix(shift, seconds=15)

    _, result = await race_in_order(post_shift_end(driver, shift), upload_fixes(driver, fix))

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "outside-shift"}]


async def test_deactivation_before_batch_refuses_batch(race_in_order, dispatch_client, driver, shift):
    responses = await race_in_order(
        post_deactivation(dispatch_client, driver), post_fixes(driver, build_fix(shift))
    )

    assert list_outcomes(responses) == ["ok", "account-inactive"]
