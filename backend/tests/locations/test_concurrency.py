import asyncio

from curbline.core.database import lock_row
from curbline.trips.models import Trip
from tests.support.locations import (
    build_trip_fixes,
    get_dispatch_driver,
    list_stored_fixes,
    record_events,
    upload_fixes,
)

LOCK_TIMEOUT_SECONDS = 30


async def test_parallel_copies_of_batch_are_stored_once(dispatch_client, driver, shift, active_trip):
    fixes = build_trip_fixes(active_trip, 0, 90)

    results = await asyncio.gather(*(upload_fixes(driver, *batch) for batch in [fixes, fixes[::-1]] * 10))

    assert {result["acceptedCount"] for result in results} == {10}
    assert await list_stored_fixes(dispatch_client, shift) == fixes


async def test_parallel_batches_leave_newest_position(dispatch_client, driver, active_trip):
    fixes = build_trip_fixes(active_trip, 0, 190)

    await asyncio.gather(*(upload_fixes(driver, fix) for fix in reversed(fixes)))

    assert (await get_dispatch_driver(dispatch_client, driver))["lastLocationFix"]["at"] == fixes[-1]["at"]


async def test_late_batch_does_not_wait_for_trip_lock(session_factory, driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=90)

    async with session_factory() as session, asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        await lock_row(session, Trip, active_trip["id"])
        result = await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 90))

    assert result["acceptedCount"] == 10
