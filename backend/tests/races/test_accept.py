from datetime import datetime

import pytest

from curbline.core.database import open_transaction
from curbline.jobs.offers import expire_driver_offer
from tests.races.ordering import list_outcomes
from tests.support.actions import get_dispatch_trip, get_state, post_offer
from tests.support.requests import (
    list_offer_statuses,
    post_accept,
    post_cancellation,
    post_deactivation,
    post_decline,
    post_shift_end,
)


async def run_expiry_job(session_factory, driver, offer):
    async with open_transaction(session_factory) as session:
        await expire_driver_offer(session, driver.id, datetime.fromisoformat(offer["offerExpiresAt"]))


async def post_offer_at_expiry(dispatch_client, clock, offer, next_driver):
    clock.now = datetime.fromisoformat(offer["offerExpiresAt"])
    return await post_offer(dispatch_client, offer, driverId=next_driver.id)


async def test_accept_before_expiry_keeps_trip(
    race_in_order, session_factory, dispatch_client, driver, offer
):
    response, _ = await race_in_order(
        post_accept(driver, offer), run_expiry_job(session_factory, driver, offer)
    )

    assert response.status_code == 200
    assert await list_offer_statuses(dispatch_client, offer) == ["en_route_pickup"]


async def test_expiry_before_accept_refuses_accept(
    race_in_order, session_factory, dispatch_client, driver, offer
):
    _, response = await race_in_order(
        run_expiry_job(session_factory, driver, offer), post_accept(driver, offer)
    )

    assert response.json()["code"] == "offer-expired"
    assert await list_offer_statuses(dispatch_client, offer) == ["expired"]


async def test_accept_before_next_offer_refuses_next_offer(
    race_in_order, dispatch_client, clock, driver, other_driver, offer
):
    responses = await race_in_order(
        post_accept(driver, offer), post_offer_at_expiry(dispatch_client, clock, offer, other_driver)
    )

    assert list_outcomes(responses) == ["ok", "trip-already-assigned"]
    assert await list_offer_statuses(dispatch_client, offer) == ["en_route_pickup"]


async def test_next_offer_before_accept_refuses_accept(
    race_in_order, dispatch_client, clock, driver, other_driver, offer
):
    responses = await race_in_order(
        post_offer_at_expiry(dispatch_client, clock, offer, other_driver), post_accept(driver, offer)
    )

    assert list_outcomes(responses) == ["ok", "offer-expired"]
    assert await list_offer_statuses(dispatch_client, offer) == ["expired", "offered"]


async def test_accept_before_cancellation_ends_as_cancelled_trip(
    race_in_order, dispatch_client, driver, offer
):
    responses = await race_in_order(post_accept(driver, offer), post_cancellation(dispatch_client, offer))

    state = await get_state(driver)
    assert list_outcomes(responses) == ["ok", "ok"]
    assert (state["activeTrip"], state["lastEndedTrip"]["status"]) == (None, "cancelled")


async def test_cancellation_before_accept_refuses_accept(race_in_order, dispatch_client, driver, offer):
    responses = await race_in_order(post_cancellation(dispatch_client, offer), post_accept(driver, offer))

    trip = await get_dispatch_trip(dispatch_client, offer)
    assert list_outcomes(responses) == ["ok", "offer-withdrawn"]
    assert (trip["status"], trip["events"]) == ("cancelled", [])


async def test_accept_before_deactivation_returns_trip_for_review(
    race_in_order, dispatch_client, driver, offer
):
    responses = await race_in_order(post_accept(driver, offer), post_deactivation(dispatch_client, driver))

    trip = await get_dispatch_trip(dispatch_client, offer)
    assert list_outcomes(responses) == ["ok", "ok"]
    assert (trip["status"], trip["needsReview"]) == ("unassigned", True)


async def test_deactivation_before_accept_refuses_accept(race_in_order, dispatch_client, driver, offer):
    responses = await race_in_order(post_deactivation(dispatch_client, driver), post_accept(driver, offer))

    trip = await get_dispatch_trip(dispatch_client, offer)
    assert list_outcomes(responses) == ["ok", "account-inactive"]
    assert (trip["status"], trip["events"]) == ("unassigned", [])


async def test_accept_before_shift_end_keeps_shift_open(race_in_order, driver, shift, offer):
    responses = await race_in_order(post_accept(driver, offer), post_shift_end(driver, shift))

    assert list_outcomes(responses) == ["ok", "trip-in-progress"]
    assert (await get_state(driver))["shift"]["availability"] == "on_trip"


async def test_shift_end_before_accept_refuses_accept(race_in_order, dispatch_client, driver, shift, offer):
    responses = await race_in_order(post_shift_end(driver, shift), post_accept(driver, offer))

    assert list_outcomes(responses) == ["ok", "invalid-transition"]
    assert await list_offer_statuses(dispatch_client, offer) == ["declined"]


@pytest.mark.parametrize(
    ("post_first", "post_second", "expected_status"),
    [(post_accept, post_decline, "en_route_pickup"), (post_decline, post_accept, "declined")],
)
async def test_first_answer_to_offer_stands(
    race_in_order, dispatch_client, driver, offer, post_first, post_second, expected_status
):
    responses = await race_in_order(post_first(driver, offer), post_second(driver, offer))

    assert list_outcomes(responses) == ["ok", "invalid-transition"]
    assert await list_offer_statuses(dispatch_client, offer) == [expected_status]
