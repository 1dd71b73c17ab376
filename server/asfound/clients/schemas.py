from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from asfound.limits import MAX_NOTE_LENGTH, MAX_PHONE_LENGTH
from asfound.schemas import ApiModel, EmailAddress, Name, TrimmedText

EMPTY_AS_NONE = AfterValidator(lambda text: text or None)

Phone = Annotated[TrimmedText, Field(max_length=MAX_PHONE_LENGTH)]
OptionalPhone = Annotated[Phone | None, EMPTY_AS_NONE]
Note = Annotated[TrimmedText, Field(max_length=MAX_NOTE_LENGTH)]


class ClientUpdate(ApiModel):
    name: Name
    email: EmailAddress
    phone: OptionalPhone = None
    notes: Annotated[Note | None, EMPTY_AS_NONE] = None


class ClientCreate(ClientUpdate):
    id: UUID


class ClientResponse(ApiModel):
    id: UUID
    name: str
    email: str
    phone: str | None
    notes: str | None
    updated_at: datetime
    last_report_at: datetime | None
