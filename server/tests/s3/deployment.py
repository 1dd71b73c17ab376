"""Runs the release entries as processes, with the commands of docs/deployment.md."""

import os
import signal
import subprocess
import sys
from pathlib import Path

import httpx

from tests.support.auth import build_auth_headers, extract_code
from tests.support.concurrency import wait_until
from tests.support.network import find_free_port
from tests.support.reports import AUTHOR_EMAIL

SERVER_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    def __init__(self, environment, directory):
        self._environment = os.environ | environment
        self._directory = directory
        self._log_path = directory / "processes.log"
        self._processes = []

    def start_api(self):
        """Return the API's URL once it answers."""
        port = find_free_port()
        self._start_process(["uvicorn", "asfound.main:app", "--host=127.0.0.1", f"--port={port}"])
        wait_until(lambda: "Uvicorn running" in self.read_log())
        return f"http://127.0.0.1:{port}"

    def start_worker(self, queue_name, **environment_overrides):
        options = [f"--queues={queue_name}", f"--hostname={queue_name}@%h", "--concurrency=1"]
        return self._start_celery(["worker", "--loglevel=INFO", *options], **environment_overrides)

    def start_scheduler(self):
        self._start_celery(["beat", f"--schedule={self._directory / 'schedule'}"])

    def kill_process(self, process):
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self._processes.remove(process)

    def kill_all_processes(self):
        for process in list(self._processes):
            self.kill_process(process)

    def read_log(self):
        return self._log_path.read_text()

    def _start_celery(self, arguments, **environment_overrides):
        command = ["celery", "--app=asfound.worker", *arguments]
        return self._start_process(command, **environment_overrides)

    def _start_process(self, command, **environment_overrides):
        with self._log_path.open("a") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-u", "-m", *command],
                cwd=SERVER_DIRECTORY,
                env=self._environment | environment_overrides,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )
        self._processes.append(process)
        return process


def sign_in_by_code(api_url, smtp_server):
    """Return an HTTP client that acts in the new user's workspace."""
    http_client = httpx.Client(base_url=api_url, timeout=30)
    http_client.post("/auth/code", json={"email": AUTHOR_EMAIL}).raise_for_status()
    [message] = wait_until(lambda: smtp_server.messages)
    credentials = {"email": AUTHOR_EMAIL, "code": extract_code(message)}
    token = http_client.post("/auth/verify", json=credentials).json()["token"]
    http_client.headers.update(build_auth_headers(token))
    [workspace] = http_client.get("/account").json()["workspaces"]
    http_client.headers["X-Workspace-Id"] = workspace["id"]
    return http_client
