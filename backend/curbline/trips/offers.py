"""Offer rows. Every function that changes one requires its driver's row lock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from curbline.core.errors import NotFoundError
from curbline.drivers.service import increment_state_version
from curbline.outbox.notifications import notify_driver
from curbline.outbox.service import enqueue_webhook
from curbline.trips.models import CURRENT_STATUSES, OPEN_STATUSES, Actor, Offer, build_status_filter
from curbline.trips.rules import FINISHED_STATUSES, TripStatus, get_recorded_status

WEBHOOK_TYPE_BY_END_STATUS = {"declined": "offer.declined", "expired": "offer.expired"}


def is_offer_overdue(offer: Offer, now: datetime) -> bool:
    return offer.status == "offered" and offer.expires_at <= now


def build_unexpired_filter(now: datetime) -> ColumnElement[bool]:
    return or_(Offer.status != "offered", Offer.expires_at > now)


def get_offer_status(offer: Offer, now: datetime) -> TripStatus:
    return "expired" if is_offer_overdue(offer, now) else offer.status


async def find_latest_offer(session: AsyncSession, *conditions: ColumnElement[bool]) -> Offer | None:
    """Reloads the row, since the session can hold a copy that was read before a lock was taken."""
    statement = select(Offer).where(*conditions).order_by(Offer.sequence_number.desc()).limit(1)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def find_open_offer(session: AsyncSession, driver_id: str) -> Offer | None:
    return await find_latest_offer(session, Offer.driver_id == driver_id, build_status_filter(OPEN_STATUSES))


async def find_current_offer(session: AsyncSession, trip_id: str) -> Offer | None:
    return await find_latest_offer(session, Offer.trip_id == trip_id, build_status_filter(CURRENT_STATUSES))


async def get_driver_offer(
    session: AsyncSession, driver_id: str, trip_id: str, offer_id: str | None
) -> Offer:
    """Return the driver's offer `offer_id` of the trip, or their latest one when `offer_id` is None."""
    conditions = [Offer.driver_id == driver_id, Offer.trip_id == trip_id]
    if offer_id is not None:
        conditions.append(Offer.id == offer_id)
    offer = await find_latest_offer(session, *conditions)
    if offer is None:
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
        .options(raiseload(Offer.trip))
    )
    offers_by_trip_id = defaultdict(list)
    for offer in offers:
        offers_by_trip_id[offer.trip_id].append(offer)
    return offers_by_trip_id


def get_billing_priority(offer: Offer) -> tuple[bool, bool, int]:
    has_finished_trip = offer.ended_by == "driver" and offer.status in FINISHED_STATUSES
    # A driver out of coverage can complete a trip that dispatch has cancelled or taken back.
    has_recorded_completion = get_recorded_status(offer.events) == "completed"
    return has_finished_trip, has_recorded_completion, offer.sequence_number


def find_billable_offer(offers: Sequence[Offer]) -> Offer | None:
    """Return the one of a trip's `offers` whose recorded work the trip log shows."""
    accepted_offers = [offer for offer in offers if offer.accepted_at is not None]
    return max(accepted_offers, key=get_billing_priority, default=None)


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
    await publish_offer_change(
        session, offer, WEBHOOK_TYPE_BY_END_STATUS.get(status, "trip.updated"), now, changed_by=ended_by
    )


async def expire_if_overdue(session: AsyncSession, offer: Offer | None, now: datetime) -> Offer | None:
    """Store and announce the expiry of an overdue `offer` and return None. Return any other unchanged."""
    if offer is None or not is_offer_overdue(offer, now):
        return offer
    await end_offer(session, offer, "expired", now, ended_by=None, ended_at=offer.expires_at)
    return None
