from email.message import EmailMessage

import pytest

from asfound.integrations.mail import PermanentMailError


def build_message(subject):
    message = EmailMessage()
    message["Subject"] = subject
    message.set_content("Your report is attached.")
    message.add_attachment(b"%PDF-1.7", maintype="application", subtype="pdf", filename="état.pdf")
    return message


def test_mails_of_a_recipient_are_listed_newest_first(dev_http_client, recording_mailer):
    recording_mailer.send_message(build_message("First"), "lea@example.com")
    recording_mailer.send_message(build_message("Other"), "marc@example.com")
    recording_mailer.send_message(build_message("Second"), "lea@example.com")

    mails = dev_http_client.get("/dev/mails", params={"to": "lea@example.com"}).json()

    assert [mail["subject"] for mail in mails] == ["Second", "First"]


def test_attachment_is_served(dev_http_client, recording_mailer):
    recording_mailer.send_message(build_message("Report"), "lea@example.com")
    [mail] = recording_mailer.list_mails()

    assert dev_http_client.get(f"/dev/mails/{mail.id}/attachments/0").content == b"%PDF-1.7"


def test_inbox_page_escapes_markup(dev_http_client, recording_mailer):
    recording_mailer.send_message(build_message("<b>Van</b>"), "lea@example.com")

    assert "&lt;b&gt;Van&lt;/b&gt;" in dev_http_client.get("/dev/inbox").text


def test_address_that_starts_with_bounce_is_refused(recording_mailer):
    with pytest.raises(PermanentMailError):
        recording_mailer.send_message(build_message("Report"), "bounce-1@example.com")
