from accounts.tests.factories import LAT
from reports.tests.factories import ReportFactory
from tests.clients import get_result_ids


def test_similar_reports_share_the_category_within_100_m(supervisor_client, agency):
    report = ReportFactory(agency=agency, category="blocked_drain")
    similar = ReportFactory(agency=agency, category="blocked_drain", lat=LAT + 0.0008)
    ReportFactory(agency=agency, category="blocked_drain", lat=LAT + 0.001)
    ReportFactory(agency=agency, category="streetlight")

    response = supervisor_client.get(f"/reports/{report.id}/similar")

    assert get_result_ids(response) == [similar.id]


def test_sixty_similar_reports_are_one_page(supervisor_client, agency, report):
    ReportFactory.create_batch(60, agency=agency)

    response = supervisor_client.get(f"/reports/{report.id}/similar")

    assert len(get_result_ids(response)) == 60
