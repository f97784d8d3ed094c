"""Message writes. Each takes its locks, then recognizes a replay, then validates."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, lock_row
from curbline.core.errors import ConflictError, NotFoundError
from curbline.messages.models import Message
from curbline.messages.schemas import DispatchMessageCreate, DriverMessageCreate
from curbline.messages.service import build_message_response, find_replayed_message, store_message
from curbline.outbox.notifications import notify_driver
from curbline.outbox.service import enqueue_webhook
from curbline.trips.models import Offer, Trip
from curbline.trips.offers import find_current_offer, find_trip_offer
from curbline.workflows.accounts import lock_unerased_driver
from curbline.workflows.driver_trips import lock_driver_offer


class ThreadReadOnlyError(ConflictError):
    def __init__(self, ended_at: datetime) -> None:
        super().__init__("thread-read-only", f"Channel 'passenger' is read-only after {ended_at.isoformat()}")


async def send_driver_message(
    session: AsyncSession, driver_id: str, request: DriverMessageCreate, now: datetime
) -> Message:
    offer = await lock_driver_offer(session, driver_id, request.trip_id, request.offer_id)
    values = request.model_dump() | {"sender": "driver"}
    if message := await find_replayed_message(session, values):
        return message
    if offer.accepted_at is None:
        raise NotFoundError("Accepted offer", offer.id)
    if request.channel == "passenger" and offer.ended_at is not None and request.sent_at > offer.ended_at:
        raise ThreadReadOnlyError(offer.ended_at)

    message = await store_message(session, offer, values, now)
    if message.is_relayed:
        data = build_message_response(message).model_dump(by_alias=True)
        data |= {"driverId": driver_id, "externalReference": offer.trip.external_reference}
        enqueue_webhook(session, "message.created", data, now)
    return message


async def get_recipient_offer(session: AsyncSession, trip_id: str, offer_id: str | None) -> Offer:
    if offer_id is None:
        offer = await find_current_offer(session, trip_id)
    else:
        offer = await find_trip_offer(session, trip_id, offer_id)
        if offer is None:
            raise NotFoundError("Offer", offer_id)
    if offer is None or offer.accepted_at is None:
        raise ConflictError("trip-not-accepted", f"Trip '{trip_id}' has no accepted offer to send to")
    return offer


async def lock_recipient_offer(session: AsyncSession, trip_id: str, offer_id: str | None) -> Offer:
    """Requires the trip's row lock."""
    offer = await get_recipient_offer(session, trip_id, offer_id)
    await lock_unerased_driver(session, offer.driver_id)
    # A deactivation can have ended the offer before its driver was locked.
    return await get_recipient_offer(session, trip_id, offer_id)


async def send_dispatch_message(
    session: AsyncSession, trip_id: str, request: DispatchMessageCreate, now: datetime
) -> Message:
    await lock_row(session, Trip, trip_id)
    values = request.model_dump(exclude_none=True) | {"trip_id": trip_id, "sender": request.channel}
    if message := await find_replayed_message(session, values):
        return message
    offer = await lock_recipient_offer(session, trip_id, request.offer_id)
    if request.channel == "passenger" and offer.ended_at is not None:
        raise ThreadReadOnlyError(offer.ended_at)
    return await store_message(session, offer, values | {"sent_at": now}, now)


async def record_delivery_receipt(session: AsyncSession, message_id: UUID, now: datetime) -> Message:
    message = await lock_row(session, Message, message_id)
    if not message.is_relayed:
        raise ConflictError("message-not-relayed", f"Message '{message_id}' arrived after its trip ended")
    if message.delivered_at is None:
        message.delivered_at = now
        offer = await get_row(session, Offer, message.offer_id)
        await notify_driver(session, offer.driver_id, "message:new", str(message.id))
    return message
