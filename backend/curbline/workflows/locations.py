from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.service import Principal
from curbline.core.context import AppContext
from curbline.core.database import get_row, lock_row, open_transaction
from curbline.drivers.models import Driver
from curbline.locations.plausibility import find_rejection_code
from curbline.locations.report_writer import ReportWriter
from curbline.locations.reports import Report
from curbline.locations.schemas import Fix, LocationBatchResponse, RejectedFix
from curbline.locations.trip_distance import update_offer_distance
from curbline.trips.models import Offer
from curbline.trips.offers import publish_offer_change


async def correct_distances(
    session: AsyncSession, driver_id: str, offer_ids: Sequence[str], now: datetime
) -> int:
    """Measure the ended offers again, and return the driver's resulting state version."""
    driver = await lock_row(session, Driver, driver_id)
    for offer_id in offer_ids:
        offer = await get_row(session, Offer, offer_id)
        previous_distance_m = offer.distance_m
        await update_offer_distance(session, offer)
        if offer.distance_m != previous_distance_m:
            await publish_offer_change(session, offer, "trip.updated", now, changed_by="driver")
    await session.refresh(driver)
    return driver.state_version


async def record_location_batch(
    context: AppContext, writer: ReportWriter, principal: Principal, fixes: Sequence[Fix]
) -> LocationBatchResponse:
    now = context.clock()
    plausible_fixes = []
    rejected_fixes = []
    for fix in fixes:
        if code := find_rejection_code(fix, now):
            rejected_fixes.append(RejectedFix(id=fix.id, code=code))
        else:
            plausible_fixes.append(fix)
    result = await writer.write_report(Report(principal, plausible_fixes, contact_at=now))
    rejected_fixes += result.rejected_fixes

    state_version = result.state_version
    if result.ended_offer_ids:
        # If this second transaction fails, the app repeats the request, and the correction with it.
        async with open_transaction(context.session_factory) as session:
            state_version = await correct_distances(session, principal.driver_id, result.ended_offer_ids, now)
    return LocationBatchResponse(
        accepted_count=len(fixes) - len(rejected_fixes),
        rejected_fixes=rejected_fixes,
        state_version=state_version,
        server_time=now,
    )
