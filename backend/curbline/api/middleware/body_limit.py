from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curbline.api.errors import build_error_response

MAX_BODY_BYTES = 1024 * 1024
ERROR_MESSAGE = f"The request body exceeds {MAX_BODY_BYTES} bytes"


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, which the app retries as a proxy's error."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            await build_error_response(413, "request-too-large", ERROR_MESSAGE)(scope, receive, send)
            return
        received_bytes = 0

        # A chunked body has no Content-Length.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                # FastAPI's body parser turns every other exception type into a 400.
                raise HTTPException(413, ERROR_MESSAGE)
            return message

        await self.app(scope, receive_within_limit, send)
