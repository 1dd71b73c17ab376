import pytest

from dev.demo.essential_workspace import ESSENTIAL_WORKSPACE
from dev.demo.load import DEMO_PASSWORD, DemoLoader, load_demo_data
from dev.demo.pro_workspace import PRO_WORKSPACE


@pytest.fixture
def essential_owner(services, db_session):
    DemoLoader(services, db_session).load_workspace(ESSENTIAL_WORKSPACE)
    return ESSENTIAL_WORKSPACE.owner


def test_demo_user_signs_in_with_demo_password(essential_owner, anonymous_http_client):
    credentials = {"email": essential_owner.email, "password": DEMO_PASSWORD}

    assert anonymous_http_client.post("/auth/verify", json=credentials).status_code == 200


def test_demo_workspace_is_on_its_plan(essential_owner, create_account):
    response = create_account(essential_owner.email).http_client.get("/plan")

    assert response.json()["plan"] == "essential"


def test_pro_account_has_ten_sent_reports(services, create_account):
    load_demo_data(services)

    response = create_account(PRO_WORKSPACE.owner.email).http_client.get("/reports")

    assert [report["status"] for report in response.json()["items"]] == ["sent"] * 10
