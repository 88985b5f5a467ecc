import unicodedata
from datetime import datetime
from decimal import Decimal
from functools import lru_cache

from django.utils import numberformat, timezone

ASCII_DIGITS = "0123456789"
BANGLA_DIGITS = "০১২৩৪৫৬৭৮৯"
BANGLA_TO_ASCII_DIGITS = str.maketrans(BANGLA_DIGITS, ASCII_DIGITS)
ASCII_TO_BANGLA_DIGITS = str.maketrans(ASCII_DIGITS, BANGLA_DIGITS)
LAKH_CRORE_GROUPING = (3, 2, 0)


def normalize_text(text: str) -> str:
    """Trim and compose `text`, so that equal strings have equal code points and lengths."""
    return unicodedata.normalize("NFC", text.strip())


def convert_digits_to_ascii(text: str) -> str:
    return text.translate(BANGLA_TO_ASCII_DIGITS)


def convert_digits_to_bangla(text: str) -> str:
    return text.translate(ASCII_TO_BANGLA_DIGITS)


def list_digit_spellings(text: str) -> set[str]:
    """`text` with ASCII digits and with Bangla digits, for a search that matches either."""
    return {convert_digits_to_ascii(text), convert_digits_to_bangla(text)}


def format_amount(amount: Decimal) -> str:
    """`amount` with two decimals, grouped in lakh and crore: `12,50,000.75`."""
    return numberformat.format(
        amount, ".", 2, grouping=LAKH_CRORE_GROUPING, thousand_sep=",", force_grouping=True
    )


@lru_cache(maxsize=1024)
def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def format_datetime(value: datetime) -> str:
    """ISO 8601 in the configured time zone."""
    return value.astimezone(timezone.get_default_timezone()).isoformat()
