from typing import Annotated

from pydantic import AfterValidator, Field

from asfound.limits import MAX_PASSWORD_LENGTH
from asfound.schemas import NULL_AS_DEFAULT, ApiModel, EmailAddress, Language

MAX_TYPED_CODE_LENGTH = 32


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


class CodeRequest(ApiModel):
    email: EmailAddress
    language: Annotated[Language, NULL_AS_DEFAULT] = Language.EN


class CodeCredentials(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(remove_whitespace)]


class PasswordCredentials(ApiModel):
    email: EmailAddress
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]


class TokenResponse(ApiModel):
    token: str
