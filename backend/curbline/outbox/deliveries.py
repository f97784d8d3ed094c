"""The delivery state of outbox items."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.errors import NotFoundError
from curbline.core.pagination import Page, fetch_page
from curbline.outbox.models import DeliveryStatus, OutboxItem, OutboxKind
from curbline.outbox.schemas import WebhookDeliveryQuery, WebhookDeliveryResponse

DELIVERY_TIMEOUT_SECONDS = 15
LEASE_DURATION = timedelta(seconds=DELIVERY_TIMEOUT_SECONDS + 5)

# With these values the last attempt is about 32 hours after the first.
BASE_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 43


def get_retry_delay(attempt_count: int) -> timedelta:
    multiplier: int = 2 ** (attempt_count - 1)
    return min(BASE_RETRY_DELAY * multiplier, MAX_RETRY_DELAY)


def finish_delivery(item: OutboxItem, status: DeliveryStatus, error: str | None) -> None:
    item.status = status
    item.last_error = error
    if item.kind == "mail":
        # The payload holds an address, a name and possibly a password code.
        item.payload = {}


async def claim_due_items(
    session: AsyncSession, kind: OutboxKind, now: datetime, *, limit: int
) -> list[OutboxItem]:
    """Lease up to `limit` items. One whose attempt is never recorded is due again after LEASE_DURATION."""
    due_items = await session.scalars(
        select(OutboxItem)
        .where(OutboxItem.status == "pending", OutboxItem.kind == kind, OutboxItem.next_attempt_at <= now)
        .order_by(OutboxItem.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    claimed_items = []
    for item in due_items:
        if item.expires_at is not None and item.expires_at <= now:
            finish_delivery(item, "failed", "Expired before delivery")
        else:
            item.next_attempt_at = now + LEASE_DURATION
            claimed_items.append(item)
    return claimed_items


async def record_attempts(
    session: AsyncSession, errors_by_item_id: Mapping[UUID, str | None], now: datetime
) -> None:
    """An error of None is a success. Skipping locked rows prevents a deadlock with an erasure."""
    items = await session.scalars(
        select(OutboxItem)
        .where(OutboxItem.id.in_(errors_by_item_id.keys()), OutboxItem.status == "pending")
        .with_for_update(skip_locked=True)
    )
    for item in items:
        error = errors_by_item_id[item.id]
        item.attempt_count += 1
        if error is None:
            finish_delivery(item, "delivered", None)
        elif item.attempt_count >= MAX_ATTEMPT_COUNT:
            finish_delivery(item, "failed", error)
        else:
            item.last_error = error
            item.next_attempt_at = now + get_retry_delay(item.attempt_count)


async def list_webhook_deliveries(
    session: AsyncSession, query: WebhookDeliveryQuery
) -> Page[WebhookDeliveryResponse]:
    statement = select(OutboxItem).where(OutboxItem.kind == "webhook", OutboxItem.status == query.status)
    items, next_cursor = await fetch_page(session, statement, [OutboxItem.created_at, OutboxItem.id], query)
    return Page(
        items=[WebhookDeliveryResponse.model_validate(item) for item in items], next_cursor=next_cursor
    )


async def resend_webhook(session: AsyncSession, item_id: UUID, now: datetime) -> OutboxItem:
    item = await session.get(OutboxItem, item_id, with_for_update=True)
    if item is None or item.kind != "webhook":
        raise NotFoundError("Webhook delivery", item_id)
    item.status = "pending"
    item.attempt_count = 0
    item.next_attempt_at = now
    return item
