from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base
from curbline.drivers.models import Actor


class Shift(Base):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(
            "uq_shifts_open_per_driver", "driver_id", unique=True, postgresql_where=text("ended_at IS NULL")
        ),
        Index(None, "driver_id", "started_at", "id"),
        Index(None, "started_at", "id"),
        CheckConstraint("ended_at >= started_at", name="ck_shifts_end_follows_start"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    driver_id: Mapped[str] = mapped_column(ForeignKey("drivers.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    ended_by: Mapped[Actor | None]
