from datetime import datetime, timedelta

import pytest

from asfound.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.support.reports import (
    build_photo,
    build_submission,
    build_zone,
    create_id,
    create_signed_report,
    create_uploaded_photo,
    encode_image,
    get_first_photo,
    get_report,
    list_report_ids,
    put_report,
)

REPORT_ID = create_id()


@pytest.fixture
def photo_submission(http_client):
    return build_submission(zones=[build_zone(photos=[create_uploaded_photo(http_client)])])


def test_put_stores_a_signed_report_without_a_pdf(http_client):
    report = get_report(http_client, create_signed_report(http_client))

    assert (report["status"], report["failureReason"], report["pdfKey"]) == ("signed", None, None)


def test_detail_returns_the_submitted_fields(http_client):
    fields = {
        "type": "housing",
        "direction": "move_in",
        "subject": "12 rue Mercière",
        "language": "fr",
        "timeZone": "Indian/Reunion",
        "authorName": "Léa Martin",
        "signerName": "M. Laurent",
        "generalComment": "Line one\nLine two",
        "reportFields": [{"label": "Clés", "value": "3"}],
        "signedAt": "2026-12-31T23:59:59.999000Z",
    }

    report = get_report(http_client, create_signed_report(http_client, **fields))

    assert {name: report[name] for name in fields} == fields


def test_detail_returns_a_photo_with_its_size_and_markers(http_client):
    photo = create_uploaded_photo(
        http_client,
        encode_image((300, 400)),
        captureSource="library",
        damageMarkers=[{"x": 0.25, "y": 1}],
    )

    report_id = create_signed_report(http_client, zones=[build_zone(photos=[photo])])

    expected_fields = {**photo, "width": 300, "height": 400}
    assert get_first_photo(http_client, report_id).items() >= expected_fields.items()


def test_zones_keep_their_order(http_client):
    zones = [build_zone(name=f"Zone {index}", linkedZoneId=None) for index in range(10)]

    report_id = create_signed_report(http_client, zones=zones)

    assert get_report(http_client, report_id)["zones"] == zones


def test_photos_keep_their_order(http_client):
    photos = [create_uploaded_photo(http_client) for _ in range(6)][::-1]

    report_id = create_signed_report(http_client, zones=[build_zone(photos=photos)])

    stored_photos = get_report(http_client, report_id)["zones"][0]["photos"]
    assert [photo["id"] for photo in stored_photos] == [photo["id"] for photo in photos]


def test_same_content_again_returns_the_first_receipt(http_client, photo_submission):
    first_response = put_report(http_client, photo_submission, REPORT_ID)

    response = put_report(http_client, dict(reversed(photo_submission.items())), REPORT_ID)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_other_content_returns_409_and_changes_nothing(http_client, photo_submission):
    put_report(http_client, photo_submission, REPORT_ID)

    response = put_report(http_client, {**photo_submission, "subject": "Edited"}, REPORT_ID)

    assert get_error(response) == (409, "report_locked")
    assert get_report(http_client, REPORT_ID)["subject"] == photo_submission["subject"]


def test_concurrent_identical_puts_store_one_report(http_client, photo_submission):
    responses = run_concurrently(
        lambda _: put_report(http_client, photo_submission, REPORT_ID), range(8)
    )

    assert {response.status_code for response in responses} == {200}
    assert list_report_ids(http_client) == [REPORT_ID]


def test_one_of_concurrent_different_puts_wins(http_client, photo_submission):
    responses = run_concurrently(
        lambda subject: put_report(
            http_client, {**photo_submission, "subject": subject}, REPORT_ID
        ),
        "ABCDEF",
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_put_with_the_report_id_of_another_workspace_returns_404(http_client, other_http_client):
    report_id = create_signed_report(other_http_client)

    assert get_error(put_report(http_client, build_submission(), report_id)) == (404, "not_found")


def test_one_of_concurrent_workspaces_gets_a_report_id(create_account):
    accounts = [create_account(f"user{index}@example.com") for index in range(6)]

    responses = run_concurrently(
        lambda account: put_report(account.http_client, build_submission(), REPORT_ID), accounts
    )

    assert sorted(response.status_code for response in responses) == [200] + [404] * 5


def test_photos_missing_lists_the_ids_to_upload_and_stores_nothing(http_client):
    missing_photo = build_photo()
    zone = build_zone(photos=[create_uploaded_photo(http_client), missing_photo])

    response = put_report(http_client, build_submission(zones=[zone]))

    assert get_error(response) == (409, "photos_missing")
    assert response.json()["details"] == {"photoIds": [missing_photo["id"]]}
    assert list_report_ids(http_client) == []


def test_photo_of_another_user_counts_as_missing(member, photo_submission):
    assert get_error(put_report(member.http_client, photo_submission)) == (409, "photos_missing")


def test_photo_of_another_report_is_refused(http_client, photo_submission):
    put_report(http_client, photo_submission)

    assert get_error(put_report(http_client, photo_submission)) == (422, "validation_failed")


def test_received_at_comes_from_the_server_clock(http_client):
    report_id = create_signed_report(http_client, signedAt="1970-01-01T00:00:00Z")

    received_at = datetime.fromisoformat(get_report(http_client, report_id)["receivedAt"])

    assert abs(get_current_time() - received_at) < timedelta(minutes=1)


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "GMT+01:00", "", "../UTC", "x" * 300])
def test_unknown_time_zone_falls_back_to_utc(http_client, time_zone):
    report_id = create_signed_report(http_client, timeZone=time_zone)

    assert get_report(http_client, report_id)["timeZone"] == "UTC"


def test_signed_report_cannot_be_deleted(http_client):
    report_id = create_signed_report(http_client)

    http_client.delete(f"/reports/{report_id}")

    assert list_report_ids(http_client) == [report_id]


def test_null_optional_fields_are_the_same_content_as_absent_ones(http_client, photo_submission):
    put_report(http_client, photo_submission, REPORT_ID)
    [zone] = photo_submission["zones"]
    photo_submission.update(
        direction=None,
        linkedReportId=None,
        generalComment=None,
        reportFields=None,
        authorSignature=None,
    )
    photo_submission["client"]["phone"] = None
    zone["linkedZoneId"] = None
    zone["photos"][0]["damageMarkers"] = None

    assert put_report(http_client, photo_submission, REPORT_ID).status_code == 200


def test_null_note_is_stored_as_empty(http_client):
    report_id = create_signed_report(http_client, zones=[build_zone(note=None), build_zone()])

    assert get_report(http_client, report_id)["zones"][0]["note"] == ""


def test_time_with_an_offset_is_returned_in_utc(http_client):
    report_id = create_signed_report(http_client, signedAt="2027-01-09T09:41:07+01:00")

    assert get_report(http_client, report_id)["signedAt"] == "2027-01-09T08:41:07Z"
