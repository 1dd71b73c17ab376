from tests.support.reports import build_client


def create_client(http_client, **overrides):
    return http_client.post("/clients", json=build_client(**overrides)).raise_for_status().json()


def list_client_values(http_client, field_name):
    return [client[field_name] for client in http_client.get("/clients").raise_for_status().json()]
