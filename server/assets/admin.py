from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse

from assets.labels import MAX_LABEL_COUNT, LabelLanguage, render_label_sheet
from assets.models import Asset, Component
from assets.search import build_name_filter
from assets.selectors import build_code_filter
from assets.services import save_assets, save_components
from backoffice.access import get_user
from backoffice.base import ScopedAdmin, ScopedInline
from backoffice.display import build_chip_column
from core.text import convert_digits_to_ascii
from notifications.services import publish_change


class ComponentInline(ScopedInline):
    model = Component
    fields = ("name", "condition", "is_archived")
    ordering = ("name",)

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        """An untouched row is not saved, so it cannot undo a condition approved in the meantime."""
        form_field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if db_field.name in self.fields:
            form_field.show_hidden_initial = True
        return form_field


@admin.register(Asset)
class AssetAdmin(ScopedAdmin[Asset]):
    description = "Public assets with their components and QR labels."
    import_kind = "assets"
    fields = (
        "name",
        "type",
        "condition",
        "qr_code",
        "site",
        "lat",
        "lng",
        "external_ref",
        "is_archived",
    )
    autocomplete_fields = ("site",)
    inlines = (ComponentInline,)
    list_display = ("name", "qr_code", "type", build_chip_column("condition"), "site")
    list_select_related = ("site",)
    list_filter = ("type", "condition", "created_at")
    # Five label sheets.
    list_per_page = 105
    search_fields = ("name",)
    search_help_text = "Search by name, code, external reference or site."
    ordering = ("name",)
    sortable_by = ("name",)
    actions = ("print_english_labels", "print_bangla_labels")

    def search_records(
        self, request: HttpRequest, records: QuerySet[Asset], text: str
    ) -> QuerySet[Asset]:
        assets = records.order_by().values("pk")
        matching_ids = assets.filter(build_name_filter(text)).union(
            assets.filter(build_code_filter(text)),
            assets.filter(external_ref=convert_digits_to_ascii(text)),
            assets.filter(site__name__icontains=text),
        )
        return records.filter(pk__in=matching_ids)

    def save_model(self, request: HttpRequest, obj: Asset, form: Any, change: bool) -> None:
        save_assets([obj], actor=get_user(request))
        publish_change(obj)

    def save_formset(self, request: HttpRequest, form: Any, formset: Any, change: bool) -> None:
        save_components(formset.save(commit=False), actor=get_user(request))

    def print_labels(
        self, request: HttpRequest, assets: QuerySet[Asset], language: LabelLanguage
    ) -> HttpResponse | None:
        selected_assets = list(assets[: MAX_LABEL_COUNT + 1])
        if len(selected_assets) > MAX_LABEL_COUNT:
            messages.error(request, f"Select at most {MAX_LABEL_COUNT:,} assets for one print run.")
            return None
        agency = get_user(request).agency
        return HttpResponse(render_label_sheet(selected_assets, agency=agency, language=language))

    @admin.action(description="Print labels in English", permissions=["view"])
    def print_english_labels(self, request: HttpRequest, assets: QuerySet[Asset]) -> Any:
        return self.print_labels(request, assets, "en")

    @admin.action(description="Print labels in Bangla", permissions=["view"])
    def print_bangla_labels(self, request: HttpRequest, assets: QuerySet[Asset]) -> Any:
        return self.print_labels(request, assets, "bn")
