from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.clock import is_future_dated
from curbline.core.errors import IdConflictError
from curbline.trips.models import Offer, TripEvent
from curbline.trips.rules import EventType
from curbline.trips.schemas import AcceptRequest


async def is_event_stored(session: AsyncSession, offer: Offer, event_id: UUID) -> bool:
    event = await session.get(TripEvent, event_id)
    if event is not None and event.offer_id != offer.id:
        raise IdConflictError("Trip event", event_id)
    return event is not None


def append_event(
    offer: Offer, event_type: EventType, request: AcceptRequest, now: datetime, reason: str | None = None
) -> None:
    offer.events.append(
        TripEvent(
            id=request.id,
            type=event_type,
            at=request.at,
            received_at=now,
            lat=request.lat,
            lng=request.lng,
            reason=reason,
        )
    )
    if is_future_dated(request.at, now):
        offer.needs_review = True
