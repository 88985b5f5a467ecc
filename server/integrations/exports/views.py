from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django import forms
from django.http import Http404, HttpRequest, HttpResponse, StreamingHttpResponse
from django.http.response import HttpResponseBase
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.utils.text import slugify

from backoffice.access import get_user
from backoffice.fields import DateField
from backoffice.site import AdminPage, render_page
from core.origin import get_origin
from integrations.exports.catalog import list_record_datasets
from integrations.exports.dataset import Dataset
from integrations.exports.formats import encode_csv, encode_geojson
from integrations.exports.surveys import list_survey_datasets

CONTENT_TYPES = {"csv": "text/csv; charset=utf-8", "geojson": "application/geo+json"}


class UnbufferedResponse(StreamingHttpResponse):
    """Under ASGI, Django's own class reads a synchronous iterator into a list before sending."""

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunks = iter(self)
        read_chunk = sync_to_async(lambda: next(chunks, None))
        while (chunk := await read_chunk()) is not None:
            yield chunk


class DateRangeForm(forms.Form):
    from_date = DateField(label="From", required=False)
    to_date = DateField(label="To", required=False)

    def clean(self) -> None:
        from_date, to_date = self.cleaned_data.get("from_date"), self.cleaned_data.get("to_date")
        if from_date and to_date and from_date > to_date:
            self.add_error("to_date", "The last day cannot be before the first.")


def list_dataset_sections(request: HttpRequest) -> dict[str, list[Dataset]]:
    return {
        "Records": list_record_datasets(get_origin(request)),
        "Survey responses": list_survey_datasets(get_user(request)),
    }


def get_dataset(request: HttpRequest, name: str, file_format: str) -> Dataset:
    for datasets in list_dataset_sections(request).values():
        for dataset in datasets:
            if dataset.name == name and file_format in dataset.file_formats:
                return dataset
    raise Http404


def show_export_page(request: HttpRequest) -> HttpResponse:
    form = DateRangeForm(request.GET)
    response = render_page(
        request,
        "integrations/export.html",
        title="Export",
        form=form,
        sections=list_dataset_sections(request),
    )
    response.status_code = 200 if form.is_valid() else 400
    return response


def download_dataset(request: HttpRequest, name: str, file_format: str) -> HttpResponseBase:
    dataset = get_dataset(request, name, file_format)
    form = DateRangeForm(request.GET)
    if not form.is_valid():
        return show_export_page(request)

    batches = dataset.iterate_rows(get_user(request), **form.cleaned_data)
    chunks = (
        encode_csv(dataset.columns, batches) if file_format == "csv" else encode_geojson(batches)
    )
    file_name = f"{slugify(dataset.title) or name}-{timezone.localdate()}.{file_format}"
    response = UnbufferedResponse(chunks, content_type=CONTENT_TYPES[file_format])
    response["Content-Disposition"] = str(content_disposition_header(True, file_name))
    return response


EXPORT_PAGES = [
    AdminPage(
        route="export/",
        url_name="export",
        view=show_export_page,
        title="Export",
        description="Download records for a spreadsheet or a map.",
    ),
    AdminPage(
        route="export/<slug:name>.<slug:file_format>", url_name="export_file", view=download_dataset
    ),
]
