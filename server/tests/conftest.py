import os
import socket
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from asfound.api import create_app
from asfound.auth.hashing import crypt_context
from asfound.database import create_session_factory
from asfound.integrations.events import RedisEventPublisher
from asfound.integrations.mail import SmtpMailer
from asfound.models.base import Base
from asfound.services import ServerServices
from asfound.settings import RedisSettings
from dev.database import create_database, drop_database, replace_database_name
from dev.directory_storage import DirectoryStorage
from dev.empty_bounce_mailbox import EmptyBounceMailbox
from dev.fake_verifier import FakeTransactionVerifier
from dev.redis_keys import delete_redis_keys
from dev.settings import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from tests.support.accounts import create_signed_in_account, create_signed_in_member
from tests.support.auth import extract_code
from tests.support.smtp import SmtpServer
from tests.support.task_queue import RecordingTaskQueue

collect_ignore = [] if os.environ.get("TEST_S3_ENDPOINT") else ["s3"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")

# The lowest cost that bcrypt accepts: the default one takes 0.2 s a hash.
crypt_context.update(bcrypt_sha256__rounds=4, code__bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    """A database of this pytest process alone, on the server that TEST_DATABASE_URL names."""
    server_url = os.environ.get("TEST_DATABASE_URL", DEFAULT_DATABASE_URL)
    database_url = replace_database_name(server_url, f"asfound_test_{uuid4().hex}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@pytest.fixture
def unused_database_url(database_url):
    """The URL of a database that the test creates itself."""
    unused_database_url = replace_database_name(database_url, f"asfound_test_{uuid4().hex}")
    yield unused_database_url
    drop_database(unused_database_url)


@pytest.fixture(scope="session")
def shared_session_factory(database_url):
    return create_session_factory(database_url)


@pytest.fixture
def session_factory(shared_session_factory):
    """Tests really commit, so every table is emptied afterwards."""
    yield shared_session_factory
    with shared_session_factory.begin() as db_session:
        db_session.execute(text("SET foreign_key_checks = 0"))
        for table in Base.metadata.tables.values():
            db_session.execute(table.delete())
        db_session.execute(text("SET foreign_key_checks = 1"))


@pytest.fixture
def db_session(session_factory):
    with session_factory() as db_session:
        yield db_session


@pytest.fixture
def redis_settings():
    redis_settings = RedisSettings(
        redis_url=os.environ.get("TEST_REDIS_URL", DEFAULT_REDIS_URL),
        redis_key_prefix=f"asfound_test_{uuid4().hex}:",
    )
    yield redis_settings
    delete_redis_keys(redis_settings)


@pytest.fixture(scope="session")
def shared_smtp_server():
    with SmtpServer() as smtp_server:
        yield smtp_server


@pytest.fixture
def smtp_server(shared_smtp_server):
    shared_smtp_server.reset_state()
    return shared_smtp_server


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections: it is bound, and nothing listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def storage(tmp_path):
    return DirectoryStorage(tmp_path / "storage")


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture
def transaction_verifier():
    return FakeTransactionVerifier()


@pytest.fixture
def services(
    session_factory, storage, smtp_server, transaction_verifier, task_queue, redis_settings
):
    return ServerServices(
        session_factory=session_factory,
        storage=storage,
        mailer=SmtpMailer(smtp_server.settings),
        bounce_mailbox=EmptyBounceMailbox(),
        transaction_verifier=transaction_verifier,
        task_queue=task_queue,
        event_publisher=RedisEventPublisher(redis_settings),
    )


@pytest.fixture
def run_pending_tasks(task_queue, services):
    return partial(task_queue.run_pending_tasks, services)


@pytest.fixture
def app(services, storage):
    app = create_app(services)
    app.include_router(storage.create_router())
    return app


@pytest.fixture
def anonymous_http_client(app):
    return TestClient(app)


@pytest.fixture
def create_account(app, db_session):
    """`create_account(email)` signs up a user who acts in their own workspace."""
    return partial(create_signed_in_account, app, db_session)


@pytest.fixture
def create_member(app, db_session):
    """`create_member(workspace, email)` signs up a user who acts as a member of `workspace`."""
    return partial(create_signed_in_member, app, db_session)


@pytest.fixture
def account(create_account):
    return create_account("marc@example.com")


@pytest.fixture
def http_client(account):
    return account.http_client


@pytest.fixture
def request_code(anonymous_http_client, run_pending_tasks, smtp_server):
    """`request_code(email)` returns the sign-in code that the server mailed."""

    def request_and_read_code(email):
        anonymous_http_client.post("/auth/code", json={"email": email}).raise_for_status()
        run_pending_tasks()
        return extract_code(smtp_server.messages[-1])

    return request_and_read_code


@pytest.fixture
def verify_credentials(anonymous_http_client):
    return lambda **credentials: anonymous_http_client.post("/auth/verify", json=credentials)
