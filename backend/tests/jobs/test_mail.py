import ssl

import pytest
import trustme
from pydantic import SecretStr

from curbline.jobs.mail import build_connection_config, deliver_mail
from curbline.outbox.deliveries import MAX_ATTEMPT_COUNT, MAX_RETRY_DELAY
from curbline.outbox.models import OutboxItem
from tests.support.actions import post_json
from tests.support.passwords import request_password_reset
from tests.support.worker import list_rows


@pytest.fixture
async def pending_code_mail(anonymous_client, driver):
    await request_password_reset(anonymous_client, driver.username)


async def exhaust_mail_attempts(job_context):
    for _ in range(MAX_ATTEMPT_COUNT):
        await deliver_mail(job_context)
        job_context.clock.now += MAX_RETRY_DELAY


async def test_mail_goes_from_configured_sender_to_driver(driver, pending_code_mail, receive_mails):
    [mail] = await receive_mails()

    assert (mail.message["From"], mail.recipients) == ("Curbline <dispatch@example.com>", [driver.email])


async def test_markup_in_name_stays_plain_text(anonymous_client, create_driver, receive_mails):
    driver = await create_driver(displayName="Zoë <b>{{ 1 + 1 }}</b> 🚐")
    await request_password_reset(anonymous_client, driver.username)

    [mail] = await receive_mails()

    assert "Hello Zoë <b>{{ 1 + 1 }}</b> 🚐," in mail.text
    assert mail.message.get_body(["html"]) is None


async def test_sent_mail_keeps_no_payload(pending_code_mail, job_context, session_factory):
    await deliver_mail(job_context)

    [item] = await list_rows(session_factory, OutboxItem)
    assert (item.status, item.payload) == ("delivered", {})


async def test_refused_mail_is_retried(pending_code_mail, job_context, mail_receiver, receive_mails, clock):
    mail_receiver.is_refusing = True
    await deliver_mail(job_context)

    mail_receiver.is_refusing = False
    clock.advance_time(seconds=2)

    assert len(await receive_mails()) == 1


async def test_mail_with_expired_code_is_abandoned(pending_code_mail, receive_mails, session_factory, clock):
    clock.advance_time(minutes=15)

    assert await receive_mails() == []
    [item] = await list_rows(session_factory, OutboxItem)
    assert (item.status, item.payload) == ("failed", {})


async def test_undeliverable_mail_keeps_no_personal_data(
    dispatch_client, driver, job_context, mail_receiver, session_factory
):
    mail_receiver.is_refusing = True
    await post_json(dispatch_client, f"/dispatch/drivers/{driver.id}/erase")

    await exhaust_mail_attempts(job_context)

    [item] = await list_rows(session_factory, OutboxItem)
    assert (item.status, item.payload, item.last_error) == ("failed", {}, "SMTPDataError")


async def test_configured_credentials_are_sent(pending_code_mail, job_context, mail_receiver):
    job_context.settings.mail_username = "curbline"
    job_context.settings.mail_password = SecretStr("smtp password")

    await deliver_mail(job_context)

    assert mail_receiver.logins == [("curbline", "smtp password")]


@pytest.fixture
def remote_mail_server(monkeypatch):
    monkeypatch.setattr("curbline.jobs.mail.LOOPBACK_HOSTS", set())


@pytest.fixture
def ca_certificate_path(remote_mail_server, mail_receiver):
    """Makes the receiver require STARTTLS, with a certificate from a new authority."""
    authority = trustme.CA()
    mail_receiver.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(mail_receiver.tls_context)
    with authority.cert_pem.tempfile() as path:
        yield path


async def test_mail_is_sent_over_starttls(ca_certificate_path, pending_code_mail, receive_mails, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", ca_certificate_path)

    assert len(await receive_mails()) == 1


async def test_server_with_untrusted_certificate_gets_no_mail(
    ca_certificate_path, pending_code_mail, receive_mails, session_factory
):
    assert await receive_mails() == []
    [item] = await list_rows(session_factory, OutboxItem)
    assert "CERTIFICATE_VERIFY_FAILED" in item.last_error


async def test_remote_server_without_tls_gets_no_mail(
    remote_mail_server, pending_code_mail, receive_mails, session_factory
):

    assert await receive_mails() == []
    [item] = await list_rows(session_factory, OutboxItem)
    assert "STARTTLS" in item.last_error


@pytest.mark.parametrize(
    ("server", "port", "expected_starttls", "expected_implicit_tls"),
    [
        ("smtp.example.com", 587, True, False),
        ("smtp.example.com", 25, True, False),
        ("smtp.example.com", 465, False, True),
        ("localhost", 25, False, False),
        ("::1", 25, False, False),
    ],
)
def test_tls_mode_follows_server_and_port(
    job_context, server, port, expected_starttls, expected_implicit_tls
):
    settings = job_context.settings.model_copy(update={"mail_server": server, "mail_port": port})

    config = build_connection_config(settings)

    assert config.MAIL_STARTTLS is expected_starttls
    assert config.MAIL_SSL_TLS is expected_implicit_tls
