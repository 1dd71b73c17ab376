"""These tests are collected only when TEST_S3_ENDPOINT names an S3 server, as in CI."""

import os
from uuid import uuid4

import boto3
import pytest

from asfound.integrations.s3_storage import S3Storage
from asfound.settings import S3Settings


@pytest.fixture
def s3_settings():
    """The settings of a new, empty bucket."""
    settings = S3Settings(
        s3_endpoint_url=os.environ["TEST_S3_ENDPOINT"],
        s3_region="eu-west-3",
        s3_bucket=f"asfound-test-{uuid4().hex}",
        s3_access_key_id=os.environ["TEST_S3_ACCESS_KEY_ID"],
        s3_secret_access_key=os.environ["TEST_S3_SECRET_ACCESS_KEY"],
    )
    bucket = boto3.resource(
        "s3",
        endpoint_url=settings.s3_endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
    ).create_bucket(Bucket=settings.s3_bucket)
    yield settings
    for stored_object in bucket.objects.all():
        stored_object.delete()
    bucket.delete()


@pytest.fixture
def s3_storage(s3_settings):
    s3_storage = S3Storage(s3_settings)
    s3_storage.put_file("first.pdf", b"first", content_type="application/pdf")
    s3_storage.put_file("second.pdf", b"second", content_type="application/pdf")
    return s3_storage
