from contextlib import suppress
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.locations.models import TrackingState
from curbline.locations.tracking import build_tracking_status_expression
from curbline.trips.dispatch_schemas import OfferCreate
from curbline.trips.eligibility import IneligibleDriverError
from curbline.trips.models import Trip
from curbline.trips.offers import build_open_offer_filter
from curbline.trips.service import SCHEDULE_GRACE_PERIOD
from curbline.workflows.offers import offer_to_driver


def build_due_filter(now: datetime, lead_time: timedelta) -> ColumnElement[bool]:
    return and_(
        Trip.scheduled_pickup_at > now - SCHEDULE_GRACE_PERIOD, Trip.scheduled_pickup_at <= now + lead_time
    )


def build_due_driver_ids_statement(now: datetime, lead_time: timedelta) -> Select[str]:
    """Select the available drivers with a scheduled pickup within `lead_time`, earliest pickup first.

    A trip is offered once, so the offer waits while the driver's phone is out of contact.
    """
    return (
        select(TrackingState.driver_id)
        .join(Trip, Trip.scheduled_driver_id == TrackingState.driver_id)
        .where(
            build_tracking_status_expression(now) != "stale",
            build_due_filter(now, lead_time),
            ~build_open_offer_filter(TrackingState.driver_id, now),
        )
        .group_by(TrackingState.driver_id)
        .order_by(func.min(Trip.scheduled_pickup_at))
    )


async def offer_earliest_due_trip(
    session: AsyncSession, driver_id: str, now: datetime, lead_time: timedelta
) -> None:
    """A trip that the driver cannot take, as after a change of vehicle, stays scheduled and is skipped."""
    is_due = and_(Trip.scheduled_driver_id == driver_id, build_due_filter(now, lead_time))
    trip_ids = await session.scalars(
        select(Trip.id).where(is_due).order_by(Trip.scheduled_pickup_at, Trip.id)
    )
    for trip_id in trip_ids:
        with suppress(IneligibleDriverError):
            # A rollback to the savepoint releases the driver's lock, which must not precede a trip's.
            async with session.begin_nested():
                # Repeats is_due, because dispatch can change the trip before it is locked.
                statement = select(Trip).where(Trip.id == trip_id, is_due).with_for_update(key_share=True)
                if trip := await session.scalar(statement):
                    await offer_to_driver(session, trip, driver_id, OfferCreate(id=str(uuid4())), now)
                    return
