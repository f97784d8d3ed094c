from dataclasses import dataclass

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curbline.api.errors import build_error_response
from curbline.core.failures import report_failure


@dataclass(frozen=True)
class FailureMiddleware:
    """Answers unhandled exceptions. Starlette's 500 handler re-raises, and uvicorn would log the message."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            api_error = report_failure(error)
            # Uvicorn closes the connection of an unfinished response, so a client sees the truncation.
            if not has_response_started:
                response = build_error_response(api_error.status_code, api_error.code, api_error.message)
                await response(scope, receive, send)
