from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base

OutboxKind = Literal["webhook", "mail"]
DeliveryStatus = Literal["pending", "delivered", "failed"]


class OutboxItem(Base):
    """A webhook or mail, stored in the transaction that caused it and delivered by the worker."""

    __tablename__ = "outbox_items"
    __table_args__ = (
        Index(None, "kind", "next_attempt_at", postgresql_where=text("status = 'pending'")),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[OutboxKind]
    # The driver whom the payload concerns, so that erasure can find it.
    driver_id: Mapped[str | None] = mapped_column(index=True)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[DeliveryStatus] = mapped_column(default="pending")
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    # Set for content that is useless when late, such as a password code.
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
