import pytest
from httpx import AsyncClient
from pydantic import HttpUrl

from curbline.main import create_app
from tests.support.actions import parse_error
from tests.support.sockets import get_handshake_result, serve_app

HTTPS_ORIGIN = "https://localhost"
TLS_PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


@pytest.fixture
async def upstream_url(settings):
    """Where a TLS proxy would reach a server whose PUBLIC_URL is HTTPS."""
    app = create_app(settings.model_copy(update={"public_url": HttpUrl(HTTPS_ORIGIN)}))
    async with app.router.lifespan_context(app), serve_app(app) as url:
        yield url


@pytest.fixture
async def upstream_client(upstream_url, driver):
    async with AsyncClient(base_url=upstream_url, headers=driver.client.headers, trust_env=False) as client:
        yield client


async def test_https_response_has_hsts(upstream_client):
    response = await upstream_client.get("/me", headers=TLS_PROXY_HEADERS)

    assert response.status_code == 200
    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize("path", ["/me", "/openapi.json"])
async def test_plain_http_is_refused(upstream_client, path):
    assert parse_error(await upstream_client.get(path)) == (400, "https-required")


async def test_health_is_served_over_plain_http(upstream_client):
    assert (await upstream_client.get("/health")).status_code == 200


@pytest.mark.parametrize(("scheme", "expected_result"), [("https", "connected"), ("http", "upgrade-refused")])
async def test_socket_requires_tls(upstream_url, driver, scheme, expected_result):
    headers = {"Origin": HTTPS_ORIGIN, "X-Forwarded-Proto": scheme}

    assert (
        await get_handshake_result(upstream_url, {"token": driver.access_token}, headers) == expected_result
    )


async def test_loopback_http_server_sends_no_hsts(anonymous_client):
    assert "Strict-Transport-Security" not in (await anonymous_client.get("/health")).headers
