from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image
from sqlalchemy import Engine, event

from tests.support.errors import get_error
from tests.support.reports import (
    CLIENT_EMAIL,
    build_client,
    build_zone,
    create_sending_report,
    create_signed_report,
    create_uploaded_photo,
    encode_image,
    list_report_ids,
    send_report,
)


def get_page(http_client, **params):
    return http_client.get("/reports", params=params).raise_for_status().json()


def count_queries(http_client, path):
    listener = Mock()
    event.listen(Engine, "before_cursor_execute", listener)
    http_client.get(path).raise_for_status()
    event.remove(Engine, "before_cursor_execute", listener)
    return listener.call_count


def test_empty_history_has_no_cursor(http_client):
    assert get_page(http_client) == {"items": [], "nextCursor": None}


def test_latest_signature_comes_first(http_client):
    newer_id = create_signed_report(http_client, signedAt="2026-06-01T10:00:00Z")
    older_id = create_signed_report(http_client, signedAt="2026-06-01T11:00:00+02:00")

    assert list_report_ids(http_client) == [newer_id, older_id]


def test_pages_list_reports_with_equal_times_once_each(http_client):
    report_ids = [create_signed_report(http_client) for _ in range(4)]

    first_page = get_page(http_client, limit=2)
    second_page = get_page(http_client, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(report_ids)
    assert second_page["nextCursor"] is None


def test_new_report_does_not_shift_the_next_page(http_client):
    oldest_id = create_signed_report(http_client, signedAt="2026-01-01T10:00:00Z")
    create_signed_report(http_client, signedAt="2026-02-01T10:00:00Z")
    cursor = get_page(http_client, limit=1)["nextCursor"]

    create_signed_report(http_client, signedAt="2026-03-01T10:00:00Z")

    assert list_report_ids(http_client, cursor=cursor) == [oldest_id]


def test_thumbnail_is_the_first_photo_at_320_pixels(http_client):
    photo = create_uploaded_photo(http_client, encode_image((1200, 600)))
    create_signed_report(http_client, zones=[build_zone(), build_zone(photos=[photo])])

    thumbnail_url = get_page(http_client)["items"][0]["thumbnail"]["url"]

    assert Image.open(BytesIO(http_client.get(thumbnail_url).content)).size == (320, 160)


def test_report_without_photos_has_no_thumbnail(http_client):
    create_signed_report(http_client, zones=[build_zone()])

    assert get_page(http_client)["items"][0]["thumbnail"] is None


def test_summary_flags_a_bounced_delivery(http_client, smtp_server, run_pending_tasks):
    smtp_server.recipient_replies[CLIENT_EMAIL] = "550 No such user"
    create_sending_report(http_client)
    create_signed_report(http_client, signedAt="2026-01-01T10:00:00Z")

    run_pending_tasks()

    assert [item["hasBouncedDelivery"] for item in get_page(http_client)["items"]] == [True, False]


def test_summary_names_the_linked_report(http_client):
    earlier_id = create_signed_report(http_client, signedAt="2026-01-01T10:00:00Z")

    create_signed_report(http_client, linkedReportId=earlier_id)

    assert [item["linkedReportId"] for item in get_page(http_client)["items"]] == [earlier_id, None]


def test_type_filter_lists_that_type(http_client):
    create_signed_report(http_client, type="vehicle")
    report_id = create_signed_report(http_client, type="free")

    assert list_report_ids(http_client, type="free") == [report_id]


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [
        ("signed", {"signed"}),
        ("sending", {"signed", "sending"}),
        ("failed", {"failed"}),
        ("sent", set()),
    ],
)
def test_status_filter_lists_its_statuses(http_client, status, expected_statuses):
    create_signed_report(http_client)
    create_sending_report(http_client)
    send_report(http_client, create_signed_report(http_client))

    items = get_page(http_client, status=status)["items"]

    assert {item["status"] for item in items} == expected_statuses


def test_author_filter_lists_that_author(http_client, member):
    create_signed_report(http_client)
    report_id = create_signed_report(member.http_client)

    assert list_report_ids(http_client, authorId=str(member.user.id)) == [report_id]


def test_client_filter_lists_that_client(http_client):
    client = build_client(email="hugo@example.com")
    create_signed_report(http_client)
    report_id = create_signed_report(http_client, client=client)

    assert list_report_ids(http_client, clientId=client["id"]) == [report_id]


@pytest.mark.parametrize(
    ("client_name", "subject", "search"),
    [
        ("Hélène Müller", "Van", " HELENE mul "),
        ("Helene Muller", "Van", "hélène"),
        ("He\u0301le\u0300ne", "Van", "hélène"),
        ("Hélène Müller", "Van", "muller helene"),
        ("Łukasz Weiß", "Van", "lukasz weiss"),
        ("Οδυσσεύς", "Van", "ΟΔΥΣΣΕΥΣ"),
        ("Hugo", "3 rue du Sacré-Cœur", "sacre-coeur"),
        ("Hugo", "Rue de l’Église", "l'eglise"),
        ("Hugo", "AB-123-CD", "hugo ab 123"),
        ("Hugo", "AB-123-CD", "ab123cd"),
        ("Hugo", "AB 123 CD", "AB-123"),
        ("Hugo", "100% wool", "%"),
        ("Hugo", "unit_7", "_"),
        ("Hugo", "A\\B", "\\"),
        ("Hugo", "A/B", "/"),
    ],
)
def test_search_finds_only_the_matching_report(http_client, client_name, subject, search):
    create_signed_report(http_client)
    client = build_client(name=client_name)
    report_id = create_signed_report(http_client, client=client, subject=subject)

    assert list_report_ids(http_client, search=search) == [report_id]


@pytest.mark.parametrize(
    "params", [{"cursor": "é"}, {"cursor": "e30="}, {"limit": 0}, {"limit": 101}, {"type": "boat"}]
)
def test_invalid_parameter_returns_422(http_client, params):
    assert get_error(http_client.get("/reports", params=params)) == (422, "validation_failed")


@pytest.mark.parametrize("path", ["/reports", "/clients", "/report-authors"])
def test_query_count_does_not_depend_on_the_report_count(http_client, path):
    create_signed_report(http_client)
    expected_query_count = count_queries(http_client, path)

    for index in range(10):
        create_signed_report(http_client, client=build_client(email=f"c{index}@example.com"))

    assert count_queries(http_client, path) == expected_query_count > 0


def test_detail_query_count_does_not_depend_on_the_zone_count(http_client):
    expected_query_count = count_queries(
        http_client, f"/reports/{create_signed_report(http_client)}"
    )
    zones = [build_zone(photos=[create_uploaded_photo(http_client)]) for _ in range(10)]

    report_id = create_signed_report(http_client, zones=zones)

    assert count_queries(http_client, f"/reports/{report_id}") == expected_query_count > 0
