from datetime import timedelta

import pytest

from asfound.accounts.tasks import ACCOUNT_PURGE_DELAY, purge_deleted_accounts
from tests.billing.mock_stores import PERIOD_END
from tests.support.concurrency import run_concurrently
from tests.support.plans import redeem_purchase, submit_purchase


@pytest.fixture
def other_account(create_account):
    return create_account("other@example.com")


@pytest.fixture(params=[timedelta(0), ACCOUNT_PURGE_DELAY], ids=["before purge", "after purge"])
def delete_account(request, services, clock):
    def delete_account_and_run_purge(account):
        account.http_client.delete("/account").raise_for_status()
        clock.shift(request.param)
        purge_deleted_accounts(services)

    return delete_account_and_run_purge


def test_single_of_another_workspace_returns_409(account, other_account, store):
    purchase = store.set_single()
    redeem_purchase(account, purchase)

    response = submit_purchase(other_account, purchase)

    assert (response.status_code, response.json()["code"]) == (409, "transaction_conflict")


def test_subscription_of_another_workspace_returns_409(account, other_account, store):
    purchase = store.set_subscription("pro")
    redeem_purchase(account, purchase)

    assert submit_purchase(other_account, purchase).status_code == 409


def test_renewal_of_another_workspace_returns_409(account, other_account, app_store, clock):
    redeem_purchase(account, app_store.set_subscription("pro"))
    renewed_at = PERIOD_END + timedelta(days=2)
    clock.move_to(renewed_at)
    renewal = app_store.set_subscription("pro", "2001", starts_at=renewed_at)

    assert submit_purchase(other_account, renewal).status_code == 409


def test_one_of_several_concurrent_workspaces_gets_transaction(create_account, app_store):
    accounts = [create_account(f"user{index}@example.com") for index in range(4)]
    purchase = app_store.set_single()

    responses = run_concurrently(lambda account: submit_purchase(account, purchase), accounts)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_restore_moves_subscription_of_deleted_workspace(
    account, other_account, store, delete_account
):
    purchase = store.set_subscription("pro")
    redeem_purchase(account, purchase)
    delete_account(account)

    assert redeem_purchase(other_account, purchase)["plan"] == "pro"


def test_single_of_deleted_workspace_does_not_count_again(
    account, other_account, store, delete_account
):
    purchase = store.set_single()
    redeem_purchase(account, purchase)
    delete_account(account)

    assert submit_purchase(other_account, purchase).status_code == 409


def test_resubscription_after_cancellation_can_go_to_another_workspace(
    account, other_account, app_store, clock
):
    redeem_purchase(account, app_store.set_subscription("team_5", will_renew=False))
    resubscribed_at = PERIOD_END + timedelta(days=2)
    clock.move_to(resubscribed_at)
    purchase = app_store.set_subscription("pro", "2001", starts_at=resubscribed_at)

    assert redeem_purchase(other_account, purchase)["plan"] == "pro"
