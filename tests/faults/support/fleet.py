import asyncio
from contextlib import asynccontextmanager

import httpx

from dev.processes.polling import wait_until
from faults.support.clients import ReconnectingSocket, RetryingClient
from faults.support.driver import AcknowledgmentLog, SimulatedDriver
from tests.support.builders import build_driver, build_vehicle

DRIVERS_PER_API_PROCESS = 2
REQUEST_TIMEOUT_SECONDS = 60


class Fleet:
    """Simulated drivers. The socket of `drivers[index]` is on API process `index % 2`."""

    def __init__(self, api_urls, api_key):
        self.drivers = []
        self.log = AcknowledgmentLog()
        self.status_codes = []
        self.dispatch_headers = {"X-API-Key": api_key}
        self.http_client = httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False, event_hooks={"response": [self._record_status]}
        )
        self._api_urls = api_urls
        self._socket_tasks = []

    async def _record_status(self, response):
        self.status_codes.append(response.status_code)

    def create_dispatch_client(self, *api_urls):
        return RetryingClient(self.http_client, api_urls, self.dispatch_headers)

    async def add_driver(self, socket_url):
        dispatch_client = self.create_dispatch_client(*self._api_urls)
        vehicle = await dispatch_client.post_json("/dispatch/vehicles", build_vehicle())
        account = build_driver(vehicleId=vehicle["id"])
        await dispatch_client.post_json("/dispatch/drivers", account)
        access_token = (await dispatch_client.post_json("/auth/login", account))["accessToken"]

        client = RetryingClient(self.http_client, self._api_urls, {"Authorization": f"Bearer {access_token}"})
        socket = ReconnectingSocket(socket_url, access_token)
        self._socket_tasks.append(asyncio.create_task(socket.maintain_connection()))
        self.drivers.append(SimulatedDriver(account["id"], client, socket, dispatch_client, self.log))

    @asynccontextmanager
    async def run_shifts(self):
        """Keep every driver working during the block. On exit, each finishes the current shift."""
        stop_event = asyncio.Event()
        async with asyncio.TaskGroup() as task_group:
            for driver in self.drivers:
                task_group.create_task(driver.run_shifts(stop_event))
            yield
            stop_event.set()

    async def close(self):
        for task in self._socket_tasks:
            task.cancel()
        await asyncio.gather(*self._socket_tasks, return_exceptions=True)
        await self.http_client.aclose()


async def wait_for_progress(drivers):
    """Return when each of `drivers` has completed another shift."""
    initial_counts = {driver.id: driver.completed_shift_count for driver in drivers}
    await wait_until(
        lambda: all(driver.completed_shift_count > initial_counts[driver.id] for driver in drivers),
        "each driver has completed another shift",
    )


@asynccontextmanager
async def create_fleet(system):
    fleet = Fleet(system.api_urls, system.run_cli("create-api-key", "console"))
    try:
        for socket_url in system.api_urls * DRIVERS_PER_API_PROCESS:
            await fleet.add_driver(socket_url)
        yield fleet
    finally:
        await fleet.close()
