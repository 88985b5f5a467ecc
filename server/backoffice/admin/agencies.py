from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.gis.geos import MultiPolygon
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from accounts.models import Agency
from backoffice.access import can_view_agency_data, get_user
from backoffice.base import ScopedAdmin
from backoffice.boundaries import parse_boundary
from backoffice.forms import RecordForm
from backoffice.uploads import LimitedFileField
from core.categories import ReportCategory
from history.services import save_with_history

OUTLINE_SIZE_PX = 240


def build_outline_path(area: Any) -> str:
    """SVG path data for `area`, scaled so that its longer side is OUTLINE_SIZE_PX."""
    west, south, east, north = area.extent
    scale = OUTLINE_SIZE_PX / max(east - west, north - south)
    outline = area.simplify(0.5 / scale, preserve_topology=True)
    polygons = outline.coords if isinstance(outline, MultiPolygon) else [outline.coords]
    return "".join(
        "M" + " ".join(f"{(x - west) * scale:.1f},{(north - y) * scale:.1f}" for x, y in ring) + "Z"
        for polygon in polygons
        for ring in polygon
    )


class AgencyForm(RecordForm):
    boundary_file = LimitedFileField(
        help_text="GeoJSON in WGS 84: a Polygon, MultiPolygon, Feature or FeatureCollection. "
        "New reports inside it go to this agency.",
        widget=forms.FileInput(attrs={"accept": ".geojson,.json"}),
    )
    categories = forms.MultipleChoiceField(
        choices=ReportCategory,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="The report categories that this agency handles. Tick none for all.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if "boundary_file" in self.fields:
            self.fields["boundary_file"].required = self.is_new

    def clean_boundary_file(self) -> Any:
        upload = self.cleaned_data["boundary_file"]
        if upload:
            self.instance.area_polygon = parse_boundary(upload.read())
        return upload


class AgencyAdmin(ScopedAdmin[Agency]):
    description = "Names, boundaries and report categories."
    form = AgencyForm
    list_display = ("name", "name_bn", "format_categories")
    search_fields = ("name", "name_bn")
    ordering = ("name",)
    readonly_fields = ("render_boundary", "format_categories")

    def has_view_permission(self, request: HttpRequest, obj: Agency | None = None) -> bool:
        return self.has_change_permission(request) or can_view_agency_data(request)

    def has_change_permission(self, request: HttpRequest, obj: Agency | None = None) -> bool:
        return request.user.is_superuser

    def scope_records(self, request: HttpRequest, records: QuerySet[Agency]) -> QuerySet[Agency]:
        user = get_user(request)
        agencies = records if user.is_superuser else records.filter(pk=user.agency_id)
        return agencies.defer("area_polygon")

    def get_fields(self, request: HttpRequest, obj: Agency | None = None) -> Any:
        if not self.has_change_permission(request):
            return ("name", "name_bn", "render_boundary", "format_categories")
        outline_fields = ("render_boundary",) if obj else ()
        return ("name", "name_bn", *outline_fields, "boundary_file", "categories")

    @admin.display(description="categories")
    def format_categories(self, agency: Agency) -> str:
        return ", ".join(ReportCategory(value).label for value in agency.categories) or "All"

    @admin.display(description="boundary")
    def render_boundary(self, agency: Agency) -> str:
        west, south, east, north = agency.area_polygon.extent
        return format_html(
            '<svg class="boundary" role="img" aria-label="Outline" viewBox="0 0 {0} {0}">'
            '<path fill-rule="evenodd" d="{1}"/></svg>{2}',
            OUTLINE_SIZE_PX,
            build_outline_path(agency.area_polygon),
            f"Latitude {south:.4f} to {north:.4f}, longitude {west:.4f} to {east:.4f}",
        )

    def save_model(self, request: HttpRequest, obj: Agency, form: Any, change: bool) -> None:
        action = "boundary_changed" if change and form.cleaned_data["boundary_file"] else ""
        save_with_history(obj, actor=get_user(request), action=action)
