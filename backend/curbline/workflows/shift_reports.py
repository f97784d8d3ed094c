"""Shifts with the availability and trip count that derive from their offers."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.pagination import Page, fetch_page
from curbline.shifts.models import Shift
from curbline.shifts.schemas import Availability, ShiftQuery, ShiftResponse
from curbline.shifts.service import OPEN_SHIFT_FILTER
from curbline.trips.models import Offer, build_status_filter
from curbline.trips.rules import ACTIVE_STATUSES


def build_availability_expression(
    driver_id: SQLColumnExpression[str], is_off_shift: ColumnElement[bool]
) -> ColumnElement[Availability]:
    has_active_trip = exists().where(Offer.driver_id == driver_id, build_status_filter(ACTIVE_STATUSES))
    return case((is_off_shift, "offline"), (has_active_trip, "on_trip"), else_="available")


SELECT_SHIFT_RESPONSES = select(
    *Shift.__table__.columns,
    build_availability_expression(Shift.driver_id, Shift.ended_at.is_not(None)).label("availability"),
    select(func.count()).where(Offer.shift_id == Shift.id, Offer.status == "completed").label("trip_count"),
)
SELECT_OPEN_SHIFT_RESPONSE = SELECT_SHIFT_RESPONSES.where(OPEN_SHIFT_FILTER)


async def find_open_shift_response(session: AsyncSession, driver_id: str) -> ShiftResponse | None:
    row = (await session.execute(SELECT_OPEN_SHIFT_RESPONSE, {"driver_id": driver_id})).one_or_none()
    return ShiftResponse.model_validate(row) if row else None


async def build_shift_responses(session: AsyncSession, shifts: Sequence[Shift]) -> list[ShiftResponse]:
    rows = await session.execute(SELECT_SHIFT_RESPONSES.where(Shift.id.in_(shift.id for shift in shifts)))
    responses_by_id = {row.id: ShiftResponse.model_validate(row) for row in rows}
    return [responses_by_id[shift.id] for shift in shifts]


async def list_shifts(session: AsyncSession, query: ShiftQuery) -> Page[ShiftResponse]:
    statement = select(Shift)
    if query.driver_id is not None:
        statement = statement.where(Shift.driver_id == query.driver_id)
    if query.is_open is not None:
        statement = statement.where(
            Shift.ended_at.is_(None) if query.is_open else Shift.ended_at.is_not(None)
        )
    shifts, next_cursor = await fetch_page(
        session, statement, [Shift.started_at, Shift.id], query, descending=True
    )
    return Page(items=await build_shift_responses(session, shifts), next_cursor=next_cursor)
