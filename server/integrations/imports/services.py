from typing import Any

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction

from backoffice.models import StagedUpload
from core.errors import ApiError
from core.idempotency import acquire_transaction_lock
from integrations.imports.importer import Importer
from integrations.imports.plans import ImportPlan, build_plan
from integrations.imports.tables import read_table
from notifications.services import publish_change


@transaction.atomic
def preview_import(importer: Importer[Any], *, file_name: str, content: bytes) -> ImportPlan:
    """Raises `ValidationError` for a problem with the file as a whole."""
    return build_plan(importer, read_table(file_name, content, importer.columns))


@transaction.atomic
def stage_upload(importer: Importer[Any], *, file_name: str, content: bytes) -> StagedUpload:
    user = importer.actor
    acquire_transaction_lock(f"staged-upload:{user.id}")
    StagedUpload.objects.filter(user=user).delete()
    return StagedUpload.objects.create(
        user=user, kind=importer.kind, file_name=file_name, content=content
    )


def save_plan(importer: Importer[Any], plan: ImportPlan) -> None:
    records = [change.record for change in plan.changes]
    try:
        importer.save_records(records)
    except (ApiError, IntegrityError) as error:
        raise ValidationError(
            "Someone saved a conflicting record during the import, so nothing was imported. "
            "Preview the file again."
        ) from error
    # One event makes the app fetch all of its lists of this kind again.
    for record in records[:1]:
        publish_change(record)


@transaction.atomic
def commit_import(importer: Importer[Any], *, upload_id: str) -> ImportPlan:
    """Check the staged file against the current records, and save all of its rows or none."""
    uploads = StagedUpload.objects.filter(pk=upload_id, user=importer.actor, kind=importer.kind)
    upload = uploads.select_for_update().first()
    if upload is None:
        raise ValidationError("That preview was already imported, or a newer one replaced it.")
    plan = preview_import(importer, file_name=upload.file_name, content=bytes(upload.content))
    if not plan.errors:
        save_plan(importer, plan)
    upload.delete()
    return plan
