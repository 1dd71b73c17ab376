import pytest

from dev.billing_router import router
from dev.fake_verifier import FakeTransactionVerifier
from tests.support.plans import get_plan_status, submit_purchase


@pytest.fixture
def transaction_verifier():
    return FakeTransactionVerifier()


@pytest.fixture
def workspace_path(app, account):
    """The dev routes' path of a workspace on Essential whose credits are all used."""
    app.include_router(router)
    path = f"/dev/workspaces/{account.workspace.id}"
    account.http_client.put(f"{path}/plan", json={"productId": "essential", "usedCreditCount": 20})
    return path


def test_plan_route_sets_product_and_used_count(account, workspace_path):
    status = get_plan_status(account)

    assert (status["plan"], status["remainingCreditCount"]) == ("essential", 0)


def test_renew_action_starts_new_period(account, workspace_path):
    account.http_client.post(f"{workspace_path}/period", json={"action": "renew"})

    assert get_plan_status(account)["remainingCreditCount"] == 20


def test_expire_action_ends_subscription(account, workspace_path):
    account.http_client.post(f"{workspace_path}/period", json={"action": "expire"})

    assert get_plan_status(account)["plan"] == "discovery"


def test_fake_verifier_rejects_other_transaction_ids(account):
    purchase = {"store": "app_store", "productId": "pro", "transactionId": "2000"}

    assert submit_purchase(account, purchase).status_code == 422
