from collections.abc import Sequence

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

from accounts.models import AuthSession, User
from accounts.services import end_sessions
from backoffice.fields import CodeField, UsernameField
from backoffice.staff_roles import StaffRole, get_staff_role, set_staff_role
from history.services import save_all_with_history
from integrations.imports.columns import (
    FORMAT_AS_TEXT_HINT,
    NAME_COLUMN,
    Column,
    build_choice_column,
    reject_scientific_notation,
)
from integrations.imports.importer import (
    Importer,
    Values,
    collect_values,
    copy_values,
    read_values,
)

ATTRIBUTES = {"username": "username", "name": "name", "phone": "phone", "email": "email"}

# A Bangladeshi mobile number is 01 and nine more digits.
reject_lost_leading_zero = RegexValidator(
    r"^1\d{9}$", f"“%(value)s” has lost its leading 0. {FORMAT_AS_TEXT_HINT}", inverse_match=True
)
PHONE_FIELD = CodeField(
    required=False, max_length=30, validators=[reject_lost_leading_zero, reject_scientific_notation]
)


class StaffImporter(Importer[User]):
    """Matches a row by `username`. A new user has no password until a manager sets one."""

    kind = "staff"
    model = User
    columns = (
        Column(
            "username",
            UsernameField(),
            "For signing in. A row with a known username updates its user. "
            "Set each new user's password after the import.",
        ),
        NAME_COLUMN,
        build_choice_column("role", StaffRole),
        Column("phone", PHONE_FIELD, "With its leading 0 or +880.", aliases=["mobile"]),
        Column("email", forms.EmailField(required=False, max_length=254), "A mail address."),
    )

    def load_records(self, rows: Sequence[Values]) -> None:
        users = User.objects.filter(username__in=collect_values(rows, "username"))
        self.used_usernames = set(users.values_list("username", flat=True))
        own_users = self.lock_records(users.filter(is_superuser=False))
        self.users_by_username = {user.username: user for user in own_users}
        self.role_changed_ids: list[str] = []

    def get_keys(self, values: Values) -> dict[str, str]:
        return {"username": values["username"]}

    def find_record(self, values: Values) -> User | None:
        user = self.users_by_username.get(values["username"])
        if user is None and values["username"] in self.used_usernames:
            raise ValidationError({"username": "This username is taken. Choose another one."})
        return user

    def apply_values(self, record: User, values: Values) -> None:
        if record._state.adding:
            record.set_unusable_password()
        elif get_staff_role(record) != values["role"]:
            if record == self.actor:
                raise ValidationError({"role": "You cannot change your own role."})
            self.role_changed_ids.append(record.id)
        copy_values(record, values, ATTRIBUTES)
        set_staff_role(record, values["role"])

    def describe_record(self, record: User) -> Values:
        return {**read_values(record, ATTRIBUTES), "role": get_staff_role(record).value}

    def save_records(self, records: Sequence[User]) -> None:
        save_all_with_history(User, records, actor=self.actor, extra_fields=["phone", "email"])
        end_sessions(AuthSession.objects.filter(user__in=self.role_changed_ids))
