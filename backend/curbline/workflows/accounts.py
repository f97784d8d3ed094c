from datetime import datetime

from pydantic import SecretStr
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.hashing import hash_password, verify_password
from curbline.auth.password_codes import revoke_password_codes
from curbline.auth.passwords import invite_driver, set_password_hash
from curbline.auth.service import revoke_auth_session
from curbline.core.database import (
    assign_columns,
    get_row,
    has_column_values,
    insert_if_absent,
    lock_key,
    lock_row,
)
from curbline.core.errors import ConflictError, IdConflictError, InvalidFieldError
from curbline.drivers.models import Driver, Vehicle
from curbline.drivers.schemas import DriverCreate, DriverUpdate
from curbline.outbox.notifications import notify_driver
from curbline.shifts.service import find_open_shift
from curbline.trips.offers import expire_if_overdue, find_open_offer
from curbline.workflows.dispatch_trips import revoke_offer
from curbline.workflows.shifts import end_shift


async def lock_logins(session: AsyncSession, *logins: str | None) -> None:
    """No unique index spans usernames and e-mail addresses. These locks precede the driver's row lock."""
    for login in sorted(filter(None, logins)):
        await lock_key(session, f"login:{login}")


async def validate_logins_unused(session: AsyncSession, driver_id: str, *logins: str | None) -> None:
    """Sign-in takes a username or an e-mail address, so the two share one namespace."""
    owner_id = await session.scalar(
        select(Driver.id).where(
            Driver.id != driver_id, or_(Driver.username.in_(logins), Driver.email.in_(logins))
        )
    )
    if owner_id is not None:
        raise ConflictError("login-in-use", f"The username or email belongs to driver '{owner_id}'")


def validate_sign_in_possible(email: str | None, password_hash: str | None) -> None:
    if email is None and password_hash is None:
        raise InvalidFieldError("email", "Required unless the driver has a password")


async def create_driver(
    session: AsyncSession, request: DriverCreate, jwt_secret: SecretStr, now: datetime
) -> None:
    values = request.model_dump(exclude={"password"})
    password_hash = await hash_password(request.password) if request.password else None
    validate_sign_in_possible(request.email, password_hash)
    await get_row(session, Vehicle, request.vehicle_id)
    await lock_logins(session, request.username, request.email)
    is_new = await insert_if_absent(session, Driver, values | {"password_hash": password_hash})
    await validate_logins_unused(session, request.id, request.username, request.email)
    driver = await get_row(session, Driver, request.id)
    if is_new:
        if password_hash is None:
            await invite_driver(session, driver, jwt_secret, now)
        return
    has_same_password = not request.password or await verify_password(request.password, driver.password_hash)
    if not (has_column_values(driver, values) and has_same_password):
        raise IdConflictError("Driver", driver.id)


async def update_driver(
    session: AsyncSession, driver_id: str, request: DriverUpdate, jwt_secret: SecretStr, now: datetime
) -> None:
    changes = request.model_dump()
    password_hash = await hash_password(changes.pop("password")) if "password" in changes else None
    await lock_logins(session, changes.get("username"), changes.get("email"))
    driver = await lock_unerased_driver(session, driver_id)
    await validate_logins_unused(session, driver_id, changes.get("username"), changes.get("email"))
    if "vehicle_id" in changes:
        await get_row(session, Vehicle, changes["vehicle_id"])
    previous_email = driver.email
    assign_columns(driver, changes)
    if password_hash is not None:
        await set_password_hash(session, driver, password_hash)
        await revoke_auth_session(session, driver_id)
    if driver.email != previous_email:
        validate_sign_in_possible(driver.email, driver.password_hash)
        await revoke_password_codes(session, driver_id)
        if driver.password_hash is None:
            await invite_driver(session, driver, jwt_secret, now)


async def lock_unerased_driver(session: AsyncSession, driver_id: str) -> Driver:
    driver = await lock_row(session, Driver, driver_id)
    if driver.erased_at is not None:
        raise ConflictError("driver-erased", f"Driver '{driver_id}' was erased")
    return driver


async def deactivate_driver(session: AsyncSession, driver_id: str, now: datetime) -> Driver:
    driver = await lock_row(session, Driver, driver_id)
    if driver.status == "deactivated":
        return driver
    driver.status = "deactivated"
    # Listeners handle notifications in order: this one must precede the revocation that closes the sockets.
    await notify_driver(session, driver_id, "account:inactive")
    await revoke_auth_session(session, driver_id)
    await revoke_password_codes(session, driver_id)
    if offer := await expire_if_overdue(session, await find_open_offer(session, driver_id), now):
        # The phone can hold events of an accepted trip that it is no longer allowed to send.
        offer.needs_review = offer.accepted_at is not None
        await revoke_offer(session, offer, "unassigned", "driver_deactivated", now)
    if shift := await find_open_shift(session, driver_id):
        await end_shift(session, shift, now, now, ended_by="dispatch")
    return driver


async def reactivate_driver(session: AsyncSession, driver_id: str) -> None:
    driver = await lock_unerased_driver(session, driver_id)
    driver.status = "active"
