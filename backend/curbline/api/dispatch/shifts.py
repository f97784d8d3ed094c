from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from curbline.api.dependencies import Now, Session
from curbline.api.errors import describe_errors
from curbline.core.pagination import Page
from curbline.shifts.schemas import ShiftQuery, ShiftResponse
from curbline.workflows import shift_reports
from curbline.workflows.shifts import end_shift_as_dispatch

router = APIRouter(prefix="/shifts")


@router.get("")
async def list_shifts(query: Annotated[ShiftQuery, Query()], session: Session) -> Page[ShiftResponse]:
    return await shift_reports.list_shifts(session, query)


@router.post("/{shift_id}/end", responses=describe_errors({409: "trip-in-progress"}))
async def end_shift(shift_id: UUID, session: Session, now: Now) -> ShiftResponse:
    shift = await end_shift_as_dispatch(session, shift_id, now)
    [response] = await shift_reports.build_shift_responses(session, [shift])
    return response
