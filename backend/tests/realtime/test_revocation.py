import asyncio
import time
from types import SimpleNamespace

import pytest
from sqlalchemy import delete, text, update

from curbline.auth import tokens
from curbline.auth.models import AuthSession
from curbline.core.database import lock_row, open_transaction
from curbline.drivers.models import Driver
from curbline.locations.report_writer import ReportWriter
from curbline.outbox.notifications import notify_driver
from tests.support.actions import deactivate_driver, post_json
from tests.support.builders import PASSWORD, create_id
from tests.support.database_faults import wait_for_blocked_query
from tests.support.messages import emit_message, list_dispatch_messages, send_driver_message
from tests.support.sockets import get_handshake_result


async def test_sign_out_disconnects_socket(driver, driver_socket):
    await post_json(driver.client, "/auth/logout")

    assert await driver_socket.wait_for_event("disconnect") == "server disconnect"


async def test_sign_in_on_another_phone_disconnects_socket(anonymous_client, driver, driver_socket):
    await post_json(anonymous_client, "/auth/login", {"username": driver.username, "password": PASSWORD})

    assert await driver_socket.wait_for_event("disconnect") == "server disconnect"


async def test_deactivation_emits_account_inactive_before_disconnect(
    dispatch_client, driver, active_trip, driver_socket
):
    await deactivate_driver(dispatch_client, driver)

    await driver_socket.wait_for_event("disconnect")
    assert driver_socket.get_event_names() == ["account:inactive", "disconnect"]


async def test_socket_outlives_its_access_token(driver, active_trip, driver_socket, monkeypatch):
    monkeypatch.setattr(tokens, "time", SimpleNamespace(time=lambda: time.time() + 3600))

    message = await send_driver_message(driver_socket, active_trip)

    assert (await driver.client.get("/me")).status_code == 401
    assert await driver_socket.wait_for_event("message:new") == message


async def test_revocation_after_handshake_query_refuses_socket(
    server_url, driver, driver_socket, monkeypatch
):
    write_report = ReportWriter.write_report

    async def authenticate_then_revoke(*arguments):
        await write_report(*arguments)
        await post_json(driver.client, "/auth/logout")
        await driver_socket.wait_for_event("disconnect")

    monkeypatch.setattr(ReportWriter, "write_report", authenticate_then_revoke)

    assert await get_handshake_result(server_url, {"token": driver.access_token}) == "invalid-token"


async def test_event_loaded_after_revocation_is_not_emitted(
    database_url, session_factory, driver, active_trip, driver_socket
):
    async with open_transaction(session_factory) as blocking_session:
        await blocking_session.execute(text("LOCK TABLE offers"))
        async with open_transaction(session_factory) as session:
            await notify_driver(session, driver.id, "trip:update", active_trip["offerId"])
        await wait_for_blocked_query(database_url)
        await post_json(driver.client, "/auth/logout")

    await driver_socket.wait_for_event("disconnect")
    assert driver_socket.get_event_names() == ["disconnect"]


@pytest.mark.parametrize(
    ("status", "expected_code"), [("active", "invalid-token"), ("deactivated", "account-inactive")]
)
async def test_message_is_refused_when_revocation_notification_is_lost(
    session_factory, active_trip, driver_socket, status, expected_code
):
    async with open_transaction(session_factory) as session:
        await session.execute(update(Driver).values(status=status))
        await session.execute(delete(AuthSession))

    ack = await emit_message(driver_socket, active_trip)

    assert ack["error"]["code"] == expected_code


async def test_message_that_waited_for_revocation_lock_is_not_stored(
    database_url, session_factory, dispatch_client, driver, active_trip, driver_socket
):
    async with open_transaction(session_factory) as session:
        await lock_row(session, Driver, driver.id)
        send_task = asyncio.create_task(emit_message(driver_socket, active_trip))
        await wait_for_blocked_query(database_url)
        await session.execute(delete(AuthSession))

    assert (await send_task)["error"]["code"] == "invalid-token"
    assert await list_dispatch_messages(dispatch_client, active_trip) == []


async def test_revocation_of_earlier_auth_session_keeps_socket(
    session_factory, driver, active_trip, driver_socket
):
    async with open_transaction(session_factory) as session:
        await notify_driver(session, driver.id, "session:revoked", create_id())
        await notify_driver(session, driver.id, "trip:update", active_trip["offerId"])

    assert await driver_socket.wait_for_event("trip:update") == active_trip
