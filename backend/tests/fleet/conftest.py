import pytest

from tests.support.actions import start_shift
from tests.support.locations import build_fix, upload_fixes


@pytest.fixture
def create_tracked_driver(create_driver):
    async def create_tracked_driver(north_m=0, **driver_fields):
        """Return an available driver who is `north_m` from the pickup."""
        driver = await create_driver(**driver_fields)
        await upload_fixes(driver, build_fix(await start_shift(driver), north_m=north_m))
        return driver

    return create_tracked_driver
