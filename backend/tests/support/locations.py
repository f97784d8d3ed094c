"""Builders and HTTP steps for fixes and heartbeats."""

from math import cos, degrees, radians

from curbline.locations.geometry import EARTH_RADIUS_M
from tests.support.actions import get_json, parse_success, post_json, record_event
from tests.support.builders import PICKUP, create_id, format_time


def build_position(north_m=0, east_m=0):
    """Return the coordinates at an offset from PICKUP."""
    return {
        "lat": PICKUP["lat"] + degrees(north_m / EARTH_RADIUS_M),
        "lng": PICKUP["lng"] + degrees(east_m / EARTH_RADIUS_M) / cos(radians(PICKUP["lat"])),
    }


def build_fix(shift, seconds=0, north_m=0, **fields):
    return {
        "id": create_id(),
        "shiftId": shift["id"],
        "tripId": None,
        "at": format_time(seconds=seconds),
        **build_position(north_m),
        "accuracyM": 5,
        "speedMps": 10,
        "headingDeg": 0,
    } | fields


async def post_fixes(driver, *fixes):
    """Return the response whatever its status."""
    return await driver.client.post("/locations", json={"fixes": fixes})


async def upload_fixes(driver, *fixes):
    return parse_success(await post_fixes(driver, *fixes))


async def send_heartbeat(driver, status="ok"):
    return await post_json(driver.client, "/heartbeat", {"id": create_id(), "status": status})


async def list_stored_fixes(dispatch_client, shift):
    return (await get_json(dispatch_client, f"/dispatch/shifts/{shift['id']}/locations", limit=500))["items"]


async def get_dispatch_driver(dispatch_client, driver):
    return await get_json(dispatch_client, f"/dispatch/drivers/{driver.id}")


def build_trip_fixes(trip, start_seconds, stop_seconds):
    """Return a fix every 10 s, both times included, of a drive north at 10 m/s."""
    return [
        build_fix({"id": trip["shiftId"]}, seconds, north_m=10 * seconds, tripId=trip["id"])
        for seconds in range(start_seconds, stop_seconds + 1, 10)
    ]


async def record_events(driver, trip, **seconds_by_event_type):
    for event_type, seconds in seconds_by_event_type.items():
        await record_event(driver, trip, event_type, at=format_time(seconds=seconds))
