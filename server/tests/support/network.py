import socket

import httpx


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_async_http_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
