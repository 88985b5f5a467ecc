from datetime import UTC, datetime

import pytest

from core.categories import ReportCategory
from reports.models import ReportStatus, TimelineEvent
from reports.share_strings import SHARE_STRINGS
from reports.tests.factories import ReportFactory


def test_page_has_open_graph_tags(client):
    report = ReportFactory()

    html = client.get(f"/r/{report.id}").text

    assert '<meta property="og:title" content="Pothole · Submitted">' in html
    assert '<meta property="og:description" content="Deep pothole at the school gate">' in html
    assert f'"og:image" content="http://testserver/media/{report.photo_ids[0]}">' in html


def test_page_links_to_the_report_in_the_app(client):
    ReportFactory(id="report-1")

    assert 'href="nojor://reports/report-1"' in client.get("/r/report-1").text


def test_user_text_stays_text(client):
    report = ReportFactory(description='"><script>alert(1)</script>')
    TimelineEvent.objects.create(report=report, status="submitted", note="<script>alert(2)")

    response = client.get(f"/r/{report.id}")

    assert "<script" not in response.text
    assert response["Content-Security-Policy"].startswith("default-src 'none';")


def test_hidden_report_shows_no_description_or_photo(client):
    report = ReportFactory(is_hidden=True)

    html = client.get(f"/r/{report.id}").text

    assert "school gate" not in html
    assert "/media/" not in html


def test_page_does_not_identify_the_reporter(client, citizen):
    html = client.get(f"/r/{ReportFactory(reporter=citizen).id}").text

    assert citizen.email not in html
    assert citizen.id not in html


def test_bangla_browser_gets_bangla_with_local_time(client):
    report = ReportFactory(created_at=datetime(2027, 1, 9, 20, 5, tzinfo=UTC))

    html = client.get(f"/r/{report.id}", headers={"Accept-Language": "bn-BD,en;q=0.8"}).text

    assert "<h1>গর্ত</h1>" in html
    assert "১০ জানু ২০২৭, ০২:০৫" in html


def test_language_parameter_overrides_the_browser(client):
    response = client.get(f"/r/{ReportFactory().id}?lang=en", headers={"Accept-Language": "bn"})

    assert "<h1>Pothole</h1>" in response.text


def test_unknown_report_gets_a_404_page(client):
    response = client.get("/r/missing")

    assert (response.status_code, "<h1>Report not found</h1>" in response.text) == (404, True)


@pytest.mark.parametrize("language", ["en", "bn"])
def test_every_category_and_status_is_translated(language):
    strings = SHARE_STRINGS[language]

    assert list(strings.categories) == ReportCategory.values
    assert list(strings.statuses) == ReportStatus.values
