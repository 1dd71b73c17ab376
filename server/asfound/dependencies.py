from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from asfound.services import ServerServices


async def get_services(connection: HTTPConnection) -> ServerServices:
    services: ServerServices = connection.app.state.services
    return services


Services = Annotated[ServerServices, Depends(get_services)]


async def acquire_session_permit(connection: HTTPConnection) -> AsyncIterator[None]:
    """Make excess requests wait on the event loop, not in a thread.

    A request keeps its connection between threadpool calls. In a burst, every thread would block
    on the connection pool while the requests that hold the connections wait for a thread.
    """
    async with connection.app.state.session_semaphore:
        yield


SessionPermit = Annotated[None, Depends(acquire_session_permit, scope="function")]


def open_db_session(services: Services, permit: SessionPermit) -> Iterator[Session]:
    """Roll back whatever the router did not commit."""
    with services.session_factory() as db_session:
        yield db_session


# scope="function" releases row locks and the connection before the response is sent.
DbSession = Annotated[Session, Depends(open_db_session, scope="function")]
