"""These tests are collected only when TEST_S3_ENDPOINT names an S3 server, as in CI."""

import os
from uuid import uuid4

import boto3
import pytest
from pydantic import SecretStr

from asfound.integrations.s3_storage import S3Storage
from asfound.integrations.stores.settings import StoreSettings
from asfound.settings import S3Settings
from tests.s3.deployment import Deployment, sign_in_by_code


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


@pytest.fixture
def release_environment(database_url, redis_settings, s3_settings, smtp_server, closed_port):
    store_fields = StoreSettings.model_fields
    values = {
        "database_url": database_url,
        **dict(redis_settings),
        **dict(s3_settings),
        **dict(smtp_server.settings),
        "bounce_imap_url": f"imap://bounces:unused@127.0.0.1:{closed_port}",
        **{name: "unused" for name, field in store_fields.items() if field.is_required()},
        **{
            name: f"http://127.0.0.1:{closed_port}"
            for name in store_fields
            if name.endswith("_url")
        },
    }
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in values.items()
    }


@pytest.fixture
def deployment(release_environment, session_factory, tmp_path):
    """Depends on `session_factory` for its emptying of the tables."""
    deployment = Deployment(release_environment, tmp_path)
    yield deployment
    deployment.kill_all_processes()
    # pytest shows this only for a failed test.
    print(deployment.read_log())


@pytest.fixture
def release_http_client(deployment, smtp_server):
    """Signed in through the API and the mail worker, while no report worker runs."""
    deployment.start_worker("mail")
    return sign_in_by_code(deployment.start_api(), smtp_server)
