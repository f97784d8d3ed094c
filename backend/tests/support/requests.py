"""Each `post_` and `patch_` function returns the response whatever its status."""

from tests.support.actions import get_dispatch_trip
from tests.support.builders import PASSWORD, build_accept, build_decline, build_shift_end


async def post_accept(driver, offer, **fields):
    return await driver.client.post(f"/trips/{offer['id']}/accept", json=build_accept(offer, **fields))


async def post_decline(driver, offer, **fields):
    return await driver.client.post(f"/trips/{offer['id']}/decline", json=build_decline(offer, **fields))


async def post_shift_end(driver, shift, **fields):
    return await driver.client.post(f"/shifts/{shift['id']}/end", json=build_shift_end(**fields))


async def post_cancellation(dispatch_client, trip):
    return await dispatch_client.post(
        f"/dispatch/trips/{trip['id']}/cancel", json={"reason": "Clinic closed"}
    )


async def patch_scheduled_driver(dispatch_client, trip, driver):
    return await dispatch_client.patch(f"/dispatch/trips/{trip['id']}", json={"scheduledDriverId": driver.id})


async def post_deactivation(dispatch_client, driver):
    return await dispatch_client.post(f"/dispatch/drivers/{driver.id}/deactivate")


async def post_erasure(dispatch_client, driver):
    return await dispatch_client.post(f"/dispatch/drivers/{driver.id}/erase")


async def post_login(client, driver, password=PASSWORD):
    return await client.post("/auth/login", json={"username": driver.username, "password": password})


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def list_offer_statuses(dispatch_client, trip):
    return [offer["status"] for offer in (await get_dispatch_trip(dispatch_client, trip))["offers"]]
