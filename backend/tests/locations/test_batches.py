import pytest

from tests.support.actions import cancel_trip, get_json, get_state, parse_error, post_json
from tests.support.builders import build_shift_end, create_id, format_time
from tests.support.locations import build_fix, list_stored_fixes, post_fixes, upload_fixes


async def test_fix_is_stored_as_sent(dispatch_client, driver, shift, active_trip):
    fix = build_fix(shift, tripId=active_trip["id"], speedMps=12.5, headingDeg=271.25)

    await upload_fixes(driver, fix)

    assert await list_stored_fixes(dispatch_client, shift) == [fix]


async def test_batch_returns_state_version_and_server_time(driver, shift, offer):
    result = await upload_fixes(driver, build_fix(shift))

    assert result == {
        "acceptedCount": 1,
        "rejectedFixes": [],
        "stateVersion": (await get_state(driver))["stateVersion"],
        "serverTime": format_time(),
    }


async def test_empty_batch_succeeds(driver):
    assert (await upload_fixes(driver))["acceptedCount"] == 0


@pytest.mark.parametrize(
    ("field", "value"), [("speedMps", -1), ("speedMps", 900), ("headingDeg", -1), ("headingDeg", 361)]
)
async def test_out_of_range_measurement_is_stored_as_null(dispatch_client, driver, shift, field, value):
    fix = build_fix(shift, **{field: value})

    await upload_fixes(driver, fix)

    assert await list_stored_fixes(dispatch_client, shift) == [fix | {field: None}]


@pytest.mark.parametrize("repeated_field", ["id", "at"])
async def test_duplicate_is_accepted_without_effect(dispatch_client, driver, shift, repeated_field):
    fix = build_fix(shift)
    await upload_fixes(driver, fix)
    duplicate = build_fix(shift, seconds=15, north_m=150, **{repeated_field: fix[repeated_field]})

    result = await upload_fixes(driver, duplicate)

    assert result["acceptedCount"] == 1
    assert await list_stored_fixes(dispatch_client, shift) == [fix]


async def test_duplicate_within_batch_is_stored_once(dispatch_client, driver, shift):
    fix = build_fix(shift)

    await upload_fixes(driver, fix, fix)

    assert await list_stored_fixes(dispatch_client, shift) == [fix]


async def test_late_fix_of_ended_shift_is_stored(dispatch_client, driver, shift):
    fix = build_fix(shift, seconds=60)
    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end(endedAt=fix["at"]))

    await upload_fixes(driver, fix)

    assert await list_stored_fixes(dispatch_client, shift) == [fix]


async def test_fix_of_trip_that_dispatch_cancelled_is_stored(dispatch_client, driver, shift, active_trip):
    await cancel_trip(dispatch_client, active_trip)
    fix = build_fix(shift, seconds=60, tripId=active_trip["id"])

    await upload_fixes(driver, fix)

    assert await list_stored_fixes(dispatch_client, shift) == [fix]


async def test_shift_end_deletes_later_fixes_outside_trips(dispatch_client, driver, shift, active_trip):
    trip_fix = build_fix(shift, seconds=15, tripId=active_trip["id"])
    await upload_fixes(driver, trip_fix, build_fix(shift, seconds=30))
    await cancel_trip(dispatch_client, active_trip)

    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end())

    assert await list_stored_fixes(dispatch_client, shift) == [trip_fix]


@pytest.mark.parametrize(("fix_count", "expected_status"), [(500, 200), (501, 422)])
async def test_batch_holds_at_most_500_fixes(driver, shift, fix_count, expected_status):
    response = await post_fixes(driver, *[build_fix(shift)] * fix_count)

    assert response.status_code == expected_status


async def test_shift_locations_are_paged_oldest_first(dispatch_client, driver, shift):
    first, second, third = build_fix(shift), build_fix(shift, seconds=1), build_fix(shift, seconds=2)
    await upload_fixes(driver, third, first, second)
    path = f"/dispatch/shifts/{shift['id']}/locations"

    first_page = await get_json(dispatch_client, path, limit=2)
    second_page = await get_json(dispatch_client, path, limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] == [first, second]
    assert second_page == {"items": [third], "nextCursor": None}


async def test_locations_of_unknown_shift_return_404(dispatch_client):
    response = await dispatch_client.get(f"/dispatch/shifts/{create_id()}/locations")

    assert parse_error(response) == (404, "not-found")
