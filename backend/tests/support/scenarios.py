"""One driver's records. Each `add_` step also adds the records that it depends on."""

import re
from dataclasses import dataclass

from fastapi import FastAPI
from httpx import AsyncClient
from sqlalchemy import select

from curbline.outbox.models import OutboxItem
from tests.support import actions
from tests.support.builders import create_id
from tests.support.locations import build_fix, upload_fixes
from tests.support.messages import send_dispatch_message
from tests.support.passwords import request_password_reset
from tests.support.signatures import upload_signature


@dataclass
class Scenario:
    app: FastAPI
    dispatch_client: AsyncClient
    driver: actions.SignedInDriver
    # By the names of the routes' path parameters.
    ids: dict[str, str]
    shift: dict | None = None
    trip: dict | None = None
    password_code: str | None = None


async def create_scenario(app, dispatch_client):
    vehicle_id = create_id()
    driver = await actions.create_signed_in_driver(app, dispatch_client, {"id": vehicle_id})
    ids = {"region_code": "US-WI", "vehicle_id": vehicle_id, "driver_id": driver.id}
    return Scenario(app, dispatch_client, driver, ids)


async def get_outbox_item(scenario, kind):
    async with scenario.app.state.context.session_factory() as session:
        return await session.scalar(select(OutboxItem).filter_by(driver_id=scenario.driver.id, kind=kind))


async def add_password_code(scenario):
    await request_password_reset(scenario.driver.client, scenario.driver.username)
    mail = await get_outbox_item(scenario, "mail")
    scenario.password_code = re.search(r"Code: (\d+)", mail.payload["body"]).group(1)


async def add_deactivation(scenario):
    await actions.deactivate_driver(scenario.dispatch_client, scenario.driver)


async def add_shift(scenario):
    scenario.shift = await actions.start_shift(scenario.driver)
    scenario.ids["shift_id"] = scenario.shift["id"]


async def add_webhook_delivery(scenario):
    await add_shift(scenario)
    scenario.ids["delivery_id"] = str((await get_outbox_item(scenario, "webhook")).id)


async def add_fix(scenario):
    await add_shift(scenario)
    await upload_fixes(scenario.driver, build_fix(scenario.shift))


async def add_trip(scenario):
    await add_fix(scenario)
    scenario.trip = await actions.create_trip(scenario.dispatch_client, requiresWait=True)
    scenario.ids["trip_id"] = scenario.trip["id"]


async def add_offer(scenario):
    await add_trip(scenario)
    scenario.trip = await actions.offer_trip(scenario.dispatch_client, scenario.driver, scenario.trip)
    scenario.ids["offer_id"] = scenario.trip["offerId"]


async def add_active_trip(scenario):
    await add_offer(scenario)
    scenario.trip = await actions.accept_offer(scenario.driver, scenario.trip)


async def add_message(scenario):
    await add_active_trip(scenario)
    scenario.ids["message_id"] = (await send_dispatch_message(scenario.dispatch_client, scenario.trip))["id"]


async def add_signature(scenario):
    await add_active_trip(scenario)
    await upload_signature(scenario.driver, scenario.trip)
