from typing import Any

from django.contrib.auth import authenticate
from django.contrib.auth.forms import PasswordChangeForm
from django.core.exceptions import ValidationError

from accounts.services import set_password


class OwnPasswordForm(PasswordChangeForm):
    user: Any

    def clean_old_password(self) -> str:
        """`authenticate` is throttled, unlike the check that this method replaces."""
        password: str = self.cleaned_data["old_password"]
        if authenticate(username=self.user.username, password=password) is None:
            raise ValidationError(self.error_messages["password_incorrect"])
        return password

    def save(self, commit: bool = True) -> Any:
        password = self.cleaned_data["new_password1"]
        self.user = set_password(user=self.user, password=password, actor=self.user)
        return self.user
