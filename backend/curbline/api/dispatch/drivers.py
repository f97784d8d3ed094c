from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.api.dependencies import Context, Now, Session
from curbline.api.errors import describe_errors
from curbline.core.pagination import Page
from curbline.core.schemas import Identifier
from curbline.drivers.schemas import DriverCreate, DriverUpdate
from curbline.workflows import accounts, dispatch_trips, erasure, fleet
from curbline.workflows.schemas import DispatchDriverResponse, DriverQuery

router = APIRouter(prefix="/drivers")


async def release_connection(session: AsyncSession) -> None:
    """End the key check's transaction, so that requests waiting for a password hash cannot fill the pool."""
    await session.commit()


async def commit_and_release_schedule(session: AsyncSession, driver_id: str, now: datetime) -> None:
    """The commit releases the driver's lock, which must not precede a trip's. A retry repeats this step."""
    await session.commit()
    await dispatch_trips.release_scheduled_trips(session, driver_id, now)


@router.post("", responses=describe_errors({409: "id-conflict, login-in-use"}))
async def create_driver(
    body: DriverCreate, session: Session, context: Context, now: Now
) -> DispatchDriverResponse:
    await release_connection(session)
    await accounts.create_driver(session, body, context.settings.jwt_secret, now)
    return await fleet.load_dispatch_driver(session, body.id, now)


@router.get("")
async def list_drivers(
    query: Annotated[DriverQuery, Query()], session: Session, now: Now
) -> Page[DispatchDriverResponse]:
    return await fleet.list_drivers(session, query, now)


@router.get("/{driver_id}")
async def get_driver(driver_id: Identifier, session: Session, now: Now) -> DispatchDriverResponse:
    return await fleet.load_dispatch_driver(session, driver_id, now)


@router.patch("/{driver_id}", responses=describe_errors({409: "login-in-use, driver-erased"}))
async def update_driver(
    driver_id: Identifier, body: DriverUpdate, session: Session, context: Context, now: Now
) -> DispatchDriverResponse:
    await release_connection(session)
    await accounts.update_driver(session, driver_id, body, context.settings.jwt_secret, now)
    return await fleet.load_dispatch_driver(session, driver_id, now)


@router.post("/{driver_id}/deactivate")
async def deactivate_driver(driver_id: Identifier, session: Session, now: Now) -> DispatchDriverResponse:
    await accounts.deactivate_driver(session, driver_id, now)
    await commit_and_release_schedule(session, driver_id, now)
    return await fleet.load_dispatch_driver(session, driver_id, now)


@router.post("/{driver_id}/reactivate", responses=describe_errors({409: "driver-erased"}))
async def reactivate_driver(driver_id: Identifier, session: Session, now: Now) -> DispatchDriverResponse:
    await accounts.reactivate_driver(session, driver_id)
    return await fleet.load_dispatch_driver(session, driver_id, now)


@router.post("/{driver_id}/erase")
async def erase_driver(driver_id: Identifier, session: Session, now: Now) -> DispatchDriverResponse:
    """Deactivate the account and erase its personal data permanently. Trip records remain."""
    await erasure.erase_driver(session, driver_id, now)
    await commit_and_release_schedule(session, driver_id, now)
    return await fleet.load_dispatch_driver(session, driver_id, now)
