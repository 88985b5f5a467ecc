"""Where work is expected to happen, and how far from there it was captured."""

import math
from dataclasses import dataclass
from typing import Literal

from assets.models import Asset
from projects.models import DEFAULT_RADIUS_M, Site
from reports.models import PublicReport

# The app uses the same sphere, so its off-site warning agrees with the review flag.
EARTH_RADIUS_M = 6_371_008.8


@dataclass(frozen=True)
class LocationTarget:
    kind: Literal["site", "report", "asset"]
    name: str
    lat: float
    lng: float
    radius_m: int = DEFAULT_RADIUS_M


@dataclass(frozen=True, kw_only=True)
class LocationFix:
    lat: float
    lng: float
    accuracy_m: float | None = None
    is_mocked: bool = False


def find_location_target(
    *, site: Site | None, report: PublicReport | None, asset: Asset | None
) -> LocationTarget | None:
    if site:
        return LocationTarget("site", site.name, site.lat, site.lng, site.radius_m)
    if report:
        return LocationTarget("report", "", report.lat, report.lng)
    if asset:
        return LocationTarget("asset", asset.name, asset.lat, asset.lng)
    return None


def calculate_distance_m(fix: LocationFix, target: LocationTarget) -> float:
    """Great-circle distance by the haversine formula."""
    fix_lat, target_lat = math.radians(fix.lat), math.radians(target.lat)
    lat_term = math.sin((target_lat - fix_lat) / 2) ** 2
    lng_term = math.sin(math.radians(target.lng - fix.lng) / 2) ** 2
    haversine = lat_term + math.cos(fix_lat) * math.cos(target_lat) * lng_term
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))
