import socket

import pytest

from tests.support.unshared_app import started_app

__all__ = ["started_app"]


@pytest.fixture
def unreachable_database_url():
    """Names a loopback port that this fixture binds and does not listen on."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://curbline:database-password@127.0.0.1:{bound_socket.getsockname()[1]}/curbline"
