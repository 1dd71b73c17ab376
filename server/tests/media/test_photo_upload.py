from datetime import timedelta
from unittest.mock import Mock

import pytest

from asfound.clock import get_current_time
from asfound.integrations.storage import StorageError
from asfound.limits import MAX_PHOTO_BYTES
from asfound.media.tasks import purge_unattached_photos
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.support.reports import (
    build_photo,
    build_submission,
    build_zone,
    create_id,
    download_media,
    encode_image,
    post_photo,
    put_report,
)

PHOTO_ID = create_id()


def test_upload_stores_the_original_bytes(http_client):
    jpeg_bytes = encode_image(color="red")

    remote_key = post_photo(http_client, PHOTO_ID, jpeg_bytes).json()["remoteKey"]

    assert download_media(http_client, remote_key) == jpeg_bytes


def test_repeated_id_never_overwrites(http_client):
    first_response = post_photo(http_client, PHOTO_ID, encode_image(color="red"))

    response = post_photo(http_client, PHOTO_ID, encode_image(color="green"))

    assert response.json() == first_response.json()
    assert download_media(http_client, response.json()["remoteKey"]) == encode_image(color="red")


def test_concurrent_uploads_of_one_id_return_one_key(http_client):
    responses = run_concurrently(lambda _: post_photo(http_client, PHOTO_ID), range(8))

    assert len({response.json()["remoteKey"] for response in responses}) == 1


def test_purge_deletes_the_files_of_uploads_that_lost_a_race(
    http_client, services, storage, time_machine
):
    run_concurrently(lambda _: post_photo(http_client, PHOTO_ID), range(8))
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    purge_unattached_photos(services)

    assert len(storage.list_keys()) == 4


def test_same_id_from_another_user_is_another_photo(http_client, create_account):
    other_http_client = create_account("other@example.com").http_client
    post_photo(other_http_client, PHOTO_ID, encode_image(color="red"))

    remote_key = post_photo(http_client, PHOTO_ID, encode_image(color="green")).json()["remoteKey"]

    assert download_media(http_client, remote_key) == encode_image(color="green")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_image"), id="empty"),
        pytest.param(encode_image(image_format="PNG"), (422, "invalid_image"), id="png"),
        pytest.param(encode_image((800, 600))[:2000], (422, "invalid_image"), id="truncated"),
        pytest.param(encode_image((4097, 8)), (422, "image_too_large"), id="4097 px"),
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), (413, "payload_too_large"), id="8 MB + 1"),
    ],
)
def test_refused_file_stores_nothing(http_client, storage, content, expected_error):
    response = post_photo(http_client, PHOTO_ID, content)

    assert get_error(response) == expected_error
    assert storage.list_keys() == []


def test_photo_at_both_size_limits_is_accepted(http_client):
    jpeg_bytes = encode_image((4096, 8)).ljust(MAX_PHOTO_BYTES, b"\0")

    assert post_photo(http_client, PHOTO_ID, jpeg_bytes).status_code == 200


@pytest.fixture
def interrupted_upload_response(http_client, storage, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(storage, "put_file", Mock(side_effect=StorageError))
        return post_photo(http_client, PHOTO_ID)


def test_storage_outage_returns_503(interrupted_upload_response):
    assert get_error(interrupted_upload_response) == (503, "service_unavailable")


def test_interrupted_upload_counts_as_missing(http_client, interrupted_upload_response):
    submission = build_submission(zones=[build_zone(photos=[build_photo(id=PHOTO_ID)])])

    assert get_error(put_report(http_client, submission)) == (409, "photos_missing")


def test_interrupted_upload_can_be_repeated(http_client, interrupted_upload_response):
    remote_key = post_photo(http_client, PHOTO_ID).json()["remoteKey"]

    assert download_media(http_client, remote_key) == encode_image()
