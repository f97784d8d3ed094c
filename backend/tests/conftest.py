from contextlib import AsyncExitStack
from functools import partial

import pytest
from sqlalchemy import NullPool, delete, insert, select

from curbline.auth.api_keys import create_api_key
from curbline.auth.hashing import password_context
from curbline.core.database import Base, create_database_engine, open_transaction
from curbline.core.settings import ApiSettings
from curbline.drivers.models import Region
from curbline.main import create_app
from dev.server.database import create_temporary_database
from dev.server.fake_clock import FakeClock
from tests.support import actions
from tests.support.builders import START_TIME
from tests.support.sockets import open_socket, serve_app

MIN_BCRYPT_ROUNDS = 4

password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def migrated_regions(database_url):
    async with create_database_engine(database_url, poolclass=NullPool).connect() as connection:
        return [row._asdict() for row in await connection.execute(select(Region))]


@pytest.fixture(scope="module")
def shared_clock():
    return FakeClock(START_TIME)


@pytest.fixture
def clock(shared_clock):
    shared_clock.now = START_TIME
    return shared_clock


@pytest.fixture(scope="module")
def settings(database_url, tmp_path_factory):
    return ApiSettings(
        database_url=database_url,
        jwt_secret="0123456789abcdef" * 2,
        public_url=actions.PUBLIC_URL,
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )


@pytest.fixture(scope="module")
async def started_app(settings, shared_clock):
    """Shared by a module's tests, because a new app reconnects and compiles every query again."""
    app = create_app(settings, clock=shared_clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(started_app, settings, clock, migrated_regions):
    """A started app at START_TIME, with no uploads and only the rows that the migrations insert."""
    async with open_transaction(started_app.state.context.session_factory) as session:
        for table in reversed(Base.metadata.sorted_tables):
            await session.execute(delete(table))
        await session.execute(insert(Region), migrated_regions)
    for path in settings.upload_directory.iterdir():
        path.unlink()
    return started_app


@pytest.fixture
def session_factory(app):
    return app.state.context.session_factory


@pytest.fixture
def anonymous_client(app):
    return actions.create_client(app)


@pytest.fixture
async def dispatch_client(app, session_factory, clock):
    async with open_transaction(session_factory) as session:
        api_key = create_api_key(session, "console", clock())
    return actions.create_client(app, {"X-API-Key": api_key})


@pytest.fixture
def create_driver(app, dispatch_client):
    return partial(actions.create_signed_in_driver, app, dispatch_client)


@pytest.fixture
async def driver(create_driver):
    return await create_driver()


@pytest.fixture
async def other_driver(create_driver):
    """A second driver, on shift."""
    other_driver = await create_driver()
    await actions.start_shift(other_driver)
    return other_driver


@pytest.fixture
async def shift(driver):
    return await actions.start_shift(driver)


@pytest.fixture
async def trip(dispatch_client):
    return await actions.create_trip(dispatch_client, requiresWait=True, notes="Side entrance")


@pytest.fixture
async def offer(dispatch_client, driver, shift, trip):
    return await actions.offer_trip(dispatch_client, driver, trip)


@pytest.fixture
async def active_trip(driver, offer):
    return await actions.accept_offer(driver, offer)


@pytest.fixture
async def server_url(app):
    """The loopback URL of a uvicorn server that runs `app`."""
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    """Takes a signed-in driver and returns a connected SocketClient, which is closed after the test."""
    async with AsyncExitStack() as stack:
        yield lambda driver: stack.enter_async_context(
            open_socket(server_url, {"token": driver.access_token})
        )


@pytest.fixture
async def driver_socket(connect_socket, driver):
    return await connect_socket(driver)
