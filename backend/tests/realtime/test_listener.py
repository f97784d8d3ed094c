import pytest
from sqlalchemy import event, func, select, text

from curbline.core.database import open_transaction
from curbline.outbox.notifications import NOTIFICATION_CHANNEL, notify_driver
from curbline.realtime import listener
from tests.support.database_faults import refuse_connections, terminate_listener, wait_for_blocked_query
from tests.support.messages import send_dispatch_message


@pytest.fixture(autouse=True)
def short_listener_intervals(monkeypatch):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0.05)
    monkeypatch.setattr(listener, "PING_INTERVAL_SECONDS", 0.05)


@pytest.fixture
def single_partition(monkeypatch):
    monkeypatch.setattr(listener, "PARTITION_COUNT", 1)


@pytest.fixture
def listener_connections(monkeypatch):
    connections = []
    wait_until_closed = listener.wait_until_closed

    async def record_connection(connection):
        connections.append(connection)
        await wait_until_closed(connection)

    monkeypatch.setattr(listener, "wait_until_closed", record_connection)
    return connections


async def test_slow_event_is_emitted_before_later_event(
    database_url, session_factory, driver, active_trip, driver_socket
):
    async with open_transaction(session_factory) as blocking_session:
        await blocking_session.execute(text("LOCK TABLE offers"))
        async with open_transaction(session_factory) as session:
            await notify_driver(session, driver.id, "trip:update", active_trip["offerId"])
            await notify_driver(session, driver.id, "account:inactive")
        await wait_for_blocked_query(database_url)

    await driver_socket.wait_for_event("account:inactive")
    assert driver_socket.get_event_names() == ["trip:update", "account:inactive"]


async def test_rollback_emits_nothing(session_factory, dispatch_client, driver, active_trip, driver_socket):
    async with session_factory() as session:
        await notify_driver(session, driver.id, "trip:update", active_trip["offerId"])
        await session.rollback()

    await send_dispatch_message(dispatch_client, active_trip)

    await driver_socket.wait_for_event("message:new")
    assert driver_socket.get_event_names() == ["message:new"]


@pytest.mark.usefixtures("single_partition")
async def test_notification_for_unconnected_driver_runs_no_query(
    session_factory, driver, offer, other_driver, connect_socket
):
    other_socket = await connect_socket(other_driver)
    queries = []

    async with open_transaction(session_factory) as session:
        await notify_driver(session, driver.id, "trip:update", offer["offerId"])
        await notify_driver(session, other_driver.id, "account:inactive")
        event.listen(session.get_bind(), "before_cursor_execute", lambda *query: queries.append(query))

    await other_socket.wait_for_event("account:inactive")
    assert queries == []


async def test_invalid_notification_is_skipped(session_factory, dispatch_client, active_trip, driver_socket):
    async with open_transaction(session_factory) as session:
        await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, "{")))

    message = await send_dispatch_message(dispatch_client, active_trip)

    assert await driver_socket.wait_for_event("message:new") == message


async def test_failure_to_load_event_disconnects_socket(session_factory, driver, driver_socket):
    async with open_transaction(session_factory) as session:
        await notify_driver(session, driver.id, "trip:update", "unknown-offer")

    assert await driver_socket.wait_for_event("disconnect") == "server disconnect"


async def test_end_of_database_outage_disconnects_sockets(database_url, driver_socket):
    async with refuse_connections(database_url):
        assert driver_socket.events == []

    assert await driver_socket.wait_for_event("disconnect") == "server disconnect"


async def test_reconnected_listener_emits_events(
    database_url, dispatch_client, driver, active_trip, driver_socket, connect_socket
):
    await terminate_listener(database_url)
    await driver_socket.wait_for_event("disconnect")
    new_socket = await connect_socket(driver)

    message = await send_dispatch_message(dispatch_client, active_trip)

    assert await new_socket.wait_for_event("message:new") == message


async def test_unresponsive_connection_is_replaced(listener_connections, driver_socket, monkeypatch):
    monkeypatch.setattr(listener, "PING_TIMEOUT_SECONDS", 0.2)

    # The connection stays open and receives nothing, as when the network drops its packets.
    listener_connections[0]._transport.pause_reading()

    await driver_socket.wait_for_event("disconnect")
    assert listener_connections[0].is_closed()
