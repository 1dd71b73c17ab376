"""Validation and resizing of uploaded images."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import IntEnum
from io import BytesIO
from threading import BoundedSemaphore

from PIL import ExifTags, Image

from asfound.errors import ApiError, ErrorCode
from asfound.limits import MAX_PHOTO_SIDE_PIXELS


class RenditionSize(IntEnum):
    """Long edge of a rendition in pixels, in descending order."""

    LARGE = 1024
    MEDIUM = 512
    SMALL = 320


MAX_RENDITION_BYTES = {
    RenditionSize.LARGE: 200_000,
    RenditionSize.MEDIUM: 47_000,
    RenditionSize.SMALL: 14_000,
}
JPEG_QUALITIES = (70, 60, 50, 40, 30, 20, 10, 5, 1)
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
UPRIGHT_ORIENTATION = 1
# EXIF orientations that swap width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)
LOGO_BOUNDS_PX = (640, 256)
# A progressive JPEG of the largest size takes 100 MB to decode, at any scale.
MAX_CONCURRENT_DECODES = 4

decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)


class InvalidImageError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_IMAGE


class ImageTooLargeError(ApiError):
    status_code = 422
    code = ErrorCode.IMAGE_TOO_LARGE

    def __init__(self) -> None:
        super().__init__(
            f"image width or height exceeds MAX_PHOTO_SIDE_PIXELS ({MAX_PHOTO_SIDE_PIXELS})",
            limit=MAX_PHOTO_SIDE_PIXELS,
        )


@dataclass(frozen=True)
class PhotoRenditions:
    """`width` and `height` are those of the upright original."""

    width: int
    height: int
    renditions: dict[RenditionSize, bytes]


def create_renditions(jpeg_bytes: bytes) -> PhotoRenditions:
    """Return upright RGB renditions without metadata. Small photos are not enlarged."""
    # Pillow's JPEG plugin also opens MPO, the multi-picture JPEG that phone cameras write.
    with _open_image(jpeg_bytes, formats=["JPEG"]) as original:
        width, height = original.size
        orientation = _read_orientation(original)
        if orientation in TRANSPOSED_ORIENTATIONS:
            width, height = height, width
        # draft() decodes at a reduced scale only if the size has the photo's aspect ratio.
        original.draft("RGB", _scale_to_long_edge(original.size, RenditionSize.LARGE))
        image = _apply_orientation(original, orientation).convert("RGB")

    image.info.clear()
    renditions = {}
    for size in RenditionSize:
        image = image.resize(_scale_to_long_edge((width, height), size), Image.Resampling.LANCZOS)
        renditions[size] = encode_jpeg(image, max_bytes=MAX_RENDITION_BYTES[size])
    return PhotoRenditions(width=width, height=height, renditions=renditions)


def normalize_logo(image_bytes: bytes) -> bytes:
    """Return a PNG or JPEG logo as an upright PNG within LOGO_BOUNDS_PX, transparency kept."""
    with _open_image(image_bytes, formats=["PNG", "JPEG"]) as original:
        logo = _apply_orientation(original, _read_orientation(original))
        if logo.mode == "I;16":
            # convert() clips 16-bit greyscale samples instead of scaling them.
            logo = logo.point(lambda sample: sample / 257)
        logo = logo.convert("RGBA")

    logo.info.clear()
    logo.thumbnail(LOGO_BOUNDS_PX, Image.Resampling.LANCZOS)
    output = BytesIO()
    logo.save(output, "PNG", optimize=True)
    return output.getvalue()


def encode_jpeg(image: Image.Image, *, max_bytes: int) -> bytes:
    """Encode at the highest of JPEG_QUALITIES that fits `max_bytes`, or else at the lowest."""
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality, optimize=True)
        if output.tell() <= max_bytes:
            break
    return output.getvalue()


@contextmanager
def _open_image(image_bytes: bytes, *, formats: list[str]) -> Iterator[Image.Image]:
    """Check the header before any pixel is decoded, and translate the block's decoding errors."""
    try:
        with decode_semaphore, Image.open(BytesIO(image_bytes), formats=formats) as image:
            if max(image.size) > MAX_PHOTO_SIDE_PIXELS:
                raise ImageTooLargeError
            yield image
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"file is not a complete {' or '.join(formats)} image") from error


def _read_orientation(image: Image.Image) -> int:
    try:
        orientation: int = image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except IndexError:
        # Pillow raises it for a tag whose value lies outside the EXIF block.
        return UPRIGHT_ORIENTATION
    return orientation


def _apply_orientation(image: Image.Image, orientation: int) -> Image.Image:
    """ImageOps.exif_transpose also serializes every other EXIF tag, and raises on a corrupt one."""
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _scale_to_long_edge(size: tuple[int, int], long_edge: int) -> tuple[int, int]:
    scale = min(1, long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))
