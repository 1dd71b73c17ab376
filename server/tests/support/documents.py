"""Builders of the PDF renderer's input. `load_image` serves the photos that they create."""

from datetime import UTC, datetime
from functools import cache
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from PIL import Image

from asfound.media.renditions import create_renditions
from asfound.models.report_enums import CaptureSource, ReportType
from asfound.pdf.document import (
    DocumentField,
    DocumentPhoto,
    DocumentSignature,
    DocumentZone,
    LinkedReport,
    Point,
    ReportDocument,
    StoredRendition,
)
from asfound.schemas import Language

SIGNATURE = DocumentSignature(
    width=350, height=520, strokes=((Point(20, 80), Point(90, 20), Point(190, 120)),)
)
USER_TEXTS = {
    "markup": '<b>x</b> & "{{ 7*7 }}" {subject}',
    "emoji": "Car 🚗 key 🔑",
    "polish": "Zażółć gęślą jaźń",
    "greek": "Γρατζουνιά στην πόρτα",
    "arabic": "خدش على الباب",
    "chinese": "车门有划痕",
}

_images_by_key = {}
_create_cached_renditions = cache(create_renditions)


def store_image(image_bytes):
    key = uuid4().hex
    _images_by_key[key] = image_bytes
    return key


def load_image(key):
    return _images_by_key[key]


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_noise_image(size, mode="RGB"):
    """Noise does not compress, so its renditions come close to their byte limits."""
    return Image.frombytes(mode, size, Random(0).randbytes(size[0] * size[1] * len(mode)))


def build_photo(jpeg_bytes=None, **overrides):
    photo = _create_cached_renditions(jpeg_bytes or encode_image(Image.new("RGB", (1280, 960))))
    defaults = {
        "width": photo.width,
        "height": photo.height,
        "taken_at": datetime(2027, 1, 9, 8, 32, tzinfo=UTC),
        "capture_source": CaptureSource.CAMERA,
        "damage_markers": (),
        "renditions": {
            size: StoredRendition(key=store_image(content), byte_size=len(content))
            for size, content in photo.renditions.items()
        },
    }
    return DocumentPhoto(**defaults | overrides)


def build_zone(name="Front", **overrides):
    defaults = {"id": uuid4(), "note": "", "condition": None, "linked_zone_id": None, "photos": ()}
    return DocumentZone(name=name, **defaults | overrides)


def build_fields(*pairs):
    return tuple(DocumentField(label=label, value=value) for label, value in pairs)


def build_linked_report(*zones, report_fields=()):
    signed_at = datetime(2025, 2, 3, 9, 30, tzinfo=UTC)
    return LinkedReport(id=uuid4(), signed_at=signed_at, report_fields=report_fields, zones=zones)


def build_document(*zones, **overrides):
    defaults = {
        "id": UUID(int=1),
        "type": ReportType.VEHICLE,
        "direction": None,
        "subject": "GH-482-KL",
        "language": Language.EN,
        "time_zone": "Europe/Paris",
        "company_name": "Rhône Location",
        "company_address": "27 quai Perrache\n69002 Lyon",
        "logo_key": None,
        "client_name": "Camille Laurent",
        "client_email": "camille@example.com",
        "client_phone": "06 39 98 41 27",
        "author_name": "Marc Petit",
        "author_email": "marc@example.com",
        "report_fields": (),
        "zones": zones or (build_zone(note="Clean"),),
        "general_comment": "",
        "signer_name": "Paul Laurent",
        "signature": SIGNATURE,
        "author_signature": None,
        "signed_at": datetime(2027, 1, 9, 8, 41, 7, tzinfo=UTC),
        "received_at": datetime(2027, 1, 9, 10, 2, 30, tzinfo=UTC),
        "linked_report": None,
    }
    return ReportDocument(**defaults | overrides)
