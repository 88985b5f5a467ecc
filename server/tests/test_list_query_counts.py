"""The list routes whose own app has no test of its query count."""

import pytest

from accounts.tests.factories import AgencyFactory
from assets.tests.factories import AssetFactory, ComponentFactory
from fieldwork.tests.factories import SurveyTemplateFactory, TaskFactory
from projects.tests.factories import ProgrammeFactory, SiteFactory, TenderFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client
from tests.queries import count_queries

ROW_FACTORIES = {
    "/programmes": lambda agency: ProgrammeFactory(agency=agency),
    "/tenders": lambda agency: TenderFactory(project__agency=agency),
    "/survey-templates": lambda agency: SurveyTemplateFactory(agency=agency),
    "/triage/agencies": lambda agency: AgencyFactory(),
    "/offline/assets": lambda agency: ComponentFactory(asset__agency=agency),
    "/reports?assetId=pump": lambda agency: ReportFactory(asset_id="pump"),
    "/reports/original/merge-candidates": lambda agency: ReportFactory(agency=agency),
    "/reports/original/similar": lambda agency: ReportFactory(agency=agency),
}


@pytest.mark.parametrize(("path", "create_row"), ROW_FACTORIES.items(), ids=ROW_FACTORIES)
def test_list_makes_a_constant_number_of_queries(manager, path, create_row):
    agency = manager.agency
    AssetFactory(id="pump", agency=agency)
    ReportFactory(id="original", agency=agency)
    TaskFactory(agency=agency, assignee=manager, site=SiteFactory(project__agency=agency))
    client = create_client(manager)
    create_row(agency)
    query_count = count_queries(client, path)
    row_count = len(client.get(path).json()["results"])

    create_row(agency)

    assert len(client.get(path).json()["results"]) == row_count + 1
    assert count_queries(client, path) == query_count
