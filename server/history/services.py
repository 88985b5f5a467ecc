from collections.abc import Sequence
from typing import Any, Protocol, TypeVar

from django.db import transaction
from django.utils.text import camel_case_to_spaces

from core.models import BaseModel
from core.text import convert_to_camel_case
from history.models import HistoryEntry

Snapshot = dict[str, Any]
RecordT = TypeVar("RecordT", bound=BaseModel)

BATCH_SIZE = 1000


class Actor(Protocol):
    @property
    def history_actor_id(self) -> str | None: ...


def get_entity_type(model: type[BaseModel]) -> str:
    """The model's name in snake_case, such as `public_report`."""
    return camel_case_to_spaces(model.__name__).replace(" ", "_")


def take_snapshot(record: BaseModel) -> Snapshot:
    return {convert_to_camel_case(name): getattr(record, name) for name in record.history_fields}


def build_history_entry(
    record: BaseModel,
    *,
    actor: Actor | None,
    action: str,
    before: Snapshot | None,
    after: Snapshot | None,
    reason: str = "",
) -> HistoryEntry:
    """An unsaved entry, for writes that `save_with_history` cannot express, such as bulk ones."""
    return HistoryEntry(
        entity_type=get_entity_type(type(record)),
        entity_id=record.id,
        agency_id=getattr(record, "agency_id", None),
        project_id=getattr(record, "project_id", None),
        actor_id=actor.history_actor_id if actor else None,
        action=action,
        before=before,
        after=after,
        reason=reason,
    )


@transaction.atomic(savepoint=False)
def save_with_history(
    record: BaseModel, *, actor: Actor | None, action: str = "", reason: str = ""
) -> None:
    """Save `record` with a history entry whose `action` defaults to `created` or `updated`.

    Every column is written, so a caller that races other writers must load `record` with
    `select_for_update`. An `updated` entry that would show no difference is left out.
    """
    before = None
    if not record._state.adding:
        before = take_snapshot(type(record)._default_manager.get(pk=record.pk))
    record.save()
    after = take_snapshot(record)
    if action or before != after:
        action = action or ("created" if before is None else "updated")
        build_history_entry(
            record, actor=actor, action=action, before=before, after=after, reason=reason
        ).save()


@transaction.atomic(savepoint=False)
def save_all_with_history(
    model: type[RecordT],
    records: Sequence[RecordT],
    *,
    actor: Actor | None,
    extra_fields: Sequence[str] = (),
) -> None:
    """Create or update `records` in a few queries per batch, skipping the unchanged ones.

    An update writes only the model's `history_fields` and `extra_fields`.
    """
    field_names = [*model.history_fields, *extra_fields]
    existing_ids = [record.id for record in records if not record._state.adding]
    rows = model._default_manager.filter(pk__in=existing_ids).order_by("id")
    stored_records = {row.id: row for row in rows.select_for_update(no_key=True)}
    changed_records = [
        record
        for record in records
        if (stored := stored_records.get(record.id))
        and any(getattr(record, name) != getattr(stored, name) for name in field_names)
    ]
    written_records = changed_records + [record for record in records if record._state.adding]
    model._default_manager.bulk_create(
        written_records,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=field_names,
    )
    snapshots = {record.id: take_snapshot(stored_records[record.id]) for record in changed_records}
    entries = [
        build_history_entry(
            record,
            actor=actor,
            action="updated" if record.id in snapshots else "created",
            before=snapshots.get(record.id),
            after=take_snapshot(record),
        )
        for record in written_records
    ]
    HistoryEntry.objects.bulk_create(entries, batch_size=BATCH_SIZE)


@transaction.atomic(savepoint=False)
def delete_with_history(record: BaseModel, *, actor: Actor | None) -> None:
    before = take_snapshot(record)
    build_history_entry(record, actor=actor, action="deleted", before=before, after=None).save()
    record.delete()
