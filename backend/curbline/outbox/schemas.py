from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, Field

from curbline.core.pagination import PageQuery
from curbline.core.schemas import ApiModel, ToLowerCase
from curbline.outbox.models import DeliveryStatus


class Mail(BaseModel):
    recipient: str
    subject: str
    body: str


class WebhookDeliveryQuery(PageQuery):
    status: Annotated[DeliveryStatus, ToLowerCase] = Field(
        default="failed", description="A delivery is 'pending' until it succeeds or its last retry fails."
    )


class WebhookDeliveryResponse(ApiModel):
    id: UUID = Field(description="The value of the webhook-id header.")
    payload: dict[str, Any]
    status: DeliveryStatus
    created_at: datetime
    attempt_count: int
    last_error: str | None
