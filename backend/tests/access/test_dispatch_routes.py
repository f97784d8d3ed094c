"""Every request here would succeed with a valid key."""

from tests.access.credentials import create_revoked_key
from tests.support.actions import parse_error
from tests.support.routes import DISPATCH_ROUTES, build_bearer_header, parametrize_routes

pytestmark = parametrize_routes(DISPATCH_ROUTES)


async def test_missing_credential_returns_401(valid_request):
    assert parse_error(await valid_request.send(headers={})) == (401, "invalid-api-key")


async def test_driver_token_returns_401(valid_request):
    token = valid_request.scenario.driver.access_token

    response = await valid_request.send(headers={"X-API-Key": token} | build_bearer_header(token))

    assert parse_error(response) == (401, "invalid-api-key")


async def test_revoked_key_returns_401(valid_request):
    api_key = await create_revoked_key(valid_request.scenario)

    assert parse_error(await valid_request.send(headers={"X-API-Key": api_key})) == (401, "invalid-api-key")
