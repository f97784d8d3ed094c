from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, delete, func, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from curbline.locations.models import HeartbeatStatus, TrackingState, TrackingStatus

TRACKING_TIMEOUT = timedelta(minutes=3)

RECORD_HEARTBEAT = (
    update(TrackingState)
    .where(TrackingState.driver_id == bindparam("sender_id"))
    .values(reported_status=bindparam("status"), last_contact_at=bindparam("now"))
)


def create_tracking_state(session: AsyncSession, driver_id: str, shift_id: UUID, now: datetime) -> None:
    session.add(TrackingState(driver_id=driver_id, shift_id=shift_id, created_at=now, last_contact_at=now))


async def delete_tracking_state(session: AsyncSession, driver_id: str) -> None:
    await session.execute(delete(TrackingState).where(TrackingState.driver_id == driver_id))


async def record_heartbeat(
    connection: AsyncConnection, driver_id: str, status: HeartbeatStatus, now: datetime
) -> None:
    """Records nothing off shift, when the driver has no tracking state."""
    await connection.execute(RECORD_HEARTBEAT, {"sender_id": driver_id, "status": status, "now": now})


def build_tracking_status_expression(now: datetime) -> ColumnElement[TrackingStatus]:
    """Evaluates to NULL for an outer-joined driver who is off shift."""
    cutoff = now - TRACKING_TIMEOUT
    return case(
        (TrackingState.last_contact_at <= cutoff, "stale"),
        (func.coalesce(TrackingState.last_fix_at, TrackingState.created_at) <= cutoff, "degraded"),
        else_=TrackingState.reported_status,
    )
