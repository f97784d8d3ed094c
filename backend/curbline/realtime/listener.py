import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from pydantic import ValidationError

from curbline.core.database import CONNECT_TIMEOUT_SECONDS
from curbline.core.logs import logger
from curbline.outbox.notifications import NOTIFICATION_CHANNEL, SocketNotification
from curbline.realtime.emitter import SocketEmitter

LISTENER_APPLICATION_NAME = "curbline-listener"
PING_INTERVAL_SECONDS = 10
PING_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
PARTITION_COUNT = 8


async def wait_until_closed(connection: asyncpg.Connection) -> None:
    """Return when PostgreSQL closes `connection`. Raise when it stops answering, as after a failover."""
    closed = asyncio.Event()
    connection.add_termination_listener(lambda _connection: closed.set())
    while not connection.is_closed():
        try:
            await asyncio.wait_for(closed.wait(), PING_INTERVAL_SECONDS)
        except TimeoutError:
            await connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)


class NotificationListener:
    """Receives the notifications of all processes on a connection of its own.

    Queues are partitioned by driver id: one driver's events stay in order while others load in parallel.
    """

    def __init__(self, database_url: str, emitter: SocketEmitter) -> None:
        self._database_url = database_url
        self._emitter = emitter
        self._queues = [asyncio.Queue[SocketNotification]() for _ in range(PARTITION_COUNT)]
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Waits for one connection attempt only, so the API also starts during a database outage."""
        tasks = [asyncio.create_task(self._consume_queue(queue)) for queue in self._queues]
        tasks.append(asyncio.create_task(self._maintain_connection()))
        try:
            await self._first_attempt_finished.wait()
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_closed()
                logger.warning("listener_disconnected")
            except Exception as error:
                logger.warning("listener_disconnected", exc_info=error)
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_closed(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": LISTENER_APPLICATION_NAME},
        )
        try:
            await connection.add_listener(NOTIFICATION_CHANNEL, self._enqueue_notification)
            logger.info("listener_connected")
            self._first_attempt_finished.set()
            # PostgreSQL does not replay notifications. Each app refetches when it reconnects.
            await self._emitter.disconnect_sockets(self._emitter.registry.list_sockets())
            await wait_until_closed(connection)
        finally:
            connection.terminate()

    def _enqueue_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        try:
            notification = SocketNotification.model_validate_json(str(payload))
        except ValidationError as error:
            logger.warning("notification_invalid", exc_info=error)
            return
        self._queues[hash(notification.driver_id) % PARTITION_COUNT].put_nowait(notification)

    async def _consume_queue(self, queue: asyncio.Queue[SocketNotification]) -> None:
        while True:
            await self._emitter.deliver_notification(await queue.get())
