from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.locations.models import LocationFix
from curbline.shifts.models import Shift


async def delete_fixes_after_shift(session: AsyncSession, shift: Shift) -> None:
    """A batch can be stored before an end with an earlier timestamp. A trip's fixes stay as its record."""
    await session.execute(
        delete(LocationFix).where(
            LocationFix.shift_id == shift.id, LocationFix.at > shift.ended_at, LocationFix.trip_id.is_(None)
        )
    )
