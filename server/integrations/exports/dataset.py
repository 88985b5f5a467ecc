from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import Any

from django.db.models import QuerySet

from accounts.models import User
from accounts.scoping import scope_queryset
from core.filters import build_date_range_filter
from integrations.exports.batches import Row, iterate_batches


@dataclass(frozen=True, kw_only=True)
class Dataset:
    """One downloadable table. `name` appears in its URL and its file name."""

    name: str
    title: str
    description: str
    # Every agency's records; `iterate_rows` scopes them.
    records: QuerySet[Any]
    # By column name, an ORM path or expression. Nothing else leaves the database.
    columns: Mapping[str, Any]
    # By column name, a function that is applied to the database's value.
    converters: Mapping[str, Callable[[Any], Any]] = field(default_factory=dict)
    # Orders the rows and takes the date range. A register, such as assets, has none.
    time_field: str = ""

    @property
    def file_formats(self) -> tuple[str, ...]:
        return ("csv", "geojson") if "lat" in self.columns else ("csv",)

    def iterate_rows(
        self, user: User, *, from_date: date | None = None, to_date: date | None = None
    ) -> Iterator[list[Row]]:
        """Yield batches of rows. Both dates are inclusive days of the configured time zone."""
        records = scope_queryset(self.records, user)
        if self.time_field:
            records = records.filter(build_date_range_filter(self.time_field, from_date, to_date))
        for batch in iterate_batches(records, self.columns, order_field=self.time_field or "pk"):
            for row in batch:
                row.update({name: convert(row[name]) for name, convert in self.converters.items()})
            yield batch
