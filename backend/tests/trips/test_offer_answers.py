import pytest

from tests.support.actions import (
    cancel_trip,
    complete_trip,
    get_dispatch_trip,
    get_json,
    get_state,
    offer_trip,
    parse_error,
    parse_success,
    patch_json,
    post_json,
    unassign_trip,
)
from tests.support.builders import build_vehicle, create_id
from tests.support.requests import post_accept, post_decline


async def test_accept_sets_en_route_pickup(active_trip):
    assert active_trip["status"] == "en_route_pickup"


async def test_accept_sets_availability_to_on_trip(driver, active_trip):
    assert (await get_state(driver))["shift"]["availability"] == "on_trip"


async def test_trip_keeps_vehicle_used_at_accept(dispatch_client, driver, active_trip):
    used_vehicle_id = (await get_json(driver.client, "/me"))["vehicleId"]
    await complete_trip(driver, active_trip)
    new_vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle())

    await patch_json(dispatch_client, f"/dispatch/drivers/{driver.id}", {"vehicleId": new_vehicle["id"]})

    assert (await get_dispatch_trip(dispatch_client, active_trip))["vehicleId"] == used_vehicle_id


async def test_accept_replay_after_expiry_time_succeeds(driver, offer, clock):
    event_id = create_id()
    await post_accept(driver, offer, id=event_id)
    clock.advance_time(minutes=5)

    state = parse_success(await post_accept(driver, offer, id=event_id))

    assert [event["id"] for event in state["activeTrip"]["events"]] == [event_id]


async def test_accept_at_expiry_returns_409(driver, offer, clock):
    clock.advance_time(seconds=60)

    assert parse_error(await post_accept(driver, offer)) == (409, "offer-expired")


@pytest.mark.parametrize("withdraw_offer", [cancel_trip, unassign_trip])
async def test_accept_of_withdrawn_offer_returns_409(dispatch_client, driver, offer, withdraw_offer):
    await withdraw_offer(dispatch_client, offer)

    assert parse_error(await post_accept(driver, offer)) == (409, "offer-withdrawn")


async def test_accept_of_earlier_offer_does_not_accept_new_one(dispatch_client, driver, offer, clock):
    clock.advance_time(seconds=60)
    await offer_trip(dispatch_client, driver, offer)

    assert parse_error(await post_accept(driver, offer)) == (409, "offer-expired")


async def test_decline_stores_reason(dispatch_client, driver, offer):
    await post_decline(driver, offer, reason="vehicle_fault")

    [stored_offer] = (await get_dispatch_trip(dispatch_client, offer))["offers"]
    assert (stored_offer["status"], stored_offer["endReason"]) == ("declined", "vehicle_fault")


async def test_declined_trip_has_no_passenger_details(driver, offer):
    await post_decline(driver, offer)

    trip = await get_json(driver.client, f"/trips/{offer['id']}")
    assert (trip["passengerFirstName"], trip["notes"]) == ("", "")


async def test_expired_trip_has_no_passenger_details(driver, offer, clock):
    clock.advance_time(seconds=60)

    trip = await get_json(driver.client, f"/trips/{offer['id']}")

    assert (trip["passengerFirstName"], trip["notes"]) == ("", "")


async def test_decline_after_expiry_changes_nothing(driver, offer, clock):
    clock.advance_time(seconds=60)

    parse_success(await post_decline(driver, offer))

    assert (await get_json(driver.client, f"/trips/{offer['id']}"))["status"] == "expired"


async def test_decline_after_accept_returns_409(driver, active_trip):
    assert parse_error(await post_decline(driver, active_trip)) == (409, "invalid-transition")
