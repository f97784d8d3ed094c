from tests.support.actions import get_dispatch_trip, get_json, record_event, start_trip
from tests.support.builders import format_time
from tests.support.locations import build_fix, upload_fixes


async def get_pickup_eta(dispatch_client, trip):
    return (await get_dispatch_trip(dispatch_client, trip))["pickupEtaAt"]


async def test_eta_assumes_30_kilometers_per_hour(dispatch_client, driver, shift, active_trip):
    await upload_fixes(driver, build_fix(shift, north_m=5000))

    assert await get_pickup_eta(dispatch_client, active_trip) == format_time(minutes=10)


async def test_eta_is_null_without_position(dispatch_client, active_trip):
    assert await get_pickup_eta(dispatch_client, active_trip) is None


async def test_eta_is_null_when_position_is_3_minutes_old(dispatch_client, driver, shift, active_trip, clock):
    clock.advance_time(minutes=3)

    await upload_fixes(driver, build_fix(shift, north_m=5000))

    assert await get_pickup_eta(dispatch_client, active_trip) is None


async def test_eta_is_null_before_acceptance(dispatch_client, driver, shift, offer):
    await upload_fixes(driver, build_fix(shift, north_m=5000))

    assert await get_pickup_eta(dispatch_client, offer) is None


async def test_eta_is_null_after_arrival(dispatch_client, driver, shift, active_trip):
    await upload_fixes(driver, build_fix(shift))

    await record_event(driver, active_trip, "arrived")

    assert await get_pickup_eta(dispatch_client, active_trip) is None


async def test_trip_list_has_eta_of_each_driver(dispatch_client, create_tracked_driver):
    await start_trip(dispatch_client, await create_tracked_driver(north_m=500), id="near")
    await start_trip(dispatch_client, await create_tracked_driver(north_m=5000), id="far")

    page = await get_json(dispatch_client, "/dispatch/trips")

    expected_etas = {"near": format_time(minutes=1), "far": format_time(minutes=10)}
    assert {trip["id"]: trip["pickupEtaAt"] for trip in page["items"]} == expected_etas
