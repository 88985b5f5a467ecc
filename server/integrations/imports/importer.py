from abc import ABC, abstractmethod
from collections.abc import Iterable, Sequence
from typing import Any, ClassVar, Generic, TypeVar

from django.core.exceptions import ValidationError
from django.db.models import QuerySet

from accounts.models import User
from accounts.scoping import scope_queryset
from core.models import BaseModel
from core.text import convert_digits_to_ascii
from integrations.imports.columns import Column

RecordT = TypeVar("RecordT", bound=BaseModel)

# One row's parsed cells by column name. An empty cell has no entry.
Values = dict[str, Any]


class Importer(ABC, Generic[RecordT]):
    """Maps the rows of one file to records of the actor's agency. Use it in a transaction.

    A method that receives one row's `values` raises `ValidationError`, keyed by column name.
    """

    kind: ClassVar[str]
    columns: ClassVar[Sequence[Column]]
    model: type[RecordT]

    def __init__(self, actor: User) -> None:
        self.actor = actor

    def lock_records(self, records: QuerySet[RecordT]) -> QuerySet[RecordT]:
        own_records = scope_queryset(records, self.actor).order_by("id")
        return own_records.select_for_update(no_key=True, of=("self",))

    @abstractmethod
    def load_records(self, rows: Sequence[Values]) -> None:
        """Fetch everything that the other methods need, in a constant number of queries."""

    @abstractmethod
    def get_keys(self, values: Values) -> dict[str, str]:
        """The row's identifiers by column name, which no other row may repeat."""

    @abstractmethod
    def find_record(self, values: Values) -> RecordT | None:
        """The stored record that the row updates."""

    @abstractmethod
    def apply_values(self, record: RecordT, values: Values) -> None: ...

    @abstractmethod
    def describe_record(self, record: RecordT) -> Values:
        """The record's value for each column."""

    @abstractmethod
    def save_records(self, records: Sequence[RecordT]) -> None: ...


def collect_values(rows: Iterable[Values], column_name: str) -> list[Any]:
    return [values[column_name] for values in rows if column_name in values]


def copy_values(record: BaseModel, values: Values, attributes: dict[str, str]) -> None:
    """`attributes` maps column names to attribute names. An empty cell changes nothing."""
    for column_name, attribute in attributes.items():
        if column_name in values:
            setattr(record, attribute, values[column_name])


def read_values(record: BaseModel, attributes: dict[str, str]) -> Values:
    return {name: getattr(record, attribute) for name, attribute in attributes.items()}


def build_reference_key(text: str) -> str:
    return " ".join(convert_digits_to_ascii(text).casefold().split())


class ReferenceIndex(Generic[RecordT]):
    """Finds the related record that a cell names by its name or its external reference."""

    def __init__(self, column_name: str, records: QuerySet[Any]) -> None:
        self.column_name = column_name
        self.records_by_key: dict[str, list[Any]] = {}
        for record in records:
            labels = (record.name, getattr(record, "external_ref", ""))
            for key in set(map(build_reference_key, labels)):
                self.records_by_key.setdefault(key, []).append(record)

    def get_record(self, text: str, *, current_id: str | None) -> RecordT:
        """The record with `current_id` matches even when it is archived or shares its name."""
        candidates = self.records_by_key.get(build_reference_key(text), [])
        matches: list[RecordT] = [record for record in candidates if record.id == current_id] or [
            record for record in candidates if not record.is_archived
        ]
        if len(matches) == 1:
            return matches[0]
        kind = self.column_name
        if matches:
            message = f"“{text}” matches {len(matches)} {kind}s. Use a unique name or externalRef."
        else:
            message = f"No {kind} in use is called “{text}”. Add it first, or check the spelling."
        raise ValidationError({kind: message})
