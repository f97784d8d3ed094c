from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import Pagination, Session
from curbline.core.database import get_row
from curbline.core.pagination import Page, fetch_page
from curbline.locations.models import LocationFix
from curbline.locations.schemas import Fix
from curbline.shifts.models import Shift

router = APIRouter()


@router.get("/shifts/{shift_id}/locations")
async def list_shift_locations(shift_id: UUID, page: Pagination, session: Session) -> Page[Fix]:
    """The oldest fix comes first."""
    await get_row(session, Shift, shift_id)
    statement = select(LocationFix).where(LocationFix.shift_id == shift_id)
    fixes, next_cursor = await fetch_page(session, statement, [LocationFix.at], page)
    return Page(items=[Fix.model_validate(fix) for fix in fixes], next_cursor=next_cursor)
