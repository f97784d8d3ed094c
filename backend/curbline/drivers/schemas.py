from datetime import datetime
from typing import Annotated

from pydantic import MISSING, AfterValidator, EmailStr, Field, StringConstraints

from curbline.core.schemas import (
    ApiModel,
    Identifier,
    Label,
    NotBoolean,
    StrictModel,
    Text,
    ToUpperCase,
    replace_error_message,
)
from curbline.drivers.models import DistanceUnit, DriverStatus, RegionCode

Username = Annotated[Text, StringConstraints(min_length=1, max_length=254, to_lower=True)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
PhoneNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^\+?[0-9(][0-9 ().-]{1,28}[0-9]$"),
    replace_error_message("Expected a phone number without an extension, such as +1 608 555 0100"),
]
SeatCount = Annotated[int, Field(ge=1, le=100), NotBoolean]
RegionCodeInput = Annotated[RegionCode, ToUpperCase]


class EmergencyNumber(StrictModel):
    label: Label
    phone: PhoneNumber


class RegionResponse(ApiModel):
    code: RegionCode
    name: str
    time_zone: str
    distance_unit: DistanceUnit
    dispatch_phone: str | None
    emergency_numbers: list[EmergencyNumber]


class RegionUpdate(StrictModel):
    dispatch_phone: PhoneNumber | MISSING = MISSING
    emergency_numbers: Annotated[list[EmergencyNumber], Field(min_length=1, max_length=4)] | MISSING = MISSING


class VehicleCreate(StrictModel):
    id: Identifier
    label: Label
    plate: Label
    capacity: SeatCount
    wheelchair: bool


class VehicleUpdate(StrictModel):
    label: Label | MISSING = MISSING
    plate: Label | MISSING = MISSING
    capacity: SeatCount | MISSING = MISSING
    wheelchair: bool | MISSING = MISSING


class VehicleResponse(ApiModel):
    id: str
    label: str
    plate: str
    capacity: int
    wheelchair: bool


class DriverCreate(StrictModel):
    id: Identifier
    username: Username
    email: Email | None = None
    display_name: Label
    region_code: RegionCodeInput
    vehicle_id: Identifier
    password: NewPassword | None = None


class DriverUpdate(StrictModel):
    username: Username | MISSING = MISSING
    email: Email | MISSING | None = MISSING
    display_name: Label | MISSING = MISSING
    region_code: RegionCodeInput | MISSING = MISSING
    vehicle_id: Identifier | MISSING = MISSING
    password: NewPassword | MISSING = MISSING


class DriverSummary(ApiModel):
    id: str
    username: str | None
    email: str | None
    display_name: str
    region_code: RegionCode
    vehicle_id: str
    status: DriverStatus
    deletion_requested_at: datetime | None


class DriverResponse(DriverSummary):
    vehicle: VehicleResponse
    region: RegionResponse
