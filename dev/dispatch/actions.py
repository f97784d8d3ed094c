"""The console's forms. Each takes JSON, which a page of another origin cannot send without CORS."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal
from uuid import uuid4

from fastapi import APIRouter, Body

from dev.client.api_client import ApiClient, JsonObject, build_path
from dev.dispatch.context import Dispatch
from dev.seed.trips import TripKind, build_trip

OFFER_LEAD_TIME = timedelta(minutes=15)

TextField = Annotated[str, Body(embed=True)]
NumberField = Annotated[int, Body()]
KindField = Annotated[TripKind, Body()]

router = APIRouter()


async def create_trip(
    dispatch: ApiClient, driver_id: str, kind: TripKind, lead_time: timedelta, **fields: str
) -> JsonObject:
    driver = await dispatch.get_json(build_path("drivers", driver_id))
    trip = build_trip(kind, driver["regionCode"], datetime.now(UTC) + lead_time)
    return await dispatch.post_json("/trips", trip | fields)


@router.post("/push-offer")
async def push_offer(driver_id: TextField, kind: KindField, dispatch: Dispatch) -> JsonObject:
    trip = await create_trip(dispatch, driver_id, kind, OFFER_LEAD_TIME)
    await dispatch.post_json(
        build_path("trips", trip["id"], "offers"), {"id": uuid4(), "driverId": driver_id}
    )
    return {"message": f"Offered trip {trip['id']}."}


@router.post("/offer-to-nearest")
async def offer_to_nearest_driver(trip_id: TextField, dispatch: Dispatch) -> JsonObject:
    offer = await dispatch.post_json(build_path("trips", trip_id, "offers"), {"id": uuid4()})
    return {"message": f"Offered trip {trip_id} to driver {offer['driverId']}."}


@router.post("/schedule-trip")
async def schedule_trip(
    driver_id: TextField, kind: KindField, lead_minutes: NumberField, dispatch: Dispatch
) -> JsonObject:
    lead_time = timedelta(minutes=lead_minutes)
    trip = await create_trip(dispatch, driver_id, kind, lead_time, scheduledDriverId=driver_id)
    return {"message": f"Scheduled trip {trip['id']}."}


@router.post("/change-trip")
async def change_trip(
    trip_id: TextField, notes: TextField, delay_minutes: NumberField, dispatch: Dispatch
) -> JsonObject:
    path = build_path("trips", trip_id)
    pickup_at = datetime.fromisoformat((await dispatch.get_json(path))["scheduledPickupAt"])
    changes = {"notes": notes, "scheduledPickupAt": pickup_at + timedelta(minutes=delay_minutes)}
    await dispatch.patch_json(path, changes)
    return {"message": f"Changed trip {trip_id}."}


@router.post("/release-trip/{action}")
async def release_trip(
    action: Literal["cancel", "unassign"], trip_id: TextField, reason: TextField, dispatch: Dispatch
) -> JsonObject:
    trip = await dispatch.post_json(build_path("trips", trip_id, action), {"reason": reason})
    return {"message": f"Trip {trip_id} is {trip['status']}."}


@router.post("/send-message")
async def send_message(
    trip_id: TextField, channel: TextField, body: TextField, dispatch: Dispatch
) -> JsonObject:
    message = {"id": uuid4(), "channel": channel, "body": body}
    await dispatch.post_json(build_path("trips", trip_id, "messages"), message)
    return {"message": "Message sent."}


@router.post("/change-account/{action}")
async def change_account(
    action: Literal["deactivate", "reactivate", "erase"], driver_id: TextField, dispatch: Dispatch
) -> JsonObject:
    driver = await dispatch.post_json(build_path("drivers", driver_id, action))
    return {"message": f"Account {driver_id} is {'erased' if driver['erasedAt'] else driver['status']}."}
