import logging
import re

SENSITIVE_PATTERNS = (
    r"eyJ[\w-]+\.[\w-]+\.[\w-]+",  # A JSON Web Token.
    r"(?<=/evidence/)\S+",  # The signed link of a bill's evidence page.
    r"[0-9A-Fa-f]{32,}",  # A device hash, or a geometry in hexadecimal.
    r"\d+\.\d{3,}",  # A coordinate.
    r"(?<=DETAIL:).*",  # PostgreSQL's copy of the row that broke a constraint.
)
SENSITIVE_TEXT = re.compile("|".join(SENSITIVE_PATTERNS))


class RedactingFormatter(logging.Formatter):
    """No code logs secrets or locations, but paths and exception messages can contain them."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))
