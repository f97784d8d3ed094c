"""Values that pass validation must not break a later request that computes with them."""

import pytest

from tests.support.actions import (
    create_trip,
    get_dispatch_trip,
    get_json,
    record_event,
    start_shift,
    start_trip,
)
from tests.support.builders import PICKUP
from tests.support.locations import build_fix, record_events, upload_fixes
from tests.support.trip_log import list_trip_log_rows

EARLIEST_TIME = "1970-01-01T00:00:00Z"
LATEST_TIME = "2199-12-31T23:59:59Z"


def build_equator_fixes(shift, trip):
    """Return a fix each second, 60 degrees east of the previous one."""
    return [
        build_fix(shift, seconds, tripId=trip["id"], lat=0, lng=seconds * 60 % 360 - 179)
        for seconds in range(500)
    ]


@pytest.mark.parametrize("lat", [5e-324, 1e-200])
async def test_latitude_next_to_zero_does_not_break_nearest_drivers(dispatch_client, driver, shift, lat):
    await upload_fixes(driver, build_fix(shift, lat=lat))
    trip = await create_trip(dispatch_client, pickup=PICKUP | {"lat": 0})

    page = await get_json(dispatch_client, f"/dispatch/trips/{trip['id']}/nearest-drivers")

    assert page["items"][0]["distanceM"] == 0


async def test_antipodal_position_does_not_break_nearest_drivers(dispatch_client, driver, shift, trip):
    await upload_fixes(driver, build_fix(shift, lat=-PICKUP["lat"], lng=PICKUP["lng"] + 180))

    page = await get_json(dispatch_client, f"/dispatch/trips/{trip['id']}/nearest-drivers")

    assert page["items"][0]["distanceM"] == pytest.approx(20_015_114, abs=1)


async def test_track_around_the_globe_does_not_block_completion(
    dispatch_client, driver, shift, active_trip, clock
):
    clock.advance_time(seconds=500)
    await upload_fixes(driver, *build_equator_fixes(shift, active_trip))

    await record_events(driver, active_trip, arrived=0, on_board=0, completed=500)

    assert (await get_dispatch_trip(dispatch_client, active_trip))["status"] == "completed"


async def test_trip_that_spans_every_allowed_time_is_exported(dispatch_client, driver):
    await start_shift(driver, startedAt=EARLIEST_TIME)
    trip = await start_trip(dispatch_client, driver, requiresWait=True, appointmentAt=LATEST_TIME)
    await record_event(driver, trip, "arrived", at=EARLIEST_TIME)
    await record_event(driver, trip, "wait_start", at=EARLIEST_TIME)
    await record_event(driver, trip, "no_show", at=LATEST_TIME)

    [row] = await list_trip_log_rows(dispatch_client)

    assert (row["arrivedAt"], row["endedAt"]) == ("1969-12-31 18:00:00", "2199-12-31 17:59:59")
