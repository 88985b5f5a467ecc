from datetime import date, datetime, time

from django.db.models import F, Q, Value
from django.db.models.lookups import Contains
from django.utils import timezone

from core.search import build_search_key


def build_search_filter(search_text: str, *columns: str) -> Q:
    """Matches part of any of `columns`. It uses no index, so it suits only small tables."""
    search_key = build_search_key(Value(search_text))
    lookups = [Contains(build_search_key(F(column)), search_key) for column in columns]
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
