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
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "client_ip", "failed_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    username_hash: Mapped[str]
    client_ip: Mapped[str]
    failed_at: Mapped[datetime]


class ApiKey(Base):
    __tablename__ = "api_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
