import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from dev.recording_mailer import RecordingMailer
from dev.services import DevServices


@pytest.fixture
def recording_mailer(tmp_path):
    return RecordingMailer(tmp_path / "mail")


@pytest.fixture
def dev_http_client(services, recording_mailer):
    return TestClient(create_dev_app(DevServices(**vars(services) | {"mailer": recording_mailer})))
