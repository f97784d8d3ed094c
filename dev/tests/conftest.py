import pytest
from httpx import ASGITransport

from curbline.auth.hashing import password_context
from curbline.main import create_app
from dev.client.api_client import ApiClient, create_dispatch_client
from dev.dispatch.app import create_console_app
from dev.dispatch.context import ConsoleContext
from dev.seed.database import IN_PROCESS_URL, seed_database
from dev.server.api_key import DISPATCH_API_KEY, store_dispatch_api_key
from dev.server.database import create_temporary_database
from dev.server.settings import build_api_settings
from dev.server.temporary_api import MIN_BCRYPT_ROUNDS
from tests.support import actions

password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="module")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_api_settings(database_url, tmp_path_factory.mktemp("uploads"), IN_PROCESS_URL)


@pytest.fixture(scope="module")
async def app(settings):
    await store_dispatch_api_key(settings.database_url)
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="module")
async def sample_data(app, settings):
    await seed_database(settings)


@pytest.fixture
def dispatch(app):
    return create_dispatch_client(IN_PROCESS_URL, DISPATCH_API_KEY, ASGITransport(app))


@pytest.fixture
def dispatch_client(app):
    """The client that the server tests' set-up steps take."""
    return actions.create_client(app, {"X-API-Key": DISPATCH_API_KEY})


@pytest.fixture
def webhook_secret():
    return "whsec_" + "A" * 32


@pytest.fixture
def console(dispatch, webhook_secret):
    console_app = create_console_app(ConsoleContext(dispatch, webhook_secret))
    return ApiClient(base_url=IN_PROCESS_URL, transport=ASGITransport(console_app))


@pytest.fixture
async def driver(app, dispatch_client):
    """A new driver, on shift."""
    driver = await actions.create_signed_in_driver(app, dispatch_client, {"wheelchair": True, "capacity": 4})
    await actions.start_shift(driver)
    return driver


@pytest.fixture
async def active_trip(dispatch_client, driver):
    return await actions.start_trip(dispatch_client, driver)
