import pytest

from tests.support.actions import get_state, post_json, start_shift
from tests.support.builders import build_shift_end, format_time
from tests.support.locations import (
    build_fix,
    build_position,
    get_dispatch_driver,
    send_heartbeat,
    upload_fixes,
)


async def get_last_fix(dispatch_client, driver):
    return (await get_dispatch_driver(dispatch_client, driver))["lastLocationFix"]


async def get_tracking_status(dispatch_client, driver):
    return (await get_dispatch_driver(dispatch_client, driver))["trackingStatus"]


async def test_last_position_is_newest_fix_of_batch(dispatch_client, driver, shift, clock):
    clock.advance_time(seconds=40)

    await upload_fixes(driver, build_fix(shift, seconds=30, north_m=300), build_fix(shift, seconds=15))

    expected_fix = build_position(north_m=300) | {"at": format_time(seconds=30), "ageSeconds": 10}
    assert await get_last_fix(dispatch_client, driver) == expected_fix


async def test_older_batch_keeps_last_position(dispatch_client, driver, shift):
    await upload_fixes(driver, build_fix(shift, seconds=30, north_m=300))
    expected_fix = await get_last_fix(dispatch_client, driver)

    await upload_fixes(driver, build_fix(shift, seconds=15))

    assert await get_last_fix(dispatch_client, driver) == expected_fix


async def test_rejected_fix_sets_no_position(dispatch_client, driver, shift):
    await upload_fixes(driver, build_fix(shift, tripId="no-such-trip"))

    assert await get_last_fix(dispatch_client, driver) is None


async def test_fix_of_previous_shift_sets_no_position(dispatch_client, driver, shift):
    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end())
    await start_shift(driver)

    await upload_fixes(driver, build_fix(shift))

    assert await get_last_fix(dispatch_client, driver) is None


async def test_shift_end_clears_position(dispatch_client, driver, shift):
    await upload_fixes(driver, build_fix(shift))

    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end())

    assert await get_last_fix(dispatch_client, driver) is None


async def test_heartbeat_returns_state_version_and_server_time(driver, offer):
    state_version = (await get_state(driver))["stateVersion"]

    assert await send_heartbeat(driver) == {"stateVersion": state_version, "serverTime": format_time()}


async def test_heartbeat_off_shift_records_nothing(dispatch_client, driver):
    await send_heartbeat(driver)

    dispatch_driver = await get_dispatch_driver(dispatch_client, driver)
    assert (dispatch_driver["lastContactAt"], dispatch_driver["trackingStatus"]) == (None, None)


@pytest.mark.parametrize("send_request", [send_heartbeat, upload_fixes])
async def test_request_updates_last_contact(dispatch_client, driver, shift, clock, send_request):
    clock.advance_time(minutes=1)

    await send_request(driver)

    assert (await get_dispatch_driver(dispatch_client, driver))["lastContactAt"] == format_time(minutes=1)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(179, "ok"), (180, "stale")])
async def test_status_is_stale_after_3_minutes_without_contact(
    dispatch_client, driver, shift, clock, elapsed_seconds, expected_status
):
    await upload_fixes(driver, build_fix(shift))

    clock.advance_time(seconds=elapsed_seconds)

    assert await get_tracking_status(dispatch_client, driver) == expected_status


async def test_status_is_degraded_after_3_minutes_without_fix(dispatch_client, driver, shift, clock):
    await upload_fixes(driver, build_fix(shift))
    clock.advance_time(minutes=3)

    await send_heartbeat(driver)

    assert await get_tracking_status(dispatch_client, driver) == "degraded"


async def test_new_fix_restores_stale_status(dispatch_client, driver, shift, clock):
    clock.advance_time(seconds=600)

    await upload_fixes(driver, build_fix(shift, seconds=600))

    assert await get_tracking_status(dispatch_client, driver) == "ok"


async def test_reported_degradation_survives_queued_fix(dispatch_client, driver, shift):
    await send_heartbeat(driver, "degraded")

    await upload_fixes(driver, build_fix(shift))

    assert await get_tracking_status(dispatch_client, driver) == "degraded"


async def test_ok_heartbeat_clears_reported_degradation(dispatch_client, driver, shift):
    await send_heartbeat(driver, "degraded")

    await send_heartbeat(driver, "ok")

    assert await get_tracking_status(dispatch_client, driver) == "ok"
