from typing import Any

from django import forms
from django.core.exceptions import ValidationError

MAX_UPLOAD_MEGABYTES = 10


class LimitedFileField(forms.FileField):
    def validate(self, value: Any) -> None:
        super().validate(value)
        if value and value.size > MAX_UPLOAD_MEGABYTES * 1024 * 1024:
            raise ValidationError(
                f"The file is larger than the limit of {MAX_UPLOAD_MEGABYTES} MB."
            )
