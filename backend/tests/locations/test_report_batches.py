"""Reports that share one statement must not affect each other."""

import asyncio

import pytest
from sqlalchemy import func, select, text

from curbline.auth.tokens import decode_token
from curbline.core.database import lock_row, open_transaction
from curbline.drivers.models import Driver
from curbline.locations import report_writer, reports
from curbline.locations.reports import Report, store_reports
from curbline.locations.schemas import Fix
from tests.support.actions import get_state, parse_error, post_json
from tests.support.database_faults import refuse_connections, wait_for_blocked_query
from tests.support.locations import (
    build_fix,
    get_dispatch_driver,
    list_stored_fixes,
    post_fixes,
    upload_fixes,
)
from tests.support.requests import post_shift_end
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
async def other_shift(other_driver):
    return (await get_state(other_driver))["shift"]


@pytest.fixture
def build_report(app):
    def build_report(driver, *fixes, **fields):
        claims = decode_token(driver.access_token, app.state.context.settings.jwt_secret)
        return Report(claims, [Fix.model_validate(fix) for fix in fixes], **fields)

    return build_report


async def store_batch(session_factory, *batch):
    async with open_transaction(session_factory) as session:
        return await store_reports(session, batch)


def list_rejection_codes(results):
    return [[fix.code for fix in result.rejected_fixes] for result in results]


async def test_each_driver_gets_own_position(
    session_factory, build_report, dispatch_client, driver, shift, other_driver, other_shift
):
    fix, other_fix = build_fix(shift), build_fix(other_shift, seconds=5, north_m=900)

    await store_batch(session_factory, build_report(driver, fix), build_report(other_driver, other_fix))

    assert (await get_dispatch_driver(dispatch_client, driver))["lastLocationFix"]["lat"] == fix["lat"]


@pytest.mark.usefixtures("shift")
async def test_heartbeat_status_applies_to_own_driver(
    session_factory, build_report, dispatch_client, driver, other_driver
):
    await store_batch(session_factory, build_report(driver), build_report(other_driver, status="degraded"))

    assert (await get_dispatch_driver(dispatch_client, driver))["trackingStatus"] == "ok"


async def test_reports_of_one_driver_all_apply(session_factory, build_report, dispatch_client, driver, shift):
    await store_batch(
        session_factory, build_report(driver, status="degraded"), build_report(driver, app_state="background")
    )

    stored_driver = await get_dispatch_driver(dispatch_client, driver)
    assert (stored_driver["trackingStatus"], stored_driver["appState"]) == ("degraded", "background")


async def test_shift_of_another_driver_in_batch_is_rejected(
    session_factory, build_report, driver, shift, other_driver
):
    results = await store_batch(
        session_factory,
        build_report(driver, build_fix(shift)),
        build_report(other_driver, build_fix(shift, 5)),
    )

    assert list_rejection_codes(results) == [[], ["unknown-shift"]]


async def test_trip_of_another_driver_in_batch_is_rejected(
    session_factory, build_report, driver, shift, active_trip, other_driver, other_shift
):
    results = await store_batch(
        session_factory,
        build_report(driver, build_fix(shift, tripId=active_trip["id"])),
        build_report(other_driver, build_fix(other_shift, tripId=active_trip["id"])),
    )

    assert list_rejection_codes(results) == [[], ["unknown-trip"]]


async def test_revoked_report_is_skipped_alone(session_factory, build_report, driver, other_driver):
    await post_json(driver.client, "/auth/logout")

    results = await store_batch(session_factory, build_report(driver), build_report(other_driver))

    assert [result is None for result in results] == [True, False]


async def test_locked_driver_does_not_block_batch(session_factory, build_report, driver, other_driver):
    async with session_factory() as locking_session:
        await lock_row(locking_session, Driver, driver.id)

        results = await store_batch(session_factory, build_report(driver), build_report(other_driver))

    assert [result is None for result in results] == [True, False]


async def test_wait_for_locked_driver_times_out(monkeypatch, session_factory, driver, shift):
    monkeypatch.setattr(report_writer, "SKIPPED_REPORT_TIMEOUT_SECONDS", 0.2)
    async with session_factory() as locking_session, asyncio.timeout(TIMEOUT_SECONDS):
        await lock_row(locking_session, Driver, driver.id)

        response = await post_fixes(driver, build_fix(shift))

    assert parse_error(response) == (503, "service-unavailable")


async def test_retry_after_database_outage_stores_fix(app, database_url, driver, shift):
    fix = build_fix(shift, seconds=5)
    await upload_fixes(driver, build_fix(shift))
    async with refuse_connections(database_url):
        outage_response = await post_fixes(driver, fix)
        # The next test shares the routes' pool, whose connections the outage also closed.
        await app.state.context.engine.dispose()

    assert parse_error(outage_response) == (503, "service-unavailable")
    assert (await upload_fixes(driver, fix))["acceptedCount"] == 1


async def test_shift_end_between_snapshot_and_lock_rejects_later_fix(
    monkeypatch, database_url, session_factory, dispatch_client, driver, shift
):
    # The advisory lock pauses the statement after its snapshot and before it locks the driver.
    paused_sql = reports.STORE_REPORTS.text.replace(
        "CAST(:report_indexes AS int[])",
        "(SELECT CAST(:report_indexes AS int[]) FROM pg_advisory_xact_lock(1))",
    )
    monkeypatch.setattr(reports, "STORE_REPORTS", text(paused_sql))
    async with session_factory() as locking_session:
        await locking_session.execute(select(func.pg_advisory_xact_lock(1)))
        upload_task = asyncio.create_task(upload_fixes(driver, build_fix(shift, seconds=15)))
        await wait_for_blocked_query(database_url)
        await post_shift_end(driver, shift)

    await upload_task

    assert await list_stored_fixes(dispatch_client, shift) == []
