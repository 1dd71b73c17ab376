import pytest

from tests.support.auth import build_auth_headers
from tests.support.reports import put_logo


def test_media_link_names_the_host_that_the_caller_used(dev_http_client, http_client):
    logo_key = put_logo(http_client).json()["logoKey"]
    headers = {**http_client.headers, "host": "laptop.example.com:8000"}

    link = dev_http_client.get(f"/media/{logo_key}/link", headers=headers).json()

    assert link["url"].startswith("http://laptop.example.com:8000/dev/files/")


def test_session_route_signs_up_without_a_code(dev_http_client):
    token = dev_http_client.post("/dev/sessions", json={"email": "lea@example.com"}).json()["token"]

    response = dev_http_client.get("/account", headers=build_auth_headers(token))

    assert response.json()["email"] == "lea@example.com"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("https://example.com", False),
    ],
)
def test_cors_allows_only_local_origins(dev_http_client, origin, is_allowed):
    response = dev_http_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
