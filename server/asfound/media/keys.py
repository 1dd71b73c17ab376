"""Storage keys, in the form `<kind>-<owner id>[-<variant>].<extension>`."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID, uuid4

from asfound.media.renditions import RenditionSize


class MediaKind(StrEnum):
    PHOTO = auto()
    REPORT = auto()
    LOGO = auto()


KEY_PATTERN = re.compile(rf"({'|'.join(MediaKind)})-([0-9a-f]{{32}})(-[0-9]+)?\.(jpg|pdf|png)")


@dataclass(frozen=True)
class MediaOwner:
    """`id` is that of a PhotoUpload for a photo, and that of a Report for a PDF or its pages."""

    kind: MediaKind
    id: UUID


def parse_media_key(key: str) -> MediaOwner | None:
    match = KEY_PATTERN.fullmatch(key)
    return MediaOwner(MediaKind(match[1]), UUID(match[2])) if match else None


def get_original_key(upload_id: UUID) -> str:
    return f"{MediaKind.PHOTO}-{upload_id.hex}.jpg"


def get_rendition_key(upload_id: UUID, size: RenditionSize) -> str:
    return f"{MediaKind.PHOTO}-{upload_id.hex}-{size.value}.jpg"


def list_upload_keys(upload_id: UUID) -> list[str]:
    rendition_keys = [get_rendition_key(upload_id, size) for size in RenditionSize]
    return [get_original_key(upload_id), *rendition_keys]


def get_pdf_key(report_id: UUID) -> str:
    return f"{MediaKind.REPORT}-{report_id.hex}.pdf"


def list_preview_keys(report_id: UUID, page_count: int) -> list[str]:
    return [f"{MediaKind.REPORT}-{report_id.hex}-{index + 1}.jpg" for index in range(page_count)]


def create_logo_key() -> str:
    return f"{MediaKind.LOGO}-{uuid4().hex}.png"
