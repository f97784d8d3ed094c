"""Every task is periodic and reads its work from the database, so a lost task message loses nothing."""

import asyncio
from collections.abc import Awaitable, Callable
from threading import Lock

from celery import Celery
from structlog.contextvars import bind_contextvars

from curbline.core.clock import get_utc_now
from curbline.core.database import create_database_engine, create_session_factory
from curbline.core.logs import configure_logging, logger
from curbline.jobs.context import JobContext
from curbline.jobs.mail import deliver_mail
from curbline.jobs.offers import announce_expired_offers, offer_scheduled_trips
from curbline.jobs.retention import delete_expired_rows
from curbline.jobs.settings import WorkerSettings
from curbline.jobs.tracking import announce_tracking_changes
from curbline.jobs.webhooks import deliver_webhooks

Job = Callable[[JobContext], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    deliver_webhooks: 1,
    deliver_mail: 2,
    announce_expired_offers: 2,
    announce_tracking_changes: 2,
    offer_scheduled_trips: 5,
    delete_expired_rows: 60,
}

# Ends a run that waits on a dead database connection, which would otherwise exclude all later runs.
JOB_TIMEOUT_SECONDS = 120
TASK_MESSAGE_LIFETIME_SECONDS = 60


async def run_job(job: Job, settings: WorkerSettings) -> None:
    bind_contextvars(job=job.__name__)
    # Each run has its own event loop, and an asyncpg connection works only on the loop that opened it.
    engine = create_database_engine(settings.database_url)
    try:
        async with asyncio.timeout(JOB_TIMEOUT_SECONDS):
            await job(JobContext(settings, get_utc_now, create_session_factory(engine)))
    except Exception:
        # Celery would log the exception's message, in which PostgreSQL can quote a row.
        logger.exception("job_failed")
    finally:
        await engine.dispose()


def register_job(app: Celery, job: Job, interval_seconds: int, settings: WorkerSettings) -> None:
    run_lock = Lock()

    @app.task(name=job.__name__, shared=False)
    def run_unless_running() -> None:
        if run_lock.acquire(blocking=False):
            try:
                asyncio.run(run_job(job, settings))
            finally:
                run_lock.release()

    app.add_periodic_task(
        interval_seconds, run_unless_running.s(), name=job.__name__, expires=TASK_MESSAGE_LIFETIME_SECONDS
    )


def create_celery_app(settings: WorkerSettings) -> Celery:
    configure_logging(settings.log_level)
    app = Celery("curbline", broker=settings.celery_broker_url)
    app.conf.update(
        # A job occupies at most one thread, so a slow job cannot delay another. The additional thread
        # discards the messages of jobs that are already running.
        worker_pool="threads",
        worker_concurrency=len(INTERVAL_SECONDS_BY_JOB) + 1,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # The default scheduler writes a state file, which intervals this short do not need.
        beat_scheduler="celery.beat:Scheduler",
    )
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        register_job(app, job, interval_seconds, settings)
    return app
