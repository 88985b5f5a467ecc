"""The classes that every model admin extends."""

from typing import Any, TypeVar

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.utils import unquote
from django.core.exceptions import PermissionDenied
from django.db import IntegrityError
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.urls import reverse

from accounts.scoping import scope_queryset
from backoffice.access import can_edit_agency_data, can_view_agency_data, get_user
from backoffice.forms import RecordForm, build_plain_form_field
from backoffice.lists import ArchivedFilter, CappedPaginator, ScopedRelatedFilter
from core.errors import ApiError
from core.models import ArchivableModel
from core.text import list_digit_spellings, normalize_text
from history.services import save_with_history

ModelT = TypeVar("ModelT", bound=Model)

FILTER_OPERATORS = ("", "exact", "id__exact", "isnull", "gte", "lt")
CONFLICT_MESSAGE = "Someone saved a conflicting record at the same moment."


class ScopedFieldsMixin(admin.options.BaseModelAdmin[Any]):
    """Limits every relation field to the user's agency, in a model admin or an inline."""

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        if db_field.is_relation:
            records = db_field.related_model._default_manager.all()
            kwargs.setdefault("queryset", scope_queryset(records, get_user(request)))
        elif not db_field.choices and (form_field := build_plain_form_field(db_field)):
            return form_field
        return super().formfield_for_dbfield(db_field, request, **kwargs)


class ScopedAdmin(ScopedFieldsMixin, admin.ModelAdmin[ModelT]):
    """Managers edit their agency's records, auditors view them, and nobody deletes them."""

    description = ""
    menu_position = 0
    # The kind of import that the list offers, if any.
    import_kind = ""
    # Fields that a link may filter the list by, besides those in `list_filter`.
    link_filter_fields: tuple[str, ...] = ()

    form: type[forms.ModelForm[Any]] = RecordForm
    paginator = CappedPaginator
    list_per_page = 50
    list_max_show_all = 0
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.has_view_permission(request)

    def has_view_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return can_view_agency_data(request)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return self.has_change_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return can_edit_agency_data(request)

    def has_delete_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    def scope_records(self, request: HttpRequest, records: QuerySet[ModelT]) -> QuerySet[ModelT]:
        return scope_queryset(records, get_user(request))

    def get_queryset(self, request: HttpRequest) -> QuerySet[ModelT]:
        return self.scope_records(request, super().get_queryset(request))

    def get_object(
        self, request: HttpRequest, object_id: str, from_field: str | None = None
    ) -> ModelT | None:
        """A form saves every column, so its record is locked against other writers."""
        record = super().get_object(request, object_id, from_field)
        if record and request.method == "POST" and self.has_change_permission(request, record):
            locked_records = self.model._default_manager.select_for_update(no_key=True)
            return locked_records.get(pk=record.pk)
        return record

    def get_list_filter(self, request: HttpRequest) -> list[Any]:
        filters: list[Any] = [
            (name, ScopedRelatedFilter)
            if isinstance(name, str) and self.opts.get_field(name).is_relation
            else name
            for name in self.list_filter
        ]
        return [*filters, ArchivedFilter] if issubclass(self.model, ArchivableModel) else filters

    def lookup_allowed(self, lookup: str, value: Any, request: HttpRequest | None = None) -> bool:
        """Django allows a filter on any column, which would disclose reporters and hashes."""
        field_name, _, operator = lookup.partition("__")
        parameters = [getattr(entry, "parameter_name", entry) for entry in self.list_filter]
        allowed_names = (*parameters, *self.link_filter_fields, ArchivedFilter.parameter_name)
        return field_name in allowed_names and operator in FILTER_OPERATORS

    def search_records(
        self, request: HttpRequest, records: QuerySet[ModelT], text: str
    ) -> QuerySet[ModelT]:
        matches = records.none()
        for variant in list_digit_spellings(text):
            matches |= super().get_search_results(request, records, variant)[0]
        return matches

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[ModelT], search_term: str
    ) -> tuple[QuerySet[ModelT], bool]:
        is_autocomplete = request.path == reverse("admin:autocomplete")
        if is_autocomplete and issubclass(self.model, ArchivableModel):
            queryset = queryset.filter(is_archived=False)
        text = normalize_text(search_term)
        return (self.search_records(request, queryset, text) if text else queryset), False

    def get_form(
        self, request: HttpRequest, obj: ModelT | None = None, change: bool = False, **kwargs: Any
    ) -> Any:
        form_class: Any = super().get_form(request, obj, change, **kwargs)
        form_class.new_record_agency_id = get_user(request).agency_id
        return form_class

    def get_action_choices(self, request: HttpRequest, default_choices: Any = None) -> Any:
        return super().get_action_choices(request, [("", "Choose for the ticked rows…")])

    def get_record_title(self, record: ModelT) -> str:
        return str(record)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if record := context["original"]:
            context.update(title=self.get_record_title(record), subtitle=None)
        return super().render_change_form(request, context, *args, **kwargs)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        """Forms catch invalid input, so only the loser of a race reaches the handler."""
        try:
            return super().changeform_view(request, *args, **kwargs)
        except (ApiError, IntegrityError) as error:
            cause = error.detail if isinstance(error, ApiError) else CONFLICT_MESSAGE
            messages.error(request, f"Nothing was saved. {cause}")
            return HttpResponseRedirect(request.get_full_path())

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        # An edit that the snapshots do not show is recorded only with an explicit action.
        action = "updated" if change and form.has_change_outside_snapshot() else ""
        reason = form.cleaned_data.get("reason", "")
        save_with_history(obj, actor=get_user(request), action=action, reason=reason)

    def construct_change_message(self, *args: Any, **kwargs: Any) -> list[Any]:
        return []

    def log_addition(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        """`HistoryEntry` replaces Django's own log."""

    def log_change(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        """`HistoryEntry` replaces Django's own log."""

    def history_view(
        self, request: HttpRequest, object_id: str, extra_context: Any = None
    ) -> HttpResponse:
        record = super().get_object(request, unquote(object_id))
        if record is None or not self.has_view_permission(request, record):
            raise PermissionDenied
        url = reverse("admin:history_historyentry_changelist")
        return HttpResponseRedirect(f"{url}?entity_id={record.pk}")


class ReadOnlyAdmin(ScopedAdmin[ModelT]):
    """For large tables that only the app writes. `ordering` must follow an index."""

    form = forms.ModelForm
    sortable_by = ()

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False


class ScopedInline(ScopedFieldsMixin, admin.options.InlineModelAdmin[Any, Any]):
    """Rows of a record that the parent admin has already scoped."""

    template = "admin/edit_inline/tabular.html"
    extra = 0

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        """A table's column headings are not labels of its inputs."""
        form_field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if form_field is not None:
            form_field.widget.attrs["aria-label"] = form_field.label
        return form_field

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return can_view_agency_data(request)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return can_edit_agency_data(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return can_edit_agency_data(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
