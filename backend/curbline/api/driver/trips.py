from typing import Annotated

from fastapi import APIRouter, Query

from curbline.api.dependencies import DriverId, Now, Session
from curbline.api.errors import describe_errors
from curbline.core.schemas import Identifier
from curbline.trips.offers import get_driver_offer
from curbline.trips.responses import build_trip_response
from curbline.trips.schemas import AcceptRequest, DeclineRequest, TripEventRequest, TripResponse
from curbline.workflows.driver_state import get_driver_state
from curbline.workflows.driver_trips import accept_offer, decline_offer, record_trip_event
from curbline.workflows.schemas import DriverState

router = APIRouter(prefix="/trips/{trip_id}")


@router.get("")
async def get_own_trip(
    trip_id: Identifier,
    driver_id: DriverId,
    session: Session,
    now: Now,
    offer_id: Annotated[Identifier | None, Query(alias="offerId")] = None,
) -> TripResponse:
    return build_trip_response(await get_driver_offer(session, driver_id, trip_id, offer_id), now)


@router.post(
    "/accept",
    responses=describe_errors({409: "offer-expired, offer-withdrawn, invalid-transition, id-conflict"}),
)
async def accept_trip(
    trip_id: Identifier, body: AcceptRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverState:
    await accept_offer(session, driver_id, trip_id, body, now)
    return await get_driver_state(session, driver_id, now)


@router.post("/decline", responses=describe_errors({409: "invalid-transition"}))
async def decline_trip(
    trip_id: Identifier, body: DeclineRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverState:
    await decline_offer(session, driver_id, trip_id, body, now)
    return await get_driver_state(session, driver_id, now)


@router.post(
    "/events", responses=describe_errors({409: "invalid-transition, no-show-too-early, id-conflict"})
)
async def create_trip_event(
    trip_id: Identifier, body: TripEventRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverState:
    await record_trip_event(session, driver_id, trip_id, body, now)
    return await get_driver_state(session, driver_id, now)
