from tests.support.actions import create_client, deactivate_driver, get_json, parse_error, parse_success
from tests.support.requests import post_refresh


async def rotate_token(client, refresh_token):
    return parse_success(await post_refresh(client, refresh_token))["refreshToken"]


async def test_refreshed_access_token_is_valid(app, anonymous_client, driver):
    access_token = parse_success(await post_refresh(anonymous_client, driver.refresh_token))["accessToken"]

    account = await get_json(create_client(app, {"Authorization": f"Bearer {access_token}"}), "/me")

    assert account["id"] == driver.id


async def test_previous_generation_stays_valid_after_lost_responses(anonymous_client, driver):
    await rotate_token(anonymous_client, driver.refresh_token)
    await rotate_token(anonymous_client, driver.refresh_token)

    assert (await post_refresh(anonymous_client, driver.refresh_token)).status_code == 200


async def test_older_generation_revokes_auth_session(anonymous_client, driver):
    second_token = await rotate_token(anonymous_client, driver.refresh_token)
    third_token = await rotate_token(anonymous_client, second_token)

    await post_refresh(anonymous_client, driver.refresh_token)

    assert parse_error(await post_refresh(anonymous_client, third_token)) == (401, "invalid-token")


async def test_access_token_cannot_refresh(anonymous_client, driver):
    assert parse_error(await post_refresh(anonymous_client, driver.access_token)) == (401, "invalid-token")


async def test_auth_session_expires_after_90_days(anonymous_client, driver, clock):
    clock.advance_time(days=90)

    assert parse_error(await post_refresh(anonymous_client, driver.refresh_token)) == (401, "invalid-token")


async def test_auth_session_does_not_expire_during_shift(anonymous_client, driver, shift, clock):
    clock.advance_time(days=90)

    assert (await post_refresh(anonymous_client, driver.refresh_token)).status_code == 200


async def test_refresh_of_deactivated_account_returns_403(anonymous_client, dispatch_client, driver):
    await deactivate_driver(dispatch_client, driver)

    assert parse_error(await post_refresh(anonymous_client, driver.refresh_token)) == (
        403,
        "account-inactive",
    )
