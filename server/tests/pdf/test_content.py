import pytest
from PIL import Image

from asfound.models.report_enums import Condition, Direction, ReportType
from asfound.pdf.naming import format_report_reference
from asfound.schemas import Language
from tests.support.documents import (
    SIGNATURE,
    build_document,
    build_fields,
    build_linked_report,
    build_zone,
    encode_image,
    store_image,
)
from tests.support.pdf import RenderedPdf


@pytest.fixture(scope="module")
def vehicle_pdf():
    return RenderedPdf(
        build_document(
            build_zone("Front", note="Stone chip", condition=Condition.WORN),
            build_zone("Rear"),
            report_fields=build_fields(("Mileage", "48,210 km"), ("Keys", "")),
            general_comment="Returned clean",
        )
    )


@pytest.mark.parametrize(
    "expected_text",
    [
        "RL Rhône Location",
        "27 quai Perrache, 69002 Lyon",
        "GH-482-KL",
        "Camille Laurent camille@example.com 06 39 98 41 27",
        "Marc Petit marc@example.com",
        "Mileage 48,210 km",
        "1. Front Worn Stone chip",
        "2. Rear Not inspected",
        "General comment Returned clean",
        "I have checked this report on GH-482-KL and agree with what it records.",
        "Paul Laurent",
        "Signed 9 January 2027, 09:41:07 (UTC+1)",
        "Received by the Asfound server on 9 January 2027, 11:02:30 (UTC+1)",
    ],
)
def test_prints_report_content(vehicle_pdf, expected_text):
    assert expected_text in vehicle_pdf.text


def test_omits_field_without_value(vehicle_pdf):
    assert "Keys" not in vehicle_pdf.text


def test_declares_pdf_a_3b(vehicle_pdf):
    metadata = vehicle_pdf.reader.xmp_metadata

    assert (metadata.pdfaid_part, metadata.pdfaid_conformance) == ("3", "B")


def test_page_size_is_a4(vehicle_pdf):
    assert vehicle_pdf.pages[0].get_size() == pytest.approx((595.3, 841.9), abs=0.1)


def test_has_bookmark_per_zone(vehicle_pdf):
    titles = [bookmark.title for bookmark in vehicle_pdf.reader.outline]

    assert titles == ["Summary", "1. Front", "2. Rear", "General comment", "Signature"]


def test_every_page_has_reference_and_page_number():
    document = build_document(*(build_zone(note="Clean") for _ in range(30)))

    page_texts = RenderedPdf(document).page_texts

    assert len(page_texts) > 2
    for page_number, page_text in enumerate(page_texts, start=1):
        assert format_report_reference(document.id) in page_text
        assert f"Page {page_number} of {len(page_texts)}" in page_text


@pytest.mark.parametrize(
    ("overrides", "expected_title"),
    [
        ({"type": ReportType.VEHICLE}, "VEHICLE CONDITION REPORT"),
        ({"type": ReportType.HOUSING, "direction": Direction.MOVE_IN}, "REPORT · MOVE-IN"),
        ({"type": ReportType.HOUSING, "direction": Direction.MOVE_OUT}, "REPORT · MOVE-OUT"),
        ({"type": ReportType.FREE, "linked_report": build_linked_report()}, "REPORT · RETURN"),
        (
            {"type": ReportType.HOUSING, "direction": Direction.MOVE_IN, "language": Language.FR},
            "ÉTAT DES LIEUX D’ENTRÉE",
        ),
    ],
)
def test_title_names_type_and_direction(overrides, expected_title):
    assert expected_title in RenderedPdf(build_document(**overrides)).text


def test_times_use_report_language_and_time_zone():
    pdf = RenderedPdf(build_document(language=Language.FR, time_zone="America/St_Johns"))

    assert "Signé le 9 janvier 2027, 05:11:07 (UTC-3:30)" in pdf.text


def test_assumes_no_condition_for_zone_with_only_a_note():
    pdf = RenderedPdf(build_document(build_zone("Documents", note="In the glovebox")))

    assert "1. Documents – In the glovebox" in pdf.text


def test_prints_author_signature():
    pdf = RenderedPdf(build_document(author_signature=SIGNATURE))

    assert "Marc Petit Report closed 9 January 2027" in pdf.text


def test_logo_replaces_initials():
    logo_key = store_image(encode_image(Image.new("RGBA", (300, 100)), "PNG"))

    pdf = RenderedPdf(build_document(logo_key=logo_key))

    assert [image.get_px_size() for image in pdf.images] == [(300, 100)]
    assert "RL " not in pdf.text


def test_letterhead_names_author_without_company_name():
    assert "MP Marc Petit" in RenderedPdf(build_document(company_name="")).text
