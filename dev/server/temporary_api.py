"""Serves the real app on a temporary database until standard input closes or a signal arrives.

Standard output is one line of JSON with `apiUrl`, `apiKey`, `databaseUrl` and `uploadDirectory`.
"""

import asyncio
import json
import signal
import socket
import sys
from argparse import ArgumentParser, Namespace
from contextlib import redirect_stdout, suppress
from dataclasses import dataclass
from datetime import datetime
from io import FileIO
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread
from typing import Annotated

import uvicorn
from fastapi import Body, FastAPI

from curbline.auth.hashing import password_context
from curbline.core.clock import get_utc_now
from curbline.core.schemas import Timestamp
from curbline.core.settings import ApiSettings
from curbline.jobs.context import JobContext
from curbline.jobs.offers import offer_scheduled_trips
from curbline.jobs.settings import WorkerSettings
from curbline.main import create_app
from dev.seed.database import seed_database
from dev.server.api_key import DISPATCH_API_KEY, store_dispatch_api_key
from dev.server.database import create_temporary_database
from dev.server.settings import build_api_settings

MIN_BCRYPT_ROUNDS = 4

# A Socket.IO client disconnects when its fake timers advance past the ping timeout.
SOCKET_PING_TIMEOUT_SECONDS = 7 * 24 * 60 * 60


@dataclass
class AdjustableClock:
    """Follows the wall clock unless `frozen_time` is set."""

    frozen_time: datetime | None = None

    def __call__(self) -> datetime:
        return self.frozen_time or get_utc_now()


def create_test_app(settings: ApiSettings, additional_origins: list[str]) -> FastAPI:
    clock = AdjustableClock()
    app = create_app(
        settings,
        clock=clock,
        additional_origins=additional_origins,
        socket_ping_timeout_seconds=SOCKET_PING_TIMEOUT_SECONDS,
    )

    @app.put("/test/clock", status_code=204, include_in_schema=False)
    async def set_clock(now: Annotated[Timestamp, Body(embed=True)]) -> None:
        clock.frozen_time = now

    @app.post("/test/jobs/offer-scheduled-trips", status_code=204, include_in_schema=False)
    async def run_scheduling_job() -> None:
        # The job reads only the default lead time, so broker, mail and webhook settings stay unset.
        worker_settings = WorkerSettings.model_construct()
        await offer_scheduled_trips(JobContext(worker_settings, clock, app.state.context.session_factory))

    return app


def stop_when_input_closes(server: uvicorn.Server) -> None:
    """The pipe also closes when the parent process is killed, so no server or database is left behind."""
    # A daemon thread that blocks on the buffered sys.stdin aborts the interpreter at exit.
    FileIO(sys.stdin.fileno(), closefd=False).readall()
    server.should_exit = True


def parse_arguments() -> Namespace:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--origin", action="append", default=[], help="a browser origin to allow")
    parser.add_argument("--seed", action="store_true", help="add the sample drivers and trips")
    return parser.parse_args()


def run_server(arguments: Namespace) -> None:
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        create_temporary_database() as database_url,
        TemporaryDirectory(prefix="curbline-uploads-") as upload_directory,
    ):
        # Accepted sockets inherit the option. Without it each response waits 40 ms for a delayed ACK.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = build_api_settings(database_url, Path(upload_directory), api_url)
        asyncio.run(store_dispatch_api_key(database_url))
        if arguments.seed:
            asyncio.run(seed_database(settings))

        app = create_test_app(settings, arguments.origin)
        config = uvicorn.Config(app, ws="websockets-sansio", log_level="warning", timeout_graceful_shutdown=1)
        server = uvicorn.Server(config)
        description = {
            "apiUrl": api_url,
            "apiKey": DISPATCH_API_KEY,
            "databaseUrl": database_url,
            "uploadDirectory": upload_directory,
        }
        print(json.dumps(description), file=sys.__stdout__, flush=True)
        Thread(target=stop_when_input_closes, args=[server], daemon=True).start()
        server.run([listener])


if __name__ == "__main__":
    password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    # SIGTERM's default action would end the process before the database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), redirect_stdout(sys.stderr):
        run_server(parse_arguments())
