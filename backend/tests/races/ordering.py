"""Runs requests concurrently in a chosen order, by queueing them on a lock that the test holds."""

import asyncio

from sqlalchemy import text

from curbline.core.database import lock_row
from curbline.drivers.models import Driver
from tests.support.sockets import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS

COPY_COUNT = 20
COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_blocked_queries(session_factory):
    async with session_factory() as session:
        return await session.scalar(COUNT_BLOCKED_QUERIES)


async def start_blocked_tasks(session_factory, requests):
    """Start each of `requests` once the previous one waits for a database lock."""
    tasks = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        for request in requests:
            tasks.append(asyncio.create_task(request))
            while await count_blocked_queries(session_factory) < len(tasks):
                assert not tasks[-1].done(), f"Request {len(tasks)} took no lock: {tasks[-1].result()}"
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return tasks


async def race_on_driver_locks(session_factory, drivers, *requests):
    """Return the results of `requests`, which are all in progress before the first gets a driver's lock."""
    async with session_factory() as session:
        for driver in drivers:
            await lock_row(session, Driver, driver.id)
        tasks = await start_blocked_tasks(session_factory, requests)
    return await asyncio.gather(*tasks)


async def race_on_table_writes(session_factory, table_name, *requests):
    """Return the results of `requests`, which are all in progress before any writes to the table."""
    async with session_factory() as session:
        await session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        tasks = await start_blocked_tasks(session_factory, requests)
    return await asyncio.gather(*tasks)


async def send_parallel_copies(send_request):
    return await asyncio.gather(*(send_request() for _ in range(COPY_COUNT)))


def list_outcomes(responses):
    """Return 'ok' or the error code of each response."""
    return ["ok" if response.is_success else response.json()["code"] for response in responses]
