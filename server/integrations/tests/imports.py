import io

import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile

from backoffice.tests.pages import log_in

ASSET_HEADER = "externalRef,code,name,type,lat,lng,condition,site"


def build_csv(*lines):
    return "\r\n".join(lines).encode()


def build_workbook(*rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_file(user, kind, content, file_name="rows.csv"):
    upload = SimpleUploadedFile(file_name, content)
    return log_in(user).post(f"/admin/import/{kind}/", {"file": upload})


def confirm_preview(user, kind, preview):
    url = f"/admin/import/{kind}/confirm/{preview.context['upload_id']}/"
    return log_in(user).post(url, follow=True)


def import_file(user, kind, content, file_name="rows.csv"):
    return confirm_preview(user, kind, preview_file(user, kind, content, file_name))


def list_error_cells(response):
    return [(error.row_number, error.column_name) for error in response.context["plan"].errors]


def get_row_message(response):
    (error,) = response.context["plan"].errors
    return error.message


def get_file_message(response):
    (message,) = response.context["form"].errors["file"]
    return message
