"""One case per route: a request that names another workspace's resources wherever it can."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.support.reports import (
    build_client,
    build_submission,
    create_id,
    encode_image,
)


@dataclass(frozen=True)
class RouteCase:
    """`expected_status` is what a user gets who acts in a workspace of their own."""

    expected_status: int
    build_options: Callable = lambda ids: {}


PUBLIC_ROUTES = {"GET /health", "POST /auth/code", "POST /auth/verify"}
WEBSOCKET_ROUTES = {"WEBSOCKET /events"}

# Routes that take no X-Workspace-Id.
USER_CASES = {
    "POST /auth/signout": RouteCase(204),
    "GET /account": RouteCase(200),
    "PATCH /account": RouteCase(200, lambda ids: {"json": {"displayName": "Changed"}}),
    "PUT /account/password": RouteCase(204, lambda ids: {"json": {"password": "new password"}}),
    "DELETE /account": RouteCase(204),
    "POST /photos": RouteCase(
        200, lambda ids: {"data": {"id": ids["photo_id"]}, "files": {"file": encode_image()}}
    ),
    "POST /invitations/{invitation_id}/accept": RouteCase(404),
    "POST /invitations/{invitation_id}/decline": RouteCase(404),
}

WORKSPACE_CASES = {
    "GET /workspace": RouteCase(200),
    "PATCH /workspace": RouteCase(200, lambda ids: {"json": {"name": "Changed"}}),
    "PUT /workspace/logo": RouteCase(200, lambda ids: {"files": {"file": encode_image()}}),
    "DELETE /workspace/logo": RouteCase(204),
    "GET /clients": RouteCase(200),
    "POST /clients": RouteCase(201, lambda ids: {"json": build_client(id=ids["client_id"])}),
    "PUT /clients/{client_id}": RouteCase(404, lambda ids: {"json": build_client()}),
    "DELETE /clients/{client_id}": RouteCase(404),
    "GET /reports": RouteCase(200, lambda ids: {"params": {"clientId": ids["client_id"]}}),
    "GET /report-authors": RouteCase(200),
    "PUT /reports/{report_id}": RouteCase(404, lambda ids: {"json": build_submission()}),
    "GET /reports/{report_id}": RouteCase(404),
    "POST /reports/{report_id}/send": RouteCase(
        404, lambda ids: {"json": {"idempotencyKey": create_id()}}
    ),
    "GET /reports/{report_id}/deliveries": RouteCase(404),
    "GET /media/{key}/link": RouteCase(404),
    "GET /plan": RouteCase(200),
    "POST /entitlements": RouteCase(409, lambda ids: {"json": ids["purchase"]}),
    "GET /team": RouteCase(200),
    "POST /invitations": RouteCase(201, lambda ids: {"json": {"email": "invitee@example.com"}}),
    "DELETE /invitations/{invitation_id}": RouteCase(404),
    "POST /members/{membership_id}/transfer": RouteCase(404),
    "DELETE /members/{membership_id}": RouteCase(404),
}

CASES = USER_CASES | WORKSPACE_CASES


def send_case_request(http_client, route, ids, **options):
    method, path_template = route.split()
    path = path_template.format(**ids)
    return http_client.request(method, path, **CASES[route].build_options(ids), **options)
