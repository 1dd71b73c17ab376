"""Creates the demo accounts. Their reports go through the real API and worker tasks."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import time_machine
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from asfound.accounts.service import get_or_create_user
from asfound.api import create_app
from asfound.auth.hashing import hash_secret
from asfound.auth.service import create_auth_session
from asfound.celery_app import TASK_FUNCTIONS
from asfound.clock import get_current_time
from asfound.integrations.task_queue import TaskName
from asfound.models.membership import Membership, MembershipStatus, Role
from asfound.models.user import User
from asfound.services import ServerServices
from asfound.workspaces.service import list_user_memberships
from dev.demo.definitions import LOGO_PATH, DemoReport, DemoUser, DemoWorkspace
from dev.demo.essential_workspace import ESSENTIAL_WORKSPACE
from dev.demo.pro_workspace import PRO_WORKSPACE
from dev.demo.submissions import submit_report
from dev.demo.team_workspace import TEAM_WORKSPACE
from dev.plans import grant_product

DEMO_PASSWORD = "asfound-demo"
SUBSCRIPTION_AGE = timedelta(days=11)


class InlineTaskQueue:
    """Runs each task at once, because no worker is running yet."""

    def __init__(self, services: ServerServices) -> None:
        self.services = replace(services, task_queue=self)

    def enqueue_task(self, task_name: TaskName, *, delay_seconds: float = 0, **ids: UUID) -> bool:
        TASK_FUNCTIONS[task_name](self.services, **ids)
        return True


class DemoLoader:
    def __init__(self, services: ServerServices, db_session: Session) -> None:
        self._app = create_app(InlineTaskQueue(services).services)
        self._db_session = db_session
        self._password_hash = hash_secret(DEMO_PASSWORD)

    def load_workspace(self, workspace: DemoWorkspace) -> None:
        workspace_id = self._create_workspace(workspace)
        manager_http_client = self._create_http_client(workspace.owner, workspace_id)
        _save_company(manager_http_client, workspace)
        _create_clients(manager_http_client, workspace)
        for report in workspace.reports:
            _set_extra_addresses(manager_http_client, list(report.extra_addresses))
            self._send_report(report, workspace_id)
        _set_extra_addresses(manager_http_client, [])

    def _create_workspace(self, workspace: DemoWorkspace) -> UUID:
        owner = self._create_user(workspace.owner)
        workspace_id = list_user_memberships(self._db_session, owner.id)[0].workspace_id
        subscribed_at = get_current_time() - SUBSCRIPTION_AGE
        grant_product(self._db_session, workspace_id, workspace.product_id, subscribed_at)
        for member in workspace.members:
            membership = Membership(
                workspace_id=workspace_id,
                user_id=self._create_user(member).id,
                role=Role.MEMBER,
                status=MembershipStatus.ACTIVE,
                joined_at=get_current_time(),
            )
            self._db_session.add(membership)
        return workspace_id

    def _create_user(self, demo_user: DemoUser) -> User:
        user = get_or_create_user(self._db_session, demo_user.email)
        user.display_name = demo_user.name
        user.password_hash = self._password_hash
        return user

    def _create_http_client(self, demo_user: DemoUser, workspace_id: UUID) -> TestClient:
        user = get_or_create_user(self._db_session, demo_user.email)
        token = create_auth_session(self._db_session, user)
        self._db_session.commit()
        headers = {"Authorization": f"Bearer {token}", "X-Workspace-Id": str(workspace_id)}
        return TestClient(self._app, headers=headers)

    def _send_report(self, report: DemoReport, workspace_id: UUID) -> None:
        # The PDF prints the server's receipt time beside the signing time.
        with time_machine.travel(report.signed_at):
            submit_report(self._create_http_client(report.author, workspace_id), report)


def load_demo_data(services: ServerServices) -> None:
    with services.session_factory() as db_session:
        loader = DemoLoader(services, db_session)
        for workspace in (TEAM_WORKSPACE, ESSENTIAL_WORKSPACE, PRO_WORKSPACE):
            loader.load_workspace(workspace)


def _save_company(http_client: TestClient, workspace: DemoWorkspace) -> None:
    company = {"name": workspace.name, "address": workspace.address}
    http_client.patch("/workspace", json=company).raise_for_status()
    if workspace.has_logo:
        files = {"file": (LOGO_PATH.name, LOGO_PATH.read_bytes(), "image/png")}
        http_client.put("/workspace/logo", files=files).raise_for_status()


def _create_clients(http_client: TestClient, workspace: DemoWorkspace) -> None:
    for client in {report.client for report in workspace.reports}:
        http_client.post("/clients", json=vars(client) | {"id": str(client.id)}).raise_for_status()


def _set_extra_addresses(http_client: TestClient, addresses: list[str]) -> None:
    http_client.patch("/workspace", json={"extraAddresses": addresses}).raise_for_status()
