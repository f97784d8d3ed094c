from collections.abc import Callable
from datetime import UTC, datetime, timedelta

Clock = Callable[[], datetime]

MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def is_future_dated(timestamp: datetime, now: datetime) -> bool:
    """Return whether `timestamp` is ahead of `now` by more than MAX_CLOCK_SKEW."""
    return timestamp > now + MAX_CLOCK_SKEW
