"""Kills and restarts each process in turn. Only the killed process is restarted."""

import asyncio
import json
from collections import Counter
from dataclasses import dataclass

from dev.processes.polling import wait_until
from faults.support.fleet import wait_for_progress
from faults.support.records import WebhookEvent, Write, count_stored_writes, is_outbox_drained
from tests.support.receivers import ReceivedWebhook

# The standardwebhooks library refuses a signature after 5 minutes.
SCENARIO_TIMEOUT_SECONDS = 280
DATABASE_OUTAGE_RESPONSE_COUNT = 50


@dataclass(frozen=True)
class ScenarioResult:
    acknowledged_writes: Counter[Write]
    stored_writes: Counter[Write]
    expected_webhook_events: Counter[WebhookEvent]
    webhook_requests: list[ReceivedWebhook]
    interrupted_webhook_id: str
    status_codes: set[int]


async def wait_for_next_webhook(system, receiver):
    request_count = len(receiver.requests)

    def has_new_request():
        assert system.worker.is_running(), "The Celery worker exited"
        assert system.beat.is_running(), "Celery beat exited"
        return len(receiver.requests) > request_count

    await wait_until(has_new_request, "the worker sends a webhook")


async def crash_api_process(system, fleet):
    system.apis[0].kill()
    drivers_on_other_process = fleet.drivers[1::2]
    await wait_for_progress(drivers_on_other_process)
    await system.apis[0].start()
    await wait_for_progress(fleet.drivers)


async def block_next_webhook(receiver, webhook_type):
    """Return the id of a webhook whose response the worker awaits."""
    start_index = len(receiver.requests)
    receiver.blocked_type = webhook_type

    def list_blocked_requests():
        requests = receiver.requests[start_index:]
        return [request for request in requests if json.loads(request.body)["type"] == webhook_type]

    await wait_until(list_blocked_requests, f"the worker sends '{webhook_type}'")
    return list_blocked_requests()[-1].headers["webhook-id"]


async def crash_worker(system, fleet, receiver):
    """Return the id of the webhook whose delivery the kill interrupted."""
    webhook_id = await block_next_webhook(receiver, "trip.updated")
    system.worker.kill()
    receiver.unblock_event.set()
    await wait_for_progress(fleet.drivers)
    await system.worker.start()
    await wait_for_next_webhook(system, receiver)
    return webhook_id


async def crash_redis(system, fleet):
    system.redis.kill()
    await wait_for_progress(fleet.drivers)
    await system.redis.start()
    await wait_for_progress(fleet.drivers)


async def crash_postgresql(system, fleet):
    system.postgresql.kill()
    response_count = len(fleet.status_codes) + DATABASE_OUTAGE_RESPONSE_COUNT
    await wait_until(lambda: len(fleet.status_codes) >= response_count, "the API answers without a database")
    await system.postgresql.start()
    await wait_for_progress(fleet.drivers)


async def run_scenario(system, fleet, receiver):
    async with asyncio.timeout(SCENARIO_TIMEOUT_SECONDS):
        async with fleet.run_shifts():
            await wait_for_next_webhook(system, receiver)
            await wait_for_progress(fleet.drivers)
            await crash_api_process(system, fleet)
            interrupted_webhook_id = await crash_worker(system, fleet, receiver)
            await crash_redis(system, fleet)
            await crash_postgresql(system, fleet)
        await wait_until(lambda: is_outbox_drained(system), "no outbox item is pending")

    return ScenarioResult(
        acknowledged_writes=fleet.log.writes.copy(),
        stored_writes=count_stored_writes(system),
        expected_webhook_events=fleet.log.webhook_events.copy(),
        webhook_requests=receiver.requests.copy(),
        interrupted_webhook_id=interrupted_webhook_id,
        status_codes=set(fleet.status_codes),
    )
