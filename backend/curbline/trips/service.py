"""Trip rows. Offers and events have modules of their own."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.trips.dispatch_schemas import TripCreate, TripQuery, TripUpdate
from curbline.trips.expiry import build_unexpired_filter
from curbline.trips.models import CURRENT_STATUSES, Offer, Trip, build_status_filter
from curbline.trips.rules import TripStatus

# A scheduled trip that is this late leaves the driver's schedule and is not offered automatically.
SCHEDULE_GRACE_PERIOD = timedelta(hours=2)
MAX_SCHEDULED_TRIP_COUNT = 100

SELECT_SCHEDULED_TRIPS = (
    select(Trip)
    .where(
        Trip.scheduled_driver_id == bindparam("driver_id"),
        Trip.scheduled_pickup_at > bindparam("pickup_after"),
    )
    .order_by(Trip.scheduled_pickup_at, Trip.id)
    .limit(MAX_SCHEDULED_TRIP_COUNT)
)


def get_trip_column_values(request: TripCreate | TripUpdate) -> dict[str, Any]:
    values = request.model_dump()
    for place_name in ("pickup", "dropoff"):
        place = values.pop(place_name, {})
        values |= {f"{place_name}_{field_name}": value for field_name, value in place.items()}
    return values


async def list_scheduled_trips(session: AsyncSession, driver_id: str, now: datetime) -> list[Trip]:
    parameters = {"driver_id": driver_id, "pickup_after": now - SCHEDULE_GRACE_PERIOD}
    return list(await session.scalars(SELECT_SCHEDULED_TRIPS, parameters))


def build_offer_exists_filter(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Offer.trip_id == Trip.id, *conditions)


def build_trip_status_filter(status: TripStatus, now: datetime) -> ColumnElement[bool]:
    if status == "unassigned":
        is_held = build_offer_exists_filter(
            build_status_filter(CURRENT_STATUSES), build_unexpired_filter(now)
        )
        return and_(~Trip.is_finished, ~is_held)
    if status == "cancelled":
        # A cancelled trip need not have a cancelled offer.
        has_other_outcome = build_offer_exists_filter(build_status_filter(["completed", "no_show"]))
        return and_(Trip.is_finished, ~has_other_outcome)
    return build_offer_exists_filter(build_status_filter([status]), build_unexpired_filter(now))


def build_trip_list_statement(query: TripQuery, now: datetime) -> Select[Trip]:
    statement = select(Trip)
    if query.region_code:
        statement = statement.where(Trip.region_code == query.region_code)
    if query.status:
        statement = statement.where(build_trip_status_filter(query.status, now))
    if query.needs_review is not None:
        needs_review = build_offer_exists_filter(Offer.needs_review.expression)
        statement = statement.where(needs_review if query.needs_review else ~needs_review)
    if query.pickup_from:
        statement = statement.where(Trip.scheduled_pickup_at >= query.pickup_from)
    if query.pickup_before:
        statement = statement.where(Trip.scheduled_pickup_at < query.pickup_before)
    return statement
