import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from curbline.api import health
from curbline.api.dispatch import webhook_events
from curbline.api.dispatch.router import router as dispatch_router
from curbline.api.driver.router import router as driver_router
from curbline.api.errors import describe_errors, register_error_handlers
from curbline.api.middleware.body_limit import BodyLimitMiddleware
from curbline.api.middleware.cache_control import CacheControlMiddleware
from curbline.api.middleware.failures import FailureMiddleware
from curbline.api.middleware.https import HttpsOnlyMiddleware
from curbline.api.middleware.request_log import RequestLogMiddleware
from curbline.core.clock import Clock, get_utc_now
from curbline.core.context import AppContext
from curbline.core.database import create_database_engine, create_session_factory
from curbline.core.logs import configure_logging
from curbline.core.settings import ApiSettings, load_settings
from curbline.locations.report_writer import ReportWriter
from curbline.realtime.server import DEFAULT_PING_TIMEOUT_SECONDS, SOCKET_PATH, RealtimeServer

DATABASE_POOL_SIZE = 14
# Below the app's 15 s request timeout, so that an overloaded server answers 503 before the app gives up.
DATABASE_POOL_TIMEOUT_SECONDS = 10
# At Python's default of 700, garbage collection takes a quarter of the CPU while a fleet reconnects.
GC_ALLOCATION_THRESHOLD = 20_000
GZIP_MIN_BYTES = 1024
GZIP_LEVEL = 5

COMMON_ERRORS = describe_errors(
    {
        400: "bad-request, https-required",
        404: "not-found",
        413: "request-too-large",
        422: "validation-failed",
        503: "service-unavailable",
    }
)


def add_middleware(app: FastAPI, settings: ApiSettings, allowed_origins: Sequence[str]) -> None:
    """Each middleware wraps those added before it."""
    app.add_middleware(GZipMiddleware, minimum_size=GZIP_MIN_BYTES, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(FailureMiddleware)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(
        CORSMiddleware, allow_origins=allowed_origins, allow_methods=["*"], allow_headers=["*"]
    )
    if settings.public_url.scheme == "https":
        app.add_middleware(HttpsOnlyMiddleware)
    app.add_middleware(RequestLogMiddleware)


def create_app(
    settings: ApiSettings | None = None,
    *,
    clock: Clock = get_utc_now,
    additional_origins: Sequence[str] = (),
    socket_ping_timeout_seconds: float = DEFAULT_PING_TIMEOUT_SECONDS,
) -> FastAPI:
    settings = settings or load_settings(ApiSettings)
    configure_logging(settings.log_level)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    engine = create_database_engine(
        settings.database_url,
        pool_size=DATABASE_POOL_SIZE,
        max_overflow=0,
        pool_timeout=DATABASE_POOL_TIMEOUT_SECONDS,
    )
    context = AppContext(settings, clock, engine, create_session_factory(engine))
    report_writer = ReportWriter(settings.database_url, context.session_factory)
    allowed_origins = [settings.public_origin, *additional_origins]
    realtime_server = RealtimeServer(context, report_writer, allowed_origins, socket_ping_timeout_seconds)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with realtime_server.run_lifespan():
            yield
        await engine.dispose()
        await report_writer.close()

    app = FastAPI(
        title="Curbline",
        version=version("curbline"),
        lifespan=run_lifespan,
        webhooks=webhook_events.router,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
    )
    app.state.context = context
    app.state.report_writer = report_writer
    register_error_handlers(app)
    app.include_router(driver_router, responses=COMMON_ERRORS)
    app.include_router(dispatch_router, responses=COMMON_ERRORS)
    app.include_router(health.router)
    app.router.add_websocket_route(SOCKET_PATH, realtime_server.asgi_app)
    add_middleware(app, settings, allowed_origins)
    return app
