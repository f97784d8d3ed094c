"""Dispatch's writes to a trip."""

from datetime import datetime
from typing import Literal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import compute_digest
from curbline.core.database import assign_columns, get_row, insert_if_absent, lock_row
from curbline.core.errors import IdConflictError
from curbline.drivers.models import Driver
from curbline.locations.trip_distance import update_offer_distance
from curbline.trips.dispatch_schemas import TripCreate, TripUpdate
from curbline.trips.eligibility import validate_driver_eligibility
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import end_offer, publish_offer_change
from curbline.trips.responses import get_scheduled_driver_id, get_trip_status
from curbline.trips.service import get_trip_column_values
from curbline.workflows.assignment import (
    enqueue_trip_webhook,
    lock_trip_drivers,
    publish_schedule_change,
    validate_trip_unassigned,
    validate_trip_unfinished,
)

ELIGIBILITY_COLUMNS = {"scheduled_driver_id", "mobility_type", "passenger_count"}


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
    values = get_trip_column_values(request)
    offer = await lock_trip_drivers(session, trip, now, values.get("scheduled_driver_id"))
    current_values = vars(trip) | {"scheduled_driver_id": get_scheduled_driver_id(trip, offer)}
    changes = {name: value for name, value in values.items() if current_values[name] != value}
    if not changes:
        return trip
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
    if offer is None:
        enqueue_trip_webhook(session, trip, trip.cancel_reason, now)
    else:
        await publish_offer_change(session, offer, "trip.updated", now, changed_by="dispatch")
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
        enqueue_trip_webhook(session, trip, reason, now)
    return trip


async def release_scheduled_trips(session: AsyncSession, driver_id: str, now: datetime) -> None:
    """Return a deactivated driver's scheduled trips to dispatch, since nobody would be offered them."""
    trips = await session.scalars(
        select(Trip)
        .where(Trip.scheduled_driver_id == driver_id)
        .order_by(Trip.id)
        .with_for_update(key_share=True)
    )
    for trip in trips:
        await release_trip(session, trip.id, "unassigned", "driver_deactivated", now)
