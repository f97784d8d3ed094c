import asyncio

import pytest
from sqlalchemy import select, update

from curbline import main
from curbline.core.database import open_read_session, open_transaction
from curbline.drivers.models import Driver
from tests.support.actions import create_client, get_json, parse_error
from tests.support.database_faults import refuse_connections, wait_for_blocked_query
from tests.support.messages import emit_message
from tests.support.sockets import get_handshake_result


@pytest.fixture
def single_connection_pool(monkeypatch):
    monkeypatch.setattr(main, "DATABASE_POOL_SIZE", 1)
    monkeypatch.setattr(main, "DATABASE_POOL_TIMEOUT_SECONDS", 0.05)


async def test_health_needs_no_credential(anonymous_client):
    assert await get_json(anonymous_client, "/health") == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me/state"])
async def test_database_outage_returns_503(database_url, driver, path):
    async with refuse_connections(database_url):
        pooled_connection_response = await driver.client.get(path)
        new_connection_response = await driver.client.get(path)

    assert parse_error(pooled_connection_response) == (503, "service-unavailable")
    assert parse_error(new_connection_response) == (503, "service-unavailable")


async def test_health_recovers_after_database_outage(database_url, anonymous_client):
    async with refuse_connections(database_url):
        await anonymous_client.get("/health")

    assert await get_json(anonymous_client, "/health") == {"status": "ok"}


async def test_app_started_without_database_returns_503(settings, unreachable_database_url):
    app = main.create_app(settings.model_copy(update={"database_url": unreachable_database_url}))

    async with app.router.lifespan_context(app):
        response = await create_client(app).get("/health")

    assert parse_error(response) == (503, "service-unavailable")


async def test_database_outage_refuses_handshake_as_unavailable(database_url, server_url, driver):
    async with refuse_connections(database_url):
        result = await get_handshake_result(server_url, {"token": driver.access_token})

    assert result == "service-unavailable"


async def test_database_outage_refuses_message_as_unavailable(database_url, active_trip, driver_socket):
    async with refuse_connections(database_url):
        ack = await emit_message(driver_socket, active_trip)

    assert ack["error"]["code"] == "service-unavailable"


@pytest.mark.usefixtures("single_connection_pool")
async def test_pool_timeout_returns_503(session_factory, anonymous_client):
    async with session_factory() as session:
        await session.execute(select(1))
        response = await anonymous_client.get("/dispatch/regions")

    assert parse_error(response) == (503, "service-unavailable")


async def test_unique_violation_in_race_returns_409(
    database_url, session_factory, dispatch_client, driver, other_driver
):
    async with open_transaction(session_factory) as session:
        await session.execute(update(Driver).where(Driver.id == other_driver.id).values(username="dana"))
        request_task = asyncio.create_task(
            dispatch_client.patch(f"/dispatch/drivers/{driver.id}", json={"username": "dana"})
        )
        await wait_for_blocked_query(database_url)

    assert parse_error(await request_task) == (409, "id-conflict")


async def test_unhandled_exception_returns_500(app, anonymous_client):
    app.add_api_route("/failure", lambda: 1 / 0)

    assert parse_error(await anonymous_client.get("/failure")) == (500, "internal-error")


@pytest.mark.usefixtures("single_connection_pool")
async def test_connection_is_transactional_after_read_session(session_factory, driver):
    async with open_read_session(session_factory) as session:
        await session.execute(select(1))

    async with session_factory() as session:
        await session.execute(update(Driver).values(username="dana"))
        await session.rollback()

    assert (await get_json(driver.client, "/me"))["username"] == driver.username
