from datetime import timedelta

import pytest

from asfound.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.errors import get_error
from tests.teams.requests import create_invitation, get_team, send_invitation


def test_invitation_is_listed_with_normalized_email(manager):
    create_invitation(manager, "  Lea@Example.COM ")

    assert [sent["email"] for sent in get_team(manager)["invitations"]] == ["lea@example.com"]


def test_invitation_email_names_workspace_and_inviter(manager, run_pending_tasks, smtp_server):
    create_invitation(manager, "lea@example.com")

    run_pending_tasks()

    [message] = smtp_server.get_messages_to("lea@example.com")
    text = message.get_body(("plain",)).get_content()
    assert "Rhône Location" in text
    assert "Marc Petit" in text


def test_bounced_email_leaves_invitation_pending(manager, run_pending_tasks, smtp_server):
    smtp_server.recipient_replies["lea@example.com"] = "550 No such user"
    create_invitation(manager, "lea@example.com")

    run_pending_tasks()

    assert len(get_team(manager)["invitations"]) == 1


def test_cancelled_invitation_sends_no_email(manager, run_pending_tasks, smtp_server):
    manager.http_client.delete(create_invitation(manager, "lea@example.com"))

    run_pending_tasks()

    assert smtp_server.messages == []


def test_invite_returns_503_when_task_queue_is_down(manager, task_queue):
    task_queue.is_available = False

    assert get_error(send_invitation(manager, "lea@example.com")) == (503, "service_unavailable")


def test_invite_can_be_repeated_after_task_queue_outage(manager, task_queue):
    task_queue.is_available = False
    send_invitation(manager, "lea@example.com")
    task_queue.is_available = True

    assert send_invitation(manager, "lea@example.com").status_code == 201


def test_invite_returns_409_at_seat_limit(manager, create_members):
    create_members(4)

    response = send_invitation(manager, "sixth@example.com")

    assert get_error(response) == (409, "seat_limit_reached")
    assert response.json()["details"] == {"seatLimit": 5}


def test_pending_invitation_holds_seat(manager, create_members):
    create_members(3)
    create_invitation(manager, "fifth@example.com")

    assert get_error(send_invitation(manager, "sixth@example.com")) == (409, "seat_limit_reached")


def test_cancelled_invitation_frees_seat(manager, create_members):
    create_members(3)
    manager.http_client.delete(create_invitation(manager, "fifth@example.com"))

    assert send_invitation(manager, "other@example.com").status_code == 201


def test_expired_invitation_can_be_sent_again(manager, create_members, time_machine):
    create_members(3)
    create_invitation(manager, "fifth@example.com")
    time_machine.move_to(get_current_time() + timedelta(days=14))

    assert send_invitation(manager, "fifth@example.com").status_code == 201


def test_added_seat_allows_sixth_user(manager, create_members, set_product):
    create_members(4)
    set_product("team_6")

    assert send_invitation(manager, "sixth@example.com").status_code == 201


def test_concurrent_invitations_stop_at_seat_limit(manager):
    emails = [f"user{index}@example.com" for index in range(10)]

    responses = run_concurrently(lambda email: send_invitation(manager, email), emails)

    assert sorted(response.status_code for response in responses) == [201] * 4 + [409] * 6


@pytest.mark.parametrize("email", ["marc@example.com", "LEA@example.com", "invited@example.com"])
def test_invite_returns_409_for_active_or_invited_email(manager, member, email):
    create_invitation(manager, "invited@example.com")

    assert get_error(send_invitation(manager, email)) == (409, "already_member")


def test_invite_returns_422_for_invalid_email(manager):
    assert get_error(send_invitation(manager, "lea@")) == (422, "validation_failed")


def test_invite_returns_409_without_team_plan(account, set_product):
    set_product("pro")

    assert get_error(send_invitation(account, "lea@example.com")) == (409, "team_plan_required")


def test_invite_returns_409_after_team_lapses(manager, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=31))

    assert get_error(send_invitation(manager, "lea@example.com")) == (409, "team_plan_required")


def test_invite_returns_429_after_50_invitations_in_one_day(manager):
    for _ in range(50):
        manager.http_client.delete(create_invitation(manager, "lea@example.com"))

    assert get_error(send_invitation(manager, "lea@example.com")) == (429, "rate_limited")
