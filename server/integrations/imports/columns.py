"""The columns of an import, and the rules for the text in their cells."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from django.db.models import TextChoices

from backoffice.fields import CodeField, CoordinateField, TextField
from core.geometry import MAX_LATITUDE, MAX_LONGITUDE

Cell = str | date | time | timedelta

SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|#+)")
# An export puts an apostrophe before text that a spreadsheet would run as a formula.
FORMULA_ESCAPE_PATTERN = re.compile(r"^'(?=[=+\-@])")
# Excel's plain CSV format replaces each Bangla letter with a question mark.
LOST_TEXT_PATTERN = re.compile(r"\?{3}|\ufffd")
SAVE_AS_UTF8_HINT = "Save the original as XLSX or “CSV UTF-8”."
FORMAT_AS_TEXT_HINT = "Format the column as Text, and enter the value again."

reject_scientific_notation = RegexValidator(
    r"^\d([.,]\d+)?E\+\d+$",
    f"A spreadsheet has shortened this number to “%(value)s”. {FORMAT_AS_TEXT_HINT}",
    inverse_match=True,
    flags=re.IGNORECASE,
)


def build_match_key(text: str) -> str:
    """`text` without case, spaces or punctuation, so `External Ref` equals `externalRef`."""
    return "".join(character for character in text.casefold() if character.isalnum())


@dataclass(frozen=True)
class Column:
    name: str
    field: forms.Field
    description: str
    aliases: Sequence[str] = ()

    @property
    def header_keys(self) -> set[str]:
        return {build_match_key(header) for header in (self.name, *self.aliases)}

    def parse_cell(self, cell: Cell) -> Any:
        """The value, or None for an empty optional cell. Raises `ValidationError`."""
        if not isinstance(cell, str):
            raise ValidationError(f"A spreadsheet has made this cell a date. {FORMAT_AS_TEXT_HINT}")
        text = FORMULA_ESCAPE_PATTERN.sub("", " ".join(cell.split()))
        if not text:
            if self.field.required:
                raise ValidationError("This cell is empty, and needs a value.")
            return None
        if SPREADSHEET_ERROR_PATTERN.fullmatch(text):
            raise ValidationError(f"The cell holds the spreadsheet error {text}. Enter a value.")
        if LOST_TEXT_PATTERN.search(text):
            raise ValidationError(f"Letters were lost when “{text}” was saved. {SAVE_AS_UTF8_HINT}")
        return self.field.clean(text)


class ChoiceCellField(forms.Field):
    """Accepts a choice's value or label in any case."""

    def __init__(self, choices: type[TextChoices], *, required: bool) -> None:
        super().__init__(required=required)
        self.allowed_values = ", ".join(choices.values)
        self.values_by_key = {
            build_match_key(str(text)): value
            for value, label in choices.choices
            for text in (value, label)
        }

    def to_python(self, value: Any) -> str:
        if (key := build_match_key(value)) not in self.values_by_key:
            raise ValidationError(f"“{value}” is not allowed. Use one of: {self.allowed_values}.")
        return self.values_by_key[key]


def build_choice_column(name: str, choices: type[TextChoices], *, default: str = "") -> Column:
    field = ChoiceCellField(choices, required=not default)
    default_note = f" A new record defaults to {default}." if default else ""
    return Column(name, field, f"One of: {field.allowed_values}.{default_note}")


def build_code_field(*, required: bool, max_length: int = 100) -> CodeField:
    return CodeField(
        required=required, max_length=max_length, validators=[reject_scientific_notation]
    )


def build_external_ref_column(*, required: bool) -> Column:
    description = "The record's id in your own register. A row with a known id updates its record."
    field = build_code_field(required=required)
    return Column("externalRef", field, description, aliases=["external reference"])


NAME_COLUMN = Column("name", TextField(max_length=200), "In Bangla or English.")
LAT_COLUMN = Column(
    "lat",
    CoordinateField(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE),
    "Latitude in decimal degrees, such as 23.7925.",
    aliases=["latitude"],
)
LNG_COLUMN = Column(
    "lng",
    CoordinateField(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE),
    "Longitude in decimal degrees, such as 90.4078.",
    aliases=["longitude", "lon", "long"],
)
