import os
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import psycopg
import pytest

from dev.processes.polling import wait_until


def has_consumed_message(database_url):
    with psycopg.connect(database_url) as connection, suppress(psycopg.errors.UndefinedTable):
        return connection.execute("SELECT FROM broker.kombu_message WHERE NOT visible").rowcount > 0


@pytest.fixture
def worker_process(settings, webhook_secret, unused_tcp_port):
    worker_environment = {
        "DATABASE_URL": settings.database_url,
        "WEBHOOK_URL": f"http://127.0.0.1:{unused_tcp_port}",
        "WEBHOOK_SECRET": webhook_secret,
        "MAIL_PORT": str(unused_tcp_port),
    }
    with subprocess.Popen(
        [sys.executable, "-m", "dev.server.development_worker"],
        cwd=Path(__file__).parents[2],
        env=os.environ | worker_environment,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        yield process
        process.terminate()


async def test_second_sigint_starts_no_cold_shutdown(settings, worker_process):
    await wait_until(lambda: has_consumed_message(settings.database_url), "the worker consumes a message")
    worker_process.send_signal(signal.SIGINT)
    worker_process.stdout.readline()

    worker_process.send_signal(signal.SIGINT)

    assert "cold shutdown" not in worker_process.stdout.read().lower()
