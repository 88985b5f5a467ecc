"""Paging and filters of the back office's lists."""

from collections.abc import Iterator
from functools import cached_property
from typing import Any

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

MAX_COUNTED_ROWS = 10_000


class CappedPaginator(Paginator[Any]):
    """Pages the first MAX_COUNTED_ROWS rows; a search or a filter reaches the others."""

    object_list: QuerySet[Any]

    @cached_property
    def count(self) -> int:
        return self.object_list.order_by().values("pk")[:MAX_COUNTED_ROWS].count()

    @property
    def is_capped(self) -> bool:
        return self.count == MAX_COUNTED_ROWS


class ScopedRelatedFilter(admin.RelatedFieldListFilter):
    """Offers the records that the user can open. Django's own filter offers every agency's."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.empty_value_display = format_html("No {}", self.lookup_title)

    def field_choices(
        self, field: Any, request: HttpRequest, model_admin: admin.ModelAdmin[Any]
    ) -> list[Any]:
        related_admin = model_admin.admin_site.get_model_admin(field.related_model)
        return [(record.pk, str(record)) for record in related_admin.get_queryset(request)]

    def has_output(self) -> bool:
        """Django ignores the URL parameter of a filter that has no output."""
        return self.lookup_val is not None or super().has_output()


class ArchivedFilter(admin.SimpleListFilter):
    """Leaves archived records out until it is asked for them."""

    title = "archive"
    parameter_name = "archived"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("yes", "Archived")]

    def choices(self, changelist: Any) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        yield {**default_choice, "display": "In use"}
        yield from other_choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(is_archived=self.value() == "yes")
