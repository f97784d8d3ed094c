from types import SimpleNamespace

import pytest
from jose import jwt

from curbline.auth import tokens
from tests.support.actions import create_client, deactivate_driver, parse_error, parse_success, post_json
from tests.support.builders import PASSWORD


async def post_login(client, username, password=PASSWORD):
    return await client.post("/auth/login", json={"username": username, "password": password})


async def fail_sign_ins(client, usernames):
    for username in usernames:
        await post_login(client, username, "wrong")


@pytest.mark.parametrize("login", ["dana", "  DANA ", " Dana@Example.com"])
async def test_login_ignores_case_and_surrounding_spaces(anonymous_client, create_driver, login):
    driver = await create_driver(username="Dana", email="dana@example.com")

    assert parse_success(await post_login(anonymous_client, login))["driverId"] == driver.id


async def test_access_token_lasts_15_minutes(create_driver, monkeypatch):
    monkeypatch.setattr(tokens, "time", SimpleNamespace(time=lambda: 0))

    driver = await create_driver()

    assert jwt.get_unverified_claims(driver.access_token)["exp"] == 15 * 60


async def test_wrong_password_returns_401(anonymous_client, driver):
    assert parse_error(await post_login(anonymous_client, driver.username, "wrong")) == (
        401,
        "invalid-credentials",
    )


async def test_unknown_username_gets_same_response_as_wrong_password(anonymous_client, driver):
    expected_response = await post_login(anonymous_client, driver.username, "wrong")

    assert (await post_login(anonymous_client, "unknown")).json() == expected_response.json()


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [(PASSWORD, (403, "account-inactive")), ("wrong", (401, "invalid-credentials"))],
)
async def test_only_correct_password_reveals_deactivation(
    anonymous_client, dispatch_client, driver, password, expected_error
):
    await deactivate_driver(dispatch_client, driver)

    assert parse_error(await post_login(anonymous_client, driver.username, password)) == expected_error


async def test_second_sign_in_revokes_first_auth_session(anonymous_client, driver):
    await post_login(anonymous_client, driver.username)

    assert parse_error(await driver.client.get("/me")) == (401, "invalid-token")


async def test_logout_revokes_access_token(driver):
    await post_json(driver.client, "/auth/logout")

    assert parse_error(await driver.client.get("/me")) == (401, "invalid-token")


async def test_ten_failures_block_username_for_15_minutes(anonymous_client, driver):
    await fail_sign_ins(anonymous_client, [driver.username] * 10)

    response = await post_login(anonymous_client, driver.username)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_block_ends_after_15_minutes(anonymous_client, driver, clock):
    await fail_sign_ins(anonymous_client, [driver.username] * 10)

    clock.advance_time(minutes=15)

    assert (await post_login(anonymous_client, driver.username)).status_code == 200


async def test_block_does_not_affect_other_client_ip(app, anonymous_client, driver):
    await fail_sign_ins(anonymous_client, [driver.username] * 10)

    response = await post_login(create_client(app, client_ip="127.0.0.2"), driver.username)

    assert response.status_code == 200


async def test_100_failures_block_client_ip(anonymous_client, driver):
    await fail_sign_ins(anonymous_client, map(str, range(100)))

    assert parse_error(await post_login(anonymous_client, driver.username)) == (429, "too-many-attempts")
