from tests.support.actions import (
    deactivate_driver,
    get_dispatch_trip,
    get_json,
    parse_error,
    post_json,
    record_event,
)
from tests.support.builders import PASSWORD


async def test_deactivation_ends_shift(dispatch_client, driver, shift):
    await deactivate_driver(dispatch_client, driver)

    assert (await get_json(dispatch_client, "/dispatch/shifts", isOpen=True))["items"] == []


async def test_deactivation_withdraws_offer(dispatch_client, driver, offer):
    await deactivate_driver(dispatch_client, driver)

    trip = await get_dispatch_trip(dispatch_client, offer)
    assert (trip["status"], trip["needsReview"]) == ("unassigned", False)


async def test_deactivation_returns_active_trip_for_review(dispatch_client, driver, active_trip):
    await deactivate_driver(dispatch_client, driver)

    trip = await get_dispatch_trip(dispatch_client, active_trip)
    assert (trip["status"], trip["needsReview"]) == ("unassigned", True)


async def test_reactivation_does_not_restore_tokens(dispatch_client, driver):
    await deactivate_driver(dispatch_client, driver)

    await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/reactivate")

    assert parse_error(await driver.client.get("/me")) == (401, "invalid-token")


async def test_reactivated_driver_can_upload_queued_events(
    anonymous_client, dispatch_client, driver, active_trip
):
    await deactivate_driver(dispatch_client, driver)
    await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/reactivate")
    login = await post_json(
        anonymous_client, "/auth/login", {"username": driver.username, "password": PASSWORD}
    )
    driver.client.headers["Authorization"] = f"Bearer {login['accessToken']}"

    state = await record_event(driver, active_trip, "arrived")

    assert state["lastEndedTrip"]["events"][-1]["type"] == "arrived"
