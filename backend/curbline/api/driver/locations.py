from fastapi import APIRouter

from curbline.api.dependencies import AccessClaims, Context
from curbline.locations.schemas import (
    HeartbeatRequest,
    HeartbeatResponse,
    LocationBatchRequest,
    LocationBatchResponse,
)
from curbline.locations.tracking import record_heartbeat
from curbline.workflows.locations import record_location_batch

router = APIRouter()


@router.post("/locations")
async def upload_locations(
    body: LocationBatchRequest, claims: AccessClaims, context: Context
) -> LocationBatchResponse:
    """An implausible fix is rejected on its own, and the rest of the batch is stored."""
    return await record_location_batch(context, claims, body.fixes)


@router.post("/heartbeat")
async def send_heartbeat(body: HeartbeatRequest, claims: AccessClaims, context: Context) -> HeartbeatResponse:
    now = context.clock()
    state_version = await record_heartbeat(context.autocommit_engine, claims, body.status, now)
    return HeartbeatResponse(state_version=state_version, server_time=now)
