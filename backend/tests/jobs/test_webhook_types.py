from curbline.jobs.offers import announce_expired_offers
from curbline.jobs.tracking import announce_tracking_changes
from tests.support.actions import cancel_trip, create_trip, deactivate_driver, post_json, record_event
from tests.support.builders import build_decline, build_shift_end, create_id, format_time
from tests.support.locations import send_heartbeat
from tests.support.messages import send_driver_message


def build_offer_data(driver, offer, status, reason=None):
    return {
        "tripId": offer["id"],
        "offerId": offer["offerId"],
        "driverId": driver.id,
        "status": status,
        "reason": reason,
    }


async def test_shift_start_sends_shift_started(driver, shift, receive_webhooks):
    assert await receive_webhooks("shift.started") == [
        {"shiftId": shift["id"], "driverId": driver.id, "startedAt": format_time(), "endedAt": None}
    ]


async def test_shift_end_sends_shift_ended(driver, shift, receive_webhooks):
    await post_json(
        driver.client, f"/shifts/{shift['id']}/end", build_shift_end(endedAt=format_time(minutes=1))
    )

    [data] = await receive_webhooks("shift.ended")

    assert (data["shiftId"], data["endedAt"]) == (shift["id"], format_time(minutes=1))


async def test_accept_sends_offer_accepted(driver, active_trip, receive_webhooks):
    assert await receive_webhooks("offer.accepted") == [
        build_offer_data(driver, active_trip, "en_route_pickup")
    ]


async def test_decline_sends_offer_declined(driver, offer, receive_webhooks):
    await post_json(
        driver.client, f"/trips/{offer['id']}/decline", build_decline(offer, reason="vehicle_fault")
    )

    assert await receive_webhooks("offer.declined") == [
        build_offer_data(driver, offer, "declined", "vehicle_fault")
    ]


async def test_unanswered_offer_sends_offer_expired(driver, offer, clock, job_context, receive_webhooks):
    clock.advance_time(seconds=60)

    await announce_expired_offers(job_context)

    assert await receive_webhooks("offer.expired") == [build_offer_data(driver, offer, "expired")]


async def test_trip_event_sends_trip_updated(driver, active_trip, receive_webhooks):
    await record_event(driver, active_trip, "arrived")

    assert await receive_webhooks("trip.updated") == [build_offer_data(driver, active_trip, "arrived")]


async def test_cancellation_without_driver_sends_trip_updated(dispatch_client, trip, receive_webhooks):
    await cancel_trip(dispatch_client, trip)

    [data] = await receive_webhooks("trip.updated")

    assert (data["tripId"], data["driverId"], data["status"]) == (trip["id"], None, "cancelled")


async def test_deactivation_sends_trip_updated_for_scheduled_trip(dispatch_client, driver, receive_webhooks):
    trip = await create_trip(dispatch_client, scheduledDriverId=driver.id)

    await deactivate_driver(dispatch_client, driver)

    [data] = await receive_webhooks("trip.updated")
    assert (data["tripId"], data["status"], data["reason"]) == (
        trip["id"],
        "unassigned",
        "driver_deactivated",
    )


async def test_driver_message_sends_message_created(active_trip, driver_socket, receive_webhooks):
    message = await send_driver_message(driver_socket, active_trip, body="Café <b>🚐</b>")

    [data] = await receive_webhooks("message.created")

    assert (data["id"], data["body"]) == (message["id"], "Café <b>🚐</b>")


async def test_degraded_heartbeat_sends_tracking_status_changed(driver, shift, job_context, receive_webhooks):
    await send_heartbeat(driver, "degraded")

    await announce_tracking_changes(job_context)

    [data] = await receive_webhooks("driver.tracking_status_changed")
    assert (data["driverId"], data["trackingStatus"]) == (driver.id, "degraded")


async def test_deletion_request_sends_deletion_requested(driver, receive_webhooks):
    request_id = create_id()

    await post_json(driver.client, "/me/deletion-request", {"id": request_id})

    assert await receive_webhooks("driver.deletion_requested") == [
        {"driverId": driver.id, "requestId": request_id, "requestedAt": format_time()}
    ]


async def test_openapi_describes_nine_webhook_types(app):
    request_body = app.openapi()["webhooks"]["event"]["post"]["requestBody"]

    assert len(request_body["content"]["application/json"]["schema"]["discriminator"]["mapping"]) == 9
