from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, has_column_values, insert_if_absent
from curbline.core.errors import IdConflictError
from curbline.core.pagination import Page, PageQuery, fetch_page
from curbline.messages.models import Message
from curbline.messages.schemas import MessageResponse
from curbline.outbox.notifications import notify_driver
from curbline.trips.models import Offer


def build_message_response(message: Message) -> MessageResponse:
    state = "sent" if message.delivered_at is None else "delivered"
    return MessageResponse.model_validate(vars(message) | {"state": state})


async def find_replayed_message(session: AsyncSession, values: Mapping[str, Any]) -> Message | None:
    """Return the stored message with the id in `values`, or raise if its other columns differ."""
    message = await session.get(Message, values["id"])
    if message is not None and not has_column_values(message, values):
        raise IdConflictError("Message", message.id)
    return message


async def store_message(
    session: AsyncSession, offer: Offer, values: Mapping[str, Any], now: datetime
) -> Message:
    """Requires the trip's row lock."""
    server_values = {
        "offer_id": offer.id,
        "received_at": now,
        "is_relayed": values["channel"] == "dispatch" or offer.ended_at is None,
    }
    # The trip's lock does not exclude a message with the same id on another trip.
    if not await insert_if_absent(session, Message, {**values, **server_values}):
        raise IdConflictError("Message", values["id"])
    await notify_driver(session, offer.driver_id, "message:new", str(values["id"]))
    return await get_row(session, Message, values["id"])


async def list_messages(
    session: AsyncSession, trip_id: str, offer_id: str | None, page: PageQuery
) -> Page[MessageResponse]:
    """Return one offer's thread, or every thread of the trip when `offer_id` is None."""
    statement = select(Message).where(Message.trip_id == trip_id)
    if offer_id is not None:
        statement = statement.where(Message.offer_id == offer_id)
    messages, next_cursor = await fetch_page(
        session, statement, [Message.sent_at, Message.sequence_number], page
    )
    return Page(items=[build_message_response(message) for message in messages], next_cursor=next_cursor)
