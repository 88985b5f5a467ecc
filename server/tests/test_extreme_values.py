"""Valid JSON values that generated requests do not produce."""

import json

import pytest

from assets.tests.factories import AssetFactory
from fieldwork.tests.factories import SurveyTemplateFactory
from fieldwork.tests.requests import build_response_body, post_survey_response, post_update

# In Dhaka, this local time precedes the first instant that a UTC datetime can hold.
FIRST_LOCAL_TIME = "0001-01-01T00:00:00"


@pytest.fixture
def asset(agency):
    return AssetFactory(agency=agency)


def test_capture_time_outside_the_utc_range_gets_400(field_client, asset):
    response = post_update(field_client, assetId=asset.id, capturedAt=FIRST_LOCAL_TIME)

    assert response.json()["fields"] == {"capturedAt": ["overflow"]}


def test_device_time_outside_the_utc_range_does_not_block(field_client, asset):
    response = post_update(field_client, assetId=asset.id, headers={"deviceTime": FIRST_LOCAL_TIME})

    assert response.status_code == 201


def test_open311_time_outside_the_utc_range_gets_400(client):
    response = client.get("/open311/v2/requests.json", {"start_date": FIRST_LOCAL_TIME})

    assert response.status_code == 400


def test_last_local_time_is_accepted(field_client, asset):
    response = post_update(field_client, assetId=asset.id, capturedAt="9999-12-31T23:59:59")

    assert response.json()["capturedAt"] == "9999-12-31T23:59:59+06:00"


def test_largest_number_is_an_answer(field_client, agency):
    template = SurveyTemplateFactory(agency=agency, fields=[{"key": "depth", "type": "number"}])

    response = post_survey_response(field_client, template, {"depth": 1.7e308})

    assert response.json()["answers"] == {"depth": 1.7e308}


@pytest.mark.parametrize(
    "answers",
    [{"remarks": "a\0b"}, {"remarks": "\ud83d"}, {"a\0b": "text"}, {"\ud83d": "text"}],
    ids=["nul in value", "surrogate in value", "nul in key", "surrogate in key"],
)
def test_answer_that_postgresql_cannot_store_gets_400(field_client, agency, answers):
    body = json.dumps(build_response_body(SurveyTemplateFactory(agency=agency), answers))

    response = field_client.post("/survey-responses", body, content_type="application/json")

    assert response.status_code == 400
