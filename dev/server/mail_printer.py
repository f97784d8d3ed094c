"""An SMTP server on loopback that prints each mail and delivers none."""

import asyncio
import os
from contextlib import suppress
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


def format_mail(content: bytes) -> str:
    message = message_from_bytes(content, policy=policy.default)
    text_part = message.get_body(["plain"])
    body = text_part.get_content() if text_part else ""
    return f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body}"


class PrintingHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        print(format_mail(envelope.original_content or b""), flush=True)
        return "250 OK"


async def serve_smtp(port: int) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(
        lambda: SMTP(PrintingHandler(), hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(int(os.environ["MAIL_PORT"])))
