from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import compute_digest
from curbline.auth.models import SignInFailure
from curbline.core.database import lock_key
from curbline.core.errors import TooManyAttemptsError
from curbline.drivers.models import Driver

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_USERNAME_AND_SOURCE = 10
MAX_FAILURES_PER_SOURCE = 100


async def enforce_sign_in_limit(session: AsyncSession, username: str, source: str, now: datetime) -> None:
    """Raise when a limit is reached. Locks `source`, so that parallel attempts count one by one."""
    await lock_key(session, source)
    source_failures = list(
        await session.scalars(
            select(SignInFailure)
            .where(SignInFailure.source == source, SignInFailure.failed_at > now - FAILURE_WINDOW)
            .order_by(SignInFailure.failed_at.desc())
        )
    )
    username_hash = compute_digest(username)
    username_failures = [failure for failure in source_failures if failure.username_hash == username_hash]
    enforce_failure_count(username_failures, MAX_FAILURES_PER_USERNAME_AND_SOURCE, now)
    enforce_failure_count(source_failures, MAX_FAILURES_PER_SOURCE, now)


def enforce_failure_count(newest_failures: list[SignInFailure], max_count: int, now: datetime) -> None:
    if len(newest_failures) >= max_count:
        retry_at = newest_failures[max_count - 1].failed_at + FAILURE_WINDOW
        raise TooManyAttemptsError(ceil((retry_at - now).total_seconds()))


def record_sign_in_failure(session: AsyncSession, username: str, source: str, now: datetime) -> None:
    session.add(SignInFailure(username_hash=compute_digest(username), source=source, failed_at=now))


async def delete_sign_in_failures(session: AsyncSession, driver: Driver) -> None:
    username_hashes = [compute_digest(login) for login in (driver.username, driver.email) if login]
    await session.execute(delete(SignInFailure).where(SignInFailure.username_hash.in_(username_hashes)))
