import re
from datetime import UTC, datetime

import pytest
from django.core.exceptions import ValidationError
from django.forms import modelform_factory

from assets.models import Asset, Component
from assets.services import record_condition, save_assets, save_components
from assets.tests.factories import AssetFactory, ComponentFactory
from core.errors import ConflictError, InvalidInputError
from history.models import HistoryEntry
from projects.tests.factories import SiteFactory

pytestmark = pytest.mark.django_db

JANUARY = datetime(2027, 1, 4, tzinfo=UTC)


def test_blank_code_becomes_ten_crockford_characters(agency):
    save_assets([AssetFactory.build(agency=agency, qr_code=" ")], actor=None)

    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{10}", Asset.objects.get().qr_code.replace("-", ""))


def test_existing_code_is_stored_unchanged(agency):
    save_assets([AssetFactory.build(agency=agency, qr_code="dphe/Ward-১৯")], actor=None)

    assert Asset.objects.get().qr_code == "dphe/Ward-১৯"


def test_code_that_differs_only_in_case_and_hyphens_saves_nothing(agency):
    assets = [AssetFactory.build(agency=agency, qr_code=code) for code in ("WP-19", "wp19")]

    with pytest.raises(ConflictError, match="wp19"):
        save_assets(assets, actor=None)
    assert Asset.objects.count() == 0


def test_form_reports_a_code_in_use():
    AssetFactory(qr_code="WP-19")

    form = modelform_factory(Asset, fields=["qr_code"])({"qr_code": "wp19"})

    assert form.non_field_errors() == ["Another asset has this code, ignoring case and hyphens."]


def test_code_of_only_hyphens_is_invalid(agency):
    with pytest.raises(ValidationError, match="more than hyphens"):
        AssetFactory.build(agency=agency, qr_code="--").full_clean()


def test_site_of_another_agency_is_refused(agency):
    with pytest.raises(InvalidInputError, match="another agency"):
        save_assets([AssetFactory.build(agency=agency, site=SiteFactory())], actor=None)


@pytest.mark.parametrize("lat", [123, float("nan")])
def test_impossible_latitude_is_refused(agency, lat):
    with pytest.raises(InvalidInputError, match="lat"):
        save_assets([AssetFactory.build(agency=agency, lat=lat)], actor=None)


def test_history_records_new_and_changed_assets_only(agency, manager):
    changed, unchanged = AssetFactory.create_batch(2, agency=agency)
    changed.name = "Renamed pump"
    new = AssetFactory.build(agency=agency)

    save_assets([changed, unchanged, new], actor=manager)

    assert set(HistoryEntry.objects.values_list("entity_id", "action", "actor_id")) == {
        (changed.id, "updated", manager.id),
        (new.id, "created", manager.id),
    }


def test_changed_asset_is_stored(agency):
    asset = AssetFactory(agency=agency)
    asset.site = SiteFactory(project__agency=agency, name="School")

    save_assets([asset], actor=None)

    assert Asset.objects.get().site.name == "School"


def test_query_count_does_not_grow_with_the_batch(agency, django_assert_num_queries):
    with django_assert_num_queries(4):
        save_assets(AssetFactory.build_batch(50, agency=agency), actor=None)


def test_component_takes_the_agency_of_its_asset(agency):
    save_components([Component(asset=AssetFactory(agency=agency), name="Spout")], actor=None)

    assert Component.objects.get().agency == agency


def test_condition_of_a_component_leaves_its_asset_unchanged():
    component = ComponentFactory()

    record_condition(
        asset_id=component.asset_id,
        component_id=component.id,
        condition="broken",
        checked_at=JANUARY,
        actor=None,
    )

    assert Component.objects.values_list("condition", "asset__condition").get() == (
        "broken",
        "good",
    )
