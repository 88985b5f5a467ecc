import pytest

from backoffice.tests.pages import get_admin_url, log_in, submit_form
from fieldwork.models import SurveyTemplate
from fieldwork.tests.factories import SurveyResponseFactory, SurveyTemplateFactory

QUESTIONS = [{"key": "depth", "type": "number"}, {"key": "remarks", "type": "text"}]


@pytest.fixture
def template(agency):
    return SurveyTemplateFactory(agency=agency, fields=QUESTIONS)


def build_question_values(index, **values):
    return {f"survey_fields-{index}-{name}": value for name, value in values.items()}


def add_survey(manager, **question):
    values = build_question_values(0, key="flow", label="Flow", type="choice", **question)
    return submit_form(manager, SurveyTemplate, title="Pump check", **values)


def get_current_template(manager):
    return SurveyTemplate.objects.get(agency=manager.agency, is_archived=False)


def list_keys(template):
    return list(template.survey_fields.values_list("key", flat=True))


def test_new_survey_takes_one_option_per_line(manager):
    add_survey(manager, options="Strong, steady\r\n\r\nWeak\r\n")

    question = get_current_template(manager).survey_fields.get()
    assert question.options == ["Strong, steady", "Weak"]


def test_invalid_question_is_refused_with_its_cause(manager):
    assert "a choice needs at least 2 options" in add_survey(manager, options="Strong").text


def test_overlong_option_is_refused(manager):
    assert "at most 100 characters" in add_survey(manager, options=f"Weak\n{'a' * 101}").text


def test_edit_publishes_a_version_and_keeps_the_previous_one(manager, template):
    submit_form(manager, template, **build_question_values(0, DELETE="on"))

    current_template = get_current_template(manager)
    assert (current_template.version, list_keys(current_template)) == (2, ["remarks"])
    assert list_keys(template) == ["depth", "remarks"]


def test_order_column_reorders_questions(manager, template):
    submit_form(manager, template, **build_question_values(0, order="৩"))

    assert list_keys(get_current_template(manager)) == ["remarks", "depth"]


def test_save_and_continue_opens_the_new_version(manager, template):
    response = submit_form(manager, template, title="Renamed", _continue="1")

    assert response.url == get_admin_url(get_current_template(manager), "change")


def test_save_without_changes_publishes_nothing(manager, template):
    submit_form(manager, template)

    assert get_current_template(manager) == template


def test_archiving_publishes_nothing(manager, template):
    submit_form(manager, template, is_archived=True)

    assert SurveyTemplate.objects.get(agency=manager.agency).is_archived


def test_replaced_version_cannot_be_edited(manager, template):
    submit_form(manager, template, title="Renamed")

    assert log_in(manager).post(get_admin_url(template, "change")).status_code == 403


def test_editing_a_ready_made_survey_creates_the_agencys_copy(manager):
    ready_made = SurveyTemplateFactory(agency=None, title="Ready-made")

    submit_form(manager, ready_made, title="Own", is_archived=True)

    ready_made.refresh_from_db()
    assert (ready_made.title, ready_made.is_archived) == ("Ready-made", False)
    assert get_current_template(manager).title == "Own"


def test_response_shows_zero_as_an_answer(manager, template):
    response = SurveyResponseFactory(agency=manager.agency, template=template, answers={"depth": 0})

    html = log_in(manager).get(get_admin_url(response, "change")).text

    assert "<dt>depth</dt><dd>0</dd>" in html
