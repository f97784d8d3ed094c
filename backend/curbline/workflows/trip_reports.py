"""Trips as dispatch reads them: with every offer, and the pickup ETA."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.locations.geometry import build_distance_m_expression
from curbline.locations.models import TrackingState
from curbline.locations.tracking import TRACKING_TIMEOUT
from curbline.trips.dispatch_schemas import DispatchTripResponse
from curbline.trips.models import Offer, Trip, build_status_filter
from curbline.trips.offers import load_offers_by_trip_id
from curbline.trips.responses import build_dispatch_trip_response

# An assumed 30 km/h along the straight line, which allows for roads being longer than it.
ETA_SPEED_MPS = 30 / 3.6


async def estimate_pickup_times(
    session: AsyncSession, trip_ids: Sequence[str], now: datetime
) -> dict[str, datetime]:
    distance_m = build_distance_m_expression(
        TrackingState.last_fix_lat, TrackingState.last_fix_lng, Trip.pickup_lat, Trip.pickup_lng
    )
    rows = await session.execute(
        select(Trip.id, distance_m.label("distance_m"))
        .join_from(Trip, Offer)
        .join(TrackingState, TrackingState.driver_id == Offer.driver_id)
        .where(
            Trip.id.in_(trip_ids),
            build_status_filter(["en_route_pickup"]),
            TrackingState.last_fix_at > now - TRACKING_TIMEOUT,
        )
    )
    return {row.id: now + timedelta(seconds=round(row.distance_m / ETA_SPEED_MPS)) for row in rows}


async def load_dispatch_trips(
    session: AsyncSession, trips: Sequence[Trip], now: datetime
) -> list[DispatchTripResponse]:
    trip_ids = [trip.id for trip in trips]
    offers_by_trip_id = await load_offers_by_trip_id(session, trip_ids)
    pickup_times = await estimate_pickup_times(session, trip_ids, now)
    return [
        build_dispatch_trip_response(trip, offers_by_trip_id[trip.id], pickup_times.get(trip.id), now)
        for trip in trips
    ]


async def load_dispatch_trip(session: AsyncSession, trip: Trip, now: datetime) -> DispatchTripResponse:
    [response] = await load_dispatch_trips(session, [trip], now)
    return response
