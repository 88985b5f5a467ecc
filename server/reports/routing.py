from django.contrib.gis.db.models.functions import Area
from django.contrib.gis.geos import Point

from accounts.models import Agency


def find_agency_id_for_location(
    *, lat: float, lng: float, category: str, asset_agency_id: str | None = None
) -> str | None:
    """Of the agencies whose area contains the location, prefer the asset's owner, then one that
    handles `category`, then the smallest."""
    candidates = (
        Agency.objects.filter(area_polygon__intersects=Point(lng, lat, srid=4326))
        .order_by(Area("area_polygon"), "id")
        .only("id", "categories")
    )

    def rank_agency(agency: Agency) -> tuple[bool, bool]:
        handles_category = not agency.categories or category in agency.categories
        return agency.id == asset_agency_id, handles_category

    # `max` returns the first of equal ranks, which is the smallest area.
    best_agency = max(candidates, key=rank_agency, default=None)
    return best_agency.id if best_agency else None
