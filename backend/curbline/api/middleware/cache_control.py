from dataclasses import dataclass

from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_STORE_HEADER = (b"cache-control", b"no-store")


@dataclass(frozen=True)
class CacheControlMiddleware:
    """A phone's HTTP cache would keep tokens, trips and messages on disk after a sign-out."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_no_store(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message.get("headers", ()), NO_STORE_HEADER]
            await send(message)

        await self.app(scope, receive, send_with_no_store)
