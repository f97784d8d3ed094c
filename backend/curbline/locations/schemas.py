from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field

from curbline.core.schemas import ApiModel, Identifier
from curbline.locations.models import HeartbeatStatus

MAX_BATCH_FIX_COUNT = 500

RejectionCode = Literal[
    "invalid-position", "inaccurate", "future-dated", "outside-shift", "unknown-shift", "unknown-trip"
]


class Fix(ApiModel):
    """Has no range limits: an implausible value rejects its own fix and not the whole batch."""

    model_config = ConfigDict(allow_inf_nan=True)

    id: UUID
    shift_id: UUID
    trip_id: Identifier | None = None
    at: AwareDatetime
    lat: float
    lng: float
    accuracy_m: float
    speed_mps: float | None = None
    heading_deg: float | None = None


class LocationBatchRequest(ApiModel):
    fixes: list[Fix] = Field(max_length=MAX_BATCH_FIX_COUNT)


class RejectedFix(ApiModel):
    id: UUID
    code: RejectionCode


class HeartbeatRequest(ApiModel):
    id: UUID
    status: HeartbeatStatus


class HeartbeatResponse(ApiModel):
    state_version: int
    server_time: datetime


class LocationBatchResponse(HeartbeatResponse):
    accepted_count: int = Field(description="Includes duplicates of stored fixes.")
    rejected_fixes: list[RejectedFix]
