"""`other_driver` sends requests that would succeed for the driver who owns the records."""

import pytest

from tests.support.actions import accept_offer, get_json, offer_trip, parse_error, patch_json, unassign_trip
from tests.support.builders import DROPOFF, build_shift_start
from tests.support.routes import DRIVER_ROUTES, build_bearer_header, parametrize_routes
from tests.support.snapshots import read_all_rows

RESOURCE_ROUTES = [route for route in DRIVER_ROUTES if "{" in route.path]
TRIP_ROUTES = [route for route in DRIVER_ROUTES if "{trip_id}" in route.path]
ACCOUNT_READ_ROUTES = [route for route in DRIVER_ROUTES if route.method == "GET" and "{" not in route.path]


@pytest.fixture
def other_credential(other_driver):
    return build_bearer_header(other_driver.access_token)


def list_disclosed_id_names(scenario, response):
    return [name for name, value in scenario.ids.items() if name != "region_code" and value in response.text]


@parametrize_routes(RESOURCE_ROUTES)
async def test_request_for_foreign_resource_returns_404(valid_request, other_credential):
    assert parse_error(await valid_request.send(headers=other_credential)) == (404, "not-found")


@parametrize_routes([route for route in RESOURCE_ROUTES if route.method != "GET"])
async def test_write_to_foreign_resource_changes_no_row(session_factory, valid_request, other_credential):
    rows_before = await read_all_rows(session_factory)

    await valid_request.send(headers=other_credential)

    assert await read_all_rows(session_factory) == rows_before


@parametrize_routes(ACCOUNT_READ_ROUTES)
async def test_own_records_hold_no_foreign_id(valid_request, other_credential):
    response = await valid_request.send(headers=other_credential)

    assert response.status_code == 200
    assert list_disclosed_id_names(valid_request.scenario, response) == []


@parametrize_routes(TRIP_ROUTES)
async def test_next_driver_of_trip_cannot_use_previous_drivers_offer(
    dispatch_client, valid_request, other_driver, other_credential
):
    trip = valid_request.scenario.trip
    await unassign_trip(dispatch_client, trip)
    await accept_offer(other_driver, await offer_trip(dispatch_client, other_driver, trip))

    response = await valid_request.send(headers=other_credential, params={"offerId": trip["offerId"]})

    assert parse_error(response) == (404, "not-found")


async def test_shift_start_with_foreign_shift_id_returns_409(shift, other_driver):
    response = await other_driver.client.post("/shifts", json=build_shift_start(id=shift["id"]))

    assert parse_error(response) == (409, "id-conflict")


async def test_previous_driver_does_not_see_later_change_to_trip(dispatch_client, driver, active_trip):
    await unassign_trip(dispatch_client, active_trip)
    expected_trip = await get_json(driver.client, f"/trips/{active_trip['id']}")

    await patch_json(dispatch_client, f"/dispatch/trips/{active_trip['id']}", {"notes": "Gate code 4411"})

    assert await get_json(driver.client, f"/trips/{active_trip['id']}") == expected_trip


async def test_driver_whose_offer_expired_does_not_see_later_pickup(dispatch_client, driver, offer, clock):
    clock.advance_time(seconds=60)

    await patch_json(dispatch_client, f"/dispatch/trips/{offer['id']}", {"pickup": DROPOFF})

    assert (await get_json(driver.client, f"/trips/{offer['id']}"))["pickup"] == offer["pickup"]
