"""When one of these fails, add the value to `vocabulary.py` and run `npm run generate:api`.

The app then fails to compile until both of its dictionaries have the wording.
"""

import ast
from functools import cache

from django.apps import apps
from django.conf import settings

from core.text import convert_to_camel_case
from dashboards.history.names import MODELS_BY_ENTITY_TYPE
from dashboards.history.vocabulary import ACTIONS, ENTITY_TYPES, REFERENCE_FIELDS, SNAPSHOT_FIELDS
from review.services import DECISIONS


@cache
def list_source_nodes():
    app_directories = [settings.BASE_DIR / config.name for config in apps.get_app_configs()]
    paths = [path for directory in app_directories for path in directory.rglob("*.py")]
    source_paths = [path for path in paths if path.parent.name not in ("tests", "migrations")]
    return [node for path in source_paths for node in ast.walk(ast.parse(path.read_text()))]


def list_result_strings(node):
    """The string literals that the expression `node` can evaluate to."""
    match node:
        case ast.Constant(value=str(text)) if text:
            return [text]
        case ast.IfExp(body=body, orelse=orelse):
            return list_result_strings(body) + list_result_strings(orelse)
        case ast.BoolOp(values=values):
            return [text for value in values for text in list_result_strings(value)]
    return []


def find_recorded_actions():
    actions = {action for action, _ in DECISIONS.values()}
    for node in list_source_nodes():
        match node:
            case ast.keyword(arg="action") | ast.Assign(targets=[ast.Name(id="action")]):
                actions.update(list_result_strings(node.value))
    # Management commands pass `action` to argparse.
    return actions - {"store_true"}


def find_recorded_fields():
    models = MODELS_BY_ENTITY_TYPE.values()
    fields = {convert_to_camel_case(name) for model in models for name in model.history_fields}
    for node in list_source_nodes():
        match node:
            case ast.keyword(arg="before" | "after", value=ast.Dict(keys=keys)):
                fields.update(text for key in keys for text in list_result_strings(key))
    return fields


def test_vocabulary_has_every_recorded_entity_type():
    assert set(MODELS_BY_ENTITY_TYPE) - set(ENTITY_TYPES) == set()


def test_vocabulary_has_every_recorded_action():
    assert find_recorded_actions() - set(ACTIONS) == set()


def test_vocabulary_has_every_recorded_field():
    assert find_recorded_fields() - set(SNAPSHOT_FIELDS) == set()


def test_every_id_field_is_resolved_to_a_name():
    id_fields = {field for field in SNAPSHOT_FIELDS if field.endswith(("Id", "Ids"))}

    assert id_fields == set(REFERENCE_FIELDS)
