"""The checks on a fix that need no stored data."""

from datetime import UTC, datetime

from curbline.core.clock import is_future_dated
from curbline.locations.schemas import Fix, RejectionCode

MAX_ACCURACY_M = 100
MAX_SPEED_MPS = 70
MAX_HEADING_DEG = 360
# No shift starts earlier, and the database driver cannot encode every earlier timestamp.
MIN_FIX_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def has_valid_position(fix: Fix) -> bool:
    """A receiver that has no position reports 0/0."""
    return abs(fix.lat) <= 90 and abs(fix.lng) <= 180 and (fix.lat, fix.lng) != (0, 0)


def find_rejection_code(fix: Fix, now: datetime) -> RejectionCode | None:
    if not has_valid_position(fix):
        return "invalid-position"
    if not 0 <= fix.accuracy_m <= MAX_ACCURACY_M:
        return "inaccurate"
    if is_future_dated(fix.at, now):
        return "future-dated"
    if fix.at < MIN_FIX_TIME:
        return "outside-shift"
    return None


def normalize_measurement(value: float | None, max_value: float) -> float | None:
    """Return None for a `value` outside 0 to `max_value`. Phones report an unknown one as -1."""
    return value if value is not None and 0 <= value <= max_value else None
