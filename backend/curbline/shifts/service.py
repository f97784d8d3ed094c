from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.clock import is_future_dated
from curbline.core.database import get_row
from curbline.core.errors import ConflictError, NotFoundError
from curbline.drivers.models import Actor
from curbline.drivers.service import increment_state_version
from curbline.outbox.service import enqueue_webhook
from curbline.shifts.models import Shift
from curbline.shifts.schemas import ShiftStartRequest

OPEN_SHIFT_FILTER = and_(Shift.driver_id == bindparam("driver_id"), Shift.ended_at.is_(None))
SELECT_OPEN_SHIFT = select(Shift).where(OPEN_SHIFT_FILTER)


async def find_open_shift(session: AsyncSession, driver_id: str) -> Shift | None:
    return await session.scalar(SELECT_OPEN_SHIFT, {"driver_id": driver_id})


async def get_driver_shift(session: AsyncSession, driver_id: str, shift_id: UUID) -> Shift:
    shift = await get_row(session, Shift, shift_id)
    if shift.driver_id != driver_id:
        raise NotFoundError("Shift", shift_id)
    return shift


async def open_shift(
    session: AsyncSession, driver_id: str, request: ShiftStartRequest, now: datetime
) -> Shift:
    if current_shift := await find_open_shift(session, driver_id):
        raise ConflictError("shift-already-open", f"Shift '{current_shift.id}' is still open")
    started_at = now if is_future_dated(request.started_at, now) else request.started_at
    shift = Shift(id=request.id, driver_id=driver_id, started_at=started_at, ended_at=None)
    session.add(shift)
    await publish_shift_change(session, shift, "shift.started", now)
    return shift


async def close_shift(
    session: AsyncSession, shift: Shift, ended_at: datetime, now: datetime, *, ended_by: Actor
) -> None:
    shift.ended_at = max(now if is_future_dated(ended_at, now) else ended_at, shift.started_at)
    shift.ended_by = ended_by
    await publish_shift_change(session, shift, "shift.ended", now)


async def publish_shift_change(session: AsyncSession, shift: Shift, webhook_type: str, now: datetime) -> None:
    await increment_state_version(session, shift.driver_id)
    data = {
        "shiftId": shift.id,
        "driverId": shift.driver_id,
        "startedAt": shift.started_at,
        "endedAt": shift.ended_at,
    }
    enqueue_webhook(session, webhook_type, data, now)
