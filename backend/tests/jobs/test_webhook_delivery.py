import asyncio
from datetime import timedelta

import pytest

from curbline.core.database import open_transaction
from curbline.jobs.webhooks import WEBHOOK_CONCURRENCY, deliver_webhooks
from curbline.outbox.deliveries import LEASE_DURATION, MAX_ATTEMPT_COUNT, claim_due_items
from curbline.outbox.models import OutboxItem
from curbline.outbox.service import enqueue_webhook
from tests.support.actions import get_json, parse_error, post_json
from tests.support.builders import START_TIME, build_shift_end
from tests.support.passwords import request_password_reset
from tests.support.sockets import wait_until
from tests.support.worker import list_rows

BACKLOG_SIZE = 3 * WEBHOOK_CONCURRENCY


async def list_deliveries(dispatch_client, **query):
    return (await get_json(dispatch_client, "/dispatch/webhook-deliveries", **query))["items"]


def get_webhook_ids(webhook_receiver):
    return [request.headers["webhook-id"] for request in webhook_receiver.requests]


@pytest.fixture
async def failed_delivery(dispatch_client, shift, job_context, webhook_receiver, session_factory, clock):
    """Leaves the clock at the time of the last attempt."""
    webhook_receiver.status_code = 500
    for _ in range(MAX_ATTEMPT_COUNT):
        [item] = await list_rows(session_factory, OutboxItem)
        clock.now = item.next_attempt_at
        await deliver_webhooks(job_context)
    [delivery] = await list_deliveries(dispatch_client)
    return delivery


@pytest.fixture
async def backlog(session_factory, clock):
    async with open_transaction(session_factory) as session:
        for _ in range(BACKLOG_SIZE):
            enqueue_webhook(session, "shift.started", {}, clock())


async def test_delivered_webhook_is_not_sent_again(shift, job_context, webhook_receiver, clock):
    await deliver_webhooks(job_context)
    clock.advance_time(days=1)

    await deliver_webhooks(job_context)

    assert len(webhook_receiver.requests) == 1


async def test_retry_keeps_id_and_payload(shift, job_context, webhook_receiver, clock):
    webhook_receiver.status_code = 503
    await deliver_webhooks(job_context)
    clock.advance_time(seconds=2)

    await deliver_webhooks(job_context)

    first, second = webhook_receiver.requests
    assert second.headers["webhook-id"] == first.headers["webhook-id"]
    assert second.verify_payload() == first.verify_payload()


async def test_retry_waits_for_its_delay(shift, job_context, webhook_receiver, clock):
    webhook_receiver.status_code = 503
    await deliver_webhooks(job_context)
    clock.advance_time(seconds=1)

    await deliver_webhooks(job_context)

    assert len(webhook_receiver.requests) == 1


async def test_retries_continue_beyond_24_hours(failed_delivery, clock):
    assert clock() - START_TIME > timedelta(hours=24)


async def test_failed_delivery_is_listed_with_its_error(failed_delivery):
    assert (failed_delivery["payload"]["type"], failed_delivery["lastError"]) == ("shift.started", "HTTP 500")


async def test_resend_delivers_with_same_id(dispatch_client, failed_delivery, job_context, webhook_receiver):
    webhook_receiver.status_code = 200
    webhook_receiver.requests.clear()

    await post_json(dispatch_client, f"/dispatch/webhook-deliveries/{failed_delivery['id']}/resend")
    await deliver_webhooks(job_context)

    assert get_webhook_ids(webhook_receiver) == [failed_delivery["id"]]


async def test_resent_delivery_leaves_failed_list(dispatch_client, failed_delivery):
    await post_json(dispatch_client, f"/dispatch/webhook-deliveries/{failed_delivery['id']}/resend")

    assert await list_deliveries(dispatch_client) == []


async def test_mail_is_not_listed_as_delivery(dispatch_client, anonymous_client, driver):
    await request_password_reset(anonymous_client, driver.username)

    assert await list_deliveries(dispatch_client, status="pending") == []


async def test_resend_of_mail_returns_404(dispatch_client, anonymous_client, driver, session_factory):
    await request_password_reset(anonymous_client, driver.username)
    [mail_item] = await list_rows(session_factory, OutboxItem)

    response = await dispatch_client.post(f"/dispatch/webhook-deliveries/{mail_item.id}/resend")

    assert parse_error(response) == (404, "not-found")


async def test_redirect_is_a_failure_and_not_followed(dispatch_client, shift, job_context, webhook_receiver):
    webhook_receiver.status_code = 307

    await deliver_webhooks(job_context)

    [delivery] = await list_deliveries(dispatch_client, status="pending")
    assert delivery["lastError"] == "HTTP 307"
    assert [request.path for request in webhook_receiver.requests] == ["/webhooks"]


async def test_unanswered_request_times_out(
    dispatch_client, shift, job_context, webhook_receiver, monkeypatch
):
    monkeypatch.setattr("curbline.jobs.delivery.DELIVERY_TIMEOUT_SECONDS", 0.1)
    webhook_receiver.blocked_type = "shift.started"

    await deliver_webhooks(job_context)

    [delivery] = await list_deliveries(dispatch_client, status="pending")
    assert delivery["lastError"] == "TimeoutError"


async def test_unanswered_request_does_not_delay_later_webhook(driver, shift, job_context, webhook_receiver):
    webhook_receiver.blocked_type = "shift.started"
    delivery_task = asyncio.create_task(deliver_webhooks(job_context))
    await wait_until(lambda: webhook_receiver.requests)

    await post_json(driver.client, f"/shifts/{shift['id']}/end", build_shift_end())
    await wait_until(lambda: webhook_receiver.get_verified_payloads("shift.ended"))
    webhook_receiver.unblock_event.set()
    await delivery_task

    items = await list_rows(job_context.session_factory, OutboxItem)
    assert [item.status for item in items] == ["delivered", "delivered"]


async def test_parallel_runs_send_each_webhook_once(backlog, job_context, webhook_receiver):
    await asyncio.gather(deliver_webhooks(job_context), deliver_webhooks(job_context))

    webhook_ids = get_webhook_ids(webhook_receiver)
    assert len(webhook_ids) == len(set(webhook_ids)) == BACKLOG_SIZE


async def test_webhook_of_crashed_worker_is_sent_after_lease(shift, session_factory, clock, receive_webhooks):
    async with open_transaction(session_factory) as session:
        await claim_due_items(session, "webhook", clock(), limit=1)

    clock.now += LEASE_DURATION

    assert len(await receive_webhooks("shift.started")) == 1
