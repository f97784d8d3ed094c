"""Faults in a test's own database. The PostgreSQL server and its other databases are unaffected."""

import asyncio
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from curbline.realtime.listener import LISTENER_APPLICATION_NAME
from dev.server.database import build_database_url
from tests.support.sockets import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS

TERMINATE_CONNECTIONS = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1"


async def run_admin_query(query, *arguments):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        return await connection.fetch(query, *arguments)
    finally:
        await connection.close()


async def terminate_listener(database_url):
    await run_admin_query(
        f"{TERMINATE_CONNECTIONS} AND application_name = $2",
        make_url(database_url).database,
        LISTENER_APPLICATION_NAME,
    )


async def wait_for_blocked_query(database_url):
    query = "SELECT pid FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'"
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await run_admin_query(query, make_url(database_url).database):
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def refuse_connections(database_url):
    database_name = make_url(database_url).database
    await run_admin_query(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    try:
        await run_admin_query(TERMINATE_CONNECTIONS, database_name)
        yield
    finally:
        await run_admin_query(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")
