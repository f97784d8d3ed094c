from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from curbline.core.database import SessionFactory, open_transaction
from curbline.messages.models import Channel
from curbline.messages.schemas import DriverMessageCreate
from curbline.workflows.messages import send_driver_message
from dev.client.api_client import ApiClient, JsonObject, require_success
from dev.seed.trips import TripKind, build_trip_for_driver
from dev.server.fake_clock import FakeClock

PICKUP_LEAD_TIME = timedelta(minutes=8)
FIXES_PER_LEG = 24
FIX_INTERVAL_SECONDS = 15
SIGNATURE_PATH = Path(__file__).with_name("signature.png")


@dataclass
class SimulatedDriver:
    """Sends the requests of a driver's phone and of dispatch, and advances the server's clock."""

    account: JsonObject
    client: ApiClient
    dispatch: ApiClient
    session_factory: SessionFactory
    clock: FakeClock
    position: dict[str, float]
    shift_id: UUID = field(init=False)
    trip: JsonObject = field(init=False)

    async def start_shift(self) -> None:
        self.shift_id = uuid4()
        await self.client.post_json("/shifts", {"id": self.shift_id, "startedAt": self.clock()})

    async def end_shift(self) -> None:
        await self.client.post_json(f"/shifts/{self.shift_id}/end", {"id": uuid4(), "endedAt": self.clock()})

    async def receive_offer(self, kind: TripKind) -> None:
        trip = build_trip_for_driver(kind, self.account, self.clock() + PICKUP_LEAD_TIME)
        await self.dispatch.post_json("/trips", trip)
        offer = {"id": uuid4(), "driverId": self.account["id"]}
        await self.dispatch.post_json(f"/trips/{trip['id']}/offers", offer)
        self.trip = (await self.client.get_json("/me/state"))["offer"]
        self.clock.advance_time(seconds=12)

    async def post_trip_write(self, action: str, **fields: str | None) -> None:
        body = {"id": uuid4(), "offerId": self.trip["offerId"], "at": self.clock(), **self.position, **fields}
        await self.client.post_json(f"/trips/{self.trip['id']}/{action}", body)

    async def record_event(self, event_type: str, **fields: str | None) -> None:
        await self.post_trip_write("events", type=event_type, **fields)

    async def drive_to_place(self, place: JsonObject) -> None:
        origin = self.position
        fixes = []
        for index in range(1, FIXES_PER_LEG + 1):
            self.clock.advance_time(seconds=FIX_INTERVAL_SECONDS)
            fraction = index / FIXES_PER_LEG
            self.position = {axis: start + (place[axis] - start) * fraction for axis, start in origin.items()}
            identifiers = {"id": uuid4(), "shiftId": self.shift_id, "tripId": self.trip["id"]}
            fixes.append({**identifiers, **self.position, "at": self.clock(), "accuracyM": 6})
        await self.client.post_json("/locations", {"fixes": fixes})

    async def upload_signature(self) -> None:
        response = await self.client.post(
            f"/trips/{self.trip['id']}/signature",
            data={"id": str(uuid4()), "offerId": self.trip["offerId"]},
            files={"file": (SIGNATURE_PATH.name, SIGNATURE_PATH.read_bytes(), "image/png")},
        )
        require_success(response)

    async def exchange_messages(self, channel: Channel, driver_text: str, reply_text: str) -> None:
        message = DriverMessageCreate(
            id=uuid4(),
            trip_id=self.trip["id"],
            offer_id=self.trip["offerId"],
            channel=channel,
            body=driver_text,
            sent_at=self.clock(),
        )
        # A driver's message has no HTTP route, so this calls the workflow behind the socket event.
        async with open_transaction(self.session_factory) as session:
            await send_driver_message(session, self.account["id"], message, self.clock())
        await self.dispatch.post_json(f"/messages/{message.id}/delivery-receipt")
        self.clock.advance_time(seconds=40)
        reply = {"id": uuid4(), "channel": channel, "body": reply_text}
        await self.dispatch.post_json(f"/trips/{self.trip['id']}/messages", reply)
