"""Describes the webhooks in OpenAPI. The operator serves these operations; this server does not."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Body, Header, Response
from pydantic import Field

from curbline.core.schemas import ApiModel
from curbline.locations.models import TrackingStatus
from curbline.messages.schemas import MessageResponse
from curbline.trips.rules import TripStatus

router = APIRouter(tags=["Webhooks"])


class ShiftWebhookData(ApiModel):
    shift_id: UUID
    driver_id: str
    started_at: datetime
    ended_at: datetime | None


class TripWebhookData(ApiModel):
    trip_id: str
    offer_id: str | None
    driver_id: str | None
    status: TripStatus
    reason: str | None


class MessageWebhookData(MessageResponse):
    driver_id: str
    external_reference: str | None


class TrackingWebhookData(ApiModel):
    driver_id: str
    shift_id: UUID
    tracking_status: TrackingStatus
    previous_tracking_status: TrackingStatus
    last_contact_at: datetime


class DeletionWebhookData(ApiModel):
    driver_id: str
    request_id: UUID
    requested_at: datetime


class BaseWebhook(ApiModel):
    timestamp: datetime = Field(description="When the event happened on the server. A retry keeps it.")


class ShiftWebhook(BaseWebhook):
    type: Literal["shift.started", "shift.ended"]
    data: ShiftWebhookData


class TripWebhook(BaseWebhook):
    type: Literal["offer.accepted", "offer.declined", "offer.expired", "trip.updated"]
    data: TripWebhookData


class MessageWebhook(BaseWebhook):
    type: Literal["message.created"]
    data: MessageWebhookData


class TrackingWebhook(BaseWebhook):
    type: Literal["driver.tracking_status_changed"]
    data: TrackingWebhookData


class DeletionWebhook(BaseWebhook):
    type: Literal["driver.deletion_requested"]
    data: DeletionWebhookData


WebhookPayload = ShiftWebhook | TripWebhook | MessageWebhook | TrackingWebhook | DeletionWebhook


@router.post(
    "event",
    response_class=Response,
    response_description="Any 2xx status confirms the delivery.",
    responses={"default": {"description": "Any other status, including a redirect, is retried."}},
)
async def receive_webhook(
    payload: Annotated[WebhookPayload, Body(discriminator="type")],
    webhook_id: Annotated[UUID, Header(description="The same for every attempt of one event.")],
    webhook_timestamp: Annotated[int, Header(description="The time of this attempt, in Unix seconds.")],
    webhook_signature: Annotated[str, Header(description="A Standard Webhooks v1 signature.")],
) -> None:
    """Sent to WEBHOOK_URL at least once. Events can arrive out of order, so compare `timestamp`."""
