"""Text search over asset names, codes and component names.

Pages are cut in id order. Ids are random, so the matches of a common word are spread evenly
through that order and a scan ends after a few rows; in name order it would first pass every
name that sorts earlier. A rare word is found through the trigram indexes instead.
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


def rank_assets(text: str, *, limit: int, agency_id: str = "") -> list[tuple[str, int]]:
    """The id and rank of the first `limit` matches, by rank and then by id."""
    assets = Asset.objects.filter(is_archived=False).order_by("id")
    if agency_id:
        assets = assets.filter(agency=agency_id)
    ranks_by_id: dict[str, int] = {}
    for rank, rank_filter in enumerate(list_rank_filters(text)):
        for asset_id in assets.filter(rank_filter).values_list("id", flat=True)[:limit]:
            ranks_by_id.setdefault(asset_id, rank)
        if len(ranks_by_id) >= limit:
            break
    return list(ranks_by_id.items())[:limit]


def list_asset_matches(ranks_by_id: dict[str, int], text: str) -> list[Asset]:
    """The assets by rank and then by name, each with `matched_component_name`."""
    assets = select_asset_summaries().filter(pk__in=ranks_by_id)
    if text:
        component_names = select_matching_components(text).order_by("name").values("name")
        assets = assets.annotate(matched_component_name=Subquery(component_names[:1]))
    return sorted(assets, key=lambda asset: (ranks_by_id[asset.id], asset.name))
