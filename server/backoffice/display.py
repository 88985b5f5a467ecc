"""HTML fragments for list columns and read-only fields."""

from collections.abc import Callable, Iterable
from datetime import datetime
from decimal import Decimal
from typing import Any

from django.contrib import admin
from django.contrib.admin.utils import quote
from django.db.models import Model
from django.urls import reverse
from django.utils import formats, timezone
from django.utils.html import format_html, format_html_join
from django.utils.safestring import SafeString

from core.text import format_amount

VALUES_BY_TONE = {
    "blue": ("submitted", "open", "verified", "planned"),
    "teal": ("acknowledged",),
    "violet": ("assigned",),
    "amber": ("in_progress", "pending", "fair", "suspended"),
    "green": ("fixed", "approved", "paid", "good", "active", "completed", "awarded"),
    "red": ("rejected", "returned", "poor", "broken"),
}
TONES_BY_VALUE = {value: tone for tone, values in VALUES_BY_TONE.items() for value in values}


def render_chip(label: str, tone: str) -> SafeString:
    return format_html('<span class="chip {}">{}</span>', tone, label)


def build_chip_column(field_name: str) -> Callable[[Any], SafeString]:
    """A `list_display` column that shows the choice field `field_name` in its status tone."""

    @admin.display(description=field_name.replace("_", " "), ordering=field_name)
    def render_column(record: Any) -> SafeString:
        label = getattr(record, f"get_{field_name}_display")()
        return render_chip(label, TONES_BY_VALUE.get(getattr(record, field_name), "grey"))

    render_column.__name__ = field_name
    return render_column


@admin.display(description="progress", ordering="progress_pct")
def render_progress(record: Any) -> SafeString:
    return format_html(
        '<span class="progress"><progress max="100" value="{0}"></progress> {0}%</span>',
        f"{record.progress_pct:g}",
    )


def format_taka(amount: Decimal) -> str:
    return f"৳{format_amount(amount).removesuffix('.00')}"


def format_time(time: datetime) -> str:
    return formats.date_format(timezone.localtime(time), "DATETIME_FORMAT")


def render_record_link(record: Model, label: str) -> SafeString:
    url_name = f"admin:{record._meta.app_label}_{record._meta.model_name}_change"
    return format_html('<a href="{}">{}</a>', reverse(url_name, args=[quote(record.pk)]), label)


def render_pairs(pairs: Iterable[tuple[object, object]]) -> SafeString:
    rows = format_html_join("", "<dt>{}</dt><dd>{}</dd>", pairs)
    return format_html('<dl class="pairs">{}</dl>', rows)
