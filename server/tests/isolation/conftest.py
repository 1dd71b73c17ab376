from uuid import uuid4

import pytest

from asfound.clock import get_current_time
from dev.plans import grant_product
from tests.support.plans import redeem_purchase
from tests.support.reports import build_client, create_sending_report, get_first_photo, put_logo


@pytest.fixture
def account(create_account):
    """The owner of the protected workspace. All of its texts contain "private"."""
    return create_account("private-owner@example.com")


@pytest.fixture
def member(account, create_member):
    return create_member(account.workspace, "private-member@example.com")


@pytest.fixture
def ids(account, member):
    """The protected workspace's resources, under the names of the routes' path parameters."""
    http_client = account.http_client
    transaction_id = f"fake.team_5.{get_current_time().timestamp() * 1000 - 1:.0f}.1"
    purchase = {"store": "app_store", "productId": "team_5", "transactionId": transaction_id}
    redeem_purchase(account, purchase)
    http_client.patch("/workspace", json={"name": "private company"}).raise_for_status()
    put_logo(http_client).raise_for_status()
    client = build_client(name="private client", email="private-client@example.com")
    report_id = create_sending_report(
        http_client, client=client, subject="private subject", authorName="private author"
    )
    photo = get_first_photo(http_client, report_id)
    invitation = http_client.post("/invitations", json={"email": "invitee@example.com"}).json()
    return {
        "workspace_id": str(account.workspace.id),
        "client_id": client["id"],
        "report_id": report_id,
        "photo_id": photo["id"],
        "key": photo["remoteKey"],
        "invitation_id": invitation["id"],
        "membership_id": http_client.get("/team").json()["members"][1]["id"],
        "purchase": purchase,
    }


@pytest.fixture
def create_outsider(create_account, db_session):
    """Each request needs its own outsider, because some routes end the caller's session."""

    def create_team_owner():
        outsider = create_account(f"outsider-{uuid4().hex}@example.com")
        grant_product(db_session, outsider.workspace.id, "team_5")
        db_session.commit()
        return outsider

    return create_team_owner
