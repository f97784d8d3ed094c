import asyncio

import pytest

from tests.support.actions import create_trip, offer_trip, parse_error, parse_success, post_json, post_offer
from tests.support.builders import build_decline, create_id


async def offer_to_nearest(dispatch_client, trip, **fields):
    """Return the id of the driver who got the offer."""
    return parse_success(await post_offer(dispatch_client, trip, **fields))["driverId"]


@pytest.fixture
async def near_driver(create_tracked_driver):
    return await create_tracked_driver(north_m=800, vehicle_fields={"wheelchair": False})


@pytest.fixture
async def far_driver(create_tracked_driver):
    return await create_tracked_driver(north_m=3000, vehicle_fields={"wheelchair": True})


async def test_offer_goes_to_nearest_driver(dispatch_client, trip, far_driver, near_driver):
    assert await offer_to_nearest(dispatch_client, trip) == near_driver.id


async def test_offer_skips_unsuitable_vehicle(dispatch_client, near_driver, far_driver):
    trip = await create_trip(dispatch_client, mobilityType="wheelchair")

    assert await offer_to_nearest(dispatch_client, trip) == far_driver.id


async def test_offer_skips_driver_who_declined(dispatch_client, trip, near_driver, far_driver):
    offer = await offer_trip(dispatch_client, near_driver, trip)
    await post_json(near_driver.client, f"/trips/{trip['id']}/decline", build_decline(offer))

    assert await offer_to_nearest(dispatch_client, trip) == far_driver.id


async def test_offer_skips_driver_whose_offer_expired(dispatch_client, trip, near_driver, far_driver, clock):
    await offer_to_nearest(dispatch_client, trip)
    clock.advance_time(seconds=60)

    assert await offer_to_nearest(dispatch_client, trip) == far_driver.id


async def test_retry_returns_same_driver(dispatch_client, trip, near_driver, far_driver):
    offer_id = create_id()
    await offer_to_nearest(dispatch_client, trip, id=offer_id)

    assert await offer_to_nearest(dispatch_client, trip, id=offer_id) == near_driver.id


async def test_parallel_offers_go_to_different_drivers(dispatch_client, trip, near_driver, far_driver):
    other_trip = await create_trip(dispatch_client)

    driver_ids = await asyncio.gather(
        offer_to_nearest(dispatch_client, trip), offer_to_nearest(dispatch_client, other_trip)
    )

    assert set(driver_ids) == {near_driver.id, far_driver.id}


async def test_offer_without_candidate_returns_409(dispatch_client, trip):
    assert parse_error(await post_offer(dispatch_client, trip)) == (409, "no-driver-available")


async def test_second_offer_of_trip_returns_409(dispatch_client, trip, near_driver):
    await offer_to_nearest(dispatch_client, trip)

    assert parse_error(await post_offer(dispatch_client, trip)) == (409, "trip-already-assigned")
