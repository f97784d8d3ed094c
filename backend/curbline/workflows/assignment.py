"""The locks, checks and announcements that every change to a trip's driver shares."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.errors import ConflictError
from curbline.drivers.service import increment_state_version, lock_drivers
from curbline.outbox.service import enqueue_webhook
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import expire_if_overdue, find_current_offer
from curbline.trips.responses import get_trip_status
from curbline.trips.rules import FINISHED_STATUSES


async def lock_trip_drivers(
    session: AsyncSession, trip: Trip, now: datetime, new_driver_id: str | None = None
) -> Offer | None:
    """Lock every driver whom a change to the locked `trip` can affect, and return its current offer."""
    offer = await find_current_offer(session, trip.id)
    driver_ids = {trip.scheduled_driver_id, offer.driver_id if offer else None, new_driver_id}
    await lock_drivers(session, filter(None, driver_ids))
    if offer is None:
        return None
    # The end of a shift or a deactivation can have ended the offer before its driver was locked.
    return await expire_if_overdue(session, await find_current_offer(session, trip.id), now)


def validate_trip_unfinished(trip: Trip, offer: Offer | None) -> None:
    status = get_trip_status(trip, offer)
    if status in FINISHED_STATUSES:
        raise ConflictError("trip-finished", f"Trip '{trip.id}' has the final status '{status}'")


def validate_trip_unassigned(trip: Trip, offer: Offer | None) -> None:
    validate_trip_unfinished(trip, offer)
    if offer is not None:
        raise ConflictError(
            "trip-already-assigned",
            f"Trip '{trip.id}' has status '{offer.status}' with driver '{offer.driver_id}'",
        )


def enqueue_trip_webhook(session: AsyncSession, trip: Trip, reason: str | None, now: datetime) -> None:
    """Announce a change to a trip that has no current offer."""
    data = {
        "tripId": trip.id,
        "offerId": None,
        "driverId": None,
        "status": get_trip_status(trip, None),
        "reason": reason,
    }
    enqueue_webhook(session, "trip.updated", data, now)


async def publish_schedule_change(session: AsyncSession, trip: Trip) -> None:
    if trip.scheduled_driver_id is not None:
        await increment_state_version(session, trip.scheduled_driver_id)
