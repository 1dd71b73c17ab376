from datetime import timedelta

import pytest

from asfound.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error

PASSWORD = "correct horse battery"


def set_password(account, password):
    return account.http_client.put("/account/password", json={"password": password})


def verify_password(account, password):
    credentials = {"email": account.user.email, "password": password}
    return account.http_client.post("/auth/verify", json=credentials)


def verify_passwords(account, passwords):
    responses = run_concurrently(lambda password: verify_password(account, password), passwords)
    return sorted(response.status_code for response in responses)


@pytest.mark.parametrize("password", ["x" * 8, "🔑" * 128, "with\x00null byte"])
def test_password_signs_in_once_it_is_set(account, password):
    set_password(account, password)

    assert verify_password(account, password).status_code == 200


def test_wrong_password_returns_400(account):
    set_password(account, PASSWORD)

    assert get_error(verify_password(account, "wrong")) == (400, "invalid_credentials")


def test_account_without_a_password_rejects_the_empty_one(account):
    assert get_error(verify_password(account, "")) == (400, "invalid_credentials")


def test_unknown_address_gets_the_response_of_a_wrong_password(account, verify_credentials):
    set_password(account, PASSWORD)

    response = verify_credentials(email="unknown@example.com", password="wrong")

    assert response.json() == verify_password(account, "wrong").json()


def test_bytes_past_the_72nd_are_significant(account):
    set_password(account, "x" * 72 + "first")

    assert verify_password(account, "x" * 72 + "second").status_code == 400


def test_composed_and_decomposed_accents_are_one_password(account):
    set_password(account, "cl\u00e9 du garage")

    assert verify_password(account, "cle\u0301 du garage").status_code == 200


@pytest.mark.parametrize("password", ["x" * 7, "x" * 129])
def test_password_of_invalid_length_returns_422_without_echoing_it(account, password):
    response = set_password(account, password)

    assert get_error(response) == (422, "validation_failed")
    assert password not in response.text


def test_concurrent_failures_cannot_pass_the_limit(account):
    assert verify_passwords(account, ["wrong"] * 14) == [400] * 10 + [429] * 4


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_ten_failures_block_the_password_for_fifteen_minutes(
    account, time_machine, elapsed_minutes, expected_status
):
    set_password(account, PASSWORD)
    verify_passwords(account, ["wrong"] * 10)
    time_machine.move_to(get_current_time() + timedelta(minutes=elapsed_minutes))

    assert verify_password(account, PASSWORD).status_code == expected_status


def test_successful_attempts_do_not_count(account):
    set_password(account, PASSWORD)

    assert verify_passwords(account, [PASSWORD] * 11) == [200] * 11


def test_code_signs_in_while_the_password_is_blocked(account, request_code, verify_credentials):
    verify_passwords(account, ["wrong"] * 10)

    response = verify_credentials(email=account.user.email, code=request_code(account.user.email))

    assert response.status_code == 200


def test_password_change_ends_the_session_of_another_phone(account, create_account):
    second_session = create_account(account.user.email)
    set_password(account, PASSWORD)

    set_password(account, "another password")

    assert second_session.http_client.get("/account").status_code == 401


def test_password_change_keeps_the_current_session(account):
    set_password(account, PASSWORD)

    set_password(account, "another password")

    assert account.http_client.get("/account").status_code == 200


def test_first_password_keeps_the_session_of_another_phone(account, create_account):
    second_session = create_account(account.user.email)

    set_password(account, PASSWORD)

    assert second_session.http_client.get("/account").status_code == 200
