from tests.support.actions import accept_offer, complete_trip, post_json
from tests.support.messages import send_dispatch_message


async def test_drivers_own_writes_emit_no_trip_update(dispatch_client, driver, offer, driver_socket):
    await complete_trip(driver, await accept_offer(driver, offer))

    await send_dispatch_message(dispatch_client, offer)
    await driver_socket.wait_for_event("message:new")

    assert "trip:update" not in driver_socket.get_event_names()


async def test_shift_end_by_dispatch_emits_update_of_open_offer(dispatch_client, shift, offer, driver_socket):
    await post_json(dispatch_client, f"/dispatch/shifts/{shift['id']}/end")

    assert (await driver_socket.wait_for_event("trip:update"))["status"] == "expired"
