"""Each `line_count` moves what follows the first zone to another height on the page."""

import pytest

from tests.support.documents import build_document, build_linked_report, build_photo, build_zone
from tests.support.pdf import RenderedPdf

pytestmark = pytest.mark.parametrize("line_count", range(10, 34, 4))


def find_page_index(pdf, text):
    return max(index for index, page_text in enumerate(pdf.page_texts) if text in page_text)


@pytest.mark.parametrize("linked_report", [None, build_linked_report()], ids=["plain", "compared"])
def test_zone_heading_stays_with_first_photo(line_count, linked_report):
    document = build_document(
        build_zone("Front", note="Line\n" * line_count),
        build_zone("Rear", note="Dent", photos=(build_photo(),)),
        linked_report=linked_report,
    )

    pdf = RenderedPdf(document)

    assert find_page_index(pdf, "2. Rear") == find_page_index(pdf, "Photo 2.1")


def test_signature_block_stays_on_one_page(line_count):
    pdf = RenderedPdf(build_document(build_zone(note="Line\n" * line_count)))

    assert find_page_index(pdf, "Signature") == find_page_index(pdf, "Received by")
