from typing import Annotated

from fastapi import APIRouter, Query

from curbline.api.dependencies import AccessClaims, Context
from curbline.auth.service import validate_auth_session
from curbline.core.database import open_read_session
from curbline.core.pagination import Page
from curbline.core.schemas import Identifier
from curbline.messages.schemas import MessageQuery, MessageResponse
from curbline.messages.service import list_messages
from curbline.trips.offers import get_driver_offer

router = APIRouter()


@router.get("/trips/{trip_id}/messages")
async def list_own_messages(
    trip_id: Identifier, query: Annotated[MessageQuery, Query()], claims: AccessClaims, context: Context
) -> Page[MessageResponse]:
    """The oldest comes first. `offerId` defaults to this driver's latest offer of the trip."""
    # Every phone calls this route when the fleet reconnects.
    async with open_read_session(context.session_factory) as session:
        await validate_auth_session(session, claims)
        offer = await get_driver_offer(session, claims.driver_id, trip_id, query.offer_id)
        return await list_messages(session, trip_id, offer.id, query)
