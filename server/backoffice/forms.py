import hashlib
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db import models

from backoffice import fields
from core.models import BaseModel
from history.services import take_snapshot

VERSION_PARAMETER = "_version"

FORM_CLASSES_BY_NAME: dict[str, type[forms.Field]] = {
    "lat": fields.CoordinateField,
    "lng": fields.CoordinateField,
    "external_ref": fields.CodeField,
    "phone": fields.CodeField,
}
FORM_CLASSES_BY_TYPE: dict[type[models.Field[Any, Any]], type[forms.Field]] = {
    models.CharField: fields.TextField,
    models.DateField: fields.DateField,
    models.DecimalField: fields.DecimalField,
    models.FloatField: fields.FloatField,
    models.PositiveIntegerField: fields.IntegerField,
    models.PositiveSmallIntegerField: fields.IntegerField,
}


def build_plain_form_field(db_field: models.Field[Any, Any]) -> forms.Field | None:
    """The form field for a text, number or date column, or None for any other."""
    form_class = FORM_CLASSES_BY_NAME.get(db_field.name) or FORM_CLASSES_BY_TYPE.get(type(db_field))
    return db_field.formfield(form_class=form_class) if form_class else None


def calculate_version(record: BaseModel) -> str:
    return hashlib.sha256(repr(take_snapshot(record)).encode()).hexdigest()


class RecordForm(forms.ModelForm[Any]):
    # `ScopedAdmin.get_form` sets it on the class that it builds for one request.
    new_record_agency_id: str | None = None

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.is_new = self.instance._state.adding
        self.stored_version = "" if self.is_new else calculate_version(self.instance)
        if self.is_new and self.new_record_agency_id:
            self.instance.agency_id = self.new_record_agency_id

    def clean(self) -> dict[str, Any] | None:
        if self.data.get(VERSION_PARAMETER, self.stored_version) != self.stored_version:
            self.add_error(
                None,
                "This record changed while you were editing it. "
                "Check its history, then save again to use the values below.",
            )
        return super().clean()

    def has_change_outside_snapshot(self) -> bool:
        return any(
            column.name in self.changed_data and column.attname not in self.instance.history_fields
            for column in self.instance._meta.concrete_fields
        )

    def validate_record(self) -> None:
        """Raise `ValidationError` for `self.instance`, which holds the valid submitted values."""

    def full_clean(self) -> None:
        super().full_clean()
        if not self.is_bound or self.errors:
            return
        try:
            # A model form skips each constraint on a column that it does not show, such as agency.
            self.instance.validate_constraints()
            self.validate_record()
        except ValidationError as error:
            self.add_error(None, error)
