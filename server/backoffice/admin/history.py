from typing import Any

from django.contrib import admin
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.http import HttpRequest
from django.utils.text import camel_case_to_spaces, capfirst

from accounts.models import User
from backoffice.base import ReadOnlyAdmin
from backoffice.display import render_pairs, render_record_link
from history.models import HistoryEntry
from history.services import get_entity_type

# The snapshot keys that can name a record, in order of preference.
TITLE_KEYS = ("name", "title", "number", "reference", "billNo")
CHOICE_KEYS = ("status", "reviewStatus", "category", "condition", "type", "role")


def format_identifier(identifier: str) -> str:
    return camel_case_to_spaces(identifier).replace("_", " ").capitalize()


def format_value(key: str, value: Any) -> str:
    if key in CHOICE_KEYS and value:
        return format_identifier(value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, list):
        value = ", ".join(map(str, value))
    return "—" if value in (None, "") else str(value)


def list_changes(entry: HistoryEntry) -> list[tuple[str, str]]:
    if entry.before is None or entry.after is None:
        snapshot = entry.after or entry.before or {}
        return [
            (format_identifier(key), format_value(key, value)) for key, value in snapshot.items()
        ]
    return [
        (
            format_identifier(key),
            f"{format_value(key, entry.before.get(key))} → {format_value(key, value)}",
        )
        for key, value in entry.after.items()
        if value != entry.before.get(key)
    ]


def get_models_by_entity_type() -> dict[str, Any]:
    models: list[Any] = [
        model for model in admin.site._registry if hasattr(model, "history_fields")
    ]
    return {get_entity_type(model): model for model in models}


class EntityTypeFilter(admin.SimpleListFilter):
    title = "record type"
    parameter_name = "entity_type"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        models = get_models_by_entity_type().items()
        labels = [(name, capfirst(model._meta.verbose_name)) for name, model in models]
        return sorted(labels, key=lambda choice: choice[1])

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(entity_type=self.value()) if self.value() else queryset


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

    def get_record_title(self, record: HistoryEntry) -> str:
        return f"{format_identifier(record.entity_type)}: {self.format_action(record).lower()}"

    @admin.display(description="record")
    def render_record(self, entry: HistoryEntry) -> str:
        snapshot = entry.after or entry.before or {}
        model = get_models_by_entity_type().get(entry.entity_type)
        kind = model._meta.verbose_name if model else format_identifier(entry.entity_type)
        names = [snapshot[key] for key in TITLE_KEYS if snapshot.get(key)]
        label = ": ".join([capfirst(kind), *names[:1]])
        if model is None or entry.after is None:
            return label
        return render_record_link(model(pk=entry.entity_id), label)

    @admin.display(description="action")
    def format_action(self, entry: HistoryEntry) -> str:
        return format_identifier(entry.action)

    @admin.display(description="by")
    def format_actor(self, entry: Any) -> str:
        return str(
            entry.actor_name or ("Another agency" if entry.actor_id else "Citizen or system")
        )

    @admin.display(description="values")
    def render_changes(self, entry: HistoryEntry) -> str:
        return render_pairs(list_changes(entry))

    @admin.display(description="changes")
    def render_edits(self, entry: HistoryEntry) -> str:
        changes = list_changes(entry) if entry.before and entry.after else []
        return render_pairs([*changes, ("Reason", entry.reason)] if entry.reason else changes)
