"""Dispatch's writes to a trip."""

from datetime import datetime
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import compute_digest
from curbline.core.database import assign_columns, get_row, insert_if_absent, lock_row
from curbline.core.errors import ConflictError, IdConflictError
from curbline.drivers.models import Driver
from curbline.drivers.service import increment_state_version
from curbline.locations.trip_distance import update_offer_distance
from curbline.outbox.service import enqueue_webhook
from curbline.trips.dispatch_schemas import TripCreate, TripUpdate
from curbline.trips.eligibility import validate_driver_eligibility
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import end_offer, expire_if_overdue, find_current_offer, publish_offer_change
from curbline.trips.responses import get_trip_status
from curbline.trips.rules import FINISHED_STATUSES
from curbline.trips.service import get_trip_column_values

ELIGIBILITY_COLUMNS = {"scheduled_driver_id", "mobility_type", "passenger_count"}


async def lock_trip_drivers(
    session: AsyncSession, trip: Trip, now: datetime, new_driver_id: str | None = None
) -> Offer | None:
    """Lock every driver whom a change to the locked `trip` can affect, and return its current offer.

    The locks are taken in id order, so two trips that exchange drivers cannot deadlock.
    """
    offer = await find_current_offer(session, trip.id)
    driver_ids = {trip.scheduled_driver_id, offer.driver_id if offer else None, new_driver_id}
    for driver_id in sorted(filter(None, driver_ids)):
        await lock_row(session, Driver, driver_id)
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


async def publish_trip_change(session: AsyncSession, trip: Trip, offer: Offer | None, now: datetime) -> None:
    if offer is not None:
        await publish_offer_change(session, offer, "trip.updated", now, changed_by="dispatch")
        return
    data = {
        "tripId": trip.id,
        "offerId": None,
        "driverId": None,
        "status": get_trip_status(trip, None),
        "reason": trip.cancel_reason,
    }
    enqueue_webhook(session, "trip.updated", data, now)


async def publish_schedule_change(session: AsyncSession, trip: Trip) -> None:
    if trip.scheduled_driver_id is not None:
        await increment_state_version(session, trip.scheduled_driver_id)


async def create_trip(session: AsyncSession, request: TripCreate) -> Trip:
    creation_digest = compute_digest(request.model_dump_json(exclude_defaults=True))
    if request.scheduled_driver_id is not None:
        await lock_row(session, Driver, request.scheduled_driver_id)
    is_new = await insert_if_absent(
        session, Trip, get_trip_column_values(request) | {"creation_digest": creation_digest}
    )
    trip = await get_row(session, Trip, request.id)
    if trip.creation_digest != creation_digest:
        raise IdConflictError("Trip", trip.id)
    if is_new and trip.scheduled_driver_id is not None:
        await validate_driver_eligibility(session, trip, trip.scheduled_driver_id)
        await publish_schedule_change(session, trip)
    return trip


async def update_trip(session: AsyncSession, trip_id: str, request: TripUpdate, now: datetime) -> Trip:
    trip = await lock_row(session, Trip, trip_id)
    changes = {
        name: value for name, value in get_trip_column_values(request).items() if getattr(trip, name) != value
    }
    if not changes:
        return trip
    offer = await lock_trip_drivers(session, trip, now, changes.get("scheduled_driver_id"))
    # A broker's trip number is often corrected after the ride, for the claim.
    if changes.keys() != {"external_reference"}:
        validate_trip_unfinished(trip, offer)
    if "scheduled_driver_id" in changes:
        validate_trip_unassigned(trip, offer)
        await publish_schedule_change(session, trip)

    assign_columns(trip, changes)
    driver_id = offer.driver_id if offer else trip.scheduled_driver_id
    if driver_id is not None and changes.keys() & ELIGIBILITY_COLUMNS:
        await validate_driver_eligibility(session, trip, driver_id)
    if offer is not None:
        offer.allows_wait |= trip.requires_wait
        offer.min_no_show_wait_minutes = min(offer.min_no_show_wait_minutes, trip.no_show_wait_minutes)
    await publish_schedule_change(session, trip)
    await publish_trip_change(session, trip, offer, now)
    return trip


async def revoke_offer(
    session: AsyncSession,
    offer: Offer,
    status_if_accepted: Literal["cancelled", "unassigned"],
    reason: str,
    now: datetime,
) -> None:
    status = "expired" if offer.status == "offered" else status_if_accepted
    await end_offer(session, offer, status, now, ended_by="dispatch", reason=reason)
    await update_offer_distance(session, offer)


async def release_trip(
    session: AsyncSession,
    trip_id: str,
    status: Literal["cancelled", "unassigned"],
    reason: str,
    now: datetime,
) -> Trip:
    """Take the trip from whichever driver is scheduled for it, is offered it or works it."""
    trip = await lock_row(session, Trip, trip_id)
    offer = await lock_trip_drivers(session, trip, now)
    if get_trip_status(trip, offer) == status and trip.scheduled_driver_id is None:
        return trip
    validate_trip_unfinished(trip, offer)

    await publish_schedule_change(session, trip)
    trip.scheduled_driver_id = None
    if status == "cancelled":
        trip.cancelled_at = now
        trip.cancel_reason = reason
        trip.is_finished = True
    if offer is not None:
        await revoke_offer(session, offer, status, reason, now)
    if offer is None or offer.accepted_at is None:
        await publish_trip_change(session, trip, None, now)
    return trip
