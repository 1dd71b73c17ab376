from html import unescape

import pytest

from asfound.emails.report import build_report_message
from asfound.schemas import Language
from tests.emails.parsing import get_html, get_text, reparse_message
from tests.support.documents import USER_TEXTS, build_document


def build_message(**overrides):
    return reparse_message(
        build_report_message(
            build_document(**overrides),
            pdf_bytes=b"%PDF-1.7",
            recipient="camille@example.com",
            message_id="<delivery@example.com>",
        )
    )


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.EN, "Vehicle condition report: GH-482-KL, 9 January 2027 (Rhône Location)"),
        (Language.FR, "État des lieux du véhicule : GH-482-KL, 9 janvier 2027 (Rhône Location)"),
    ],
)
def test_subject_names_report_subject_date_and_company(language, expected_subject):
    assert build_message(language=language)["Subject"] == expected_subject


def test_replies_go_to_author():
    assert build_message()["Reply-To"] == "marc@example.com"


def test_uses_given_message_id():
    assert build_message()["Message-ID"] == "<delivery@example.com>"


def test_attaches_pdf_under_readable_file_name():
    [attachment] = build_message(subject="Łódź 车门").iter_attachments()

    assert attachment.get_filename() == "Condition-report_Łódź-车门_2027-01-09_09h41.pdf"
    assert (attachment.get_content_type(), attachment.get_content()) == (
        "application/pdf",
        b"%PDF-1.7",
    )


@pytest.mark.parametrize("text", USER_TEXTS.values(), ids=USER_TEXTS)
def test_user_text_is_readable_in_subject_and_both_parts(text):
    message = build_message(subject=text)

    assert text in message["Subject"]
    assert text in get_text(message)
    assert text in unescape(get_html(message))


def test_escapes_markup_in_html():
    assert "<script>" not in get_html(build_message(subject="<script>", company_name="<script>"))


@pytest.mark.parametrize("separator", ["\r\n", "\x85", "\u2028", "\x00"])
def test_line_break_in_subject_becomes_space(separator):
    message = build_message(subject=f"Van{separator}Bcc: other@example.com")

    assert "Van Bcc: other@example.com" in message["Subject"]
    assert message["Bcc"] is None


def test_encoded_word_in_subject_is_not_decoded():
    assert "?utf-8?q?a=0Ab?=" in build_message(subject="=?utf-8?q?a=0Ab?=")["Subject"]


def test_lines_fit_smtp_limit_with_longest_text():
    message = build_message(subject="🚗" * 200, company_name="车" * 120)

    assert max(len(line) for line in message.as_bytes().splitlines()) <= 998
