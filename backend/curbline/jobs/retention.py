"""Deletes what is no longer needed. Shifts, trips, trip fixes and failed webhooks are never deleted."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, any_, delete, exists, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from curbline.auth.models import AuthSession, PasswordCode, SignInFailure
from curbline.auth.password_codes import CODE_LIMIT_WINDOW
from curbline.auth.rate_limit import FAILURE_WINDOW
from curbline.core.database import open_transaction
from curbline.jobs.context import JobContext
from curbline.locations.models import LocationFix
from curbline.outbox.models import OutboxItem
from curbline.shifts.models import Shift

BATCH_SIZE = 5000
MAX_BATCH_COUNT = 20

# Longer than an access token lasts, so no shift can start while its auth session is being deleted.
AUTH_SESSION_GRACE_PERIOD = timedelta(days=1)


async def delete_in_batches(
    context: JobContext, id_column: InstrumentedAttribute[Any], ids: Select[Any]
) -> None:
    """Commit after each batch. Rows beyond MAX_BATCH_COUNT batches are left for the next run."""
    batch_ids = ids.limit(BATCH_SIZE).with_for_update(skip_locked=True)
    # ARRAY evaluates the subquery once. With IN, PostgreSQL can join it to a scan of the whole table.
    is_in_batch = id_column == any_(func.array(batch_ids.scalar_subquery()))
    statement = delete(id_column.class_).where(is_in_batch).returning(id_column)
    for _ in range(MAX_BATCH_COUNT):
        async with open_transaction(context.session_factory) as session:
            deleted_ids = (await session.scalars(statement)).all()
        if len(deleted_ids) < BATCH_SIZE:
            return


def select_expired_auth_session_ids(cutoff: datetime) -> Select[UUID]:
    has_recent_shift = exists().where(
        Shift.driver_id == AuthSession.driver_id, or_(Shift.ended_at.is_(None), Shift.ended_at > cutoff)
    )
    return select(AuthSession.id).where(AuthSession.expires_at < cutoff, ~has_recent_shift)


def select_expired_outbox_item_ids(cutoff: datetime) -> Select[UUID]:
    is_abandoned_mail = and_(OutboxItem.status == "failed", OutboxItem.kind == "mail")
    return select(OutboxItem.id).where(
        OutboxItem.created_at < cutoff, or_(OutboxItem.status == "delivered", is_abandoned_mail)
    )


def select_expired_fix_ids(cutoff: datetime) -> Select[UUID]:
    # The planner does not know that nearly all old fixes belong to trips. Without the ordering it
    # can expect early matches and scan the table instead of ix_location_fixes_outside_trips.
    return (
        select(LocationFix.id)
        .where(LocationFix.at < cutoff, LocationFix.trip_id.is_(None))
        .order_by(LocationFix.at)
    )


async def delete_expired_rows(context: JobContext) -> None:
    now = context.clock()
    outbox_cutoff = now - timedelta(days=context.settings.outbox_retention_days)
    location_cutoff = now - timedelta(days=context.settings.location_retention_days)
    failure_ids = select(SignInFailure.id).where(SignInFailure.failed_at < now - FAILURE_WINDOW)
    code_ids = select(PasswordCode.id).where(PasswordCode.created_at < now - CODE_LIMIT_WINDOW)
    auth_session_ids = select_expired_auth_session_ids(now - AUTH_SESSION_GRACE_PERIOD)

    await delete_in_batches(context, SignInFailure.id, failure_ids)
    await delete_in_batches(context, PasswordCode.id, code_ids)
    await delete_in_batches(context, AuthSession.id, auth_session_ids)
    await delete_in_batches(context, OutboxItem.id, select_expired_outbox_item_ids(outbox_cutoff))
    await delete_in_batches(context, LocationFix.id, select_expired_fix_ids(location_cutoff))
