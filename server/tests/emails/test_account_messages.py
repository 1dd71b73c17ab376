import pytest

from asfound.emails.invitation import build_invitation_message
from asfound.emails.sign_in_code import build_sign_in_code_message
from asfound.schemas import Language
from tests.emails.parsing import get_html, get_text, reparse_message


def build_code_message(language=Language.EN):
    return reparse_message(
        build_sign_in_code_message(recipient="marc@example.com", code="048291", language=language)
    )


def build_invitation(workspace_name="Alpes Mobilité", language=Language.EN):
    return reparse_message(
        build_invitation_message(
            recipient="karim@example.com",
            workspace_name=workspace_name,
            inviter_name="Claire",
            language=language,
        )
    )


@pytest.mark.parametrize("language", Language)
def test_sign_in_code_is_in_subject_and_both_parts(language):
    message = build_code_message(language)

    assert message["Subject"].startswith("048291")
    assert "048291" in get_text(message)
    assert "048291" in get_html(message)


def test_sign_in_message_states_code_lifetime():
    assert "expires in 10 minutes" in get_text(build_code_message())


def test_html_refers_to_no_remote_resource():
    assert "//" not in get_html(build_code_message())


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.EN, "Claire invites you to join Alpes Mobilité on Asfound"),
        (Language.FR, "Claire vous invite à rejoindre Alpes Mobilité sur Asfound"),
    ],
)
def test_invitation_subject_names_inviter_and_workspace(language, expected_subject):
    assert build_invitation(language=language)["Subject"] == expected_subject


def test_invitation_names_address_to_sign_in_with():
    assert "Sign in with karim@example.com." in get_text(build_invitation())


def test_invitation_to_unnamed_workspace_refers_to_the_team():
    assert build_invitation("")["Subject"] == "Claire invites you to join the team on Asfound"
