from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import MultiPoint, Point
from django.db.models import QuerySet
from django.db.models.lookups import LessThanOrEqual

from accounts.models import User
from assets.models import Asset
from assets.selectors import select_asset_details
from core.geometry import (
    MERCATOR_SRID,
    build_any_box_filter,
    get_metres_per_unit,
    project_coordinates,
)
from fieldwork.selectors.tasks import select_offline_tasks

REGISTER_RADIUS_M = 5000
MAX_REGISTER_ASSET_COUNT = 5000
MAX_TASK_COUNT = 1000
# The search widens until it has enough assets, so that a dense city is never sorted whole.
SEARCH_RADII_M = tuple(REGISTER_RADIUS_M / divisor for divisor in (64, 32, 16, 8, 4, 2, 1))


def select_register_assets(user: User, *, limit: int = MAX_REGISTER_ASSET_COUNT) -> QuerySet[Asset]:
    """Up to `limit` of the agency's assets around the user's tasks, nearest first."""
    tasks = select_offline_tasks(user)[:MAX_TASK_COUNT]
    locations = {(target.lat, target.lng) for task in tasks if (target := task.target)}
    if not locations:
        return Asset.objects.none()
    limit = min(limit, MAX_REGISTER_ASSET_COUNT)
    centers = [project_coordinates(lat, lng) for lat, lng in locations]
    points = MultiPoint([Point(center) for center in centers], srid=MERCATOR_SRID)
    distance = GeometryDistance("point", points)
    # The smallest scale gives the largest radius, which covers every location.
    metres_per_unit = min(get_metres_per_unit(lat) for lat, _ in locations)

    for radius_m in SEARCH_RADII_M:
        radius = radius_m / metres_per_unit
        boxes = [(x - radius, y - radius, x + radius, y + radius) for x, y in centers]
        assets = select_asset_details().filter(
            build_any_box_filter(boxes), LessThanOrEqual(distance, radius), agency=user.agency_id
        )
        if assets.values("pk")[:limit].count() == limit:
            break
    return assets.order_by(distance, "id")[:limit]
