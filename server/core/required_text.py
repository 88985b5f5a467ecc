import unicodedata

from core.errors import InvalidInputError
from core.text import normalize_text

# Separators, and control and format characters such as the zero-width joiner of Bangla keyboards.
INVISIBLE_CATEGORIES = ("Z", "Cc", "Cf")


def require_text(text: str, *, field: str) -> str:
    """Return `text` normalised, or raise `<field>_required` when none of it is visible."""
    if all(unicodedata.category(character).startswith(INVISIBLE_CATEGORIES) for character in text):
        raise InvalidInputError(f"{field}_required", f"{field} must not be blank", field=field)
    return normalize_text(text)
