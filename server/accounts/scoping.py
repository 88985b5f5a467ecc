"""The one place that limits agency data to the members of its agency."""

from typing import TypeVar

from django.db.models import Model, QuerySet

from accounts.models import AgencyOwnedModel, User
from core.errors import AccessDeniedError
from core.references import get_record

ModelT = TypeVar("ModelT", bound=Model)


def scope_queryset(queryset: QuerySet[ModelT], user: User) -> QuerySet[ModelT]:
    """The rows that `user` may read. The model needs an `agency_id` column."""
    if user.agency_id is None:
        return queryset.none()
    agency_rows = queryset.filter(agency_id=user.agency_id)
    if not user.is_contractor:
        return agency_rows
    if issubclass(queryset.model, AgencyOwnedModel):
        return agency_rows.filter(queryset.model.get_contractor_filter(user))
    return queryset.none()


def get_scoped_record(
    queryset: QuerySet[ModelT], user: User, record_id: str, *, field: str = ""
) -> ModelT:
    """The record with `record_id`: 403 outside the scope of `user`, and 404 when unknown.

    For an id from a request body, `field` names it, and an unknown id gives 400.
    """
    record = scope_queryset(queryset, user).filter(pk=record_id).first()
    if record is not None:
        return record
    # Raises the error for an unknown id.
    get_record(queryset, record_id, field=field)
    raise AccessDeniedError(
        f"{queryset.model.__name__} {record_id} is outside the caller's scope", field=field
    )
