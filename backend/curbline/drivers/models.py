from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base

RegionCode = Literal["US-WI", "US-VA", "JM"]
DistanceUnit = Literal["mi", "km"]
DriverStatus = Literal["active", "deactivated"]
Actor = Literal["driver", "dispatch"]


class Region(Base):
    __tablename__ = "regions"

    code: Mapped[RegionCode] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    distance_unit: Mapped[DistanceUnit]
    dispatch_phone: Mapped[str | None]
    emergency_numbers: Mapped[list[dict[str, str]]] = mapped_column(JSONB)


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str]
    plate: Mapped[str]
    capacity: Mapped[int]
    wheelchair: Mapped[bool]


class Driver(Base):
    """This row's lock serializes every change to the driver's shifts, offers and auth sessions."""

    __tablename__ = "drivers"

    id: Mapped[str] = mapped_column(primary_key=True)
    # Both are stored in lower case. Erasure sets them to NULL.
    username: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    region_code: Mapped[RegionCode] = mapped_column(ForeignKey("regions.code"))
    vehicle_id: Mapped[str] = mapped_column(ForeignKey("vehicles.id"))
    status: Mapped[DriverStatus] = mapped_column(default="active")
    state_version: Mapped[int] = mapped_column(BigInteger, default=0)
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
