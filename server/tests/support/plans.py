def get_plan_status(account):
    return account.http_client.get("/plan").raise_for_status().json()


def submit_purchase(account, purchase):
    return account.http_client.post("/entitlements", json=purchase)


def redeem_purchase(account, purchase):
    """Submit a purchase that must succeed. Return the resulting plan status."""
    return submit_purchase(account, purchase).raise_for_status().json()
