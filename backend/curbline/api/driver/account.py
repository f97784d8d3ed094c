from uuid import UUID

from fastapi import APIRouter

from curbline.api.dependencies import DriverId, Now, Session
from curbline.core.database import get_row
from curbline.core.schemas import ApiModel
from curbline.drivers.models import Driver
from curbline.drivers.schemas import DriverResponse
from curbline.drivers.service import build_driver_response
from curbline.workflows.driver_state import get_driver_state
from curbline.workflows.erasure import record_deletion_request
from curbline.workflows.schemas import DriverState

router = APIRouter(prefix="/me")


class DeletionRequest(ApiModel):
    id: UUID


@router.get("")
async def get_own_account(driver_id: DriverId, session: Session) -> DriverResponse:
    return await build_driver_response(session, await get_row(session, Driver, driver_id))


@router.get("/state")
async def get_own_state(driver_id: DriverId, session: Session, now: Now) -> DriverState:
    return await get_driver_state(session, driver_id, now)


@router.post("/deletion-request")
async def request_account_deletion(
    body: DeletionRequest, driver_id: DriverId, session: Session, now: Now
) -> DriverResponse:
    return await build_driver_response(
        session, await record_deletion_request(session, driver_id, body.id, now)
    )
