"""A report's printed reference and file name. The API imports this module: no WeasyPrint here."""

import hashlib
import unicodedata
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from asfound.schemas import Language

# Crockford's base 32 has no I, L, O or U, so a reference can be read out over the phone.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
FILE_NAME_PREFIXES = {Language.EN: "Condition-report", Language.FR: "Etat-des-lieux"}
# File systems limit a whole name to 255 bytes.
MAX_FILE_NAME_SUBJECT_BYTES = 120
# Unicode categories: letters, combining marks, numbers and pictographs.
FILE_NAME_CATEGORIES = ("L", "M", "N", "So")


def format_report_reference(report_id: UUID) -> str:
    """Return a stable reference such as `7K3F-92QD`."""
    digest = hashlib.sha256(report_id.bytes).digest()
    characters = "".join(REFERENCE_ALPHABET[byte % len(REFERENCE_ALPHABET)] for byte in digest[:8])
    return f"{characters[:4]}-{characters[4:]}"


def build_pdf_file_name(
    *, subject: str, signed_at: datetime, time_zone: str, language: Language
) -> str:
    """Return a name such as `Condition-report_GH-482-KL_2027-01-09_09h41.pdf`."""
    # The time distinguishes a handover from its return on the same day.
    signing_time = signed_at.astimezone(ZoneInfo(time_zone)).strftime("%Y-%m-%d_%Hh%M")
    parts = (FILE_NAME_PREFIXES[language], _slugify_subject(subject), signing_time)
    return "_".join(part for part in parts if part) + ".pdf"


def _slugify_subject(subject: str) -> str:
    words = "".join(
        character if unicodedata.category(character).startswith(FILE_NAME_CATEGORIES) else " "
        for character in unicodedata.normalize("NFC", subject)
    ).split()
    slug_bytes = "-".join(words).encode()[:MAX_FILE_NAME_SUBJECT_BYTES]
    return slug_bytes.decode(errors="ignore").rstrip("-")
