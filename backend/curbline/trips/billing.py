from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import lock_row
from curbline.drivers.service import lock_drivers
from curbline.trips.models import Offer, Trip
from curbline.trips.rules import get_recorded_status


def get_billing_priority(offer: Offer) -> tuple[bool, int]:
    # A driver out of coverage can complete a trip that dispatch has cancelled or taken back.
    has_recorded_completion = get_recorded_status(offer.events) == "completed"
    return has_recorded_completion, offer.sequence_number


def find_billable_offer(offers: Sequence[Offer]) -> Offer | None:
    """Return the one of a trip's `offers` whose recorded work the trip log shows."""
    accepted_offers = [offer for offer in offers if offer.accepted_at is not None]
    return max(accepted_offers, key=get_billing_priority, default=None)


async def clear_review_flags(session: AsyncSession, trip_id: str) -> Trip:
    trip = await lock_row(session, Trip, trip_id)
    await lock_drivers(
        session, await session.scalars(select(Offer.driver_id).where(Offer.trip_id == trip_id))
    )
    await session.execute(update(Offer).where(Offer.trip_id == trip_id).values(needs_review=False))
    return trip
