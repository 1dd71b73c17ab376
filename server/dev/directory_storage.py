"""A stand-in for S3: files in a directory, served by the API behind expiring signed links."""

import hmac
from collections.abc import Iterable
from contextvars import ContextVar
from pathlib import Path
from urllib.parse import quote, urlencode

from fastapi import APIRouter
from fastapi.responses import FileResponse

from asfound.clock import get_current_time
from asfound.errors import NotFoundError
from asfound.integrations.storage import SignedLink, StorageError
from asfound.limits import SIGNED_LINK_LIFETIME

SIGNING_KEY = b"asfound-development"

# The dev API sets this for each request, so that a link names the host that the caller used.
request_base_url = ContextVar("request_base_url", default="http://testserver/")


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self._content_directory = directory / "content"
        self._content_type_directory = directory / "content-types"
        self._content_directory.mkdir(parents=True, exist_ok=True)
        self._content_type_directory.mkdir(exist_ok=True)

    def put_file(self, key: str, content: bytes, *, content_type: str) -> None:
        (self._content_type_directory / key).write_text(content_type)
        (self._content_directory / key).write_bytes(content)

    def get_file(self, key: str) -> bytes:
        try:
            return (self._content_directory / key).read_bytes()
        except FileNotFoundError as error:
            raise StorageError(f"no file for key={key}") from error

    def delete_files(self, keys: Iterable[str]) -> None:
        for key in keys:
            (self._content_directory / key).unlink(missing_ok=True)
            (self._content_type_directory / key).unlink(missing_ok=True)

    def create_link(self, key: str, *, download_file_name: str | None = None) -> SignedLink:
        expires_at = get_current_time() + SIGNED_LINK_LIFETIME
        expires = int(expires_at.timestamp())
        query = {"expires": expires, "signature": _compute_signature(key, expires)}
        if download_file_name is not None:
            query["file_name"] = download_file_name
        url = f"{request_base_url.get()}dev/files/{quote(key)}?{urlencode(query)}"
        return SignedLink(url=url, expires_at=expires_at)

    def list_keys(self) -> list[str]:
        return sorted(path.name for path in self._content_directory.iterdir())

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.add_api_route("/dev/files/{key}", self._download_file)
        return router

    def _download_file(
        self, key: str, expires: int, signature: str, file_name: str | None = None
    ) -> FileResponse:
        path = self._content_directory / key
        if not hmac.compare_digest(signature.encode(), _compute_signature(key, expires).encode()):
            raise NotFoundError(f"signature does not match key={key}")
        if expires <= get_current_time().timestamp() or not path.is_file():
            raise NotFoundError(f"link has expired or file was deleted for key={key}")
        content_type = (self._content_type_directory / key).read_text()
        return FileResponse(path, media_type=content_type, filename=file_name)


def _compute_signature(key: str, expires: int) -> str:
    return hmac.new(SIGNING_KEY, f"{key}:{expires}".encode(), "sha256").hexdigest()
