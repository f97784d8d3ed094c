from collections.abc import Iterable
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curbline.core.database import Base
from curbline.drivers.models import Actor, RegionCode
from curbline.trips.rules import ACTIVE_STATUSES, FINISHED_STATUSES, EventType, TripStatus, get_wait_minutes

ServiceType = Literal["nemt", "private_hire"]
MobilityType = Literal["ambulatory", "wheelchair"]
SignatureStatus = Literal["signed", "unable", "declined"]

# A driver has at most one offer in OPEN_STATUSES, and a trip at most one in CURRENT_STATUSES.
OPEN_STATUSES: tuple[TripStatus, ...] = ("offered", *ACTIVE_STATUSES)
CURRENT_STATUSES: tuple[TripStatus, ...] = (*OPEN_STATUSES, *FINISHED_STATUSES)


class Trip(Base):
    """A ride that dispatch booked. Its status derives from its offers."""

    __tablename__ = "trips"
    __table_args__ = (
        Index(None, "scheduled_pickup_at", "id"),
        Index(None, "region_code", "scheduled_pickup_at", "id"),
        Index("ix_trips_unfinished", "scheduled_pickup_at", "id", postgresql_where=text("NOT is_finished")),
        Index(
            None,
            "scheduled_driver_id",
            "scheduled_pickup_at",
            postgresql_where=text("scheduled_driver_id IS NOT NULL"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    # Recognizes a retry of the create request after the trip has changed.
    creation_digest: Mapped[str]
    external_reference: Mapped[str | None]
    region_code: Mapped[RegionCode] = mapped_column(ForeignKey("regions.code"))
    service_type: Mapped[ServiceType]
    pickup_address: Mapped[str]
    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    dropoff_address: Mapped[str]
    dropoff_lat: Mapped[float]
    dropoff_lng: Mapped[float]
    scheduled_pickup_at: Mapped[datetime]
    appointment_at: Mapped[datetime | None]
    passenger_first_name: Mapped[str]
    passenger_count: Mapped[int]
    mobility_type: Mapped[MobilityType]
    notes: Mapped[str]
    requires_wait: Mapped[bool]
    requires_signature: Mapped[bool]
    no_show_wait_minutes: Mapped[int]
    # Any offer clears this, so that a scheduled trip is offered once. See Offer.is_scheduled.
    scheduled_driver_id: Mapped[str | None] = mapped_column(ForeignKey("drivers.id"))
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]
    # Whether the status is one of FINISHED_STATUSES. The search for unassigned trips skips these.
    is_finished: Mapped[bool] = mapped_column(default=False)


class TripEvent(Base):
    __tablename__ = "trip_events"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Keeps the recorded order when the phone's clock steps back.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    offer_id: Mapped[str] = mapped_column(ForeignKey("offers.id"), index=True)
    type: Mapped[EventType]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    reason: Mapped[str | None]


class Offer(Base):
    """One driver's part in a trip, from the offer to its outcome."""

    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "driver_id", "sequence_number"),
        Index(None, "shift_id", "sequence_number"),
        Index("ix_offers_needs_review", "trip_id", postgresql_where=text("needs_review")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    trip_id: Mapped[str] = mapped_column(ForeignKey("trips.id"), index=True)
    driver_id: Mapped[str] = mapped_column(ForeignKey("drivers.id"))
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    # Can still be 'offered' after expires_at: read it through get_offer_status.
    status: Mapped[TripStatus]
    # Whether the trip was scheduled for this driver when it was offered.
    is_scheduled: Mapped[bool] = mapped_column(default=False)
    offered_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    ended_by: Mapped[Actor | None]
    end_reason: Mapped[str | None]
    # The most permissive terms that the phone can have seen. Dispatch may tighten the trip's terms
    # while the phone is offline, and work recorded under the earlier ones must still be stored.
    allows_wait: Mapped[bool]
    min_no_show_wait_minutes: Mapped[int]
    needs_review: Mapped[bool] = mapped_column(default=False)
    vehicle_id: Mapped[str | None] = mapped_column(ForeignKey("vehicles.id"))
    vehicle_plate: Mapped[str | None]
    # Faulty fixes can add up to more than 32 bits, which must not fail the completion.
    distance_m: Mapped[int | None] = mapped_column(BigInteger)
    signature_status: Mapped[SignatureStatus | None]
    # The TripDetails when the trip returned to dispatch. Later changes are for its next driver only.
    trip_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    trip: Mapped[Trip] = relationship(lazy="joined", innerjoin=True)
    events: Mapped[list[TripEvent]] = relationship(lazy="selectin", order_by=TripEvent.sequence_number)

    @property
    def wait_minutes(self) -> int:
        return get_wait_minutes(self.events, self.ended_at)


class Signature(Base):
    """An uploaded signature image. Its file is on disk before this row is committed."""

    __tablename__ = "signatures"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    offer_id: Mapped[str] = mapped_column(ForeignKey("offers.id"), index=True)
    # The SHA-256 of the image, which also names its file.
    image_digest: Mapped[str]
    received_at: Mapped[datetime]


def build_status_filter(statuses: Iterable[TripStatus]) -> ColumnElement[bool]:
    """Inline `statuses`: a prepared statement cannot match bound values to a partial index."""
    return Offer.status.in_([literal_column(f"'{status}'") for status in statuses])


Index(
    "uq_offers_open_per_driver",
    Offer.driver_id,
    unique=True,
    postgresql_where=build_status_filter(OPEN_STATUSES),
)
Index(
    "uq_offers_current_per_trip",
    Offer.trip_id,
    unique=True,
    postgresql_where=build_status_filter(CURRENT_STATUSES),
)
