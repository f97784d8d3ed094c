import asyncio

import pytest

from tests.support.actions import create_client, parse_error
from tests.support.passwords import (
    NEW_PASSWORD,
    build_incorrect_code,
    get_sign_in_status,
    post_reset_confirmation,
    request_password_reset,
)


@pytest.fixture
def other_ip_client(app):
    return create_client(app, client_ip="127.0.0.2")


async def post_incorrect_codes(client, username, code, request_count):
    await asyncio.gather(
        *(post_reset_confirmation(client, username, build_incorrect_code(code)) for _ in range(request_count))
    )


@pytest.fixture
async def code_after_ten_failures(other_ip_client, driver, request_code):
    """The failures are spread over three codes, so that none reaches its own limit."""
    for failure_count in (4, 4, 2):
        code = await request_code()
        await post_incorrect_codes(other_ip_client, driver.username, code, failure_count)
    return code


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
async def test_code_allows_five_attempts(anonymous_client, driver, code, failure_count, expected_status):
    await post_incorrect_codes(anonymous_client, driver.username, code, failure_count)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert response.status_code == expected_status


async def test_failures_count_across_codes_and_ips(anonymous_client, driver, code_after_ten_failures):
    response = await post_reset_confirmation(anonymous_client, driver.username, code_after_ten_failures)

    assert parse_error(response) == (400, "invalid-code")


async def test_failure_limit_ends_after_24_hours(
    anonymous_client, driver, code_after_ten_failures, request_code, clock
):
    clock.advance_time(hours=24)

    response = await post_reset_confirmation(anonymous_client, driver.username, await request_code())

    assert response.status_code == 204


async def test_unknown_username_is_rate_limited(anonymous_client):
    await post_incorrect_codes(anonymous_client, "unknown", "123456", 10)

    response = await post_reset_confirmation(anonymous_client, "unknown", "123456")

    assert parse_error(response) == (429, "too-many-attempts")


async def test_driver_gets_at_most_five_mails_a_day(anonymous_client, driver, receive_mails):
    await request_password_reset(anonymous_client, driver.username, request_count=6)

    assert len(await receive_mails()) == 5


async def test_request_beyond_mail_limit_keeps_latest_code(
    anonymous_client, driver, request_code, receive_mails
):
    await request_password_reset(anonymous_client, driver.username, request_count=4)
    await receive_mails()
    code = await request_code()

    await request_password_reset(anonymous_client, driver.username)

    assert (await post_reset_confirmation(anonymous_client, driver.username, code)).status_code == 204


async def test_reset_clears_sign_in_failures(anonymous_client, driver, code):
    await asyncio.gather(
        *(get_sign_in_status(anonymous_client, driver.username, "incorrect") for _ in range(10))
    )

    await post_reset_confirmation(anonymous_client, driver.username, code)

    assert await get_sign_in_status(anonymous_client, driver.username, NEW_PASSWORD) == 200
