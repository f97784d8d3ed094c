import pytest

from tests.support.actions import (
    accept_offer,
    cancel_trip,
    create_trip,
    get_dispatch_trip,
    get_json,
    get_state,
    offer_trip,
    parse_error,
    patch_json,
    post_json,
    record_event,
)
from tests.support.builders import build_trip, format_time
from tests.support.requests import post_decline


@pytest.fixture
async def scheduled_trip(dispatch_client, driver, shift):
    return await create_trip(dispatch_client, scheduledDriverId=driver.id)


async def list_scheduled_ids(driver):
    return [trip["id"] for trip in (await get_state(driver))["scheduledTrips"]]


async def test_schedule_lists_earliest_pickup_first(dispatch_client, driver, scheduled_trip):
    earlier_trip = await create_trip(
        dispatch_client, scheduledDriverId=driver.id, scheduledPickupAt=format_time(minutes=5)
    )

    assert await list_scheduled_ids(driver) == [earlier_trip["id"], scheduled_trip["id"]]


async def test_trip_leaves_schedule_two_hours_after_pickup_time(driver, scheduled_trip, clock):
    clock.advance_time(hours=2, minutes=30)

    assert await list_scheduled_ids(driver) == []


async def test_cancelled_trip_leaves_schedule(dispatch_client, driver, scheduled_trip):
    await cancel_trip(dispatch_client, scheduled_trip)

    assert await list_scheduled_ids(driver) == []


async def test_rescheduling_increments_previous_drivers_state_version(
    dispatch_client, driver, other_driver, scheduled_trip
):
    previous_state = await get_state(driver)

    await patch_json(
        dispatch_client, f"/dispatch/trips/{scheduled_trip['id']}", {"scheduledDriverId": other_driver.id}
    )

    assert (await get_state(driver))["stateVersion"] > previous_state["stateVersion"]


async def test_offer_to_scheduled_driver_keeps_scheduled_driver_id(dispatch_client, driver, scheduled_trip):
    await offer_trip(dispatch_client, driver, scheduled_trip)

    assert (await get_dispatch_trip(dispatch_client, scheduled_trip))["scheduledDriverId"] == driver.id


async def test_expiry_clears_scheduled_driver_id(dispatch_client, driver, scheduled_trip, clock):
    await offer_trip(dispatch_client, driver, scheduled_trip)

    clock.advance_time(seconds=60)

    assert (await get_dispatch_trip(dispatch_client, scheduled_trip))["scheduledDriverId"] is None


async def test_decline_clears_scheduled_driver_id(dispatch_client, driver, scheduled_trip):
    await post_decline(driver, await offer_trip(dispatch_client, driver, scheduled_trip))

    assert (await get_dispatch_trip(dispatch_client, scheduled_trip))["scheduledDriverId"] is None


async def test_hand_back_clears_scheduled_driver_id(dispatch_client, driver, scheduled_trip):
    trip = await accept_offer(driver, await offer_trip(dispatch_client, driver, scheduled_trip))

    await record_event(driver, trip, "unassigned", reason="vehicle_fault")

    assert (await get_dispatch_trip(dispatch_client, scheduled_trip))["scheduledDriverId"] is None


async def test_offer_to_other_driver_clears_schedule(dispatch_client, driver, other_driver, scheduled_trip):
    await offer_trip(dispatch_client, other_driver, scheduled_trip)

    assert await list_scheduled_ids(driver) == []


async def test_scheduling_for_unsuitable_vehicle_stores_nothing(dispatch_client, driver):
    response = await dispatch_client.post(
        "/dispatch/trips", json=build_trip(scheduledDriverId=driver.id, passengerCount=5)
    )

    assert parse_error(response) == (409, "vehicle-unsuitable")
    assert (await get_json(dispatch_client, "/dispatch/trips"))["items"] == []


@pytest.mark.parametrize("action", ["deactivate", "erase"])
async def test_deactivation_clears_scheduled_driver_id(dispatch_client, driver, scheduled_trip, action):
    await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/{action}")

    assert (await get_dispatch_trip(dispatch_client, scheduled_trip))["scheduledDriverId"] is None


async def test_offered_trip_accepts_unchanged_scheduled_driver_id(dispatch_client, driver, scheduled_trip):
    await offer_trip(dispatch_client, driver, scheduled_trip)
    changes = {"scheduledDriverId": driver.id, "notes": "East door"}

    trip = await patch_json(dispatch_client, f"/dispatch/trips/{scheduled_trip['id']}", changes)

    assert trip["notes"] == "East door"


async def test_clearing_scheduled_driver_of_offered_trip_returns_409(dispatch_client, driver, scheduled_trip):
    await offer_trip(dispatch_client, driver, scheduled_trip)

    response = await dispatch_client.patch(
        f"/dispatch/trips/{scheduled_trip['id']}", json={"scheduledDriverId": None}
    )

    assert parse_error(response) == (409, "trip-already-assigned")
