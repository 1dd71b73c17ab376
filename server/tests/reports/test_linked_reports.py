from io import BytesIO

from pypdf import PdfReader

from tests.support.errors import get_error
from tests.support.reports import (
    build_submission,
    build_zone,
    create_sending_report,
    create_signed_report,
    create_uploaded_photo,
    download_pdf,
    encode_image,
    get_report,
    put_report,
)


def test_each_report_links_to_the_other(http_client):
    move_in_id = create_signed_report(http_client, type="housing", direction="move_in")

    move_out_id = create_signed_report(
        http_client, type="housing", direction="move_out", linkedReportId=move_in_id
    )

    assert get_report(http_client, move_out_id)["linkedReport"]["id"] == move_in_id
    assert get_report(http_client, move_in_id)["followUpReports"][0]["id"] == move_out_id


def test_pdf_shows_the_photo_of_the_linked_zone(http_client, run_pending_tasks):
    earlier_zone = build_zone(photos=[create_uploaded_photo(http_client, encode_image((90, 70)))])
    earlier_id = create_signed_report(http_client, zones=[earlier_zone])
    zone = build_zone(name="Renamed", linkedZoneId=earlier_zone["id"])
    report_id = create_sending_report(http_client, linkedReportId=earlier_id, zones=[zone])

    run_pending_tasks()

    pages = PdfReader(BytesIO(download_pdf(http_client, report_id))).pages
    assert {image.image.size for page in pages for image in page.images} == {(90, 70)}


def test_member_cannot_link_to_the_report_of_another_author(http_client, member):
    earlier_id = create_signed_report(http_client)

    response = put_report(member.http_client, build_submission(linkedReportId=earlier_id))

    assert get_error(response) == (404, "not_found")
    assert response.json()["details"] == {"reportId": earlier_id}


def test_report_cannot_link_to_another_workspace(http_client, other_http_client):
    submission = build_submission(linkedReportId=create_signed_report(other_http_client))

    assert get_error(put_report(http_client, submission)) == (404, "not_found")


def test_member_does_not_see_the_follow_up_of_another_author(http_client, member):
    earlier_id = create_signed_report(member.http_client)

    create_signed_report(http_client, linkedReportId=earlier_id)

    assert get_report(member.http_client, earlier_id)["followUpReports"] == []
