"""The client book. Every write holds the workspace lock, which keeps ids and addresses unique."""

from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session, with_expression

from asfound.clients.schemas import ClientCreate, ClientUpdate
from asfound.errors import ApiError, ErrorCode, NotFoundError
from asfound.models.client import Client, DeletedClient
from asfound.models.membership import Membership
from asfound.models.report import Report
from asfound.models.workspace import Workspace
from asfound.workspaces.service import lock_workspace


class ClientExistsError(ApiError):
    status_code = 409
    code = ErrorCode.CLIENT_EXISTS


def list_clients(db_session: Session, membership: Membership) -> list[Client]:
    return list(db_session.scalars(_select_clients(membership).order_by(Client.name, Client.id)))


def get_client(db_session: Session, membership: Membership, client_id: UUID) -> Client:
    return db_session.scalars(_select_clients(membership).where(Client.id == client_id)).one()


def create_client(db_session: Session, workspace_id: UUID, fields: ClientCreate) -> None:
    """A repeated `fields.id` changes nothing."""
    lock_workspace(db_session, workspace_id)
    if db_session.get(DeletedClient, (workspace_id, fields.id)):
        raise NotFoundError(f"client_id={fields.id} was deleted")
    if db_session.get(Client, (workspace_id, fields.id)) is None:
        _save_client(db_session, Client(workspace_id=workspace_id, id=fields.id), fields)


def update_client(
    db_session: Session, workspace_id: UUID, client_id: UUID, fields: ClientUpdate
) -> None:
    _save_client(db_session, _lock_client(db_session, workspace_id, client_id), fields)


def delete_client(db_session: Session, workspace_id: UUID, client_id: UUID) -> None:
    """The client's reports stay, with their own copy of the name and address."""
    db_session.delete(_lock_client(db_session, workspace_id, client_id))
    db_session.add(DeletedClient(workspace_id=workspace_id, id=client_id))
    db_session.execute(
        update(Report)
        .where(Report.workspace_id == workspace_id, Report.client_id == client_id)
        .values(client_id=None)
    )


def resolve_report_client(
    db_session: Session,
    workspace: Workspace,
    *,
    client_id: UUID,
    name: str,
    email: str,
    phone: str | None,
) -> UUID | None:
    """Return the id of a report's client in the book, or None if that client was deleted.

    A client made offline is added, unless the book has its address. `workspace` must be locked.
    """
    if db_session.get(Client, (workspace.id, client_id)):
        return client_id
    if existing_client := _find_client_by_email(db_session, workspace.id, email):
        return existing_client.id
    if db_session.get(DeletedClient, (workspace.id, client_id)):
        return None
    db_session.add(
        Client(workspace_id=workspace.id, id=client_id, name=name, email=email, phone=phone)
    )
    return client_id


def _select_clients(membership: Membership) -> Select[Client]:
    last_reports = (
        select(Report.client_id, func.max(Report.signed_at).label("signed_at"))
        .where(Report.is_visible_to(membership))
        # Grouping by the whole index prefix lets MySQL read one entry per client.
        .group_by(Report.workspace_id, Report.client_id)
        .subquery()
    )
    return (
        select(Client)
        .outerjoin(last_reports, last_reports.c.client_id == Client.id)
        .where(Client.workspace_id == membership.workspace_id)
        .options(with_expression(Client.last_report_at, last_reports.c.signed_at))
        .execution_options(populate_existing=True)
    )


def _lock_client(db_session: Session, workspace_id: UUID, client_id: UUID) -> Client:
    lock_workspace(db_session, workspace_id)
    client = db_session.get(Client, (workspace_id, client_id))
    if client is None:
        raise NotFoundError(f"client_id={client_id} not found")
    return client


def _find_client_by_email(db_session: Session, workspace_id: UUID, email: str) -> Client | None:
    return db_session.scalar(select(Client).filter_by(workspace_id=workspace_id, email=email))


def _save_client(db_session: Session, client: Client, fields: ClientUpdate) -> None:
    existing_client = _find_client_by_email(db_session, client.workspace_id, fields.email)
    if existing_client is not None and existing_client.id != client.id:
        raise ClientExistsError("email belongs to another client", client_id=existing_client.id)
    client.name = fields.name
    client.email = fields.email
    client.phone = fields.phone
    client.notes = fields.notes
    db_session.add(client)
