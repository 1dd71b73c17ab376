from tests.support.errors import get_error
from tests.support.reports import (
    AUTHOR_EMAIL,
    CLIENT_EMAIL,
    build_client,
    create_sending_report,
    get_delivery_states,
    get_report,
    send_report,
)

CORRECTED_EMAIL = "camille.laurent@example.com"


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


def test_correction_from_the_author_address_keeps_the_author(
    http_client, smtp_server, run_pending_tasks
):
    report_id = create_sending_report(http_client, client=build_client(email=AUTHOR_EMAIL))

    send_report(http_client, report_id, clientEmail=CORRECTED_EMAIL)
    run_pending_tasks()

    assert smtp_server.recipients == [CORRECTED_EMAIL, AUTHOR_EMAIL]


def test_correction_from_an_extra_address_keeps_that_recipient(
    http_client, smtp_server, run_pending_tasks
):
    http_client.patch("/workspace", json={"extraAddresses": ["office@example.com"]})
    report_id = create_sending_report(http_client, client=build_client(email="office@example.com"))

    send_report(http_client, report_id, clientEmail=CORRECTED_EMAIL)
    run_pending_tasks()

    assert smtp_server.recipients == [CORRECTED_EMAIL, AUTHOR_EMAIL, "office@example.com"]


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
