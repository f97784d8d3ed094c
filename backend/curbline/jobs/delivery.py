"""Sends outbox items at least once and in no fixed order. No transaction is open during an attempt."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from uuid import UUID

from curbline.core.database import open_transaction
from curbline.core.logs import logger
from curbline.jobs.context import JobContext
from curbline.outbox.deliveries import DELIVERY_TIMEOUT_SECONDS, claim_due_items, record_attempts
from curbline.outbox.models import OutboxItem, OutboxKind

# How long slow attempts can postpone the next claim.
POLL_INTERVAL_SECONDS = 0.25
# A run claims nothing after this time, so that a busy worker can shut down.
MAX_RUN_SECONDS = 30

Sender = Callable[[OutboxItem], Awaitable[None]]


class DeliveryError(Exception):
    """Its message is stored and logged, so it must hold no personal data."""


async def attempt_delivery(item: OutboxItem, send_item: Sender) -> tuple[UUID, str | None]:
    """Return the item's id and the error, which is None after a success."""
    try:
        async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await send_item(item)
    except Exception as error:
        # A library's error message can quote the recipient or the payload.
        description = str(error) if isinstance(error, DeliveryError) else type(error).__name__
        logger.warning("delivery_failed", kind=item.kind, item_id=str(item.id), error=description)
        return item.id, description
    return item.id, None


async def deliver_due_items(
    context: JobContext, kind: OutboxKind, send_item: Sender, *, concurrency: int
) -> None:
    claim_deadline = time.monotonic() + MAX_RUN_SECONDS
    attempts: set[asyncio.Task[tuple[UUID, str | None]]] = set()
    async with asyncio.TaskGroup() as task_group:
        while True:
            if time.monotonic() < claim_deadline:
                async with open_transaction(context.session_factory) as session:
                    items = await claim_due_items(
                        session, kind, context.clock(), limit=concurrency - len(attempts)
                    )
                attempts.update(task_group.create_task(attempt_delivery(item, send_item)) for item in items)
            if not attempts:
                return
            finished, attempts = await asyncio.wait(attempts, timeout=POLL_INTERVAL_SECONDS)
            async with open_transaction(context.session_factory) as session:
                await record_attempts(session, dict(task.result() for task in finished), context.clock())
