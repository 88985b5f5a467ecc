from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.gis.db.models import MultiPolygonField
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from core.categories import ReportCategory
from core.models import BaseModel
from core.text import convert_digits_to_ascii, normalize_text


class Agency(BaseModel):
    name = models.CharField(max_length=200)
    name_bn = models.CharField("name in Bangla", max_length=200, blank=True)
    area_polygon = MultiPolygonField()
    categories = ArrayField(
        models.CharField(max_length=20, choices=ReportCategory),
        default=list,
        blank=True,
        help_text="The report categories that this agency handles. Empty means all.",
    )

    history_fields = ("name", "name_bn", "categories")

    class Meta:
        verbose_name_plural = "agencies"

    def __str__(self) -> str:
        return self.name

    def get_name(self, language: str) -> str:
        return self.name_bn if language == "bn" and self.name_bn else self.name

    @property
    def agency_id(self) -> str:
        """An agency's own history belongs to it."""
        return self.id


class Role(models.TextChoices):
    CITIZEN = "citizen"
    FIELD = "field"
    SUPERVISOR = "supervisor"
    MANAGER = "manager"


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(username=User.normalize_username(username or ""))

    def create_superuser(self, username: str, password: str, name: str) -> "User":
        user = User(
            username=User.normalize_username(username),
            name=name,
            role=Role.MANAGER,
            is_superuser=True,
        )
        user.set_password(password)
        user.save()
        return user


class User(BaseModel, AbstractBaseUser):
    """Staff have a username, a password and an agency. A citizen has only a mail address."""

    username = models.CharField(max_length=150, unique=True, null=True)
    email = models.EmailField(blank=True)
    name = models.CharField(max_length=200)
    phone = models.CharField(max_length=30, blank=True)
    role = models.CharField(max_length=20, choices=Role)
    agency = models.ForeignKey(Agency, models.PROTECT, null=True, blank=True, related_name="staff")
    push_token = models.CharField(max_length=200, blank=True)
    is_active = models.BooleanField("active", default=True)
    is_read_only = models.BooleanField(
        "auditor", default=False, help_text="A manager who can view everything and change nothing."
    )
    is_contractor = models.BooleanField(
        "contractor", default=False, help_text="A field user limited to the listed contracts."
    )
    is_superuser = models.BooleanField("superuser", default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "username"
    REQUIRED_FIELDS = ["name"]
    history_fields = ("username", "name", "role", "is_active", "is_read_only", "is_contractor")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["email"], condition=Q(role=Role.CITIZEN), name="citizen_email_is_unique"
            ),
            models.CheckConstraint(
                condition=~Q(role=Role.CITIZEN) | Q(agency=None, is_superuser=False),
                name="citizen_has_no_agency",
            ),
            models.CheckConstraint(
                condition=Q(is_read_only=False) | Q(role=Role.MANAGER),
                name="auditor_is_manager",
                violation_error_message="An auditor must have the manager role.",
            ),
            models.CheckConstraint(
                condition=Q(is_contractor=False) | Q(role=Role.FIELD),
                name="contractor_is_field_user",
                violation_error_message="A contractor must have the field role.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @classmethod
    def normalize_username(cls, username: Any) -> Any:
        if username is None:
            return None
        return convert_digits_to_ascii(normalize_text(username)).lower()

    @property
    def is_staff(self) -> bool:
        """Django's name for access to the back office."""
        return self.role == Role.MANAGER

    @property
    def is_supervisor(self) -> bool:
        """Managers have every supervisor permission."""
        return self.agency_id is not None and self.role in (Role.SUPERVISOR, Role.MANAGER)

    @property
    def history_actor_id(self) -> str | None:
        return None if self.role == Role.CITIZEN else self.id

    def has_perm(self, permission: str, obj: object = None) -> bool:
        return self.is_superuser

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_superuser


class AuthSession(BaseModel):
    """One sign-in on one phone. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="auth_sessions")
    expires_at = models.DateTimeField(db_index=True)
    # Derived from the password at sign-in, so any way of changing the password ends the session.
    auth_hash = models.CharField(max_length=64, default="")


class SignInCode(BaseModel):
    """The one valid mailed code of an address."""

    email = models.EmailField(unique=True)
    language = models.CharField(max_length=2)
    # Empty until a worker generates and mails the code, so the code never passes through Redis.
    code_hash = models.CharField(max_length=64, blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


class AgencyOwnedModel(BaseModel):
    """Agency data, which is read through `accounts.scoping`."""

    agency = models.ForeignKey(Agency, models.PROTECT, related_name="+")

    class Meta:
        abstract = True

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        """The rows of the agency that a contractor may read: none, unless a model overrides it."""
        return Q(pk__in=[])
