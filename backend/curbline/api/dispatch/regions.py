from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import Pagination, Session
from curbline.core.database import assign_columns, get_row
from curbline.core.pagination import Page, fetch_page
from curbline.drivers.models import Region
from curbline.drivers.schemas import RegionCodeInput, RegionResponse, RegionUpdate

router = APIRouter(prefix="/regions")


@router.get("")
async def list_regions(page: Pagination, session: Session) -> Page[RegionResponse]:
    regions, next_cursor = await fetch_page(session, select(Region), [Region.code], page)
    return Page[RegionResponse](items=regions, next_cursor=next_cursor)


@router.patch("/{region_code}")
async def update_region(region_code: RegionCodeInput, body: RegionUpdate, session: Session) -> RegionResponse:
    region = await get_row(session, Region, region_code)
    assign_columns(region, body.model_dump())
    return RegionResponse.model_validate(region)
