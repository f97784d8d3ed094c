"""The processes that docs/deployment.md describes, with a PostgreSQL and a Redis of their own."""

import asyncio
import os
import shutil
import subprocess
import sys
import sysconfig
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from tempfile import TemporaryDirectory

import pytest

from dev.processes.polling import TIMEOUT_SECONDS
from dev.processes.postgresql import build_database_url, create_postgresql_process
from dev.processes.server_process import LOOPBACK_HOST, ServerProcess, find_free_ports, is_port_open
from tests.support.actions import PUBLIC_URL
from tests.support.receivers import WEBHOOK_SECRET

API_PROCESS_COUNT = 2
API_COMMAND = "uvicorn --factory curbline.main:create_app --ws websockets-sansio --log-level warning"


@dataclass(frozen=True)
class System:
    environment: dict[str, str]
    api_urls: list[str]
    postgresql: ServerProcess
    redis: ServerProcess
    apis: list[ServerProcess]
    worker: ServerProcess
    beat: ServerProcess

    async def start_database(self):
        await self.postgresql.start()
        self.run_cli("migrate-database")

    async def start_all_processes(self):
        await self.start_database()
        await self.redis.start()
        await asyncio.gather(*(process.start() for process in (*self.apis, self.worker, self.beat)))

    def run_cli(self, *arguments):
        """Return what the `curbline` command prints."""
        return subprocess.check_output(
            build_script_command("curbline", *arguments),
            env=self.environment,
            text=True,
            timeout=TIMEOUT_SECONDS,
        ).strip()


def build_script_command(script_name, *arguments):
    """Name the interpreter: `poetry -C backend install` writes shebang lines relative to backend/."""
    return [sys.executable, os.path.join(sysconfig.get_path("scripts"), script_name), *arguments]


def create_redis_process(directory, port):
    if shutil.which("redis-server") is None:
        pytest.exit("redis-server was not found: install Redis", 1)
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return ServerProcess("Redis", command, lambda: is_port_open(port), cwd=directory)


def create_api_process(environment, port):
    command = build_script_command(*API_COMMAND.split(), "--host", LOOPBACK_HOST, "--port", str(port))
    return ServerProcess(f"API on port {port}", command, lambda: is_port_open(port), env=environment)


def create_celery_process(environment, subcommand):
    command = build_script_command("celery", "-A", "curbline.worker", subcommand)
    return ServerProcess(subcommand, command, env=environment)


@contextmanager
def create_system(webhook_url, mail_port):
    """Yield a System. On exit, stop its processes and delete its files."""
    postgresql_port, redis_port, *api_ports = find_free_ports(2 + API_PROCESS_COUNT)
    with TemporaryDirectory() as data_directory, TemporaryDirectory() as directory, ExitStack() as stack:
        # Only PATH is inherited, so no setting of the caller can name another server.
        environment = {
            "PATH": os.pathsep.join([sysconfig.get_path("scripts"), *os.get_exec_path()]),
            "DATABASE_URL": build_database_url(postgresql_port),
            "JWT_SECRET": "0123456789abcdef" * 2,
            "PUBLIC_URL": PUBLIC_URL,
            "UPLOAD_DIRECTORY": directory,
            "CELERY_BROKER_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
            "WEBHOOK_URL": webhook_url,
            "WEBHOOK_SECRET": WEBHOOK_SECRET,
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(mail_port),
            "MAIL_FROM": "dispatch@example.com",
            "LOG_LEVEL": "error",
        }
        system = System(
            environment=environment,
            api_urls=[f"http://{LOOPBACK_HOST}:{port}" for port in api_ports],
            postgresql=create_postgresql_process(data_directory, postgresql_port),
            redis=create_redis_process(directory, redis_port),
            apis=[create_api_process(environment, port) for port in api_ports],
            worker=create_celery_process(environment, "worker"),
            beat=create_celery_process(environment, "beat"),
        )
        for process in (system.postgresql, system.redis, *system.apis, system.worker, system.beat):
            stack.callback(process.stop)
        yield system
