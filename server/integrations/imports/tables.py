"""Finds the header row in a file, and returns the rows below it by column name."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import islice

from django.core.exceptions import ValidationError

from integrations.imports.columns import Cell, Column, build_match_key
from integrations.imports.sheets import Sheet, open_sheets

MAX_ROW_COUNT = 10_000
HEADER_SEARCH_ROW_COUNT = 30


@dataclass(frozen=True)
class Header:
    row_number: int = 0
    titles: Sequence[str] = ()
    # The import's columns by cell index.
    columns: dict[int, Column] = field(default_factory=dict)

    def list_missing_names(self, columns: Sequence[Column]) -> list[str]:
        found_columns = self.columns.values()
        return [
            column.name
            for column in columns
            if column.field.required and column not in found_columns
        ]


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[str, Cell]
    has_surplus_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_titles: list[str]


def parse_header(row_number: int, cells: list[Cell], columns: Sequence[Column]) -> Header:
    columns_by_key = {key: column for column in columns for key in column.header_keys}
    titles = [str(cell).strip() for cell in cells]
    keys = enumerate(map(build_match_key, titles))
    found_columns = {index: columns_by_key[key] for index, key in keys if key in columns_by_key}
    return Header(row_number, titles, found_columns)


def find_header(sheet: Sheet, columns: Sequence[Column]) -> Header:
    """Read up to the first row with every required column, or else return the closest row."""
    closest_header = Header()
    # With the wrong delimiter, quoted text is a syntax error.
    with suppress(ValidationError):
        for row_number, cells in enumerate(islice(sheet, HEADER_SEARCH_ROW_COUNT), start=1):
            header = parse_header(row_number, cells, columns)
            if not header.list_missing_names(columns):
                return header
            closest_header = max(closest_header, header, key=lambda row: len(row.columns))
    return closest_header


def select_sheet(sheets: dict[str, Sheet], columns: Sequence[Column]) -> tuple[Sheet, Header]:
    headers = {name: find_header(sheet, columns) for name, sheet in sheets.items()}
    names = [name for name, header in headers.items() if not header.list_missing_names(columns)]
    if len(names) > 1:
        raise ValidationError(
            f"The sheets “{names[0]}” and “{names[1]}” both have these columns. "
            "Keep one sheet in each file."
        )
    if names:
        return sheets[names[0]], headers[names[0]]
    closest_header = max(headers.values(), key=lambda row: len(row.columns), default=Header())
    subject = f"Row {closest_header.row_number}" if closest_header.columns else "The file"
    missing_names = ", ".join(closest_header.list_missing_names(columns))
    raise ValidationError(
        f"{subject} has no heading for: {missing_names}. Name the columns as in the template."
    )


def check_unique_columns(header: Header) -> None:
    names = [column.name for column in header.columns.values()]
    if repeated_names := [name for name in names if names.count(name) > 1]:
        raise ValidationError(
            f"Row {header.row_number} has two columns for {repeated_names[0]}. Remove one of them."
        )


def is_blank(cells: Sequence[Cell]) -> bool:
    return not any(str(cell).strip() for cell in cells if cell)


def read_rows(sheet: Sheet, header: Header) -> list[TableRow]:
    column_count = max(index for index, title in enumerate(header.titles) if title) + 1
    rows: list[TableRow] = []
    for row_number, cells in enumerate(sheet, start=header.row_number + 1):
        if is_blank(cells):
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise ValidationError(
                f"The file has more than the limit of {MAX_ROW_COUNT:,} rows. "
                "Split it into smaller files."
            )
        cells_by_name = {
            column.name: cells[index] if index < len(cells) else ""
            for index, column in header.columns.items()
        }
        rows.append(TableRow(row_number, cells_by_name, not is_blank(cells[column_count:])))
    return rows


def read_table(file_name: str, content: bytes, columns: Sequence[Column]) -> Table:
    """Raises `ValidationError` for a problem with the file as a whole."""
    sheet, header = select_sheet(open_sheets(file_name, content), columns)
    check_unique_columns(header)
    rows = read_rows(sheet, header)
    if not rows:
        raise ValidationError("The file has no rows below its headings.")
    titles = enumerate(header.titles)
    return Table(rows, [title for index, title in titles if title and index not in header.columns])
