from fastapi import APIRouter, Depends

from curbline.api.dependencies import authenticate_dispatch, validate_unique_query_parameters
from curbline.api.dispatch import (
    drivers,
    locations,
    messages,
    regions,
    shifts,
    signatures,
    trip_log,
    trips,
    vehicles,
    webhooks,
)
from curbline.api.errors import describe_errors

router = APIRouter(
    prefix="/dispatch",
    tags=["Dispatch"],
    dependencies=[Depends(authenticate_dispatch), Depends(validate_unique_query_parameters)],
    responses=describe_errors({401: "invalid-api-key"}),
)

for module in (
    regions,
    vehicles,
    drivers,
    shifts,
    locations,
    trips,
    messages,
    signatures,
    trip_log,
    webhooks,
):
    router.include_router(module.router)
