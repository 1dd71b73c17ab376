from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


class StorageError(Exception):
    """The store is unreachable, refused the request, or has no file for the key."""


@dataclass(frozen=True)
class SignedLink:
    url: str
    expires_at: datetime


class Storage(Protocol):
    """Private files under keys that contain no slash."""

    def put_file(self, key: str, content: bytes, *, content_type: str) -> None: ...

    def get_file(self, key: str) -> bytes: ...

    def delete_files(self, keys: Iterable[str]) -> None:
        """Delete the files of `keys`. A key without a file is not an error."""

    def create_link(self, key: str, *, download_file_name: str | None = None) -> SignedLink:
        """Sign a link that expires within SIGNED_LINK_LIFETIME, without a network request."""
