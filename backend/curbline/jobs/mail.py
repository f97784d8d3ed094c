from functools import partial

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from curbline.core.settings import LOOPBACK_HOSTS
from curbline.jobs.context import JobContext
from curbline.jobs.delivery import DeliveryError, deliver_due_items
from curbline.jobs.settings import WorkerSettings
from curbline.outbox.models import OutboxItem
from curbline.outbox.schemas import Mail

MAIL_CONCURRENCY = 3
IMPLICIT_TLS_PORT = 465


def build_connection_config(settings: WorkerSettings) -> ConnectionConfig:
    # Outside a URL, an IPv6 address has no brackets.
    requires_tls = settings.mail_server not in {*LOOPBACK_HOSTS, "::1"}
    uses_implicit_tls = settings.mail_port == IMPLICIT_TLS_PORT
    return ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_SSL_TLS=uses_implicit_tls,
        MAIL_STARTTLS=requires_tls and not uses_implicit_tls,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Curbline",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        USE_CREDENTIALS=bool(settings.mail_username),
    )


async def send_mail(settings: WorkerSettings, item: OutboxItem) -> None:
    mail = Mail.model_validate(item.payload)
    # fastapi-mail omits a name that equals the address, so no user's text enters a header.
    recipient = NameEmail(name=mail.recipient, email=mail.recipient)
    message = MessageSchema(
        recipients=[recipient], subject=mail.subject, body=mail.body, subtype=MessageType.plain
    )
    try:
        await FastMail(build_connection_config(settings)).send_message(message)
    except ConnectionErrors as error:
        # Raised before the server learns the recipient. Its message names the setting at fault.
        raise DeliveryError(str(error)) from error


async def deliver_mail(context: JobContext) -> None:
    await deliver_due_items(
        context, "mail", partial(send_mail, context.settings), concurrency=MAIL_CONCURRENCY
    )
