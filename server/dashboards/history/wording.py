"""A history entry in English, for the back office. The app words entries in its own languages."""

from datetime import date
from decimal import Decimal
from typing import Any

from django.utils import formats
from django.utils.text import camel_case_to_spaces, capfirst

from backoffice.display import format_taka
from dashboards.history.names import MODELS_BY_ENTITY_TYPE
from dashboards.history.selectors import NamedEntry
from dashboards.history.vocabulary import REFERENCE_FIELDS

CHOICE_FIELDS = (
    "status",
    "reviewStatus",
    "category",
    "categories",
    "condition",
    "type",
    "role",
    "flags",
)
MONEY_FIELDS = ("value", "amount", "verifiedLimit")
# Any other field is labelled with its own words, without an `is` prefix or an `Id` suffix.
FIELD_LABELS = {
    "billNo": "Bill number",
    "contractorUserIds": "Contractor users",
    "externalRef": "External reference",
    "isFlagged": "Evidence reopened",
    "isReadOnly": "Auditor",
    "lat": "Latitude",
    "lng": "Longitude",
    "nameBn": "Name in Bangla",
    "progressPct": "Progress (%)",
    "qrCode": "QR code",
    "radiusM": "Radius (m)",
    "titleBn": "Title in Bangla",
    "updateIds": "Evidence",
}


def format_identifier(identifier: str) -> str:
    return camel_case_to_spaces(identifier).replace("_", " ").capitalize()


def format_entity_type(entity_type: str) -> str:
    return str(capfirst(MODELS_BY_ENTITY_TYPE[entity_type]._meta.verbose_name))


def format_field(field: str) -> str:
    return FIELD_LABELS.get(field) or format_identifier(field.removeprefix("is").removesuffix("Id"))


def find_name(record_id: str, named_entry: NamedEntry) -> str | None:
    record = next((name for name in named_entry.names if name.id == record_id), None)
    if record is None:
        return None
    if record.entity_type == "public_report":
        return format_identifier(record.name)
    return record.name if record.progress_pct is None else f"{record.name} · {record.progress_pct}%"


def format_record(named_entry: NamedEntry) -> str:
    entry = named_entry.entry
    name = find_name(entry.entity_id, named_entry)
    if entry.entity_type == "payment_record":
        # A draft can be deleted, and a bill's number is unique only within its contract.
        snapshot = entry.after or entry.before or {}
        name = f"{snapshot['billNo']} · {find_name(snapshot['contractId'], named_entry)}"
    kind = format_entity_type(entry.entity_type)
    return f"{kind}: {name}" if name else kind


def format_value(field: str, value: Any, named_entry: NamedEntry) -> str:
    if value in (None, "", []):
        return "None"
    if isinstance(value, list):
        return ", ".join(format_value(field, item, named_entry) for item in value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if field in REFERENCE_FIELDS:
        return find_name(value, named_entry) or "Unavailable"
    if field in CHOICE_FIELDS:
        return format_identifier(value)
    if field in MONEY_FIELDS:
        return format_taka(Decimal(value))
    if field.endswith("Date"):
        return formats.date_format(date.fromisoformat(value))
    return str(value)


def list_changes(named_entry: NamedEntry) -> list[tuple[str, str]]:
    """Pairs of a label and `before → after`. An addition or a deletion has only one value."""
    entry = named_entry.entry
    snapshots = [snapshot for snapshot in (entry.before, entry.after) if snapshot is not None]
    return [
        (
            format_field(field),
            " → ".join(
                format_value(field, snapshot.get(field), named_entry) for snapshot in snapshots
            ),
        )
        for field in named_entry.changed_fields
    ]
