from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader

from asfound.limits import MAX_LOGO_BYTES
from tests.support.errors import get_error
from tests.support.reports import (
    build_zone,
    create_sending_report,
    download_media,
    download_pdf,
    encode_image,
    put_logo,
)


def get_logo_key(http_client):
    return http_client.get("/workspace").json()["logoKey"]


def test_upload_sets_the_workspace_logo(http_client):
    response = put_logo(http_client, encode_image(image_format="JPEG"))

    assert response.json() == {"logoKey": get_logo_key(http_client)}


def test_transparency_is_kept(http_client):
    put_logo(http_client, encode_image(color=(0, 0, 0, 0), image_format="PNG", mode="RGBA"))

    logo = Image.open(BytesIO(download_media(http_client, get_logo_key(http_client))))

    assert logo.getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(encode_image(image_format="GIF"), (422, "invalid_image"), id="gif"),
        pytest.param(bytes(MAX_LOGO_BYTES + 1), (413, "payload_too_large"), id="5 MB + 1"),
    ],
)
def test_refused_file_keeps_the_current_logo(http_client, content, expected_error):
    logo_key = put_logo(http_client).json()["logoKey"]

    response = put_logo(http_client, content)

    assert get_error(response) == expected_error
    assert get_logo_key(http_client) == logo_key


def test_replaced_logo_that_no_report_uses_is_deleted(http_client, storage):
    put_logo(http_client)

    put_logo(http_client)

    assert storage.list_keys() == [get_logo_key(http_client)]


def test_report_prints_the_logo_that_it_was_signed_with(http_client, run_pending_tasks):
    put_logo(http_client, encode_image((120, 40)))
    report_id = create_sending_report(http_client, zones=[build_zone()])
    put_logo(http_client, encode_image((50, 50)))

    run_pending_tasks()

    first_page = PdfReader(BytesIO(download_pdf(http_client, report_id))).pages[0]
    assert [image.image.size for image in first_page.images] == [(120, 40)]


def test_delete_removes_the_logo_and_its_file(http_client, storage):
    put_logo(http_client)

    http_client.delete("/workspace/logo")

    assert get_logo_key(http_client) is None
    assert storage.list_keys() == []


def test_member_cannot_upload_a_logo(account, create_member):
    member = create_member(account.workspace, "lea@example.com")

    assert get_error(put_logo(member.http_client)) == (403, "manager_required")


def test_member_cannot_delete_the_logo(account, create_member):
    member = create_member(account.workspace, "lea@example.com")

    assert get_error(member.http_client.delete("/workspace/logo")) == (403, "manager_required")
