from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction

from assets.codes import generate_asset_code
from assets.models import Asset, Component
from core.errors import ConflictError, InvalidInputError
from core.text import normalize_text
from history.services import Actor, save_all_with_history, save_with_history

RecordT = TypeVar("RecordT", Asset, Component)

# Validating a relation costs one query per record, and the database enforces it anyway.
RELATION_FIELDS = ("agency", "site", "asset")


def prepare_record(record: Asset | Component) -> None:
    """Fill in the derived values of `record`, and validate its fields."""
    record.name = normalize_text(record.name)
    if isinstance(record, Asset):
        record.qr_code = record.qr_code.strip() or generate_asset_code()
    else:
        record.agency_id = record.asset.agency_id
    try:
        record.clean_fields(exclude=RELATION_FIELDS)
        record.clean()
    except ValidationError as error:
        raise InvalidInputError("invalid_input", f"{record.name!r}: {error}") from error


def save_records(model: type[RecordT], records: Sequence[RecordT], actor: Actor | None) -> None:
    for record in records:
        prepare_record(record)
    try:
        with transaction.atomic():
            save_all_with_history(model, records, actor=actor)
    except IntegrityError as error:
        raise ConflictError("asset_conflict", str(error)) from error


def save_assets(assets: Sequence[Asset], *, actor: Actor | None) -> None:
    """Create or update all of `assets` with their history, or none, in a few queries per batch.

    A blank `qr_code` is generated. A code or `external_ref` in use raises `asset_conflict`.
    """
    save_records(Asset, assets, actor)


def save_components(components: Sequence[Component], *, actor: Actor | None) -> None:
    """Like `save_assets`. A component takes the agency of its asset."""
    save_records(Component, components, actor)


@transaction.atomic
def record_condition(
    *,
    asset_id: str,
    component_id: str | None = None,
    condition: str,
    checked_at: datetime,
    actor: Actor | None,
) -> None:
    """Set the condition of the component, or else of the asset."""
    records = (
        Component.objects.filter(pk=component_id, asset_id=asset_id)
        if component_id
        else Asset.objects.filter(pk=asset_id)
    )
    record = records.select_for_update(no_key=True).get()
    record.condition = condition
    record.checked_at = checked_at
    save_with_history(record, actor=actor)


def validate_component(component_id: str, asset: Asset | None) -> None:
    if asset is None or not asset.components.filter(pk=component_id).exists():
        raise InvalidInputError(
            "component_not_in_asset",
            f"componentId {component_id} is not a component of assetId",
            field="componentId",
        )
