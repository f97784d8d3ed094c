import pytest

from tests.support.actions import (
    cancel_trip,
    complete_trip,
    get_dispatch_trip,
    get_state,
    parse_error,
    patch_json,
    post_event,
    record_event,
    start_trip,
    unassign_trip,
)
from tests.support.builders import create_id, format_time


def get_event_types(trip):
    return [event["type"] for event in trip["events"]]


async def test_stages_are_stored_in_order(driver, active_trip):
    state = await complete_trip(driver, active_trip)

    assert get_event_types(state["lastEndedTrip"]) == ["accepted", "arrived", "on_board", "completed"]


async def test_completion_makes_driver_available(driver, active_trip):
    state = await complete_trip(driver, active_trip)

    assert state["activeTrip"] is None
    assert state["shift"]["availability"] == "available"


@pytest.mark.parametrize(
    ("event_type", "reason"), [("no_show", None), ("cancelled", "other"), ("unassigned", "other")]
)
async def test_early_end_makes_driver_available(driver, active_trip, event_type, reason):
    await record_event(driver, active_trip, "arrived")

    state = await record_event(driver, active_trip, event_type, at=format_time(minutes=10), reason=reason)

    assert state["shift"]["availability"] == "available"


async def test_event_increments_state_version(driver, active_trip):
    previous_state = await get_state(driver)

    state = await record_event(driver, active_trip, "arrived")

    assert state["stateVersion"] > previous_state["stateVersion"]


async def test_skipped_stage_returns_409(driver, active_trip):
    response = await post_event(driver, active_trip, "completed")

    assert parse_error(response) == (409, "invalid-transition")


async def test_replay_after_later_stage_returns_current_state(driver, active_trip):
    event_id = create_id()
    await record_event(driver, active_trip, "arrived", id=event_id)
    expected_state = await record_event(driver, active_trip, "on_board")

    assert await record_event(driver, active_trip, "arrived", id=event_id) == expected_state


async def test_queued_event_keeps_recorded_time_beside_arrival_time(driver, active_trip, clock):
    clock.advance_time(hours=2)

    state = await record_event(driver, active_trip, "arrived", at=format_time(minutes=5))

    event = state["activeTrip"]["events"][-1]
    assert (event["at"], event["receivedAt"]) == (format_time(minutes=5), format_time(hours=2))


async def test_event_without_position_is_stored(driver, active_trip):
    state = await record_event(driver, active_trip, "arrived", lat=None, lng=None)

    assert state["activeTrip"]["events"][-1]["lat"] is None


async def test_events_keep_recorded_order_when_clock_steps_back(driver, active_trip):
    await record_event(driver, active_trip, "arrived", at=format_time(minutes=2))

    state = await record_event(driver, active_trip, "on_board", at=format_time(minutes=1))

    assert get_event_types(state["activeTrip"]) == ["accepted", "arrived", "on_board"]


@pytest.mark.parametrize(("seconds_ahead", "expected_flag"), [(300, False), (301, True)])
async def test_future_dated_event_sets_needs_review(
    dispatch_client, driver, active_trip, seconds_ahead, expected_flag
):
    await record_event(driver, active_trip, "arrived", at=format_time(seconds=seconds_ahead))

    assert (await get_dispatch_trip(dispatch_client, active_trip))["needsReview"] is expected_flag


async def test_wait_on_trip_without_requires_wait_returns_409(dispatch_client, driver, shift):
    trip = await start_trip(dispatch_client, driver)
    await record_event(driver, trip, "arrived")

    assert parse_error(await post_event(driver, trip, "wait_start")) == (409, "invalid-transition")


async def test_on_board_closes_open_wait(driver, active_trip):
    await record_event(driver, active_trip, "arrived")
    await record_event(driver, active_trip, "wait_start")

    state = await record_event(driver, active_trip, "on_board", at=format_time(seconds=150))

    assert state["activeTrip"]["waitMinutes"] == 3


async def test_cancellation_by_dispatch_closes_open_wait(dispatch_client, driver, active_trip, clock):
    await record_event(driver, active_trip, "arrived")
    await record_event(driver, active_trip, "wait_start")
    clock.advance_time(minutes=7)

    assert (await cancel_trip(dispatch_client, active_trip))["waitMinutes"] == 7


async def test_no_show_wait_defaults_to_10_minutes(active_trip):
    assert active_trip["noShowWaitMinutes"] == 10


async def test_no_show_is_validated_against_recorded_time(driver, active_trip, clock):
    await record_event(driver, active_trip, "arrived")
    clock.advance_time(hours=1)

    response = await post_event(driver, active_trip, "no_show", at=format_time(minutes=4))

    assert parse_error(response) == (409, "no-show-too-early")


@pytest.mark.parametrize(("new_minimum_minutes", "elapsed_minutes"), [(3, 3), (20, 10)])
async def test_no_show_uses_lowest_minimum_since_offer(
    dispatch_client, driver, active_trip, new_minimum_minutes, elapsed_minutes
):
    await record_event(driver, active_trip, "arrived")
    await patch_json(
        dispatch_client, f"/dispatch/trips/{active_trip['id']}", {"noShowWaitMinutes": new_minimum_minutes}
    )

    state = await record_event(driver, active_trip, "no_show", at=format_time(minutes=elapsed_minutes))

    assert state["lastEndedTrip"]["status"] == "no_show"


async def test_wait_is_stored_after_dispatch_clears_requires_wait(dispatch_client, driver, active_trip):
    await record_event(driver, active_trip, "arrived")
    await patch_json(dispatch_client, f"/dispatch/trips/{active_trip['id']}", {"requiresWait": False})

    state = await record_event(driver, active_trip, "wait_start")

    assert get_event_types(state["activeTrip"])[-1] == "wait_start"


@pytest.mark.parametrize(
    ("event_type", "reason"), [("cancelled", None), ("unassigned", None), ("cancelled", "pickup_too_far")]
)
async def test_missing_or_mismatched_reason_returns_422(driver, active_trip, event_type, reason):
    response = await post_event(driver, active_trip, event_type, reason=reason)

    assert parse_error(response) == (422, "validation-failed")


@pytest.mark.parametrize("event_type", ["cancelled", "unassigned"])
async def test_early_end_sets_dispatch_status(dispatch_client, driver, active_trip, event_type):
    await record_event(driver, active_trip, event_type, reason="safety_concern")

    assert (await get_dispatch_trip(dispatch_client, active_trip))["status"] == event_type


async def test_event_on_other_drivers_trip_returns_404(other_driver, active_trip):
    response = await post_event(other_driver, active_trip, "arrived")

    assert parse_error(response) == (404, "not-found")


@pytest.mark.parametrize(("signature_status", "expected_flag"), [("unable", False), (None, True)])
async def test_missing_signature_status_sets_needs_review(
    dispatch_client, driver, shift, signature_status, expected_flag
):
    trip = await start_trip(dispatch_client, driver, requiresSignature=True)

    await complete_trip(driver, trip, signatureStatus=signature_status)

    assert (await get_dispatch_trip(dispatch_client, trip))["needsReview"] is expected_flag


@pytest.mark.parametrize("end_trip", [cancel_trip, unassign_trip])
async def test_events_after_dispatch_ended_trip_are_stored_for_review(
    dispatch_client, driver, active_trip, end_trip
):
    await end_trip(dispatch_client, active_trip)

    await complete_trip(driver, active_trip)

    trip = await get_dispatch_trip(dispatch_client, active_trip)
    assert get_event_types(trip) == ["accepted", "arrived", "on_board", "completed"]
    assert trip["needsReview"] is True


@pytest.mark.parametrize(
    ("end_trip", "expected_status"), [(cancel_trip, "cancelled"), (unassign_trip, "unassigned")]
)
async def test_late_events_keep_dispatch_status(
    dispatch_client, driver, active_trip, end_trip, expected_status
):
    await end_trip(dispatch_client, active_trip)

    await complete_trip(driver, active_trip)

    assert (await get_dispatch_trip(dispatch_client, active_trip))["status"] == expected_status
