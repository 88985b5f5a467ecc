from typing import Any

from django.contrib import admin
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.http import HttpRequest

from accounts.models import User
from backoffice.access import get_user
from backoffice.base import ReadOnlyAdmin
from backoffice.display import render_pairs, render_record_link
from dashboards.history.names import MODELS_BY_ENTITY_TYPE
from dashboards.history.selectors import add_names
from dashboards.history.wording import (
    format_entity_type,
    format_identifier,
    format_record,
    list_changes,
)
from history.models import HistoryEntry


def list_admin_entity_types() -> list[str]:
    """The entity types that have a page in the back office."""
    models = MODELS_BY_ENTITY_TYPE.items()
    return [entity_type for entity_type, model in models if admin.site.is_registered(model)]


def attach_names(entries: list[Any], user: User) -> None:
    """Set each entry's `named_entry`, with one query for each entity type."""
    for entry, named_entry in zip(entries, add_names(entries, user), strict=True):
        entry.named_entry = named_entry


class EntityTypeFilter(admin.SimpleListFilter):
    title = "record type"
    parameter_name = "entity_type"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        choices = [(name, format_entity_type(name)) for name in list_admin_entity_types()]
        return sorted(choices, key=lambda choice: choice[1].lower())

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(entity_type=self.value()) if self.value() else queryset


@admin.register(HistoryEntry)
class HistoryAdmin(ReadOnlyAdmin[HistoryEntry]):
    description = "Every change, with who made it and when."
    list_display = ("at", "render_record", "format_action", "format_actor", "render_edits")
    list_filter = (EntityTypeFilter,)
    link_filter_fields = ("entity_id",)
    ordering = ("-at",)
    fields = ("at", "render_record", "format_action", "format_actor", "render_changes", "reason")

    def get_queryset(self, request: HttpRequest) -> QuerySet[HistoryEntry]:
        # A transferred report's tasks and duplicates can be changed by another agency's staff.
        actors = User.objects.filter(Q(agency=OuterRef("agency_id")) | Q(is_superuser=True))
        actor_names = actors.filter(pk=OuterRef("actor_id")).values("name")
        return super().get_queryset(request).annotate(actor_name=Subquery(actor_names))

    def get_changelist_instance(self, request: HttpRequest) -> Any:
        changelist = super().get_changelist_instance(request)
        attach_names(list(changelist.result_list), get_user(request))
        return changelist

    def get_object(
        self, request: HttpRequest, object_id: str, from_field: str | None = None
    ) -> HistoryEntry | None:
        entry = super().get_object(request, object_id, from_field)
        if entry:
            attach_names([entry], get_user(request))
        return entry

    def get_record_title(self, record: HistoryEntry) -> str:
        return f"{format_entity_type(record.entity_type)}: {self.format_action(record).lower()}"

    @admin.display(description="record")
    def render_record(self, entry: Any) -> str:
        label = format_record(entry.named_entry)
        if entry.after is None or entry.entity_type not in list_admin_entity_types():
            return label
        model = MODELS_BY_ENTITY_TYPE[entry.entity_type]
        return render_record_link(model(id=entry.entity_id), label)

    @admin.display(description="action")
    def format_action(self, entry: HistoryEntry) -> str:
        return format_identifier(entry.action)

    @admin.display(description="by")
    def format_actor(self, entry: Any) -> str:
        return str(
            entry.actor_name or ("Another agency" if entry.actor_id else "Citizen or system")
        )

    @admin.display(description="values")
    def render_changes(self, entry: Any) -> str:
        return render_pairs(list_changes(entry.named_entry))

    @admin.display(description="changes")
    def render_edits(self, entry: Any) -> str:
        changes = list_changes(entry.named_entry) if entry.before and entry.after else []
        return render_pairs([*changes, ("Reason", entry.reason)] if entry.reason else changes)
