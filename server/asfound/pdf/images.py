"""Chooses the renditions that a PDF embeds, and loads them."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from asfound.media.renditions import RenditionSize, encode_jpeg
from asfound.pdf.document import ReportDocument, StoredRendition

ImageLoader = Callable[[str], bytes]

# The size of boto3's default connection pool.
MAX_CONCURRENT_LOADS = 10


class UnreadableImageError(Exception):
    """A stored image is corrupt or truncated, so the PDF would be incomplete."""


@dataclass(frozen=True, kw_only=True)
class PhotoSelection:
    """`earlier_photo_limit` is per zone of the linked report; None keeps every photo."""

    rendition_size: RenditionSize
    earlier_photo_limit: int | None
    renditions: list[StoredRendition]

    @property
    def byte_size(self) -> int:
        return sum(rendition.byte_size for rendition in self.renditions)


def select_photos(document: ReportDocument, *, max_bytes: int) -> PhotoSelection:
    """Return the largest renditions within `max_bytes`, or else one earlier photo per zone."""
    for rendition_size in RenditionSize:
        selection = _build_selection(document, rendition_size, earlier_photo_limit=None)
        if selection.byte_size <= max_bytes:
            return selection
    return _build_selection(document, RenditionSize.SMALL, earlier_photo_limit=1)


def load_photos(
    selection: PhotoSelection, load_image: ImageLoader, *, max_bytes: int
) -> dict[str, bytes]:
    """Return JPEG bytes by key, encoded again only if the selection exceeds `max_bytes`."""
    size_ratio = max_bytes / max(1, selection.byte_size)

    def load_photo(rendition: StoredRendition) -> tuple[str, bytes]:
        jpeg_bytes = load_image(rendition.key)
        # WeasyPrint embeds JPEG data without decoding it, so it does not detect truncation.
        if len(jpeg_bytes) != rendition.byte_size:
            raise UnreadableImageError(
                f"image key={rendition.key} has {len(jpeg_bytes)} bytes, "
                f"expected {rendition.byte_size}"
            )
        if size_ratio < 1:
            image = Image.open(BytesIO(jpeg_bytes))
            jpeg_bytes = encode_jpeg(image, max_bytes=int(rendition.byte_size * size_ratio))
        return rendition.key, jpeg_bytes

    with ThreadPoolExecutor(MAX_CONCURRENT_LOADS) as executor:
        return dict(executor.map(load_photo, selection.renditions))


def _build_selection(
    document: ReportDocument, rendition_size: RenditionSize, *, earlier_photo_limit: int | None
) -> PhotoSelection:
    photos = [photo for zone in document.zones for photo in zone.photos]
    if document.linked_report:
        for zone in document.linked_report.zones:
            photos += zone.photos[:earlier_photo_limit]
    return PhotoSelection(
        rendition_size=rendition_size,
        earlier_photo_limit=earlier_photo_limit,
        renditions=[photo.renditions[rendition_size] for photo in photos],
    )
