import asyncio
from uuid import UUID

from sqlalchemy import text

from curbline.core.database import lock_row
from curbline.trips.models import Trip
from curbline.workflows.accounts import deactivate_driver
from curbline.workflows.shifts import end_shift_as_dispatch
from tests.support.actions import parse_error
from tests.support.locations import (
    build_fix,
    build_trip_fixes,
    get_dispatch_driver,
    list_stored_fixes,
    post_fixes,
    record_events,
    upload_fixes,
)

LOCK_TIMEOUT_SECONDS = 30
SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def commit_while_blocking(session, request):
    """Start `request`, commit `session` once the request waits for its locks, and return the result."""
    async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        task = asyncio.create_task(request)
        while not await session.scalar(SELECT_IS_BLOCKING):
            assert not task.done(), "The request did not wait for the session's locks"
        await session.commit()
        return await task


async def test_parallel_copies_of_batch_are_stored_once(dispatch_client, driver, shift, active_trip):
    fixes = build_trip_fixes(active_trip, 0, 90)

    results = await asyncio.gather(*(upload_fixes(driver, *batch) for batch in [fixes, fixes[::-1]] * 10))

    assert {result["acceptedCount"] for result in results} == {10}
    assert await list_stored_fixes(dispatch_client, shift) == fixes


async def test_parallel_batches_leave_newest_position(dispatch_client, driver, active_trip):
    fixes = build_trip_fixes(active_trip, 0, 190)

    await asyncio.gather(*(upload_fixes(driver, fix) for fix in reversed(fixes)))

    assert (await get_dispatch_driver(dispatch_client, driver))["lastLocationFix"]["at"] == fixes[-1]["at"]


async def test_batch_during_shift_end_is_checked_against_end(session_factory, driver, shift, clock):
    fix = build_fix(shift, seconds=15)

    async with session_factory() as session:
        await end_shift_as_dispatch(session, UUID(shift["id"]), clock())
        result = await commit_while_blocking(session, upload_fixes(driver, fix))

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "outside-shift"}]


async def test_batch_during_deactivation_returns_403(session_factory, driver, shift, clock):
    async with session_factory() as session:
        await deactivate_driver(session, driver.id, clock())
        response = await commit_while_blocking(session, post_fixes(driver, build_fix(shift)))

    assert parse_error(response) == (403, "account-inactive")


async def test_late_batch_does_not_wait_for_trip_lock(session_factory, driver, active_trip):
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=90)

    async with session_factory() as session, asyncio.timeout(LOCK_TIMEOUT_SECONDS):
        await lock_row(session, Trip, active_trip["id"])
        result = await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 90))

    assert result["acceptedCount"] == 10
