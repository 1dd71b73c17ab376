from dataclasses import replace

import pytest
from PIL import Image

from asfound.media.renditions import RenditionSize
from asfound.models.report_enums import CaptureSource
from asfound.pdf.document import Point, StoredRendition
from asfound.pdf.images import UnreadableImageError
from asfound.pdf.render import MAX_PDF_BYTES, render_report_pdf
from tests.support.documents import (
    build_document,
    build_photo,
    build_zone,
    encode_image,
    load_image,
)
from tests.support.pdf import RenderedPdf


def render_photos(*photos):
    return RenderedPdf(build_document(build_zone(photos=photos)))


def count_rows(pdf):
    return len({round(image.get_bounds()[1]) for image in pdf.images})


def test_caption_has_number_and_local_time():
    assert "Photo 1.2 · Taken 9 Jan 2027, 09:32" in render_photos(build_photo(), build_photo()).text


def test_library_photo_is_labelled_as_imported():
    pdf = render_photos(build_photo(capture_source=CaptureSource.LIBRARY))

    assert "Photo 1.1 · Imported · 9 Jan 2027, 09:32" in pdf.text


@pytest.mark.parametrize("size", [(1280, 960), (960, 1280), (2000, 200), (200, 2000)])
def test_keeps_aspect_ratio(size):
    pdf = render_photos(build_photo(encode_image(Image.new("RGB", size))))

    left, bottom, right, top = pdf.images[0].get_bounds()
    assert (right - left) / (top - bottom) == pytest.approx(size[0] / size[1], rel=0.01)


def test_embeds_large_rendition_unchanged():
    photo = build_photo()

    assert load_image(photo.renditions[RenditionSize.LARGE].key) in render_photos(photo).content


def test_prints_large_renditions_two_per_row():
    assert count_rows(render_photos(build_photo(), build_photo(), build_photo())) == 2


def test_prints_smaller_renditions_three_per_row_when_large_ones_exceed_limit():
    photo = build_photo()
    oversized = {RenditionSize.LARGE: StoredRendition(key="large", byte_size=MAX_PDF_BYTES)}

    pdf = render_photos(replace(photo, renditions=photo.renditions | oversized), photo, photo)

    assert [image.get_px_size() for image in pdf.images] == [(512, 384)] * 3
    assert count_rows(pdf) == 1


@pytest.mark.parametrize("size", [(1280, 960), (960, 1280)])
def test_draws_marker_ring_around_its_center(size):
    black_jpeg = encode_image(Image.new("RGB", size))
    pdf = render_photos(build_photo(black_jpeg, damage_markers=(Point(0.25, 0.75),)))
    page_width, page_height = pdf.pages[0].get_size()
    left, bottom, right, top = pdf.images[0].get_bounds()

    crop = (left, bottom, page_width - right, page_height - top)
    photo = pdf.pages[0].render(scale=4, crop=crop).to_pil().convert("RGB")

    ring_edge = (0.25 * photo.width + 0.06 * max(photo.size), 0.75 * photo.height)
    assert photo.getpixel(ring_edge) == (0xE0, 0x1E, 0x1E)


def test_raises_for_corrupt_photo():
    document = build_document(build_zone(photos=(build_photo(),)))

    with pytest.raises(UnreadableImageError, match="image_count 0, expected 1"):
        render_report_pdf(document, lambda key: bytes(len(load_image(key))))


def test_raises_for_truncated_photo():
    document = build_document(build_zone(photos=(build_photo(),)))

    with pytest.raises(UnreadableImageError, match="bytes, expected"):
        render_report_pdf(document, lambda key: load_image(key)[:-100])


def test_propagates_storage_error():
    document = build_document(build_zone(photos=(build_photo(),)))

    with pytest.raises(KeyError):
        render_report_pdf(document, {}.__getitem__)
