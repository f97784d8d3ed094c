from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from curbline.api.dependencies import Now, Session
from curbline.core.pagination import Page
from curbline.outbox import deliveries
from curbline.outbox.schemas import WebhookDeliveryQuery, WebhookDeliveryResponse

router = APIRouter(prefix="/webhook-deliveries")


@router.get("")
async def list_webhook_deliveries(
    query: Annotated[WebhookDeliveryQuery, Query()], session: Session
) -> Page[WebhookDeliveryResponse]:
    """List deliveries with the given `status`, oldest first."""
    return await deliveries.list_webhook_deliveries(session, query)


@router.post("/{delivery_id}/resend")
async def resend_webhook(delivery_id: UUID, session: Session, now: Now) -> WebhookDeliveryResponse:
    """Send the webhook again now, with the same webhook-id and a new series of retries."""
    return WebhookDeliveryResponse.model_validate(await deliveries.resend_webhook(session, delivery_id, now))
