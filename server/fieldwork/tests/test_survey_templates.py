import pytest

from core.errors import AccessDeniedError, ConflictError, InvalidInputError
from fieldwork.models import SurveyTemplate
from fieldwork.services.survey_templates import FieldRow, publish_survey_template
from fieldwork.tests.factories import SurveyTemplateFactory
from history.models import HistoryEntry
from tests.clients import get_result_ids

TEXT_ROW = FieldRow(key="remarks", label="Remarks", type="text")


@pytest.fixture
def publish_template(manager):
    def publish_rows(rows=(TEXT_ROW,), previous=None):
        return publish_survey_template(
            actor=manager, agency_id=manager.agency_id, title="Pump", rows=rows, previous=previous
        )

    return publish_rows


def test_every_agency_has_three_ready_made_templates(field_client):
    templates = field_client.get("/survey-templates").json()["results"]

    assert [template["title"] for template in templates] == [
        "Latrine inspection",
        "Road or drain inspection",
        "Tubewell inspection",
    ]


def test_ready_made_templates_are_bilingual(field_client):
    templates = field_client.get("/survey-templates").json()["results"]
    fields = [field for template in templates for field in template["fields"]]

    assert len(fields) == 27
    assert all(field["labelBn"] for field in fields)
    assert all(len(field["optionsBn"]) == len(field["options"]) for field in fields)


def test_templates_of_another_agency_are_not_listed(field_client):
    template = SurveyTemplateFactory()

    assert template.id not in get_result_ids(field_client.get("/survey-templates"))


def test_publishing_records_history(publish_template):
    template = publish_template()

    assert HistoryEntry.objects.get(entity_id=template.id).action == "published"


def test_editing_creates_a_version_and_keeps_the_earlier_fields(publish_template):
    first_version = publish_template()

    second_version = publish_template(
        [FieldRow(key="depth", label="Depth", type="number")], first_version
    )

    assert (second_version.series_id, second_version.version) == (first_version.series_id, 2)
    assert [field.key for field in first_version.survey_fields.all()] == ["remarks"]


def test_only_the_latest_version_is_listed(publish_template, field_client):
    first_version = publish_template()
    second_version = publish_template(previous=first_version)

    listed_ids = set(get_result_ids(field_client.get("/survey-templates")))

    assert listed_ids & {first_version.id, second_version.id} == {second_version.id}


def test_editing_a_replaced_version_is_a_conflict(publish_template):
    first_version = publish_template()
    publish_template(previous=first_version)

    with pytest.raises(ConflictError):
        publish_template(previous=first_version)


def test_editing_a_ready_made_template_starts_a_new_form(publish_template):
    ready_made = SurveyTemplateFactory(agency=None)

    assert publish_template(previous=ready_made).version == 1
    assert not SurveyTemplate.objects.get(pk=ready_made.id).is_archived


def test_editing_a_template_of_another_agency_is_denied(publish_template):
    with pytest.raises(AccessDeniedError):
        publish_template(previous=SurveyTemplateFactory())


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([], "needs 1 to 100 fields"),
        ([TEXT_ROW, TEXT_ROW], "different key"),
        ([FieldRow(key="a b", label="A", type="text")], "key must match"),
        ([FieldRow(key="a", label="A", type="video")], "type must be one of"),
        ([FieldRow(key="a", label="A", type="choice", options=["Yes"])], "at least 2 options"),
        (
            [FieldRow(key="a", label="A", type="choice", options=["Yes", "No"], options_bn=["না"])],
            "as many Bangla options",
        ),
        ([FieldRow(key="a", label="A", type="number", min_value=2, max_value=1)], "exceeds"),
    ],
)
def test_invalid_rows_are_refused(publish_template, rows, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        publish_template(rows)
