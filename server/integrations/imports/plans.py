"""Works out what a file would change, without saving anything."""

from dataclasses import dataclass, field
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError

from integrations.imports.importer import Importer, Values
from integrations.imports.tables import Table, TableRow

SURPLUS_CELLS_MESSAGE = (
    "The row has more cells than there are headings. Give every column a heading, and put "
    "quotation marks around text that contains the separator."
)


@dataclass(frozen=True, order=True)
class RowError:
    row_number: int
    column_name: str
    message: str


@dataclass(frozen=True)
class RowChange:
    row_number: int
    record: Any
    # None for a new record.
    before: Values | None
    after: Values


@dataclass
class ImportPlan:
    ignored_titles: list[str]
    errors: list[RowError] = field(default_factory=list)
    created: list[RowChange] = field(default_factory=list)
    updated: list[RowChange] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def changes(self) -> list[RowChange]:
        return self.updated + self.created

    @property
    def error_row_count(self) -> int:
        return len({error.row_number for error in self.errors})

    def add_errors(self, row_number: int, error: ValidationError) -> None:
        self.errors += [
            RowError(row_number, "" if column_name == NON_FIELD_ERRORS else column_name, message)
            for column_name, messages in error.message_dict.items()
            for message in messages
        ]

    def add_change(self, change: RowChange) -> None:
        if change.before is None:
            self.created.append(change)
        elif change.before != change.after:
            self.updated.append(change)
        else:
            self.unchanged_count += 1


def parse_row(importer: Importer[Any], row: TableRow) -> Values:
    if row.has_surplus_cells:
        raise ValidationError({NON_FIELD_ERRORS: SURPLUS_CELLS_MESSAGE})
    values, errors = {}, {}
    for column in importer.columns:
        try:
            values[column.name] = column.parse_cell(row.cells.get(column.name, ""))
        except ValidationError as error:
            errors[column.name] = error
    if errors:
        raise ValidationError(errors)
    return {name: value for name, value in values.items() if value is not None}


class ChangeBuilder:
    """Applies rows to records in memory, and refuses a second row for the same record."""

    def __init__(self, importer: Importer[Any]) -> None:
        self.importer = importer
        self.row_numbers_by_key: dict[tuple[str, str], int] = {}

    def claim_key(self, row_number: int, column_name: str, key: str) -> None:
        first_row_number = self.row_numbers_by_key.setdefault((column_name, key), row_number)
        if first_row_number != row_number:
            message = f"Row {first_row_number} is the same record. Remove or correct one of them."
            raise ValidationError({column_name: message})

    def build_change(self, row_number: int, values: Values) -> RowChange:
        for column_name, key in self.importer.get_keys(values).items():
            self.claim_key(row_number, column_name, key)
        record = self.importer.find_record(values)
        if record is None:
            record, before = self.importer.model(agency_id=self.importer.actor.agency_id), None
        else:
            self.claim_key(row_number, NON_FIELD_ERRORS, record.id)
            before = self.importer.describe_record(record)
        self.importer.apply_values(record, values)
        return RowChange(row_number, record, before, self.importer.describe_record(record))


def build_plan(importer: Importer[Any], table: Table) -> ImportPlan:
    plan = ImportPlan(table.ignored_titles)
    values_by_row_number = {}
    for row in table.rows:
        try:
            values_by_row_number[row.number] = parse_row(importer, row)
        except ValidationError as error:
            plan.add_errors(row.number, error)

    importer.load_records(list(values_by_row_number.values()))
    builder = ChangeBuilder(importer)
    for row_number, values in values_by_row_number.items():
        try:
            plan.add_change(builder.build_change(row_number, values))
        except ValidationError as error:
            plan.add_errors(row_number, error)
    plan.errors.sort()
    return plan
