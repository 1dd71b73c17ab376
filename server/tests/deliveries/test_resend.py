import pytest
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
    get_report,
    send_report,
)

CORRECTED_EMAIL = "camille.laurent@example.com"


@pytest.fixture
def resend_report(http_client, sent_report_id, run_pending_tasks):
    def resend_and_deliver(**overrides):
        response = send_report(http_client, sent_report_id, **overrides)
        run_pending_tasks()
        return response

    return resend_and_deliver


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


def test_correction_mails_only_the_new_address(resend_report, smtp_server):
    smtp_server.reset_state()

    resend_report(clientEmail=f" {CORRECTED_EMAIL.upper()} ")

    assert smtp_server.recipients == [CORRECTED_EMAIL]


def test_correction_changes_the_delivery_and_not_the_report(
    http_client, sent_report_id, resend_report
):
    resend_report(clientEmail=CORRECTED_EMAIL)

    expected_states = {AUTHOR_EMAIL: "sent", CORRECTED_EMAIL: "sent"}
    assert get_delivery_states(http_client, sent_report_id) == expected_states
    assert get_report(http_client, sent_report_id)["client"]["email"] == CLIENT_EMAIL


def test_later_resend_keeps_the_corrected_address(resend_report, smtp_server):
    resend_report(clientEmail=CORRECTED_EMAIL)
    smtp_server.reset_state()

    resend_report()

    assert smtp_server.recipients == [CORRECTED_EMAIL, AUTHOR_EMAIL]


def test_correction_to_the_author_address_leaves_one_delivery(
    http_client, sent_report_id, resend_report
):
    resend_report(clientEmail=AUTHOR_EMAIL)

    assert get_delivery_states(http_client, sent_report_id) == {AUTHOR_EMAIL: "sent"}


def test_correction_during_rendering_keeps_the_report_from_the_old_address(
    http_client, sending_report_id, storage, smtp_server, intercept_next_call, run_pending_tasks
):
    intercept_next_call(
        storage,
        "put_file",
        lambda: send_report(http_client, sending_report_id, clientEmail=CORRECTED_EMAIL),
    )

    run_pending_tasks()

    assert smtp_server.recipients == [CORRECTED_EMAIL, AUTHOR_EMAIL]


def test_correction_during_mailing_is_sent_by_the_next_attempt(
    http_client, sending_report_id, services, smtp_server, intercept_next_call, run_recovery
):
    intercept_next_call(
        services.mailer,
        "send_message",
        lambda: send_report(http_client, sending_report_id, clientEmail=CORRECTED_EMAIL),
    )
    run_recovery()

    run_recovery(seconds=5)

    assert smtp_server.recipients == [CLIENT_EMAIL, AUTHOR_EMAIL, CORRECTED_EMAIL]


def test_invalid_correction_returns_422(resend_report):
    assert get_error(resend_report(clientEmail="camille@")) == (422, "validation_failed")


def test_fourth_correction_returns_429(resend_report):
    for index in range(3):
        resend_report(clientEmail=f"camille{index}@example.com").raise_for_status()

    response = resend_report(clientEmail=CORRECTED_EMAIL)

    assert get_error(response) == (429, "correction_limit_reached")


def test_unchanged_address_is_not_a_correction(resend_report):
    responses = [resend_report(clientEmail=CLIENT_EMAIL) for _ in range(4)]

    assert responses[-1].status_code == 202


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
