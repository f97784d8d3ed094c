import asyncio

from tests.support.actions import get_json, post_json
from tests.support.builders import create_id, format_time
from tests.support.locations import get_dispatch_driver


async def request_deletion(driver, request_id):
    return await post_json(driver.client, "/me/deletion-request", {"id": request_id})


async def test_request_is_recorded_on_active_account(driver):
    await request_deletion(driver, create_id())

    account = await get_json(driver.client, "/me")

    assert (account["status"], account["deletionRequestedAt"]) == ("active", format_time())


async def test_dispatch_sees_request(dispatch_client, driver):
    await request_deletion(driver, create_id())

    assert (await get_dispatch_driver(dispatch_client, driver))["deletionRequestedAt"] == format_time()


async def test_second_request_keeps_first_time(driver, clock):
    await request_deletion(driver, create_id())
    clock.advance_time(hours=1)

    account = await request_deletion(driver, create_id())

    assert account["deletionRequestedAt"] == format_time()


async def test_parallel_copies_send_one_webhook(driver, receive_webhooks):
    request_id = create_id()

    await asyncio.gather(*(request_deletion(driver, request_id) for _ in range(20)))

    assert len(await receive_webhooks("driver.deletion_requested")) == 1
