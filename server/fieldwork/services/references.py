"""Resolves the ids in a request body, each within the caller's scope."""

from dataclasses import dataclass
from typing import TypeVar

from django.db.models import Model

from accounts.models import User
from accounts.scoping import get_scoped_record
from assets.models import Asset
from core.errors import AccessDeniedError, InvalidInputError
from core.references import get_record
from fieldwork.models import SurveyTemplate
from projects.models import Package, Project, Site

ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True, kw_only=True)
class WorkScope:
    """What a task or a submission is about."""

    project: Project | None
    package: Package | None
    site: Site | None
    asset: Asset | None


def resolve_id(model: type[ModelT], user: User, record_id: str | None, field: str) -> ModelT | None:
    if record_id is None:
        return None
    return get_scoped_record(model._default_manager.all(), user, record_id, field=field)


def resolve_asset(user: User, asset_id: str | None) -> Asset | None:
    """Assets are public, so a contractor can work on any asset of the agency."""
    if asset_id is None:
        return None
    asset = get_record(Asset.objects.all(), asset_id, field="assetId")
    if asset.agency_id != user.agency_id:
        raise AccessDeniedError(f"Asset {asset_id} belongs to another agency", field="assetId")
    return asset


def resolve_template(user: User, template_id: str, field: str) -> SurveyTemplate:
    template = get_record(SurveyTemplate.objects.all(), template_id, field=field)
    if template.agency_id not in (None, user.agency_id):
        raise AccessDeniedError(
            f"SurveyTemplate {template_id} belongs to another agency", field=field
        )
    return template


def resolve_work_scope(
    user: User,
    *,
    project_id: str | None = None,
    package_id: str | None = None,
    site_id: str | None = None,
    asset_id: str | None = None,
) -> WorkScope:
    """The package and the site must be in one project, which is implied when it is not given."""
    project = resolve_id(Project, user, project_id, "projectId")
    package = resolve_id(Package, user, package_id, "packageId")
    site = resolve_id(Site, user, site_id, "siteId")
    asset = resolve_asset(user, asset_id)
    for field, part in (("packageId", package), ("siteId", site)):
        if part is None:
            continue
        project = project or part.project
        if part.project_id != project.id:
            raise InvalidInputError(
                "project_mismatch", f"{field} {part.id} is not in project {project.id}", field=field
            )
    return WorkScope(project=project, package=package, site=site, asset=asset)
