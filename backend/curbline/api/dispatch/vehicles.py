from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import Pagination, Session
from curbline.api.errors import describe_errors
from curbline.core.database import assign_columns, get_row, has_column_values, insert_if_absent
from curbline.core.errors import IdConflictError
from curbline.core.pagination import Page, fetch_page
from curbline.core.schemas import Identifier
from curbline.drivers.models import Vehicle
from curbline.drivers.schemas import VehicleCreate, VehicleResponse, VehicleUpdate

router = APIRouter(prefix="/vehicles")


@router.post("", responses=describe_errors({409: "id-conflict"}))
async def create_vehicle(body: VehicleCreate, session: Session) -> VehicleResponse:
    await insert_if_absent(session, Vehicle, body.model_dump())
    vehicle = await get_row(session, Vehicle, body.id)
    if not has_column_values(vehicle, body.model_dump()):
        raise IdConflictError("Vehicle", body.id)
    return VehicleResponse.model_validate(vehicle)


@router.get("")
async def list_vehicles(page: Pagination, session: Session) -> Page[VehicleResponse]:
    vehicles, next_cursor = await fetch_page(session, select(Vehicle), [Vehicle.id], page)
    return Page[VehicleResponse](items=vehicles, next_cursor=next_cursor)


@router.patch("/{vehicle_id}")
async def update_vehicle(vehicle_id: Identifier, body: VehicleUpdate, session: Session) -> VehicleResponse:
    vehicle = await get_row(session, Vehicle, vehicle_id)
    assign_columns(vehicle, body.model_dump())
    return VehicleResponse.model_validate(vehicle)
