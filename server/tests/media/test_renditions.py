import struct
from io import BytesIO
from threading import Barrier, BrokenBarrierError

import pytest
from PIL import ExifTags, Image, ImageOps, TiffTags

from asfound.media.renditions import (
    MAX_CONCURRENT_DECODES,
    MAX_RENDITION_BYTES,
    ImageTooLargeError,
    InvalidImageError,
    RenditionSize,
    create_renditions,
    normalize_logo,
)
from tests.support.concurrency import run_concurrently
from tests.support.documents import create_noise_image, encode_image

NOISE_JPEG = encode_image(create_noise_image((400, 300)))


def decode_image(image_bytes):
    return Image.open(BytesIO(image_bytes))


def decode_thumbnail(jpeg_bytes):
    return decode_image(create_renditions(jpeg_bytes).renditions[RenditionSize.SMALL])


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def encode_exif(*entries):
    """Each entry is `(tag, field_type, value_count, value_bytes)`, written without validation."""
    header = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, len(entries))
    return header + b"".join(struct.pack(">HHI4s", *entry) for entry in entries) + bytes(4)


def test_scales_long_edge_to_each_rendition_size():
    photo = create_renditions(encode_image(Image.new("RGB", (1536, 2048))))

    sizes = [decode_image(content).size for content in photo.renditions.values()]
    assert sizes == [(768, 1024), (384, 512), (240, 320)]


@pytest.mark.parametrize(("size", "expected_size"), [((40, 30), (40, 30)), ((4096, 1), (320, 1))])
def test_accepts_extreme_dimensions(size, expected_size):
    assert decode_thumbnail(encode_image(Image.new("RGB", size))).size == expected_size


@pytest.mark.parametrize("size", RenditionSize)
def test_rendition_of_noise_fits_byte_limit(size):
    photo = create_renditions(encode_image(create_noise_image((size, size)), quality=95))

    assert len(photo.renditions[size]) <= MAX_RENDITION_BYTES[size]


@pytest.mark.parametrize(("orientation", "stored_angle"), [(1, 0), (3, 180), (6, 90), (8, 270)])
def test_applies_exif_orientation(orientation, stored_angle):
    upright = Image.new("L", (320, 240))
    upright.paste(255, (0, 0, 64, 64))
    stored = upright.rotate(stored_angle, expand=True)

    thumbnail = decode_thumbnail(encode_image(stored, exif=build_exif(orientation)))

    assert (thumbnail.size, thumbnail.getpixel((8, 8))) == ((320, 240), (255, 255, 255))


def test_reports_upright_size_of_original():
    photo = create_renditions(encode_image(Image.new("RGB", (2048, 1536)), exif=build_exif(6)))

    assert (photo.width, photo.height) == (1536, 2048)


def test_applies_orientation_beside_exif_tag_of_wrong_type():
    exif = encode_exif(
        (ExifTags.Base.Orientation, TiffTags.SHORT, 1, b"\0\6"),
        (ExifTags.Base.YResolution, TiffTags.ASCII, 3, b"72"),
    )

    assert decode_thumbnail(encode_image(Image.new("RGB", (64, 48)), exif=exif)).size == (48, 64)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_ignores_unreadable_orientation():
    exif = encode_exif((ExifTags.Base.Orientation, TiffTags.SHORT, 7, b"\0\6"))

    assert decode_thumbnail(encode_image(Image.new("RGB", (64, 48)), exif=exif)).size == (64, 48)


def test_limits_concurrent_decodes(monkeypatch):
    barrier = Barrier(MAX_CONCURRENT_DECODES + 1, timeout=0.5)
    monkeypatch.setattr(Image, "open", lambda *args, **kwargs: barrier.wait())

    with pytest.raises(BrokenBarrierError):
        run_concurrently(create_renditions, [NOISE_JPEG] * barrier.parties)


def test_removes_metadata():
    jpeg_bytes = encode_image(Image.new("RGB", (64, 48)), exif=build_exif(1), comment="Home")

    assert decode_thumbnail(jpeg_bytes).info.keys().isdisjoint({"exif", "comment"})


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_converts_to_rgb(mode):
    jpeg_bytes = encode_image(Image.new("RGB", (64, 48), "white").convert(mode))

    assert decode_thumbnail(jpeg_bytes).getpixel((0, 0)) == (255, 255, 255)


def test_uses_first_picture_of_mpo():
    gain_map = Image.new("RGB", (32, 24))
    mpo_bytes = encode_image(
        Image.new("RGB", (64, 48)), "MPO", save_all=True, append_images=[gain_map]
    )

    assert decode_thumbnail(mpo_bytes).size == (64, 48)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"text",
        encode_image(Image.new("RGB", (8, 8)), "PNG"),
        NOISE_JPEG[:100],
        NOISE_JPEG[:-500],
    ],
    ids=["empty", "text", "png", "truncated_header", "truncated_data"],
)
def test_rejects_content_that_is_not_a_complete_jpeg(content):
    with pytest.raises(InvalidImageError):
        create_renditions(content)


def test_rejects_oversized_photo_from_its_header_alone():
    with pytest.raises(ImageTooLargeError):
        create_renditions(encode_image(Image.new("L", (4097, 800)))[:1000])


@pytest.mark.parametrize("orientation", range(1, 9))
def test_logo_is_upright_for_each_exif_orientation(orientation):
    png_bytes = encode_image(create_noise_image((8, 6)), "PNG", exif=build_exif(orientation))
    expected_logo = ImageOps.exif_transpose(decode_image(png_bytes)).convert("RGBA")

    assert decode_image(normalize_logo(png_bytes)).tobytes() == expected_logo.tobytes()


def test_logo_keeps_transparency():
    logo = normalize_logo(encode_image(Image.new("P", (64, 64)), "PNG", transparency=0))

    assert decode_image(logo).getchannel("A").getextrema() == (0, 0)


def test_jpeg_logo_becomes_png_within_bounds():
    logo = decode_image(normalize_logo(encode_image(Image.new("RGB", (3200, 800)))))

    assert (logo.format, logo.size) == ("PNG", (640, 160))


def test_logo_keeps_tone_of_16_bit_greyscale():
    logo = normalize_logo(encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG"))

    assert decode_image(logo).getpixel((0, 0)) == (128, 128, 128, 255)


def test_rejects_gif_logo():
    with pytest.raises(InvalidImageError):
        normalize_logo(encode_image(Image.new("P", (8, 8)), "GIF"))
