from django.db.models import F, Prefetch, Q, QuerySet, Value
from django.db.models.lookups import Exact

from assets.codes import CODE_MAX_LENGTH, build_code_key
from assets.models import Asset, Component
from core.errors import NotFoundError
from core.references import get_record

PUBLIC_COLUMNS = ("agency_id", "qr_code", "type", "name", "lat", "lng", "condition")


def select_asset_summaries() -> QuerySet[Asset]:
    assets = Asset.objects.filter(is_archived=False).only(*PUBLIC_COLUMNS)
    return assets.annotate(site_name=F("site__name"))


def select_asset_details() -> QuerySet[Asset]:
    components = Component.objects.filter(is_archived=False).order_by("name", "id")
    return select_asset_summaries().prefetch_related(
        Prefetch("components", components, to_attr="active_components")
    )


def build_code_filter(code: str) -> Q:
    """Matches the asset with `code`, ignoring case, hyphens, spaces and digit script."""
    if len(code) > CODE_MAX_LENGTH:
        return Q(pk__in=[])
    return Q(Exact(build_code_key(F("qr_code")), build_code_key(Value(code.strip()))))


def find_asset_by_code(code: str) -> Asset | None:
    return Asset.objects.filter(build_code_filter(code), is_archived=False).first()


def get_asset_detail(asset_id: str) -> Asset:
    return get_record(select_asset_details(), asset_id)


def get_asset_detail_by_code(code: str) -> Asset:
    asset = select_asset_details().filter(build_code_filter(code)).first()
    if asset is None:
        raise NotFoundError("No asset has this code")
    return asset
