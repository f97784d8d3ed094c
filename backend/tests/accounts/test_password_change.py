import asyncio
from collections import Counter

import pytest

from tests.support.actions import create_client, parse_error, patch_json
from tests.support.builders import PASSWORD
from tests.support.passwords import NEW_PASSWORD, get_sign_in_status


async def post_password_change(client, **fields):
    return await client.post(
        "/me/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | fields
    )


async def post_incorrect_passwords(client, request_count):
    return await asyncio.gather(
        *(post_password_change(client, currentPassword="incorrect") for _ in range(request_count))
    )


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_change_replaces_password(anonymous_client, driver, password, expected_status):
    await post_password_change(driver.client)

    assert await get_sign_in_status(anonymous_client, driver.username, password) == expected_status


async def test_change_keeps_auth_session(anonymous_client, driver):
    change_response = await post_password_change(driver.client)

    refresh_response = await anonymous_client.post(
        "/auth/refresh", json={"refreshToken": driver.refresh_token}
    )

    assert (change_response.status_code, refresh_response.status_code) == (204, 200)


async def test_incorrect_current_password_changes_nothing(anonymous_client, driver):
    response = await post_password_change(driver.client, currentPassword="incorrect")

    assert parse_error(response) == (400, "incorrect-password")
    assert await get_sign_in_status(anonymous_client, driver.username, PASSWORD) == 200


@pytest.mark.parametrize("new_password", ["x" * 9, "x" * 129])
async def test_new_password_of_invalid_length_returns_422(driver, new_password):
    response = await post_password_change(driver.client, newPassword=new_password)

    assert parse_error(response) == (422, "validation-failed")


async def test_parallel_guesses_are_limited_to_ten(driver):
    responses = await post_incorrect_passwords(driver.client, 20)

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 10}


async def test_guess_limit_applies_from_another_ip(app, driver):
    await post_incorrect_passwords(driver.client, 10)

    response = await post_password_change(create_client(app, driver.client.headers, client_ip="127.0.0.2"))

    assert parse_error(response) == (429, "too-many-attempts")


async def test_dispatch_sets_password_of_driver_without_email(
    anonymous_client, dispatch_client, create_driver
):
    driver = await create_driver(email=None)

    await patch_json(dispatch_client, f"/dispatch/drivers/{driver.id}", {"password": NEW_PASSWORD})

    assert await get_sign_in_status(anonymous_client, driver.username, NEW_PASSWORD) == 200


async def test_password_from_dispatch_revokes_auth_session(dispatch_client, driver):
    await patch_json(dispatch_client, f"/dispatch/drivers/{driver.id}", {"password": NEW_PASSWORD})

    assert parse_error(await driver.client.get("/me")) == (401, "invalid-token")
