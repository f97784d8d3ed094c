from sqlalchemy import select

from curbline.outbox.models import OutboxItem
from tests.support.actions import get_json, parse_success
from tests.support.builders import create_id, format_time


def build_dispatch_message(**fields):
    return {"id": create_id(), "channel": "dispatch", "body": "Use the east door"} | fields


def build_driver_message(trip, **fields):
    return {
        "id": create_id(),
        "tripId": trip["id"],
        "offerId": trip["offerId"],
        "channel": "passenger",
        "body": "5 minutes away",
        "sentAt": format_time(),
    } | fields


async def emit_message(driver_socket, trip, **fields):
    """Return the ack whether or not it is an error."""
    return await driver_socket.send_event("message:send", build_driver_message(trip, **fields))


async def send_driver_message(driver_socket, trip, **fields):
    ack = await emit_message(driver_socket, trip, **fields)
    assert "message" in ack, ack
    return ack["message"]


async def post_dispatch_message(dispatch_client, trip, **fields):
    """Return the response whatever its status."""
    return await dispatch_client.post(
        f"/dispatch/trips/{trip['id']}/messages", json=build_dispatch_message(**fields)
    )


async def send_dispatch_message(dispatch_client, trip, **fields):
    return parse_success(await post_dispatch_message(dispatch_client, trip, **fields))


async def post_delivery_receipt(dispatch_client, message):
    """Return the response whatever its status."""
    return await dispatch_client.post(f"/dispatch/messages/{message['id']}/delivery-receipt")


async def list_driver_messages(driver, trip, **query):
    return (await get_json(driver.client, f"/trips/{trip['id']}/messages", **query))["items"]


async def list_dispatch_messages(dispatch_client, trip, **query):
    return (await get_json(dispatch_client, f"/dispatch/trips/{trip['id']}/messages", **query))["items"]


async def list_message_webhooks(session_factory):
    async with session_factory() as session:
        payloads = await session.scalars(select(OutboxItem.payload).where(OutboxItem.kind == "webhook"))
    return [payload["data"] for payload in payloads if payload["type"] == "message.created"]
