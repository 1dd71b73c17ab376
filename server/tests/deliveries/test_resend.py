from sqlalchemy import update

from asfound.models.membership import Membership, MembershipStatus
from tests.deliveries.outcomes import get_attached_pdf, get_outcome, list_message_ids
from tests.support.errors import get_error
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    create_sending_report,
    get_delivery_states,
    get_first_photo,
    send_report,
)


def test_resend_mails_the_same_bytes_without_rendering(
    http_client, sent_report_id, resend_report, storage, smtp_server
):
    storage.delete_files([get_first_photo(http_client, sent_report_id)["preview"]["key"]])

    resend_report()

    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL] * 2
    assert len({get_attached_pdf(message) for message in smtp_server.messages}) == 1


def test_resend_has_a_new_message_id(resend_report, smtp_server):
    resend_report()

    assert len(set(list_message_ids(smtp_server, CLIENT_EMAIL))) == 2


def test_key_of_an_earlier_resend_sends_nothing(resend_report, smtp_server):
    resend_report(idempotencyKey="first")
    resend_report(idempotencyKey="second")
    smtp_server.reset_state()

    resend_report(idempotencyKey="first")

    assert smtp_server.recipients == []


def test_resend_moves_a_failed_report_back_to_sending(
    http_client, sending_report_id, smtp_server, run_pending_tasks
):
    smtp_server.data_reply = "554 Rejected"
    run_pending_tasks()

    send_report(http_client, sending_report_id)

    assert get_outcome(http_client, sending_report_id) == ("sending", None)


def test_eleventh_resend_in_a_day_returns_429(resend_report):
    for _ in range(10):
        resend_report().raise_for_status()

    response = resend_report()

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"]["limit"] == 10


def test_resend_replaces_a_bounced_extra_address_with_the_current_one(
    http_client, sent_report_id, resend_report, smtp_server
):
    smtp_server.recipient_replies["ofice@example.com"] = "550 No such user"
    http_client.patch("/workspace", json={"extraAddresses": ["ofice@example.com"]})
    resend_report()
    http_client.patch("/workspace", json={"extraAddresses": ["office@example.com"]})

    resend_report()

    expected_emails = [AUTHOR_EMAIL, CLIENT_EMAIL, "office@example.com"]
    assert list(get_delivery_states(http_client, sent_report_id)) == expected_emails


def test_resend_does_not_mail_a_removed_author(
    account, create_member, db_session, smtp_server, run_pending_tasks
):
    member = create_member(account.workspace, "lea@example.com")
    report_id = create_sending_report(member.http_client)
    run_pending_tasks()
    smtp_server.reset_state()
    member_rows = update(Membership).filter_by(user_id=member.user.id)
    db_session.execute(member_rows.values(status=MembershipStatus.REMOVED))
    db_session.commit()

    send_report(account.http_client, report_id)
    run_pending_tasks()

    assert smtp_server.recipients == [CLIENT_EMAIL]
