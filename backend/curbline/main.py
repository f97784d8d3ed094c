from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from curbline.api import health
from curbline.api.dispatch.router import router as dispatch_router
from curbline.api.driver.router import router as driver_router
from curbline.api.errors import describe_errors, register_error_handlers
from curbline.core.clock import Clock, get_utc_now
from curbline.core.context import AppContext
from curbline.core.database import create_database_engine, create_session_factory
from curbline.core.settings import ApiSettings, load_settings

DATABASE_POOL_SIZE = 15

COMMON_ERRORS = describe_errors(
    {
        400: "bad-request",
        404: "not-found",
        413: "request-too-large",
        422: "validation-failed",
        503: "service-unavailable",
    }
)


def create_app(
    settings: ApiSettings | None = None, *, clock: Clock = get_utc_now, additional_origins: Sequence[str] = ()
) -> FastAPI:
    settings = settings or load_settings(ApiSettings)
    engine = create_database_engine(settings.database_url, pool_size=DATABASE_POOL_SIZE, max_overflow=0)
    context = AppContext(settings, clock, create_session_factory(engine))
    allowed_origins = [settings.public_origin, *additional_origins]

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Curbline",
        version=version("curbline"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
    )
    app.state.context = context
    register_error_handlers(app)
    app.include_router(driver_router, responses=COMMON_ERRORS)
    app.include_router(dispatch_router, responses=COMMON_ERRORS)
    app.include_router(health.router)
    app.add_middleware(
        CORSMiddleware, allow_origins=allowed_origins, allow_methods=["*"], allow_headers=["*"]
    )
    return app
