from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, time
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.scoping import scope_queryset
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
        time_zone = timezone.get_default_timezone()
        if self.time_field and from_date:
            start = datetime.combine(from_date, time.min, time_zone)
            records = records.filter(**{f"{self.time_field}__gte": start})
        if self.time_field and to_date:
            end = datetime.combine(to_date, time.max, time_zone)
            records = records.filter(**{f"{self.time_field}__lte": end})

        for batch in iterate_batches(records, self.columns, order_field=self.time_field or "pk"):
            for row in batch:
                row.update({name: convert(row[name]) for name, convert in self.converters.items()})
            yield batch
