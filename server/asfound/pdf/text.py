"""Template filters that prepare users' text for WeasyPrint."""

import re
import unicodedata

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")
# A note can hold 1,000 one-letter lines; 60 such zones would take over 1,000 pages.
MAX_PARAGRAPH_COUNT = 50
STRONG_BIDI_DIRECTIONS = {"L": "ltr", "R": "rtl", "AL": "rtl"}


def replace_control_characters(value: object) -> object:
    """Pango draws them as boxes or ends the line there. Markup, a str subclass, is left as is."""
    return CONTROL_CHARACTER_PATTERN.sub(" ", value) if type(value) is str else value


def split_paragraphs(text: str) -> list[str]:
    """Return the non-blank lines, joined into one when they exceed MAX_PARAGRAPH_COUNT."""
    lines = [line.strip() for line in text.splitlines() if line.strip()]
    return lines if len(lines) <= MAX_PARAGRAPH_COUNT else [" / ".join(lines)]


def detect_direction(text: str) -> str:
    """Return the direction of the first strong character. WeasyPrint ignores `dir=auto`."""
    for character in text:
        if direction := STRONG_BIDI_DIRECTIONS.get(unicodedata.bidirectional(character)):
            return direction
    return "ltr"


def get_initials(name: str) -> str:
    initials = [word[0] for word in name.split() if word[0].isalnum()]
    return "".join(initials[:2]).upper() or name[:1]


def format_count(count: int, forms: tuple[str, str]) -> str:
    singular, plural = forms
    return (singular if count == 1 else plural).format(count=count)
