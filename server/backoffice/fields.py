"""Form fields that the back office's forms and the import share."""

import re
from decimal import Decimal
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from accounts.models import User
from core.text import convert_digits_to_ascii, format_amount, normalize_text

# Thousands (1,234,567) or lakh and crore (12,34,567).
GROUPED_NUMBER_PATTERN = re.compile(r"-?([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d*)?")
NUMBER_PATTERN = re.compile(r"[-+]?(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?")
AMBIGUOUS_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
ZERO_FRACTION_PATTERN = re.compile(r",0{1,2}$")
MINUS_SIGN = "\u2212"


class TextField(forms.CharField):
    def to_python(self, value: Any) -> str | None:
        text = super().to_python(value)
        return text and normalize_text(text)


class CodeField(TextField):
    """An identifier or a phone number, which is stored with ASCII digits."""

    def to_python(self, value: Any) -> str | None:
        text = super().to_python(value)
        return text and convert_digits_to_ascii(text)


class UsernameField(CodeField):
    def __init__(self) -> None:
        super().__init__(max_length=150, widget=forms.TextInput(attrs={"autocomplete": "off"}))

    def to_python(self, value: Any) -> str:
        return str(User.normalize_username(super().to_python(value)))


class NumberTextMixin(forms.Field):
    """Accepts Bangla digits and grouping commas, which a browser's number input refuses."""

    widget = forms.TextInput(attrs={"inputmode": "decimal", "class": "number-input"})
    format_hint = "Use digits, with a full stop before any decimals, as in 12,50,000.75."

    def convert_separators(self, text: str) -> str:
        return text.replace(",", "") if GROUPED_NUMBER_PATTERN.fullmatch(text) else text

    def to_python(self, value: Any) -> Any:
        if not isinstance(value, str):
            return super().to_python(value)
        text = convert_digits_to_ascii(value.strip()).replace(MINUS_SIGN, "-")
        text = self.convert_separators(text)
        if text and not NUMBER_PATTERN.fullmatch(text):
            raise ValidationError(f"“{value}” is not a number. {self.format_hint}")
        return super().to_python(text)


class DecimalField(NumberTextMixin, forms.DecimalField):
    """An amount in taka. A stored one is shown in lakh and crore."""

    def prepare_value(self, value: Any) -> Any:
        return format_amount(value).removesuffix(".00") if isinstance(value, Decimal) else value


class FloatField(NumberTextMixin, forms.FloatField):
    pass


class IntegerField(NumberTextMixin, forms.IntegerField):
    format_hint = "Use a whole number, such as 200."

    def convert_separators(self, text: str) -> str:
        if AMBIGUOUS_INTEGER_PATTERN.fullmatch(text):
            raise ValidationError(f"“{text}” is ambiguous. Write the number without a full stop.")
        return super().convert_separators(ZERO_FRACTION_PATTERN.sub("", text))


class CoordinateField(FloatField):
    format_hint = "Use decimal degrees, such as 23.7925."

    def convert_separators(self, text: str) -> str:
        """Degrees stay below 1,000, so a comma can only be a decimal separator."""
        return text.replace(",", ".").removesuffix("°")


class DateField(forms.DateField):
    """ISO dates only, from the browser's picker: 01/02/2027 has two readings."""

    widget = forms.DateInput(attrs={"type": "date"}, format="%Y-%m-%d")
    input_formats = ["%Y-%m-%d"]


class LinesField(TextField):
    """A list that is typed with one item on each line."""

    widget = forms.Textarea(attrs={"rows": 4, "cols": 30})

    def prepare_value(self, value: Any) -> Any:
        return "\n".join(value) if isinstance(value, list) else value

    def to_python(self, value: Any) -> Any:
        lines = (super().to_python(value) or "").splitlines()
        return [line.strip() for line in lines if line.strip()]

    def has_changed(self, initial: Any, data: Any) -> bool:
        return bool((initial or []) != self.to_python(data))
