import pytest

from tests.support.actions import (
    cancel_trip,
    create_trip,
    get_dispatch_trip,
    get_state,
    offer_trip,
    parse_error,
    parse_success,
    post_offer,
    record_event,
    start_shift,
)
from tests.support.builders import format_time


async def test_offer_lasts_60_seconds_by_default(offer):
    assert offer["offerExpiresAt"] == format_time(seconds=60)


async def test_offer_shows_passenger_needs(dispatch_client, driver, shift):
    needs = {"mobilityType": "wheelchair", "passengerCount": 2, "appointmentAt": format_time(hours=1)}

    offer = await offer_trip(dispatch_client, driver, await create_trip(dispatch_client, **needs))

    assert {name: offer[name] for name in needs} == needs


async def test_expired_offer_leaves_driver_state(driver, offer, clock):
    clock.advance_time(seconds=60)

    assert (await get_state(driver))["offer"] is None


async def test_expired_offer_makes_trip_unassigned(dispatch_client, offer, clock):
    clock.advance_time(seconds=60)

    assert (await get_dispatch_trip(dispatch_client, offer))["status"] == "unassigned"


async def test_replay_returns_stored_offer(dispatch_client, driver, offer):
    response = await post_offer(dispatch_client, offer, id=offer["offerId"], driverId=driver.id)

    assert parse_success(response)["expiresAt"] == offer["offerExpiresAt"]


async def test_same_id_for_other_driver_returns_409(dispatch_client, other_driver, offer):
    response = await post_offer(dispatch_client, offer, id=offer["offerId"], driverId=other_driver.id)

    assert parse_error(response) == (409, "id-conflict")


async def test_offer_to_off_shift_driver_returns_409(dispatch_client, driver, trip):
    response = await post_offer(dispatch_client, trip, driverId=driver.id)

    assert parse_error(response) == (409, "driver-unavailable")


async def test_offer_to_driver_with_active_trip_returns_409(dispatch_client, driver, active_trip):
    response = await post_offer(dispatch_client, await create_trip(dispatch_client), driverId=driver.id)

    assert parse_error(response) == (409, "driver-unavailable")


async def test_second_open_offer_of_trip_returns_409(dispatch_client, other_driver, offer):
    response = await post_offer(dispatch_client, offer, driverId=other_driver.id)

    assert parse_error(response) == (409, "trip-already-assigned")


async def test_offer_of_cancelled_trip_returns_409(dispatch_client, other_driver, trip):
    await cancel_trip(dispatch_client, trip)

    response = await post_offer(dispatch_client, trip, driverId=other_driver.id)

    assert parse_error(response) == (409, "trip-finished")


async def test_handed_back_trip_starts_with_no_earlier_events(
    dispatch_client, driver, other_driver, active_trip
):
    await record_event(driver, active_trip, "unassigned", reason="vehicle_fault")

    second_offer = await offer_trip(dispatch_client, other_driver, active_trip)

    assert second_offer["events"] == []


@pytest.mark.parametrize(
    ("trip_fields", "expected_code"),
    [
        ({"mobilityType": "wheelchair"}, "vehicle-unsuitable"),
        ({"passengerCount": 4}, "vehicle-unsuitable"),
        ({"regionCode": "JM"}, "region-mismatch"),
    ],
)
async def test_offer_to_ineligible_driver_returns_409(
    dispatch_client, create_driver, trip_fields, expected_code
):
    driver = await create_driver(vehicle_fields={"wheelchair": False, "capacity": 3})
    await start_shift(driver)
    trip = await create_trip(dispatch_client, **trip_fields)

    response = await post_offer(dispatch_client, trip, driverId=driver.id)

    assert parse_error(response) == (409, expected_code)
