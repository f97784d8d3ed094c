"""Runs the real Celery worker and beat on the development broker."""

import signal
from concurrent.futures import ProcessPoolExecutor

from celery.signals import worker_ready

from curbline.jobs.celery_app import create_celery_app
from curbline.jobs.settings import WorkerSettings
from dev.server.broker import build_broker_url, reset_broker
from dev.server.database import get_database_url


@worker_ready.connect
def handle_sigint_as_sigterm(**_arguments: object) -> None:
    """Ctrl-C sends SIGINT from both the terminal and concurrently, and a second one crashes a thread pool."""
    signal.signal(signal.SIGINT, signal.getsignal(signal.SIGTERM))


if __name__ == "__main__":
    database_url = get_database_url()
    # Kombu keeps its connection pool for the life of a process, and the forked beat would share it.
    with ProcessPoolExecutor(max_workers=1) as executor:
        executor.submit(reset_broker, database_url).result()
    settings = WorkerSettings(
        database_url=database_url,
        celery_broker_url=build_broker_url(database_url),
        mail_server="127.0.0.1",
        mail_from="dispatch@example.com",
    )
    create_celery_app(settings).start(["--quiet", "worker", "--beat"])
