"""Asset codes."""

import secrets

from django.db.models import F, Value
from django.db.models.functions import Lower

from core.search import IGNORED_CHARACTERS, build_search_key

CODE_MAX_LENGTH = 100
CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_LENGTHS = (4, 4, 2)


def generate_asset_code() -> str:
    """Ten random Crockford base32 characters, grouped for reading: `7K2M-9QXD-4T`."""
    return "-".join(
        "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(length))
        for length in CODE_GROUP_LENGTHS
    )


def build_code_key(code: F | Value) -> Lower:
    """The form in which codes are unique and matched: the search key without spaces."""
    return build_search_key(code, IGNORED_CHARACTERS + " ")
