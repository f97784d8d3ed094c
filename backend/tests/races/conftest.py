from functools import partial

import pytest

from tests.races.ordering import race_on_driver_locks
from tests.support.routes import valid_request

__all__ = ["valid_request"]


@pytest.fixture
def race_in_order(session_factory, driver):
    """Takes requests that lock `driver`, and returns their results. They get that lock in argument order."""
    return partial(race_on_driver_locks, session_factory, [driver])
