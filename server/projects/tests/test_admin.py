from decimal import Decimal

import pytest

from accounts.tests.factories import UserFactory
from backoffice.tests.pages import (
    get_admin_url,
    get_form_errors,
    log_in,
    read_page_values,
    submit_form,
)
from backoffice.tests.records import create_bill, create_package
from fieldwork.tests.factories import FieldUpdateFactory
from history.models import HistoryEntry
from projects.models import Package, Programme, Project
from projects.tests.factories import (
    ContractFactory,
    PackageFactory,
    ProjectFactory,
    SiteFactory,
    TenderFactory,
)


@pytest.fixture
def project(agency):
    return ProjectFactory(agency=agency)


@pytest.fixture
def package(agency):
    return create_package(agency)


def get_progress(project):
    return Project.objects.get(pk=project.pk).progress_pct


def test_new_record_belongs_to_the_managers_agency_and_has_history(manager):
    submit_form(manager, Programme, name="Urban water", start_date="2027-01-01")

    entry = HistoryEntry.objects.get(entity_id=Programme.objects.get(agency=manager.agency).id)
    assert (entry.action, entry.actor_id) == ("created", manager.id)


def test_history_link_lists_the_records_entries(manager, project):
    submit_form(manager, project, name="Renamed")
    submit_form(manager, project.programme, name="Unrelated")

    response = log_in(manager).get(get_admin_url(project, "history"), follow=True)

    assert [entry.after["name"] for entry in response.context["cl"].result_list] == ["Renamed"]


def test_repeated_external_ref_is_a_form_error(manager, project):
    ProjectFactory(agency=manager.agency, external_ref="P-1")

    response = submit_form(manager, project, external_ref="P-১")

    assert get_form_errors(response) == {"__all__": ["Another record has this external reference."]}


def test_stale_form_does_not_overwrite_a_newer_change(manager, project):
    browser, url = log_in(manager), get_admin_url(project, "change")
    stale_values = read_page_values(browser.get(url))
    submit_form(manager, project, status="suspended")

    response = browser.post(url, stale_values)

    assert "changed while you were editing" in response.text
    assert Project.objects.get(pk=project.pk).status == "suspended"


def test_new_package_lowers_project_progress(manager, project):
    PackageFactory(project=project, progress_pct=80)

    submit_form(manager, Package, name="Pipes", project=project.id)

    assert get_progress(project) == 40


def test_archived_package_leaves_project_progress(manager, project):
    PackageFactory(project=project, progress_pct=80)

    submit_form(manager, PackageFactory(project=project), is_archived=True)

    assert get_progress(project) == 80


def test_moved_package_changes_the_progress_of_its_former_project(manager, project):
    PackageFactory(project=project, progress_pct=80)
    other_project = ProjectFactory(agency=manager.agency)

    submit_form(manager, PackageFactory(project=project), project=other_project.id)

    assert get_progress(project) == 80


def test_package_with_updates_cannot_move_to_another_project(manager, package, project):
    FieldUpdateFactory(package=package)

    response = submit_form(manager, package, project=project.id, contract="")

    assert "has field updates" in get_form_errors(response)["project"][0]


def test_contract_with_packages_cannot_move_to_another_project(manager, package, project):
    response = submit_form(manager, package.contract, project=project.id)

    assert "has packages" in get_form_errors(response)["project"][0]


def test_billed_package_cannot_move_to_another_contract(manager, package):
    create_bill(package)

    response = submit_form(manager, package, contract=ContractFactory(project=package.project).id)

    assert "Bills of the present contract" in get_form_errors(response)["contract"][0]


@pytest.mark.parametrize("factory", [PackageFactory, TenderFactory])
def test_contract_must_be_in_the_same_project(manager, package, project, factory):
    response = submit_form(manager, factory(project=project), contract=package.contract_id)

    assert get_form_errors(response) == {"contract": ["This contract belongs to another project."]}


def test_unbilled_contract_takes_a_value_in_bangla_digits(manager, package):
    submit_form(manager, package.contract, value="১২,৫০,০০০")

    package.contract.refresh_from_db()
    assert package.contract.value == Decimal("1250000")


def test_billed_contract_needs_a_reason_for_a_new_value(manager, package):
    create_bill(package, status="paid")

    response = submit_form(manager, package.contract, value="2000000")

    assert list(get_form_errors(response)) == ["reason"]


def test_reason_for_a_new_value_is_kept_in_history(manager, package):
    create_bill(package, status="paid")

    submit_form(manager, package.contract, value="2000000", reason="Variation order 1")

    assert HistoryEntry.objects.get(entity_id=package.contract_id).reason == "Variation order 1"


def test_contract_value_cannot_fall_below_its_bills(manager, package):
    create_bill(package, status="verified", amount=600000)

    response = submit_form(manager, package.contract, value="599999", reason="Reduced scope")

    assert list(get_form_errors(response)) == ["value"]


def test_listing_a_contractor_grants_the_contract_with_history(manager, package):
    contractor = UserFactory(agency=manager.agency, is_contractor=True)

    submit_form(manager, package.contract, contractor_users=[contractor.id])

    assert list(contractor.contracts.all()) == [package.contract]
    entry = HistoryEntry.objects.get(entity_id=package.contract_id)
    assert entry.after == {"contractorUserIds": [contractor.id]}


@pytest.mark.parametrize("latitude", ["nan", "91", "north"])
def test_site_refuses_an_invalid_latitude(manager, project, latitude):
    response = submit_form(manager, SiteFactory(project=project), lat=latitude)

    assert list(get_form_errors(response)) == ["lat"]


def test_tender_cannot_close_before_it_opens(manager, project):
    response = submit_form(manager, TenderFactory(project=project), close_date="2026-05-31")

    assert get_form_errors(response) == {
        "__all__": ["The close date cannot be before the open date."]
    }


def test_project_page_links_to_its_own_sites(manager, project):
    site = SiteFactory(project=project)
    SiteFactory(project__agency=manager.agency)
    browser = log_in(manager)
    related_lists = browser.get(get_admin_url(project, "change")).context["related_lists"]
    [sites] = [related for related in related_lists if related["name"] == "sites"]

    response = browser.get(sites["list_url"])

    assert list(response.context["cl"].result_list) == [site]
