from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import AuthSession, SignInCode, User
from accounts.services import deactivate_user
from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.sessions import get_profile_status, post_login, post_refresh
from accounts.tokens import start_session
from history.models import HistoryEntry
from tests.clients import create_client, get_error

NEW_PASSWORD = "monsoon culvert survey"


@pytest.fixture
def tokens(field_user):
    return start_session(field_user)


def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return create_client(user).post("/auth/password", body)


@pytest.mark.parametrize(("minutes", "status"), [(14, 200), (16, 401)])
def test_access_token_lasts_fifteen_minutes(client, tokens, time_machine, minutes, status):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert get_profile_status(client, tokens.access) == status


def test_refresh_token_expires_after_thirty_days(client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=31))

    assert get_error(post_refresh(client, tokens.refresh)) == (401, "not_authenticated")


def test_refresh_slides_the_expiry(client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    next_refresh = post_refresh(client, tokens.refresh).json()["refresh"]
    time_machine.shift(timedelta(days=29))
    delete_expired_credentials()

    assert post_refresh(client, next_refresh).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    post_refresh(client, tokens.refresh)

    assert post_refresh(client, tokens.refresh).status_code == 200


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert post_refresh(client, tokens.access).status_code == 401


def test_logout_revokes_both_tokens(client, tokens):
    client.post("/auth/logout", {"refresh": tokens.refresh})

    assert get_profile_status(client, tokens.access) == 401
    assert post_refresh(client, tokens.refresh).status_code == 401


def test_logout_keeps_the_sessions_of_other_phones(client, field_user, tokens):
    client.post("/auth/logout", {"refresh": start_session(field_user).refresh})

    assert get_profile_status(client, tokens.access) == 200


def test_repeated_logout_succeeds(client, tokens):
    client.post("/auth/logout", {"refresh": tokens.refresh})

    assert client.post("/auth/logout", {"refresh": tokens.refresh}).status_code == 204


def test_logout_of_the_last_phone_clears_the_push_token(client):
    user = UserFactory(push_token="token-1")

    client.post("/auth/logout", {"refresh": start_session(user).refresh})

    assert User.objects.get(pk=user.pk).push_token == ""


def test_password_change_replaces_the_password(client, field_user):
    change_password(field_user)

    assert post_login(client, field_user.username).status_code == 401
    assert post_login(client, field_user.username, NEW_PASSWORD).status_code == 200


def test_password_change_leaves_only_the_new_session(client, field_user, tokens):
    new_access = change_password(field_user).json()["access"]

    assert get_profile_status(client, tokens.access) == 401
    assert get_profile_status(client, new_access) == 200


def test_password_change_is_in_history_without_the_password(field_user):
    change_password(field_user)

    entry = HistoryEntry.objects.get(entity_id=field_user.id)
    assert entry.action == "password_changed"
    assert "password" not in entry.after


def test_password_change_needs_the_current_password(field_user):
    response = change_password(field_user, current_password="wrong")

    assert get_error(response) == (400, "incorrect_password")


@pytest.mark.parametrize(
    ("new_password", "code"),
    [
        ("x7!kq", "password_too_short"),
        ("password123", "password_too_common"),
        ("80412297315", "password_entirely_numeric"),
    ],
)
def test_password_change_refuses_a_weak_password(field_user, new_password, code):
    response = change_password(field_user, new_password=new_password)

    assert response.json()["fields"] == {"newPassword": [code]}


def test_password_set_outside_the_api_ends_sessions(client, field_user, tokens):
    field_user.set_password(NEW_PASSWORD)
    field_user.save()

    assert get_profile_status(client, tokens.access) == 401


def test_deactivation_ends_access(client, field_user, manager, tokens):
    deactivate_user(user=field_user, actor=manager)

    assert get_profile_status(client, tokens.access) == 401


def test_tokens_stay_revoked_after_reactivation(client, field_user, manager, tokens):
    deactivate_user(user=field_user, actor=manager)
    User.objects.filter(pk=field_user.pk).update(is_active=True)

    assert post_refresh(client, tokens.refresh).status_code == 401


def test_cleanup_deletes_only_expired_sessions_and_codes(field_user, time_machine):
    start_session(field_user)
    SignInCode.objects.create(email="citizen@example.org", expires_at=timezone.now())
    time_machine.move_to(timezone.now() + timedelta(days=31))
    start_session(field_user)

    delete_expired_credentials()

    assert (AuthSession.objects.count(), SignInCode.objects.count()) == (1, 0)


def test_api_response_is_not_stored_by_an_http_cache(field_client):
    assert field_client.get("/projects")["Cache-Control"] == "no-store"
