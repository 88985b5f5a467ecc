from accounts.models import User
from accounts.tests.factories import UserFactory
from history.models import HistoryEntry
from tests.clients import create_client, get_error


def test_patch_stores_the_push_token_and_does_not_return_it(field_user):
    response = create_client(field_user).patch("/me", {"pushToken": "token-1"})

    assert User.objects.get(pk=field_user.pk).push_token == "token-1"
    assert "token-1" not in response.content.decode()


def test_patch_stores_a_phone_number_in_ascii_digits(citizen):
    response = create_client(citizen).patch("/me", {"phone": "০১৭০০-০০০০০০"})

    assert response.json()["phone"] == "01700-000000"


def test_patch_ignores_role_and_agency(citizen, agency):
    body = create_client(citizen).patch("/me", {"role": "manager", "agencyId": agency.id}).json()

    assert (body["role"], body["agencyId"]) == ("citizen", None)


def test_citizen_can_change_their_name(citizen):
    assert create_client(citizen).patch("/me", {"name": "Resident"}).json()["name"] == "Resident"


def test_staff_cannot_change_their_name(field_user):
    response = create_client(field_user).patch("/me", {"name": "Another engineer"})

    assert get_error(response) == (403, "access_denied")


def test_staff_phone_change_is_recorded_in_history(field_user):
    create_client(field_user).patch("/me", {"phone": "01700000000"})

    assert HistoryEntry.objects.values_list("action", "actor_id").get() == (
        "updated",
        field_user.id,
    )


def test_auditor_cannot_change_their_phone(agency):
    auditor = UserFactory(agency=agency, role="manager", is_read_only=True)

    response = create_client(auditor).patch("/me", {"phone": "01700000000"})

    assert get_error(response) == (403, "access_denied")
