"""A fake of the operator's console and messaging service. It uses only the dispatch API and webhooks."""

from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.responses import JSONResponse
from fastapi.staticfiles import StaticFiles
from httpx import TransportError
from pydantic_settings import BaseSettings

from dev.client.api_client import ApiResponseError, create_dispatch_client
from dev.dispatch import actions, pages, webhooks
from dev.dispatch.context import ConsoleContext


class ConsoleSettings(BaseSettings):
    api_url: str
    dispatch_api_key: str
    webhook_secret: str


def load_context() -> ConsoleContext:
    settings = ConsoleSettings()
    return ConsoleContext(
        create_dispatch_client(settings.api_url, settings.dispatch_api_key), settings.webhook_secret
    )


def create_console_app(context: ConsoleContext | None = None) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.context = context or load_context()
    # The console has no sign-in, so it refuses a web page that points its own host name at loopback.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=["localhost", "127.0.0.1"])
    app.mount("/static", StaticFiles(directory=Path(__file__).with_name("static")))
    for module in (pages, actions, webhooks):
        app.include_router(module.router)

    @app.exception_handler(ApiResponseError)
    async def forward_api_error(_request: Request, error: ApiResponseError) -> JSONResponse:
        return JSONResponse(error.response.json(), error.response.status_code)

    @app.exception_handler(TransportError)
    async def report_unreachable_api(_request: Request, _error: TransportError) -> JSONResponse:
        return JSONResponse({"message": "The Curbline API is unreachable."}, 502)

    return app
