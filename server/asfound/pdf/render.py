"""Report data in, PDF bytes out. Only the worker imports this module, as it loads WeasyPrint."""

import gc
import os
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from weasyprint import CSS, HTML
from weasyprint.text.fonts import FontConfiguration

from asfound.pdf.document import ReportDocument
from asfound.pdf.images import ImageLoader, UnreadableImageError, load_photos, select_photos
from asfound.pdf.template import TEMPLATE_DIRECTORY, render_report_html
from asfound.pdf.url_fetcher import PACKAGE_DIRECTORY, ReportUrlFetcher

PDF_VARIANT = "pdf/a-3b"
# Base64 adds 37%, which keeps the message within MAX_REPORT_EMAIL_BYTES.
MAX_PDF_BYTES = 7_000_000
# Covers the fonts, text, logo and vector drawings of an ordinary report.
RESERVED_BYTES = 200_000
RENDER_GC_THRESHOLD = 50_000


def render_report_pdf(document: ReportDocument, load_image: ImageLoader) -> bytes:
    """Return a PDF within MAX_PDF_BYTES. `load_image` is called from several threads.

    Raises UnreadableImageError, or the error of `load_image`, rather than omit an image.
    """
    max_photo_bytes = MAX_PDF_BYTES - RESERVED_BYTES
    pdf_bytes, photo_byte_count = _render_pdf(document, load_image, max_photo_bytes)
    if len(pdf_bytes) > MAX_PDF_BYTES:
        # Frees the first layout, which has reference cycles.
        gc.collect()
        # The first render measured everything but the photos, so the second one fits.
        max_photo_bytes -= len(pdf_bytes) - photo_byte_count
        pdf_bytes, _ = _render_pdf(document, load_image, max_photo_bytes)
    return pdf_bytes


@cache
def load_stylesheet() -> tuple[CSS, FontConfiguration]:
    # Under the host's Fontconfig rules, an installed color emoji font replaces the bundled fonts
    # for emoji and even digits, and WeasyPrint draws its glyphs blank.
    os.environ["FONTCONFIG_FILE"] = str(PACKAGE_DIRECTORY / "fonts" / "fonts.conf")
    font_config = FontConfiguration()
    stylesheet = CSS(
        string=(TEMPLATE_DIRECTORY / "report.css").read_text(encoding="utf-8"),
        url_fetcher=ReportUrlFetcher({}),
        font_config=font_config,
    )
    return stylesheet, font_config


@contextmanager
def _raise_gc_threshold() -> Iterator[None]:
    """Layout boxes live until the end of a render; rescanning them takes a tenth of its time."""
    previous_thresholds = gc.get_threshold()
    gc.set_threshold(RENDER_GC_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*previous_thresholds)


@_raise_gc_threshold()
def _render_pdf(
    document: ReportDocument, load_image: ImageLoader, max_photo_bytes: int
) -> tuple[bytes, int]:
    """Return the PDF and the number of bytes that its photos take."""
    selection = select_photos(document, max_bytes=max_photo_bytes)
    photos = load_photos(selection, load_image, max_bytes=max_photo_bytes)
    logos = {document.logo_key: load_image(document.logo_key)} if document.logo_key else {}
    images = photos | logos

    stylesheet, font_config = load_stylesheet()
    html = HTML(
        string=render_report_html(document, selection), url_fetcher=ReportUrlFetcher(images)
    )
    # Any image option would make WeasyPrint decode and encode each JPEG again.
    pdf_bytes: bytes = html.write_pdf(
        stylesheets=[stylesheet],
        font_config=font_config,
        pdf_variant=PDF_VARIANT,
        finisher=lambda _, pdf: _check_image_count(pdf.objects, expected_count=len(images)),
    )
    return pdf_bytes, sum(len(jpeg_bytes) for jpeg_bytes in photos.values())


def _check_image_count(pdf_objects: list[object], *, expected_count: int) -> None:
    """WeasyPrint only logs an image that it cannot read. A logo's alpha mask is not counted."""
    stream_dictionaries = (getattr(pdf_object, "extra", {}) for pdf_object in pdf_objects)
    image_count = sum(
        dictionary.get("Subtype") == "/Image" and dictionary["ColorSpace"] == "/DeviceRGB"
        for dictionary in stream_dictionaries
    )
    if image_count != expected_count:
        raise UnreadableImageError(f"PDF has image_count {image_count}, expected {expected_count}")
