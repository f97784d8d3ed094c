"""Deletes what is no longer needed. Shifts, trips, trip fixes and failed webhooks are never deleted."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, any_, delete, exists, func, or_, select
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
    context: JobContext, id_column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> None:
    """Commit after each batch. Rows beyond MAX_BATCH_COUNT batches are left for the next run."""
    batch_ids = select(id_column).where(*conditions).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    # ARRAY evaluates the subquery once. With IN, PostgreSQL can join it to a scan of the whole table.
    is_in_batch = id_column == any_(func.array(batch_ids.scalar_subquery()))
    statement = delete(id_column.class_).where(is_in_batch).returning(id_column)
    for _ in range(MAX_BATCH_COUNT):
        async with open_transaction(context.session_factory) as session:
            deleted_ids = (await session.scalars(statement)).all()
        if len(deleted_ids) < BATCH_SIZE:
            return


async def delete_expired_rows(context: JobContext) -> None:
    now = context.clock()
    await delete_in_batches(context, SignInFailure.id, SignInFailure.failed_at < now - FAILURE_WINDOW)
    await delete_in_batches(context, PasswordCode.id, PasswordCode.created_at < now - CODE_LIMIT_WINDOW)

    auth_session_cutoff = now - AUTH_SESSION_GRACE_PERIOD
    has_recent_shift = exists().where(
        Shift.driver_id == AuthSession.driver_id,
        or_(Shift.ended_at.is_(None), Shift.ended_at > auth_session_cutoff),
    )
    await delete_in_batches(
        context, AuthSession.id, AuthSession.expires_at < auth_session_cutoff, ~has_recent_shift
    )

    is_abandoned_mail = and_(OutboxItem.status == "failed", OutboxItem.kind == "mail")
    await delete_in_batches(
        context,
        OutboxItem.id,
        OutboxItem.created_at < now - timedelta(days=context.settings.outbox_retention_days),
        or_(OutboxItem.status == "delivered", is_abandoned_mail),
    )
    await delete_in_batches(
        context,
        LocationFix.id,
        LocationFix.at < now - timedelta(days=context.settings.location_retention_days),
        LocationFix.trip_id.is_(None),
    )
