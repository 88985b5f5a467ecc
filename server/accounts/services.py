from django.contrib.auth import authenticate
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import User
from accounts.tokens import IssuedTokens, get_session, issue_tokens, start_session
from core.errors import UnauthenticatedError


def sign_in_with_password(*, username: str, password: str) -> IssuedTokens:
    user = authenticate(username=username, password=password)
    if not isinstance(user, User) or user.agency_id is None:
        raise UnauthenticatedError("invalid_credentials", "username or password is incorrect")
    return start_session(user)


def refresh_session(*, refresh: str) -> IssuedTokens:
    return issue_tokens(get_session(RefreshToken, refresh))
