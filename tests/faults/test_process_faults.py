from collections import Counter

import pytest

from dev.processes.polling import wait_until
from faults.support.records import count_webhook_events
from tests.support.builders import build_driver, build_vehicle


def test_no_acknowledged_write_is_lost(scenario_result):
    assert scenario_result.acknowledged_writes - scenario_result.stored_writes == Counter()


def test_no_write_is_stored_twice(scenario_result):
    assert scenario_result.stored_writes - scenario_result.acknowledged_writes == Counter()


def test_every_webhook_arrives_with_a_valid_signature(scenario_result):
    verified_events = count_webhook_events(scenario_result.webhook_requests)

    assert scenario_result.expected_webhook_events - verified_events == Counter()


def test_no_event_is_sent_under_two_webhook_ids(scenario_result):
    verified_events = count_webhook_events(scenario_result.webhook_requests)

    assert verified_events - scenario_result.expected_webhook_events == Counter()


def test_webhook_interrupted_by_a_worker_kill_is_sent_again(scenario_result):
    webhook_ids = [request.headers["webhook-id"] for request in scenario_result.webhook_requests]

    assert webhook_ids.count(scenario_result.interrupted_webhook_id) >= 2


def test_only_error_status_during_the_faults_is_503(scenario_result):
    assert scenario_result.status_codes == {200, 503}


@pytest.mark.parametrize("api_index", [0, 1], ids=["restarted process", "surviving process"])
async def test_socket_works_again(fleet, api_index):
    socket = await fleet.drivers[api_index].socket.wait_for_connection()

    assert "stateVersion" in await socket.send_event("presence", {"appState": "active"})


def test_recovered_listener_makes_the_sockets_of_a_surviving_process_reconnect(fleet):
    assert fleet.drivers[1].socket.connection_count >= 2


@pytest.mark.parametrize(("offer_api_index", "socket_api_index"), [(0, 1), (1, 0)])
async def test_offer_reaches_a_driver_on_the_other_process(system, fleet, offer_api_index, socket_api_index):
    driver = fleet.drivers[socket_api_index]
    driver.dispatch_client = fleet.create_dispatch_client(system.api_urls[offer_api_index])
    socket = await driver.socket.wait_for_connection()
    await driver.start_shift()

    trip = await driver.request_offer(await driver.create_trip())

    offer = await socket.wait_for_event("trip:offer", id=trip["id"])
    assert offer["offerId"] == trip["offerId"]


async def test_worker_delivers_mail(system, fleet, mail_receiver):
    dispatch_client = fleet.create_dispatch_client(*system.api_urls)
    vehicle = await dispatch_client.post_json("/dispatch/vehicles", build_vehicle())
    account = build_driver(vehicleId=vehicle["id"], password=None)

    await dispatch_client.post_json("/dispatch/drivers", account)

    await wait_until(lambda: mail_receiver.mails, "a mail arrives")
    assert mail_receiver.mails[0].recipients == [account["email"]]
