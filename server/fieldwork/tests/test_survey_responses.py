import pytest

from accounts.tests.factories import LAT, LNG
from assets.tests.factories import AssetFactory
from fieldwork.models import SurveyResponse, Task
from fieldwork.tests.factories import SurveyTemplateFactory, TaskFactory
from fieldwork.tests.requests import (
    build_response_body,
    offset_lat,
    post_survey_response,
    upload_unique_photo,
)
from projects.tests.factories import SiteFactory
from tests.clients import get_error

FIELDS = [
    {"key": "owner_name", "type": "text"},
    {"key": "households", "type": "number", "required": True, "min_value": 0, "max_value": 500},
    {"key": "platform", "type": "choice", "options": ["Good", "Poor"]},
    {"key": "photo", "type": "photo"},
    {"key": "location", "type": "gps"},
    {"key": "tested_on", "type": "date"},
]


@pytest.fixture
def template(agency):
    return SurveyTemplateFactory(agency=agency, fields=FIELDS)


@pytest.fixture
def survey_task(field_user, site, template):
    return TaskFactory(agency=site.agency, assignee=field_user, site=site, survey_template=template)


@pytest.mark.parametrize(
    ("key", "answer", "expected_answer"),
    [
        ("owner_name", "  School committee ", "School committee"),
        ("households", 0, 0),
        ("households", "৪২", 42),
        ("platform", "Poor", "Poor"),
        ("tested_on", "2026-12-01", "2026-12-01"),
        (
            "location",
            {"lat": 23.5, "lng": 90.5, "accuracyM": 8},
            {"lat": 23.5, "lng": 90.5, "accuracyM": 8, "isMocked": False},
        ),
    ],
)
def test_valid_answer_is_stored_under_its_key(field_client, template, key, answer, expected_answer):
    response = post_survey_response(field_client, template, {"households": 1, key: answer})

    assert response.json()["answers"][key] == expected_answer


@pytest.mark.parametrize(
    ("key", "answer", "expected_errors"),
    [
        ("households", None, {"answers.households": ["required"]}),
        ("households", " ", {"answers.households": ["required"]}),
        ("households", "many", {"answers.households": ["invalid"]}),
        ("households", True, {"answers.households": ["invalid"]}),
        ("households", 501, {"answers.households": ["max_value"]}),
        ("households", -1, {"answers.households": ["min_value"]}),
        ("owner_name", "x" * 1001, {"answers.owner_name": ["max_length"]}),
        ("owner_name", {"a": 1}, {"answers.owner_name": ["invalid"]}),
        ("platform", "Fair", {"answers.platform": ["invalid_choice"]}),
        ("photo", "https://example.org/a.jpg", {"answers.photo": ["invalid"]}),
        ("location", {"lat": 99, "lng": 90}, {"answers.location.lat": ["max_value"]}),
        ("tested_on", "2026-02-30", {"answers.tested_on": ["invalid"]}),
        ("colour", "Red", {"answers.colour": ["unknown_field"]}),
    ],
)
def test_invalid_answer_names_its_field(field_client, template, key, answer, expected_errors):
    response = post_survey_response(field_client, template, {"households": 1, key: answer})

    assert (response.status_code, response.json()["fields"]) == (400, expected_errors)


def test_photo_answer_is_served_through_a_signed_url(field_client, client, template):
    answers = {"households": 1, "photo": upload_unique_photo(field_client)}

    photo_url = post_survey_response(field_client, template, answers).json()["answers"]["photo"]

    assert "?signature=" in photo_url
    assert client.get(photo_url).status_code == 200


def test_photo_answer_keeps_its_stamp(field_client, template):
    answers = {"households": 1, "photo": upload_unique_photo(field_client)}
    stamp = {"capturedAt": "2026-12-30T03:12:00+00:00", "fix": None}

    response = post_survey_response(field_client, template, answers, photoStamps={"photo": stamp})

    assert response.json()["photoStamps"] == {"photo": stamp}


def test_repeated_response_creates_one_record(field_client, template):
    answers = {"households": 1, "photo": upload_unique_photo(field_client)}
    body = build_response_body(template, answers)
    field_client.post("/survey-responses", body)

    assert field_client.post("/survey-responses", body).status_code == 200
    assert SurveyResponse.objects.count() == 1


def test_response_makes_its_task_submitted(field_client, template, survey_task):
    post_survey_response(field_client, template, {"households": 1}, taskId=survey_task.id)

    assert Task.objects.get().status == "submitted"


def test_response_is_validated_against_the_version_it_was_filled_in(field_client, template, agency):
    new_version = SurveyTemplateFactory(
        agency=agency,
        series_id=template.series_id,
        version=2,
        fields=[{"key": "depth", "type": "number", "required": True}],
    )

    response = post_survey_response(field_client, template, {"households": 1})

    assert (response.status_code, response.json()["template"]["version"]) == (201, 1)
    assert post_survey_response(field_client, new_version, {}).status_code == 400


def test_task_accepts_another_version_of_its_survey(field_client, template, survey_task):
    new_version = SurveyTemplateFactory(
        agency=template.agency, series_id=template.series_id, version=2
    )

    response = post_survey_response(field_client, new_version, {}, taskId=survey_task.id)

    assert response.status_code == 201


def test_task_rejects_a_response_to_another_survey(field_client, survey_task, agency):
    other_template = SurveyTemplateFactory(agency=agency)

    response = post_survey_response(field_client, other_template, {}, taskId=survey_task.id)

    assert get_error(response) == (400, "template_mismatch")


def test_template_of_another_agency_is_denied(field_client):
    response = post_survey_response(field_client, SurveyTemplateFactory(), {})

    assert get_error(response) == (403, "access_denied")


def test_farthest_recorded_position_decides_the_location_check(field_client, template, survey_task):
    location = {"lat": LAT, "lng": LNG, "accuracyM": 8}
    answers = {"households": 1, "location": location, "photo": upload_unique_photo(field_client)}
    stamp = {"capturedAt": "2026-12-30T03:12:00Z", "fix": {**location, "lat": offset_lat(500)}}

    response = post_survey_response(
        field_client, template, answers, taskId=survey_task.id, photoStamps={"photo": stamp}
    ).json()

    assert (response["flags"], round(response["distanceM"])) == (["off_site"], 500)


def test_same_id_with_other_answers_is_a_conflict(field_client, template):
    post_survey_response(field_client, template, {"households": 1}, id="response-1")

    response = post_survey_response(field_client, template, {"households": 2}, id="response-1")

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("field", "factory"),
    [("taskId", TaskFactory), ("siteId", SiteFactory), ("assetId", AssetFactory)],
)
def test_response_denies_an_id_of_another_agency(field_client, template, field, factory):
    response = post_survey_response(
        field_client, template, {"households": 1}, **{field: factory().id}
    )

    assert (response.status_code, list(response.json()["fields"])) == (403, [field])


def test_photo_answer_must_be_the_submitters_upload(field_client, supervisor_client, template):
    answers = {"households": 1, "photo": upload_unique_photo(supervisor_client)}

    response = post_survey_response(field_client, template, answers)

    assert get_error(response) == (400, "photo_not_found")


def test_photo_answer_is_not_served_without_its_signature(field_client, client, template):
    photo_url = upload_unique_photo(field_client)

    post_survey_response(field_client, template, {"households": 1, "photo": photo_url})

    assert client.get(photo_url).status_code == 404


def test_response_to_a_cancelled_task_is_accepted_and_flagged(field_client, template, survey_task):
    Task.objects.update(status="cancelled")

    response = post_survey_response(
        field_client, template, {"households": 1}, taskId=survey_task.id
    )

    assert (response.status_code, response.json()["flags"]) == (201, ["task_changed"])
