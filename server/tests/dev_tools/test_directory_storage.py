from asfound.clock import get_current_time
from asfound.limits import SIGNED_LINK_LIFETIME


def create_file_url(storage, key):
    storage.put_file(key, b"content", content_type="image/jpeg")
    return storage.create_link(key).url


def test_link_serves_the_file(dev_http_client, storage):
    assert dev_http_client.get(create_file_url(storage, "first")).content == b"content"


def test_expired_link_is_refused(dev_http_client, storage, time_machine):
    url = create_file_url(storage, "first")
    time_machine.move_to(get_current_time() + SIGNED_LINK_LIFETIME)

    assert dev_http_client.get(url).status_code == 404


def test_link_does_not_serve_another_key(dev_http_client, storage):
    url = create_file_url(storage, "first")
    create_file_url(storage, "second")

    assert dev_http_client.get(url.replace("first", "second")).status_code == 404
