import asyncio

from curbline.core.database import lock_row, open_transaction
from curbline.drivers.models import Driver
from curbline.jobs.offers import announce_expired_offers
from tests.support.actions import create_trip, offer_trip


async def test_offer_before_its_expiry_is_not_announced(offer, clock, job_context, receive_webhooks):
    clock.advance_time(seconds=59)

    await announce_expired_offers(job_context)

    assert await receive_webhooks("offer.expired") == []


async def test_accepted_offer_does_not_expire(active_trip, clock, job_context, receive_webhooks):
    clock.advance_time(minutes=5)

    await announce_expired_offers(job_context)

    assert await receive_webhooks("offer.expired") == []


async def test_parallel_runs_announce_expiry_once(offer, clock, job_context, receive_webhooks):
    clock.advance_time(seconds=60)

    await asyncio.gather(announce_expired_offers(job_context), announce_expired_offers(job_context))

    assert len(await receive_webhooks("offer.expired")) == 1


async def test_locked_driver_does_not_block_other_expiries(
    dispatch_client, driver, offer, other_driver, clock, job_context, receive_webhooks
):
    clock.advance_time(seconds=1)
    await offer_trip(dispatch_client, other_driver, await create_trip(dispatch_client))
    clock.advance_time(seconds=60)

    async with open_transaction(job_context.session_factory) as session:
        await lock_row(session, Driver, driver.id)
        await announce_expired_offers(job_context)

    [data] = await receive_webhooks("offer.expired")
    assert data["driverId"] == other_driver.id
