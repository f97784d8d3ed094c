from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.database import Base


class AuthSession(Base):
    """A driver's only sign-in. Revocation deletes the row."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    driver_id: Mapped[str] = mapped_column(ForeignKey("drivers.id"), unique=True)
    refresh_generation: Mapped[int]
    expires_at: Mapped[datetime]


class SignInFailure(Base):
    """An incorrect password or password code."""

    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "source", "failed_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    username_hash: Mapped[str]
    # The client's IP address, or `driver:<id>` for a signed-in driver.
    source: Mapped[str]
    failed_at: Mapped[datetime]


class PasswordCode(Base):
    """A mailed code. The row outlives the code, because it counts toward the driver's limits."""

    __tablename__ = "password_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    driver_id: Mapped[str] = mapped_column(ForeignKey("drivers.id"), index=True)
    # NULL once the code is used, replaced or revoked.
    code_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)


class ApiKey(Base):
    __tablename__ = "api_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
