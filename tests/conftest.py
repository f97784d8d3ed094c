import signal

import pytest

from deployment.system import create_system
from tests.support.receivers import serve_mail_receiver, serve_webhook_receiver

# By default SIGTERM skips the fixtures' teardown, which would leave their processes running.
signal.signal(signal.SIGTERM, signal.default_int_handler)


@pytest.fixture(scope="module")
async def webhook_receiver():
    async with serve_webhook_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="module")
async def mail_receiver():
    async with serve_mail_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="module")
def system(webhook_receiver, mail_receiver):
    """The processes of a production installation, not yet started."""
    with create_system(webhook_receiver.url, mail_receiver.port) as system:
        yield system
