"""The empty files that users download and fill in."""

import io
from collections.abc import Sequence

import openpyxl
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from integrations.imports.columns import Column

COLUMN_WIDTH = 22
TEXT_NUMBER_FORMAT = "@"


def build_csv_template(columns: Sequence[Column]) -> bytes:
    return (",".join(column.name for column in columns) + "\r\n").encode("utf-8-sig")


def build_xlsx_template(columns: Sequence[Column]) -> bytes:
    workbook = openpyxl.Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(columns, start=1):
        sheet.cell(1, column_number, column.name).font = Font(bold=True)
        dimensions = sheet.column_dimensions[get_column_letter(column_number)]
        dimensions.width = COLUMN_WIDTH
        # Text cells keep leading zeros and long codes as they are typed.
        dimensions.number_format = TEXT_NUMBER_FORMAT
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


TEMPLATE_BUILDERS = {"csv": build_csv_template, "xlsx": build_xlsx_template}
