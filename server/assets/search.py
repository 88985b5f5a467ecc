"""Text search over asset names, codes and component names.

Pages are cut in id order. Ids are random, so the matches of a common word are spread evenly
through that order and a scan ends after a few rows; in name order it would first pass every
name that sorts earlier. A rare word is found through the trigram indexes instead.
"""

from django.db.models import Case, OuterRef, Q, QuerySet, Subquery, Value, When

from assets.codes import build_code_key, build_search_key
from assets.models import Asset, Component
from assets.selectors import build_code_filter, select_asset_summaries

# Shorter text occurs in a large share of all random codes.
PARTIAL_CODE_MIN_LENGTH = 4


def build_name_filter(text: str) -> Q:
    """Matches the names that contain every word of `text`."""
    return Q(*(Q(search_name__contains=build_search_key(Value(word))) for word in text.split()))


def search_assets(text: str, *, limit: int, agency_id: str = "") -> QuerySet[Asset]:
    """Matches by `rank`: the exact code, a name or part of a code, then a component name.

    Only the first `limit` rows are in their final order. Each has `matched_component_name`.
    """
    agency_filter = Q(agency=agency_id) if agency_id else Q()
    if not text:
        return select_asset_summaries().filter(agency_filter).annotate(rank=Value(0)).order_by("id")

    code_filter = build_code_filter(text)
    asset_filter = build_name_filter(text)
    if len(text) >= PARTIAL_CODE_MIN_LENGTH:
        asset_filter |= Q(search_code__contains=build_code_key(Value(text)))
    assets = Asset.objects.filter(agency_filter, is_archived=False).values("id")
    components = Component.objects.filter(build_name_filter(text), is_archived=False)
    if agency_id:
        components = components.filter(asset__agency=agency_id)
    component_asset_ids = components.filter(asset__is_archived=False).values("asset_id").distinct()
    candidate_ids = assets.filter(code_filter).union(
        assets.filter(asset_filter).order_by("id")[:limit],
        component_asset_ids.order_by("asset_id")[:limit],
    )

    component_names = components.filter(asset=OuterRef("pk")).order_by("name").values("name")
    return (
        select_asset_summaries()
        .filter(pk__in=candidate_ids)
        .annotate(
            rank=Case(When(code_filter, then=0), When(asset_filter, then=1), default=2),
            matched_component_name=Subquery(component_names[:1]),
        )
        .order_by("rank", "id")
    )
