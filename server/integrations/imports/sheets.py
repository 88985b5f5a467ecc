"""Turns a CSV or XLSX file into rows of cells."""

import csv
import io
import re
import zipfile
from collections.abc import Iterator
from datetime import date, time, timedelta
from pathlib import PurePath
from typing import Any

import openpyxl
from django.core.exceptions import ValidationError

from integrations.imports.columns import SAVE_AS_UTF8_HINT, Cell

Sheet = Iterator[list[Cell]]

CSV_DELIMITERS = ",;\t|"
MAX_UNPACKED_MEGABYTES = 100
# A spreadsheet keeps 15 significant digits.
SMALLEST_ROUNDED_NUMBER = 1e15
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0+")
UNREADABLE_WORKBOOK_MESSAGE = (
    "The file is not a readable XLSX workbook. Remove any password, and save it again as XLSX."
)


def read_csv_rows(text: str, delimiter: str) -> Sheet:
    """Yields one row per spreadsheet row, even when a quoted cell spans several lines."""
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield list(cells)
    except csv.Error as error:
        raise ValidationError(
            f"Row {row_count + 1} cannot be read ({error}). Check its quotation marks."
        ) from error


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        message = f"Line {line_number} is not UTF-8 text. {SAVE_AS_UTF8_HINT}"
        raise ValidationError(message) from error


def convert_workbook_cell(cell: Any) -> Cell:
    """The text that the cell shows, except that a number keeps all of its decimals."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str | date | time | timedelta):
        return value
    if abs(value) >= SMALLEST_ROUNDED_NUMBER:
        return f"{value:E}"
    if value != int(value):
        return repr(value)
    is_zero_padded = ZERO_PADDED_FORMAT_PATTERN.fullmatch(cell.number_format)
    return str(value).removesuffix(".0").zfill(len(cell.number_format) if is_zero_padded else 0)


def read_worksheet_rows(worksheet: Any) -> Sheet:
    # Some programs store a wrong size, beyond which openpyxl would read nothing.
    worksheet.reset_dimensions()
    try:
        for cells in worksheet.iter_rows():
            yield [convert_workbook_cell(cell) for cell in cells]
    except Exception as error:
        raise ValidationError(UNREADABLE_WORKBOOK_MESSAGE) from error


def open_workbook(content: bytes) -> Any:
    """openpyxl has no common exception type for a damaged file."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            unpacked_size = sum(member.file_size for member in archive.infolist())
        if unpacked_size <= MAX_UNPACKED_MEGABYTES * 1024 * 1024:
            return openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except Exception as error:
        raise ValidationError(UNREADABLE_WORKBOOK_MESSAGE) from error
    raise ValidationError(
        f"The workbook unpacks to more than the limit of {MAX_UNPACKED_MEGABYTES} MB. "
        "Copy the rows into a new workbook."
    )


def open_sheets(file_name: str, content: bytes) -> dict[str, Sheet]:
    """The visible sheets of a workbook by title, or a CSV file's readings by delimiter."""
    match PurePath(file_name).suffix.lower():
        case ".xlsx":
            worksheets = open_workbook(content).worksheets
            return {
                sheet.title: read_worksheet_rows(sheet)
                for sheet in worksheets
                if sheet.sheet_state == "visible"
            }
        case ".csv" | ".tsv" | ".txt":
            text = decode_text(content)
            return {delimiter: read_csv_rows(text, delimiter) for delimiter in CSV_DELIMITERS}
    raise ValidationError("The file must be a .csv or .xlsx file. Save it in one of these formats.")
