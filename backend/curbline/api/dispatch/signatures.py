from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from curbline.api.dependencies import Context, Session
from curbline.core.schemas import Identifier
from curbline.trips.dispatch_schemas import SignatureQuery
from curbline.trips.signature_files import get_image_path
from curbline.trips.signatures import get_latest_signature

router = APIRouter()


@router.get(
    "/trips/{trip_id}/signature", response_class=FileResponse, responses={200: {"content": {"image/png": {}}}}
)
async def get_signature(
    trip_id: Identifier, query: Annotated[SignatureQuery, Query()], session: Session, context: Context
) -> FileResponse:
    """`offerId` defaults to the offer that the trip log shows."""
    signature = await get_latest_signature(session, trip_id, query.offer_id)
    return FileResponse(
        get_image_path(context.settings.upload_directory, signature.image_digest),
        media_type="image/png",
        headers={"X-Content-Type-Options": "nosniff"},
    )
