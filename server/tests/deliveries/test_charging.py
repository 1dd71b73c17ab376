import pytest

from dev.plans import grant_product
from tests.deliveries.outcomes import get_outcome
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.support.plans import get_plan_status
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    create_signed_report,
    get_delivery_states,
    get_report,
    list_report_ids,
    send_report,
)


@pytest.fixture
def buy_credit(account, db_session):
    def buy_single_credit():
        grant_product(db_session, account.workspace.id, "single")
        db_session.commit()

    return buy_single_credit


@pytest.fixture
def unpaid_report_id(http_client, sending_report_id):
    """A signed report in a workspace whose only credit another report consumed."""
    return create_signed_report(http_client)


def count_credits(account):
    return get_plan_status(account)["remainingCreditCount"]


def test_put_consumes_no_credit(account):
    create_signed_report(account.http_client)

    assert count_credits(account) == 1


def test_send_consumes_one_credit(account, sending_report_id):
    assert count_credits(account) == 0


def test_resend_consumes_no_credit(account, sent_report_id, buy_credit):
    buy_credit()

    send_report(account.http_client, sent_report_id).raise_for_status()

    assert count_credits(account) == 1


def test_send_returns_402_when_credit_count_is_zero(http_client, unpaid_report_id):
    response = send_report(http_client, unpaid_report_id)

    assert get_error(response) == (402, "insufficient_credits")
    assert get_outcome(http_client, unpaid_report_id) == ("failed", "insufficient_credits")


def test_unpaid_report_gets_no_pdf_and_no_delivery(http_client, unpaid_report_id, run_recovery):
    send_report(http_client, unpaid_report_id)

    run_recovery(hours=1)

    assert get_report(http_client, unpaid_report_id)["pdfKey"] is None
    assert get_delivery_states(http_client, unpaid_report_id) == {}


def test_refused_idempotency_key_works_after_a_purchase(
    http_client, unpaid_report_id, buy_credit, run_pending_tasks
):
    send_report(http_client, unpaid_report_id, idempotencyKey="key")
    buy_credit()

    send_report(http_client, unpaid_report_id, idempotencyKey="key")
    run_pending_tasks()

    assert get_outcome(http_client, unpaid_report_id) == ("sent", None)


def test_exactly_one_of_20_concurrent_sends_gets_the_last_credit(http_client):
    report_ids = [create_signed_report(http_client) for _ in range(20)]

    responses = run_concurrently(lambda report_id: send_report(http_client, report_id), report_ids)

    assert sorted(response.status_code for response in responses) == [202] + [402] * 19
    assert len(list_report_ids(http_client, status="failed")) == 19


@pytest.mark.parametrize(
    "keys",
    [
        pytest.param(["key"] * 20, id="one key"),
        pytest.param([f"key-{index}" for index in range(20)], id="distinct keys"),
    ],
)
def test_concurrent_sends_of_one_report_charge_and_mail_once(
    account, buy_credit, smtp_server, run_pending_tasks, keys
):
    buy_credit()
    report_id = create_signed_report(account.http_client)

    responses = run_concurrently(
        lambda key: send_report(account.http_client, report_id, idempotencyKey=key), keys
    )
    run_pending_tasks()

    assert {response.status_code for response in responses} == {202}
    assert count_credits(account) == 1
    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL]
