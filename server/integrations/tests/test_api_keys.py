import re

from django.contrib.sessions.models import Session

from accounts.tests.factories import AgencyFactory, UserFactory
from backoffice.tests.pages import get_admin_url, list_records, log_in, submit_form
from history.models import HistoryEntry
from integrations.models import ApiKey
from integrations.tests.api_keys import create_key_client, issue_secret
from tests.clients import get_error

SECRET_PATTERN = re.compile(r"nojor_[\w-]{43}")


def add_key(manager):
    response = submit_form(manager, ApiKey, name="Accounts system")
    return SECRET_PATTERN.search(response.text)[0]


def call_feed(secret):
    return create_key_client(secret).get("/integration/changes")


def test_added_key_authenticates(manager):
    assert call_feed(add_key(manager)).status_code == 200


def test_page_with_the_secret_is_not_cached(manager):
    response = submit_form(manager, ApiKey, name="Accounts system")

    assert "no-store" in response["Cache-Control"]


def test_secret_is_not_shown_again(manager):
    secret = add_key(manager)

    response = log_in(manager).get(get_admin_url(ApiKey.objects.get(), "change"))

    assert secret[:10] in response.text
    assert secret not in response.text


def test_secret_is_not_stored(manager):
    secret = add_key(manager)

    sessions = [session.get_decoded() for session in Session.objects.all()]
    assert secret not in str([*ApiKey.objects.values(), *sessions])


def test_history_records_the_key_without_its_secret(manager):
    add_key(manager)

    entry = HistoryEntry.objects.get(entity_type="api_key")
    assert (entry.action, entry.actor_id) == ("created", manager.id)
    assert entry.after == {"name": "Accounts system", "isActive": True}


def test_revoked_key_is_refused(manager):
    secret = add_key(manager)

    submit_form(manager, ApiKey.objects.get(), should_revoke="on")

    assert get_error(call_feed(secret)) == (401, "not_authenticated")


def test_revocation_is_recorded(manager):
    add_key(manager)

    submit_form(manager, ApiKey.objects.get(), should_revoke="on")

    assert HistoryEntry.objects.latest("id").action == "deactivated"


def test_revoked_key_cannot_be_changed(manager):
    add_key(manager)
    api_key = ApiKey.objects.get()
    submit_form(manager, api_key, should_revoke="on")

    response = log_in(manager).post(get_admin_url(api_key, "change"), {"name": "Restored"})

    assert response.status_code == 403


def test_renamed_key_stays_active(manager):
    secret = add_key(manager)

    submit_form(manager, ApiKey.objects.get(), name="Billing system")

    assert ApiKey.objects.get().name == "Billing system"
    assert call_feed(secret).status_code == 200


def test_unknown_key_is_refused(db):
    assert get_error(call_feed("nojor_unknown")) == (401, "not_authenticated")


def test_use_is_recorded(agency):
    call_feed(issue_secret(agency))

    assert ApiKey.objects.get().last_used_at is not None


def test_key_opens_no_user_route(agency):
    assert create_key_client(issue_secret(agency)).get("/projects").status_code == 401


def test_auditor_cannot_add_a_key(agency):
    auditor = UserFactory(agency=agency, role="manager", is_read_only=True)

    response = log_in(auditor).post(get_admin_url(ApiKey, "add"), {"name": "Audit"})

    assert response.status_code == 403


def test_list_leaves_out_keys_of_another_agency(manager):
    issue_secret(AgencyFactory())

    assert list_records(manager, ApiKey) == []


def test_manager_cannot_revoke_a_key_of_another_agency(manager):
    secret = issue_secret(AgencyFactory())
    url = get_admin_url(ApiKey.objects.get(), "change")

    log_in(manager).post(url, {"name": "Taken", "should_revoke": "on"})

    assert call_feed(secret).status_code == 200
