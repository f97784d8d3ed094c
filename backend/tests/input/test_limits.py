import pytest

from tests.input.openapi import DOCUMENTED_ROUTES, list_parameter_names
from tests.support.actions import post_offer
from tests.support.builders import build_trip
from tests.support.messages import post_dispatch_message
from tests.support.routes import parametrize_routes

LIST_ROUTES = [route for route in DOCUMENTED_ROUTES if "limit" in list_parameter_names(route, "query")]
# Limits count characters. This one has four bytes in UTF-8 and two code units in UTF-16.
CHARACTER = "🚐"


def parse_refusal(response):
    """Return the status and the names of the refused fields."""
    return response.status_code, [item["field"] for item in response.json().get("fields", [])]


@parametrize_routes(LIST_ROUTES)
@pytest.mark.parametrize(("limit", "expected"), [(500, (200, [])), (501, (422, ["limit"]))])
async def test_page_holds_at_most_500_items(valid_request, limit, expected):
    assert parse_refusal(await valid_request.send(params={"limit": limit})) == expected


@pytest.mark.parametrize(("length", "expected"), [(2000, (200, [])), (2001, (422, ["notes"]))])
async def test_notes_of_new_trip_hold_at_most_2000_characters(dispatch_client, length, expected):
    response = await dispatch_client.post("/dispatch/trips", json=build_trip(notes=CHARACTER * length))

    assert parse_refusal(response) == expected


@pytest.mark.parametrize(("length", "expected"), [(2000, (200, [])), (2001, (422, ["notes"]))])
async def test_changed_notes_hold_at_most_2000_characters(dispatch_client, trip, length, expected):
    response = await dispatch_client.patch(
        f"/dispatch/trips/{trip['id']}", json={"notes": CHARACTER * length}
    )

    assert parse_refusal(response) == expected


@pytest.mark.parametrize(("length", "expected"), [(500, (200, [])), (501, (422, ["body"]))])
async def test_dispatch_message_holds_at_most_500_characters(dispatch_client, active_trip, length, expected):
    response = await post_dispatch_message(dispatch_client, active_trip, body=CHARACTER * length)

    assert parse_refusal(response) == expected


@pytest.mark.parametrize(
    ("timeout_seconds", "expected"),
    [(9, (422, ["timeoutSeconds"])), (10, (200, [])), (600, (200, [])), (601, (422, ["timeoutSeconds"]))],
)
async def test_offer_lasts_10_to_600_seconds(dispatch_client, driver, shift, trip, timeout_seconds, expected):
    response = await post_offer(dispatch_client, trip, driverId=driver.id, timeoutSeconds=timeout_seconds)

    assert parse_refusal(response) == expected
