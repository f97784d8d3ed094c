"""The refresh route takes its credential in the body."""

from tests.access.credentials import sign_expired_copy
from tests.support.actions import parse_error, post_json


async def test_expired_refresh_token_returns_401(app, anonymous_client, driver):
    token = sign_expired_copy(app, driver.refresh_token)

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": token})

    assert parse_error(response) == (401, "invalid-token")


async def test_signed_out_refresh_token_returns_401(anonymous_client, driver):
    await post_json(driver.client, "/auth/logout")

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": driver.refresh_token})

    assert parse_error(response) == (401, "invalid-token")
