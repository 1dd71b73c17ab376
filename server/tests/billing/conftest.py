"""Billing tests run the real store verifiers against a local HTTP server, on a frozen clock."""

from threading import Thread
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from asfound.billing.credits import consume_credit
from asfound.clock import get_current_time
from asfound.integrations.stores.settings import StoreSettings
from asfound.integrations.stores.verifier import StoreVerifier
from asfound.workspaces.service import lock_workspace
from tests.billing.mock_stores import APP_ID, START_TIME, MockAppStore, MockPlayStore
from tests.billing.store_server import StoreServer


def export_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture(scope="session")
def app_store_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def play_store_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="session")
def shared_store_server():
    with StoreServer() as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def store_server(shared_store_server):
    shared_store_server.reset_state()
    return shared_store_server


@pytest.fixture
def store_settings(store_server, app_store_key, play_store_key):
    return StoreSettings(
        app_store_bundle_id=APP_ID,
        app_store_issuer_id="issuer-id",
        app_store_key_id="key-id",
        app_store_private_key=export_private_key(app_store_key),
        app_store_api_url=f"{store_server.url}/production",
        app_store_sandbox_api_url=f"{store_server.url}/sandbox",
        play_store_package_name=APP_ID,
        play_store_client_email="billing@example.com",
        play_store_private_key=export_private_key(play_store_key),
        play_store_api_url=store_server.url,
        play_store_token_url=f"{store_server.url}/token",
    )


@pytest.fixture
def transaction_verifier(store_settings):
    return StoreVerifier(store_settings)


@pytest.fixture
def app_store(store_server):
    return MockAppStore(store_server, "production")


@pytest.fixture
def app_store_sandbox(store_server):
    return MockAppStore(store_server, "sandbox")


@pytest.fixture
def play_store(store_server):
    return MockPlayStore(store_server)


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def charge_reports(session_factory):
    """Charge new reports of an account, as POST /reports/{id}/send does."""

    def charge_account_reports(account, report_count=1, *, signed_at=None, report_id=None):
        with session_factory.begin() as db_session:
            workspace = lock_workspace(db_session, account.workspace.id)
            for _ in range(report_count):
                consume_credit(
                    db_session,
                    workspace=workspace,
                    author_id=account.user.id,
                    report_id=report_id or uuid4(),
                    signed_at=signed_at or get_current_time(),
                    received_at=get_current_time(),
                )

    return charge_account_reports
