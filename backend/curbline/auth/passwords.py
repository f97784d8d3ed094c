from datetime import datetime

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.mails import build_invitation_mail, build_password_code_mail
from curbline.auth.password_codes import (
    CODE_LIFETIME,
    issue_password_code,
    revoke_password_codes,
    verify_password_code,
)
from curbline.auth.rate_limit import delete_sign_in_failures, enforce_sign_in_limit, record_sign_in_failure
from curbline.auth.schemas import PasswordResetConfirmation
from curbline.core.database import lock_row
from curbline.core.errors import ApiError
from curbline.drivers.models import Driver
from curbline.drivers.service import find_driver_by_login
from curbline.outbox.service import enqueue_mail


async def set_password_hash(session: AsyncSession, driver: Driver, password_hash: str) -> None:
    """Also clears failed sign-ins, so that the password works at once. Requires the driver's row lock."""
    driver.password_hash = password_hash
    await revoke_password_codes(session, driver.id)
    await delete_sign_in_failures(session, driver)


async def invite_driver(session: AsyncSession, driver: Driver, secret: SecretStr, now: datetime) -> None:
    if code := await issue_password_code(session, driver, secret, now):
        enqueue_mail(session, driver.id, build_invitation_mail(driver, code), now)


async def lock_driver_by_login(session: AsyncSession, login: str) -> Driver | None:
    driver = await find_driver_by_login(session, login)
    return await lock_row(session, Driver, driver.id) if driver else None


async def mail_password_code(session: AsyncSession, login: str, secret: SecretStr, now: datetime) -> None:
    driver = await lock_driver_by_login(session, login)
    if driver and (code := await issue_password_code(session, driver, secret, now)):
        mail = build_password_code_mail(driver, code)
        enqueue_mail(session, driver.id, mail, now, expires_at=now + CODE_LIFETIME)


async def authenticate_password_code(
    session: AsyncSession,
    request: PasswordResetConfirmation,
    client_ip: str,
    secret: SecretStr,
    now: datetime,
) -> Driver:
    """Return the locked driver. Every refusal is the same error, so that it reveals no account."""
    # Counted apart from incorrect passwords, which usually precede a reset.
    limit_key = f"password-reset:{request.username}"
    await enforce_sign_in_limit(session, limit_key, client_ip, now)
    driver = await lock_driver_by_login(session, request.username)
    if driver and await verify_password_code(session, driver.id, request.code, secret, now):
        return driver
    record_sign_in_failure(session, limit_key, client_ip, now)
    raise ApiError("invalid-code", "code is incorrect, used or expired", commits_transaction=True)
