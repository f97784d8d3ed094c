from datetime import datetime

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import open_transaction
from curbline.jobs.context import JobContext
from curbline.locations.models import TrackingState
from curbline.locations.tracking import build_tracking_status_expression
from curbline.outbox.service import enqueue_webhook

# The API's location uploads wait for the tracking states that a batch locks, so a batch is small, and
# PostgreSQL ends it if the worker freezes.
BATCH_SIZE = 100
SET_IDLE_TIMEOUT = text("SET LOCAL idle_in_transaction_session_timeout = '3s'")


async def announce_tracking_batch(session: AsyncSession, now: datetime) -> int:
    """Return the number of changes announced."""
    await session.execute(SET_IDLE_TIMEOUT)
    current_status = build_tracking_status_expression(now)
    statement = (
        select(TrackingState, current_status)
        .where(TrackingState.announced_status != current_status)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    changes = (await session.execute(statement)).all()
    for state, status in changes:
        data = {
            "driverId": state.driver_id,
            "shiftId": state.shift_id,
            "trackingStatus": status,
            "previousTrackingStatus": state.announced_status,
            "lastContactAt": state.last_contact_at,
        }
        enqueue_webhook(session, "driver.tracking_status_changed", data, now)
        state.announced_status = status
    return len(changes)


async def announce_tracking_changes(context: JobContext) -> None:
    change_count = BATCH_SIZE
    while change_count == BATCH_SIZE:
        async with open_transaction(context.session_factory) as session:
            change_count = await announce_tracking_batch(session, context.clock())
