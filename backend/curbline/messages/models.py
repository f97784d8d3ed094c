from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base

Channel = Literal["dispatch", "passenger"]
Sender = Literal["driver", "dispatch", "passenger"]


class Message(Base):
    """Belongs to an accepted offer, so that a trip's next driver cannot read it."""

    __tablename__ = "messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    trip_id: Mapped[str] = mapped_column(ForeignKey("trips.id"), index=True)
    offer_id: Mapped[str] = mapped_column(ForeignKey("offers.id"), index=True)
    channel: Mapped[Channel]
    sender: Mapped[Sender]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    received_at: Mapped[datetime]
    delivered_at: Mapped[datetime | None]
    is_relayed: Mapped[bool]
