from datetime import date

import pytest

from assets.models import Asset
from backoffice.tests.pages import log_in
from integrations.tests.imports import (
    build_csv,
    build_workbook,
    get_file_message,
    get_row_message,
    import_file,
    list_error_cells,
    preview_file,
    save_workbook,
)

HEADER = "code,name,type,lat,lng"
ROW = "017,স্কুলের পাম্প,pump,23.7925,90.4078"
EXPECTED_ASSET = ("017", "স্কুলের পাম্প", "pump", 23.7925, 90.4078)

SAVED_FORMS = {
    "clean": build_csv(HEADER, ROW),
    "byte_order_mark": b"\xef\xbb\xbf" + build_csv(HEADER, ROW),
    "semicolons": build_csv(HEADER, ROW).replace(b",", b";").replace(b".", b","),
    "tabs": build_csv(HEADER, ROW).replace(b",", b"\t"),
    "header_case": build_csv("QR Code, NAME ,Type,Latitude,LNG", ROW),
    "blank_rows": build_csv("", HEADER, ",,,,", ROW, "", " "),
    "title_row": build_csv('"Asset register, 2027"', "", HEADER, ROW),
    "bangla_digits": build_csv(HEADER, "০১৭,স্কুলের পাম্প,Pump,২৩.৭৯২৫,৯০.৪০৭৮"),
    "decimal_commas": build_csv(HEADER, '017,স্কুলের পাম্প,pump,"23,7925","90,4078"'),
}
REFUSED_FILES = {
    "no heading for: lat, lng": build_csv("code,name,type", "1,Pump,pump"),
    "two columns for lat": build_csv(f"{HEADER},latitude", ROW),
    "no rows": build_csv(HEADER),
    "not UTF-8": f"{HEADER}\n{ROW}".encode("utf-16"),
    "Row 2 cannot be read": build_csv(HEADER, '1,"Pump,pump,23,90', ROW),
    "limit of 10,000 rows": build_csv(HEADER, *[ROW] * 10_001),
    "limit of 10 MB": b"a" * (10 * 1024 * 1024 + 1),
}


def get_stored_asset():
    return Asset.objects.values_list("qr_code", "name", "type", "lat", "lng").get()


def preview_workbook(manager, workbook):
    return preview_file(manager, "assets", save_workbook(workbook), "rows.xlsx")


@pytest.mark.parametrize("form_name", SAVED_FORMS)
def test_every_csv_dialect_gives_the_same_asset(manager, form_name):
    import_file(manager, "assets", SAVED_FORMS[form_name])

    assert get_stored_asset() == EXPECTED_ASSET


def test_workbook_gives_the_same_asset(manager):
    workbook = build_workbook(["Register"], [], HEADER.split(","), [17, *EXPECTED_ASSET[1:]])
    workbook.active["A4"].number_format = "000"
    workbook.create_sheet("Notes", 0).append(["Checked in January"])

    import_file(manager, "assets", save_workbook(workbook), "rows.xlsx")

    assert get_stored_asset() == EXPECTED_ASSET


@pytest.mark.parametrize("cause", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(manager, cause):
    assert cause in get_file_message(preview_file(manager, "assets", REFUSED_FILES[cause]))


@pytest.mark.parametrize(
    ("file_name", "cause"), [("rows.xls", ".csv or .xlsx"), ("rows.xlsx", "not a readable XLSX")]
)
def test_file_of_another_format_is_refused(manager, file_name, cause):
    assert cause in get_file_message(preview_file(manager, "assets", b"text", file_name))


def test_workbook_with_two_tables_is_refused(manager):
    workbook = build_workbook(HEADER.split(","), EXPECTED_ASSET)
    workbook.copy_worksheet(workbook.active)

    assert "both have these columns" in get_file_message(preview_workbook(manager, workbook))


@pytest.mark.parametrize(
    ("code", "cause"), [(date(2027, 1, 2), "a date"), (1234567890123456789, "shortened")]
)
def test_code_that_a_workbook_converted_is_refused(manager, code, cause):
    workbook = build_workbook(HEADER.split(","), [code, *EXPECTED_ASSET[1:]])

    assert cause in get_row_message(preview_workbook(manager, workbook))


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("1.23457E+11,Pump,pump,23,90", "shortened"),
        ("1,??????? ?????,pump,23,90", "Letters were lost"),
        ("1,#REF!,pump,23,90", "spreadsheet error"),
        ("1,Pump,pump,23,79,90,40", "more cells than there are headings"),
        ("1,Pu\0mp,pump,23,90", "Null characters"),
    ],
)
def test_damaged_cell_is_refused_with_its_cause(manager, row, cause):
    assert cause in get_row_message(preview_file(manager, "assets", build_csv(HEADER, row)))


def test_errors_name_the_spreadsheets_rows_and_columns(manager):
    content = build_csv("Register", HEADER, '1,"Two\nlines",pump,NA,', "", "2,Well,well,23,90")

    response = preview_file(manager, "assets", content)

    assert list_error_cells(response) == [(3, "lat"), (3, "lng"), (5, "type")]


def test_preview_names_ignored_columns(manager):
    response = preview_file(manager, "assets", build_csv(f"{HEADER},conditon", f"{ROW},poor"))

    assert response.context["plan"].ignored_titles == ["conditon"]


def test_exported_formula_escape_is_removed(manager):
    import_file(manager, "assets", build_csv(HEADER, "1,'=Pump,pump,23,90"))

    assert Asset.objects.get().name == "=Pump"


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_template_has_the_expected_headings(manager, extension):
    content = log_in(manager).get(f"/admin/import/sites/template.{extension}").getvalue()

    response = preview_file(manager, "sites", content, f"sites.{extension}")

    assert get_file_message(response) == "The file has no rows below its headings."
