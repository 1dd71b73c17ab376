import asyncio

from fastapi import FastAPI

from asfound.accounts.router import router as accounts_router
from asfound.accounts.session_router import router as session_router
from asfound.auth.router import router as auth_router
from asfound.billing.router import router as billing_router
from asfound.body_limit import BodyLimitMiddleware
from asfound.cache_control import NoStoreMiddleware
from asfound.clients.router import router as clients_router
from asfound.database import MAX_REQUEST_SESSIONS
from asfound.deliveries.router import router as deliveries_router
from asfound.error_handlers import add_error_handlers
from asfound.events.router import router as events_router
from asfound.media.router import router as media_router
from asfound.reports.router import router as reports_router
from asfound.schemas import ErrorResponse
from asfound.services import ServerServices
from asfound.teams.router import router as teams_router
from asfound.workspaces.router import router as workspaces_router

ROUTERS = [
    auth_router,
    session_router,
    accounts_router,
    workspaces_router,
    media_router,
    clients_router,
    reports_router,
    deliveries_router,
    events_router,
    billing_router,
    teams_router,
]


async def check_health() -> None:
    """Answer while the process is up. The app uses this route to detect connectivity."""


def create_base_app() -> FastAPI:
    """Return the API without its services, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Asfound API",
        version="1.0.0",
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    app.add_api_route("/health", check_health, status_code=204, tags=["health"])
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(services: ServerServices) -> FastAPI:
    app = create_base_app()
    app.state.services = services
    app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSIONS)
    return app
