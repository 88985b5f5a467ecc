from datetime import UTC, datetime, timedelta

import pytest
from django.test import Client

from accounts import passwords
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.sessions import post_login
from tests.clients import create_racing_clients, get_error
from tests.concurrency import run_overlapping


@pytest.fixture(autouse=True)
def stop_clock_at_window_start(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 6, 0, tzinfo=UTC), tick=False)


def fail_logins(client, username, count):
    for _ in range(count):
        assert post_login(client, username, "wrong").status_code == 401


def post_admin_login(username, password):
    return Client().post("/admin/login/", {"username": username, "password": password})


def test_login_returns_the_user_with_tokens(client, supervisor):
    body = post_login(client, supervisor.username).json()

    assert sorted(body) == ["access", "refresh", "user"]
    assert (body["user"]["role"], body["user"]["agencyName"]) == ("supervisor", "North City Works")


def test_login_ignores_case_and_surrounding_spaces_in_username(client):
    UserFactory(username="north.field")

    assert post_login(client, "  North.Field ").status_code == 200


def test_login_gives_one_error_for_wrong_password_unknown_user_and_inactive_user(client):
    responses = [
        post_login(client, UserFactory().username, "wrong"),
        post_login(client, "unknown"),
        post_login(client, UserFactory(is_active=False).username),
    ]

    assert {get_error(response) for response in responses} == {(401, "invalid_credentials")}


def test_login_is_throttled_after_ten_failures_even_with_the_right_password(client, field_user):
    fail_logins(client, field_user.username, 10)

    response = post_login(client, field_user.username.upper(), REMOTE_ADDR="192.0.2.9")

    assert get_error(response) == (429, "throttled")
    assert response["Retry-After"] == "900"


def test_login_throttle_ends_with_its_window(client, field_user, time_machine):
    fail_logins(client, field_user.username, 10)
    time_machine.shift(timedelta(minutes=15))

    assert post_login(client, field_user.username).status_code == 200


def test_successful_logins_are_not_throttled(client, field_user):
    statuses = {post_login(client, field_user.username).status_code for _ in range(12)}

    assert statuses == {200}


def test_login_is_throttled_per_address_across_usernames(client, field_user, monkeypatch):
    monkeypatch.setattr(passwords, "FAILURES_PER_ADDRESS", 2)
    fail_logins(client, "first", 1)
    fail_logins(client, "second", 1)

    assert post_login(client, field_user.username).status_code == 429
    assert post_login(client, field_user.username, REMOTE_ADDR="192.0.2.9").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_cannot_exceed_the_limit():
    first, second = create_racing_clients()
    fail_logins(first, "target", 9)

    response = run_overlapping(
        lambda: fail_logins(first, "target", 1), lambda: post_login(second, "target", "wrong")
    )

    assert get_error(response) == (429, "throttled")


def test_admin_login_accepts_a_manager(manager):
    assert post_admin_login(manager.username, PASSWORD).status_code == 302


def test_api_failures_throttle_the_admin_login(client, manager):
    fail_logins(client, manager.username, 10)

    response = post_admin_login(manager.username, PASSWORD)

    assert "Too many attempts. Try again in 15 min." in response.content.decode()


def test_admin_failures_throttle_the_api_login(client, manager):
    for _ in range(10):
        post_admin_login(manager.username, "wrong")

    assert post_login(client, manager.username).status_code == 429
