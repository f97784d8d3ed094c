from fastapi import APIRouter

from curbline.api.dependencies import AccessClaims, Context, Now, Writer
from curbline.locations.reports import Report
from curbline.locations.schemas import (
    HeartbeatRequest,
    HeartbeatResponse,
    LocationBatchRequest,
    LocationBatchResponse,
)
from curbline.workflows.locations import record_location_batch

router = APIRouter()


@router.post("/locations")
async def upload_locations(
    body: LocationBatchRequest, claims: AccessClaims, writer: Writer, context: Context
) -> LocationBatchResponse:
    """An implausible fix is rejected on its own, and the rest of the batch is stored."""
    return await record_location_batch(context, writer, claims, body.fixes)


@router.post("/heartbeat")
async def send_heartbeat(
    body: HeartbeatRequest, claims: AccessClaims, writer: Writer, now: Now
) -> HeartbeatResponse:
    result = await writer.write_report(Report(claims, contact_at=now, status=body.status))
    return HeartbeatResponse(state_version=result.state_version, server_time=now)
