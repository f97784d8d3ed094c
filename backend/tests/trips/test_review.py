import pytest

from tests.support.actions import (
    cancel_trip,
    get_dispatch_trip,
    get_json,
    post_json,
    record_event,
    unassign_trip,
)
from tests.support.builders import format_time
from tests.support.locations import build_trip_fixes, record_events, upload_fixes


@pytest.fixture
async def flagged_trip(dispatch_client, driver, active_trip):
    await cancel_trip(dispatch_client, active_trip)
    await record_event(driver, active_trip, "arrived")
    return active_trip


async def review_trip(dispatch_client, trip):
    return await post_json(dispatch_client, f"/dispatch/trips/{trip['id']}/review")


async def test_review_changes_only_needs_review(dispatch_client, flagged_trip):
    previous_trip = await get_dispatch_trip(dispatch_client, flagged_trip)

    assert await review_trip(dispatch_client, flagged_trip) == previous_trip | {"needsReview": False}


async def test_reviewed_trip_leaves_review_list(dispatch_client, flagged_trip):
    await review_trip(dispatch_client, flagged_trip)

    assert (await get_json(dispatch_client, "/dispatch/trips", needsReview=True))["items"] == []


async def test_repeated_review_changes_nothing(dispatch_client, flagged_trip):
    expected_trip = await review_trip(dispatch_client, flagged_trip)

    assert await review_trip(dispatch_client, flagged_trip) == expected_trip


async def test_late_event_after_review_sets_needs_review_again(dispatch_client, driver, flagged_trip):
    await review_trip(dispatch_client, flagged_trip)

    await record_event(driver, flagged_trip, "on_board")

    assert (await get_dispatch_trip(dispatch_client, flagged_trip))["needsReview"] is True


async def test_finished_trip_reports_work_of_unassigned_driver(dispatch_client, driver, active_trip):
    await unassign_trip(dispatch_client, active_trip)
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))
    await record_events(driver, active_trip, arrived=0, on_board=0, completed=200)

    trip = await cancel_trip(dispatch_client, active_trip)

    assert (trip["driverId"], trip["distanceM"]) == (driver.id, 2000)


async def test_offer_reports_work_of_unassigned_driver(dispatch_client, driver, active_trip):
    await unassign_trip(dispatch_client, active_trip)
    await upload_fixes(driver, *build_trip_fixes(active_trip, 0, 200))
    await record_events(driver, active_trip, arrived=0, wait_start=0, on_board=100)
    await record_event(
        driver, active_trip, "completed", at=format_time(seconds=200), signatureStatus="unable"
    )

    [offer] = (await get_dispatch_trip(dispatch_client, active_trip))["offers"]

    assert (offer["waitMinutes"], offer["distanceM"], offer["signatureStatus"]) == (2, 1000, "unable")
