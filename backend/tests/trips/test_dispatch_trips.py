import pytest

from tests.support.actions import (
    cancel_trip,
    complete_trip,
    create_trip,
    deactivate_driver,
    get_json,
    get_state,
    parse_error,
    patch_json,
    record_event,
    start_trip,
    unassign_trip,
)
from tests.support.builders import PICKUP, build_trip, format_time


async def list_trip_ids(dispatch_client, **query):
    return [trip["id"] for trip in (await get_json(dispatch_client, "/dispatch/trips", **query))["items"]]


async def test_create_replay_after_change_returns_current_trip(dispatch_client):
    await create_trip(dispatch_client, id="T-1")
    await patch_json(dispatch_client, "/dispatch/trips/T-1", {"notes": "East door"})

    assert (await create_trip(dispatch_client, id="T-1"))["notes"] == "East door"


async def test_same_id_with_other_content_returns_409(dispatch_client, trip):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(id=trip["id"], notes="Other"))

    assert parse_error(response) == (409, "id-conflict")


async def test_misspelled_field_is_named_in_422(dispatch_client):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(requireWait=True))

    assert [item["field"] for item in response.json()["fields"]] == ["requireWait"]


async def test_change_reaches_driver_as_new_state_version(dispatch_client, driver, active_trip):
    previous_state = await get_state(driver)

    await patch_json(dispatch_client, f"/dispatch/trips/{active_trip['id']}", {"dropoff": PICKUP})

    state = await get_state(driver)
    assert state["activeTrip"]["dropoff"] == PICKUP
    assert state["stateVersion"] > previous_state["stateVersion"]


async def test_change_of_finished_trip_returns_409(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    response = await dispatch_client.patch(f"/dispatch/trips/{active_trip['id']}", json={"dropoff": PICKUP})

    assert parse_error(response) == (409, "trip-finished")


async def test_external_reference_of_finished_trip_can_be_corrected(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    trip = await patch_json(
        dispatch_client, f"/dispatch/trips/{active_trip['id']}", {"externalReference": "B-77"}
    )

    assert trip["externalReference"] == "B-77"


@pytest.mark.parametrize(
    ("end_trip", "expected_status"), [(cancel_trip, "cancelled"), (unassign_trip, "unassigned")]
)
async def test_driver_state_reports_end_by_dispatch(
    dispatch_client, driver, active_trip, end_trip, expected_status
):
    await end_trip(dispatch_client, active_trip)

    ended_trip = (await get_state(driver))["lastEndedTrip"]
    assert (ended_trip["status"], ended_trip["endedBy"]) == (expected_status, "dispatch")


@pytest.mark.parametrize("end_trip", [cancel_trip, unassign_trip])
async def test_repeated_end_changes_nothing(dispatch_client, active_trip, clock, end_trip):
    expected_trip = await end_trip(dispatch_client, active_trip)
    clock.advance_time(minutes=1)

    assert await end_trip(dispatch_client, active_trip) == expected_trip


async def test_cancel_of_completed_trip_returns_409(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    response = await dispatch_client.post(
        f"/dispatch/trips/{active_trip['id']}/cancel", json={"reason": "Late"}
    )

    assert parse_error(response) == (409, "trip-finished")


@pytest.mark.parametrize("status", ["unassigned", "cancelled", "en_route_pickup"])
async def test_list_filters_by_status(dispatch_client, driver, shift, status):
    await create_trip(dispatch_client, id="unassigned")
    await cancel_trip(dispatch_client, await create_trip(dispatch_client, id="cancelled"))
    await start_trip(dispatch_client, driver, id="en_route_pickup")

    assert await list_trip_ids(dispatch_client, status=status) == [status]


@pytest.mark.parametrize("status", ["unassigned", "cancelled"])
async def test_list_includes_trip_that_driver_ended(dispatch_client, driver, active_trip, status):
    await record_event(driver, active_trip, status, reason="other")

    assert await list_trip_ids(dispatch_client, status=status) == [active_trip["id"]]


async def test_cancelled_list_omits_completed_trip(dispatch_client, driver, active_trip):
    await complete_trip(driver, active_trip)

    assert await list_trip_ids(dispatch_client, status="cancelled") == []


@pytest.mark.parametrize("query", [{"regionCode": "JM"}, {"pickupFrom": format_time(days=1)}])
async def test_list_filters_by_booking(dispatch_client, trip, query):
    await create_trip(dispatch_client, id="T-2", regionCode="JM", scheduledPickupAt=format_time(days=1))

    assert await list_trip_ids(dispatch_client, **query) == ["T-2"]


async def test_list_filters_by_needs_review(dispatch_client, driver, active_trip):
    await create_trip(dispatch_client)
    await deactivate_driver(dispatch_client, driver)

    assert await list_trip_ids(dispatch_client, needsReview=True) == [active_trip["id"]]


async def test_cursor_separates_trips_with_equal_pickup_times(dispatch_client):
    await create_trip(dispatch_client, id="A")
    await create_trip(dispatch_client, id="B")

    first_page = await get_json(dispatch_client, "/dispatch/trips", limit=1)

    assert await list_trip_ids(dispatch_client, cursor=first_page["nextCursor"]) == ["A"]


async def test_malformed_cursor_returns_422(dispatch_client):
    response = await dispatch_client.get("/dispatch/trips", params={"cursor": "é"})

    assert parse_error(response) == (422, "validation-failed")
