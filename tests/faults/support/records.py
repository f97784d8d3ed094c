"""Writes and webhooks are compared by content, so that a copy under a new id counts as a duplicate."""

from collections import Counter
from datetime import datetime
from typing import NamedTuple

import psycopg

SELECT_WRITES = """
    SELECT 'shift_start', driver_id, started_at FROM shifts
    UNION ALL SELECT 'shift_end', driver_id, ended_at FROM shifts
    UNION ALL SELECT 'trip', id, scheduled_pickup_at FROM trips
    UNION ALL SELECT 'offer', trip_id, NULL FROM offers
    UNION ALL SELECT type, offer_id, at FROM trip_events
    UNION ALL SELECT 'fix', trip_id, at FROM location_fixes
    UNION ALL SELECT 'message', trip_id, sent_at FROM messages
"""


class Write(NamedTuple):
    kind: str
    subject_id: str
    at: datetime | None = None


class WebhookEvent(NamedTuple):
    type: str
    subject_id: str
    status: str | None = None


def query_database(system, statement):
    with psycopg.connect(system.environment["DATABASE_URL"]) as connection:
        return connection.execute(statement).fetchall()


def count_stored_writes(system):
    return Counter(Write(*row) for row in query_database(system, SELECT_WRITES))


def is_outbox_drained(system):
    return not query_database(system, "SELECT id FROM outbox_items WHERE status = 'pending' LIMIT 1")


def parse_webhook_event(request):
    """Raise unless the signature of `request` is valid."""
    payload = request.verify_payload()
    data = payload["data"]
    return WebhookEvent(payload["type"], data.get("tripId") or data["shiftId"], data.get("status"))


def count_webhook_events(requests):
    """Count each webhook-id once, as a receiver must."""
    events_by_id = {request.headers["webhook-id"]: parse_webhook_event(request) for request in requests}
    return Counter(events_by_id.values())
