from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from curbline.auth.driver_statements import build_driver_statement, execute_driver_statement
from curbline.auth.service import Principal
from curbline.locations.models import AppState, HeartbeatStatus, TrackingState, TrackingStatus

TRACKING_TIMEOUT = timedelta(minutes=3)

# Both record nothing off shift, when the driver has no tracking state.
RECORD_HEARTBEAT = build_driver_statement("""
    tracked AS (
        UPDATE tracking_states SET reported_status = :status, last_contact_at = :now
        FROM driver WHERE driver_id = driver.id
    )
    SELECT state_version FROM driver
""")
RECORD_APP_STATE = build_driver_statement("""
    tracked AS (UPDATE tracking_states SET app_state = :app_state FROM driver WHERE driver_id = driver.id)
    SELECT state_version FROM driver
""")


def create_tracking_state(session: AsyncSession, driver_id: str, shift_id: UUID, now: datetime) -> None:
    session.add(TrackingState(driver_id=driver_id, shift_id=shift_id, created_at=now, last_contact_at=now))


async def delete_tracking_state(session: AsyncSession, driver_id: str) -> None:
    await session.execute(delete(TrackingState).where(TrackingState.driver_id == driver_id))


async def record_heartbeat(
    engine: AsyncEngine, principal: Principal, status: HeartbeatStatus, now: datetime
) -> int:
    """Return the driver's state version."""
    row = await execute_driver_statement(engine, principal, RECORD_HEARTBEAT, status=status, now=now)
    return int(row.state_version)


async def record_app_state(engine: AsyncEngine, principal: Principal, app_state: AppState) -> int:
    """Return the driver's state version."""
    row = await execute_driver_statement(engine, principal, RECORD_APP_STATE, app_state=app_state)
    return int(row.state_version)


def build_tracking_status_expression(now: datetime) -> ColumnElement[TrackingStatus]:
    """Evaluates to NULL for an outer-joined driver who is off shift."""
    cutoff = now - TRACKING_TIMEOUT
    return case(
        (TrackingState.last_contact_at <= cutoff, "stale"),
        (func.coalesce(TrackingState.last_fix_at, TrackingState.created_at) <= cutoff, "degraded"),
        else_=TrackingState.reported_status,
    )
