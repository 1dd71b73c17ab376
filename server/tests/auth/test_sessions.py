from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import func, select

from asfound.auth.tasks import purge_expired_auth_records
from asfound.clock import get_current_time
from asfound.models.auth import AuthSession, SignInCode
from asfound.models.rate_limit import RateLimitWindow
from tests.support.errors import get_error


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic dXNlcg=="])
def test_invalid_authorization_header_returns_401(http_client, authorization):
    response = http_client.get("/account", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


def test_token_is_stored_as_a_hash(account, db_session):
    token_hash = db_session.scalar(select(AuthSession.token_hash))

    assert token_hash == sha256(account.token.encode()).hexdigest()


def test_sign_out_ends_the_session(http_client):
    http_client.post("/auth/signout")

    assert http_client.get("/account").status_code == 401


def test_sign_out_keeps_the_session_of_another_phone(account, create_account):
    second_session = create_account(account.user.email)

    account.http_client.post("/auth/signout")

    assert second_session.http_client.get("/account").status_code == 200


def test_session_expires_after_90_days_unused(http_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert http_client.get("/account").status_code == 401


def test_use_extends_the_session(http_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=89))
    http_client.get("/account")
    time_machine.shift(timedelta(days=89))

    assert http_client.get("/account").status_code == 200


@pytest.mark.parametrize("model", [AuthSession, SignInCode, RateLimitWindow])
@pytest.mark.parametrize(("elapsed_days", "is_kept"), [(0, True), (90, False)])
def test_purge_deletes_only_expired_records(
    account, request_code, services, db_session, time_machine, model, elapsed_days, is_kept
):
    request_code(account.user.email)
    time_machine.move_to(get_current_time() + timedelta(days=elapsed_days))

    purge_expired_auth_records(services)

    assert (db_session.scalar(select(func.count()).select_from(model)) > 0) == is_kept
