from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.mails import build_deletion_mail
from curbline.auth.models import PasswordCode
from curbline.auth.rate_limit import delete_sign_in_failures
from curbline.drivers.models import Driver
from curbline.drivers.service import lock_active_driver
from curbline.locations.models import LocationFix
from curbline.messages.models import Message
from curbline.outbox.models import OutboxItem
from curbline.outbox.service import enqueue_mail, enqueue_webhook
from curbline.shifts.models import Shift
from curbline.trips.models import Offer
from curbline.workflows.accounts import deactivate_driver

ERASED_DISPLAY_NAME = "Deleted account"


async def record_deletion_request(
    session: AsyncSession, driver_id: str, request_id: UUID, now: datetime
) -> Driver:
    """Only a driver's first request is recorded and announced."""
    driver = await lock_active_driver(session, driver_id)
    if driver.deletion_requested_at is None:
        driver.deletion_requested_at = now
        data = {"driverId": driver_id, "requestId": request_id, "requestedAt": now}
        enqueue_webhook(session, "driver.deletion_requested", data, now)
    return driver


async def delete_personal_rows(session: AsyncSession, driver_id: str) -> None:
    offer_ids = select(Offer.id).where(Offer.driver_id == driver_id)
    shift_ids = select(Shift.id).where(Shift.driver_id == driver_id)
    has_personal_payload = or_(
        OutboxItem.kind == "mail", OutboxItem.payload["type"].astext == "message.created"
    )
    statements = [
        # Whole threads are deleted, because dispatch and passengers address a driver by name.
        delete(Message).where(Message.offer_id.in_(offer_ids)),
        delete(OutboxItem).where(OutboxItem.driver_id == driver_id, has_personal_payload),
        delete(LocationFix).where(LocationFix.shift_id.in_(shift_ids), LocationFix.trip_id.is_(None)),
        delete(PasswordCode).where(PasswordCode.driver_id == driver_id),
    ]
    for statement in statements:
        await session.execute(statement.execution_options(synchronize_session=False))


async def erase_driver(session: AsyncSession, driver_id: str, now: datetime) -> None:
    """Needs no deletion request, because a deactivated driver cannot send one from the app."""
    driver = await deactivate_driver(session, driver_id, now)
    if driver.erased_at is not None:
        return
    await delete_personal_rows(session, driver_id)
    await delete_sign_in_failures(session, driver)
    if driver.email is not None:
        enqueue_mail(session, driver_id, build_deletion_mail(driver), now)
    driver.display_name = ERASED_DISPLAY_NAME
    driver.username = None
    driver.email = None
    driver.password_hash = None
    driver.erased_at = now
