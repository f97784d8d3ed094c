"""Adds the sample data through the real API, served in process, so that it obeys every rule."""

from fastapi import FastAPI
from httpx import ASGITransport
from sqlalchemy import delete

from curbline.core.clock import get_utc_now
from curbline.core.database import open_transaction
from curbline.core.settings import ApiSettings
from curbline.main import create_app
from curbline.outbox.models import OutboxItem
from dev.client.api_client import ApiClient, create_dispatch_client, fetch_time_zones
from dev.seed.fleet import FLEET, seed_fleet
from dev.seed.history import seed_history
from dev.seed.schedule import seed_schedule
from dev.seed.simulated_driver import SimulatedDriver
from dev.seed.trips import PLACES_BY_REGION
from dev.server.api_key import DISPATCH_API_KEY
from dev.server.fake_clock import FakeClock

IN_PROCESS_URL = "http://localhost"
SAMPLE_DRIVER_IDS = {driver["id"] for driver in FLEET["drivers"]}


async def create_driver_client(app: FastAPI, username: str) -> ApiClient:
    client = ApiClient(base_url=IN_PROCESS_URL, transport=ASGITransport(app))
    tokens = await client.post_json("/auth/login", {"username": username, "password": FLEET["password"]})
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client


async def seed_histories(app: FastAPI, dispatch: ApiClient, clock: FakeClock) -> None:
    time_zones = await fetch_time_zones(dispatch)
    for account in await dispatch.list_items("/drivers"):
        start_place = PLACES_BY_REGION[account["regionCode"]]["venues"][0]
        driver = SimulatedDriver(
            account=account,
            client=await create_driver_client(app, account["username"]),
            dispatch=dispatch,
            session_factory=app.state.context.session_factory,
            clock=clock,
            position={"lat": start_place["lat"], "lng": start_place["lng"]},
        )
        await seed_history(driver, get_utc_now().astimezone(time_zones[account["regionCode"]]))


async def clear_outbox(app: FastAPI) -> None:
    """Otherwise the worker would deliver the history's webhooks, and the console would answer them."""
    async with open_transaction(app.state.context.session_factory) as session:
        await session.execute(delete(OutboxItem))


async def seed_schedules(dispatch: ApiClient) -> None:
    time_zones = await fetch_time_zones(dispatch)
    for account in await dispatch.list_items("/drivers", status="active"):
        if account["id"] in SAMPLE_DRIVER_IDS:
            await seed_schedule(
                dispatch, account, get_utc_now().astimezone(time_zones[account["regionCode"]])
            )


async def seed_database(settings: ApiSettings) -> None:
    """Add the fleet and its history to a database without drivers, and refill empty schedules."""
    clock = FakeClock(get_utc_now())
    app = create_app(settings, clock=clock)
    dispatch = create_dispatch_client(IN_PROCESS_URL, DISPATCH_API_KEY, ASGITransport(app))
    async with app.router.lifespan_context(app):
        if not await dispatch.list_items("/drivers"):
            await seed_fleet(dispatch)
            await seed_histories(app, dispatch, clock)
            await clear_outbox(app)
        clock.now = get_utc_now()
        await seed_schedules(dispatch)
