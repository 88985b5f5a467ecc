import pytest

from assets.models import Asset
from assets.tests.factories import AssetFactory, ComponentFactory
from tests.clients import get_error, get_result_ids
from tests.queries import count_queries, count_read_rows

# The two encodings of বাড়ি: one code point for ড়, and ড followed by a nukta.
PRECOMPOSED_WORD = "বা\u09dcি"
DECOMPOSED_WORD = "বা\u09a1\u09bcি"


def search_names(client, text):
    return [match["name"] for match in client.get("/assets", {"q": text}).json()["results"]]


@pytest.mark.parametrize("stored_word", [PRECOMPOSED_WORD, DECOMPOSED_WORD])
@pytest.mark.parametrize("text", [PRECOMPOSED_WORD, DECOMPOSED_WORD])
def test_search_ignores_unicode_form(client, stored_word, text):
    asset = AssetFactory(name=f"মোল্লা {stored_word} নলকূপ")
    AssetFactory(name="স্কুলের নলকূপ")

    assert get_result_ids(client.get("/assets", {"q": text})) == [asset.id]


@pytest.mark.parametrize("name", ["Ward 19 pump", "Ward ১৯ pump"])
@pytest.mark.parametrize("text", ["19", "১৯"])
def test_search_ignores_digit_script(client, name, text):
    AssetFactory(name=name)
    AssetFactory(name="Ward 20 pump")

    assert search_names(client, text) == [name]


def test_search_needs_every_word_in_any_order_and_case(client):
    AssetFactory(name="Banani school pump")
    AssetFactory(name="Banani market pump")

    assert search_names(client, "PUMP  schoo") == ["Banani school pump"]


def test_search_matches_part_of_a_code(client):
    AssetFactory(name="School pump", qr_code="7K2M-9QXD-4T")
    AssetFactory()

    assert search_names(client, "2m-9q") == ["School pump"]


def test_search_treats_wildcards_as_text(client):
    AssetFactory(name="Tank at 50%")
    AssetFactory(name="Tank at 500")

    assert search_names(client, "50%") == ["Tank at 50%"]


def test_search_names_the_component_that_matched(client):
    ComponentFactory(name="Foot valve", asset=ComponentFactory(name="Handle").asset)

    results = client.get("/assets", {"q": "valve"}).json()["results"]

    assert [match["matchedComponentName"] for match in results] == ["Foot valve"]


def test_exact_code_ranks_before_names_and_names_before_components(client):
    ComponentFactory(name="WP19 valve", asset__name="A")
    AssetFactory(name="B near WP-19")
    AssetFactory(name="C", qr_code="WP-19")

    assert search_names(client, "wp19") == ["C", "B near WP-19", "A"]


def test_search_omits_archived_assets_and_components(client):
    AssetFactory(name="Valve house", is_archived=True)
    ComponentFactory(name="Valve", is_archived=True)
    ComponentFactory(name="Valve", asset__is_archived=True)

    assert search_names(client, "valve") == []


def test_search_follows_a_rename_that_bypasses_the_services(client):
    AssetFactory(name="School pump")
    Asset.objects.update(name="Market pump")

    assert search_names(client, "market") == ["Market pump"]


@pytest.mark.parametrize("text", ["valve", ""])
def test_pages_of_25_hold_every_match_once(client, agency, text):
    ComponentFactory.create_batch(30, name="Valve", asset__name="Valve pit", asset__agency=agency)
    ComponentFactory.create_batch(30, name="Valve", asset__agency=agency)

    pages = [client.get("/assets", {"q": text, "page": page}) for page in (1, 2, 3)]

    assert [len(get_result_ids(page)) for page in pages] == [25, 25, 10]
    assert [page.json()["next"] for page in pages] == [2, 3, None]
    assert len({asset_id for page in pages for asset_id in get_result_ids(page)}) == 60


def test_page_is_sorted_by_name(client):
    for asset_id, name in [("asset-1", "School pump"), ("asset-2", "Market pump")]:
        AssetFactory(id=asset_id, name=name)

    assert search_names(client, "pump") == ["Market pump", "School pump"]


def test_search_makes_one_query_for_each_rank_and_one_for_the_page(client):
    ComponentFactory.create_batch(3)

    assert count_queries(client, "/assets?q=handle") == 4


def test_two_letters_match_the_start_of_a_word(client):
    for name in ("Pump house", "School pump", "Campus tank"):
        AssetFactory(name=name)

    assert search_names(client, "pu") == ["Pump house", "School pump"]


def test_two_digits_match_inside_a_word(client):
    AssetFactory(name="Ward-19")

    assert search_names(client, "19") == ["Ward-19"]


def test_two_letters_without_a_match_read_no_asset(client, agency):
    Asset.objects.bulk_create(AssetFactory.build_batch(1000, agency=agency))

    assert count_read_rows(client, "/assets?q=zq", Asset) < 10


def test_search_refuses_text_over_100_characters(client):
    assert get_error(client.get("/assets", {"q": "a" * 101})) == (400, "invalid_input")


@pytest.mark.parametrize("text", ["", "pump", "handle"])
def test_search_with_agency_id_omits_other_agencies(client, agency, text):
    asset = AssetFactory(name="School pump", agency=agency)
    ComponentFactory(name="Handle", asset=asset)
    ComponentFactory(name="Handle", asset__name="Market pump")

    assert get_result_ids(client.get("/assets", {"q": text, "agencyId": agency.id})) == [asset.id]
