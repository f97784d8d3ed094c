from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import DriverId, Now, Pagination, Session
from curbline.api.errors import describe_errors
from curbline.core.pagination import Page, fetch_page
from curbline.shifts.schemas import ShiftEndRequest, ShiftQuery, ShiftResponse, ShiftStartRequest
from curbline.shifts.service import get_driver_shift
from curbline.trips.models import Offer
from curbline.trips.responses import build_trip_response
from curbline.trips.schemas import TripResponse
from curbline.workflows.driver_state import get_driver_state
from curbline.workflows.schemas import DriverState
from curbline.workflows.shift_reports import list_shifts
from curbline.workflows.shifts import end_shift_as_driver, start_shift

router = APIRouter(prefix="/shifts")


@router.post("", responses=describe_errors({409: "shift-already-open, id-conflict"}))
async def start_own_shift(
    body: ShiftStartRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverState:
    await start_shift(session, driver_id, body, now)
    return await get_driver_state(session, driver_id, now)


@router.post("/{shift_id}/end", responses=describe_errors({409: "trip-in-progress"}))
async def end_own_shift(
    shift_id: UUID, body: ShiftEndRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverState:
    await end_shift_as_driver(session, driver_id, shift_id, body.ended_at, now)
    return await get_driver_state(session, driver_id, now)


@router.get("")
async def list_own_shifts(page: Pagination, driver_id: DriverId, session: Session) -> Page[ShiftResponse]:
    return await list_shifts(session, ShiftQuery(**dict(page), driver_id=driver_id))


@router.get("/{shift_id}/trips")
async def list_shift_trips(
    shift_id: UUID, page: Pagination, driver_id: DriverId, session: Session, now: Now
) -> Page[TripResponse]:
    shift = await get_driver_shift(session, driver_id, shift_id)
    statement = select(Offer).where(Offer.shift_id == shift.id)
    offers, next_cursor = await fetch_page(session, statement, [Offer.sequence_number], page)
    return Page(items=[build_trip_response(offer, now) for offer in offers], next_cursor=next_cursor)
