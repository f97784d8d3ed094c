import pytest

from tests.support import actions

MARKUP = "'\"><img src=x onerror=alert(1)> Zoë"
ESCAPED_MARKUP = "&#39;&#34;&gt;&lt;img src=x onerror=alert(1)&gt; Zoë"


async def test_driver_name_stays_text(console, dispatch, driver):
    await dispatch.patch_json(f"/drivers/{driver.id}", {"displayName": f"Driver {MARKUP}"})

    html = (await console.get("/overview")).text

    assert f"<h3>Driver {ESCAPED_MARKUP}</h3>" in html
    assert "<img" not in html


async def test_passenger_name_and_notes_stay_text(console, dispatch_client):
    await actions.create_trip(dispatch_client, passengerFirstName=f"Passenger {MARKUP}", notes=MARKUP)

    html = (await console.get("/overview")).text

    assert f"Passenger {ESCAPED_MARKUP}" in html
    assert "<img" not in html


async def test_message_stays_text(console, active_trip):
    message = {"trip_id": active_trip["id"], "channel": "passenger", "body": f"Message {MARKUP}"}
    await console.post_json("/send-message", message)

    html = (await console.get("/overview")).text

    assert f"Message {ESCAPED_MARKUP}" in html
    assert "<img" not in html


@pytest.mark.parametrize(
    ("kind", "expected_fields"),
    [
        ("plain", {"serviceType": "nemt", "requiresWait": False}),
        ("wait", {"requiresWait": True}),
        ("wheelchair", {"mobilityType": "wheelchair", "requiresSignature": True}),
        ("private_hire", {"serviceType": "private_hire"}),
    ],
)
async def test_pushed_offer_reaches_the_driver(console, driver, kind, expected_fields):
    await console.post_json("/push-offer", {"driver_id": driver.id, "kind": kind})

    offer = (await actions.get_state(driver))["offer"]

    assert offer.items() >= expected_fields.items()


async def test_scheduled_trip_reaches_the_driver(console, driver):
    await console.post_json(
        "/schedule-trip", {"driver_id": driver.id, "kind": "plain", "lead_minutes": "120"}
    )

    assert len((await actions.get_state(driver))["scheduledTrips"]) == 1


async def test_changed_notes_reach_the_driver(console, driver, active_trip):
    await console.post_json(
        "/change-trip", {"trip_id": active_trip["id"], "notes": "Door B", "delay_minutes": "0"}
    )

    assert (await actions.get_state(driver))["activeTrip"]["notes"] == "Door B"


@pytest.mark.parametrize(("action", "expected_status"), [("cancel", "cancelled"), ("unassign", "unassigned")])
async def test_released_trip_ends_for_the_driver(console, driver, active_trip, action, expected_status):
    await console.post_json(f"/release-trip/{action}", {"trip_id": active_trip["id"], "reason": "Moved"})

    assert (await actions.get_state(driver))["lastEndedTrip"]["status"] == expected_status


async def test_ended_offer_shows_its_reason(console, active_trip):
    await console.post_json("/release-trip/unassign", {"trip_id": active_trip["id"], "reason": MARKUP})

    assert f"({ESCAPED_MARKUP})" in (await console.get("/overview")).text


@pytest.mark.parametrize("action", ["deactivate", "erase"])
async def test_closed_account_is_inactive(console, driver, action):
    await console.post_json(f"/change-account/{action}", {"driver_id": driver.id})

    assert actions.parse_error(await driver.client.get("/me")) == (403, "account-inactive")


async def test_api_refusal_is_forwarded(console, driver, active_trip):
    response = await console.post("/push-offer", json={"driver_id": driver.id, "kind": "plain"})

    assert actions.parse_error(response) == (409, "driver-unavailable")


async def test_trip_log_is_csv(console):
    response = await console.get("/trip-log.csv")

    assert response.headers["Content-Type"].startswith("text/csv")
