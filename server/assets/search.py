"""Text search over asset names, codes and component names.

A rare word is found through the trigram indexes. A common one is found by reading the
`asset_search_order` index in name order until the page is full.
"""

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery, Value

from assets.codes import build_code_key
from assets.models import Asset, Component
from assets.selectors import build_code_filter, select_asset_summaries
from core.search import build_search_key

TRIGRAM_LENGTH = 3
# Shorter text occurs in a large share of all random codes.
PARTIAL_CODE_MIN_LENGTH = 4


def build_name_filter(text: str) -> Q:
    """Matches the names that contain every word of `text`.

    One or two letters match only the start of a word, where an index has trigrams for them.
    """
    if len(text) < TRIGRAM_LENGTH and not text.isdigit():
        is_first_word = Q(search_name__startswith=build_search_key(Value(text)))
        return is_first_word | Q(search_name__contains=build_search_key(Value(f" {text}")))
    return Q(*(Q(search_name__contains=build_search_key(Value(word))) for word in text.split()))


def select_matching_components(text: str) -> QuerySet[Component]:
    """A subquery for the components of the outer query's asset."""
    components = Component.objects.filter(asset=OuterRef("pk"), is_archived=False)
    return components.filter(build_name_filter(text))


def list_rank_filters(text: str) -> list[Q]:
    """In rank order: the exact code, a name or part of a code, then a component name."""
    if not text:
        return [Q()]
    asset_filter = build_name_filter(text)
    if len(text) >= PARTIAL_CODE_MIN_LENGTH:
        asset_filter |= Q(search_code__contains=build_code_key(Value(text)))
    return [build_code_filter(text), asset_filter, Q(Exists(select_matching_components(text)))]


def search_asset_ids(text: str, *, limit: int, agency_id: str = "") -> list[str]:
    """The ids of the first `limit` matches, by rank and then by name."""
    assets = Asset.objects.filter(is_archived=False).order_by("search_name", "id")
    if agency_id:
        assets = assets.filter(agency=agency_id)
    asset_ids: list[str] = []
    for rank_filter in list_rank_filters(text):
        rank_ids = assets.filter(rank_filter).values_list("id", flat=True)[:limit]
        asset_ids = list(dict.fromkeys([*asset_ids, *rank_ids]))
        if len(asset_ids) >= limit:
            break
    return asset_ids[:limit]


def list_asset_matches(asset_ids: list[str], text: str) -> list[Asset]:
    """The assets in the order of `asset_ids`, each with `matched_component_name`."""
    assets = select_asset_summaries().filter(pk__in=asset_ids)
    if text:
        component_names = select_matching_components(text).order_by("name").values("name")
        assets = assets.annotate(matched_component_name=Subquery(component_names[:1]))
    return sorted(assets, key=lambda asset: asset_ids.index(asset.id))
