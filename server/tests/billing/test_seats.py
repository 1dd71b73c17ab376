from datetime import timedelta

import pytest

from asfound.billing.errors import InsufficientCreditsError
from tests.billing.mock_stores import PERIOD_END
from tests.support.plans import get_plan_status, redeem_purchase


@pytest.fixture
def six_members(account, create_member, clock):
    """Members of the account's workspace, most senior first."""
    members = []
    for index in range(6):
        clock.shift(timedelta(minutes=1))
        members.append(create_member(account.workspace, f"member{index}@example.com"))
    return members


def test_team_product_sets_seat_limit(account, app_store):
    status = redeem_purchase(account, app_store.set_subscription("team_12"))

    assert (status["plan"], status["seatLimit"]) == ("team", 12)


def test_seats_go_to_owner_and_then_by_seniority(account, app_store, six_members):
    redeem_purchase(account, app_store.set_subscription("team_5"))

    unlimited_flags = [get_plan_status(user)["isUnlimited"] for user in [account, *six_members]]

    assert unlimited_flags == [True, True, True, True, True, False, False]


def test_newest_member_has_seat_after_becoming_owner(account, app_store, six_members):
    redeem_purchase(account, app_store.set_subscription("team_5"))
    membership_id = account.http_client.get("/team").json()["members"][-1]["id"]

    account.http_client.post(f"/members/{membership_id}/transfer")

    assert get_plan_status(six_members[-1])["hasSeat"]


def test_member_without_seat_consumes_held_credit(account, app_store, six_members, charge_reports):
    redeem_purchase(account, app_store.set_subscription("team_5"))

    charge_reports(six_members[-1])

    assert get_plan_status(account)["discoveryCreditCount"] == 0


@pytest.mark.parametrize("product_id", ["essential", "pro"])
def test_one_seat_plan_does_not_cover_member(
    account, app_store, six_members, charge_reports, product_id
):
    charge_reports(account)
    redeem_purchase(account, app_store.set_subscription(product_id))

    with pytest.raises(InsufficientCreditsError):
        charge_reports(six_members[0])


def test_remaining_count_excludes_allowance_for_member_without_seat(
    account, app_store, six_members
):
    redeem_purchase(account, app_store.set_subscription("essential"))

    assert get_plan_status(six_members[0])["remainingCreditCount"] == 1


def test_expired_team_covers_late_report_of_member(
    account, app_store, six_members, clock, charge_reports
):
    redeem_purchase(account, app_store.set_subscription("team_5", will_renew=False))
    clock.move_to(PERIOD_END + timedelta(days=1))

    charge_reports(six_members[0], signed_at=PERIOD_END - timedelta(minutes=1))

    assert get_plan_status(account)["discoveryCreditCount"] == 1
