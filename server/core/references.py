from typing import TypeVar

from django.db.models import Model, QuerySet

from core.errors import InvalidInputError, NotFoundError

ModelT = TypeVar("ModelT", bound=Model)


def get_record(records: QuerySet[ModelT], record_id: str, *, field: str = "") -> ModelT:
    """The record with `record_id`, or 404. An id from the request body's `field` gives 400."""
    record = records.filter(pk=record_id).first()
    if record is not None:
        return record
    detail = f"{records.model.__name__} {record_id} does not exist"
    raise InvalidInputError("unknown_id", detail, field=field) if field else NotFoundError(detail)
