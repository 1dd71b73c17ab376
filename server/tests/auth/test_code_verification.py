from datetime import timedelta

import pytest

from asfound.clock import get_current_time
from asfound.models.auth import SignInCode
from tests.support.auth import build_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error

EMAIL = "lea@example.com"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(verify_credentials, code, guess_count):
    return run_concurrently(
        lambda wrong_code: verify_credentials(email=EMAIL, code=wrong_code).json()["code"],
        [get_wrong_code(code)] * guess_count,
    )


def test_correct_code_signs_in_to_the_existing_account(
    account, anonymous_http_client, request_code, verify_credentials
):
    code = request_code(account.user.email)

    token = verify_credentials(email=account.user.email, code=code).json()["token"]

    response = anonymous_http_client.get("/account", headers=build_auth_headers(token))
    assert response.json()["id"] == str(account.user.id)


def test_case_and_spaces_in_the_input_are_ignored(request_code, verify_credentials):
    code = request_code(EMAIL)

    response = verify_credentials(email=" LEA@example.com ", code=f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


def test_wrong_code_returns_400(request_code, verify_credentials):
    response = verify_credentials(email=EMAIL, code=get_wrong_code(request_code(EMAIL)))

    assert get_error(response) == (400, "invalid_code")


def test_code_works_once(request_code, verify_credentials):
    code = request_code(EMAIL)

    responses = run_concurrently(lambda _: verify_credentials(email=EMAIL, code=code), range(6))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


def test_code_expires_after_ten_minutes(request_code, verify_credentials, time_machine):
    code = request_code(EMAIL)
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert get_error(verify_credentials(email=EMAIL, code=code)) == (400, "code_expired")


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_guesses(
    request_code, verify_credentials, wrong_guess_count, expected_status
):
    code = request_code(EMAIL)
    submit_wrong_codes(verify_credentials, code, wrong_guess_count)

    assert verify_credentials(email=EMAIL, code=code).status_code == expected_status


def test_concurrent_guesses_cannot_pass_the_limit(request_code, verify_credentials):
    error_codes = submit_wrong_codes(verify_credentials, request_code(EMAIL), guess_count=12)

    assert sorted(error_codes) == ["code_expired"] * 7 + ["invalid_code"] * 5


def test_new_request_invalidates_the_earlier_code(
    anonymous_http_client, request_code, verify_credentials
):
    earlier_code = request_code(EMAIL)

    anonymous_http_client.post("/auth/code", json={"email": EMAIL})

    assert get_error(verify_credentials(email=EMAIL, code=earlier_code)) == (400, "invalid_code")


def test_new_code_resets_the_guess_count(request_code, verify_credentials):
    submit_wrong_codes(verify_credentials, request_code(EMAIL), guess_count=5)

    assert verify_credentials(email=EMAIL, code=request_code(EMAIL)).status_code == 200


def test_code_of_an_accented_address_fails_for_the_unaccented_one(request_code, verify_credentials):
    code = request_code("léa@example.com")

    assert verify_credentials(email=EMAIL, code=code).status_code == 400


def test_code_is_stored_as_a_bcrypt_hash(request_code, db_session):
    request_code(EMAIL)

    assert db_session.get_one(SignInCode, EMAIL).code_hash.startswith("$bcrypt-sha256$")


def test_body_without_code_or_password_returns_422(verify_credentials):
    assert get_error(verify_credentials(email=EMAIL)) == (422, "validation_failed")
