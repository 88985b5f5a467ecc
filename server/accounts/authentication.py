from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.tokens import find_session


class SessionTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        session = find_session(validated_token)
        if session is None:
            raise AuthenticationFailed("The token's session has ended")
        return session.user


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Registers the bearer scheme in the OpenAPI file."""

    target_class = "accounts.authentication.SessionTokenAuthentication"
