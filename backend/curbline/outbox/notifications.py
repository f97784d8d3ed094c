from typing import Literal

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

NOTIFICATION_CHANNEL = "curbline_socket_events"

NotificationEvent = Literal["trip:offer", "trip:update", "message:new", "account:inactive", "session:revoked"]


class SocketNotification(BaseModel):
    """`resource_id` names the offer, message or auth session that the listener loads or disconnects."""

    event: NotificationEvent
    driver_id: str
    resource_id: str | None


async def notify_driver(
    session: AsyncSession, driver_id: str, event: NotificationEvent, resource_id: str | None = None
) -> None:
    """Notify every API process when the transaction commits. A rollback notifies none."""
    notification = SocketNotification(event=event, driver_id=driver_id, resource_id=resource_id)
    await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, notification.model_dump_json())))
