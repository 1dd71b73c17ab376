from datetime import timedelta

from tests.billing.mock_stores import PERIOD_END
from tests.support.plans import get_plan_status, redeem_purchase
from tests.support.reports import create_sending_report, create_signed_report, send_report


def test_stored_report_consumes_no_credit_before_send(account):
    create_signed_report(account.http_client)

    assert get_plan_status(account)["remainingCreditCount"] == 1


def test_plan_status_lists_charged_report_ids(account):
    create_signed_report(account.http_client)
    report_id = create_sending_report(account.http_client)

    assert get_plan_status(account)["chargedReportIds"] == [report_id]


def test_refused_report_is_sent_after_purchase(account, app_store):
    create_sending_report(account.http_client)
    report_id = create_signed_report(account.http_client)
    refused_response = send_report(account.http_client, report_id)
    redeem_purchase(account, app_store.set_single())

    response = send_report(account.http_client, report_id)

    assert (refused_response.status_code, response.status_code) == (402, 202)


def test_held_credit_signs_while_store_is_unreachable(account, app_store, store_server):
    create_sending_report(account.http_client)
    redeem_purchase(account, app_store.set_single())
    store_server.is_available = False

    response = send_report(account.http_client, create_signed_report(account.http_client))

    assert response.status_code == 202


def test_72_hours_end_at_receipt_and_not_at_send(account, app_store, clock):
    create_sending_report(account.http_client)
    redeem_purchase(account, app_store.set_subscription("pro", will_renew=False))
    signed_at = PERIOD_END - timedelta(hours=1)
    clock.move_to(PERIOD_END + timedelta(hours=71))
    report_id = create_signed_report(account.http_client, signedAt=signed_at.isoformat())
    clock.move_to(PERIOD_END + timedelta(hours=80))

    assert send_report(account.http_client, report_id).status_code == 202
