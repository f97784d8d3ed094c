from collections.abc import Sequence
from datetime import datetime

from curbline.trips.billing import find_billable_offer
from curbline.trips.dispatch_schemas import DispatchTripResponse, OfferResponse
from curbline.trips.expiry import get_offer_status, is_offer_overdue
from curbline.trips.models import CURRENT_STATUSES, Offer, Trip
from curbline.trips.rules import TripStatus
from curbline.trips.schemas import Place, TripDetails, TripEventResponse, TripResponse


def build_trip_details(trip: Trip) -> TripDetails:
    pickup = Place(address=trip.pickup_address, lat=trip.pickup_lat, lng=trip.pickup_lng)
    dropoff = Place(address=trip.dropoff_address, lat=trip.dropoff_lat, lng=trip.dropoff_lng)
    return TripDetails.model_validate(vars(trip) | {"pickup": pickup, "dropoff": dropoff})


def build_event_responses(offer: Offer) -> list[TripEventResponse]:
    return [
        TripEventResponse.model_validate(vars(event) | {"trip_id": offer.trip_id}) for event in offer.events
    ]


def build_offer_response(offer: Offer, now: datetime) -> OfferResponse:
    response = OfferResponse.model_validate(offer)
    if is_offer_overdue(offer, now):
        response.status = "expired"
        response.ended_at = offer.expires_at
    return response


def build_trip_response(offer: Offer, now: datetime) -> TripResponse:
    offer_response = build_offer_response(offer, now)
    status = offer_response.status
    snapshot = offer.trip_snapshot
    details = TripDetails.model_validate(snapshot) if snapshot else build_trip_details(offer.trip)
    if status in ("declined", "expired"):
        details.passenger_first_name = ""
        details.notes = ""
    return TripResponse(
        **dict(details),
        offer_id=offer.id,
        shift_id=offer.shift_id,
        status=status,
        offered_at=offer.offered_at,
        offer_expires_at=offer.expires_at,
        decline_reason=offer.end_reason if status == "declined" else None,
        cancel_reason=offer.end_reason if status in ("cancelled", "unassigned") else None,
        ended_at=offer_response.ended_at,
        ended_by=offer.ended_by,
        events=build_event_responses(offer),
        wait_minutes=offer_response.wait_minutes,
        distance_m=offer.distance_m,
        signature_status=offer.signature_status,
    )


def get_trip_status(trip: Trip, current_offer: Offer | None) -> TripStatus:
    if trip.cancelled_at is not None:
        return "cancelled"
    return current_offer.status if current_offer else "unassigned"


def get_scheduled_driver_id(trip: Trip, current_offer: Offer | None) -> str | None:
    if current_offer is not None and current_offer.is_scheduled:
        return current_offer.driver_id
    return trip.scheduled_driver_id


def build_dispatch_trip_response(
    trip: Trip, offers: Sequence[Offer], pickup_eta_at: datetime | None, now: datetime
) -> DispatchTripResponse:
    current_offer = next(
        (offer for offer in offers if get_offer_status(offer, now) in CURRENT_STATUSES), None
    )
    # A finished trip reports the same work as its row in the trip log.
    reported_offer = find_billable_offer(offers) if trip.is_finished else current_offer
    return DispatchTripResponse(
        **dict(build_trip_details(trip)),
        region_code=trip.region_code,
        status=get_trip_status(trip, current_offer),
        scheduled_driver_id=get_scheduled_driver_id(trip, current_offer),
        cancel_reason=current_offer.end_reason if current_offer else trip.cancel_reason,
        offers=[build_offer_response(offer, now) for offer in offers],
        events=[event for offer in offers for event in build_event_responses(offer)],
        wait_minutes=reported_offer.wait_minutes if reported_offer else 0,
        needs_review=any(offer.needs_review for offer in offers),
        pickup_eta_at=pickup_eta_at,
        driver_id=reported_offer and reported_offer.driver_id,
        vehicle_id=reported_offer and reported_offer.vehicle_id,
        distance_m=reported_offer and reported_offer.distance_m,
        signature_status=reported_offer and reported_offer.signature_status,
    )
