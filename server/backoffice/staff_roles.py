"""The back office and the import show a user's role and its two flags as one choice."""

from django.db import models

from accounts.models import Role, User


class StaffRole(models.TextChoices):
    FIELD = "field", "Field staff"
    CONTRACTOR = "contractor"
    SUPERVISOR = "supervisor"
    MANAGER = "manager"
    AUDITOR = "auditor"


BASE_ROLES: dict[str, str] = {StaffRole.CONTRACTOR: Role.FIELD, StaffRole.AUDITOR: Role.MANAGER}


def get_staff_role(user: User) -> StaffRole:
    if user.is_contractor:
        return StaffRole.CONTRACTOR
    return StaffRole.AUDITOR if user.is_read_only else StaffRole(user.role)


def get_role_values(staff_role: str) -> dict[str, str | bool]:
    """The values of the `User` columns that make up `staff_role`."""
    return {
        "role": BASE_ROLES.get(staff_role, staff_role),
        "is_contractor": staff_role == StaffRole.CONTRACTOR,
        "is_read_only": staff_role == StaffRole.AUDITOR,
    }


def set_staff_role(user: User, staff_role: str) -> None:
    for name, value in get_role_values(staff_role).items():
        setattr(user, name, value)
