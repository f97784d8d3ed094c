import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from standardwebhooks import Webhook

from curbline.core.database import open_transaction
from curbline.messages.schemas import DriverMessageCreate
from curbline.workflows.messages import send_driver_message

OTHER_SECRET = "whsec_" + "B" * 32


@pytest.fixture
def create_message_event(app, driver, active_trip):
    async def create_message_event(channel="dispatch"):
        now = datetime.now(UTC)
        message = DriverMessageCreate(
            id=uuid4(),
            trip_id=active_trip["id"],
            offer_id=active_trip["offerId"],
            channel=channel,
            body="Arrived",
            sent_at=now,
        )
        async with open_transaction(app.state.context.session_factory) as session:
            await send_driver_message(session, driver.id, message, now)
        return json.dumps({"type": "message.created", "data": message.model_dump(mode="json", by_alias=True)})

    return create_message_event


async def post_webhook(console, secret, body):
    now = datetime.now(UTC)
    headers = {
        "webhook-id": "webhook-1",
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign("webhook-1", now, body),
    }
    return await console.post("/webhooks", content=body, headers=headers)


async def list_messages(dispatch, trip):
    return await dispatch.list_items(f"/trips/{trip['id']}/messages")


@pytest.mark.parametrize(
    ("channel", "expected_body"),
    [("dispatch", "Received: Arrived"), ("passenger", "Thank you, coming out now.")],
)
async def test_driver_message_gets_a_reply(
    console, dispatch, webhook_secret, active_trip, create_message_event, channel, expected_body
):
    await post_webhook(console, webhook_secret, await create_message_event(channel))

    [_, reply] = await list_messages(dispatch, active_trip)

    assert (reply["sender"], reply["body"]) == (channel, expected_body)


async def test_driver_message_gets_a_delivery_receipt(
    console, dispatch, webhook_secret, active_trip, create_message_event
):
    await post_webhook(console, webhook_secret, await create_message_event())

    [message, _] = await list_messages(dispatch, active_trip)

    assert message["state"] == "delivered"


async def test_redelivered_webhook_adds_no_reply(
    console, dispatch, webhook_secret, active_trip, create_message_event
):
    event = await create_message_event()
    await post_webhook(console, webhook_secret, event)

    await post_webhook(console, webhook_secret, event)

    assert len(await list_messages(dispatch, active_trip)) == 2


async def test_webhook_signed_with_another_secret_returns_401(console, create_message_event):
    response = await post_webhook(console, OTHER_SECRET, await create_message_event())

    assert response.status_code == 401
