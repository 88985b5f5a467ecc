"""Search keys, which ignore case, hyphens, Unicode form and digit script.

Normalisation is an SQL expression. The database applies it to stored values and to queries
alike, so no writer can leave a search column stale.
"""

from django.db.models import F, Func, TextField, Value
from django.db.models.functions import Lower

from core.text import ASCII_DIGITS, BANGLA_DIGITS

# The hyphen, and the zero-width joiners that Bangla keyboards insert.
IGNORED_CHARACTERS = "-\u200c\u200d"


def build_search_key(text: F | Value, ignored_characters: str = IGNORED_CHARACTERS) -> Lower:
    """`text` in lower case, in one Unicode form and with ASCII digits."""
    composed = Func(text, template="normalize(%(expressions)s, NFKC)", output_field=TextField())
    # translate() deletes the characters that have no counterpart in its third argument.
    translated = Func(
        composed,
        Value(BANGLA_DIGITS + ignored_characters),
        Value(ASCII_DIGITS),
        function="translate",
        output_field=TextField(),
    )
    return Lower(translated)
