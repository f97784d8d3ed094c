from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.locations.models import TrackingState, TrackingStatus

TRACKING_TIMEOUT = timedelta(minutes=3)


def create_tracking_state(session: AsyncSession, driver_id: str, shift_id: UUID, now: datetime) -> None:
    session.add(TrackingState(driver_id=driver_id, shift_id=shift_id, created_at=now, last_contact_at=now))


async def delete_tracking_state(session: AsyncSession, driver_id: str) -> None:
    await session.execute(delete(TrackingState).where(TrackingState.driver_id == driver_id))


def build_tracking_status_expression(now: datetime) -> ColumnElement[TrackingStatus]:
    """Evaluates to NULL for an outer-joined driver who is off shift."""
    cutoff = now - TRACKING_TIMEOUT
    return case(
        (TrackingState.last_contact_at <= cutoff, "stale"),
        (func.coalesce(TrackingState.last_fix_at, TrackingState.created_at) <= cutoff, "degraded"),
        else_=TrackingState.reported_status,
    )
