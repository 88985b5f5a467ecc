from datetime import date, datetime, time

from django.db.models import Q
from django.utils import timezone

from core.text import list_digit_spellings


def build_search_filter(search_text: str, *columns: str) -> Q:
    """Matches part of any of `columns`, in either case and either digit script."""
    spellings = list_digit_spellings(search_text)
    lookups = [(f"{column}__icontains", text) for column in columns for text in spellings]
    return Q(*lookups, _connector=Q.OR)


def build_date_range_filter(column: str, from_date: date | None, to_date: date | None) -> Q:
    """Both dates are inclusive days of the configured time zone. None leaves that end open."""
    time_zone = timezone.get_default_timezone()
    range_filter = Q()
    if from_date:
        range_filter &= Q((f"{column}__gte", datetime.combine(from_date, time.min, time_zone)))
    if to_date:
        range_filter &= Q((f"{column}__lte", datetime.combine(to_date, time.max, time_zone)))
    return range_filter
