import re
from datetime import UTC, datetime, timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail

from accounts.models import SignInCode
from accounts.tasks import send_unsent_codes
from accounts.tests.factories import CitizenFactory, UserFactory
from core.text import convert_digits_to_bangla
from history.models import HistoryEntry
from tests.clients import create_client, create_racing_clients, get_error
from tests.concurrency import run_overlapping

EMAIL = "resident@example.org"


@pytest.fixture(autouse=True)
def stop_clock_at_window_start(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, tzinfo=UTC), tick=False)


def read_mailed_code():
    return re.search(r"[0-9]{6}", mail.outbox[-1].body)[0]


@pytest.fixture
def request_code(client, django_capture_on_commit_callbacks):
    def post_code_request(email=EMAIL, **body):
        with django_capture_on_commit_callbacks(execute=True):
            assert client.post("/auth/code", {"email": email, **body}).status_code == 204
        return read_mailed_code()

    return post_code_request


def verify_code(code, email=EMAIL):
    return create_client().post("/auth/verify", {"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_code_creates_a_citizen(request_code):
    user = verify_code(request_code()).json()["user"]

    assert (user["role"], user["email"], user["agencyId"]) == ("citizen", EMAIL, None)


def test_code_signs_in_the_existing_citizen_whatever_the_case_of_the_address(request_code):
    citizen = CitizenFactory(email=EMAIL)

    response = verify_code(request_code(" Resident@Example.org "))

    assert response.json()["user"]["id"] == citizen.id


def test_code_for_a_staff_address_gives_no_staff_access(request_code):
    UserFactory(email=EMAIL, role="manager")

    assert verify_code(request_code()).json()["user"]["role"] == "citizen"


def test_code_request_answers_alike_for_known_and_unknown_addresses(client, citizen):
    responses = [client.post("/auth/code", {"email": email}) for email in (citizen.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize("email", ["resident", "a@example.org\nBcc: b@example.org", ""])
def test_code_request_refuses_a_malformed_address(client, email):
    assert get_error(client.post("/auth/code", {"email": email})) == (400, "invalid_input")


def test_mail_has_both_languages_with_the_requested_one_first(request_code):
    code = request_code(language="bn")

    assert mail.outbox[0].subject == f"নজরে সাইন ইন করার কোড {code}"
    assert mail.outbox[0].body.startswith("নজরে")
    assert f"Your Nojor sign-in code is {code}" in mail.outbox[0].body


def test_code_is_stored_only_as_a_hash(request_code):
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()
    assert len(SignInCode.objects.get().code_hash) == 64


def test_code_accepts_bangla_digits(request_code):
    assert verify_code(convert_digits_to_bangla(request_code())).status_code == 200


def test_code_works_once(request_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_sign_in_once():
    first, second = create_racing_clients()
    first.post("/auth/code", {"email": EMAIL})
    body = {"email": EMAIL, "code": read_mailed_code()}

    response = run_overlapping(
        lambda: first.post("/auth/verify", body), lambda: second.post("/auth/verify", body)
    )

    assert get_error(response) == (400, "code_expired")


@pytest.mark.parametrize(("seconds", "status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(request_code, time_machine, seconds, status):
    code = request_code()
    time_machine.shift(timedelta(seconds=seconds))

    assert verify_code(code).status_code == status


@pytest.mark.parametrize(("failure_count", "status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, failure_count, status):
    code = request_code()
    for _ in range(failure_count):
        assert get_error(verify_code(build_incorrect_code(code))) == (400, "incorrect_code")

    assert verify_code(code).status_code == status


def test_new_code_replaces_the_earlier_one(request_code):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code()
        request_code()

    assert get_error(verify_code("111111")) == (400, "incorrect_code")


def test_sixth_code_in_an_hour_is_throttled(client, request_code):
    for _ in range(5):
        request_code()

    assert get_error(client.post("/auth/code", {"email": EMAIL})) == (429, "throttled")


def test_deactivated_citizen_cannot_sign_in(request_code):
    CitizenFactory(email=EMAIL, is_active=False)

    assert get_error(verify_code(request_code())) == (403, "account_deactivated")


def test_history_of_a_new_citizen_has_no_identity(request_code):
    verify_code(request_code())

    entry = HistoryEntry.objects.get()
    assert (entry.action, entry.actor_id, entry.after) == ("created", None, None)


def test_periodic_task_mails_a_code_that_was_never_enqueued_once(client):
    client.post("/auth/code", {"email": EMAIL})

    send_unsent_codes()
    send_unsent_codes()

    assert [message.to for message in mail.outbox] == [[EMAIL]]


def test_periodic_task_mails_a_code_after_a_mail_outage(client):
    client.post("/auth/code", {"email": EMAIL})
    with patch.object(mail.EmailMessage, "send", side_effect=SMTPServerDisconnected):
        send_unsent_codes()

    send_unsent_codes()

    assert verify_code(read_mailed_code()).status_code == 200


def test_eleventh_code_in_a_day_is_throttled(client, request_code, time_machine):
    for _ in range(10):
        request_code()
        time_machine.shift(timedelta(hours=1))

    assert get_error(client.post("/auth/code", {"email": EMAIL})) == (429, "throttled")
