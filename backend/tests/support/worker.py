"""Fixtures that run the worker's jobs in the test process, on the test's clock."""

import pytest
from sqlalchemy import func, select

from curbline.core.database import open_transaction
from curbline.jobs.context import JobContext
from curbline.jobs.mail import deliver_mail
from curbline.jobs.settings import WorkerSettings
from curbline.jobs.webhooks import deliver_webhooks
from tests.support.receivers import WEBHOOK_SECRET, serve_mail_receiver, serve_webhook_receiver


async def list_rows(session_factory, model):
    async with open_transaction(session_factory) as session:
        return list(await session.scalars(select(model)))


async def count_rows(session_factory, model):
    async with open_transaction(session_factory) as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.fixture
async def webhook_receiver():
    async with serve_webhook_receiver() as receiver:
        yield receiver


@pytest.fixture
async def mail_receiver():
    async with serve_mail_receiver() as receiver:
        yield receiver


@pytest.fixture
def job_context(database_url, session_factory, clock, webhook_receiver, mail_receiver):
    settings = WorkerSettings(
        database_url=database_url,
        celery_broker_url="memory://",
        webhook_url=webhook_receiver.url,
        webhook_secret=WEBHOOK_SECRET,
        mail_server="127.0.0.1",
        mail_port=mail_receiver.port,
        mail_from="dispatch@example.com",
    )
    return JobContext(settings, clock, session_factory)


@pytest.fixture
def receive_webhooks(job_context, webhook_receiver):
    """Delivers what is due, and returns the verified `data` of every webhook of one type so far."""

    async def deliver_and_list(webhook_type):
        await deliver_webhooks(job_context)
        return [payload["data"] for payload in webhook_receiver.get_verified_payloads(webhook_type)]

    return deliver_and_list


@pytest.fixture
def receive_mails(job_context, mail_receiver):
    """Delivers what is due, and returns every mail so far."""

    async def deliver_and_list():
        await deliver_mail(job_context)
        return mail_receiver.mails

    return deliver_and_list
