"""Offer rows. Every function that changes one requires its driver's row lock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, raiseload

from curbline.core.errors import NotFoundError
from curbline.drivers.models import Actor
from curbline.drivers.service import increment_state_version
from curbline.outbox.notifications import notify_driver
from curbline.outbox.service import enqueue_webhook
from curbline.trips.expiry import build_unexpired_filter, is_offer_overdue
from curbline.trips.models import CURRENT_STATUSES, OPEN_STATUSES, Offer, build_status_filter
from curbline.trips.responses import build_trip_details
from curbline.trips.rules import FINISHED_STATUSES, TripStatus

WEBHOOK_TYPE_BY_END_STATUS = {"declined": "offer.declined", "expired": "offer.expired"}

# These statements are built once, because building one takes about as long as running it.
# Each reloads its row, since the session can hold a copy that was read before a lock was taken.
SELECT_LATEST_OFFER = (
    select(Offer)
    .options(joinedload(Offer.events))
    .order_by(Offer.sequence_number.desc())
    .limit(1)
    .execution_options(populate_existing=True)
)
DRIVER_FILTER = Offer.driver_id == bindparam("driver_id")
TRIP_FILTER = Offer.trip_id == bindparam("trip_id")
SELECT_OPEN_OFFER = SELECT_LATEST_OFFER.where(DRIVER_FILTER, build_status_filter(OPEN_STATUSES))
SELECT_LAST_ENDED_OFFER = SELECT_LATEST_OFFER.where(
    DRIVER_FILTER, Offer.accepted_at.is_not(None), Offer.ended_at.is_not(None)
)
SELECT_CURRENT_OFFER = SELECT_LATEST_OFFER.where(TRIP_FILTER, build_status_filter(CURRENT_STATUSES))
SELECT_TRIP_OFFER = SELECT_LATEST_OFFER.where(TRIP_FILTER, Offer.id == bindparam("offer_id"))
SELECT_DRIVER_OFFER = SELECT_LATEST_OFFER.where(TRIP_FILTER, DRIVER_FILTER)


def build_open_offer_filter(driver_id: SQLColumnExpression[str], now: datetime) -> ColumnElement[bool]:
    return exists().where(
        Offer.driver_id == driver_id, build_status_filter(OPEN_STATUSES), build_unexpired_filter(now)
    )


async def find_offer(session: AsyncSession, statement: Select[Offer], **parameters: str) -> Offer | None:
    return (await session.scalars(statement, parameters)).unique().one_or_none()


async def find_open_offer(session: AsyncSession, driver_id: str) -> Offer | None:
    return await find_offer(session, SELECT_OPEN_OFFER, driver_id=driver_id)


async def find_last_ended_offer(session: AsyncSession, driver_id: str) -> Offer | None:
    """Skips offers that the driver never accepted."""
    return await find_offer(session, SELECT_LAST_ENDED_OFFER, driver_id=driver_id)


async def find_current_offer(session: AsyncSession, trip_id: str) -> Offer | None:
    return await find_offer(session, SELECT_CURRENT_OFFER, trip_id=trip_id)


async def find_trip_offer(session: AsyncSession, trip_id: str, offer_id: str) -> Offer | None:
    return await find_offer(session, SELECT_TRIP_OFFER, trip_id=trip_id, offer_id=offer_id)


async def get_driver_offer(
    session: AsyncSession, driver_id: str, trip_id: str, offer_id: str | None
) -> Offer:
    """Return the driver's offer `offer_id` of the trip, or their latest one when `offer_id` is None."""
    if offer_id is None:
        offer = await find_offer(session, SELECT_DRIVER_OFFER, driver_id=driver_id, trip_id=trip_id)
    else:
        offer = await find_trip_offer(session, trip_id, offer_id)
    if offer is None or offer.driver_id != driver_id:
        raise NotFoundError("Trip", trip_id)
    return offer


async def load_offers_by_trip_id(
    session: AsyncSession, trip_ids: Sequence[str]
) -> defaultdict[str, list[Offer]]:
    """Return each trip's offers, oldest first, without loading Offer.trip."""
    offers = await session.scalars(
        select(Offer)
        .where(Offer.trip_id.in_(trip_ids))
        .order_by(Offer.sequence_number)
        .options(raiseload(Offer.trip), joinedload(Offer.events))
    )
    offers_by_trip_id = defaultdict(list)
    for offer in offers.unique():
        offers_by_trip_id[offer.trip_id].append(offer)
    return offers_by_trip_id


async def publish_offer_change(
    session: AsyncSession, offer: Offer, webhook_type: str, now: datetime, *, changed_by: Actor | None
) -> None:
    await increment_state_version(session, offer.driver_id)
    # The driver gets the result of their own write in its response.
    if changed_by != "driver":
        await notify_driver(session, offer.driver_id, "trip:update", offer.id)
    data = {
        "tripId": offer.trip_id,
        "offerId": offer.id,
        "driverId": offer.driver_id,
        "status": offer.status,
        "reason": offer.end_reason,
    }
    enqueue_webhook(session, webhook_type, data, now)


async def end_offer(
    session: AsyncSession,
    offer: Offer,
    status: TripStatus,
    now: datetime,
    *,
    ended_by: Actor | None,
    reason: str | None = None,
    ended_at: datetime | None = None,
) -> None:
    offer.status = status
    offer.ended_at = ended_at or now
    offer.ended_by = ended_by
    offer.end_reason = reason
    if status not in FINISHED_STATUSES:
        offer.trip_snapshot = build_trip_details(offer.trip).model_dump(mode="json")
    await publish_offer_change(
        session, offer, WEBHOOK_TYPE_BY_END_STATUS.get(status, "trip.updated"), now, changed_by=ended_by
    )


async def expire_if_overdue(session: AsyncSession, offer: Offer | None, now: datetime) -> Offer | None:
    """Store and announce the expiry of an overdue `offer` and return None. Return any other unchanged."""
    if offer is None or not is_offer_overdue(offer, now):
        return offer
    await end_offer(session, offer, "expired", now, ended_by=None, ended_at=offer.expires_at)
    return None
