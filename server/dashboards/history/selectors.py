from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from django.db.models import QuerySet

from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from core.filters import build_date_range_filter
from dashboards.history.names import RecordName, find_names
from dashboards.history.vocabulary import REFERENCE_FIELDS, SNAPSHOT_FIELDS
from history.models import HistoryEntry
from projects.models import Project

Reference = tuple[str, str]


@dataclass(frozen=True)
class NamedEntry:
    entry: HistoryEntry
    changed_fields: list[str]
    # The actor, the entity, and the records that the changed fields refer to.
    names: list[RecordName]


def select_history(
    user: User,
    *,
    entity_type: str = "",
    entity_id: str = "",
    project_id: str = "",
    from_date: date | None = None,
    to_date: date | None = None,
) -> QuerySet[HistoryEntry]:
    """Newest first. Both dates are inclusive, and are days of the configured time zone."""
    entries = scope_queryset(HistoryEntry.objects.all(), user)
    if entity_id:
        # A report's entries from before it was routed have no agency, and every supervisor saw it.
        unrouted_entries = HistoryEntry.objects.filter(agency_id=None, entity_type="public_report")
        entries = (entries | unrouted_entries).filter(entity_id=entity_id)
    if entity_type:
        entries = entries.filter(entity_type=entity_type)
    if project_id:
        project = get_scoped_record(Project.objects.all(), user, project_id)
        entries = entries.filter(project_id=project.id)
    entries = entries.filter(build_date_range_filter("at", from_date, to_date))
    return entries.order_by("-at", "-id")


def list_changed_fields(entry: HistoryEntry) -> list[str]:
    before, after = entry.before or {}, entry.after or {}
    return [field for field in SNAPSHOT_FIELDS if before.get(field) != after.get(field)]


def iterate_references(entry: HistoryEntry) -> Iterator[Reference]:
    yield entry.entity_type, entry.entity_id
    if entry.actor_id:
        yield "user", entry.actor_id
    if entry.entity_type == "payment_record":
        # A bill's number is unique only within its contract.
        yield "contract", (entry.after or entry.before or {})["contractId"]
    for field in REFERENCE_FIELDS.keys() & list_changed_fields(entry):
        for snapshot in (entry.before or {}, entry.after or {}):
            value = snapshot.get(field) or []
            for record_id in [value] if isinstance(value, str) else value:
                yield REFERENCE_FIELDS[field], record_id


def add_names(entries: Sequence[HistoryEntry], user: User) -> list[NamedEntry]:
    entry_references = [set(iterate_references(entry)) for entry in entries]
    names = find_names(set().union(*entry_references), user)
    return [
        NamedEntry(
            entry,
            changed_fields=list_changed_fields(entry),
            names=[names[reference] for reference in sorted(references) if reference in names],
        )
        for entry, references in zip(entries, entry_references, strict=True)
    ]
