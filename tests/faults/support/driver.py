from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime

from faults.support.clients import ReconnectingSocket, RetryingClient
from faults.support.records import WebhookEvent, Write
from tests.support.builders import (
    build_accept,
    build_event,
    build_shift_end,
    build_shift_start,
    build_trip,
    create_id,
)
from tests.support.locations import build_fix
from tests.support.messages import build_driver_message

# The longest timeout that the API allows, so that no offer expires during an outage.
OFFER_TIMEOUT_SECONDS = 600


@dataclass
class AcknowledgmentLog:
    """The writes that the server acknowledged, and the webhooks that they must cause."""

    writes: Counter[Write] = field(default_factory=Counter)
    webhook_events: Counter[WebhookEvent] = field(default_factory=Counter)

    def add_write(self, write, *webhook_events):
        self.writes[write] += 1
        self.webhook_events.update(webhook_events)


@dataclass
class SimulatedDriver:
    id: str
    client: RetryingClient
    socket: ReconnectingSocket
    dispatch_client: RetryingClient
    log: AcknowledgmentLog
    completed_shift_count: int = 0

    async def run_shifts(self, stop_event):
        """Each shift has one trip, so that a fault can interrupt any kind of write."""
        while not stop_event.is_set():
            shift = await self.start_shift()
            trip = await self.request_offer(await self.create_trip())
            await self.accept_offer(trip)
            await self.upload_fix(shift, trip)
            await self.send_message(trip)
            await self.record_event(trip, "arrived")
            await self.record_event(trip, "on_board")
            await self.upload_fix(shift, trip)
            await self.record_event(trip, "completed")
            await self.end_shift(shift)
            self.completed_shift_count += 1

    async def start_shift(self):
        now = datetime.now(UTC)
        shift = build_shift_start(startedAt=now.isoformat())
        await self.client.post_json("/shifts", shift)
        self.log.add_write(Write("shift_start", self.id, now), WebhookEvent("shift.started", shift["id"]))
        return shift

    async def end_shift(self, shift):
        now = datetime.now(UTC)
        await self.client.post_json(f"/shifts/{shift['id']}/end", build_shift_end(endedAt=now.isoformat()))
        self.log.add_write(Write("shift_end", self.id, now), WebhookEvent("shift.ended", shift["id"]))

    async def create_trip(self):
        now = datetime.now(UTC)
        trip = build_trip(scheduledPickupAt=now.isoformat())
        await self.dispatch_client.post_json("/dispatch/trips", trip)
        self.log.add_write(Write("trip", trip["id"], now))
        return trip

    async def request_offer(self, trip):
        offer = {"id": create_id(), "driverId": self.id, "timeoutSeconds": OFFER_TIMEOUT_SECONDS}
        await self.dispatch_client.post_json(f"/dispatch/trips/{trip['id']}/offers", offer)
        self.log.add_write(Write("offer", trip["id"]))
        return trip | {"offerId": offer["id"]}

    async def accept_offer(self, trip):
        now = datetime.now(UTC)
        await self.client.post_json(f"/trips/{trip['id']}/accept", build_accept(trip, at=now.isoformat()))
        webhook_event = WebhookEvent("offer.accepted", trip["id"], "en_route_pickup")
        self.log.add_write(Write("accepted", trip["offerId"], now), webhook_event)

    async def record_event(self, trip, event_type):
        now = datetime.now(UTC)
        event = build_event(trip, event_type, at=now.isoformat())
        await self.client.post_json(f"/trips/{trip['id']}/events", event)
        webhook_event = WebhookEvent("trip.updated", trip["id"], event_type)
        self.log.add_write(Write(event_type, trip["offerId"], now), webhook_event)

    async def upload_fix(self, shift, trip):
        now = datetime.now(UTC)
        fix = build_fix(shift, tripId=trip["id"], at=now.isoformat())
        await self.client.post_json("/locations", {"fixes": [fix]})
        self.log.add_write(Write("fix", trip["id"], now))

    async def send_message(self, trip):
        now = datetime.now(UTC)
        await self.socket.send_message(build_driver_message(trip, sentAt=now.isoformat()))
        self.log.add_write(Write("message", trip["id"], now), WebhookEvent("message.created", trip["id"]))
