"""HTTP handling shared by both stores. Error messages omit URLs, which contain purchase tokens."""

from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from asfound.integrations.transaction_verifier import StoreRequestError


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


PayloadT = TypeVar("PayloadT", bound=StorePayload)


def send_store_request(http_client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return http_client.send(request)
    except httpx.HTTPError as error:
        raise StoreRequestError(f"{type(error).__name__} from host={request.url.host}") from error


def parse_payload(json_bytes: bytes, payload_type: type[PayloadT]) -> PayloadT:
    try:
        return payload_type.model_validate_json(json_bytes)
    except ValidationError as error:
        raise StoreRequestError(f"payload is not a valid {payload_type.__name__}") from error


def parse_response(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    require_success(response)
    return parse_payload(response.content, payload_type)


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreRequestError(f"status_code={response.status_code} from host={response.url.host}")
