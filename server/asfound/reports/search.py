import unicodedata

from asfound.models.report import SEARCH_TEXT_LENGTH

# Characters that Unicode does not decompose, and the apostrophe that phone keyboards insert.
FOLDED_CHARACTERS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "’": "'"}
)


def split_search_terms(search: str) -> list[str]:
    return _fold_text(search).replace("-", " ").split()


def build_search_text(*, client_name: str, subject: str) -> str:
    """Hyphens are dropped, because people type plate numbers with or without them."""
    return _fold_text(f"{client_name} {subject}").replace("-", "")[:SEARCH_TEXT_LENGTH]


def _fold_text(text: str) -> str:
    """Return `text` without case or accents."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    return base_text.translate(FOLDED_CHARACTERS)
