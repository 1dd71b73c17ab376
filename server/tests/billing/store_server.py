import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass(frozen=True)
class RecordedRequest:
    method: str
    path: str
    authorization: str | None
    body: str


class StoreServer(ThreadingHTTPServer):
    """Answers `responses[(method, path)]`, a `(status_code, json)` pair, on a loopback port."""

    request_queue_size = 32

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StoreRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.reset_state()

    def reset_state(self):
        self.responses = {}
        self.requests = []
        self.is_available = True

    def list_requests(self, path_suffix):
        return [request for request in self.requests if request.path.endswith(path_suffix)]


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_configured_response()

    def do_POST(self):
        self.send_configured_response()

    def send_configured_response(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        if not self.server.is_available:
            return
        self.server.requests.append(
            RecordedRequest(self.command, self.path, self.headers["Authorization"], body)
        )
        status_code, payload = self.server.responses.get((self.command, self.path), (404, {}))
        self.send_response_only(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(payload).encode())
