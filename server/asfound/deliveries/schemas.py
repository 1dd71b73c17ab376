from typing import Annotated

from pydantic import Field

from asfound.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from asfound.models.delivery import DeliveryKind, DeliveryState
from asfound.schemas import ApiModel, EmailAddress, RequiredText


class SendReportRequest(ApiModel):
    idempotency_key: Annotated[RequiredText, Field(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)]
    client_email: EmailAddress | None = None


class DeliveryResponse(ApiModel):
    email: str
    kind: DeliveryKind
    state: DeliveryState
