"""Offer.distance_m, which is stored so that lists and the trip log read no fixes."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.locations.distance import TrackPoint, measure_driven_distance_m
from curbline.locations.models import LocationFix
from curbline.trips.models import Offer
from curbline.trips.rules import get_riding_intervals


async def load_track(
    session: AsyncSession, offer: Offer, start: datetime, stop: datetime
) -> list[TrackPoint]:
    rows = await session.execute(
        select(
            LocationFix.at, LocationFix.lat, LocationFix.lng, LocationFix.accuracy_m, LocationFix.speed_mps
        )
        .where(
            LocationFix.shift_id == offer.shift_id,
            LocationFix.trip_id == offer.trip_id,
            LocationFix.at.between(start, stop),
        )
        .order_by(LocationFix.at)
    )
    return [TrackPoint(*row) for row in rows]


async def update_offer_distance(session: AsyncSession, offer: Offer) -> None:
    """Measure an ended `offer` from its stored events and fixes. Requires the driver's row lock.

    The distance is None, not 0, while no fix was recorded with the passenger on board.
    """
    if offer.ended_at is None:
        return
    tracks = [
        await load_track(session, offer, start, stop)
        for start, stop in get_riding_intervals(offer.events, offer.ended_at)
    ]
    offer.distance_m = round(sum(map(measure_driven_distance_m, tracks))) if any(tracks) else None
