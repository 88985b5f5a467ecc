import pytest

from fieldwork.tests.factories import FieldUpdateFactory, SurveyResponseFactory, TaskFactory
from projects.tests.factories import PackageFactory
from tests.clients import create_client, get_result_ids
from tests.queries import count_queries


@pytest.fixture
def mixed_submissions(agency, supervisor):
    """Received in this order."""
    package = PackageFactory(project__agency=agency, project__id="project-1")
    FieldUpdateFactory(id="off-site", agency=agency, flags=["off_site"])
    SurveyResponseFactory(id="survey", agency=agency, template__title="Tubewell inspection")
    FieldUpdateFactory(id="in-project", package=package)
    FieldUpdateFactory(id="own", agency=agency, submitter=supervisor)
    FieldUpdateFactory(id="approved-first", agency=agency, review_status="approved")
    FieldUpdateFactory(id="approved-last", agency=agency, review_status="approved")
    FieldUpdateFactory(id="other-agency")


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("", ["off-site", "survey", "in-project"]),
        ("type=survey_response", ["survey"]),
        ("isFlagged=true", ["off-site"]),
        ("projectId=project-1", ["in-project"]),
        ("reviewStatus=approved", ["approved-last", "approved-first"]),
    ],
)
@pytest.mark.usefixtures("mixed_submissions")
def test_queue_applies_its_filters(supervisor, query, expected_ids):
    response = create_client(supervisor).get(f"/review/submissions?{query}")

    assert get_result_ids(response) == expected_ids


@pytest.mark.usefixtures("mixed_submissions")
def test_rows_carry_the_fields_of_their_type(supervisor):
    rows = create_client(supervisor).get("/review/submissions").json()["results"]

    assert [(row["type"], row["progressPct"], row["templateTitle"]) for row in rows[:2]] == [
        ("field_update", 50, None),
        ("survey_response", None, "Tubewell inspection"),
    ]


@pytest.mark.usefixtures("mixed_submissions")
def test_counts_cover_what_the_caller_may_decide(supervisor):
    assert create_client(supervisor).get("/review/counts").json() == {
        "pending": 3,
        "fieldUpdate": 2,
        "surveyResponse": 1,
        "flagged": 1,
    }


def test_next_page_skips_nothing_after_decisions(supervisor, agency, field_user):
    client = create_client(supervisor)
    updates = FieldUpdateFactory.create_batch(21, agency=agency, submitter=field_user)
    cursor = client.get("/review/submissions").json()["next"]
    client.post(f"/updates/{updates[0].id}/approve")

    response = client.get("/review/submissions", {"cursor": cursor})

    assert get_result_ids(response) == [updates[20].id]


def test_query_count_does_not_grow_with_the_page(supervisor, agency):
    client = create_client(supervisor)
    empty_page_count = count_queries(client, "/review/submissions")
    task = TaskFactory(agency=agency)
    FieldUpdateFactory.create_batch(3, package=PackageFactory(project__agency=agency), task=task)
    SurveyResponseFactory.create_batch(3, agency=agency, task=task)

    assert count_queries(client, "/review/submissions") == empty_page_count
