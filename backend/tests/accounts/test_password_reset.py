import asyncio
from collections import Counter

import pytest
from pydantic import SecretStr

from tests.support.actions import deactivate_driver, parse_error, patch_json, post_json
from tests.support.builders import PASSWORD
from tests.support.passwords import (
    NEW_PASSWORD,
    build_incorrect_code,
    get_sign_in_status,
    post_reset_confirmation,
    request_password_reset,
)


async def test_code_sets_new_password(anonymous_client, driver, code):
    await post_reset_confirmation(anonymous_client, driver.username, code)

    assert await get_sign_in_status(anonymous_client, driver.username, NEW_PASSWORD) == 200


async def test_reset_revokes_auth_session(anonymous_client, driver, code):
    await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(await driver.client.get("/me")) == (401, "invalid-token")


async def test_code_typed_with_spaces_is_accepted(anonymous_client, driver, code):
    response = await post_reset_confirmation(anonymous_client, driver.username, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 204


async def test_email_in_any_case_identifies_driver(anonymous_client, driver, code):
    response = await post_reset_confirmation(anonymous_client, f" {driver.email.upper()} ", code)

    assert response.status_code == 204


async def test_code_is_single_use_under_parallel_requests(anonymous_client, driver, code):
    responses = await asyncio.gather(
        *(post_reset_confirmation(anonymous_client, driver.username, code) for _ in range(5))
    )

    assert Counter(response.status_code for response in responses) == {204: 1, 400: 4}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 204), (900, 400)])
async def test_code_lasts_15_minutes(anonymous_client, driver, code, clock, age_seconds, expected_status):
    clock.advance_time(seconds=age_seconds)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert response.status_code == expected_status


async def test_short_new_password_does_not_consume_code(anonymous_client, driver, code):
    first_response = await post_reset_confirmation(
        anonymous_client, driver.username, code, newPassword="short"
    )
    second_response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert (first_response.status_code, second_response.status_code) == (422, 204)


async def test_new_request_revokes_earlier_code(anonymous_client, driver, code):
    await request_password_reset(anonymous_client, driver.username)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(response) == (400, "invalid-code")


@pytest.mark.parametrize("changes", [{"email": "new@example.com"}, {"password": "chosen by dispatch"}])
async def test_credential_change_by_dispatch_revokes_code(
    anonymous_client, dispatch_client, driver, code, changes
):
    await patch_json(dispatch_client, f"/dispatch/drivers/{driver.id}", changes)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(response) == (400, "invalid-code")


async def test_password_change_revokes_code(anonymous_client, driver, code):
    await post_json(driver.client, "/me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(response) == (400, "invalid-code")


async def test_deactivation_revokes_code(anonymous_client, dispatch_client, driver, code):
    await deactivate_driver(dispatch_client, driver)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(response) == (400, "invalid-code")


async def test_stored_hash_depends_on_server_secret(anonymous_client, driver, code, settings):
    settings.jwt_secret = SecretStr("fedcba9876543210" * 2)

    response = await post_reset_confirmation(anonymous_client, driver.username, code)

    assert parse_error(response) == (400, "invalid-code")


async def test_request_for_unknown_username_succeeds_without_mail(anonymous_client, receive_mails):
    await request_password_reset(anonymous_client, "unknown")

    assert await receive_mails() == []


async def test_request_for_deactivated_driver_succeeds_without_mail(
    anonymous_client, dispatch_client, driver, receive_mails
):
    await deactivate_driver(dispatch_client, driver)

    await request_password_reset(anonymous_client, driver.username)

    assert await receive_mails() == []


async def test_request_for_driver_without_email_succeeds_without_mail(
    anonymous_client, create_driver, receive_mails
):
    driver = await create_driver(email=None)

    await request_password_reset(anonymous_client, driver.username)

    assert await receive_mails() == []


async def test_unknown_username_and_incorrect_code_get_same_response(anonymous_client, driver, code):
    known_response = await post_reset_confirmation(
        anonymous_client, driver.username, build_incorrect_code(code)
    )
    unknown_response = await post_reset_confirmation(anonymous_client, "unknown", code)

    assert (unknown_response.status_code, unknown_response.text) == (
        known_response.status_code,
        known_response.text,
    )
