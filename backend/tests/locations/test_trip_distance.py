import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from curbline.outbox.models import OutboxItem
from tests.support.actions import cancel_trip, get_dispatch_trip, get_json, get_state, unassign_trip
from tests.support.locations import build_trip_fixes, post_fixes, record_events, upload_fixes


async def get_distance_m(driver, trip):
    return (await get_json(driver.client, f"/trips/{trip['id']}"))["distanceM"]


async def test_distance_covers_only_time_on_board(dispatch_client, driver, active_trip):
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 300))

    await record_events(driver, active_trip, arrived=50, on_board=100, completed=200)

    assert (await get_dispatch_trip(dispatch_client, active_trip))["distanceM"] == 1000


async def test_driving_during_wait_adds_nothing(driver, active_trip):
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 300))

    await record_events(
        driver, active_trip, arrived=0, on_board=0, wait_start=100, wait_stop=250, completed=300
    )

    assert await get_distance_m(driver, active_trip) == 1500


async def test_driving_after_wait_at_pickup_adds_nothing_until_on_board(driver, active_trip):
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 300))

    await record_events(
        driver, active_trip, arrived=0, wait_start=0, wait_stop=100, on_board=200, completed=300
    )

    assert await get_distance_m(driver, active_trip) == 1000


async def test_distance_is_null_without_fixes(driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=100)

    assert await get_distance_m(driver, active_trip) is None


async def test_distance_is_null_when_passenger_never_boarded(dispatch_client, driver, active_trip, clock):
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 100))
    clock.advance_time(seconds=100)

    await cancel_trip(dispatch_client, active_trip)

    assert await get_distance_m(driver, active_trip) is None


async def test_late_fixes_correct_distance(driver, active_trip):
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 100))
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)

    await upload_fixes(driver, *build_trip_fixes(active_trip, 110, 200))

    assert await get_distance_m(driver, active_trip) == 2000


async def test_repeated_batch_completes_failed_correction(monkeypatch, driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)
    fixes = build_trip_fixes(active_trip, 0, 200)
    with monkeypatch.context() as patch:
        patch.setattr("curbline.workflows.locations.correct_distances", AsyncMock(side_effect=OSError))
        await post_fixes(driver, *fixes)

    await upload_fixes(driver, *fixes)

    assert await get_distance_m(driver, active_trip) == 2000


async def test_corrected_distance_increments_state_version(driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)
    previous_version = (await get_state(driver))["stateVersion"]

    result = await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))

    assert result["stateVersion"] == previous_version + 1


async def test_late_fixes_outside_ride_keep_state_version(driver, active_trip):
    await record_events(driver, active_trip, arrived=100, on_board=100, completed=200)
    previous_version = (await get_state(driver))["stateVersion"]

    result = await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 90))

    assert result["stateVersion"] == previous_version


async def test_batches_parallel_to_completion_all_count(driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0)
    uploads = [upload_fixes(driver, fix) for fix in build_trip_fixes(active_trip, 0, 200)]

    await asyncio.gather(record_events(driver, active_trip, completed=200), *uploads)

    assert await get_distance_m(driver, active_trip) == 2000


@pytest.mark.parametrize("end_trip", [cancel_trip, unassign_trip])
async def test_distance_stops_when_dispatch_ends_trip(dispatch_client, driver, active_trip, clock, end_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0)
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))
    clock.advance_time(seconds=100)

    await end_trip(dispatch_client, active_trip)

    assert await get_distance_m(driver, active_trip) == 1000


async def test_late_completion_extends_distance_past_cancellation(
    dispatch_client, driver, active_trip, clock
):
    clock.advance_time(seconds=100)
    await cancel_trip(dispatch_client, active_trip)
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))

    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)

    assert await get_distance_m(driver, active_trip) == 2000


async def test_corrected_distance_enqueues_webhook(session_factory, driver, active_trip, clock):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)
    clock.advance_time(hours=1)

    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))

    async with session_factory() as session:
        [payload] = await session.scalars(select(OutboxItem.payload).where(OutboxItem.created_at == clock()))
    assert (payload["type"], payload["data"]["tripId"]) == ("trip.updated", active_trip["id"])
