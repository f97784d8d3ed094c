from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from curbline.core.pagination import PageQuery
from curbline.core.schemas import ApiModel, Description, Identifier, StrictModel, Timestamp, ToLowerCase
from curbline.messages.models import Channel, Sender


class DriverMessageCreate(ApiModel):
    id: UUID
    trip_id: Identifier
    offer_id: Identifier
    channel: Channel
    body: Description
    sent_at: Timestamp


class DispatchMessageCreate(StrictModel):
    id: UUID
    channel: Annotated[Channel, ToLowerCase] = Field(
        description="On the passenger channel the sender is the passenger."
    )
    body: Description
    offer_id: Identifier | None = Field(
        default=None, description="Addresses a former driver of the trip. The default is its current driver."
    )


class MessageQuery(PageQuery):
    offer_id: Identifier | None = None


class MessageResponse(ApiModel):
    id: UUID
    trip_id: str
    offer_id: str
    channel: Channel
    sender: Sender
    body: str
    sent_at: datetime
    state: Literal["sent", "delivered"]
    is_relayed: bool = Field(description="False for a passenger message that arrived after the trip ended.")
