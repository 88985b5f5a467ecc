from contextlib import suppress

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import AuthSession, User
from accounts.passwords import check_credentials
from accounts.tasks import close_session_sockets
from accounts.tokens import IssuedTokens, get_session, issue_tokens, start_session
from core.background import enqueue_on_commit
from core.errors import InvalidInputError, UnauthenticatedError
from history.services import build_history_entry, save_with_history


def sign_in_with_password(*, username: str, password: str, client_address: str) -> IssuedTokens:
    user = check_credentials(username=username, password=password, client_address=client_address)
    if user is None or user.agency_id is None:
        raise UnauthenticatedError("invalid_credentials", "username or password is incorrect")
    return start_session(user)


def refresh_session(*, refresh: str) -> IssuedTokens:
    return issue_tokens(get_session(RefreshToken, refresh))


def end_sessions(sessions: QuerySet[AuthSession]) -> None:
    """Revoke the tokens of `sessions` and close their WebSockets."""
    session_ids = list(sessions.values_list("id", flat=True))
    AuthSession.objects.filter(pk__in=session_ids).delete()
    enqueue_on_commit(close_session_sockets, session_ids)


def end_user_sessions(user: User) -> None:
    end_sessions(user.auth_sessions.all())


def sign_out(*, refresh: str) -> None:
    """A token whose session has already ended is not an error, so a retry succeeds."""
    with suppress(UnauthenticatedError):
        session = get_session(RefreshToken, refresh)
        end_sessions(AuthSession.objects.filter(pk=session.pk))
        User.objects.filter(pk=session.user_id, auth_sessions=None).update(push_token="")


def lock_user(user: User) -> User:
    locked_user = User.objects.select_for_update(no_key=True).filter(pk=user.pk).first()
    if locked_user is None:
        raise UnauthenticatedError("not_authenticated", f"User {user.pk} has been deleted")
    return locked_user


@transaction.atomic
def set_password(*, user: User, password: str, actor: User | None) -> User:
    """Replace the password of `user` and sign out all of their phones."""
    user = lock_user(user)
    try:
        validate_password(password, user)
    except ValidationError as error:
        code = error.error_list[0].code or "invalid_input"
        raise InvalidInputError(code, error.messages[0], field="newPassword") from error
    user.set_password(password)
    save_with_history(user, actor=actor, action="password_changed")
    end_user_sessions(user)
    return user


def change_password(
    *, user: User, current_password: str, new_password: str, client_address: str
) -> IssuedTokens:
    """Return a new session for the phone that made the change."""
    if not check_credentials(
        username=user.get_username(), password=current_password, client_address=client_address
    ):
        raise InvalidInputError(
            "incorrect_password", "currentPassword is incorrect", field="currentPassword"
        )
    return start_session(set_password(user=user, password=new_password, actor=user))


@transaction.atomic
def deactivate_user(*, user: User, actor: User | None) -> None:
    """Deletes the sessions too, so that a reactivation does not revive old tokens."""
    user = lock_user(user)
    user.is_active = False
    user.push_token = ""
    save_with_history(user, actor=actor, action="deactivated")
    end_user_sessions(user)


def record_citizen_history(citizen: User, action: str) -> None:
    """The entry has no snapshot, because every attribute of a citizen identifies them."""
    build_history_entry(citizen, actor=None, action=action, before=None, after=None).save()
