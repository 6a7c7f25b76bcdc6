"""Assembly of the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from mauka.api.errors import OPENAPI_ERROR_RESPONSES, add_error_handlers
from mauka.api.limits import BodyLimitMiddleware, RateLimitMiddleware
from mauka.api.log_privacy import UnhandledErrorMiddleware, filter_uvicorn_logs
from mauka.api.routers import franchise, health, loans, localities, scan
from mauka.api.session_pool import SessionPool
from mauka.area.profile import get_area_profile
from mauka.geo import Point
from mauka.settings import Settings

ROUTERS = (scan.router, localities.router, franchise.router, loans.router, health.router)
# Level 6 makes the densest scan 9% smaller, but takes 60% longer to compress it.
GZIP_LEVEL = 4
WARM_UP_PIN = Point(28.6, 77.2)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    """Open no connection here, so that the server starts while the database is down."""
    filter_uvicorn_logs()
    # Reads the bundled area files now, rather than during the first scan.
    get_area_profile(WARM_UP_PIN)
    yield
    app.state.session_pool.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Mauka",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses=OPENAPI_ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.session_pool = SessionPool(settings.database_url)
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)

    # Innermost first. CORS is outermost so that a browser can read every error.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RateLimitMiddleware, requests_per_window=settings.rate_limit_per_minute)
    # Any origin may call: the data is public, and the API has no credentials.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
