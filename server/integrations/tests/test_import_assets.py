import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from assets.models import Asset
from assets.tests.factories import AssetFactory
from history.models import HistoryEntry
from integrations.tests.imports import (
    ASSET_HEADER,
    build_csv,
    confirm_preview,
    get_row_message,
    import_file,
    list_error_cells,
    preview_file,
)
from projects.tests.factories import SiteFactory


def build_row(external_ref="R-1", code="", name="Pump", condition="", site="", lat="23.8"):
    return f"{external_ref},{code},{name},pump,{lat},90.4,{condition},{site}"


def preview_rows(user, *rows):
    return preview_file(user, "assets", build_csv(ASSET_HEADER, *rows))


def import_rows(user, *rows):
    return import_file(user, "assets", build_csv(ASSET_HEADER, *rows))


def count_import_queries(user, indexes):
    with CaptureQueriesContext(connection) as queries:
        import_rows(user, *(build_row(index, code=index, site="Korail") for index in indexes))
    return len(queries)


def test_preview_saves_no_asset(manager):
    preview_rows(manager, build_row())

    assert not Asset.objects.exists()


def test_import_creates_an_asset_with_a_generated_code_and_history(manager):
    import_rows(manager, build_row())

    asset = Asset.objects.get(agency=manager.agency)
    assert len(asset.qr_code) == 12
    assert HistoryEntry.objects.get(entity_id=asset.id).actor_id == manager.id


def test_second_import_changes_nothing(manager):
    rows = [build_row(), build_row("", code="AB-12")]
    import_rows(manager, *rows)

    plan = preview_rows(manager, *rows).context["plan"]

    assert (plan.changes, plan.unchanged_count) == ([], 2)


@pytest.mark.parametrize("keys", [{"external_ref": "R-1"}, {"external_ref": "", "code": "ab১২"}])
def test_row_updates_the_asset_with_its_reference_or_code(manager, keys):
    AssetFactory(agency=manager.agency, external_ref="R-1", qr_code="AB-12")

    import_rows(manager, build_row(name="Renamed", **keys))

    assert Asset.objects.values_list("name", "qr_code").get() == ("Renamed", "AB-12")


def test_empty_cell_keeps_the_stored_value(manager):
    AssetFactory(agency=manager.agency, external_ref="R-1", condition="broken")

    import_rows(manager, build_row(condition=""))

    assert Asset.objects.get().condition == "broken"


def test_row_needs_a_reference_or_a_code(manager):
    assert list_error_cells(preview_rows(manager, build_row(""))) == [(2, "externalRef")]


def test_repeated_code_names_the_first_row(manager):
    response = preview_rows(manager, build_row("1", code="AB-12"), build_row("2", code="ab12"))

    assert get_row_message(response).startswith("Row 2 is the same record")


def test_two_rows_cannot_update_one_asset(manager):
    AssetFactory(agency=manager.agency, external_ref="R-1", qr_code="AB-12")

    response = preview_rows(manager, build_row("R-1"), build_row("", code="AB-12"))

    assert list_error_cells(response) == [(3, "")]


def test_code_of_an_asset_with_another_reference_is_refused(manager):
    AssetFactory(agency=manager.agency, external_ref="R-2", qr_code="AB-12")

    assert list_error_cells(preview_rows(manager, build_row(code="AB-12"))) == [(2, "code")]


def test_another_agencys_code_is_refused(manager):
    AssetFactory(qr_code="AB-12")

    response = preview_rows(manager, build_row("", code="AB-12"))

    assert get_row_message(response) == "Another agency uses this code. Choose another one."


def test_another_agencys_reference_does_not_match(manager):
    AssetFactory(external_ref="R-1", name="Other")

    import_rows(manager, build_row("R-1", name="Own"))

    assert sorted(Asset.objects.values_list("name", flat=True)) == ["Other", "Own"]


def test_another_agencys_site_is_unknown(manager):
    SiteFactory(name="Korail")

    assert list_error_cells(preview_rows(manager, build_row(site="Korail"))) == [(2, "site")]


def test_site_name_that_two_sites_share_is_refused(manager):
    SiteFactory.create_batch(2, project__agency=manager.agency, name="Korail")

    assert "matches 2 sites" in get_row_message(preview_rows(manager, build_row(site="korail")))


def test_preview_names_rows_outside_the_agencys_boundary(manager):
    response = preview_rows(manager, build_row("1"), build_row("2", lat="2.38"))

    assert response.context["outside_row_numbers"] == [3]


def test_file_with_an_error_cannot_be_confirmed(manager):
    response = preview_rows(manager, build_row("1"), build_row("2", lat="NA"))

    assert "upload_id" not in response.context


def test_conflict_after_the_preview_imports_no_row(manager):
    preview = preview_rows(manager, build_row("1"), build_row("2", code="AB-12"))
    AssetFactory(qr_code="AB-12")

    response = confirm_preview(manager, "assets", preview)

    assert list_error_cells(response) == [(3, "code")]
    assert not Asset.objects.filter(agency=manager.agency).exists()


def test_preview_is_confirmed_only_once(manager):
    preview = preview_rows(manager, build_row())
    confirm_preview(manager, "assets", preview)

    assert "already imported" in confirm_preview(manager, "assets", preview).text


def test_another_manager_cannot_confirm_a_preview(manager):
    preview = preview_rows(manager, build_row())

    confirm_preview(UserFactory(role="manager"), "assets", preview)

    assert not Asset.objects.exists()


def test_auditor_cannot_import(agency):
    auditor = UserFactory(agency=agency, role="manager", is_read_only=True)

    assert preview_rows(auditor, build_row()).status_code == 403


def test_import_makes_a_constant_number_of_queries(manager):
    SiteFactory(project__agency=manager.agency, name="Korail")

    assert count_import_queries(manager, [1]) == count_import_queries(manager, range(2, 20))
