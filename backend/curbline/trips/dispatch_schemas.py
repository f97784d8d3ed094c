"""A trip as dispatch sees and changes it."""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, BeforeValidator, Field, StringConstraints

from curbline.core.pagination import PageQuery
from curbline.core.schemas import (
    ApiModel,
    Description,
    Identifier,
    Label,
    NotBoolean,
    QueryTimestamp,
    StrictModel,
    Text,
    Timestamp,
    ToLowerCase,
)
from curbline.drivers.models import Actor, RegionCode
from curbline.drivers.schemas import RegionCodeInput, SeatCount
from curbline.trips.models import MobilityType, ServiceType, SignatureStatus
from curbline.trips.rules import TripStatus
from curbline.trips.schemas import Place, TripDetails, TripEventResponse

DEFAULT_NO_SHOW_WAIT_MINUTES = 10
DEFAULT_OFFER_TIMEOUT_SECONDS = 60

Notes = Annotated[Text, StringConstraints(max_length=2000)]
QueryDate = Annotated[
    date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1)), BeforeValidator(lambda value: value.strip())
]
NoShowWaitMinutes = Annotated[int, Field(ge=0, le=240), NotBoolean]
ServiceTypeInput = Annotated[ServiceType, ToLowerCase]
MobilityTypeInput = Annotated[MobilityType, ToLowerCase]
# Only an offer can be declined or expired.
TripStatusInput = Annotated[
    Literal[
        "unassigned", "offered", "en_route_pickup", "arrived", "on_board", "completed", "cancelled", "no_show"
    ],
    ToLowerCase,
]


class TripCreate(StrictModel):
    id: Identifier
    region_code: RegionCodeInput
    service_type: ServiceTypeInput
    pickup: Place
    dropoff: Place
    scheduled_pickup_at: Timestamp
    passenger_first_name: Label
    external_reference: Label | None = None
    appointment_at: Timestamp | None = None
    passenger_count: SeatCount = 1
    mobility_type: MobilityTypeInput = "ambulatory"
    notes: Notes = ""
    requires_wait: bool = False
    requires_signature: bool = False
    no_show_wait_minutes: NoShowWaitMinutes = DEFAULT_NO_SHOW_WAIT_MINUTES
    scheduled_driver_id: Identifier | None = None


class TripUpdate(StrictModel):
    service_type: ServiceTypeInput | MISSING = MISSING
    pickup: Place | MISSING = MISSING
    dropoff: Place | MISSING = MISSING
    scheduled_pickup_at: Timestamp | MISSING = MISSING
    passenger_first_name: Label | MISSING = MISSING
    external_reference: Label | MISSING | None = MISSING
    appointment_at: Timestamp | MISSING | None = MISSING
    passenger_count: SeatCount | MISSING = MISSING
    mobility_type: MobilityTypeInput | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    requires_wait: bool | MISSING = MISSING
    requires_signature: bool | MISSING = MISSING
    no_show_wait_minutes: NoShowWaitMinutes | MISSING = MISSING
    scheduled_driver_id: Identifier | MISSING | None = MISSING


class TripQuery(PageQuery):
    region_code: RegionCodeInput | None = None
    status: TripStatusInput | None = None
    needs_review: bool | None = None
    pickup_from: QueryTimestamp | None = None
    pickup_before: QueryTimestamp | None = None


class SignatureQuery(StrictModel):
    offer_id: Identifier | None = None


class TripLogQuery(StrictModel):
    start_date: QueryDate
    end_date: QueryDate


class OfferCreate(StrictModel):
    id: Identifier
    driver_id: Identifier | None = None
    timeout_seconds: int = Field(default=DEFAULT_OFFER_TIMEOUT_SECONDS, ge=10, le=600)


class ReasonRequest(StrictModel):
    reason: Description


class OfferResponse(ApiModel):
    id: str
    trip_id: str
    driver_id: str
    shift_id: UUID
    vehicle_id: str | None
    status: TripStatus
    offered_at: datetime
    expires_at: datetime
    accepted_at: datetime | None
    ended_at: datetime | None
    ended_by: Actor | None
    end_reason: str | None
    wait_minutes: int
    distance_m: int | None
    signature_status: SignatureStatus | None


class DispatchTripResponse(TripDetails):
    region_code: RegionCode
    status: TripStatus
    scheduled_driver_id: str | None
    cancel_reason: str | None
    offers: list[OfferResponse]
    events: list[TripEventResponse]
    wait_minutes: int
    needs_review: bool
    pickup_eta_at: datetime | None = Field(
        description="A straight-line estimate. Null unless the driver is on the way with a recent position."
    )
    driver_id: str | None
    vehicle_id: str | None
    distance_m: int | None
    signature_status: SignatureStatus | None
