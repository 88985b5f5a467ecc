"""The nearby feed as one KNN index scan, whose cost does not grow with the number of reports."""

from collections.abc import Sequence

from django.db.models import FloatField, Func, QuerySet, Value

from core.geometry import (
    MERCATOR_SRID,
    build_bounding_box,
    build_box_filter,
    get_metres_per_unit,
    project_coordinates,
)
from reports.models import PublicReport
from reports.selectors import select_report_summaries


class IndexDistance(Func):
    """The distance of a column from a text literal, which PostgreSQL gives the column's type."""

    template = "(%(expressions)s)"
    arg_joiner = " <-> "
    output_field = FloatField()


# The distance from a far-future time. `-created_at` would disable the KNN scan.
NEWEST_FIRST = IndexDistance("created_epoch", Value("1e10")).asc()


def select_nearby_reports(
    *,
    lat: float,
    lng: float,
    radius_m: float,
    categories: Sequence[str] = (),
    statuses: Sequence[str] = (),
) -> QuerySet[PublicReport]:
    """Reports within `radius_m`, by distance and then newest, each with `distance_m`."""
    x, y = project_coordinates(lat, lng)
    projected_distance = IndexDistance("point", Value(f"SRID={MERCATOR_SRID};POINT({x} {y})"))
    reports = (
        select_report_summaries()
        .annotate(distance_m=projected_distance * get_metres_per_unit(lat))
        .filter(build_box_filter(build_bounding_box(lat, lng, radius_m)), distance_m__lte=radius_m)
    )
    if categories:
        reports = reports.filter(category__in=categories)
    if statuses:
        reports = reports.filter(status__in=statuses)
    return reports.order_by(projected_distance.asc(), NEWEST_FIRST)
