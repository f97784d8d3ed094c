import asyncio
from unittest.mock import AsyncMock

import pytest

from curbline.core import batching
from curbline.core.batching import MAX_BATCH_SIZE, Batcher


@pytest.fixture
def negate_items():
    return AsyncMock(side_effect=lambda items: [-item for item in items])


async def submit_items(batcher, items):
    return await asyncio.gather(*map(batcher.submit_item, items), return_exceptions=True)


async def test_each_item_gets_own_result(negate_items):
    assert await submit_items(Batcher(negate_items), [1, 2, 3]) == [-1, -2, -3]


async def test_concurrent_items_share_batches_of_limited_size(negate_items):
    await submit_items(Batcher(negate_items), range(MAX_BATCH_SIZE + 1))

    assert [len(call.args[0]) for call in negate_items.await_args_list] == [MAX_BATCH_SIZE, 1]


async def test_exception_reaches_every_item_of_batch():
    error = OSError()

    assert await submit_items(Batcher(AsyncMock(side_effect=error)), [1, 2]) == [error, error]


async def test_batch_after_failed_batch_succeeds():
    batcher = Batcher(AsyncMock(side_effect=[OSError(), [-2]]))
    await submit_items(batcher, [1])

    assert await batcher.submit_item(2) == -2


async def test_cancelled_caller_does_not_affect_batch(negate_items):
    batcher = Batcher(negate_items)
    cancelled_task = asyncio.create_task(batcher.submit_item(1))
    await asyncio.sleep(0)

    cancelled_task.cancel()

    assert await batcher.submit_item(2) == -2


async def test_hanging_batch_times_out(monkeypatch):
    monkeypatch.setattr(batching, "TIMEOUT_SECONDS", 0.05)
    batcher = Batcher(lambda _items: asyncio.Future())

    with pytest.raises(TimeoutError):
        await batcher.submit_item(1)
