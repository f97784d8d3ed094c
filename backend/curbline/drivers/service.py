from collections.abc import Iterable

from sqlalchemy import bindparam, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, lock_row
from curbline.core.errors import AccountInactiveError
from curbline.drivers.models import Driver, Region, Vehicle
from curbline.drivers.schemas import DriverResponse, DriverSummary

INCREMENT_STATE_VERSION = (
    update(Driver)
    .where(Driver.id == bindparam("driver_id"))
    .values(state_version=Driver.state_version + 1)
    .execution_options(synchronize_session="fetch")
)


async def lock_active_driver(session: AsyncSession, driver_id: str) -> Driver:
    """Lock the driver and check the status again, since a deactivation can follow authentication."""
    driver = await lock_row(session, Driver, driver_id)
    if driver.status != "active":
        raise AccountInactiveError
    return driver


async def lock_drivers(session: AsyncSession, driver_ids: Iterable[str]) -> None:
    """Locks in id order, so that two transactions with the same drivers cannot deadlock."""
    for driver_id in sorted(set(driver_ids)):
        await lock_row(session, Driver, driver_id)


async def find_driver_by_login(session: AsyncSession, login: str) -> Driver | None:
    """Return the driver whose username or e-mail address equals the lower-case `login`."""
    return await session.scalar(select(Driver).where(or_(Driver.username == login, Driver.email == login)))


async def increment_state_version(session: AsyncSession, driver_id: str) -> None:
    await session.execute(INCREMENT_STATE_VERSION, {"driver_id": driver_id})


async def build_driver_response(session: AsyncSession, driver: Driver) -> DriverResponse:
    return DriverResponse(
        **dict(DriverSummary.model_validate(driver)),
        vehicle=await get_row(session, Vehicle, driver.vehicle_id),
        region=await get_row(session, Region, driver.region_code),
    )
