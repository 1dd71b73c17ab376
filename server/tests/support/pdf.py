from io import BytesIO

import pypdfium2
from pypdf import PdfReader

from asfound.pdf.render import render_report_pdf
from tests.support.documents import load_image


class RenderedPdf:
    """A real PDF of `document`, read back. Runs of whitespace in its text are single spaces."""

    def __init__(self, document):
        self.content = render_report_pdf(document, load_image)
        self.reader = PdfReader(BytesIO(self.content))
        self.pages = list(pypdfium2.PdfDocument(self.content))
        self.page_texts = [
            " ".join(page.get_textpage().get_text_range().split()) for page in self.pages
        ]
        self.text = " ".join(self.page_texts)
        self.images = [
            image
            for page in self.pages
            for image in page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
        ]
