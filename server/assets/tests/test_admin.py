import pytest

from accounts.tests.factories import UserFactory
from assets.labels import MAX_LABEL_COUNT
from assets.models import Asset, Component
from assets.tests.factories import AssetFactory, ComponentFactory
from backoffice.tests.pages import (
    get_admin_url,
    get_form_errors,
    list_records,
    log_in,
    read_page_values,
    submit_form,
)
from history.models import HistoryEntry
from projects.tests.factories import SiteFactory

NEW_ASSET = {"name": "School pump", "type": "pump", "lat": "২৩.৭৯", "lng": "90.4"}


def print_labels(user, assets, action="print_english_labels", **values):
    values = {"action": action, "_selected_action": [asset.id for asset in assets], **values}
    return log_in(user).post(get_admin_url(Asset, "changelist"), values, follow=True)


def test_asset_and_its_component_are_created_with_history(manager):
    component = {"components-0-name": "Handle", "components-0-condition": "fair"}

    submit_form(manager, Asset, **NEW_ASSET, **component, **{"components-TOTAL_FORMS": 1})

    asset = Asset.objects.get(agency=manager.agency, lat=23.79)
    assert asset.components.get(agency=manager.agency).name == "Handle"
    entries = HistoryEntry.objects.order_by("id").values_list("entity_type", "action")
    assert list(entries) == [("asset", "created"), ("component", "created")]


def test_component_is_archived_from_its_asset(manager):
    component = ComponentFactory(asset__agency=manager.agency)

    submit_form(manager, component.asset, **{"components-0-is_archived": True})

    component.refresh_from_db()
    assert component.is_archived


def test_untouched_component_keeps_a_newer_condition(manager):
    component = ComponentFactory(asset__agency=manager.agency, condition="good")
    browser, url = log_in(manager), get_admin_url(component.asset, "change")
    stale_values = read_page_values(browser.get(url))
    Component.objects.update(condition="broken")

    browser.post(url, {**stale_values, "name": "Renamed"})

    assert Component.objects.values_list("asset__name", "condition").get() == ("Renamed", "broken")


def test_form_cannot_change_another_agencys_component(manager):
    own_component = ComponentFactory(asset__agency=manager.agency)
    other_component = ComponentFactory(name="Handle")
    values = {"components-0-id": other_component.id, "components-0-name": "Renamed"}

    submit_form(manager, own_component.asset, **values)

    other_component.refresh_from_db()
    assert other_component.name == "Handle"


def test_code_in_use_is_a_form_error(manager):
    AssetFactory(qr_code="AB-12")

    response = submit_form(manager, Asset, **NEW_ASSET, qr_code="ab12")

    assert get_form_errors(response) == {
        "__all__": ["Another asset has this code, ignoring case and hyphens."]
    }


@pytest.mark.parametrize("text", ["school", "ab১২", "R-7", "korail"])
def test_search_matches_name_code_reference_and_site(manager, text):
    site = SiteFactory(project__agency=manager.agency, name="Korail")
    asset = AssetFactory(
        agency=manager.agency, name="School pump", qr_code="AB-12", external_ref="R-7", site=site
    )
    AssetFactory(agency=manager.agency)

    assert list_records(manager, Asset, q=text) == [asset]


def test_labels_leave_out_another_agencys_asset(manager):
    assets = [AssetFactory(agency=manager.agency, name="Own"), AssetFactory(name="Other")]

    (sheet,) = print_labels(manager, assets).context["sheets"]

    assert [label["asset"].name for label in sheet] == ["Own"]


def test_bangla_labels_name_the_agency_in_bangla(db):
    auditor = UserFactory(role="manager", is_read_only=True, agency__name_bn="উত্তর সিটি")

    response = print_labels(auditor, [AssetFactory(agency=auditor.agency)], "print_bangla_labels")

    assert "উত্তর সিটি" in response.text


def test_labels_fill_sheets_of_twenty_one(manager):
    response = print_labels(manager, AssetFactory.create_batch(22, agency=manager.agency))

    assert [len(sheet) for sheet in response.context["sheets"]] == [21, 1]


def test_print_run_over_the_limit_is_refused(manager):
    assets = AssetFactory.build_batch(MAX_LABEL_COUNT + 1, agency=manager.agency)
    Asset.objects.bulk_create(assets)

    response = print_labels(manager, assets[:1], select_across=1)

    assert "Select at most 1,050 assets" in response.text
