import logging

import pytest

from core.logs import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("token eyJhbGci.eyJzaWQi.c2ln-x", "token [redacted]"),
        ("Error: /evidence/en/abc:def", "Error: /evidence/[redacted]"),
        ("owner device." + "a1" * 32, "owner device.[redacted]"),
        ("POINT(90.4078 23.7925)", "POINT([redacted] [redacted])"),
        ("DETAIL: Failing row contains (a, b)", "DETAIL:[redacted]"),
        ("python3.11 line 42", "python3.11 line 42"),
    ],
)
def test_log_line_has_no_sensitive_text(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
