"""What each layer of the map shows to a caller."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.db.models import Avg, F, Q, QuerySet

from accounts.models import User
from accounts.scoping import scope_queryset
from assets.models import Asset
from dashboards.map.grid import Viewport
from dashboards.models import MapCell, MapLayer
from projects.models import Project, Site
from reports.models import PublicReport


@dataclass(frozen=True)
class LayerSource:
    layer: MapLayer
    # The layer's records in the viewport.
    records: QuerySet[Any]
    # The columns of a pin, besides its id and location.
    columns: tuple[str, ...]
    # None for a layer that has no precomputed counts.
    stored_cells: QuerySet[MapCell] | None = None


def build_report_source(
    viewport: Viewport, categories: Sequence[str], statuses: Sequence[str]
) -> LayerSource:
    report_filter = Q()
    if categories:
        report_filter &= Q(category__in=categories)
    if statuses:
        report_filter &= Q(status__in=statuses)
    stored_cells = MapCell.objects.filter(report_filter, layer=MapLayer.REPORTS)
    reports = PublicReport.objects.filter(report_filter, viewport.build_location_filter())
    return LayerSource(MapLayer.REPORTS, reports, ("category", "status"), stored_cells)


def build_asset_source(viewport: Viewport) -> LayerSource:
    assets = Asset.objects.filter(viewport.build_location_filter(), is_archived=False)
    stored_cells = MapCell.objects.filter(layer=MapLayer.ASSETS)
    return LayerSource(MapLayer.ASSETS, assets, ("name", "type", "condition"), stored_cells)


def build_site_source(viewport: Viewport, user: User) -> LayerSource:
    sites = (
        scope_queryset(Site.objects.all(), user)
        .filter(viewport.build_location_filter(), is_archived=False, project__is_archived=False)
        .annotate(project_name=F("project__name"))
    )
    return LayerSource(MapLayer.SITES, sites, ("name", "project_id", "project_name"))


def build_project_source(viewport: Viewport, user: User) -> LayerSource:
    """A project is at the mean location of its sites, and has no pin without one."""
    projects = (
        scope_queryset(Project.objects.all(), user)
        .filter(is_archived=False, sites__is_archived=False)
        .annotate(lat=Avg("sites__lat"), lng=Avg("sites__lng"))
        .filter(viewport.build_coordinate_filter())
    )
    return LayerSource(MapLayer.PROJECTS, projects, ("name", "status", "progress_pct"))


def build_layer_sources(
    user: User | None, viewport: Viewport, categories: Sequence[str], statuses: Sequence[str]
) -> list[LayerSource]:
    """The layers that `user` may see. `categories` and `statuses` filter only reports."""
    sources = [build_report_source(viewport, categories, statuses), build_asset_source(viewport)]
    if user is not None and user.agency_id is not None:
        sources += [build_site_source(viewport, user), build_project_source(viewport, user)]
    return sources
