from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from curbline.api.dependencies import Context, DriverId, Now, Session
from curbline.api.errors import describe_errors
from curbline.core.schemas import ApiModel, Identifier
from curbline.trips.signatures import store_signature
from curbline.workflows.driver_trips import lock_driver_offer

router = APIRouter()


class SignatureUpload(ApiModel):
    id: UUID
    offer_id: Identifier
    file: UploadFile


@router.post(
    "/trips/{trip_id}/signature",
    status_code=204,
    responses=describe_errors({409: "invalid-transition, id-conflict"}),
)
async def upload_signature(
    trip_id: Identifier,
    body: Annotated[SignatureUpload, Form(media_type="multipart/form-data")],
    driver_id: DriverId,
    session: Session,
    context: Context,
    now: Now,
) -> None:
    """Takes a PNG of at most 512 KiB, before or after the `completed` event."""
    offer = await lock_driver_offer(session, driver_id, trip_id, body.offer_id)
    image = await body.file.read()
    await store_signature(session, offer, body.id, image, context.settings.upload_directory, now)
