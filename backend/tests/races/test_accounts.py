import asyncio
from collections import Counter

import pytest

from curbline.auth.hashing import hash_password
from curbline.outbox.models import OutboxItem
from tests.races.ordering import list_outcomes, race_on_table_writes, send_parallel_copies
from tests.support.builders import PASSWORD
from tests.support.passwords import NEW_PASSWORD, get_sign_in_status, request_password_reset
from tests.support.requests import post_deactivation, post_login, post_refresh
from tests.support.routes import build_bearer_header
from tests.support.worker import count_rows


async def get_account_with_issued_token(client, token_response):
    return await client.get("/me", headers=build_bearer_header(token_response.json()["accessToken"]))


async def patch_driver(dispatch_client, driver, **fields):
    return await dispatch_client.patch(f"/dispatch/drivers/{driver.id}", json=fields)


async def test_every_token_from_parallel_refreshes_can_refresh(anonymous_client, driver):
    responses = await send_parallel_copies(lambda: post_refresh(anonymous_client, driver.refresh_token))

    next_responses = await asyncio.gather(
        *(post_refresh(anonymous_client, response.json()["refreshToken"]) for response in responses)
    )

    assert set(list_outcomes(next_responses)) == {"ok"}


async def test_parallel_sign_ins_leave_one_valid_token(anonymous_client, driver):
    responses = await send_parallel_copies(lambda: post_login(anonymous_client, driver))

    account_responses = await asyncio.gather(
        *(get_account_with_issued_token(anonymous_client, response) for response in responses)
    )

    assert Counter(list_outcomes(account_responses)) == {"ok": 1, "invalid-token": 19}


async def test_parallel_password_guesses_are_limited_to_ten(anonymous_client, driver):
    responses = await send_parallel_copies(lambda: post_login(anonymous_client, driver, "incorrect"))

    assert Counter(list_outcomes(responses)) == {"invalid-credentials": 10, "too-many-attempts": 10}


async def test_parallel_reset_requests_are_limited_to_five_mails(session_factory, anonymous_client, driver):
    await send_parallel_copies(lambda: request_password_reset(anonymous_client, driver.username))

    assert await count_rows(session_factory, OutboxItem) == 5


async def test_sign_out_of_old_phone_keeps_concurrent_sign_in(race_in_order, anonymous_client, driver):
    response, _ = await race_in_order(
        post_login(anonymous_client, driver), driver.client.post("/auth/logout")
    )

    assert (await get_account_with_issued_token(anonymous_client, response)).status_code == 200


async def test_sign_in_before_refresh_of_old_phone_refuses_refresh(race_in_order, anonymous_client, driver):
    responses = await race_in_order(
        post_login(anonymous_client, driver), post_refresh(anonymous_client, driver.refresh_token)
    )

    assert list_outcomes(responses) == ["ok", "invalid-token"]


async def test_deactivation_before_sign_in_refuses_sign_in(
    race_in_order, anonymous_client, dispatch_client, driver
):
    responses = await race_in_order(
        post_deactivation(dispatch_client, driver), post_login(anonymous_client, driver)
    )

    assert list_outcomes(responses) == ["ok", "account-inactive"]


async def test_new_password_refuses_concurrent_sign_in_with_old_password(
    race_in_order, anonymous_client, dispatch_client, driver
):
    responses = await race_in_order(
        patch_driver(dispatch_client, driver, password=NEW_PASSWORD), post_login(anonymous_client, driver)
    )

    assert list_outcomes(responses) == ["ok", "invalid-credentials"]


async def test_new_password_from_dispatch_survives_concurrent_change_by_driver(
    race_in_order, anonymous_client, dispatch_client, driver
):
    change = {"currentPassword": PASSWORD, "newPassword": "the driver's choice"}

    await race_in_order(
        patch_driver(dispatch_client, driver, password=NEW_PASSWORD),
        driver.client.post("/me/password", json=change),
    )

    assert await get_sign_in_status(anonymous_client, driver.username, NEW_PASSWORD) == 200


@pytest.mark.parametrize("second_field", ["username", "email"])
async def test_two_drivers_cannot_take_one_login(
    session_factory, dispatch_client, driver, other_driver, second_field
):
    responses = await race_on_table_writes(
        session_factory,
        "drivers",
        patch_driver(dispatch_client, driver, username="dana@example.com"),
        patch_driver(dispatch_client, other_driver, **{second_field: "dana@example.com"}),
    )

    assert list_outcomes(responses) == ["ok", "login-in-use"]


async def test_driver_creation_holds_no_connection_while_hashing(app, create_driver, monkeypatch):
    connection_counts = []

    async def count_connections_and_hash(password):
        connection_counts.append(app.state.context.engine.pool.checkedout())
        return await hash_password(password)

    monkeypatch.setattr("curbline.workflows.accounts.hash_password", count_connections_and_hash)

    await create_driver()

    assert connection_counts == [0]
