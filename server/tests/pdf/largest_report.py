"""Renders a report that is at every limit, in its own process so that peak memory is its own."""

import resource
from random import Random

from asfound import limits
from asfound.emails.report import build_report_message
from asfound.media.renditions import LOGO_BOUNDS_PX, normalize_logo
from asfound.models.report_enums import Condition
from asfound.pdf.document import DocumentSignature, Point
from asfound.pdf.render import render_report_pdf
from tests.support import documents

WORDS = " ".join(documents.USER_TEXTS.values()).split()

random = Random(0)


def render_largest_message():
    """Return the report's e-mail and the peak resident memory of this process in kibibytes."""
    document = build_largest_document()
    message = build_report_message(
        document,
        pdf_bytes=render_report_pdf(document, documents.load_image),
        recipient=document.client_email,
        message_id="<largest@example.com>",
    )
    message_bytes = message.as_bytes(policy=message.policy.clone(linesep="\r\n"))
    return message_bytes, resource.getrusage(resource.RUSAGE_SELF).ru_maxrss


def build_largest_document():
    earlier_zones = build_zones([None] * limits.MAX_ZONES_PER_REPORT, Condition.GOOD)
    logo = documents.encode_image(documents.create_noise_image(LOGO_BOUNDS_PX, "RGBA"), "PNG")
    return documents.build_document(
        *build_zones([zone.id for zone in earlier_zones], Condition.DAMAGED),
        subject=generate_text(limits.MAX_SUBJECT_LENGTH),
        general_comment=generate_text(limits.MAX_GENERAL_COMMENT_LENGTH),
        report_fields=build_fields(),
        logo_key=documents.store_image(normalize_logo(logo)),
        signature=build_signature(),
        author_signature=build_signature(),
        linked_report=documents.build_linked_report(*earlier_zones, report_fields=build_fields()),
    )


def build_zones(linked_zone_ids, condition):
    jpeg_bytes = documents.encode_image(
        documents.create_noise_image((640, 480)).resize((1280, 960))
    )
    photos = tuple(
        documents.build_photo(
            jpeg_bytes, damage_markers=generate_points(limits.MAX_MARKERS_PER_PHOTO)
        )
        for _ in range(limits.MAX_PHOTOS_PER_REPORT)
    )
    return [
        documents.build_zone(
            generate_text(limits.MAX_ZONE_NAME_LENGTH),
            note=generate_text(limits.MAX_NOTE_LENGTH),
            condition=condition,
            linked_zone_id=linked_zone_id,
            photos=photos[index :: len(linked_zone_ids)],
        )
        for index, linked_zone_id in enumerate(linked_zone_ids)
    ]


def build_fields():
    return documents.build_fields(
        *(
            (
                generate_text(limits.MAX_FIELD_LABEL_LENGTH),
                generate_text(limits.MAX_FIELD_VALUE_LENGTH),
            )
            for _ in range(limits.MAX_FIELDS_PER_REPORT)
        )
    )


def build_signature():
    return DocumentSignature(
        width=1, height=1, strokes=(generate_points(limits.MAX_SIGNATURE_POINTS),)
    )


def generate_points(point_count):
    return tuple(Point(random.random(), random.random()) for _ in range(point_count))


def generate_text(length):
    return " ".join(random.choices(WORDS, k=length))[:length]
