"""Who may do what in the back office. A superuser has no agency, and so reads no agency's data."""

from typing import cast

from django.http import HttpRequest

from accounts.models import User


def get_user(request: HttpRequest) -> User:
    """The signed-in user of a view that the admin site wraps."""
    return cast(User, request.user)


def can_view_agency_data(request: HttpRequest) -> bool:
    user = request.user
    return isinstance(user, User) and user.is_staff and user.agency_id is not None


def can_edit_agency_data(request: HttpRequest) -> bool:
    return can_view_agency_data(request) and not get_user(request).is_read_only
