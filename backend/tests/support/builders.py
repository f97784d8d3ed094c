"""Valid request bodies. Keyword arguments replace fields by their JSON names."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

START_TIME = datetime(2027, 1, 4, 15, 0, tzinfo=UTC)
PASSWORD = "correct horse battery"
PICKUP = {"address": "214 N Hamilton St, Madison", "lat": 43.0775, "lng": -89.3838}
DROPOFF = {"address": "600 Highland Ave, Madison", "lat": 43.0764, "lng": -89.4317}


def create_id():
    return str(uuid4())


def format_time(**offset_from_start):
    return (START_TIME + timedelta(**offset_from_start)).isoformat().replace("+00:00", "Z")


def build_vehicle(**fields):
    return {
        "id": create_id(),
        "label": "Van 12",
        "plate": "ABC-1234",
        "capacity": 4,
        "wheelchair": True,
    } | fields


def build_driver(**fields):
    driver_id = create_id()
    return {
        "id": driver_id,
        "username": f"user-{driver_id}",
        "email": f"mail-{driver_id}@example.com",
        "displayName": "Dana Whitfield",
        "regionCode": "US-WI",
        "password": PASSWORD,
    } | fields


def build_trip(**fields):
    return {
        "id": create_id(),
        "regionCode": "US-WI",
        "serviceType": "nemt",
        "pickup": PICKUP,
        "dropoff": DROPOFF,
        "scheduledPickupAt": format_time(minutes=30),
        "passengerFirstName": "Ruth",
    } | fields


def build_shift_start(**fields):
    return {"id": create_id(), "startedAt": format_time()} | fields


def build_shift_end(**fields):
    return {"id": create_id(), "endedAt": format_time()} | fields


def build_accept(trip, **fields):
    position = {"lat": PICKUP["lat"], "lng": PICKUP["lng"]}
    return {"id": create_id(), "offerId": trip["offerId"], "at": format_time()} | position | fields


def build_decline(trip, **fields):
    return {"id": create_id(), "offerId": trip["offerId"], "at": format_time(), "reason": "other"} | fields


def build_event(trip, event_type, **fields):
    return build_accept(trip, type=event_type, **fields)
