from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, lock_row
from curbline.core.errors import ConflictError, IdConflictError
from curbline.drivers.models import Actor, Driver
from curbline.drivers.service import lock_active_driver
from curbline.locations.service import delete_fixes_after_shift
from curbline.locations.tracking import create_tracking_state, delete_tracking_state
from curbline.shifts.models import Shift
from curbline.shifts.schemas import ShiftStartRequest
from curbline.shifts.service import close_shift, get_driver_shift, open_shift
from curbline.trips.offers import end_offer, expire_if_overdue, find_open_offer
from curbline.trips.rules import ACTIVE_STATUSES, TripStatus


async def start_shift(
    session: AsyncSession, driver_id: str, request: ShiftStartRequest, now: datetime
) -> None:
    await lock_active_driver(session, driver_id)
    if stored_shift := await session.get(Shift, request.id):
        if stored_shift.driver_id != driver_id:
            raise IdConflictError("Shift", request.id)
        return
    shift = await open_shift(session, driver_id, request, now)
    create_tracking_state(session, driver_id, shift.id, now)


async def end_shift(
    session: AsyncSession, shift: Shift, ended_at: datetime, now: datetime, *, ended_by: Actor
) -> None:
    """End an open offer and close `shift`, unless it has ended. Requires the driver's row lock."""
    if shift.ended_at is not None:
        return
    offer = await expire_if_overdue(session, await find_open_offer(session, shift.driver_id), now)
    if offer is not None:
        if offer.status in ACTIVE_STATUSES:
            raise ConflictError("trip-in-progress", f"Trip '{offer.trip_id}' has status '{offer.status}'")
        status: TripStatus = "declined" if ended_by == "driver" else "expired"
        await end_offer(session, offer, status, now, ended_by=ended_by, reason="shift_ending")
    await close_shift(session, shift, ended_at, now, ended_by=ended_by)
    await delete_tracking_state(session, shift.driver_id)
    await delete_fixes_after_shift(session, shift)


async def end_shift_as_driver(
    session: AsyncSession, driver_id: str, shift_id: UUID, ended_at: datetime, now: datetime
) -> None:
    await lock_active_driver(session, driver_id)
    shift = await get_driver_shift(session, driver_id, shift_id)
    if shift.ended_at is None:
        await end_shift(session, shift, ended_at, now, ended_by="driver")
    elif shift.ended_by == "dispatch" and ended_at < shift.ended_at:
        # The driver had already gone offline, out of coverage.
        await close_shift(session, shift, ended_at, now, ended_by="driver")
        await delete_fixes_after_shift(session, shift)


async def end_shift_as_dispatch(session: AsyncSession, shift_id: UUID, now: datetime) -> Shift:
    shift = await get_row(session, Shift, shift_id)
    await lock_row(session, Driver, shift.driver_id)
    await session.refresh(shift)
    await end_shift(session, shift, now, now, ended_by="dispatch")
    return shift
