from io import BytesIO

from PIL import Image
from pypdf import PdfWriter

from asfound.pdf.previews import MAX_PREVIEW_PAGES, PREVIEW_WIDTH_PIXELS, render_preview_pages


def create_blank_pdf(page_count):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(500, 700)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def test_renders_page_as_jpeg_of_preview_width():
    image = Image.open(BytesIO(render_preview_pages(create_blank_pdf(1)).pages[0]))

    assert (image.format, image.width) == ("JPEG", PREVIEW_WIDTH_PIXELS)


def test_counts_pages_past_preview_limit():
    preview = render_preview_pages(create_blank_pdf(MAX_PREVIEW_PAGES + 3))

    assert (len(preview.pages), preview.page_count) == (MAX_PREVIEW_PAGES, MAX_PREVIEW_PAGES + 3)
