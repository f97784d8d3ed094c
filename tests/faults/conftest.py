import pytest

from faults.support.fleet import create_fleet
from faults.support.scenario import run_scenario


@pytest.fixture(scope="module")
async def fleet(system):
    await system.start_all_processes()
    async with create_fleet(system) as fleet:
        yield fleet


@pytest.fixture(scope="module", autouse=True)
async def scenario_result(system, fleet, webhook_receiver):
    """Every test runs after all the faults, on the recovered system."""
    return await run_scenario(system, fleet, webhook_receiver)
