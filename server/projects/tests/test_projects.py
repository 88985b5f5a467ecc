import pytest

from accounts.tests.factories import UserFactory
from history.models import HistoryEntry
from projects.services import recalculate_project_progress
from projects.tests.factories import (
    ContractFactory,
    PackageFactory,
    ProgrammeFactory,
    ProjectFactory,
    SiteFactory,
    TenderFactory,
)
from tests.clients import create_client, get_error, get_result_ids
from tests.queries import count_queries


@pytest.fixture
def project(agency):
    return ProjectFactory(agency=agency, name="Safe water", external_ref="NCW-19")


def get_names(records):
    return [record["name"] for record in records]


def test_projects_are_listed_by_programme_and_then_by_name(agency, field_user):
    roads = ProgrammeFactory(agency=agency, name="Roads")
    water = ProgrammeFactory(agency=agency, name="Water")
    for programme, name in [(water, "Boreholes"), (roads, "Paving"), (roads, "Drains")]:
        ProjectFactory(agency=agency, programme=programme, name=name)

    results = create_client(field_user).get("/projects").json()["results"]

    assert get_names(results) == ["Drains", "Paving", "Boreholes"]


def test_projects_are_filtered_by_programme(agency, field_user, project):
    ProjectFactory(agency=agency)

    response = create_client(field_user).get("/projects", {"programmeId": project.programme_id})

    assert get_result_ids(response) == [project.id]


@pytest.mark.parametrize("search_text", ["WARD 19", "ward ১৯"])
@pytest.mark.parametrize("name", ["Safe water, Ward 19", "Safe water, Ward ১৯"])
def test_project_search_ignores_case_and_digit_script(agency, field_user, name, search_text):
    project = ProjectFactory(agency=agency, name=name)
    ProjectFactory(agency=agency, name="Ward 20 drains")

    response = create_client(field_user).get("/projects", {"q": search_text})

    assert get_result_ids(response) == [project.id]


def test_archived_project_is_not_listed(agency, field_user):
    ProjectFactory(agency=agency, is_archived=True)

    assert get_result_ids(create_client(field_user).get("/projects")) == []


def test_project_list_makes_a_constant_number_of_queries(agency, field_user, project):
    client = create_client(field_user)
    query_count = count_queries(client, "/projects")
    ProjectFactory.create_batch(3, agency=agency)

    assert count_queries(client, "/projects") == query_count


def test_project_detail_has_its_current_packages_and_sites(field_user, project):
    PackageFactory(project=project, name="Boreholes", progress_pct=40)
    PackageFactory(project=project, is_archived=True)
    SiteFactory(project=project, name="School")

    detail = create_client(field_user).get(f"/projects/{project.id}").json()

    assert detail["externalRef"] == "NCW-19"
    assert [(row["name"], row["progressPct"]) for row in detail["packages"]] == [("Boreholes", 40)]
    assert get_names(detail["sites"]) == ["School"]


def test_project_of_another_agency_is_denied(manager):
    response = create_client(manager).get(f"/projects/{ProjectFactory().id}")

    assert get_error(response) == (403, "access_denied")


def test_unknown_project_is_not_found(manager):
    assert get_error(create_client(manager).get("/projects/unknown")) == (404, "not_found")


def test_contractor_sees_only_the_packages_of_listed_contracts(agency, project):
    contract = ContractFactory(project=project)
    PackageFactory(project=project, contract=contract, name="Listed")
    PackageFactory(project=project, contract=ContractFactory(project=project))
    PackageFactory(project=project)
    contractor = UserFactory(agency=agency, is_contractor=True)
    contractor.contracts.add(contract)

    detail = create_client(contractor).get(f"/projects/{project.id}").json()

    assert get_names(detail["packages"]) == ["Listed"]


def test_tenders_are_filtered_by_project(agency, supervisor, project):
    tender = TenderFactory(project=project)
    TenderFactory(project__agency=agency)

    response = create_client(supervisor).get("/tenders", {"projectId": project.id})

    assert get_result_ids(response) == [tender.id]


def test_tenders_of_another_agencys_project_are_denied(supervisor):
    response = create_client(supervisor).get("/tenders", {"projectId": ProjectFactory().id})

    assert get_error(response) == (403, "access_denied")


@pytest.mark.parametrize(
    ("percentages", "expected_pct"), [([], 0), ([100, 0, 0], 33.33), ([40, 70], 55)]
)
def test_project_progress_is_the_mean_of_its_packages(project, percentages, expected_pct):
    for progress_pct in percentages:
        PackageFactory(project=project, progress_pct=progress_pct)
    PackageFactory(project=project, progress_pct=90, is_archived=True)

    recalculate_project_progress(project_id=project.id, actor=None)

    project.refresh_from_db()
    assert project.progress_pct == expected_pct


def test_unchanged_project_progress_records_no_history(project):
    recalculate_project_progress(project_id=project.id, actor=None)

    assert not HistoryEntry.objects.exists()


def test_project_search_matches_a_name_that_mixes_digit_scripts(agency, field_client):
    project = ProjectFactory(agency=agency, name="Ward ১৯, phase 2")

    assert get_result_ids(field_client.get("/projects", {"q": "19, phase 2"})) == [project.id]


def test_project_search_treats_wildcards_as_text(field_client, project):
    assert get_result_ids(field_client.get("/projects", {"q": "%"})) == []


def test_programme_has_its_name_and_start_date(agency, field_client):
    ProgrammeFactory(id="water", agency=agency, name="Urban water")

    assert field_client.get("/programmes").json()["results"] == [
        {"id": "water", "agencyId": agency.id, "name": "Urban water", "startDate": "2026-07-01"}
    ]


def test_site_has_its_location_and_a_default_radius_of_200_m(field_client, project):
    SiteFactory(project=project)

    [site] = field_client.get(f"/projects/{project.id}").json()["sites"]

    assert (site["lat"], site["lng"], site["radiusM"]) == (23.7925, 90.4078, 200)


def test_tender_has_its_reference_dates_and_status(supervisor_client, project):
    tender = TenderFactory(project=project, reference="T-7", status="open")

    detail = supervisor_client.get(f"/tenders/{tender.id}").json()

    values = [detail[name] for name in ("reference", "openDate", "closeDate", "status")]
    assert values == ["T-7", "2026-06-01", "2026-06-30", "open"]
