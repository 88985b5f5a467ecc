from django.db.models import F, Func, Q, QuerySet, TextField, Value

from accounts.models import User
from accounts.scoping import scope_queryset
from core.text import ASCII_DIGITS, BANGLA_DIGITS, convert_digits_to_ascii


def select_assignable_staff(user: User, *, search_text: str, roles: list[str]) -> QuerySet[User]:
    """The active members of the agency of `user`, without auditors, who can submit nothing."""
    staff = scope_queryset(User.objects.filter(is_active=True, is_read_only=False), user)
    if roles:
        staff = staff.filter(role__in=roles)
    if search_text:
        composed_name = Func(F("name"), function="NORMALIZE")
        search_name = Func(
            composed_name,
            Value(BANGLA_DIGITS),
            Value(ASCII_DIGITS),
            function="TRANSLATE",
            output_field=TextField(),
        )
        ascii_digit_text = convert_digits_to_ascii(search_text)
        staff = staff.alias(search_name=search_name).filter(
            Q(search_name__icontains=ascii_digit_text) | Q(username__icontains=ascii_digit_text)
        )
    return staff.order_by("name", "id")
