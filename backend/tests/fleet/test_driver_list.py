import pytest

from tests.support.actions import deactivate_driver, get_json, parse_error, start_trip
from tests.support.locations import send_heartbeat


@pytest.fixture
async def fleet(dispatch_client, create_driver, create_tracked_driver):
    await create_tracked_driver(id="available", vehicle_fields={"capacity": 8})
    await deactivate_driver(dispatch_client, await create_driver(id="deactivated"))
    await send_heartbeat(await create_tracked_driver(id="degraded", regionCode="JM"), "degraded")
    await start_trip(
        dispatch_client, await create_tracked_driver(id="on-trip", vehicle_fields={"wheelchair": False})
    )


def get_ids(page):
    return [item["id"] for item in page["items"]]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ({}, ["available", "deactivated", "degraded", "on-trip"]),
        ({"regionCode": "JM"}, ["degraded"]),
        ({"status": "deactivated"}, ["deactivated"]),
        ({"availability": "available"}, ["available", "degraded"]),
        ({"availability": "on_trip"}, ["on-trip"]),
        ({"availability": "offline"}, ["deactivated"]),
        ({"trackingStatus": "degraded"}, ["degraded"]),
        ({"wheelchair": False}, ["on-trip"]),
        ({"minCapacity": 8}, ["available"]),
        ({"availability": "available", "trackingStatus": "ok"}, ["available"]),
    ],
)
async def test_filter_selects_drivers(dispatch_client, fleet, query, expected_ids):
    assert get_ids(await get_json(dispatch_client, "/dispatch/drivers", **query)) == expected_ids


async def test_stale_filter_omits_drivers_off_shift(dispatch_client, fleet, clock):
    clock.advance_time(minutes=3)

    page = await get_json(dispatch_client, "/dispatch/drivers", trackingStatus="stale")

    assert get_ids(page) == ["available", "degraded", "on-trip"]


async def test_cursor_continues_list(dispatch_client, fleet):
    first_page = await get_json(dispatch_client, "/dispatch/drivers", limit=3)

    second_page = await get_json(dispatch_client, "/dispatch/drivers", cursor=first_page["nextCursor"])

    assert (get_ids(second_page), second_page["nextCursor"]) == (["on-trip"], None)


async def test_unknown_filter_value_returns_422(dispatch_client):
    response = await dispatch_client.get("/dispatch/drivers", params={"availability": "busy"})

    assert parse_error(response) == (422, "validation-failed")
