"""Turns the ids in a page of history into names, with one query for each entity type."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from django.apps import apps
from django.db.models import CharField, Expression, F, Q, Value
from django.db.models.functions import Coalesce

from accounts.models import User
from core.models import BaseModel
from history.services import get_entity_type

MODELS_BY_ENTITY_TYPE = {
    get_entity_type(model): model
    for model in apps.get_models()
    if issubclass(model, BaseModel) and model.history_fields
}


@dataclass(frozen=True)
class RecordName:
    id: str
    entity_type: str
    name: str
    name_bn: str
    # Tells apart the updates of one package.
    progress_pct: int | None


# The default is the `name` column. A report is named by its category, never by a citizen's text.
NAME_EXPRESSIONS: dict[str, Expression | F] = {
    "contract": F("number"),
    "field_update": Coalesce(
        "package__name", "task__title", "asset__name", "site__name", Value("")
    ),
    "payment_record": F("bill_no"),
    "public_report": F("category"),
    "survey_response": F("template__title"),
    "survey_template": F("title"),
    "task": F("title"),
    "tender": F("reference"),
}
BANGLA_NAME_COLUMNS = {
    "agency": "name_bn",
    "survey_response": "template__title_bn",
    "survey_template": "title_bn",
}


def list_names(entity_type: str, record_ids: set[str], user: User) -> list[RecordName]:
    # A transferred report's entry can have another agency's supervisor as its actor.
    agency_filter = Q(agency=user.agency_id) if entity_type == "user" else Q()
    bangla_column = BANGLA_NAME_COLUMNS.get(entity_type)
    rows = (
        MODELS_BY_ENTITY_TYPE[entity_type]
        ._default_manager.filter(agency_filter, pk__in=record_ids)
        .values_list(
            "pk",
            NAME_EXPRESSIONS.get(entity_type, F("name")),
            F(bangla_column) if bangla_column else Value(""),
            F("progress_pct") if entity_type == "field_update" else Value(None, CharField()),
        )
    )
    return [RecordName(record_id, entity_type, *values) for record_id, *values in rows]


def find_names(
    references: Iterable[tuple[str, str]], user: User
) -> dict[tuple[str, str], RecordName]:
    """`references` and the result's keys are (entity type, id). A deleted record is left out."""
    ids_by_entity_type = defaultdict(set)
    for entity_type, record_id in references:
        ids_by_entity_type[entity_type].add(record_id)
    return {
        (entity_type, record_name.id): record_name
        for entity_type, record_ids in ids_by_entity_type.items()
        if entity_type in MODELS_BY_ENTITY_TYPE
        for record_name in list_names(entity_type, record_ids, user)
    }
