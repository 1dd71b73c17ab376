import re
from enum import StrEnum, auto
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

from asfound.errors import ErrorCode
from asfound.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH

LONE_SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Language(StrEnum):
    EN = auto()
    FR = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, object]


def use_default_for_null(value: object) -> object:
    if value is None:
        raise PydanticUseDefault
    return value


def replace_lone_surrogates(value: object) -> object:
    """JSON can carry half of a surrogate pair, which UTF-8 cannot encode."""
    return LONE_SURROGATE_PATTERN.sub("\ufffd", value) if isinstance(value, str) else value


def normalize_email(email: str) -> str:
    """Return the canonical form of `email`. Raises ValueError if its syntax is invalid."""
    # Python's email package would decode it in a header, into another address or a line break.
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return validate_email(email.strip().lower(), check_deliverability=False).normalized


NULL_AS_DEFAULT = BeforeValidator(use_default_for_null)

TrimmedText = Annotated[
    str, StringConstraints(strip_whitespace=True), BeforeValidator(replace_lone_surrogates)
]
RequiredText = Annotated[TrimmedText, Field(min_length=1)]
Name = Annotated[RequiredText, Field(max_length=MAX_NAME_LENGTH)]
EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]
