import pytest


@pytest.mark.parametrize("path", ["/health", "/account"])
def test_response_is_not_cacheable(anonymous_http_client, path):
    assert anonymous_http_client.get(path).headers["Cache-Control"] == "no-store"
