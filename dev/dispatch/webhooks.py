from uuid import UUID, uuid5

from fastapi import APIRouter, HTTPException, Request
from standardwebhooks import Webhook, WebhookVerificationError

from dev.client.api_client import ApiClient, ApiResponseError, JsonObject, build_path
from dev.dispatch.context import Context

MAX_MESSAGE_LENGTH = 500

DEFAULT_PASSENGER_REPLY = "OK, thank you."
PASSENGER_REPLIES = {
    "arrived": "Thank you, coming out now.",
    "5 minutes away": "Great, I will wait by the door.",
    "running late": "No problem, thanks for letting me know.",
}

router = APIRouter()


def build_reply(message: JsonObject) -> JsonObject:
    if message["channel"] == "passenger":
        body = PASSENGER_REPLIES.get(message["body"].lower(), DEFAULT_PASSENGER_REPLY)
    else:
        body = f"Received: {message['body']}"[:MAX_MESSAGE_LENGTH]
    # A webhook can arrive twice. With an id derived from the message, the server stores one reply.
    return {"id": uuid5(UUID(message["id"]), "reply"), "channel": message["channel"], "body": body}


async def answer_message(dispatch: ApiClient, message: JsonObject) -> None:
    try:
        await dispatch.post_json(build_path("messages", message["id"], "delivery-receipt"))
        await dispatch.post_json(build_path("trips", message["tripId"], "messages"), build_reply(message))
    except ApiResponseError as error:
        # A 4xx, such as the refusal of a thread that has closed, would recur on every redelivery.
        if not error.response.is_client_error:
            raise


@router.post("/webhooks", status_code=204)
async def receive_webhook(request: Request, context: Context) -> None:
    try:
        event = Webhook(context.webhook_secret).verify(await request.body(), dict(request.headers))
    except (WebhookVerificationError, ValueError) as error:
        raise HTTPException(401, f"Webhook signature is invalid: {error}") from None
    if event["type"] == "message.created":
        await answer_message(context.dispatch, event["data"])
    context.recent_webhooks.appendleft(event)
