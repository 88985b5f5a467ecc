import hashlib
import json
from collections.abc import Callable, Mapping
from typing import Any, TypeVar

from django.core.serializers.json import DjangoJSONEncoder
from django.db import connection, transaction

from core.errors import ConflictError
from core.models import ClientCreatedModel

RecordT = TypeVar("RecordT", bound=ClientCreatedModel)


def acquire_transaction_lock(name: str) -> None:
    """Block until no other transaction holds `name`; for rows that may not exist yet."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])


@transaction.atomic
def create_once(
    model: type[RecordT],
    *,
    record_id: str,
    owner_key: str,
    payload: Mapping[str, Any],
    create: Callable[[RecordT], None],
) -> tuple[RecordT, bool]:
    """Return the record with `record_id`, and whether this call created it.

    `create` fills in and saves the new record that it receives. It is not called for a repeat of
    the same `owner_key` and `payload`. Any other use of the id raises `id_conflict`.
    """
    request = json.dumps([owner_key, payload], sort_keys=True, cls=DjangoJSONEncoder)
    request_digest = hashlib.sha256(request.encode()).hexdigest()

    acquire_transaction_lock(f"{model._meta.label}:{record_id}")
    record = model._default_manager.filter(pk=record_id).first()
    if record is None:
        record = model(pk=record_id, request_digest=request_digest)
        create(record)
        return record, True
    if record.request_digest != request_digest:
        raise ConflictError("id_conflict", f"id {record_id} is already in use", field="id")
    return record, False
