"""A published template is immutable, so every change publishes a version."""

import re
from collections.abc import Sequence
from dataclasses import asdict, dataclass, field

from django.db import transaction

from accounts.models import User
from core.errors import AccessDeniedError, ConflictError, InvalidInputError
from fieldwork.models import SurveyField, SurveyFieldType, SurveyTemplate
from fieldwork.selectors.survey_templates import is_replaced
from history.services import save_with_history

KEY_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9_-]{0,49}")
MAX_FIELD_COUNT = 100
MAX_PHOTO_FIELD_COUNT = 10


@dataclass(frozen=True, kw_only=True)
class FieldRow:
    key: str
    label: str
    label_bn: str = ""
    type: str
    required: bool = False
    options: list[str] = field(default_factory=list)
    options_bn: list[str] = field(default_factory=list)
    min_value: float | None = None
    max_value: float | None = None


def find_row_problem(row: FieldRow) -> str | None:
    if not KEY_PATTERN.fullmatch(row.key):
        return f"the key must match {KEY_PATTERN.pattern}"
    if row.type not in SurveyFieldType.values:
        return f"type must be one of {SurveyFieldType.values}, got {row.type}"
    if row.type == SurveyFieldType.CHOICE and len(row.options) < 2:
        return "a choice needs at least 2 options"
    if row.type != SurveyFieldType.CHOICE and row.options:
        return "only a choice can have options"
    if len(set(row.options)) < len(row.options):
        return "the options must differ"
    if row.options_bn and len(row.options_bn) != len(row.options):
        return f"{len(row.options)} options need as many Bangla options, got {len(row.options_bn)}"
    if row.min_value is not None and row.max_value is not None and row.min_value > row.max_value:
        return f"the smallest number {row.min_value} exceeds the largest {row.max_value}"
    return None


def validate_field_rows(rows: Sequence[FieldRow]) -> None:
    """Raise `invalid_template`, with a `detail` that the back office can show."""
    problems = [
        f"Field {row.key}: {problem}." for row in rows if (problem := find_row_problem(row))
    ]
    if not 1 <= len(rows) <= MAX_FIELD_COUNT:
        problems.append(f"A survey needs 1 to {MAX_FIELD_COUNT} fields, got {len(rows)}.")
    if sum(row.type == SurveyFieldType.PHOTO for row in rows) > MAX_PHOTO_FIELD_COUNT:
        problems.append(f"A survey can have at most {MAX_PHOTO_FIELD_COUNT} photo fields.")
    if len({row.key for row in rows}) < len(rows):
        problems.append("Each field needs a different key.")
    if problems:
        raise InvalidInputError("invalid_template", " ".join(problems), field="fields")


def archive_previous_version(previous_id: str, *, agency_id: str, actor: User | None) -> None:
    previous = SurveyTemplate.objects.select_for_update(no_key=True).get(pk=previous_id)
    if previous.agency_id != agency_id:
        raise AccessDeniedError(f"SurveyTemplate {previous_id} belongs to another agency")
    if is_replaced(previous):
        raise ConflictError(
            "template_outdated", f"Version {previous.version} of this survey has been replaced."
        )
    previous.is_archived = True
    save_with_history(previous, actor=actor)


@transaction.atomic
def publish_survey_template(
    *,
    actor: User | None,
    agency_id: str,
    title: str,
    title_bn: str = "",
    rows: Sequence[FieldRow],
    previous: SurveyTemplate | None = None,
) -> SurveyTemplate:
    """Publish the version after `previous`, which is archived, or the first of a new form.

    A ready-made `previous` belongs to every agency, so editing it starts the agency's own form.
    """
    validate_field_rows(rows)
    template = SurveyTemplate(agency_id=agency_id, title=title, title_bn=title_bn)
    if previous is not None and previous.agency_id is not None:
        archive_previous_version(previous.id, agency_id=agency_id, actor=actor)
        template.series_id = previous.series_id
        template.version = previous.version + 1
    save_with_history(template, actor=actor, action="published")
    SurveyField.objects.bulk_create(
        SurveyField(template=template, position=position, **asdict(row))
        for position, row in enumerate(rows)
    )
    return template
