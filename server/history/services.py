from typing import Any, Protocol

from django.db import transaction
from django.utils.text import camel_case_to_spaces

from core.models import BaseModel
from core.text import convert_to_camel_case
from history.models import HistoryEntry

Snapshot = dict[str, Any]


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
def delete_with_history(record: BaseModel, *, actor: Actor | None) -> None:
    before = take_snapshot(record)
    build_history_entry(record, actor=actor, action="deleted", before=before, after=None).save()
    record.delete()
