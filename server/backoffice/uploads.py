from typing import Any

from django import forms
from django.core.exceptions import ValidationError

MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
TOO_LARGE_MESSAGE = f"The file is larger than the limit of {MAX_UPLOAD_MEGABYTES} MB."


class LimitedFileField(forms.FileField):
    def widget_attrs(self, widget: forms.Widget) -> dict[str, Any]:
        """`upload-limit.js` reads these."""
        return {"data-max-bytes": MAX_UPLOAD_BYTES, "data-too-large-message": TOO_LARGE_MESSAGE}

    def validate(self, value: Any) -> None:
        super().validate(value)
        if value and value.size > MAX_UPLOAD_BYTES:
            raise ValidationError(TOO_LARGE_MESSAGE)
