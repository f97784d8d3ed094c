import pytest

from curbline.main import create_app


@pytest.fixture
async def started_app(settings, clock):
    """One app per test, for tests that patch its constants, add routes or close its connections."""
    app = create_app(settings, clock=clock)
    async with app.router.lifespan_context(app):
        yield app
