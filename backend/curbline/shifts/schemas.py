from datetime import datetime
from typing import Literal
from uuid import UUID

from curbline.core.pagination import PageQuery
from curbline.core.schemas import ApiModel, Identifier, Timestamp

Availability = Literal["offline", "available", "on_trip"]


class ShiftStartRequest(ApiModel):
    id: UUID
    started_at: Timestamp


class ShiftEndRequest(ApiModel):
    id: UUID
    ended_at: Timestamp


class ShiftQuery(PageQuery):
    driver_id: Identifier | None = None
    is_open: bool | None = None


class ShiftResponse(ApiModel):
    id: UUID
    driver_id: str
    started_at: datetime
    ended_at: datetime | None
    availability: Availability
    trip_count: int
