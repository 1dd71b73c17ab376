import re


def extract_code(message):
    return re.search(r"\b\d{6}\b", message.get_body(("plain",)).get_content()).group()


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}
