"""The tables and columns of an agency's complete export."""

from typing import Any

from django.apps import apps
from django.contrib.gis.db.models.functions import AsGeoJSON
from django.db.models import JSONField, Model, Q, QuerySet
from django.db.models.functions import Cast

from accounts.models import Agency
from billing.models import PaymentRecord
from core.text import convert_to_camel_case
from fieldwork.models import SurveyField, SurveyTemplate
from fieldwork.selectors.survey_templates import select_agency_templates
from integrations.exports.catalog import build_unhidden_value
from integrations.models import FeedEntry
from projects.models import Contract
from reports.models import PublicReport, ReportFlag, TimelineEvent

# Secrets, and values that identify a citizen or a phone.
PRIVATE_COLUMNS = frozenset(
    {
        "device_hash",
        "password",
        "push_token",
        "reporter_id",
        "request_digest",
        "secret_hash",
        "sender_hash",
    }
)
COLUMN_EXPRESSIONS: dict[type[Model], dict[str, Any]] = {
    Agency: {"area_polygon": Cast(AsGeoJSON("area_polygon", precision=15), JSONField())},
    PublicReport: {name: build_unhidden_value(name) for name in ("description", "photo_ids")},
}


def list_attribute_names(model: type[Model]) -> list[str]:
    """Generated columns are left out, because they repeat other columns."""
    return [field.attname for field in model._meta.concrete_fields if not field.generated]


def build_table_columns(model: type[Model]) -> dict[str, Any]:
    expressions = COLUMN_EXPRESSIONS.get(model, {})
    return {
        convert_to_camel_case(name): expressions.get(name, name)
        for name in list_attribute_names(model)
        if name not in PRIVATE_COLUMNS
    }


def select_agency_tables(agency_id: str) -> list[QuerySet[Any]]:
    """Every table that has an `agency_id`, and the tables that belong to their rows."""
    filters: dict[type[Model], Q] = {
        model: Q(agency_id=agency_id)
        for model in apps.get_models()
        if "agency_id" in list_attribute_names(model) and model is not FeedEntry
    }
    # Responses can refer to a ready-made template, which has no agency.
    templates = select_agency_templates(agency_id)
    filters |= {
        Agency: Q(pk=agency_id),
        SurveyTemplate: Q(pk__in=templates),
        SurveyField: Q(template__in=templates),
        TimelineEvent: Q(report__agency=agency_id),
        ReportFlag: Q(report__agency=agency_id),
        Contract.contractor_users.through: Q(contract__agency=agency_id),
        PaymentRecord.updates.through: Q(paymentrecord__agency=agency_id),
    }
    return [model._default_manager.filter(condition) for model, condition in filters.items()]
