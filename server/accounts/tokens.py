"""Access and refresh tokens. Both name an `AuthSession`, so deleting that row revokes them."""

from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import AuthSession, User
from core.errors import UnauthenticatedError

SESSION_CLAIM = "sid"


@dataclass(frozen=True)
class IssuedTokens:
    access: str
    refresh: str
    user: User


def issue_tokens(session: AuthSession) -> IssuedTokens:
    """Extend `session` and sign a token pair.

    Earlier refresh tokens stay valid until they expire, so a lost response signs nobody out.
    """
    refresh = RefreshToken.for_user(session.user)
    refresh[SESSION_CLAIM] = session.id
    # An UPDATE, because saving would recreate a session that a concurrent logout deleted.
    AuthSession.objects.filter(pk=session.pk).update(
        expires_at=timezone.now() + api_settings.REFRESH_TOKEN_LIFETIME
    )
    return IssuedTokens(access=str(refresh.access_token), refresh=str(refresh), user=session.user)


def start_session(user: User) -> IssuedTokens:
    session = AuthSession.objects.create(
        user=user, expires_at=timezone.now(), auth_hash=user.get_session_auth_hash()
    )
    return issue_tokens(session)


def find_session_by_id(session_id: str) -> AuthSession | None:
    sessions = AuthSession.objects.select_related("user").filter(user__is_active=True)
    session = sessions.filter(pk=session_id).first()
    if session is None or session.auth_hash != session.user.get_session_auth_hash():
        return None
    return session


def find_session(token: Token) -> AuthSession | None:
    return find_session_by_id(token.get(SESSION_CLAIM, ""))


def get_session(token_class: type[Token], encoded_token: str) -> AuthSession:
    try:
        session = find_session(token_class(encoded_token))  # type: ignore[arg-type]
    except TokenError as error:
        raise UnauthenticatedError("not_authenticated", str(error)) from error
    if session is None:
        raise UnauthenticatedError("not_authenticated", "The token's session has ended")
    return session
