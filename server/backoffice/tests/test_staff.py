import pytest

from accounts.models import AuthSession, User
from accounts.tests.factories import PASSWORD, AgencyFactory, UserFactory
from accounts.tokens import start_session
from backoffice.tests.pages import get_form_errors, list_records, log_in, submit_form
from history.models import HistoryEntry

NEW_PASSWORD = "another-test-password"
PASSWORD_VALUES = {"new_password": NEW_PASSWORD, "repeated_password": NEW_PASSWORD}


def add_user(actor, **values):
    defaults = {"username": "engineer", "name": "Field engineer", "staff_role": "field"}
    return submit_form(actor, User, **{**defaults, **values})


def get_added_user():
    return User.objects.get(username="engineer")


def list_actions(user):
    entries = HistoryEntry.objects.filter(entity_id=user.id).order_by("id")
    return list(entries.values_list("action", flat=True))


def test_superuser_creates_an_agencys_first_manager(superuser, agency):
    add_user(superuser, agency=agency.id, staff_role="manager", **PASSWORD_VALUES)

    user = get_added_user()
    assert (user.agency, user.role, user.check_password(NEW_PASSWORD)) == (agency, "manager", True)


def test_new_user_has_no_default_password(manager):
    add_user(manager)

    assert not get_added_user().has_usable_password()


def test_manager_cannot_grant_superuser_or_choose_an_agency(manager):
    add_user(manager, is_superuser="on", agency=AgencyFactory().id)

    user = get_added_user()
    assert (user.is_superuser, user.agency) == (False, manager.agency)


def test_agency_of_a_user_cannot_change(manager, field_user):
    submit_form(manager, field_user, agency=AgencyFactory().id, name="Renamed")

    field_user.refresh_from_db()
    assert (field_user.name, field_user.agency) == ("Renamed", manager.agency)


def test_manager_cannot_reach_a_superuser_of_their_agency(manager):
    UserFactory(agency=manager.agency, role="manager", is_superuser=True)

    assert list_records(manager, User) == [manager]


def test_superuser_lists_no_citizen(superuser, citizen):
    assert list_records(superuser, User) == []


@pytest.mark.parametrize(
    ("staff_role", "expected"),
    [("contractor", ("field", True, False)), ("auditor", ("manager", False, True))],
)
def test_role_choice_sets_the_role_and_its_flags(manager, staff_role, expected):
    add_user(manager, staff_role=staff_role)

    user = get_added_user()
    assert (user.role, user.is_contractor, user.is_read_only) == expected


def test_username_is_unique_in_any_case(manager):
    UserFactory(username="engineer")

    assert list(get_form_errors(add_user(manager, username="ENGINEER"))) == ["username"]


def test_weak_password_is_refused(manager):
    response = add_user(manager, new_password="12345678", repeated_password="12345678")

    assert list(get_form_errors(response)) == ["new_password"]


def test_mistyped_password_is_refused(manager):
    response = add_user(manager, new_password=NEW_PASSWORD, repeated_password="different")

    assert list(get_form_errors(response)) == ["repeated_password"]


@pytest.mark.parametrize(
    "changes", [PASSWORD_VALUES, {"is_active": False}, {"staff_role": "contractor"}]
)
def test_change_of_access_ends_sessions(manager, field_user, changes):
    start_session(field_user)

    submit_form(manager, field_user, **changes)

    assert not AuthSession.objects.exists()


@pytest.mark.parametrize(
    ("changes", "expected_actions"),
    [
        (PASSWORD_VALUES, ["password_changed"]),
        ({"is_active": False}, ["deactivated"]),
        ({"phone": "01700000000"}, ["updated"]),
        ({}, []),
    ],
)
def test_change_is_recorded_once(manager, field_user, changes, expected_actions):
    submit_form(manager, field_user, **changes)

    assert list_actions(field_user) == expected_actions


def test_manager_cannot_lock_themselves_out(manager):
    submit_form(manager, manager, name="Renamed", staff_role="field", is_active=False)

    manager.refresh_from_db()
    assert (manager.name, manager.role, manager.is_active) == ("Renamed", "manager", True)


def test_own_password_change_is_recorded_and_keeps_the_login(manager):
    browser = log_in(manager)
    values = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    browser.post("/admin/password_change/", {"old_password": PASSWORD, **values})

    assert list_actions(manager) == ["password_changed"]
    assert browser.get("/admin/").status_code == 200


def test_role_filter_tells_auditors_from_managers(manager, auditor):
    assert list_records(manager, User, staff_role="auditor") == [auditor]
