import pytest

from tests.support.passwords import extract_code, request_password_reset
from tests.support.worker import job_context, mail_receiver, receive_mails, receive_webhooks, webhook_receiver

__all__ = ["job_context", "mail_receiver", "receive_mails", "receive_webhooks", "webhook_receiver"]


@pytest.fixture
def request_code(anonymous_client, driver, receive_mails):
    """Requests a reset for `driver`, and returns the code in the latest mail."""

    async def request_and_extract():
        await request_password_reset(anonymous_client, driver.username)
        return extract_code((await receive_mails())[-1])

    return request_and_extract


@pytest.fixture
async def code(request_code):
    return await request_code()
