from typing import Annotated

from fastapi import APIRouter, Query

from curbline.api.dependencies import Now, Session
from curbline.api.errors import describe_errors
from curbline.core.database import get_row
from curbline.core.pagination import Page, fetch_page
from curbline.core.schemas import Identifier
from curbline.trips.billing import clear_review_flags
from curbline.trips.dispatch_schemas import (
    DispatchTripResponse,
    OfferCreate,
    OfferResponse,
    ReasonRequest,
    TripCreate,
    TripQuery,
    TripUpdate,
)
from curbline.trips.models import Trip
from curbline.trips.responses import build_offer_response
from curbline.trips.service import build_trip_list_statement
from curbline.workflows import dispatch_trips, nearest_drivers, offers
from curbline.workflows.schemas import NearestDriverQuery, NearestDriverResponse
from curbline.workflows.trip_reports import load_dispatch_trip, load_dispatch_trips

ELIGIBILITY_CODES = "driver-unavailable, region-mismatch, vehicle-unsuitable"
ASSIGNMENT_CODES = f"trip-finished, trip-already-assigned, {ELIGIBILITY_CODES}"

router = APIRouter(prefix="/trips")


@router.post("", responses=describe_errors({409: f"id-conflict, {ELIGIBILITY_CODES}"}))
async def create_trip(body: TripCreate, session: Session, now: Now) -> DispatchTripResponse:
    return await load_dispatch_trip(session, await dispatch_trips.create_trip(session, body), now)


@router.get("")
async def list_trips(
    query: Annotated[TripQuery, Query()], session: Session, now: Now
) -> Page[DispatchTripResponse]:
    """The latest scheduled pickup comes first."""
    statement = build_trip_list_statement(query, now)
    trips, next_cursor = await fetch_page(
        session, statement, [Trip.scheduled_pickup_at, Trip.id], query, descending=True
    )
    return Page(items=await load_dispatch_trips(session, trips, now), next_cursor=next_cursor)


@router.get("/{trip_id}")
async def get_trip(trip_id: Identifier, session: Session, now: Now) -> DispatchTripResponse:
    return await load_dispatch_trip(session, await get_row(session, Trip, trip_id), now)


@router.patch("/{trip_id}", responses=describe_errors({409: ASSIGNMENT_CODES}))
async def update_trip(
    trip_id: Identifier, body: TripUpdate, session: Session, now: Now
) -> DispatchTripResponse:
    return await load_dispatch_trip(
        session, await dispatch_trips.update_trip(session, trip_id, body, now), now
    )


@router.get("/{trip_id}/nearest-drivers")
async def list_nearest_drivers(
    trip_id: Identifier, query: Annotated[NearestDriverQuery, Query()], session: Session, now: Now
) -> Page[NearestDriverResponse]:
    """Has one page, because the order changes as vehicles move."""
    trip = await get_row(session, Trip, trip_id)
    drivers = await nearest_drivers.list_nearest_drivers(session, trip, now, limit=query.limit)
    return Page(items=drivers, next_cursor=None)


@router.post(
    "/{trip_id}/offers",
    responses=describe_errors({409: f"id-conflict, no-driver-available, {ASSIGNMENT_CODES}"}),
)
async def create_offer(trip_id: Identifier, body: OfferCreate, session: Session, now: Now) -> OfferResponse:
    return build_offer_response(await offers.create_offer(session, trip_id, body, now), now)


@router.post("/{trip_id}/cancel", responses=describe_errors({409: "trip-finished"}))
async def cancel_trip(
    trip_id: Identifier, body: ReasonRequest, session: Session, now: Now
) -> DispatchTripResponse:
    trip = await dispatch_trips.release_trip(session, trip_id, "cancelled", body.reason, now)
    return await load_dispatch_trip(session, trip, now)


@router.post("/{trip_id}/unassign", responses=describe_errors({409: "trip-finished"}))
async def unassign_trip(
    trip_id: Identifier, body: ReasonRequest, session: Session, now: Now
) -> DispatchTripResponse:
    trip = await dispatch_trips.release_trip(session, trip_id, "unassigned", body.reason, now)
    return await load_dispatch_trip(session, trip, now)


@router.post("/{trip_id}/review")
async def review_trip(trip_id: Identifier, session: Session, now: Now) -> DispatchTripResponse:
    """Clear `needsReview`. An event that arrives later can set it again."""
    return await load_dispatch_trip(session, await clear_review_flags(session, trip_id), now)
