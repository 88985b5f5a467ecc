"""Access rules. A view declares one per HTTP method, and an undeclared method is denied."""

from collections.abc import Callable

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from accounts.models import Role, User

AccessRule = Callable[[User | None], bool]


def allow_anyone(user: User | None) -> bool:
    return True


def allow_signed_in(user: User | None) -> bool:
    return user is not None


def allow_citizens(user: User | None) -> bool:
    return user is not None and user.role == Role.CITIZEN


def allow_staff(user: User | None) -> bool:
    return user is not None and user.agency_id is not None


def allow_supervisors(user: User | None) -> bool:
    return user is not None and user.is_supervisor


def allow_managers(user: User | None) -> bool:
    return user is not None and user.agency_id is not None and user.role == Role.MANAGER


class DeclaredAccessPermission(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        method = "GET" if request.method == "HEAD" else str(request.method)
        if not hasattr(view, method.lower()):
            return True  # There is no handler, so DRF answers 405.
        user = request.user if isinstance(request.user, User) else None
        is_write = method not in SAFE_METHODS and not getattr(view, "is_own_account", False)
        if is_write and user is not None and user.is_read_only:
            return False
        rule: AccessRule | None = getattr(view, "access_rules", {}).get(method)
        return rule is not None and rule(user)
