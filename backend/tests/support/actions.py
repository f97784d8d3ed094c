"""Set-up steps through the HTTP API. Each fails the test unless the server answers 2xx."""

from dataclasses import dataclass

from httpx import ASGITransport, AsyncClient

from tests.support.builders import (
    build_accept,
    build_driver,
    build_event,
    build_shift_start,
    build_trip,
    build_vehicle,
    create_id,
)

PUBLIC_URL = "http://localhost"


@dataclass
class SignedInDriver:
    id: str
    username: str
    email: str
    access_token: str
    refresh_token: str
    client: AsyncClient


def create_client(app, headers=None, client_ip="127.0.0.1"):
    return AsyncClient(
        transport=ASGITransport(app, client=(client_ip, 0)), base_url=PUBLIC_URL, headers=headers
    )


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def parse_error(response):
    return response.status_code, response.json().get("code")


async def get_json(client, path, **query):
    return parse_success(await client.get(path, params=query))


async def post_json(client, path, body=None):
    return parse_success(await client.post(path, json=body))


async def patch_json(client, path, body):
    return parse_success(await client.patch(path, json=body))


async def create_signed_in_driver(app, dispatch_client, vehicle_fields=None, **driver_fields):
    vehicle = await post_json(dispatch_client, "/dispatch/vehicles", build_vehicle(**(vehicle_fields or {})))
    account = build_driver(vehicleId=vehicle["id"], **driver_fields)
    await post_json(dispatch_client, "/dispatch/drivers", account)
    tokens = await post_json(create_client(app), "/auth/login", account)
    return SignedInDriver(
        id=account["id"],
        username=account["username"],
        email=account["email"],
        access_token=tokens["accessToken"],
        refresh_token=tokens["refreshToken"],
        client=create_client(app, {"Authorization": f"Bearer {tokens['accessToken']}"}),
    )


async def get_state(driver):
    return await get_json(driver.client, "/me/state")


async def start_shift(driver, **fields):
    return (await post_json(driver.client, "/shifts", build_shift_start(**fields)))["shift"]


async def create_trip(dispatch_client, **fields):
    return await post_json(dispatch_client, "/dispatch/trips", build_trip(**fields))


async def get_dispatch_trip(dispatch_client, trip):
    return await get_json(dispatch_client, f"/dispatch/trips/{trip['id']}")


async def post_offer(dispatch_client, trip, **fields):
    """Return the response whatever its status."""
    return await dispatch_client.post(
        f"/dispatch/trips/{trip['id']}/offers", json={"id": create_id()} | fields
    )


async def offer_trip(dispatch_client, driver, trip):
    """Return the trip as the driver sees it."""
    parse_success(await post_offer(dispatch_client, trip, driverId=driver.id))
    return (await get_state(driver))["offer"]


async def accept_offer(driver, offer):
    return (await post_json(driver.client, f"/trips/{offer['id']}/accept", build_accept(offer)))["activeTrip"]


async def start_trip(dispatch_client, driver, **trip_fields):
    trip = await create_trip(dispatch_client, **trip_fields)
    return await accept_offer(driver, await offer_trip(dispatch_client, driver, trip))


async def post_event(driver, trip, event_type, **fields):
    """Return the response whatever its status."""
    return await driver.client.post(
        f"/trips/{trip['id']}/events", json=build_event(trip, event_type, **fields)
    )


async def record_event(driver, trip, event_type, **fields):
    return parse_success(await post_event(driver, trip, event_type, **fields))


async def complete_trip(driver, trip, **completion_fields):
    await record_event(driver, trip, "arrived")
    await record_event(driver, trip, "on_board")
    return await record_event(driver, trip, "completed", **completion_fields)


async def cancel_trip(dispatch_client, trip):
    return await post_json(
        dispatch_client, f"/dispatch/trips/{trip['id']}/cancel", {"reason": "Clinic closed"}
    )


async def unassign_trip(dispatch_client, trip):
    return await post_json(
        dispatch_client, f"/dispatch/trips/{trip['id']}/unassign", {"reason": "Nearer van"}
    )


async def deactivate_driver(dispatch_client, driver):
    return await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/deactivate")
