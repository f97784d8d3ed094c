import asyncio
import time
from collections.abc import Callable

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(is_met: Callable[[], object], description: str) -> None:
    """Poll `is_met` in a thread, so that a blocking check does not pause the event loop."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not await asyncio.to_thread(is_met):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting until {description}")
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
