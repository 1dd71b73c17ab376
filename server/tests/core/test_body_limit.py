import asyncio

import pytest

from asfound.limits import MAX_JSON_BODY_BYTES, MAX_LOGO_BYTES, MAX_PHOTO_BYTES, MEBIBYTE
from tests.support.errors import get_error
from tests.support.network import create_async_http_client

MULTIPART = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
)

LIMITED_ROUTES = pytest.mark.parametrize(
    ("method", "path", "content_type", "limit"),
    [
        ("POST", "/auth/code", "application/json", MAX_JSON_BODY_BYTES),
        ("POST", "/photos", MULTIPART, MAX_PHOTO_BYTES),
        ("PUT", "/workspace/logo", MULTIPART, MAX_LOGO_BYTES),
    ],
)


class OversizedBody:
    """Streams 50 MiB and counts how much of it the server reads."""

    read_byte_count = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        for _ in range(50):
            self.read_byte_count += MEBIBYTE
            yield b"x" * MEBIBYTE


def send_streaming_request(app, method, path, body, headers):
    """TestClient would read the whole body before it calls the app."""
    http_client = create_async_http_client(app)
    return asyncio.run(http_client.request(method, path, content=body, headers=headers))


@LIMITED_ROUTES
def test_oversized_content_length_returns_413_before_any_read(
    app, method, path, content_type, limit
):
    body = OversizedBody()
    headers = {"Content-Type": content_type, "Content-Length": str(50 * MEBIBYTE)}

    response = send_streaming_request(app, method, path, body, headers)

    assert get_error(response) == (413, "payload_too_large")
    assert response.json()["details"] == {"limit": limit}
    assert body.read_byte_count == 0


@LIMITED_ROUTES
def test_chunked_body_returns_413_at_the_first_chunk_past_the_limit(
    app, method, path, content_type, limit
):
    body = OversizedBody()

    response = send_streaming_request(app, method, path, body, {"Content-Type": content_type})

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_byte_count <= limit + MEBIBYTE


def test_json_body_at_the_limit_is_accepted(anonymous_http_client):
    body = b'{"email": "lea@example.com"}'.ljust(MAX_JSON_BODY_BYTES)

    response = anonymous_http_client.post(
        "/auth/code", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 204
