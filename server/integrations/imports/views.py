import io
from typing import Any

from django import forms
from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import FileResponse, Http404, HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.shortcuts import redirect
from django.views.decorators.http import require_POST

from backoffice.access import can_edit_agency_data, get_user
from backoffice.site import AdminPage, render_page
from backoffice.uploads import MAX_UPLOAD_MEGABYTES, LimitedFileField
from integrations.imports.importer import Importer
from integrations.imports.kinds import IMPORTER_CLASSES
from integrations.imports.previews import build_preview_context
from integrations.imports.services import commit_import, preview_import, stage_upload
from integrations.imports.tables import MAX_ROW_COUNT
from integrations.imports.templates import TEMPLATE_BUILDERS


class UploadForm(forms.Form):
    file = LimitedFileField(
        help_text=f"CSV or XLSX, up to {MAX_ROW_COUNT:,} rows and {MAX_UPLOAD_MEGABYTES} MB. "
        "Nothing is saved until you confirm the preview.",
        widget=forms.FileInput(attrs={"accept": ".csv,.tsv,.txt,.xlsx"}),
    )


def create_importer(request: HttpRequest, kind: str) -> Importer[Any]:
    if kind not in IMPORTER_CLASSES:
        raise Http404
    return IMPORTER_CLASSES[kind](get_user(request))


def render_import_page(
    request: HttpRequest, importer: Importer[Any], form: UploadForm, **context: Any
) -> HttpResponse:
    return render_page(
        request,
        "integrations/import.html",
        title=f"Import {importer.kind}",
        kinds=list(IMPORTER_CLASSES),
        importer=importer,
        form=form,
        **context,
    )


def preview_upload(importer: Importer[Any], upload: Any) -> dict[str, Any]:
    file = {"file_name": upload.name, "content": upload.read()}
    plan = preview_import(importer, **file)
    context = {**build_preview_context(importer, plan), "file_name": upload.name}
    if plan.changes and not plan.errors:
        context["upload_id"] = stage_upload(importer, **file).id
    return context


def show_import_page(request: HttpRequest, kind: str = "assets") -> HttpResponse:
    importer = create_importer(request, kind)
    form = UploadForm(request.POST, request.FILES) if request.method == "POST" else UploadForm()
    context = {}
    if form.is_valid():
        try:
            context = preview_upload(importer, form.cleaned_data["file"])
        except ValidationError as error:
            form.add_error("file", error)
    return render_import_page(request, importer, form, **context)


@require_POST
def confirm_import(request: HttpRequest, kind: str, upload_id: str) -> HttpResponse:
    importer = create_importer(request, kind)
    try:
        plan = commit_import(importer, upload_id=upload_id)
    except ValidationError as error:
        messages.error(request, error.messages[0])
        return redirect("admin:import", kind)
    if plan.errors:
        context = build_preview_context(importer, plan)
        return render_import_page(request, importer, UploadForm(), **context)
    messages.success(
        request,
        f"Imported {kind}: {len(plan.created):,} added, {len(plan.updated):,} updated, "
        f"{plan.unchanged_count:,} unchanged.",
    )
    options = importer.model._meta
    return redirect(f"admin:{options.app_label}_{options.model_name}_changelist")


def download_template(request: HttpRequest, kind: str, extension: str) -> HttpResponseBase:
    if extension not in TEMPLATE_BUILDERS:
        raise Http404
    content = TEMPLATE_BUILDERS[extension](create_importer(request, kind).columns)
    return FileResponse(io.BytesIO(content), as_attachment=True, filename=f"{kind}.{extension}")


IMPORT_PAGES = [
    AdminPage(
        route="import/",
        url_name="import_start",
        view=show_import_page,
        title="Import",
        description="Staff, projects, sites and assets from CSV or XLSX.",
        is_allowed=can_edit_agency_data,
    ),
    *(
        AdminPage(route=route, url_name=url_name, view=view, is_allowed=can_edit_agency_data)
        for route, url_name, view in (
            ("import/<slug:kind>/", "import", show_import_page),
            ("import/<slug:kind>/confirm/<slug:upload_id>/", "import_confirm", confirm_import),
            ("import/<slug:kind>/template.<slug:extension>", "import_template", download_template),
        )
    ),
]
