from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from asfound.clock import get_current_time
from asfound.media.service import purge_user_photos
from asfound.media.tasks import purge_unattached_photos
from asfound.models.photo import PhotoUpload
from tests.support.reports import (
    build_submission,
    build_zone,
    create_signed_report,
    create_uploaded_photo,
    post_photo,
    put_report,
)


@pytest.fixture
def insert_uploads(db_session, account):
    def insert_upload_rows(row_count):
        row = {"uploader_id": account.user.id, "width": 1, "height": 1, "rendition_byte_sizes": {}}
        rows = [{**row, "photo_id": uuid4()} for _ in range(row_count)]
        db_session.execute(insert(PhotoUpload), rows)
        db_session.commit()

    return insert_upload_rows


@pytest.fixture
def run_purge(services, time_machine):
    def run_purge_after(day_count):
        time_machine.move_to(get_current_time() + timedelta(days=day_count))
        purge_unattached_photos(services)

    return run_purge_after


def put_report_with_photos(http_client, *photos):
    return put_report(http_client, build_submission(zones=[build_zone(photos=photos)]))


def test_2000th_upload_evicts_nothing(http_client, insert_uploads):
    oldest_photo = create_uploaded_photo(http_client)
    insert_uploads(1_998)

    newest_photo = create_uploaded_photo(http_client)

    assert put_report_with_photos(http_client, oldest_photo, newest_photo).status_code == 200


def test_2001st_upload_evicts_the_oldest(http_client, insert_uploads):
    oldest_photo = create_uploaded_photo(http_client)
    insert_uploads(1_999)

    newest_photo = create_uploaded_photo(http_client)

    response = put_report_with_photos(http_client, oldest_photo, newest_photo)
    assert response.json()["details"] == {"photoIds": [oldest_photo["id"]]}


def test_photo_is_kept_for_29_days(http_client, run_purge):
    photo = create_uploaded_photo(http_client)

    run_purge(day_count=29)

    assert put_report_with_photos(http_client, photo).status_code == 200


def test_files_are_purged_after_30_days(http_client, storage, run_purge):
    create_uploaded_photo(http_client)

    run_purge(day_count=30)

    assert storage.list_keys() == []


def test_purged_photo_can_be_uploaded_again(http_client, run_purge):
    photo = create_uploaded_photo(http_client)
    run_purge(day_count=30)

    post_photo(http_client, photo["id"])

    assert put_report_with_photos(http_client, photo).status_code == 200


def test_photo_of_a_report_is_never_purged(http_client, storage, run_purge):
    create_signed_report(http_client)

    run_purge(day_count=60)

    assert len(storage.list_keys()) == 4


def test_purge_user_photos_deletes_only_unattached_photos(account, db_session, storage):
    create_signed_report(account.http_client)
    attached_keys = storage.list_keys()
    create_uploaded_photo(account.http_client)

    purge_user_photos(db_session, storage, account.user.id)

    assert storage.list_keys() == attached_keys
