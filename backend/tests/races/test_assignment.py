import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from curbline.core.database import open_transaction
from curbline.workflows.scheduled_offers import offer_earliest_due_trip
from tests.races.ordering import list_outcomes, race_on_driver_locks
from tests.support.actions import create_trip, get_state, offer_trip, post_json, post_offer
from tests.support.builders import START_TIME, build_trip
from tests.support.locations import build_fix, upload_fixes
from tests.support.requests import (
    list_offer_statuses,
    patch_scheduled_driver,
    post_cancellation,
    post_deactivation,
    post_shift_end,
)


async def run_schedule_job(session_factory, driver):
    async with open_transaction(session_factory) as session:
        await offer_earliest_due_trip(session, driver.id, START_TIME, timedelta(hours=1))


async def list_scheduled_trip_ids(driver):
    return [trip["id"] for trip in (await get_state(driver))["scheduledTrips"]]


@pytest.fixture
async def located_drivers(driver, shift, other_driver):
    await upload_fixes(driver, build_fix(shift))
    await upload_fixes(other_driver, build_fix((await get_state(other_driver))["shift"], north_m=500))
    return [driver, other_driver]


async def test_second_offer_to_driver_is_refused(race_in_order, dispatch_client, driver, shift, trip):
    other_trip = await create_trip(dispatch_client)

    responses = await race_in_order(
        post_offer(dispatch_client, trip, driverId=driver.id),
        post_offer(dispatch_client, other_trip, driverId=driver.id),
    )

    assert list_outcomes(responses) == ["ok", "driver-unavailable"]
    assert (await get_state(driver))["offer"]["id"] == trip["id"]


async def test_offer_of_trip_to_second_driver_is_refused(
    race_in_order, dispatch_client, driver, shift, other_driver, trip
):
    responses = await race_in_order(
        post_offer(dispatch_client, trip, driverId=driver.id),
        post_offer(dispatch_client, trip, driverId=other_driver.id),
    )

    assert list_outcomes(responses) == ["ok", "trip-already-assigned"]
    assert (await get_state(other_driver))["offer"] is None


async def test_offer_before_shift_end_is_declined(race_in_order, dispatch_client, driver, shift, trip):
    responses = await race_in_order(
        post_offer(dispatch_client, trip, driverId=driver.id), post_shift_end(driver, shift)
    )

    assert list_outcomes(responses) == ["ok", "ok"]
    assert await list_offer_statuses(dispatch_client, trip) == ["declined"]


async def test_shift_end_before_offer_refuses_offer(race_in_order, dispatch_client, driver, shift, trip):
    responses = await race_in_order(
        post_shift_end(driver, shift), post_offer(dispatch_client, trip, driverId=driver.id)
    )

    assert list_outcomes(responses) == ["ok", "driver-unavailable"]
    assert await list_offer_statuses(dispatch_client, trip) == []


async def test_offer_before_deactivation_is_withdrawn(race_in_order, dispatch_client, driver, shift, trip):
    responses = await race_in_order(
        post_offer(dispatch_client, trip, driverId=driver.id), post_deactivation(dispatch_client, driver)
    )

    assert list_outcomes(responses) == ["ok", "ok"]
    assert await list_offer_statuses(dispatch_client, trip) == ["expired"]


async def test_deactivation_before_offer_refuses_offer(race_in_order, dispatch_client, driver, shift, trip):
    responses = await race_in_order(
        post_deactivation(dispatch_client, driver), post_offer(dispatch_client, trip, driverId=driver.id)
    )

    assert list_outcomes(responses) == ["ok", "driver-unavailable"]


async def test_cancellation_reports_offer_that_concurrent_shift_end_declined(
    race_in_order, dispatch_client, driver, shift, offer
):
    _, response = await race_in_order(
        post_shift_end(driver, shift), post_cancellation(dispatch_client, offer)
    )

    assert (response.json()["driverId"], response.json()["offers"][0]["status"]) == (None, "declined")


async def test_two_trips_exchange_scheduled_drivers(session_factory, dispatch_client, driver, other_driver):
    trip = await create_trip(dispatch_client, scheduledDriverId=driver.id)
    other_trip = await create_trip(dispatch_client, scheduledDriverId=other_driver.id)

    await race_on_driver_locks(
        session_factory,
        [driver, other_driver],
        patch_scheduled_driver(dispatch_client, trip, other_driver),
        patch_scheduled_driver(dispatch_client, other_trip, driver),
    )

    assert await list_scheduled_trip_ids(driver) == [other_trip["id"]]
    assert await list_scheduled_trip_ids(other_driver) == [trip["id"]]


async def test_two_expired_offers_exchange_nearest_drivers(
    session_factory, dispatch_client, clock, driver, other_driver, located_drivers, offer
):
    other_offer = await offer_trip(dispatch_client, other_driver, await create_trip(dispatch_client))
    clock.advance_time(seconds=60)

    responses = await race_on_driver_locks(
        session_factory,
        located_drivers,
        post_offer(dispatch_client, offer),
        post_offer(dispatch_client, other_offer),
    )

    assert [response.json().get("driverId") for response in responses] == [other_driver.id, driver.id]


async def test_parallel_nearest_offers_assign_each_driver_once(dispatch_client, located_drivers):
    trips = [await create_trip(dispatch_client) for _ in range(20)]

    responses = await asyncio.gather(*(post_offer(dispatch_client, trip) for trip in trips))

    assert Counter(list_outcomes(responses)) == {"ok": 2, "no-driver-available": 18}


async def test_trip_create_replay_does_not_deadlock_with_cancellation(race_in_order, dispatch_client, driver):
    """The create locks the driver before it reaches the trip, and the cancellation locks the trip first."""
    body = build_trip(scheduledDriverId=driver.id)
    trip = await post_json(dispatch_client, "/dispatch/trips", body)

    responses = await race_in_order(
        dispatch_client.post("/dispatch/trips", json=body), post_cancellation(dispatch_client, trip)
    )

    assert list_outcomes(responses) == ["ok", "ok"]


async def test_scheduled_offer_before_cancellation_is_withdrawn(
    race_in_order, session_factory, dispatch_client, driver, shift
):
    trip = await create_trip(dispatch_client, scheduledDriverId=driver.id)

    await race_in_order(run_schedule_job(session_factory, driver), post_cancellation(dispatch_client, trip))

    assert await list_offer_statuses(dispatch_client, trip) == ["expired"]


async def test_cancellation_before_scheduled_offer_prevents_offer(
    race_in_order, session_factory, dispatch_client, driver, shift
):
    trip = await create_trip(dispatch_client, scheduledDriverId=driver.id)

    await race_in_order(post_cancellation(dispatch_client, trip), run_schedule_job(session_factory, driver))

    assert await list_offer_statuses(dispatch_client, trip) == []
