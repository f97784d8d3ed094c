import asyncio
import threading
from unittest.mock import AsyncMock

from curbline.core.clock import get_utc_now
from curbline.core.database import open_transaction
from curbline.jobs.celery_app import create_celery_app
from curbline.outbox.service import enqueue_webhook
from tests.support.sockets import TIMEOUT_SECONDS, wait_until


def test_beat_schedules_every_job(job_context):
    celery_app = create_celery_app(job_context.settings)

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} == {
        "announce_expired_offers",
        "announce_tracking_changes",
        "delete_expired_rows",
        "deliver_mail",
        "deliver_webhooks",
        "offer_scheduled_trips",
    }


def test_worker_has_more_threads_than_jobs(job_context):
    config = create_celery_app(job_context.settings).conf

    assert config.worker_concurrency > len(config.beat_schedule)


async def test_task_runs_its_job_in_a_worker_thread(job_context, session_factory, webhook_receiver):
    task = create_celery_app(job_context.settings).tasks["deliver_webhooks"]
    async with open_transaction(session_factory) as session:
        enqueue_webhook(session, "shift.started", {}, get_utc_now())

    await asyncio.to_thread(task)

    assert len(webhook_receiver.requests) == 1


async def test_task_skips_job_that_is_still_running(job_context, monkeypatch):
    finish_event = threading.Event()
    mock_run_job = AsyncMock(side_effect=lambda *_: finish_event.wait(TIMEOUT_SECONDS))
    monkeypatch.setattr("curbline.jobs.celery_app.run_job", mock_run_job)
    task = create_celery_app(job_context.settings).tasks["deliver_webhooks"]
    first_run = asyncio.create_task(asyncio.to_thread(task))
    await wait_until(lambda: mock_run_job.called)

    await asyncio.to_thread(task)
    finish_event.set()
    await first_run

    assert mock_run_job.call_count == 1
