from dataclasses import dataclass

from starlette.status import WS_1008_POLICY_VIOLATION
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from curbline.api.errors import build_error_response
from curbline.api.health import HEALTH_PATH

HSTS_HEADER = (b"strict-transport-security", b"max-age=31536000")
ERROR_MESSAGE = "Use HTTPS. A TLS proxy must send X-Forwarded-Proto from an address in FORWARDED_ALLOW_IPS"


@dataclass(frozen=True)
class HttpsOnlyMiddleware:
    """Refuses plain requests. A redirect would hide that the client sends its credential unencrypted."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] in ("http.response.start", "websocket.accept"):
                message["headers"] = [*message.get("headers", ()), HSTS_HEADER]
            await send(message)

        if scope["type"] == "lifespan" or scope["scheme"] in ("https", "wss"):
            await self.app(scope, receive, send_with_hsts)
        elif scope["type"] == "websocket":
            await WebSocketClose(WS_1008_POLICY_VIOLATION)(scope, receive, send)
        elif scope["path"] == HEALTH_PATH:
            await self.app(scope, receive, send)
        else:
            await build_error_response(400, "https-required", ERROR_MESSAGE)(scope, receive, send)
