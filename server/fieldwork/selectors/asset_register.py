from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import MultiPoint
from django.db.models import QuerySet

from accounts.models import User
from assets.models import Asset
from assets.selectors import select_asset_details
from core.geometry import MERCATOR_SRID, get_metres_per_unit, project_point
from fieldwork.selectors.tasks import MAX_TASK_COUNT, select_offline_tasks

REGISTER_RADIUS_M = 5000
MAX_REGISTER_ASSET_COUNT = 5000


def select_register_assets(user: User) -> QuerySet[Asset]:
    """The agency's assets around the locations of the user's tasks, nearest first."""
    tasks = select_offline_tasks(user)[:MAX_TASK_COUNT]
    locations = {(target.lat, target.lng) for task in tasks if (target := task.target)}
    if not locations:
        return Asset.objects.none()
    points = MultiPoint([project_point(lat, lng) for lat, lng in locations], srid=MERCATOR_SRID)
    # The smallest scale gives the largest radius, which covers every location.
    radius = REGISTER_RADIUS_M / min(get_metres_per_unit(lat) for lat, _ in locations)
    assets = select_asset_details().filter(agency=user.agency_id, point__dwithin=(points, radius))
    return assets.order_by(GeometryDistance("point", points), "id")[:MAX_REGISTER_ASSET_COUNT]
