from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.service import Account
from curbline.locations.plausibility import find_rejection_code
from curbline.locations.schemas import Fix, LocationBatchResponse, RejectedFix
from curbline.locations.service import store_fixes


async def record_location_batch(
    session: AsyncSession, account: Account, fixes: Sequence[Fix], now: datetime
) -> LocationBatchResponse:
    """Requires the driver's row lock. Locks no trip, which would reverse the trip-then-driver order."""
    plausible_fixes = []
    rejected_fixes = []
    for fix in fixes:
        if code := find_rejection_code(fix, now):
            rejected_fixes.append(RejectedFix(id=fix.id, code=code))
        else:
            plausible_fixes.append(fix)
    result = await store_fixes(session, account.driver_id, plausible_fixes, now)
    rejected_fixes += result.rejected_fixes
    return LocationBatchResponse(
        accepted_count=len(fixes) - len(rejected_fixes),
        rejected_fixes=rejected_fixes,
        state_version=account.state_version,
        server_time=now,
    )
