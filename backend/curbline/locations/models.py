from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base

HeartbeatStatus = Literal["ok", "degraded"]
TrackingStatus = Literal["ok", "degraded", "stale"]
AppState = Literal["active", "background"]


class LocationFix(Base):
    __tablename__ = "location_fixes"
    __table_args__ = (
        # Also serves every read: a trip's fixes and a driver's fixes are found through their shifts.
        UniqueConstraint("shift_id", "at"),
        # For retention, which never deletes a trip's fixes.
        Index("ix_location_fixes_outside_trips", "at", postgresql_where=text("trip_id IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    trip_id: Mapped[str | None] = mapped_column(ForeignKey("trips.id"))
    at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    speed_mps: Mapped[float | None]
    heading_deg: Mapped[float | None]


class TrackingState(Base):
    """What dispatch knows about a driver right now. The row exists only during an open shift."""

    __tablename__ = "tracking_states"

    driver_id: Mapped[str] = mapped_column(ForeignKey("drivers.id"), primary_key=True)
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    created_at: Mapped[datetime]
    last_contact_at: Mapped[datetime]
    reported_status: Mapped[HeartbeatStatus] = mapped_column(default="ok")
    # The status in the latest driver.tracking_status_changed webhook.
    announced_status: Mapped[TrackingStatus] = mapped_column(default="ok")
    app_state: Mapped[AppState | None]
    last_fix_at: Mapped[datetime | None]
    last_fix_lat: Mapped[float | None]
    last_fix_lng: Mapped[float | None]
