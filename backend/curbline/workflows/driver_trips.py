"""A driver's writes to a trip. Each takes its locks, then recognizes a replay, then validates."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, lock_row
from curbline.core.errors import ConflictError
from curbline.drivers.models import Driver, Vehicle
from curbline.drivers.service import lock_active_driver
from curbline.locations.trip_distance import update_offer_distance
from curbline.trips.events import append_event, is_event_stored
from curbline.trips.expiry import get_offer_status
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import end_offer, get_driver_offer, publish_offer_change
from curbline.trips.rules import (
    ACTIVE_STATUSES,
    FINISHED_STATUSES,
    TRANSITIONS,
    build_transition_error,
    validate_event,
)
from curbline.trips.schemas import AcceptRequest, DeclineRequest, TripEventRequest


async def lock_driver_offer(session: AsyncSession, driver_id: str, trip_id: str, offer_id: str) -> Offer:
    """Lock the trip and then the driver. Every write that names a trip uses this order."""
    await lock_row(session, Trip, trip_id)
    await lock_active_driver(session, driver_id)
    return await get_driver_offer(session, driver_id, trip_id, offer_id)


async def accept_offer(
    session: AsyncSession, driver_id: str, trip_id: str, request: AcceptRequest, now: datetime
) -> None:
    offer = await lock_driver_offer(session, driver_id, trip_id, request.offer_id)
    if await is_event_stored(session, offer, request.id) or offer.status in ACTIVE_STATUSES:
        return
    status = get_offer_status(offer, now)
    if offer.ended_by == "dispatch":
        raise ConflictError("offer-withdrawn", f"Dispatch withdrew offer '{offer.id}'")
    if status == "expired":
        raise ConflictError("offer-expired", f"Offer '{offer.id}' expired at {offer.expires_at.isoformat()}")
    if status != "offered":
        raise build_transition_error("accepted", f"trip status is '{status}'")

    driver = await get_row(session, Driver, driver_id)
    vehicle = await get_row(session, Vehicle, driver.vehicle_id)
    append_event(offer, "accepted", request, now)
    offer.status = TRANSITIONS["offered"]["accepted"]
    offer.accepted_at = now
    offer.vehicle_id = vehicle.id
    offer.vehicle_plate = vehicle.plate
    await publish_offer_change(session, offer, "offer.accepted", now, changed_by="driver")


async def decline_offer(
    session: AsyncSession, driver_id: str, trip_id: str, request: DeclineRequest, now: datetime
) -> None:
    offer = await lock_driver_offer(session, driver_id, trip_id, request.offer_id)
    if offer.accepted_at is not None:
        raise ConflictError("invalid-transition", f"Offer '{offer.id}' was accepted and cannot be declined")
    if get_offer_status(offer, now) == "offered":
        await end_offer(
            session, offer, "declined", now, ended_by="driver", reason=request.reason, ended_at=request.at
        )


async def record_trip_event(
    session: AsyncSession, driver_id: str, trip_id: str, request: TripEventRequest, now: datetime
) -> None:
    offer = await lock_driver_offer(session, driver_id, trip_id, request.offer_id)
    if await is_event_stored(session, offer, request.id):
        return
    next_status = validate_event(
        offer.events,
        request,
        requires_wait=offer.allows_wait,
        no_show_wait_minutes=offer.min_no_show_wait_minutes,
    )
    append_event(offer, request.type, request, now, request.reason)
    if request.type == "completed":
        offer.signature_status = request.signature_status
        if offer.trip.requires_signature and request.signature_status is None:
            offer.needs_review = True

    if offer.ended_by == "dispatch":
        # The phone recorded this before it learned of dispatch's decision, which stands.
        offer.needs_review = True
        await publish_offer_change(session, offer, "trip.updated", now, changed_by="driver")
    elif next_status in ACTIVE_STATUSES:
        offer.status = next_status
        await publish_offer_change(session, offer, "trip.updated", now, changed_by="driver")
    else:
        offer.trip.is_finished = next_status in FINISHED_STATUSES
        await end_offer(
            session, offer, next_status, now, ended_by="driver", reason=request.reason, ended_at=request.at
        )
    await update_offer_distance(session, offer)
