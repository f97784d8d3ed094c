from collections.abc import Mapping
from datetime import datetime

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.outbox.models import OutboxItem


def enqueue_webhook(
    session: AsyncSession, event_type: str, data: Mapping[str, object], now: datetime
) -> None:
    payload = to_jsonable_python({"type": event_type, "timestamp": now, "data": data})
    session.add(OutboxItem(kind="webhook", payload=payload, created_at=now, next_attempt_at=now))
