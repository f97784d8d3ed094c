from functools import partial

import httpx
from pydantic_core import to_json
from standardwebhooks import Webhook

from curbline.core.clock import get_utc_now
from curbline.jobs.context import JobContext
from curbline.jobs.delivery import DeliveryError, deliver_due_items
from curbline.jobs.settings import WorkerSettings
from curbline.outbox.models import OutboxItem

WEBHOOK_CONCURRENCY = 50

# Loading the CA certificates takes too long to repeat every second.
ssl_context = httpx.create_ssl_context()


async def post_webhook(client: httpx.AsyncClient, settings: WorkerSettings, item: OutboxItem) -> None:
    webhook_id = str(item.id)
    body = to_json(item.payload).decode()
    # The receiver compares this with its own wall clock to refuse replays.
    signed_at = get_utc_now()
    signature = Webhook(settings.webhook_secret.get_secret_value()).sign(webhook_id, signed_at, body)
    headers = {
        "content-type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(signed_at.timestamp())),
        "webhook-signature": signature,
    }
    response = await client.post(str(settings.webhook_url), content=body, headers=headers)
    if not response.is_success:
        raise DeliveryError(f"HTTP {response.status_code}")


async def deliver_webhooks(context: JobContext) -> None:
    # httpx's timeout applies to each read. attempt_delivery limits the whole request instead.
    async with httpx.AsyncClient(
        verify=ssl_context, timeout=None, follow_redirects=False, trust_env=False
    ) as client:
        send_item = partial(post_webhook, client, context.settings)
        await deliver_due_items(context, "webhook", send_item, concurrency=WEBHOOK_CONCURRENCY)
