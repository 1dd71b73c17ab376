from dataclasses import dataclass, replace

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from asfound.errors import PayloadTooLargeError
from asfound.limits import MAX_JSON_BODY_BYTES, MAX_LOGO_BYTES, MAX_PHOTO_BYTES

MULTIPART_OVERHEAD_BYTES = 4096


@dataclass(frozen=True)
class BodyLimit:
    name: str
    max_bytes: int
    overhead_bytes: int = 0

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes + self.overhead_bytes:
            raise PayloadTooLargeError(
                f"request body exceeds {self.name} ({self.max_bytes})", limit=self.max_bytes
            )


JSON_BODY_LIMIT = BodyLimit("MAX_JSON_BODY_BYTES", MAX_JSON_BODY_BYTES)
PHOTO_FILE_LIMIT = BodyLimit("MAX_PHOTO_BYTES", MAX_PHOTO_BYTES)
LOGO_FILE_LIMIT = BodyLimit("MAX_LOGO_BYTES", MAX_LOGO_BYTES)
UPLOAD_LIMITS_BY_PATH = {
    "/photos": replace(PHOTO_FILE_LIMIT, overhead_bytes=MULTIPART_OVERHEAD_BYTES),
    "/workspace/logo": replace(LOGO_FILE_LIMIT, overhead_bytes=MULTIPART_OVERHEAD_BYTES),
}


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or at the first chunk past the limit.

    Starlette's RequestBodyLimitMiddleware answers in plain text, which the app cannot translate.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        body_limit = UPLOAD_LIMITS_BY_PATH.get(scope["path"], JSON_BODY_LIMIT)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            body_limit.check_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            body_limit.check_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)
