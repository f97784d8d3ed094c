from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from curbline.api.dependencies import Now, Session
from curbline.api.errors import describe_errors
from curbline.core.database import get_row
from curbline.core.pagination import Page
from curbline.core.schemas import Identifier
from curbline.messages.schemas import DispatchMessageCreate, MessageQuery, MessageResponse
from curbline.messages.service import build_message_response, list_messages
from curbline.trips.models import Trip
from curbline.workflows.messages import record_delivery_receipt, send_dispatch_message

router = APIRouter()


@router.post(
    "/trips/{trip_id}/messages",
    responses=describe_errors({409: "id-conflict, trip-not-accepted, thread-read-only, driver-erased"}),
)
async def create_message(
    trip_id: Identifier, body: DispatchMessageCreate, session: Session, now: Now
) -> MessageResponse:
    return build_message_response(await send_dispatch_message(session, trip_id, body, now))


@router.get("/trips/{trip_id}/messages")
async def list_trip_messages(
    trip_id: Identifier, query: Annotated[MessageQuery, Query()], session: Session
) -> Page[MessageResponse]:
    """The oldest comes first. Without `offerId` the list has the threads of all the trip's drivers."""
    await get_row(session, Trip, trip_id)
    return await list_messages(session, trip_id, query.offer_id, query)


@router.post(
    "/messages/{message_id}/delivery-receipt", responses=describe_errors({409: "message-not-relayed"})
)
async def create_delivery_receipt(message_id: UUID, session: Session, now: Now) -> MessageResponse:
    return build_message_response(await record_delivery_receipt(session, message_id, now))
