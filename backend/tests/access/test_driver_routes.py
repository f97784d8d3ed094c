"""Every request here would succeed with its driver's own valid token."""

import pytest

from tests.access import credentials
from tests.support.actions import parse_error
from tests.support.routes import DRIVER_ROUTES, build_bearer_header, parametrize_routes
from tests.support.scenarios import add_deactivation

pytestmark = parametrize_routes(DRIVER_ROUTES)


async def test_missing_credential_returns_401(valid_request):
    assert parse_error(await valid_request.send(headers={})) == (401, "invalid-token")


async def test_dispatch_key_returns_401(valid_request):
    api_key = await credentials.get_api_key(valid_request.scenario)

    response = await valid_request.send(headers={"X-API-Key": api_key} | build_bearer_header(api_key))

    assert parse_error(response) == (401, "invalid-token")


@pytest.mark.parametrize(
    "create_token",
    [
        credentials.create_expired_token,
        credentials.get_refresh_token,
        credentials.create_signed_out_token,
        credentials.create_replaced_token,
        credentials.create_token_with_other_secret,
        credentials.create_unsigned_token,
    ],
)
async def test_invalid_token_returns_401(valid_request, create_token):
    token = await create_token(valid_request.scenario)

    response = await valid_request.send(headers=build_bearer_header(token))

    assert parse_error(response) == (401, "invalid-token")


@pytest.mark.parametrize("create_token", [credentials.get_access_token, credentials.create_expired_token])
async def test_deactivated_account_returns_403(valid_request, create_token):
    token = await create_token(valid_request.scenario)
    await add_deactivation(valid_request.scenario)

    response = await valid_request.send(headers=build_bearer_header(token))

    assert parse_error(response) == (403, "account-inactive")
