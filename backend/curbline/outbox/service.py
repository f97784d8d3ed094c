from collections.abc import Mapping
from datetime import datetime

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.outbox.models import OutboxItem
from curbline.outbox.schemas import Mail


def enqueue_webhook(
    session: AsyncSession, event_type: str, data: Mapping[str, object], now: datetime
) -> None:
    session.add(
        OutboxItem(
            kind="webhook",
            driver_id=data.get("driverId"),
            payload=to_jsonable_python({"type": event_type, "timestamp": now, "data": data}),
            created_at=now,
            next_attempt_at=now,
        )
    )


def enqueue_mail(
    session: AsyncSession, driver_id: str, mail: Mail, now: datetime, *, expires_at: datetime | None = None
) -> None:
    session.add(
        OutboxItem(
            kind="mail",
            driver_id=driver_id,
            payload=mail.model_dump(),
            created_at=now,
            next_attempt_at=now,
            expires_at=expires_at,
        )
    )
