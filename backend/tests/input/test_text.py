"""What people type comes back as typed, on every path that carries it."""

import pytest

from tests.support.actions import complete_trip, get_json, post_json, start_trip
from tests.support.builders import PICKUP, build_driver, build_vehicle
from tests.support.messages import send_dispatch_message, send_driver_message
from tests.support.trip_log import list_trip_log_rows

TEXTS = {
    "composed and combining accents": "Zoë Nuñez, Zoe\u0308 Nun\u0303ez",
    "emoji sequences": "👩🏽‍🦽 🇯🇲 ♿️",
    "markup": '<script>alert("&amp;")</script> {{ 1 + 1 }} %s \'; -- \\n',
}

pytestmark = pytest.mark.parametrize("text", TEXTS.values(), ids=TEXTS)


@pytest.fixture
async def invited_driver(dispatch_client, text):
    vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle())
    account = build_driver(vehicleId=vehicle["id"], displayName=text, password=None)
    return await post_json(dispatch_client, "/dispatch/drivers", account)


def get_type_and_greeting(mail):
    return mail.message.get_body().get_content_type(), mail.text.splitlines()[0]


async def test_driver_and_vehicle_names_come_back_unchanged(create_driver, text):
    driver = await create_driver({"label": text}, displayName=text)

    account = await get_json(driver.client, "/me")

    assert (account["displayName"], account["vehicle"]["label"]) == (text, text)


async def test_trip_text_reaches_driver_unchanged(dispatch_client, driver, shift, text):
    trip = await start_trip(
        dispatch_client, driver, passengerFirstName=text, notes=text, pickup=PICKUP | {"address": text}
    )

    assert (trip["passengerFirstName"], trip["notes"], trip["pickup"]["address"]) == (text, text, text)


async def test_address_reaches_trip_log_unchanged(dispatch_client, driver, shift, text):
    await complete_trip(driver, await start_trip(dispatch_client, driver, pickup=PICKUP | {"address": text}))

    [row] = await list_trip_log_rows(dispatch_client)

    assert row["pickupAddress"] == text


async def test_dispatch_message_reaches_socket_unchanged(dispatch_client, active_trip, driver_socket, text):
    await send_dispatch_message(dispatch_client, active_trip, body=text)

    assert (await driver_socket.wait_for_event("message:new"))["body"] == text


async def test_driver_message_reaches_webhook_unchanged(active_trip, driver_socket, receive_webhooks, text):
    await send_driver_message(driver_socket, active_trip, body=text)

    [data] = await receive_webhooks("message.created")

    assert data["body"] == text


async def test_name_stays_text_in_invitation_mail(invited_driver, receive_mails, text):
    [mail] = await receive_mails()

    assert get_type_and_greeting(mail) == ("text/plain", f"Hello {text},")


async def test_name_stays_text_in_deletion_mail(dispatch_client, invited_driver, receive_mails, text):
    await post_json(dispatch_client, f"/dispatch/drivers/{invited_driver['id']}/erase")

    [mail] = await receive_mails()

    assert get_type_and_greeting(mail) == ("text/plain", f"Hello {text},")
