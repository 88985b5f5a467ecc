from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import SignInCode, User
from accounts.scoping import scope_queryset
from core.filters import build_search_filter


def select_assignable_staff(user: User, *, search_text: str, roles: list[str]) -> QuerySet[User]:
    """The active members of the agency of `user`, without auditors, who can submit nothing."""
    staff = scope_queryset(User.objects.filter(is_active=True, is_read_only=False), user)
    if roles:
        staff = staff.filter(role__in=roles)
    if search_text:
        staff = staff.filter(build_search_filter(search_text, "name", "username"))
    return staff.order_by("name", "id")


def select_unsent_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(code_hash="", expires_at__gt=timezone.now())
