from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.drivers.models import Driver
from curbline.trips.offers import find_last_ended_offer, find_open_offer
from curbline.trips.responses import build_trip_details, build_trip_response
from curbline.trips.rules import ACTIVE_STATUSES
from curbline.trips.service import list_scheduled_trips
from curbline.workflows.schemas import DriverState
from curbline.workflows.shift_reports import find_open_shift_response

LOCK_STATE_VERSION = (
    select(Driver.state_version).where(Driver.id == bindparam("driver_id")).with_for_update(read=True)
)


async def get_driver_state(session: AsyncSession, driver_id: str, now: datetime) -> DriverState:
    # The share lock excludes writers, so every query below describes this one version.
    state_version = await session.scalar(LOCK_STATE_VERSION, {"driver_id": driver_id})
    shift = await find_open_shift_response(session, driver_id)
    open_offer = await find_open_offer(session, driver_id) if shift else None
    open_trip = open_offer and build_trip_response(open_offer, now)
    last_ended_offer = await find_last_ended_offer(session, driver_id)
    scheduled_trips = await list_scheduled_trips(session, driver_id, now)
    return DriverState(
        state_version=state_version,
        server_time=now,
        shift=shift,
        offer=open_trip if open_trip and open_trip.status == "offered" else None,
        active_trip=open_trip if open_trip and open_trip.status in ACTIVE_STATUSES else None,
        last_ended_trip=last_ended_offer and build_trip_response(last_ended_offer, now),
        scheduled_trips=[build_trip_details(trip) for trip in scheduled_trips],
    )
