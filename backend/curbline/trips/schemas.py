"""A trip as its driver sees and changes it."""

from datetime import datetime
from typing import Literal, Self, get_args
from uuid import UUID

from pydantic import model_validator

from curbline.core.schemas import (
    ApiModel,
    Description,
    Identifier,
    Latitude,
    Longitude,
    StrictModel,
    Timestamp,
)
from curbline.drivers.models import Actor
from curbline.trips.models import MobilityType, ServiceType, SignatureStatus
from curbline.trips.rules import EventType, TripStatus

DeclineReason = Literal[
    "pickup_too_far", "vehicle_unsuitable", "vehicle_fault", "shift_ending", "safety_concern", "other"
]
CancelReason = Literal[
    "passenger_cancelled", "address_not_found", "passenger_unwell", "safety_concern", "other"
]

REASONS_BY_EVENT_TYPE = {"cancelled": get_args(CancelReason), "unassigned": get_args(DeclineReason)}


class Place(StrictModel):
    address: Description
    lat: Latitude
    lng: Longitude

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        """A failed address lookup often yields 0/0, and the driver navigates by coordinates only."""
        if (self.lat, self.lng) == (0, 0):
            raise ValueError("lat and lng must not both be 0")
        return self


class OfferWrite(ApiModel):
    id: UUID
    offer_id: Identifier
    at: Timestamp


class DeclineRequest(OfferWrite):
    reason: DeclineReason


class AcceptRequest(OfferWrite):
    lat: Latitude | None = None
    lng: Longitude | None = None


class TripEventRequest(AcceptRequest):
    type: Literal[
        "arrived", "on_board", "wait_start", "wait_stop", "completed", "no_show", "cancelled", "unassigned"
    ]
    reason: Literal[DeclineReason, CancelReason] | None = None
    signature_status: SignatureStatus | None = None

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        allowed_reasons = REASONS_BY_EVENT_TYPE.get(self.type)
        if allowed_reasons and self.reason not in allowed_reasons:
            raise ValueError(f"reason must be one of {', '.join(allowed_reasons)} for type '{self.type}'")
        return self


class TripEventResponse(ApiModel):
    id: UUID
    trip_id: str
    offer_id: str
    type: EventType
    at: datetime
    received_at: datetime
    lat: float | None
    lng: float | None
    reason: str | None


class TripDetails(ApiModel):
    id: str
    external_reference: str | None
    service_type: ServiceType
    pickup: Place
    dropoff: Place
    scheduled_pickup_at: datetime
    appointment_at: datetime | None
    passenger_first_name: str
    passenger_count: int
    mobility_type: MobilityType
    notes: str
    requires_wait: bool
    requires_signature: bool
    no_show_wait_minutes: int


class TripResponse(TripDetails):
    offer_id: str
    shift_id: UUID
    status: TripStatus
    offered_at: datetime
    offer_expires_at: datetime
    decline_reason: str | None
    cancel_reason: str | None
    ended_at: datetime | None
    ended_by: Actor | None
    events: list[TripEventResponse]
    wait_minutes: int
    distance_m: int | None
    signature_status: SignatureStatus | None
