import re

import pytest
from django.test import Client

from accounts.models import Agency
from accounts.tests.factories import PASSWORD, AgencyFactory, UserFactory
from assets.models import Asset
from backoffice.tests.pages import (
    get_admin_url,
    get_form_errors,
    list_records,
    log_in,
    submit_form,
)
from backoffice.tests.records import BUILDERS, EDITABLE_BUILDERS, READ_ONLY_BUILDERS
from history.models import HistoryEntry
from history.services import save_with_history
from projects.models import Site
from projects.tests.factories import ContractFactory, ProjectFactory, SiteFactory
from reports.models import PublicReport
from reports.tests.factories import ReportFactory

AUTOCOMPLETE_QUERY = {"app_label": "projects", "model_name": "site", "field_name": "project"}


def autocomplete_projects(user):
    results = log_in(user).get("/admin/autocomplete/", AUTOCOMPLETE_QUERY).json()["results"]
    return [result["text"] for result in results]


@pytest.mark.parametrize("model", BUILDERS)
def test_list_holds_only_the_agencys_records(manager, model):
    own_record = BUILDERS[model](manager.agency)
    other_record = BUILDERS[model](AgencyFactory())

    records = list_records(manager, model)

    assert (own_record in records, other_record in records) == (True, False)


@pytest.mark.parametrize("model", BUILDERS)
def test_another_agencys_record_is_unreachable_by_url(manager, model):
    record = BUILDERS[model](AgencyFactory())
    browser = log_in(manager)

    assert browser.get(get_admin_url(record, "change")).url == "/admin/"
    assert browser.post(get_admin_url(record, "change")).get("Location") in (None, "/admin/")
    assert browser.get(get_admin_url(record, "history")).status_code == 403


@pytest.mark.parametrize("model", BUILDERS)
def test_auditor_views_and_cannot_write(auditor, model):
    record = BUILDERS[model](auditor.agency)
    browser = log_in(auditor)

    assert browser.get(get_admin_url(record, "change")).status_code == 200
    assert browser.post(get_admin_url(record, "change")).status_code == 403
    assert browser.post(get_admin_url(model, "add")).status_code == 403


@pytest.mark.parametrize("model", READ_ONLY_BUILDERS)
def test_manager_cannot_write_evidence_bills_or_history(manager, model):
    record = BUILDERS[model](manager.agency)
    browser = log_in(manager)

    assert browser.post(get_admin_url(record, "change")).status_code == 403
    assert browser.post(get_admin_url(model, "add")).status_code == 403


@pytest.mark.parametrize("model", EDITABLE_BUILDERS)
def test_manager_cannot_delete(manager, model):
    record = BUILDERS[model](manager.agency)

    assert log_in(manager).post(get_admin_url(record, "delete")).status_code == 403


@pytest.mark.parametrize("model", [*EDITABLE_BUILDERS, Agency])
def test_form_requests_no_other_host(manager, superuser, model):
    browser = log_in(superuser if model is Agency else manager)

    html = browser.get(get_admin_url(model, "add")).text

    assert re.findall(r'(?:src|href)="(?:\w+:)?//[^"]*', html) == []


def test_autocomplete_offers_only_the_agencys_records(manager):
    ProjectFactory(agency=manager.agency, name="Own")
    ProjectFactory(name="Other")

    assert autocomplete_projects(manager) == ["Own"]


def test_autocomplete_leaves_out_archived_records(manager):
    ProjectFactory(agency=manager.agency, is_archived=True)

    assert autocomplete_projects(manager) == []


def test_filter_offers_only_the_agencys_records(manager):
    ProjectFactory(agency=manager.agency, name="Drains")
    ProjectFactory(agency=manager.agency, name="Roads")
    ProjectFactory(name="Other")

    response = log_in(manager).get(get_admin_url(Site, "changelist"))

    choices = response.context["cl"].filter_specs[0].lookup_choices
    assert [name for _, name in choices] == ["Drains", "Roads"]


def test_form_refuses_the_id_of_another_agencys_record(manager):
    site = SiteFactory(project__agency=manager.agency)

    response = submit_form(manager, site, project=ProjectFactory().id)

    assert list(get_form_errors(response)) == ["project"]


def test_contract_refuses_another_agencys_contractor(manager):
    contract = ContractFactory(project__agency=manager.agency)

    response = submit_form(manager, contract, contractor_users=[UserFactory(is_contractor=True).id])

    assert list(get_form_errors(response)) == ["contractor_users"]


def test_report_page_shows_no_reporter(manager, citizen):
    report = ReportFactory(agency=manager.agency, reporter=citizen, device_hash="f" * 64)

    html = log_in(manager).get(get_admin_url(report, "change")).text

    assert [text for text in (citizen.id, citizen.email, "f" * 64) if text in html] == []


@pytest.mark.parametrize("parameter", ["reporter", "reporter__email", "device_hash__startswith"])
def test_reports_cannot_be_filtered_by_reporter(manager, parameter):
    response = log_in(manager).get(get_admin_url(PublicReport, "changelist"), {parameter: "a"})

    assert response.status_code == 400


def test_hidden_report_shows_no_description(manager):
    report = ReportFactory(agency=manager.agency, description="Private matter", is_hidden=True)

    assert "Private matter" not in log_in(manager).get(get_admin_url(report, "change")).text


def test_markup_in_a_description_stays_text(manager):
    report = ReportFactory(agency=manager.agency, description="=1+1 <script>alert(1)</script>")

    html = log_in(manager).get(get_admin_url(report, "change")).text

    assert "=1+1 &lt;script&gt;alert(1)&lt;/script&gt;" in html


def test_superuser_sees_only_agencies_and_users(superuser):
    sections = log_in(superuser).get("/admin/").context["app_list"]

    names = [entry["name"] for section in sections for entry in section["models"]]
    assert names == ["Agencies", "Users"]


def test_superuser_cannot_read_agency_data(superuser):
    assert log_in(superuser).get(get_admin_url(Asset, "changelist")).status_code == 403


def test_supervisor_cannot_log_in(supervisor):
    credentials = {"username": supervisor.username, "password": PASSWORD}

    response = Client().post("/admin/login/", credentials)

    assert response.context["form"].has_error("__all__", "invalid_login")


def test_history_does_not_name_staff_of_another_agency(manager, agency):
    actor = UserFactory(role="supervisor", name="South supervisor")
    save_with_history(ReportFactory(agency=agency), actor=actor, action="updated")

    response = log_in(manager).get(get_admin_url(HistoryEntry, "changelist"))

    assert "South supervisor" not in response.text


def test_history_link_with_a_malformed_id_is_denied(manager):
    url = get_admin_url(HistoryEntry(pk="not-a-number"), "history")

    assert log_in(manager).get(url).status_code == 403
