"""The nearby feed as one KNN index scan, whose cost does not grow with the number of reports."""

from collections.abc import Sequence

from django.contrib.gis.db.models.functions import GeometryDistance
from django.db.models import F, FloatField, Func, QuerySet, Value

from core.geometry import build_bounding_square, get_metres_per_unit, project_point
from reports.models import PublicReport
from reports.selectors import select_report_summaries

# The distance from this time orders by newest first. `-created_at` would disable the KNN scan.
FAR_FUTURE_EPOCH = 1e10


class IndexDistance(Func):
    template = "(%(expressions)s::float8)"
    arg_joiner = " <-> "
    output_field = FloatField()


def select_nearby_reports(
    *,
    lat: float,
    lng: float,
    radius_m: float,
    categories: Sequence[str] = (),
    statuses: Sequence[str] = (),
) -> QuerySet[PublicReport]:
    """Reports within `radius_m`, by distance and then newest, each with `distance_m`."""
    projected_distance = GeometryDistance("point", project_point(lat, lng))
    reports = (
        select_report_summaries()
        .filter(point__bboverlaps=build_bounding_square(lat, lng, radius_m))
        .annotate(distance_m=projected_distance * get_metres_per_unit(lat))
        .filter(distance_m__lte=radius_m)
    )
    if categories:
        reports = reports.filter(category__in=categories)
    if statuses:
        reports = reports.filter(status__in=statuses)
    return reports.order_by(
        projected_distance, IndexDistance(F("created_epoch"), Value(FAR_FUTURE_EPOCH))
    )
