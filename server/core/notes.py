"""Notes, comments and reasons that staff attach to a decision."""

import unicodedata

from core.errors import InvalidInputError
from core.serializers import NormalizedTextField
from core.text import normalize_text

MAX_NOTE_LENGTH = 500
# Separators, and control and format characters such as the zero-width joiner of Bangla keyboards.
INVISIBLE_CATEGORIES = ("Z", "Cc", "Cf")


def build_note_field(help_text: str) -> NormalizedTextField:
    """A blank value passes, so that a missing reason gets the error code of `require_text`."""
    return NormalizedTextField(
        required=False, allow_blank=True, max_length=MAX_NOTE_LENGTH, help_text=help_text
    )


def has_visible_text(text: str) -> bool:
    categories = map(unicodedata.category, text)
    return any(not category.startswith(INVISIBLE_CATEGORIES) for category in categories)


def require_text(text: str, *, field: str) -> str:
    """Return `text` normalised, or raise `<field>_required` when none of it is visible."""
    if not has_visible_text(text):
        raise InvalidInputError(f"{field}_required", f"{field} must not be blank", field=field)
    return normalize_text(text)
