import asyncio

import pytest

from curbline.core.database import lock_row, open_transaction
from curbline.jobs.tracking import announce_tracking_batch, announce_tracking_changes
from curbline.locations.models import TrackingState
from tests.support.locations import build_fix, send_heartbeat, upload_fixes

WEBHOOK_TYPE = "driver.tracking_status_changed"


@pytest.fixture
def announce_transitions(job_context, receive_webhooks):
    """Runs the job, and returns every announced `(previous status, status)` so far."""

    async def run_and_list():
        await announce_tracking_changes(job_context)
        return [
            (data["previousTrackingStatus"], data["trackingStatus"])
            for data in await receive_webhooks(WEBHOOK_TYPE)
        ]

    return run_and_list


async def test_unchanged_status_is_not_announced(shift, announce_transitions):
    assert await announce_transitions() == []


async def test_three_minutes_without_contact_is_announced_as_stale(shift, clock, announce_transitions):
    clock.advance_time(minutes=3)

    assert await announce_transitions() == [("ok", "stale")]


async def test_contact_without_fixes_is_announced_as_degraded(driver, shift, clock, announce_transitions):
    clock.advance_time(minutes=3)
    await send_heartbeat(driver)

    assert await announce_transitions() == [("ok", "degraded")]


async def test_recovery_is_announced(driver, shift, clock, announce_transitions):
    clock.advance_time(minutes=3)
    await announce_transitions()

    await upload_fixes(driver, build_fix(shift, seconds=180))

    assert await announce_transitions() == [("ok", "stale"), ("stale", "ok")]


async def test_parallel_runs_announce_change_once(shift, clock, job_context, receive_webhooks):
    clock.advance_time(minutes=3)

    await asyncio.gather(announce_tracking_changes(job_context), announce_tracking_changes(job_context))

    assert len(await receive_webhooks(WEBHOOK_TYPE)) == 1


async def test_one_run_announces_several_batches(
    shift, other_driver, clock, announce_transitions, monkeypatch
):
    monkeypatch.setattr("curbline.jobs.tracking.BATCH_SIZE", 1)
    clock.advance_time(minutes=3)

    assert len(await announce_transitions()) == 2


async def test_locked_tracking_state_does_not_block_others(
    driver, shift, other_driver, clock, job_context, receive_webhooks
):
    clock.advance_time(minutes=3)

    async with open_transaction(job_context.session_factory) as session:
        await lock_row(session, TrackingState, driver.id)
        await announce_tracking_changes(job_context)

    [data] = await receive_webhooks(WEBHOOK_TYPE)
    assert data["driverId"] == other_driver.id


async def test_upload_succeeds_while_worker_is_frozen(session_factory, driver, shift, clock):
    clock.advance_time(minutes=3)
    async with session_factory() as session:
        await announce_tracking_batch(session, clock.now)

        result = await upload_fixes(driver, build_fix(shift))
        await session.invalidate()

    assert result["acceptedCount"] == 1
