from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import Session
from curbline.core.database import assign_columns, get_row
from curbline.core.pagination import Page
from curbline.drivers.models import Region
from curbline.drivers.schemas import RegionCodeInput, RegionResponse, RegionUpdate

router = APIRouter(prefix="/regions")


@router.get("")
async def list_regions(session: Session) -> Page[RegionResponse]:
    regions = await session.scalars(select(Region).order_by(Region.code))
    return Page[RegionResponse](items=regions.all(), next_cursor=None)


@router.patch("/{region_code}")
async def update_region(region_code: RegionCodeInput, body: RegionUpdate, session: Session) -> RegionResponse:
    region = await get_row(session, Region, region_code)
    assign_columns(region, body.model_dump())
    return RegionResponse.model_validate(region)
