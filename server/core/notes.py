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


def require_text(text: str, *, field: str) -> str:
    """Return `text` normalised, or raise `<field>_required` when none of it is visible."""
    if all(unicodedata.category(character).startswith(INVISIBLE_CATEGORIES) for character in text):
        raise InvalidInputError(f"{field}_required", f"{field} must not be blank", field=field)
    return normalize_text(text)
