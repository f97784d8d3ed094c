import pytest

from curbline.auth.tokens import TOKEN_LIFETIME_SECONDS
from curbline.core import batching
from curbline.main import create_app
from tests.support.actions import deactivate_driver, parse_error, post_json
from tests.support.sockets import get_handshake_result, serve_app

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize(
    "auth",
    [None, "text", ["text"], {"token": None}, {"token": 1}, {"token": "text"}, {"token": "\ud800"}],
    ids=ascii,
)
async def test_malformed_auth_is_refused(server_url, auth):
    assert await get_handshake_result(server_url, auth) == "invalid-token"


async def test_refresh_token_is_refused(server_url, driver):
    assert await get_handshake_result(server_url, {"token": driver.refresh_token}) == "invalid-token"


async def test_expired_token_is_refused(server_url, create_driver, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIME_SECONDS, "access", -1)
    driver = await create_driver()

    assert await get_handshake_result(server_url, {"token": driver.access_token}) == "invalid-token"


async def test_token_of_revoked_auth_session_is_refused(server_url, driver):
    await post_json(driver.client, "/auth/logout")

    assert await get_handshake_result(server_url, {"token": driver.access_token}) == "invalid-token"


async def test_deactivated_driver_is_refused(server_url, dispatch_client, driver):
    await deactivate_driver(dispatch_client, driver)

    assert await get_handshake_result(server_url, {"token": driver.access_token}) == "account-inactive"


async def test_unlisted_origin_is_refused(server_url, driver):
    result = await get_handshake_result(
        server_url, {"token": driver.access_token}, {"Origin": PREVIEW_ORIGIN}
    )

    assert result == "upgrade-refused"


async def test_additional_origin_is_accepted(settings, driver):
    app = create_app(settings, additional_origins=[PREVIEW_ORIGIN])

    async with app.router.lifespan_context(app), serve_app(app) as url:
        result = await get_handshake_result(url, {"token": driver.access_token}, {"Origin": PREVIEW_ORIGIN})

    assert result == "connected"


async def test_polling_transport_returns_404(anonymous_client):
    response = await anonymous_client.get("/socket.io/?EIO=4&transport=polling")

    assert parse_error(response) == (404, "not-found")


async def test_handshake_past_its_deadline_is_refused_as_unavailable(server_url, driver, monkeypatch):
    monkeypatch.setattr(batching, "TIMEOUT_SECONDS", -1)

    assert await get_handshake_result(server_url, {"token": driver.access_token}) == "service-unavailable"
