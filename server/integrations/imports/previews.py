"""The values that the preview page shows for a plan."""

from typing import Any

from django.contrib.gis.geos import Point

from accounts.models import Agency
from core.models import LocatedModel
from integrations.imports.importer import Importer
from integrations.imports.plans import ImportPlan, RowChange

MAX_SHOWN_ERRORS = 200
MAX_SHOWN_CHANGES = 100


def build_preview_row(importer: Importer[Any], change: RowChange) -> dict[str, Any]:
    before = change.before or change.after
    cells = [
        {
            "value": change.after[column.name],
            "previous_value": before[column.name],
            "is_changed": before[column.name] != change.after[column.name],
        }
        for column in importer.columns
    ]
    return {"number": change.row_number, "is_new": change.before is None, "cells": cells}


def list_rows_outside_area(plan: ImportPlan, agency_id: str) -> list[int]:
    """Such a row usually has a mistyped or swapped coordinate."""
    area = Agency.objects.get(pk=agency_id).area_polygon.prepared
    return sorted(
        change.row_number
        for change in plan.changes
        if isinstance(change.record, LocatedModel)
        and not area.intersects(Point(change.record.lng, change.record.lat))
    )


def build_preview_context(importer: Importer[Any], plan: ImportPlan) -> dict[str, Any]:
    if plan.errors:
        return {"plan": plan, "shown_errors": plan.errors[:MAX_SHOWN_ERRORS]}
    shown_changes = plan.changes[:MAX_SHOWN_CHANGES]
    return {
        "plan": plan,
        "shown_rows": [build_preview_row(importer, change) for change in shown_changes],
        "outside_row_numbers": list_rows_outside_area(plan, str(importer.actor.agency_id)),
    }
