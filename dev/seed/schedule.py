from datetime import datetime, timedelta

from curbline.core.pagination import MAX_PAGE_SIZE
from dev.client.api_client import ApiClient, JsonObject
from dev.seed.trips import TripKind, build_trip_for_driver


async def seed_schedule(dispatch: ApiClient, driver: JsonObject, local_now: datetime) -> None:
    """Schedule trips for the coming hours and tomorrow, unless the driver still has an upcoming trip."""
    upcoming_trips = await dispatch.list_items("/trips", pickupFrom=local_now, limit=MAX_PAGE_SIZE)
    if any(trip["scheduledDriverId"] == driver["id"] for trip in upcoming_trips):
        return

    current_hour = local_now.replace(minute=0)
    tomorrow = current_hour + timedelta(days=1)
    # The first pickup is beyond the automatic offer's lead time, so going online raises no offer at once.
    pickups: list[tuple[TripKind, datetime]] = [
        ("wheelchair", current_hour + timedelta(hours=2, minutes=30)),
        ("plain", current_hour + timedelta(hours=4, minutes=15)),
        ("wait", tomorrow.replace(hour=8, minute=30)),
        ("private_hire", tomorrow.replace(hour=13, minute=45)),
    ]
    for kind, pickup_at in pickups:
        trip = build_trip_for_driver(kind, driver, pickup_at)
        await dispatch.post_json("/trips", trip | {"scheduledDriverId": driver["id"]})
