import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from curbline.api.dependencies import Session
from curbline.api.errors import describe_errors
from curbline.core.schemas import ApiModel

HEALTH_PATH = "/health"
HEALTH_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["Operations"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get(HEALTH_PATH, responses=describe_errors({503: "service-unavailable"}))
async def check_health(session: Session) -> HealthResponse:
    """Succeeds when the database answers a query. Needs no credential, and is served over plain HTTP."""
    async with asyncio.timeout(HEALTH_TIMEOUT_SECONDS):
        await session.execute(select(1))
    return HealthResponse(status="ok")
