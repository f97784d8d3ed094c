import asyncio

import pytest

from curbline.core.database import lock_row, open_transaction
from curbline.jobs.offers import offer_scheduled_trips
from curbline.trips.models import Trip
from tests.support.actions import (
    complete_trip,
    create_trip,
    get_dispatch_trip,
    get_json,
    get_state,
    patch_json,
    post_json,
)
from tests.support.builders import build_decline, format_time
from tests.support.locations import send_heartbeat


async def schedule_trip(dispatch_client, driver, pickup_minutes=30, **fields):
    return await create_trip(
        dispatch_client,
        scheduledDriverId=driver.id,
        scheduledPickupAt=format_time(minutes=pickup_minutes),
        **fields,
    )


async def count_offers(dispatch_client, trip):
    return len((await get_dispatch_trip(dispatch_client, trip))["offers"])


async def get_offered_trip_id(driver):
    return (await get_state(driver))["offer"]["id"]


@pytest.fixture
async def due_trip(dispatch_client, driver):
    return await schedule_trip(dispatch_client, driver)


@pytest.mark.parametrize(("pickup_minutes", "expected_offer_count"), [(46, 0), (45, 1), (-119, 1), (-120, 0)])
async def test_trip_is_offered_only_near_its_pickup_time(
    dispatch_client, driver, shift, job_context, pickup_minutes, expected_offer_count
):
    trip = await schedule_trip(dispatch_client, driver, pickup_minutes)

    await offer_scheduled_trips(job_context)

    assert await count_offers(dispatch_client, trip) == expected_offer_count


async def test_lead_time_is_configurable(dispatch_client, driver, shift, job_context):
    job_context.settings.schedule_lead_minutes = 90
    trip = await schedule_trip(dispatch_client, driver, pickup_minutes=90)

    await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(driver) == trip["id"]


async def test_earliest_pickup_is_offered_first(dispatch_client, driver, shift, due_trip, job_context):
    earlier_trip = await schedule_trip(dispatch_client, driver, pickup_minutes=10)

    await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(driver) == earlier_trip["id"]


async def test_offline_driver_gets_no_offer(dispatch_client, due_trip, job_context):
    await offer_scheduled_trips(job_context)

    assert await count_offers(dispatch_client, due_trip) == 0


async def test_driver_with_open_offer_gets_no_second_offer(dispatch_client, offer, due_trip, job_context):
    await offer_scheduled_trips(job_context)

    assert await count_offers(dispatch_client, due_trip) == 0


async def test_offer_waits_for_end_of_active_trip(driver, active_trip, due_trip, job_context):
    await offer_scheduled_trips(job_context)
    await complete_trip(driver, active_trip)

    await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(driver) == due_trip["id"]


async def test_offer_waits_until_phone_is_in_contact(driver, shift, due_trip, job_context, clock):
    clock.advance_time(minutes=3)
    await offer_scheduled_trips(job_context)
    clock.advance_time(minutes=3)
    await send_heartbeat(driver)

    await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(driver) == due_trip["id"]


async def test_expired_trip_is_not_offered_again(dispatch_client, shift, due_trip, job_context, clock):
    await offer_scheduled_trips(job_context)
    clock.advance_time(seconds=60)

    await offer_scheduled_trips(job_context)

    assert await count_offers(dispatch_client, due_trip) == 1


async def test_declined_trip_is_not_offered_again(dispatch_client, driver, shift, due_trip, job_context):
    await offer_scheduled_trips(job_context)
    offer = (await get_state(driver))["offer"]
    await post_json(driver.client, f"/trips/{offer['id']}/decline", build_decline(offer))

    await offer_scheduled_trips(job_context)

    assert await count_offers(dispatch_client, due_trip) == 1


async def test_parallel_runs_create_one_offer(dispatch_client, shift, due_trip, job_context):
    await asyncio.gather(offer_scheduled_trips(job_context), offer_scheduled_trips(job_context))

    assert await count_offers(dispatch_client, due_trip) == 1


async def test_trip_that_vehicle_cannot_carry_is_skipped(
    dispatch_client, driver, shift, due_trip, job_context
):
    await schedule_trip(dispatch_client, driver, pickup_minutes=10, mobilityType="wheelchair")
    vehicle_id = (await get_json(driver.client, "/me"))["vehicleId"]
    await patch_json(dispatch_client, f"/dispatch/vehicles/{vehicle_id}", {"wheelchair": False})

    await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(driver) == due_trip["id"]


async def test_locked_trip_does_not_block_other_drivers(
    dispatch_client, shift, due_trip, other_driver, job_context
):
    later_trip = await schedule_trip(dispatch_client, other_driver, pickup_minutes=40)

    async with open_transaction(job_context.session_factory) as session:
        await lock_row(session, Trip, due_trip["id"])
        await offer_scheduled_trips(job_context)

    assert await get_offered_trip_id(other_driver) == later_trip["id"]
