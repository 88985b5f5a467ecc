from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse

from backoffice.access import get_user
from backoffice.base import ScopedAdmin
from backoffice.display import render_chip
from backoffice.forms import RecordForm
from backoffice.site import render_page
from integrations.keys.services import issue_api_key, revoke_api_key
from integrations.models import ApiKey


class ApiKeyForm(RecordForm):
    should_revoke = forms.BooleanField(
        label="Revoke this key",
        required=False,
        help_text="The system that uses it loses access at once. This cannot be undone.",
    )


class ApiKeyAdmin(ScopedAdmin[ApiKey]):
    description = "Let your other systems follow changes and update reports."
    menu_position = 1
    form = ApiKeyForm
    list_display = ("name", "prefix", "render_status", "last_used_at")
    readonly_fields = ("prefix", "render_status", "last_used_at", "get_jurisdiction_id")
    ordering = ("-is_active", "name")

    @admin.display(description="status", ordering="is_active")
    def render_status(self, api_key: ApiKey) -> str:
        if api_key.is_active:
            return render_chip("Active", "green")
        return render_chip("Revoked", "grey")

    @admin.display(description="Open311 jurisdiction")
    def get_jurisdiction_id(self, api_key: ApiKey) -> str:
        return api_key.agency_id

    def has_change_permission(self, request: HttpRequest, obj: ApiKey | None = None) -> bool:
        return super().has_change_permission(request, obj) and (obj is None or obj.is_active)

    def get_fields(self, request: HttpRequest, obj: ApiKey | None = None) -> list[Any]:
        if obj is None:
            return ["name"]
        fields = ["name", *self.readonly_fields]
        return [*fields, "should_revoke"] if self.has_change_permission(request, obj) else fields

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context.update(show_save_and_add_another=False, show_save_and_continue=False)
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if not change:
            # Not a column: it exists only until `response_add` has shown it.
            obj.secret = issue_api_key(obj, actor=get_user(request))
        elif form.cleaned_data["should_revoke"]:
            revoke_api_key(obj, actor=get_user(request))
        else:
            super().save_model(request, obj, form, change)

    def response_add(
        self, request: HttpRequest, obj: ApiKey, post_url_continue: str | None = None
    ) -> HttpResponse:
        """A redirect would have to keep the secret in a cookie or in the session table."""
        return render_page(
            request,
            "integrations/api_key_created.html",
            title=f"API key for {obj.name}",
            api_key=obj,
            origin=request.build_absolute_uri("/"),
        )
