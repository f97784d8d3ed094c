from datetime import datetime
from typing import Annotated

from curbline.core.pagination import DEFAULT_PAGE_SIZE, PageQuery, PageSize
from curbline.core.schemas import ApiModel, StrictModel, ToLowerCase
from curbline.drivers.models import DriverStatus
from curbline.drivers.schemas import DriverSummary, RegionCodeInput, SeatCount, VehicleResponse
from curbline.locations.models import AppState, TrackingStatus
from curbline.shifts.schemas import Availability, ShiftResponse
from curbline.trips.schemas import TripDetails, TripResponse


class DriverState(ApiModel):
    state_version: int
    server_time: datetime
    shift: ShiftResponse | None
    offer: TripResponse | None
    active_trip: TripResponse | None
    last_ended_trip: TripResponse | None
    scheduled_trips: list[TripDetails]


class DriverQuery(PageQuery):
    region_code: RegionCodeInput | None = None
    status: Annotated[DriverStatus, ToLowerCase] | None = None
    availability: Annotated[Availability, ToLowerCase] | None = None
    tracking_status: Annotated[TrackingStatus, ToLowerCase] | None = None
    wheelchair: bool | None = None
    min_capacity: SeatCount | None = None


class NearestDriverQuery(StrictModel):
    limit: PageSize = DEFAULT_PAGE_SIZE


class LastLocationFix(ApiModel):
    lat: float
    lng: float
    at: datetime
    age_seconds: int


class DispatchDriverResponse(DriverSummary):
    vehicle: VehicleResponse
    erased_at: datetime | None
    availability: Availability
    tracking_status: TrackingStatus | None
    app_state: AppState | None
    last_contact_at: datetime | None
    last_location_fix: LastLocationFix | None


class NearestDriverResponse(DispatchDriverResponse):
    distance_m: int
