from datetime import timedelta

import httpx
import pytest
import time_machine

from asfound.clock import get_current_time
from asfound.integrations.s3_storage import S3Storage
from asfound.integrations.storage import StorageError


def test_get_returns_the_stored_bytes(s3_storage):
    assert s3_storage.get_file("first.pdf") == b"first"


def test_get_raises_after_delete(s3_storage):
    s3_storage.delete_files(["first.pdf"])

    with pytest.raises(StorageError):
        s3_storage.get_file("first.pdf")


def test_delete_ignores_a_missing_key_and_keeps_other_files(s3_storage):
    s3_storage.delete_files(["missing.pdf", "first.pdf"])

    assert s3_storage.get_file("second.pdf") == b"second"


def test_put_raises_when_the_store_is_unreachable(s3_settings, closed_port):
    endpoint_url = f"http://127.0.0.1:{closed_port}"
    s3_storage = S3Storage(s3_settings.model_copy(update={"s3_endpoint_url": endpoint_url}))

    with pytest.raises(StorageError):
        s3_storage.put_file("first.pdf", b"first", content_type="application/pdf")


def test_link_serves_the_file_with_its_content_type(s3_storage):
    response = httpx.get(s3_storage.create_link("first.pdf").url)

    assert (response.content, response.headers["Content-Type"]) == (b"first", "application/pdf")


def test_link_carries_the_encoded_download_file_name(s3_storage):
    link = s3_storage.create_link("first.pdf", download_file_name='État "1".pdf')

    disposition = httpx.get(link.url).headers["Content-Disposition"]

    assert disposition == "attachment; filename*=UTF-8''%C3%89tat%20%221%22.pdf"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 403)])
def test_link_expires_after_ten_minutes(s3_storage, age_minutes, expected_status):
    with time_machine.travel(get_current_time() - timedelta(minutes=age_minutes)):
        link = s3_storage.create_link("first.pdf")

    assert httpx.get(link.url).status_code == expected_status


@pytest.mark.parametrize(
    ("original", "replacement"), [("first.pdf", "second.pdf"), ("Expires=600", "Expires=6000")]
)
def test_tampered_link_is_refused(s3_storage, original, replacement):
    url = s3_storage.create_link("first.pdf").url

    assert httpx.get(url.replace(original, replacement)).status_code == 403


def test_url_without_a_signature_is_refused(s3_storage):
    url = s3_storage.create_link("first.pdf").url

    assert httpx.get(url.partition("?")[0]).status_code == 403


@pytest.mark.parametrize(("elapsed_seconds", "is_reused"), [(59, True), (60, False)])
def test_link_is_reused_for_one_minute(s3_storage, elapsed_seconds, is_reused):
    with time_machine.travel(get_current_time().replace(second=0), tick=False) as clock:
        first_link = s3_storage.create_link("first.pdf")
        clock.shift(elapsed_seconds)

        assert (s3_storage.create_link("first.pdf") == first_link) == is_reused
