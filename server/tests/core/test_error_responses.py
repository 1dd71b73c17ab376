from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from asfound.api import create_app
from asfound.database import create_session_factory
from tests.support.errors import get_error


def test_health_returns_204(anonymous_http_client):
    assert anonymous_http_client.get("/health").status_code == 204


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/dev/inbox", "/dev/mails"])
def test_path_outside_the_api_returns_404(services, path):
    assert get_error(TestClient(create_app(services)).get(path)) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, rb'{"email": "\ud800@example.com"}'],
    ids=["empty", "truncated", "array", "binary", "deeply nested", "lone surrogate"],
)
def test_malformed_body_returns_422(anonymous_http_client, body):
    response = anonymous_http_client.post(
        "/auth/code", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "validation_failed")


def test_database_outage_returns_503(services, closed_port):
    database_url = f"mysql+pymysql://root@127.0.0.1:{closed_port}/asfound"
    app = create_app(replace(services, session_factory=create_session_factory(database_url)))

    response = TestClient(app).post("/auth/code", json={"email": "lea@example.com"})

    assert get_error(response) == (503, "service_unavailable")


def test_unexpected_exception_returns_500_without_its_message(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
