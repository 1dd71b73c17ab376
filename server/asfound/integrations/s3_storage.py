from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import lru_cache
from urllib.parse import quote

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from asfound.clock import get_current_time
from asfound.integrations.storage import SignedLink, StorageError
from asfound.limits import SIGNED_LINK_LIFETIME
from asfound.settings import S3Settings

LINK_CACHE_SIZE = 10_000

CLIENT_CONFIG = Config(
    # boto3 still presigns with Signature Version 2 in some regions.
    signature_version="s3v4",
    # S3-compatible stores reject the checksums that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
    connect_timeout=3,
    read_timeout=20,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=40,
)


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._s3_client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )
        # Signing dominates the cost of a report's detail, which has up to 1,200 links.
        self._get_cached_link = lru_cache(LINK_CACHE_SIZE)(self._sign_link)

    def put_file(self, key: str, content: bytes, *, content_type: str) -> None:
        with _translate_errors(key):
            self._s3_client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def get_file(self, key: str) -> bytes:
        with _translate_errors(key):
            return self._s3_client.get_object(Bucket=self._bucket, Key=key)["Body"].read()

    def delete_files(self, keys: Iterable[str]) -> None:
        # Not DeleteObjects: boto3 gives it a CRC32 checksum where several stores require MD5.
        for key in keys:
            with _translate_errors(key):
                self._s3_client.delete_object(Bucket=self._bucket, Key=key)

    def create_link(self, key: str, *, download_file_name: str | None = None) -> SignedLink:
        current_minute = get_current_time().replace(second=0, microsecond=0)
        return self._get_cached_link(key, download_file_name, current_minute)

    def _sign_link(self, key: str, download_file_name: str | None, minute: datetime) -> SignedLink:
        """`minute` is only part of the cache key: a link is reused for one minute at most."""
        parameters = {"Bucket": self._bucket, "Key": key}
        if download_file_name is not None:
            quoted_name = quote(download_file_name, safe="")
            parameters["ResponseContentDisposition"] = f"attachment; filename*=UTF-8''{quoted_name}"
        expires_at = get_current_time().replace(microsecond=0) + SIGNED_LINK_LIFETIME
        url = self._s3_client.generate_presigned_url(
            "get_object", Params=parameters, ExpiresIn=int(SIGNED_LINK_LIFETIME.total_seconds())
        )
        return SignedLink(url=url, expires_at=expires_at)


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(f"S3 request for key={key} failed: {error}") from error
