def send_invitation(manager, email, **fields):
    return manager.http_client.post("/invitations", json={"email": email, **fields})


def create_invitation(manager, email):
    """Send an invitation that must succeed. Return its path."""
    return f"/invitations/{send_invitation(manager, email).raise_for_status().json()['id']}"


def get_team(manager):
    return manager.http_client.get("/team").raise_for_status().json()


def get_account(account):
    return account.http_client.get("/account").raise_for_status().json()


def get_member_path(manager, account):
    ids_by_email = {member["email"]: member["id"] for member in get_team(manager)["members"]}
    return f"/members/{ids_by_email[account.user.email]}"
