import json
from io import StringIO

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from accounts.tests.factories import AgencyFactory, UserFactory
from billing.tests.factories import BillFactory
from fieldwork.tests.factories import (
    FieldUpdateFactory,
    SurveyResponseFactory,
    SurveyTemplateFactory,
)
from integrations.exports.agency_tables import select_agency_tables
from integrations.models import ApiKey
from integrations.tests.api_keys import issue_secret
from photos.tests.factories import PhotoFactory, build_image_bytes
from reports.models import ReportFlag
from reports.tests.factories import ReportFactory

# The command sets the isolation level, which must precede every query of a transaction.
outside_transaction = pytest.mark.django_db(transaction=True)


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "export"


def run_export(agency, output_directory):
    call_command("export_agency", agency.name, output_directory, stdout=StringIO())


def read_table(output_directory, name):
    with (output_directory / "tables" / f"{name}.jsonl").open() as table_file:
        return [json.loads(line) for line in table_file]


def read_all_tables(output_directory):
    return "".join(path.read_text() for path in (output_directory / "tables").iterdir())


def test_every_table_is_exported_or_known_to_hold_no_agency_data():
    exported_models = {records.model for records in select_agency_tables("agency")}
    project_models = [
        model
        for model in apps.get_models(include_auto_created=True)
        if not model._meta.app_config.name.startswith("django.")
    ]

    assert {model._meta.label for model in project_models if model not in exported_models} == {
        "accounts.AuthSession",
        "accounts.SignInCode",
        "backoffice.StagedUpload",
        "core.RateCounter",
        "dashboards.MapCell",
        "integrations.FeedEntry",
        "notifications.Notification",
        "photos.Photo",
        "reports.Follow",
    }


@outside_transaction
def test_tables_keep_their_values_and_links(agency, output_directory):
    update = FieldUpdateFactory(agency=agency)
    BillFactory(contract__project__agency=agency, amount="12.10", updates=[update])

    run_export(agency, output_directory)

    [bill] = read_table(output_directory, "billing_paymentrecord")
    [link] = read_table(output_directory, "billing_paymentrecord_updates")
    [agency_row] = read_table(output_directory, "accounts_agency")
    assert bill["amount"] == "12.10"
    assert (link["paymentrecordId"], link["fieldupdateId"]) == (bill["id"], update.id)
    assert agency_row["areaPolygon"]["coordinates"][0][0][0] == [90.3, 23.76]


@outside_transaction
def test_export_has_every_photo_of_the_agency_except_hidden_ones(agency, output_directory):
    for name in ("report", "completion", "first-answer", "second-answer", "hidden"):
        PhotoFactory(id=name)
    ReportFactory(agency=agency, photo_ids=["report"], completion_photo_id="completion")
    ReportFactory(agency=agency, photo_ids=["hidden"], is_hidden=True)
    ReportFactory(agency=AgencyFactory())
    FieldUpdateFactory(agency=agency, photo__id="update")
    fields = [{"key": key, "type": "photo"} for key in ("front", "back", "side")]
    SurveyResponseFactory(
        agency=agency,
        template=SurveyTemplateFactory(agency=agency, fields=fields),
        answers={"front": "first-answer", "back": "second-answer"},
    )

    run_export(agency, output_directory)

    photos = {path.stem: path.read_bytes() for path in (output_directory / "photos").iterdir()}
    assert sorted(photos) == ["completion", "first-answer", "report", "second-answer", "update"]
    assert photos["update"] == build_image_bytes()


@outside_transaction
def test_export_has_no_secret_reporter_or_hidden_text(agency, citizen, output_directory):
    user = UserFactory(agency=agency, push_token="private-token")
    issue_secret(agency)
    report = ReportFactory(
        agency=agency,
        reporter=citizen,
        device_hash="private-device",
        request_digest="private-digest",
    )
    ReportFlag.objects.create(report=report, sender_hash="private-sender", reason="spam")
    ReportFactory(agency=agency, description="private-description", is_hidden=True)

    run_export(agency, output_directory)

    text = read_all_tables(output_directory)
    private_values = ["private-", user.password, citizen.id, ApiKey.objects.get().secret_hash]
    assert user.username in text
    assert [value for value in private_values if value in text] == []


@outside_transaction
def test_export_has_nothing_of_another_agency(agency, output_directory):
    other_agency = AgencyFactory(id="other-agency")
    update = FieldUpdateFactory(id="other-update", agency=other_agency)
    BillFactory(contract__project__agency=other_agency, updates=[update])
    SurveyTemplateFactory(id="other-template", agency=other_agency)
    ReportFactory(id="other-report", agency=other_agency).timeline_events.create(status="submitted")

    run_export(agency, output_directory)

    assert "other-" not in read_all_tables(output_directory)


@outside_transaction
def test_missing_photo_file_is_reported_after_the_export(agency, output_directory):
    photo = FieldUpdateFactory(agency=agency).photo
    photo.image.storage.delete(photo.image.name)

    with pytest.raises(CommandError, match="no file for 1 photos"):
        run_export(agency, output_directory)

    manifest = json.loads((output_directory / "manifest.json").read_text())
    assert manifest["missingPhotoIds"] == [photo.id]


def test_existing_directory_is_refused(agency, tmp_path):
    with pytest.raises(CommandError, match="File exists"):
        run_export(agency, tmp_path)


def test_unknown_agency_lists_the_choices(agency, output_directory):
    with pytest.raises(CommandError, match="North City Works"):
        call_command("export_agency", "South", output_directory)
