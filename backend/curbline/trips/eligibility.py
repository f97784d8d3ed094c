from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.errors import ConflictError, NotFoundError
from curbline.drivers.models import Driver, Vehicle
from curbline.trips.models import Trip


class IneligibleDriverError(ConflictError):
    """This driver cannot take the trip, but another might."""


def build_suitable_vehicle_filter(trip: Trip) -> ColumnElement[bool]:
    is_accessible = Vehicle.wheelchair if trip.mobility_type == "wheelchair" else true()
    return and_(Vehicle.capacity >= trip.passenger_count, is_accessible)


async def validate_driver_eligibility(session: AsyncSession, trip: Trip, driver_id: str) -> None:
    statement = select(Driver, Vehicle, build_suitable_vehicle_filter(trip)).join_from(Driver, Vehicle)
    row = (await session.execute(statement.where(Driver.id == driver_id))).one_or_none()
    if row is None:
        raise NotFoundError("Driver", driver_id)
    driver, vehicle, is_suitable = row
    if driver.status != "active":
        raise IneligibleDriverError("driver-unavailable", f"Driver '{driver.id}' is deactivated")
    if driver.region_code != trip.region_code:
        raise IneligibleDriverError(
            "region-mismatch",
            f"Driver '{driver.id}' has regionCode '{driver.region_code}'; the trip has '{trip.region_code}'",
        )
    if not is_suitable:
        raise IneligibleDriverError(
            "vehicle-unsuitable",
            f"Vehicle '{vehicle.id}' (capacity {vehicle.capacity}, wheelchair {vehicle.wheelchair}) "
            f"cannot carry passengerCount {trip.passenger_count} with mobilityType '{trip.mobility_type}'",
        )
