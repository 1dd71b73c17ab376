from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from asfound.limits import MAX_COMPANY_ADDRESS_LENGTH, MAX_EXTRA_ADDRESSES, MAX_NAME_LENGTH
from asfound.models.membership import Role
from asfound.schemas import ApiModel, EmailAddress, TrimmedText


def remove_duplicates(addresses: list[str]) -> list[str]:
    return list(dict.fromkeys(addresses))


ExtraAddresses = Annotated[
    list[EmailAddress], Field(max_length=MAX_EXTRA_ADDRESSES), AfterValidator(remove_duplicates)
]


class WorkspaceUpdate(ApiModel):
    """An absent or null field keeps its value."""

    name: Annotated[TrimmedText, Field(max_length=MAX_NAME_LENGTH)] | None = None
    address: Annotated[TrimmedText, Field(max_length=MAX_COMPANY_ADDRESS_LENGTH)] | None = None
    extra_addresses: ExtraAddresses | None = None


class WorkspaceResponse(ApiModel):
    id: UUID
    name: str
    address: str
    logo_key: str | None
    extra_addresses: list[str]
    role: Role
