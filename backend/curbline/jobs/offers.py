from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import Select, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import lock_row, open_transaction
from curbline.core.logs import logger
from curbline.drivers.models import Driver
from curbline.jobs.context import JobContext
from curbline.trips.models import Offer, build_status_filter
from curbline.trips.offers import expire_if_overdue, find_open_offer
from curbline.workflows.scheduled_offers import build_due_driver_ids_statement, offer_earliest_due_trip

LOCK_TIMEOUT_MS = 500

DriverOperation = Callable[[AsyncSession, str, datetime], Awaitable[None]]


async def run_per_driver(
    context: JobContext, driver_ids_statement: Select[str], operation: DriverOperation
) -> None:
    """Give each driver a transaction. One that fails or stays locked is left for the next run."""
    async with open_transaction(context.session_factory) as session:
        driver_ids = list(await session.scalars(driver_ids_statement))
    for driver_id in driver_ids:
        try:
            async with open_transaction(context.session_factory) as session:
                await session.execute(text(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MS}"))
                await operation(session, driver_id, context.clock())
        except Exception:
            logger.exception("driver_transaction_failed", driver_id=driver_id)


async def expire_driver_offer(session: AsyncSession, driver_id: str, now: datetime) -> None:
    await lock_row(session, Driver, driver_id)
    await expire_if_overdue(session, await find_open_offer(session, driver_id), now)


async def announce_expired_offers(context: JobContext) -> None:
    statement = (
        select(Offer.driver_id)
        .where(build_status_filter(["offered"]), Offer.expires_at <= context.clock())
        .order_by(Offer.expires_at)
    )
    await run_per_driver(context, statement, expire_driver_offer)


async def offer_scheduled_trips(context: JobContext) -> None:
    lead_time = timedelta(minutes=context.settings.schedule_lead_minutes)
    statement = build_due_driver_ids_statement(context.clock(), lead_time)
    await run_per_driver(context, statement, partial(offer_earliest_due_trip, lead_time=lead_time))
