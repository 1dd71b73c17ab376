import pytest


@pytest.fixture
def member(account, create_member):
    """A member of the workspace that `account` manages."""
    return create_member(account.workspace, "lea@example.com")


@pytest.fixture
def other_http_client(create_account):
    """The HTTP client of a user in an unrelated workspace."""
    return create_account("other@example.com").http_client
