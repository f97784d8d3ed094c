from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import compute_digest
from curbline.auth.models import SignInFailure
from curbline.core.errors import TooManyAttemptsError

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_USERNAME_AND_IP = 10
MAX_FAILURES_PER_IP = 100


async def enforce_sign_in_limit(session: AsyncSession, username: str, client_ip: str, now: datetime) -> None:
    """Raise when a limit is reached. Locks `client_ip`, so that parallel attempts count one by one."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(client_ip))))
    ip_failures = list(
        await session.scalars(
            select(SignInFailure)
            .where(SignInFailure.client_ip == client_ip, SignInFailure.failed_at > now - FAILURE_WINDOW)
            .order_by(SignInFailure.failed_at.desc())
        )
    )
    username_hash = compute_digest(username)
    username_failures = [failure for failure in ip_failures if failure.username_hash == username_hash]
    enforce_failure_count(username_failures, MAX_FAILURES_PER_USERNAME_AND_IP, now)
    enforce_failure_count(ip_failures, MAX_FAILURES_PER_IP, now)


def enforce_failure_count(newest_failures: list[SignInFailure], max_count: int, now: datetime) -> None:
    if len(newest_failures) >= max_count:
        retry_at = newest_failures[max_count - 1].failed_at + FAILURE_WINDOW
        raise TooManyAttemptsError(ceil((retry_at - now).total_seconds()))


def record_sign_in_failure(session: AsyncSession, username: str, client_ip: str, now: datetime) -> None:
    session.add(SignInFailure(username_hash=compute_digest(username), client_ip=client_ip, failed_at=now))
