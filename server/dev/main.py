"""Development entry of the API."""

import logging

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.base import RequestResponseEndpoint

from asfound.api import create_app
from asfound.logs import configure_logging
from dev.billing_router import router as billing_router
from dev.directory_storage import request_base_url
from dev.inbox_router import create_inbox_router
from dev.services import DevServices, create_dev_services
from dev.session_router import router as session_router
from dev.settings import DevSettings

logger = logging.getLogger("dev.main")

# The browser preview, on this computer or on the local network. A phone app needs no CORS.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+):\d+"
)


async def record_base_url(request: Request, call_next: RequestResponseEndpoint) -> Response:
    request_base_url.set(str(request.base_url))
    return await call_next(request)


def create_dev_app(services: DevServices) -> FastAPI:
    app = create_app(services)
    app.include_router(services.storage.create_router())
    app.include_router(create_inbox_router(services.mailer))
    app.include_router(session_router)
    app.include_router(billing_router)
    app.middleware("http")(record_base_url)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def main() -> None:
    configure_logging()
    settings = DevSettings()
    logger.info("sign-in codes and reports: http://localhost:%d/dev/inbox", settings.api_port)
    uvicorn.run(
        create_dev_app(create_dev_services(settings)),
        host=settings.api_host,
        port=settings.api_port,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
