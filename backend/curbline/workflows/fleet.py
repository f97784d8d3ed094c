"""Drivers as dispatch sees them: with availability, tracking status and position."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row
from curbline.core.pagination import Page, fetch_page
from curbline.drivers.models import Driver, Vehicle
from curbline.drivers.schemas import DriverSummary
from curbline.locations.models import TrackingState
from curbline.locations.tracking import build_tracking_status_expression
from curbline.workflows.schemas import (
    DispatchDriverResponse,
    DriverQuery,
    LastLocationFix,
)
from curbline.workflows.shift_reports import build_availability_expression

AVAILABILITY = build_availability_expression(Driver.id, TrackingState.driver_id.is_(None))
FLEET_TABLES = Driver.__table__.join(Vehicle).outerjoin(TrackingState)


def build_last_location_fix(tracking: TrackingState | None, now: datetime) -> LastLocationFix | None:
    if tracking is None or tracking.last_fix_at is None:
        return None
    return LastLocationFix(
        lat=tracking.last_fix_lat,
        lng=tracking.last_fix_lng,
        at=tracking.last_fix_at,
        age_seconds=max(0, round((now - tracking.last_fix_at).total_seconds())),
    )


async def load_dispatch_drivers(
    session: AsyncSession, driver_ids: Sequence[str], now: datetime
) -> list[DispatchDriverResponse]:
    rows = await session.execute(
        select(Driver, Vehicle, TrackingState, AVAILABILITY, build_tracking_status_expression(now))
        .select_from(FLEET_TABLES)
        .where(Driver.id.in_(driver_ids))
    )
    responses_by_id = {
        driver.id: DispatchDriverResponse(
            **dict(DriverSummary.model_validate(driver)),
            vehicle=vehicle,
            erased_at=driver.erased_at,
            availability=availability,
            tracking_status=tracking_status,
            app_state=tracking and tracking.app_state,
            last_contact_at=tracking and tracking.last_contact_at,
            last_location_fix=build_last_location_fix(tracking, now),
        )
        for driver, vehicle, tracking, availability, tracking_status in rows
    }
    return [responses_by_id[driver_id] for driver_id in driver_ids]


async def load_dispatch_driver(
    session: AsyncSession, driver_id: str, now: datetime
) -> DispatchDriverResponse:
    await get_row(session, Driver, driver_id)
    [response] = await load_dispatch_drivers(session, [driver_id], now)
    return response


def build_driver_list_statement(query: DriverQuery, now: datetime) -> Select[Driver]:
    equality_filters: list[tuple[SQLColumnExpression[Any], object]] = [
        (Driver.region_code, query.region_code),
        (Driver.status, query.status),
        (Vehicle.wheelchair, query.wheelchair),
        (AVAILABILITY, query.availability),
        (build_tracking_status_expression(now), query.tracking_status),
    ]
    conditions = [column == value for column, value in equality_filters if value is not None]
    if query.min_capacity is not None:
        conditions.append(Vehicle.capacity >= query.min_capacity)
    return select(Driver).select_from(FLEET_TABLES).where(*conditions)


async def list_drivers(
    session: AsyncSession, query: DriverQuery, now: datetime
) -> Page[DispatchDriverResponse]:
    drivers, next_cursor = await fetch_page(
        session, build_driver_list_statement(query, now), [Driver.id], query
    )
    items = await load_dispatch_drivers(session, [driver.id for driver in drivers], now)
    return Page(items=items, next_cursor=next_cursor)
