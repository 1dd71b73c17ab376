import pytest

from dev.plans import grant_product


@pytest.fixture
def set_product(account, db_session):
    def set_workspace_product(product_id):
        grant_product(db_session, account.workspace.id, product_id)
        db_session.commit()

    return set_workspace_product


@pytest.fixture
def manager(account, set_product):
    """The owner of a workspace on Team with 5 seats."""
    account.user.display_name = "Marc Petit"
    account.workspace.name = "Rhône Location"
    set_product("team_5")
    return account


@pytest.fixture
def member(manager, create_member):
    return create_member(manager.workspace, "lea@example.com")


@pytest.fixture
def create_members(manager, create_member):
    def create_team_members(member_count):
        for index in range(member_count):
            create_member(manager.workspace, f"member{index}@example.com")

    return create_team_members
