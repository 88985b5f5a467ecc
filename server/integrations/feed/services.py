"""The change feed: an agency's history entries, numbered in the order in which they are first read.

History ids are assigned before commit, so a consumer that followed them would skip an entry whose
transaction commits late. A position is assigned only to a committed entry, and is greater than
every position that a consumer has seen.
"""

from dataclasses import dataclass

from django.db import connection, transaction

from core.errors import ConflictError
from core.idempotency import acquire_transaction_lock
from history.models import HistoryEntry
from integrations.models import FeedEntry
from projects.models import Project

INITIAL_CURSOR = "0.0"
CURSOR_PATTERN = r"^[0-9]{1,18}\.[0-9]{1,18}$"

# A writer locks a record before it adds history, so id order is the order of one record's changes.
# With a plain `agency_id =`, the planner can walk the primary key through every numbered row.
# ANY keeps agency_id in the sort order, which only the `feed_pending` index provides.
ASSIGN_POSITIONS_SQL = """
UPDATE integrations_feedentry AS entry
SET position = pending.ordinal + (
    SELECT coalesce(max(position), 0) FROM integrations_feedentry
    WHERE agency_id = %(agency_id)s AND position IS NOT NULL
)
FROM (
    SELECT history_entry_id, row_number() OVER (ORDER BY agency_id, history_entry_id) AS ordinal
    FROM integrations_feedentry
    WHERE agency_id = ANY(ARRAY[%(agency_id)s]) AND position IS NULL
    ORDER BY agency_id, history_entry_id
    LIMIT %(limit)s
) AS pending
WHERE entry.history_entry_id = pending.history_entry_id
"""


@dataclass(frozen=True)
class Change:
    cursor: str
    entry: HistoryEntry
    external_ref: str | None


@dataclass(frozen=True)
class ChangePage:
    results: list[Change]
    next: str
    has_more: bool


@transaction.atomic
def assign_positions(agency_id: str, *, limit: int) -> None:
    acquire_transaction_lock(f"feed:{agency_id}")
    with connection.cursor() as database_cursor:
        database_cursor.execute(ASSIGN_POSITIONS_SQL, {"agency_id": agency_id, "limit": limit})


def resolve_position(agency_id: str, cursor: str) -> int:
    """`cursor` is `<position>.<history id>`, so one that this feed never issued is detectable."""
    position, history_entry_id = map(int, cursor.split("."))
    cursor_entry = FeedEntry.objects.filter(
        pk=history_entry_id, agency_id=agency_id, position=position
    )
    if cursor != INITIAL_CURSOR and not cursor_entry.exists():
        raise ConflictError(
            "unknown_cursor",
            f"cursor {cursor} is not in this agency's feed; restart without a cursor",
            field="cursor",
        )
    return position


def read_changes(agency_id: str, *, cursor: str, limit: int) -> ChangePage:
    position = resolve_position(agency_id, cursor)
    assign_positions(agency_id, limit=limit + 1)
    unread_entries = FeedEntry.objects.filter(agency_id=agency_id, position__gt=position)
    feed_entries = list(unread_entries.order_by("position")[: limit + 1])
    entries = HistoryEntry.objects.in_bulk([feed_entry.pk for feed_entry in feed_entries])
    projects = Project.objects.filter(pk__in={entry.project_id for entry in entries.values()})
    external_refs: dict[str | None, str] = dict(projects.values_list("pk", "external_ref"))

    changes = [
        Change(
            cursor=f"{feed_entry.position}.{feed_entry.pk}",
            entry=entries[feed_entry.pk],
            external_ref=external_refs.get(entries[feed_entry.pk].project_id) or None,
        )
        for feed_entry in feed_entries[:limit]
    ]
    return ChangePage(
        results=changes,
        next=changes[-1].cursor if changes else cursor,
        has_more=len(feed_entries) > limit,
    )
