from collections.abc import Iterable

from django.db.models import Q, QuerySet

from accounts.models import User
from fieldwork.models import SurveyTemplate


def select_agency_templates(agency_id: str | None) -> QuerySet[SurveyTemplate]:
    """Every version of the agency's forms, and the ready-made ones, which have no agency."""
    return SurveyTemplate.objects.filter(Q(agency=agency_id) | Q(agency=None))


def select_available_templates(user: User) -> QuerySet[SurveyTemplate]:
    """The current version of each of the agency's forms, and the ready-made ones."""
    templates = select_agency_templates(user.agency_id)
    return (
        templates.filter(is_archived=False)
        .prefetch_related("survey_fields")
        .order_by("title", "id")
    )


def find_latest_templates(series_ids: Iterable[str]) -> dict[str, SurveyTemplate]:
    """The highest version of each series, by series id."""
    templates = (
        SurveyTemplate.objects.filter(series_id__in=series_ids)
        .order_by("series_id", "-version")
        .distinct("series_id")
        .prefetch_related("survey_fields")
    )
    return {template.series_id: template for template in templates}


def is_replaced(template: SurveyTemplate) -> bool:
    series = SurveyTemplate.objects.filter(series_id=template.series_id)
    return series.filter(version__gt=template.version).exists()
