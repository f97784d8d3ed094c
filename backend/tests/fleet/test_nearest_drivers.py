import pytest

from tests.support.actions import create_trip, get_json, offer_trip, start_trip
from tests.support.builders import PICKUP
from tests.support.locations import build_fix, build_position, send_heartbeat, upload_fixes


async def list_nearest_drivers(dispatch_client, trip, **query):
    """Return (driver id, distance in meters) pairs."""
    page = await get_json(dispatch_client, f"/dispatch/trips/{trip['id']}/nearest-drivers", **query)
    return [(item["id"], item["distanceM"]) for item in page["items"]]


async def test_drivers_are_sorted_by_distance_to_pickup(dispatch_client, trip, create_tracked_driver):
    await create_tracked_driver(id="far", north_m=3000)
    await create_tracked_driver(id="near", north_m=-800)

    assert await list_nearest_drivers(dispatch_client, trip) == [("near", 800), ("far", 3000)]


async def test_limit_keeps_nearest_driver(dispatch_client, trip, create_tracked_driver):
    await create_tracked_driver(id="far", north_m=3000)
    await create_tracked_driver(id="near", north_m=800)

    assert await list_nearest_drivers(dispatch_client, trip, limit=1) == [("near", 800)]


@pytest.mark.parametrize(
    ("position", "expected_distance_m"),
    [
        (build_position(north_m=300, east_m=400), 500),
        ({"lat": -PICKUP["lat"], "lng": PICKUP["lng"] + 180}, 20_015_114),
    ],
)
async def test_distance_follows_great_circle(
    dispatch_client, driver, shift, trip, position, expected_distance_m
):
    await upload_fixes(driver, build_fix(shift, **position))

    assert await list_nearest_drivers(dispatch_client, trip) == [(driver.id, expected_distance_m)]


@pytest.mark.parametrize(
    ("trip_fields", "vehicle_fields", "expected_count"),
    [
        ({"mobilityType": "wheelchair"}, {"wheelchair": False}, 0),
        ({"mobilityType": "wheelchair"}, {"wheelchair": True}, 1),
        ({"mobilityType": "ambulatory"}, {"wheelchair": False}, 1),
        ({"passengerCount": 5}, {"capacity": 4}, 0),
        ({"passengerCount": 4}, {"capacity": 4}, 1),
    ],
)
async def test_vehicle_must_meet_passenger_needs(
    dispatch_client, create_tracked_driver, trip_fields, vehicle_fields, expected_count
):
    await create_tracked_driver(vehicle_fields=vehicle_fields)
    trip = await create_trip(dispatch_client, **trip_fields)

    assert len(await list_nearest_drivers(dispatch_client, trip)) == expected_count


async def test_driver_in_other_region_is_omitted(dispatch_client, trip, create_tracked_driver):
    await create_tracked_driver(regionCode="US-VA")

    assert await list_nearest_drivers(dispatch_client, trip) == []


async def test_driver_without_position_is_omitted(dispatch_client, trip, shift):
    assert await list_nearest_drivers(dispatch_client, trip) == []


async def test_degraded_driver_is_omitted(dispatch_client, trip, create_tracked_driver):
    await send_heartbeat(await create_tracked_driver(), "degraded")

    assert await list_nearest_drivers(dispatch_client, trip) == []


async def test_stale_driver_is_omitted(dispatch_client, trip, create_tracked_driver, clock):
    await create_tracked_driver()
    clock.advance_time(minutes=3)

    assert await list_nearest_drivers(dispatch_client, trip) == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (60, 1)])
async def test_driver_with_offer_is_omitted_until_it_expires(
    dispatch_client, trip, create_tracked_driver, clock, elapsed_seconds, expected_count
):
    await offer_trip(dispatch_client, await create_tracked_driver(), await create_trip(dispatch_client))
    clock.advance_time(seconds=elapsed_seconds)

    assert len(await list_nearest_drivers(dispatch_client, trip)) == expected_count


async def test_driver_on_trip_is_omitted(dispatch_client, trip, create_tracked_driver):
    await start_trip(dispatch_client, await create_tracked_driver())

    assert await list_nearest_drivers(dispatch_client, trip) == []
