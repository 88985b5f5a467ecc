"""One dataset for each survey form, which spans the form's versions."""

from itertools import groupby
from operator import attrgetter
from typing import Any

from django.db.models.fields.json import KeyTransform

from accounts.models import User
from fieldwork.models import SurveyResponse, SurveyTemplate
from fieldwork.selectors.survey_templates import select_agency_templates
from integrations.exports.catalog import SUBMISSION_COLUMNS, build_columns
from integrations.exports.dataset import Dataset


def format_answer(answer: Any) -> Any:
    """Only a GPS answer is an object."""
    return f"{answer['lat']}, {answer['lng']}" if isinstance(answer, dict) else answer


def build_survey_dataset(versions: list[SurveyTemplate]) -> Dataset:
    """`versions` is newest first, so questions that were removed come last."""
    latest = versions[0]
    answer_columns = {
        f"answers.{question.key}": KeyTransform(question.key, "answers")
        for version in versions
        for question in version.survey_fields.all()
    }
    return Dataset(
        name=f"survey-{latest.series_id}",
        title=latest.title,
        description="One column for each question, across every version of the form.",
        records=SurveyResponse.objects.filter(template__in=versions),
        time_field="effective_at",
        columns={
            **SUBMISSION_COLUMNS,
            **build_columns("lat", "lng"),
            "version": "template__version",
            **answer_columns,
        },
        converters=dict.fromkeys(answer_columns, format_answer),
    )


def list_survey_datasets(user: User) -> list[Dataset]:
    """The agency's own forms, archived ones included, and the ready-made forms."""
    templates = (
        select_agency_templates(user.agency_id)
        .prefetch_related("survey_fields")
        .order_by("series_id", "-version")
    )
    datasets = [
        build_survey_dataset(list(versions))
        for _, versions in groupby(templates, key=attrgetter("series_id"))
    ]
    return sorted(datasets, key=attrgetter("title"))
