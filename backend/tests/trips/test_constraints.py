import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from curbline.core.database import open_transaction
from curbline.shifts.models import Shift
from curbline.trips.models import Offer
from tests.support.actions import start_trip


async def execute_statement(session_factory, statement):
    async with open_transaction(session_factory) as session:
        await session.execute(statement)


async def test_database_refuses_two_open_shifts_per_driver(session_factory, driver, shift, other_driver):
    with pytest.raises(IntegrityError, match="uq_shifts_open_per_driver"):
        await execute_statement(session_factory, update(Shift).values(driver_id=driver.id))


async def test_database_refuses_two_active_trips_per_driver(
    session_factory, dispatch_client, other_driver, active_trip
):
    await start_trip(dispatch_client, other_driver)

    with pytest.raises(IntegrityError, match="uq_offers_open_per_driver"):
        await execute_statement(session_factory, update(Offer).values(driver_id=other_driver.id))


async def test_database_refuses_two_active_drivers_per_trip(
    session_factory, dispatch_client, other_driver, active_trip
):
    await start_trip(dispatch_client, other_driver)

    with pytest.raises(IntegrityError, match="uq_offers_current_per_trip"):
        await execute_statement(session_factory, update(Offer).values(trip_id=active_trip["id"]))
