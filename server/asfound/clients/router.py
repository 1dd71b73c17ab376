from uuid import UUID

from fastapi import APIRouter

from asfound.clients import service
from asfound.clients.schemas import ClientCreate, ClientResponse, ClientUpdate
from asfound.dependencies import DbSession, Services
from asfound.workspaces.dependencies import CurrentMembership

router = APIRouter(tags=["clients"])


@router.get("/clients")
def list_clients(membership: CurrentMembership, db_session: DbSession) -> list[ClientResponse]:
    """Return the whole book, by name. The app caches and searches it."""
    clients = service.list_clients(db_session, membership)
    return [ClientResponse.model_validate(client) for client in clients]


@router.post("/clients", status_code=201)
def create_client(
    fields: ClientCreate, membership: CurrentMembership, db_session: DbSession
) -> ClientResponse:
    service.create_client(db_session, membership.workspace_id, fields)
    client = service.get_client(db_session, membership, fields.id)
    db_session.commit()
    return ClientResponse.model_validate(client)


@router.put("/clients/{client_id}")
def update_client(
    client_id: UUID, fields: ClientUpdate, membership: CurrentMembership, db_session: DbSession
) -> ClientResponse:
    service.update_client(db_session, membership.workspace_id, client_id, fields)
    client = service.get_client(db_session, membership, client_id)
    db_session.commit()
    return ClientResponse.model_validate(client)


@router.delete("/clients/{client_id}", status_code=204)
def delete_client(
    client_id: UUID, membership: CurrentMembership, db_session: DbSession, services: Services
) -> None:
    service.delete_client(db_session, membership.workspace_id, client_id)
    db_session.commit()
    services.event_publisher.publish_reports_changed(membership.workspace_id)
