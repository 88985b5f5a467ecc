import csv
import json
from datetime import UTC, datetime
from io import StringIO

import pytest
from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import AgencyFactory, UserFactory
from assets.tests.factories import AssetFactory
from backoffice.tests.pages import log_in
from billing.tests.factories import BillFactory
from fieldwork.tests.factories import (
    FieldUpdateFactory,
    SurveyResponseFactory,
    SurveyTemplateFactory,
)
from history.services import save_with_history
from integrations.exports.batches import BATCH_SIZE
from projects.tests.factories import ProjectFactory, SiteFactory
from reports.models import PublicReport
from reports.tests.factories import ReportFactory

RECORD_BUILDERS = {
    "reports": lambda agency: ReportFactory(agency=agency),
    "updates": lambda agency: FieldUpdateFactory(agency=agency),
    "bills": lambda agency: BillFactory(contract__project__agency=agency),
    "history": lambda agency: save_with_history(agency, actor=None, action="updated"),
    "assets": lambda agency: AssetFactory(agency=agency),
    "sites": lambda agency: SiteFactory(project__agency=agency),
    "projects": lambda agency: ProjectFactory(agency=agency),
}


def request_export(user, file_name, **query):
    return log_in(user).get(f"/admin/export/{file_name}", query)


def download_export(user, file_name, **query):
    return request_export(user, file_name, **query).getvalue()


def read_rows(user, name, **query):
    text = download_export(user, f"{name}.csv", **query).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def read_features(user, name):
    return json.loads(download_export(user, f"{name}.geojson"))["features"]


@pytest.fixture
def two_batches_of_reports(agency):
    """They share one time, so only the id separates the batches."""
    created_at = datetime(2027, 1, 5, tzinfo=UTC)
    return PublicReport.objects.bulk_create(
        ReportFactory.build_batch(
            BATCH_SIZE + 1, agency=agency, photo_ids=[], created_at=created_at
        )
    )


@pytest.mark.parametrize("name", RECORD_BUILDERS)
def test_export_has_only_the_records_of_the_agency(manager, name):
    RECORD_BUILDERS[name](manager.agency)
    RECORD_BUILDERS[name](AgencyFactory())

    assert len(read_rows(manager, name)) == 1


def test_auditor_can_export(agency):
    ReportFactory(agency=agency)

    auditor = UserFactory(agency=agency, role="manager", is_read_only=True)

    assert len(read_rows(auditor, "reports")) == 1


def test_supervisor_is_sent_to_the_login_page(supervisor):
    assert request_export(supervisor, "reports.csv").url.startswith("/admin/login/")


def test_superuser_cannot_export(db):
    superuser = UserFactory(agency=None, role="manager", is_superuser=True)

    assert request_export(superuser, "reports.csv").status_code == 403


def test_empty_csv_has_a_byte_order_mark_and_the_header(manager):
    assert download_export(manager, "reports.csv").startswith(b"\xef\xbb\xbfid,createdAt,category,")


@pytest.mark.parametrize("text", ["=1+1", "+880 17", "-2+3", "@SUM(A1)", "\t=1", "\r=1", " =1"])
def test_csv_neutralises_a_formula(manager, text):
    ReportFactory(agency=manager.agency, description=text)

    assert read_rows(manager, "reports")[0]["description"] == f"'{text}"


def test_csv_keeps_other_text_unchanged(manager):
    text = 'গর্ত, "deep"\n<b>a=b</b>'
    ReportFactory(agency=manager.agency, description=text)

    assert read_rows(manager, "reports")[0]["description"] == text


def test_csv_keeps_a_negative_number(manager):
    AssetFactory(agency=manager.agency, lat=-1.5)

    assert read_rows(manager, "assets")[0]["lat"] == "-1.5"


@pytest.mark.parametrize("file_name", ["reports.csv", "reports.geojson"])
def test_export_has_no_reporter(manager, citizen, file_name):
    ReportFactory(agency=manager.agency, reporter=citizen, device_hash="f00d" * 16)

    text = download_export(manager, file_name).decode()

    assert "school gate" in text
    assert [value for value in (citizen.id, citizen.email, "f00d") if value in text] == []


def test_hidden_report_has_no_description_or_photos(manager):
    ReportFactory(agency=manager.agency, is_hidden=True)

    [row] = read_rows(manager, "reports")

    assert (row["description"], row["photoUrls"], row["isHidden"]) == ("", "", "true")


def test_bill_has_its_exact_amount_and_updates(manager):
    updates = [FieldUpdateFactory(id=name, agency=manager.agency) for name in ("u2", "u1")]
    BillFactory(contract__project__agency=manager.agency, amount="1250000.10", updates=updates)

    [row] = read_rows(manager, "bills")

    assert (row["amount"], row["updateIds"]) == ("1250000.10", "u1 u2")


def test_history_has_the_actor_and_json_values(manager):
    project = ProjectFactory(agency=manager.agency, name="সেতু")
    save_with_history(project, actor=manager, action="updated")

    [row] = read_rows(manager, "history")

    assert (row["actor"], json.loads(row["after"])["name"]) == (manager.name, "সেতু")


def test_geojson_feature_has_longitude_first_and_unescaped_text(manager):
    ReportFactory(agency=manager.agency, description="=1+1", photo_ids=["p1"])

    [feature] = read_features(manager, "reports")

    assert feature["geometry"] == {"type": "Point", "coordinates": [90.4078, 23.7925]}
    assert feature["properties"]["description"] == "=1+1"
    assert feature["properties"]["photoUrls"] == ["http://testserver/media/p1"]


def test_empty_geojson_is_valid(manager):
    assert read_features(manager, "assets") == []


def test_unlocated_records_have_no_geojson(manager):
    assert request_export(manager, "bills.geojson").status_code == 404


def test_dates_are_inclusive_local_days(manager):
    for day, hour in [(4, 17), (4, 18), (5, 17), (5, 18)]:
        created_at = datetime(2027, 1, day, hour, 30, tzinfo=UTC)
        ReportFactory(agency=manager.agency, created_at=created_at)

    rows = read_rows(manager, "reports", from_date="2027-01-05", to_date="2027-01-05")

    assert [row["createdAt"] for row in rows] == [
        "2027-01-05T00:30:00+06:00",
        "2027-01-05T23:30:00+06:00",
    ]


def test_reversed_dates_show_an_error(manager):
    response = request_export(manager, "reports.csv", from_date="2027-02-01", to_date="2027-01-01")

    assert response.status_code == 400
    assert "The last day cannot be before the first." in response.text


def test_batches_yield_every_record_once(manager, two_batches_of_reports):
    exported_ids = [feature["id"] for feature in read_features(manager, "reports")]

    assert sorted(exported_ids) == sorted(report.id for report in two_batches_of_reports)


def test_asgi_server_gets_a_batch_before_the_next_is_read(manager, two_batches_of_reports):
    response = request_export(manager, "reports.csv")

    @async_to_sync
    async def read_header_and_first_batch():
        chunks = aiter(response)
        return [await anext(chunks), await anext(chunks)]

    with CaptureQueriesContext(connection) as queries:
        _, first_batch = read_header_and_first_batch()

    assert (first_batch.count(b"\r\n"), len(queries)) == (1000, 1)


def test_survey_has_one_column_for_each_question_across_versions(manager):
    series = {"agency": manager.agency, "series_id": "wells"}
    depth = {"key": "depth", "type": "number"}
    first = SurveyTemplateFactory(**series, fields=[{"key": "owner", "type": "text"}, depth])
    second = SurveyTemplateFactory(
        **series, version=2, fields=[depth, {"key": "id", "type": "gps"}]
    )
    SurveyResponseFactory(
        agency=manager.agency, template=first, answers={"owner": "-", "depth": -3}
    )
    SurveyResponseFactory(
        agency=manager.agency,
        template=second,
        answers={"depth": 0, "id": {"lat": 23.8, "lng": 90.4}},
    )

    rows = read_rows(manager, "survey-wells")

    assert list(rows[0])[-4:] == ["version", "answers.depth", "answers.id", "answers.owner"]
    assert [list(row.values())[-4:] for row in rows] == [
        ["1", "-3", "", "'-"],
        ["2", "0", "23.8, 90.4", ""],
    ]


def test_survey_response_without_a_position_has_no_geometry(manager):
    template = SurveyResponseFactory(agency=manager.agency, answers={"remarks": "12"}).template

    [feature] = read_features(manager, f"survey-{template.series_id}")

    assert (feature["geometry"], feature["properties"]["answers.remarks"]) == (None, "12")


def test_survey_of_another_agency_is_not_found(manager):
    SurveyTemplateFactory(series_id="other")

    assert request_export(manager, "survey-other.csv").status_code == 404


def test_ready_made_survey_leaves_out_responses_of_another_agency(manager):
    SurveyResponseFactory(template=SurveyTemplateFactory(agency=None, series_id="shared"))

    assert read_rows(manager, "survey-shared") == []


def test_page_shows_a_survey_title_as_text(manager):
    SurveyTemplateFactory(agency=manager.agency, title="<b>Wells</b>")

    assert "&lt;b&gt;Wells&lt;/b&gt;" in request_export(manager, "").text


@pytest.mark.parametrize("kind", ["assets", "sites", "projects"])
def test_import_reads_an_export_as_unchanged(manager, kind):
    site = SiteFactory(
        project__agency=manager.agency, project__external_ref="-P1", external_ref="S1", lat=-1.25
    )
    AssetFactory(agency=manager.agency, site=site, name="=নলকূপ, 2", lat=-1.123456789)
    upload = SimpleUploadedFile(f"{kind}.csv", download_export(manager, f"{kind}.csv"))

    response = log_in(manager).post(f"/admin/import/{kind}/", {"file": upload})

    plan = response.context["plan"]
    assert (plan.errors, plan.unchanged_count) == ([], 1)


def test_survey_title_cannot_alter_the_download_headers(manager):
    SurveyTemplateFactory(agency=manager.agency, series_id="wells", title='Wells"\r\nX-Name: 1')

    response = request_export(manager, "survey-wells.csv")

    assert response["Content-Disposition"] == 'attachment; filename="wells-x-name-1-2027-01-10.csv"'
