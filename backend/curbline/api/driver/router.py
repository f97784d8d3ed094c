from fastapi import APIRouter

from curbline.api.driver import account, auth, locations, messages, passwords, shifts, signatures, trips
from curbline.api.errors import describe_errors

router = APIRouter(
    tags=["Driver"], responses=describe_errors({401: "invalid-token", 403: "account-inactive"})
)

# Routes are matched in order, and most requests are location batches and heartbeats.
for module in (locations, account, trips, shifts, auth, messages, signatures, passwords):
    router.include_router(module.router)
