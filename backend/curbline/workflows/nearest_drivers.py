from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.drivers.models import Driver, Vehicle
from curbline.locations.geometry import build_distance_m_expression
from curbline.locations.models import TrackingState
from curbline.locations.tracking import build_tracking_status_expression
from curbline.trips.eligibility import build_suitable_vehicle_filter
from curbline.trips.models import Trip
from curbline.trips.offers import build_open_offer_filter
from curbline.workflows.fleet import load_dispatch_drivers
from curbline.workflows.schemas import NearestDriverResponse


async def find_nearest_distances_m(
    session: AsyncSession, trip: Trip, now: datetime, *, limit: int, excluded_driver_ids: Sequence[str] = ()
) -> dict[str, int]:
    """Return the straight-line distance to the pickup by driver id, nearest first.

    Includes only the drivers who could be offered `trip` now.
    """
    distance_m = build_distance_m_expression(
        TrackingState.last_fix_lat, TrackingState.last_fix_lng, trip.pickup_lat, trip.pickup_lng
    ).label("distance_m")
    # Sorting before the joins lets PostgreSQL stop at the first `limit` drivers who qualify.
    positions = (
        select(TrackingState.driver_id, distance_m)
        .where(TrackingState.last_fix_at.is_not(None), build_tracking_status_expression(now) == "ok")
        .order_by(distance_m, TrackingState.driver_id)
        .subquery()
    )
    rows = await session.execute(
        select(Driver.id, positions.c.distance_m)
        .join(positions, positions.c.driver_id == Driver.id)
        .join(Vehicle)
        .where(
            Driver.region_code == trip.region_code,
            Driver.id.not_in(excluded_driver_ids),
            build_suitable_vehicle_filter(trip),
            ~build_open_offer_filter(Driver.id, now),
        )
        .order_by(positions.c.distance_m, positions.c.driver_id)
        .limit(limit)
    )
    return {row.id: round(row.distance_m) for row in rows}


async def list_nearest_drivers(
    session: AsyncSession, trip: Trip, now: datetime, *, limit: int
) -> list[NearestDriverResponse]:
    distances_m = await find_nearest_distances_m(session, trip, now, limit=limit)
    drivers = await load_dispatch_drivers(session, list(distances_m), now)
    return [NearestDriverResponse(**dict(driver), distance_m=distances_m[driver.id]) for driver in drivers]
