from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated
from uuid import UUID

from pydantic import Field

from asfound.errors import ValidationFailedError
from asfound.limits import MAX_REPORTS_PER_PAGE, MAX_SUBJECT_LENGTH
from asfound.models.report_enums import ReportStatus, ReportType
from asfound.reports.submission_schemas import DeviceTime
from asfound.schemas import ApiModel


class ReportPageQuery(ApiModel):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_REPORTS_PER_PAGE)] = 20
    type: ReportType | None = None
    status: ReportStatus | None = None
    author_id: UUID | None = None
    client_id: UUID | None = None
    search: Annotated[str, Field(max_length=MAX_SUBJECT_LENGTH)] = ""


class PageCursor(ApiModel):
    """The sort key of the last report of a page."""

    signed_at: DeviceTime
    id: UUID


def encode_cursor(cursor: PageCursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> PageCursor:
    try:
        return PageCursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise ValidationFailedError("cursor is not the nextCursor of a page") from error
