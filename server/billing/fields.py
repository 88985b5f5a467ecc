import re
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from core.serializers import NormalizedTextField
from core.text import convert_digits_to_ascii
from projects.models import MINIMUM_AMOUNT, MONEY_MAX_DIGITS

# The last group has three digits, so a decimal comma ("12,5") is refused and not read as 125.
AMOUNT_PATTERN = re.compile(r"-?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?", re.ASCII)


class MoneyField(serializers.DecimalField):
    """Taka in a response. It has no digit limit, because a sum can exceed a column's."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=None, decimal_places=2, **kwargs)


class AmountField(serializers.DecimalField):
    """A positive amount of taka in a request, in either digit script, with optional grouping."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=MONEY_MAX_DIGITS, decimal_places=2, min_value=MINIMUM_AMOUNT, **kwargs
        )

    def to_internal_value(self, data: Any) -> Decimal:
        text = convert_digits_to_ascii(str(data)).strip()
        if not AMOUNT_PATTERN.fullmatch(text):
            self.fail("invalid")
        return super().to_internal_value(text.replace(",", ""))


class BillNumberField(NormalizedTextField):
    """Stored with ASCII digits, so that one number cannot be used once in each script."""

    def to_internal_value(self, data: Any) -> str:
        return convert_digits_to_ascii(super().to_internal_value(data))
