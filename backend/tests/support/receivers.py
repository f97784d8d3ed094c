"""The operator's side of the outbox: an HTTP server for webhooks and an SMTP server, both on loopback."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiohttp import web
from aiohttp.test_utils import RawTestServer
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import TypeAdapter
from standardwebhooks import Webhook

from curbline.api.dispatch.webhook_events import WebhookPayload

WEBHOOK_SECRET = "whsec_" + "abcd" * 8

payload_adapter = TypeAdapter(WebhookPayload)


@dataclass
class ReceivedWebhook:
    path: str
    headers: dict[str, str]
    body: bytes

    def verify_payload(self):
        """Check the body against its OpenAPI model and its signature, and return it parsed."""
        payload_adapter.validate_json(self.body, extra="forbid", by_name=False)
        return Webhook(WEBHOOK_SECRET).verify(self.body, self.headers)


class WebhookReceiver:
    """Answers `status_code`. A webhook of `blocked_type` gets no answer until `unblock_event` is set."""

    def __init__(self):
        self.url = None
        self.requests = []
        self.status_code = 204
        self.blocked_type = None
        self.unblock_event = asyncio.Event()

    async def handle_request(self, request):
        self.requests.append(ReceivedWebhook(request.path, dict(request.headers), await request.read()))
        if (await request.json())["type"] == self.blocked_type:
            await self.unblock_event.wait()
        return web.Response(status=self.status_code, headers={"Location": "/redirected"})

    def get_verified_payloads(self, webhook_type):
        payloads = [request.verify_payload() for request in self.requests]
        return [payload for payload in payloads if payload["type"] == webhook_type]


@asynccontextmanager
async def serve_webhook_receiver():
    receiver = WebhookReceiver()
    async with RawTestServer(receiver.handle_request, host="127.0.0.1") as server:
        receiver.url = str(server.make_url("/webhooks"))
        yield receiver
        receiver.unblock_event.set()


@dataclass
class ReceivedMail:
    recipients: list[str]
    message: EmailMessage

    @property
    def text(self):
        return self.message.get_body(["plain"]).get_content()


class MailReceiver:
    def __init__(self):
        self.port = None
        self.mails = []
        self.logins = []
        self.is_refusing = False
        self.tls_context = None

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd requires this name.
        if self.is_refusing:
            return f"451 Mailbox {envelope.rcpt_tos[0]} is unavailable"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.mails.append(ReceivedMail(envelope.rcpt_tos, message))
        return "250 OK"


@asynccontextmanager
async def serve_mail_receiver():
    receiver = MailReceiver()

    def create_protocol():
        return SMTP(
            receiver,
            hostname="localhost",
            authenticator=receiver.record_login,
            auth_require_tls=False,
            tls_context=receiver.tls_context,
            require_starttls=receiver.tls_context is not None,
        )

    async with await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0) as server:
        receiver.port = server.sockets[0].getsockname()[1]
        yield receiver
