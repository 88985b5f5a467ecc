"""Asset codes and searchable text.

Normalisation is an SQL expression. The database applies it to stored values and to queries
alike, so no writer can leave a search column stale.
"""

import secrets

from django.db.models import F, Func, TextField, Value
from django.db.models.functions import Lower

from core.text import ASCII_DIGITS, BANGLA_DIGITS

CODE_MAX_LENGTH = 100
CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_LENGTHS = (4, 4, 2)

# The hyphen, and the zero-width joiners that Bangla keyboards insert.
IGNORED_CHARACTERS = "-\u200c\u200d"


def generate_asset_code() -> str:
    """Ten random Crockford base32 characters, grouped for reading: `7K2M-9QXD-4T`."""
    return "-".join(
        "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(length))
        for length in CODE_GROUP_LENGTHS
    )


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


def build_code_key(code: F | Value) -> Lower:
    """The form in which codes are unique and matched: the search key without spaces."""
    return build_search_key(code, IGNORED_CHARACTERS + " ")
