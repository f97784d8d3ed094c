from fastapi import APIRouter

from curbline.api.dependencies import Now, Transaction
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
    body: LocationBatchRequest, transaction: Transaction, now: Now
) -> LocationBatchResponse:
    """An implausible fix is rejected on its own, and the rest of the batch is stored."""
    return await record_location_batch(transaction.connection, transaction.account, body.fixes, now)


@router.post("/heartbeat")
async def send_heartbeat(body: HeartbeatRequest, transaction: Transaction, now: Now) -> HeartbeatResponse:
    connection, account = transaction
    await record_heartbeat(connection, account.driver_id, body.status, now)
    return HeartbeatResponse(state_version=account.state_version, server_time=now)
