from dataclasses import dataclass
from io import BytesIO

import pypdfium2

PREVIEW_WIDTH_PIXELS = 1000
PREVIEW_JPEG_QUALITY = 80
# Above the page count of a 400-photo comparison, unless its notes are also at their limit.
MAX_PREVIEW_PAGES = 80


@dataclass(frozen=True)
class PdfPreview:
    page_count: int
    pages: list[bytes]


def render_preview_pages(pdf_bytes: bytes) -> PdfPreview:
    """Return the first MAX_PREVIEW_PAGES pages as JPEG, and the count of all pages."""
    with pypdfium2.PdfDocument(pdf_bytes) as pdf:
        page_count = len(pdf)
        pages = [_render_page(pdf[index]) for index in range(min(page_count, MAX_PREVIEW_PAGES))]
    return PdfPreview(page_count=page_count, pages=pages)


def _render_page(page: pypdfium2.PdfPage) -> bytes:
    image = page.render(scale=PREVIEW_WIDTH_PIXELS / page.get_width()).to_pil()
    output = BytesIO()
    image.save(output, "JPEG", quality=PREVIEW_JPEG_QUALITY)
    return output.getvalue()
