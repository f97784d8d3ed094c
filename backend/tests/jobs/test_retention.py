import pytest
from sqlalchemy import update

from curbline.auth.models import AuthSession, PasswordCode, SignInFailure
from curbline.core.database import open_transaction
from curbline.jobs.retention import delete_expired_rows
from curbline.locations.models import LocationFix
from curbline.outbox.models import OutboxItem
from tests.support.actions import complete_trip, get_dispatch_trip, post_json
from tests.support.builders import build_shift_end, format_time
from tests.support.locations import build_fix, upload_fixes
from tests.support.passwords import get_sign_in_status, request_password_reset
from tests.support.worker import count_rows


async def count_retained_rows(job_context, model, **elapsed_time):
    job_context.clock.advance_time(**elapsed_time)
    await delete_expired_rows(job_context)
    return await count_rows(job_context.session_factory, model)


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(90, 1), (91, 0)])
async def test_fix_outside_trip_is_kept_90_days(driver, shift, job_context, age_days, expected_row_count):
    await upload_fixes(driver, build_fix(shift))

    assert await count_retained_rows(job_context, LocationFix, days=age_days) == expected_row_count


async def test_location_retention_is_configurable(driver, shift, job_context):
    job_context.settings.location_retention_days = 7
    await upload_fixes(driver, build_fix(shift))

    assert await count_retained_rows(job_context, LocationFix, days=8) == 0


async def test_trip_fix_is_never_deleted(driver, shift, active_trip, job_context):
    await upload_fixes(driver, build_fix(shift, tripId=active_trip["id"]))

    assert await count_retained_rows(job_context, LocationFix, days=3650) == 1


async def test_trip_record_is_never_changed(dispatch_client, driver, active_trip, job_context, clock):
    await complete_trip(driver, active_trip)
    expected_trip = await get_dispatch_trip(dispatch_client, active_trip)
    clock.advance_time(days=3650)

    await delete_expired_rows(job_context)

    assert await get_dispatch_trip(dispatch_client, active_trip) == expected_trip


async def test_one_run_deletes_a_bounded_row_count(driver, shift, job_context, monkeypatch):
    monkeypatch.setattr("curbline.jobs.retention.BATCH_SIZE", 1)
    monkeypatch.setattr("curbline.jobs.retention.MAX_BATCH_COUNT", 2)
    await upload_fixes(driver, build_fix(shift), build_fix(shift, seconds=1), build_fix(shift, seconds=2))

    assert await count_retained_rows(job_context, LocationFix, days=91) == 1


@pytest.mark.parametrize(
    ("kind", "status", "age_days", "expected_row_count"),
    [
        ("webhook", "delivered", 7, 1),
        ("webhook", "delivered", 8, 0),
        ("webhook", "pending", 365, 1),
        ("webhook", "failed", 365, 1),
        ("mail", "delivered", 8, 0),
        ("mail", "failed", 8, 0),
    ],
)
async def test_outbox_retention_depends_on_status(
    shift, job_context, kind, status, age_days, expected_row_count
):
    async with open_transaction(job_context.session_factory) as session:
        await session.execute(update(OutboxItem).values(kind=kind, status=status))

    assert await count_retained_rows(job_context, OutboxItem, days=age_days) == expected_row_count


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(89, 1), (92, 0)])
async def test_auth_session_is_deleted_after_expiry(driver, job_context, age_days, expected_row_count):
    assert await count_retained_rows(job_context, AuthSession, days=age_days) == expected_row_count


async def test_expired_auth_session_is_kept_during_shift(shift, job_context):
    assert await count_retained_rows(job_context, AuthSession, days=92) == 1


async def test_expired_auth_session_is_kept_just_after_shift(driver, shift, job_context, clock):
    clock.advance_time(days=92)
    await post_json(
        driver.client, f"/shifts/{shift['id']}/end", build_shift_end(endedAt=format_time(days=92))
    )

    assert await count_retained_rows(job_context, AuthSession, minutes=10) == 1


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(23, 1), (25, 0)])
async def test_password_code_is_kept_for_its_limit_window(
    anonymous_client, driver, job_context, age_hours, expected_row_count
):
    await request_password_reset(anonymous_client, driver.username)

    assert await count_retained_rows(job_context, PasswordCode, hours=age_hours) == expected_row_count


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(14, 1), (16, 0)])
async def test_sign_in_failure_is_kept_for_its_limit_window(
    anonymous_client, job_context, age_minutes, expected_row_count
):
    await get_sign_in_status(anonymous_client, "unknown", "incorrect password")

    assert await count_retained_rows(job_context, SignInFailure, minutes=age_minutes) == expected_row_count
