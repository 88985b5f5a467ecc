from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.models import Agency, User
from accounts.services import deactivate_user, end_user_sessions, set_password
from backoffice.access import get_user
from backoffice.base import ScopedAdmin
from backoffice.display import render_chip
from backoffice.fields import UsernameField
from backoffice.forms import RecordForm
from backoffice.staff_roles import StaffRole, get_role_values, get_staff_role, set_staff_role

PASSWORD_WIDGET = forms.PasswordInput(attrs={"autocomplete": "new-password"})
CONTACT_FIELDS = ("username", "name", "phone", "email")


class StaffForm(RecordForm):
    username = UsernameField()
    staff_role = forms.ChoiceField(
        label="Role",
        choices=StaffRole,
        help_text="A contractor sees only the contracts that list them; list them on the "
        "contract's page. An auditor sees what a manager sees, and changes nothing.",
    )
    new_password = forms.CharField(
        required=False,
        strip=False,
        widget=PASSWORD_WIDGET,
        help_text="At least 8 characters. A user cannot sign in until a password is set. "
        "Setting one signs out their phones; leave it empty to change nothing.",
    )
    repeated_password = forms.CharField(
        label="Repeat password", required=False, strip=False, widget=PASSWORD_WIDGET
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.is_new:
            self.instance.set_unusable_password()
        else:
            self.initial["staff_role"] = get_staff_role(self.instance)

    def clean_staff_role(self) -> str:
        staff_role: str = self.cleaned_data["staff_role"]
        set_staff_role(self.instance, staff_role)
        return staff_role

    def clean_new_password(self) -> str:
        password: str = self.cleaned_data["new_password"]
        if password:
            validate_password(password)
        return password

    def validate_record(self) -> None:
        if self.cleaned_data.get("new_password") != self.cleaned_data.get("repeated_password"):
            raise ValidationError({"repeated_password": "The two passwords differ."})


class OwnAccountForm(RecordForm):
    """Has no role or `is_active`, so an agency's last manager cannot lock it out."""

    username = UsernameField()


class StaffRoleFilter(admin.SimpleListFilter):
    title = "role"
    parameter_name = "staff_role"

    def lookups(self, request: HttpRequest, model_admin: Any) -> Any:
        return StaffRole.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> QuerySet[User]:
        staff_role = self.value()
        return queryset.filter(**get_role_values(staff_role)) if staff_role else queryset


class StaffAdmin(ScopedAdmin[User]):
    description = "Field staff, contractors, supervisors, managers and auditors."
    menu_position = 1
    import_kind = "staff"
    form = StaffForm
    list_display = ("name", "username", "format_role", "phone", "render_access")
    list_filter = (StaffRoleFilter, "is_active")
    search_fields = ("name", "username", "phone")
    ordering = ("name",)

    def has_view_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return request.user.is_superuser or super().has_view_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return request.user.is_superuser or super().has_change_permission(request)

    def scope_records(self, request: HttpRequest, records: QuerySet[User]) -> QuerySet[User]:
        """Superusers are left out, so that no manager can set a superuser's password."""
        staff = records.filter(agency__isnull=False, is_superuser=False)
        if request.user.is_superuser:
            return staff.select_related("agency").defer("agency__area_polygon")
        return super().scope_records(request, staff)

    def get_list_display(self, request: HttpRequest) -> Any:
        return (*self.list_display, "agency") if request.user.is_superuser else self.list_display

    def is_editable_by_form(self, request: HttpRequest, user: User | None) -> bool:
        return self.has_change_permission(request) and user != request.user

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> Any:
        return ("format_role", "render_access", *(["agency"] if obj else []))

    def get_fieldsets(self, request: HttpRequest, obj: User | None = None) -> Any:
        if not self.is_editable_by_form(request, obj):
            return [(None, {"fields": (*CONTACT_FIELDS, "format_role", "render_access")})]
        agency_fields = ("agency",) if request.user.is_superuser else ()
        return [
            (None, {"fields": (*agency_fields, *CONTACT_FIELDS, "staff_role", "is_active")}),
            ("Password", {"fields": ("new_password", "repeated_password")}),
        ]

    def get_form(
        self, request: HttpRequest, obj: User | None = None, change: bool = False, **kwargs: Any
    ) -> Any:
        form = StaffForm if self.is_editable_by_form(request, obj) else OwnAccountForm
        return super().get_form(request, obj, change, form=form, **kwargs)

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        if db_field.name == "agency":
            # Only a superuser's form for a new user has this field.
            return forms.ModelChoiceField(Agency.objects.defer("area_polygon").order_by("name"))
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    @admin.display(description="role", ordering="role")
    def format_role(self, user: User) -> str:
        return get_staff_role(user).label

    @admin.display(description="access")
    def render_access(self, user: User) -> str:
        if not user.is_active:
            return render_chip("Deactivated", "grey")
        if not user.has_usable_password():
            return render_chip("Needs a password", "amber")
        return render_chip("Active", "green")

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        actor = get_user(request)
        if change and "is_active" in form.changed_data and not obj.is_active:
            deactivate_user(user=obj, actor=actor)
            obj.push_token = ""
        super().save_model(request, obj, form, change)
        if change and "staff_role" in form.changed_data:
            # The app picks its tabs, cached data and live events by role at sign-in.
            end_user_sessions(obj)
        if password := form.cleaned_data.get("new_password"):
            set_password(user=obj, password=password, actor=actor)
