import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from time import monotonic
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 100
# Applies to an item's wait for its batch, and again to the batch.
TIMEOUT_SECONDS = 10

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Entry(Generic[ItemT, ResultT]):
    item: ItemT
    future: asyncio.Future[ResultT]
    deadline_seconds: float


class Batcher(Generic[ItemT, ResultT]):
    """Processes an item at once when idle. Items that arrive meanwhile form the next batch."""

    def __init__(self, process_items: Callable[[Sequence[ItemT]], Awaitable[Sequence[ResultT]]]) -> None:
        self._process_items = process_items
        self._entries = deque[Entry[ItemT, ResultT]]()
        self._task: asyncio.Task[None] | None = None

    async def submit_item(self, item: ItemT) -> ResultT:
        """Return the result for `item`, or raise the exception of its batch."""
        future = asyncio.Future[ResultT]()
        self._entries.append(Entry(item, future, monotonic() + TIMEOUT_SECONDS))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._process_batches())
        return await asyncio.shield(future)

    def _dequeue_batch(self) -> list[Entry[ItemT, ResultT]]:
        while self._entries and self._entries[0].deadline_seconds < monotonic():
            error = TimeoutError(f"No batch started within {TIMEOUT_SECONDS} s")
            self._entries.popleft().future.set_exception(error)
        return [self._entries.popleft() for _ in range(min(len(self._entries), MAX_BATCH_SIZE))]

    async def _process_batches(self) -> None:
        while batch := self._dequeue_batch():
            try:
                async with asyncio.timeout(TIMEOUT_SECONDS):
                    results = await self._process_items([entry.item for entry in batch])
            except Exception as error:
                for entry in batch:
                    entry.future.set_exception(error)
            else:
                for entry, result in zip(batch, results, strict=True):
                    entry.future.set_result(result)
