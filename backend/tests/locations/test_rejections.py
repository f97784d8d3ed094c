import json

import pytest

from tests.support.actions import get_state, post_json, start_trip
from tests.support.builders import build_shift_end, format_time
from tests.support.locations import build_fix, list_stored_fixes, upload_fixes

UNKNOWN_SHIFT_ID = "00000000-0000-4000-8000-000000000000"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"lat": 0, "lng": 0}, "invalid-position"),
        ({"lat": 90.1}, "invalid-position"),
        ({"lng": -180.1}, "invalid-position"),
        ({"accuracyM": 100.1}, "inaccurate"),
        ({"accuracyM": -1}, "inaccurate"),
        ({"at": format_time(minutes=5, seconds=1)}, "future-dated"),
        ({"at": "9999-12-31T23:59:59-12:00"}, "future-dated"),
        ({"at": format_time(seconds=-1)}, "outside-shift"),
        ({"at": format_time(weeks=-1024)}, "outside-shift"),
        ({"at": "0001-01-01T00:00:00+12:00"}, "outside-shift"),
        ({"shiftId": UNKNOWN_SHIFT_ID}, "unknown-shift"),
        ({"tripId": "no-such-trip"}, "unknown-trip"),
    ],
)
async def test_implausible_fix_is_rejected_alone(dispatch_client, driver, shift, fields, expected_code):
    implausible_fix = build_fix(shift, **fields)
    plausible_fix = build_fix(shift, seconds=15)

    result = await upload_fixes(driver, implausible_fix, plausible_fix)

    assert result["acceptedCount"] == 1
    assert result["rejectedFixes"] == [{"id": implausible_fix["id"], "code": expected_code}]
    assert await list_stored_fixes(dispatch_client, shift) == [plausible_fix]


@pytest.mark.parametrize("fields", [{"accuracyM": 100}, {"lat": 0}, {"at": format_time(minutes=5)}])
async def test_fix_at_limit_is_accepted(driver, shift, fields):
    assert (await upload_fixes(driver, build_fix(shift, **fields)))["acceptedCount"] == 1


@pytest.mark.parametrize("value", [float("nan"), float("inf")])
@pytest.mark.parametrize(
    ("field", "expected_code"), [("lat", "invalid-position"), ("accuracyM", "inaccurate")]
)
async def test_non_finite_number_rejects_its_fix(driver, shift, field, value, expected_code):
    fix = build_fix(shift, **{field: value})

    response = await driver.client.post(
        "/locations", content=json.dumps({"fixes": [fix]}), headers={"Content-Type": "application/json"}
    )

    assert response.json()["rejectedFixes"] == [{"id": fix["id"], "code": expected_code}]


async def test_batch_with_sentinel_values_stores_only_known_position(dispatch_client, driver, shift):
    no_position = build_fix(shift, lat=0, lng=0)
    no_motion = build_fix(shift, seconds=15, speedMps=-1, headingDeg=-1)
    no_accuracy = build_fix(shift, seconds=30, north_m=800, accuracyM=-1)

    await upload_fixes(driver, no_position, no_motion, no_accuracy)

    expected_fix = no_motion | {"speedMps": None, "headingDeg": None}
    assert await list_stored_fixes(dispatch_client, shift) == [expected_fix]


async def test_fix_dated_after_shift_end_is_rejected(driver, shift):
    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end())
    fix = build_fix(shift, seconds=1)

    result = await upload_fixes(driver, fix)

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "outside-shift"}]


async def test_fix_on_another_drivers_shift_is_rejected(driver, shift, other_driver):
    fix = build_fix((await get_state(other_driver))["shift"])

    result = await upload_fixes(driver, fix)

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "unknown-shift"}]


async def test_fix_on_another_drivers_trip_is_rejected(dispatch_client, driver, shift, other_driver):
    trip = await start_trip(dispatch_client, other_driver)
    fix = build_fix(shift, tripId=trip["id"])

    result = await upload_fixes(driver, fix)

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "unknown-trip"}]


async def test_fix_on_unaccepted_offer_is_rejected(driver, shift, offer):
    fix = build_fix(shift, tripId=offer["id"])

    result = await upload_fixes(driver, fix)

    assert result["rejectedFixes"] == [{"id": fix["id"], "code": "unknown-trip"}]
