"""No route gives one workspace's data to another. A new route needs a case in cases.py."""

import re

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import iter_route_contexts

from asfound.api import create_base_app
from tests.isolation.cases import (
    CASES,
    PUBLIC_ROUTES,
    WEBSOCKET_ROUTES,
    WORKSPACE_CASES,
    send_case_request,
)
from tests.support.database import dump_rows


def send_outsider_requests(create_outsider, ids):
    return {route: send_case_request(create_outsider().http_client, route, ids) for route in CASES}


def get_error_codes(http_client, routes, ids, **options):
    return {
        route: send_case_request(http_client, route, ids, **options).json()["code"]
        for route in routes
    }


def test_every_route_has_a_case():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_base_app().routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes == PUBLIC_ROUTES | WEBSOCKET_ROUTES | set(CASES)


def test_every_private_route_requires_a_token(anonymous_http_client, ids):
    headers = {"X-Workspace-Id": ids["workspace_id"]}

    error_codes = get_error_codes(anonymous_http_client, CASES, ids, headers=headers)

    assert error_codes == dict.fromkeys(CASES, "unauthorized")


def test_outsider_cannot_act_in_the_workspace(create_outsider, ids):
    http_client = create_outsider().http_client
    headers = {"X-Workspace-Id": ids["workspace_id"]}

    error_codes = get_error_codes(http_client, WORKSPACE_CASES, ids, headers=headers)

    assert error_codes == dict.fromkeys(WORKSPACE_CASES, "workspace_not_found")


def test_removed_member_cannot_act_in_the_workspace(http_client, member, ids):
    http_client.delete(f"/members/{ids['membership_id']}")

    error_codes = get_error_codes(member.http_client, WORKSPACE_CASES, ids)

    assert error_codes == dict.fromkeys(WORKSPACE_CASES, "workspace_not_found")


def test_ids_of_another_workspace_are_refused(create_outsider, ids):
    responses = send_outsider_requests(create_outsider, ids)

    statuses = {route: response.status_code for route, response in responses.items()}
    assert statuses == {route: case.expected_status for route, case in CASES.items()}


def test_same_ids_are_found_for_the_owner(http_client, ids):
    statuses = {
        route: send_case_request(http_client, route, ids).status_code for route in WORKSPACE_CASES
    }

    assert [route for route, status in statuses.items() if status in (404, 422)] == []


def test_no_response_holds_data_of_another_workspace(create_outsider, ids):
    private_pattern = re.compile(
        "private|{workspace_id}|{report_id}|{key}|{invitation_id}|{membership_id}".format(**ids)
    )

    responses = send_outsider_requests(create_outsider, ids)

    # An error message may repeat an id from the request's own path.
    leaks = [
        (route, text)
        for route, response in responses.items()
        for text in private_pattern.findall(response.text)
        if text not in response.url.path
    ]
    assert leaks == []


def test_no_request_changes_data_of_another_workspace(create_outsider, ids, db_session, storage):
    rows, keys = dump_rows(db_session), set(storage.list_keys())

    send_outsider_requests(create_outsider, ids)

    assert rows <= dump_rows(db_session)
    assert keys <= set(storage.list_keys())


@pytest.mark.usefixtures("ids")
def test_outsider_gets_no_link_to_any_stored_file(create_outsider, storage, run_pending_tasks):
    run_pending_tasks()
    http_client = create_outsider().http_client

    statuses = {http_client.get(f"/media/{key}/link").status_code for key in storage.list_keys()}

    assert statuses == {404}


def test_outsider_cannot_subscribe_to_the_workspace(account, create_outsider):
    outsider = create_outsider()

    with outsider.http_client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": outsider.token, "workspaceId": str(account.workspace.id)})

        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()
