import unicodedata
from functools import lru_cache

BANGLA_TO_ASCII_DIGITS = str.maketrans("০১২৩৪৫৬৭৮৯", "0123456789")
ASCII_TO_BANGLA_DIGITS = str.maketrans("0123456789", "০১২৩৪৫৬৭৮৯")


def normalize_text(text: str) -> str:
    """Trim and compose `text`, so that equal strings have equal code points and lengths."""
    return unicodedata.normalize("NFC", text.strip())


def convert_digits_to_ascii(text: str) -> str:
    return text.translate(BANGLA_TO_ASCII_DIGITS)


def convert_digits_to_bangla(text: str) -> str:
    return text.translate(ASCII_TO_BANGLA_DIGITS)


@lru_cache(maxsize=1024)
def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
