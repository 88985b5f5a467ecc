from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, cast

from django.contrib import admin
from django.contrib.auth.views import PasswordChangeView
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponseBase
from django.template.response import TemplateResponse
from django.urls import path, reverse

from backoffice.access import can_view_agency_data
from backoffice.password_forms import OwnPasswordForm

# By app label, in the order in which an agency is set up.
SECTION_NAMES = {
    "accounts": "Agency",
    "projects": "Projects",
    "assets": "Assets",
    "fieldwork": "Field work",
    "reports": "Reports",
    "billing": "Billing",
    "history": "History",
    "integrations": "Data exchange",
}
PAGE_SECTION = "integrations"


@dataclass(frozen=True, kw_only=True)
class AdminPage:
    """A view that belongs to no model. One with a `title` is listed under Data exchange."""

    route: str
    url_name: str
    view: Callable[..., HttpResponseBase]
    title: str = ""
    description: str = ""
    is_allowed: Callable[[HttpRequest], bool] = can_view_agency_data

    def handle_request(self, request: HttpRequest, **path_parameters: Any) -> Any:
        if not self.is_allowed(request):
            raise PermissionDenied
        return self.view(request, **path_parameters)


class BackOfficeSite(admin.AdminSite):
    site_header = "Nojor"
    site_title = "Nojor back office"
    index_title = "Back office"
    site_url = None
    empty_value_display = "—"

    def __init__(self, name: str = "admin") -> None:
        super().__init__(name)
        self.pages: list[AdminPage] = []
        self.disable_action("delete_selected")

    def get_urls(self) -> list[Any]:
        page_urls = [
            path(page.route, self.admin_view(page.handle_request), name=page.url_name)
            for page in self.pages
        ]
        return page_urls + super().get_urls()

    def password_change(self, request: HttpRequest, extra_context: Any = None) -> Any:
        view = PasswordChangeView.as_view(
            form_class=OwnPasswordForm,
            success_url=reverse("admin:password_change_done"),
            extra_context=self.each_context(request),
        )
        return view(request)

    def list_page_entries(self, request: HttpRequest) -> list[dict[str, Any]]:
        return [
            {
                "name": page.title,
                "object_name": page.url_name,
                "description": page.description,
                "admin_url": reverse(f"admin:{page.url_name}"),
            }
            for page in self.pages
            if page.title and page.is_allowed(request)
        ]

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        entries: dict[str, list[dict[str, Any]]] = {label: [] for label in SECTION_NAMES}
        entries[PAGE_SECTION] += self.list_page_entries(request)
        for app in super().get_app_list(request):
            for entry in app["models"]:
                model_admin = self.get_model_admin(entry["model"])
                entry["description"] = getattr(model_admin, "description", "")
                entry["position"] = getattr(model_admin, "menu_position", 0)
                entries[app["app_label"]].append(entry)
        return [
            {
                "name": name,
                "app_label": label,
                "app_url": entries[label][0]["admin_url"],
                "models": sorted(entries[label], key=lambda entry: entry.get("position", 0)),
            }
            for label, name in SECTION_NAMES.items()
            if entries[label] and app_label in (None, label)
        ]


def register_page(page: AdminPage) -> None:
    """Call it from an app's `admin` module."""
    cast(BackOfficeSite, admin.site).pages.append(page)


def render_page(request: HttpRequest, template_name: str, **context: Any) -> TemplateResponse:
    """Render a template that extends `admin/base_site.html`. `context` needs a `title`."""
    return TemplateResponse(request, template_name, {**admin.site.each_context(request), **context})
