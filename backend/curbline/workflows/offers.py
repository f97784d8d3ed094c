from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import lock_row
from curbline.core.errors import ConflictError, IdConflictError
from curbline.drivers.service import increment_state_version
from curbline.outbox.notifications import notify_driver
from curbline.shifts.service import find_open_shift
from curbline.trips.dispatch_schemas import OfferCreate
from curbline.trips.eligibility import IneligibleDriverError, validate_driver_eligibility
from curbline.trips.expiry import is_offer_overdue
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import expire_if_overdue, find_current_offer, find_open_offer
from curbline.workflows.assignment import (
    lock_trip_drivers,
    publish_schedule_change,
    validate_trip_unassigned,
)
from curbline.workflows.nearest_drivers import find_nearest_distances_m


async def create_offer(session: AsyncSession, trip_id: str, request: OfferCreate, now: datetime) -> Offer:
    trip = await lock_row(session, Trip, trip_id)
    if stored_offer := await session.get(Offer, request.id):
        if not is_same_offer(stored_offer, trip_id, request):
            raise IdConflictError("Offer", request.id)
        return stored_offer
    if request.driver_id is None:
        return await offer_to_nearest_driver(session, trip, request, now)
    return await offer_to_driver(session, trip, request.driver_id, request, now)


def is_same_offer(offer: Offer, trip_id: str, request: OfferCreate) -> bool:
    return (
        offer.trip_id == trip_id
        and request.driver_id in (None, offer.driver_id)
        and offer.expires_at - offer.offered_at == timedelta(seconds=request.timeout_seconds)
    )


async def offer_to_nearest_driver(
    session: AsyncSession, trip: Trip, request: OfferCreate, now: datetime
) -> Offer:
    excluded_driver_ids = list(await session.scalars(select(Offer.driver_id).where(Offer.trip_id == trip.id)))
    current_offer = await find_current_offer(session, trip.id) if excluded_driver_ids else None
    if current_offer is None or not is_offer_overdue(current_offer, now):
        validate_trip_unassigned(trip, current_offer)
    while distances_m := await find_nearest_distances_m(
        session, trip, now, limit=1, excluded_driver_ids=excluded_driver_ids
    ):
        [driver_id] = distances_m
        try:
            # Another offer can take the candidate first. The savepoint then releases the driver locks.
            async with session.begin_nested():
                return await offer_to_driver(session, trip, driver_id, request, now)
        except IneligibleDriverError:
            excluded_driver_ids.append(driver_id)
    raise ConflictError(
        "no-driver-available", f"No available driver in region '{trip.region_code}' can take trip '{trip.id}'"
    )


async def offer_to_driver(
    session: AsyncSession, trip: Trip, driver_id: str, request: OfferCreate, now: datetime
) -> Offer:
    """Requires the trip's row lock."""
    validate_trip_unassigned(trip, await lock_trip_drivers(session, trip, now, driver_id))
    await validate_driver_eligibility(session, trip, driver_id)
    shift = await find_open_shift(session, driver_id)
    if shift is None:
        raise IneligibleDriverError("driver-unavailable", f"Driver '{driver_id}' has no open shift")
    if open_offer := await expire_if_overdue(session, await find_open_offer(session, driver_id), now):
        raise IneligibleDriverError(
            "driver-unavailable",
            f"Driver '{driver_id}' holds trip '{open_offer.trip_id}' with status '{open_offer.status}'",
        )

    offer = Offer(
        id=request.id,
        trip=trip,
        driver_id=driver_id,
        shift_id=shift.id,
        status="offered",
        is_scheduled=trip.scheduled_driver_id == driver_id,
        offered_at=now,
        expires_at=now + timedelta(seconds=request.timeout_seconds),
        allows_wait=trip.requires_wait,
        min_no_show_wait_minutes=trip.no_show_wait_minutes,
        events=[],
    )
    session.add(offer)
    await publish_schedule_change(session, trip)
    trip.scheduled_driver_id = None
    await increment_state_version(session, driver_id)
    await notify_driver(session, driver_id, "trip:offer", offer.id)
    return offer
