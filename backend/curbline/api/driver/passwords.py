"""Password hashes run between two transactions, so that waiting requests hold no database connection."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter

from curbline.api.dependencies import ClientIp, Context, DriverId, Now, Session
from curbline.api.errors import describe_errors
from curbline.auth.hashing import hash_password, verify_password
from curbline.auth.passwords import authenticate_password_code, mail_password_code, set_password_hash
from curbline.auth.rate_limit import enforce_sign_in_limit, record_sign_in_failure
from curbline.auth.schemas import PasswordChange, PasswordResetConfirmation, PasswordResetRequest
from curbline.auth.service import revoke_auth_session
from curbline.core.database import get_row, open_transaction
from curbline.core.errors import ApiError
from curbline.drivers.models import Driver
from curbline.drivers.service import lock_active_driver

MIN_RESPONSE_SECONDS = 0.2

router = APIRouter()


@asynccontextmanager
async def pad_response_time() -> AsyncIterator[None]:
    """Last at least MIN_RESPONSE_SECONDS, which hides the additional queries for an existing account."""
    deadline = time.monotonic() + MIN_RESPONSE_SECONDS
    try:
        yield
    finally:
        await asyncio.sleep(deadline - time.monotonic())


@router.post(
    "/me/password",
    status_code=204,
    responses=describe_errors({400: "incorrect-password", 429: "too-many-attempts"}),
)
async def change_password(body: PasswordChange, driver_id: DriverId, session: Session, now: Now) -> None:
    """The caller's auth session stays valid."""
    source = f"driver:{driver_id}"
    await enforce_sign_in_limit(session, driver_id, source, now)
    verified_hash = (await get_row(session, Driver, driver_id)).password_hash
    await session.commit()

    is_password_correct = await verify_password(body.current_password, verified_hash)
    new_hash = await hash_password(body.new_password) if is_password_correct else None

    await enforce_sign_in_limit(session, driver_id, source, now)
    driver = await lock_active_driver(session, driver_id)
    if new_hash is None or driver.password_hash != verified_hash:
        record_sign_in_failure(session, driver_id, source, now)
        raise ApiError("incorrect-password", "currentPassword is incorrect", commits_transaction=True)
    await set_password_hash(session, driver, new_hash)


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(body: PasswordResetRequest, context: Context, now: Now) -> None:
    """Mail a code to an active driver. The response is the same when no mail is sent."""
    async with pad_response_time(), open_transaction(context.session_factory) as session:
        await mail_password_code(session, body.username, context.settings.jwt_secret, now)


@router.post(
    "/auth/password-reset/confirm",
    status_code=204,
    responses=describe_errors({400: "invalid-code", 429: "too-many-attempts"}),
)
async def confirm_password_reset(
    body: PasswordResetConfirmation, client_ip: ClientIp, context: Context, now: Now
) -> None:
    """Set the password and revoke the driver's auth session."""
    secret = context.settings.jwt_secret
    async with pad_response_time(), open_transaction(context.session_factory) as session:
        await authenticate_password_code(session, body, client_ip, secret, now)
    password_hash = await hash_password(body.new_password)
    async with open_transaction(context.session_factory) as session:
        driver = await authenticate_password_code(session, body, client_ip, secret, now)
        await set_password_hash(session, driver, password_hash)
        await revoke_auth_session(session, driver.id)
