from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from asfound.services import ServerServices


async def get_services(connection: HTTPConnection) -> ServerServices:
    services: ServerServices = connection.app.state.services
    return services


Services = Annotated[ServerServices, Depends(get_services)]


def open_db_session(services: Services) -> Iterator[Session]:
    """Roll back whatever the router did not commit."""
    with services.session_factory() as db_session:
        yield db_session


# scope="function" releases row locks and the connection before the response is sent.
DbSession = Annotated[Session, Depends(open_db_session, scope="function")]
