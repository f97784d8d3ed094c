from typing import Annotated

from fastapi import APIRouter, Query

from curbline.api.dependencies import DriverId, Session
from curbline.core.pagination import Page
from curbline.core.schemas import Identifier
from curbline.messages.schemas import MessageQuery, MessageResponse
from curbline.messages.service import list_messages
from curbline.trips.offers import get_driver_offer

router = APIRouter()


@router.get("/trips/{trip_id}/messages")
async def list_own_messages(
    trip_id: Identifier, query: Annotated[MessageQuery, Query()], driver_id: DriverId, session: Session
) -> Page[MessageResponse]:
    """The oldest comes first. `offerId` defaults to this driver's latest offer of the trip."""
    offer = await get_driver_offer(session, driver_id, trip_id, query.offer_id)
    return await list_messages(session, trip_id, offer.id, query)
