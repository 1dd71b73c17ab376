import json

import pytest
from hypothesis import HealthCheck, example, given, settings, strategies

from dev.plans import grant_product
from tests.support.reports import (
    build_client,
    build_submission,
    build_zone,
    create_id,
    get_report,
    list_report_ids,
    send_report,
)

# Every code point, lone surrogates and control characters included.
ANY_TEXT = strategies.text(strategies.characters(exclude_categories=()), max_size=58)
# The examples of a test share one workspace, and each makes a report of its own.
SHARED_FIXTURES = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


def create_report_with_text(http_client, text):
    submission = build_submission(
        subject=text,
        authorName=text,
        signerName=text,
        generalComment=text,
        client=build_client(name=text),
        reportFields=[{"label": text, "value": text}],
        zones=[build_zone(name=text, note=text)],
    )
    # Like JSON.stringify, json.dumps escapes a lone surrogate. httpx would fail to encode it.
    response = http_client.put(
        f"/reports/{create_id()}",
        content=json.dumps(submission),
        headers={"Content-Type": "application/json"},
    )
    return response.raise_for_status().json()["id"]


@pytest.fixture
def pro_http_client(account, db_session):
    grant_product(db_session, account.workspace.id, "pro")
    db_session.commit()
    return account.http_client


@pytest.mark.parametrize(
    "text", ["<b>&amp;</b>", "a\0b", "a\r\nb", "👩🏽‍🔧", "Łódź", "Αθήνα", "خدش", "划痕", "' OR 1"]
)
def test_text_is_stored_unchanged(http_client, text):
    report = get_report(http_client, create_report_with_text(http_client, text))

    assert (report["subject"], report["zones"][0]["note"]) == (text, text)


def test_lone_surrogate_becomes_the_replacement_character(http_client):
    report_id = create_report_with_text(http_client, "Dent \ud83d")

    assert get_report(http_client, report_id)["subject"] == "Dent \ufffd"


@settings(SHARED_FIXTURES, max_examples=15)
@given(text=ANY_TEXT)
@example(text="\0\r\n\x85\u2028\u202e\ud83d\uffff")
@example(text="=?utf-8?q?=0ABcc=3A?= {subject} {{ 1 }}")
def test_report_with_any_text_is_sent(pro_http_client, run_pending_tasks, text):
    report_id = create_report_with_text(pro_http_client, f"a{text}z")
    send_report(pro_http_client, report_id)

    run_pending_tasks()

    assert get_report(pro_http_client, report_id)["status"] == "sent"


@settings(SHARED_FIXTURES, max_examples=30)
@given(text=ANY_TEXT)
def test_report_with_any_text_is_found_by_its_subject(http_client, text):
    report_id = create_report_with_text(http_client, f"a{text}z")

    subject = get_report(http_client, report_id)["subject"]

    assert report_id in list_report_ids(http_client, search=subject, limit=100)
