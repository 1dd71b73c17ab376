from textwrap import wrap

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from asfound.limits import MAX_NOTE_LENGTH
from asfound.pdf.render import MAX_PDF_BYTES, render_report_pdf
from asfound.pdf.text import MAX_PARAGRAPH_COUNT, detect_direction, split_paragraphs
from asfound.pdf.url_fetcher import ReportUrlFetcher
from tests.support.documents import (
    USER_TEXTS,
    build_document,
    build_fields,
    build_linked_report,
    build_zone,
    load_image,
)
from tests.support.pdf import RenderedPdf


def build_document_with_text(text):
    return build_document(
        build_zone(text, note=text),
        subject=text,
        company_name=text,
        company_address=text,
        client_name=text,
        signer_name=text,
        general_comment=text,
        report_fields=build_fields((text, text)),
    )


@pytest.mark.parametrize("text", USER_TEXTS.values(), ids=USER_TEXTS)
def test_user_text_is_selectable_text(text):
    pdf = RenderedPdf(build_document_with_text(text))

    assert set(text.split()) <= set(pdf.text.split())


def test_bundled_fonts_draw_every_supported_script(caplog):
    pdf = RenderedPdf(build_document_with_text(" ".join(USER_TEXTS.values())))

    fonts = pdf.reader.pages[0]["/Resources"]["/Font"].values()
    families = {font.get_object()["/BaseFont"].split("+")[1].split()[0] for font in fonts}
    assert families == {"Report", "emoji"}
    assert caplog.messages == []


def test_draws_symbols_and_spaces_without_missing_glyph_warning(caplog):
    pdf = RenderedPdf(build_document_with_text("⇒ ★ ● ① ✓"))

    assert "⇒ ★ ● ① ✓" in pdf.text
    assert caplog.messages == []


def test_every_chinese_ideograph_leaves_half_of_pdf_limit_for_photos():
    ideographs = "".join(map(chr, range(0x4E00, 0x9FA6)))
    zones = [build_zone(note=note) for note in wrap(ideographs, MAX_NOTE_LENGTH)]

    pdf_bytes = render_report_pdf(build_document(*zones), load_image)

    assert len(pdf_bytes) < MAX_PDF_BYTES / 2


@pytest.mark.parametrize("linked_report", [None, build_linked_report()], ids=["plain", "compared"])
def test_wraps_word_of_2000_characters_within_page(linked_report):
    document = build_document(build_zone(note="a" * 100 + "ß" * 1900), linked_report=linked_report)

    pages = RenderedPdf(document).pages

    assert sum(page.get_textpage().get_text_bounded().count("ß") for page in pages) == 1900


@settings(max_examples=25)
@given(st.text(min_size=1, max_size=60))
def test_renders_arbitrary_unicode(text):
    assert "Received by the Asfound server" in RenderedPdf(build_document_with_text(text)).text


def test_keeps_line_breaks_and_drops_blank_lines():
    assert split_paragraphs("Dent\r\n\n \n\nScratch\u2028Rust") == ["Dent", "Scratch", "Rust"]


def test_joins_lines_past_max_paragraph_count():
    lines = ["x"] * (MAX_PARAGRAPH_COUNT + 1)

    assert split_paragraphs("\n".join(lines)) == [" / ".join(lines)]


@pytest.mark.parametrize(
    ("text", "expected_direction"), [("12 خدش cm", "rtl"), ("Door خدش", "ltr"), ("12", "ltr")]
)
def test_direction_follows_first_strong_character(text, expected_direction):
    assert detect_direction(text) == expected_direction


def test_url_fetcher_refuses_local_file(tmp_path):
    path = tmp_path / "photo.jpg"
    path.write_bytes(b"content")

    with pytest.raises(ValueError, match="neither a bundled asset"):
        ReportUrlFetcher({}).fetch(path.as_uri())


def test_url_fetcher_refuses_image_of_another_report():
    with pytest.raises(ValueError, match="neither a bundled asset"):
        ReportUrlFetcher({"own": b"content"}).fetch("image:other")
