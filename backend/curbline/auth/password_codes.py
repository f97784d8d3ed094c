"""Mailed password codes. Every function that takes a session requires the driver's row lock."""

import hmac
from datetime import datetime, timedelta
from secrets import randbelow

from pydantic import SecretStr
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.models import PasswordCode
from curbline.drivers.models import Driver

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_FAILURES_PER_CODE = 5

CODE_LIMIT_WINDOW = timedelta(hours=24)
MAX_CODES_PER_WINDOW = 5
MAX_FAILURES_PER_WINDOW = 10


def compute_code_hash(driver_id: str, code: str, secret: SecretStr) -> str:
    """Keyed with `secret`, because an unkeyed hash of six digits is reversed by enumeration."""
    message = f"password-code:{driver_id}:{code}"
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


async def list_recent_codes(session: AsyncSession, driver_id: str, now: datetime) -> list[PasswordCode]:
    statement = (
        select(PasswordCode)
        .where(PasswordCode.driver_id == driver_id, PasswordCode.created_at > now - CODE_LIMIT_WINDOW)
        .order_by(PasswordCode.id)
    )
    return list(await session.scalars(statement))


def is_failure_limit_reached(recent_codes: list[PasswordCode]) -> bool:
    return sum(code.failure_count for code in recent_codes) >= MAX_FAILURES_PER_WINDOW


async def revoke_password_codes(session: AsyncSession, driver_id: str) -> None:
    await session.execute(
        update(PasswordCode).where(PasswordCode.driver_id == driver_id).values(code_hash=None)
    )


async def issue_password_code(
    session: AsyncSession, driver: Driver, secret: SecretStr, now: datetime
) -> str | None:
    """Replace the driver's code. Return None, and change nothing, when no code may be mailed."""
    if driver.status != "active" or driver.email is None:
        return None
    recent_codes = await list_recent_codes(session, driver.id, now)
    if len(recent_codes) >= MAX_CODES_PER_WINDOW or is_failure_limit_reached(recent_codes):
        return None
    await revoke_password_codes(session, driver.id)
    code = str(randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    session.add(
        PasswordCode(
            driver_id=driver.id, code_hash=compute_code_hash(driver.id, code, secret), created_at=now
        )
    )
    return code


async def verify_password_code(
    session: AsyncSession, driver_id: str, code: str, secret: SecretStr, now: datetime
) -> bool:
    """Return whether `code` is the driver's valid code. A mismatch counts as a failure."""
    recent_codes = await list_recent_codes(session, driver_id, now)
    if not recent_codes or is_failure_limit_reached(recent_codes):
        return False
    latest_code = recent_codes[-1]
    if (
        latest_code.code_hash is None
        or latest_code.created_at + CODE_LIFETIME <= now
        or latest_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        return False
    if hmac.compare_digest(latest_code.code_hash, compute_code_hash(driver_id, code, secret)):
        return True
    latest_code.failure_count += 1
    return False
