import re
from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.test import Client
from django.utils import timezone

from accounts.models import AuthSession
from accounts.tests.factories import UserFactory
from billing.evidence_wording import BANGLA, ENGLISH
from billing.models import PaymentStatus
from billing.services import verify_bill
from billing.tests.factories import BillFactory, create_approved_update
from fieldwork.models import ReviewFlag, ReviewStatus
from tests.clients import create_client


@pytest.fixture
def bill(contract, supervisor):
    update = create_approved_update(
        contract,
        40,
        flags=["off_site"],
        note="<b>Casing</b> fitted",
        reviewed_by=supervisor,
        reviewed_at=timezone.now(),
    )
    return BillFactory(contract=contract, updates=[update], amount=Decimal("250000.50"))


def get_link(client, bill, language="en"):
    return client.get(f"/payments/{bill.id}/evidence-link", {"language": language}).json()["url"]


def read_page(client, bill, language="en"):
    return Client().get(get_link(client, bill, language)).content.decode()


def test_page_shows_the_calculation_with_lakh_grouping(manager_client, bill):
    amounts = re.findall(r"৳[\d,.]+", read_page(manager_client, bill))

    assert amounts == ["৳2,50,000.50", "৳10,00,000.00", "৳0.00", "৳4,00,000.00"]


def test_bangla_page_uses_bangla_digits(manager_client, bill):
    assert "৳২,৫০,০০০.৫০" in read_page(manager_client, bill, "bn")


def test_page_shows_flags_and_approvals(manager, manager_client, supervisor, bill):
    verify_bill(actor=manager, bill_id=bill.id)

    page = read_page(manager_client, bill)

    assert "Off-site" in page
    assert f"Approved: {supervisor.name}" in page
    assert f"<dt>Verified by</dt><dd>{manager.name}" in page


def test_page_escapes_user_text(manager_client, bill):
    assert "&lt;b&gt;Casing&lt;/b&gt; fitted" in read_page(manager_client, bill)


def test_photos_load_without_signing_in(manager_client, bill):
    [photo_path] = re.findall(r'<img src="([^"]+)"', read_page(manager_client, bill))

    assert Client().get(photo_path).status_code == 200


def test_page_is_never_cached(manager_client, bill):
    assert "no-store" in Client().get(get_link(manager_client, bill))["Cache-Control"]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(4, 200), (6, 403)])
def test_link_lasts_five_minutes(manager_client, bill, age_minutes, expected_status):
    link = get_link(manager_client, bill)

    with time_machine.travel(timezone.now() + timedelta(minutes=age_minutes)):
        assert Client().get(link).status_code == expected_status


def test_altered_link_is_refused(manager_client, bill):
    assert Client().get(get_link(manager_client, bill)[:-4]).status_code == 403


def test_link_ends_with_its_session(manager_client, bill):
    link = get_link(manager_client, bill)
    AuthSession.objects.all().delete()

    assert Client().get(link).status_code == 403


def test_link_ends_when_a_contractor_loses_the_contract(contract, bill):
    contractor = UserFactory(agency=contract.agency, is_contractor=True)
    contractor.contracts.add(contract)
    link = get_link(create_client(contractor), bill)
    contractor.contracts.clear()

    assert Client().get(link).status_code == 403


def test_link_token_is_not_an_access_token(manager_client, bill):
    token = get_link(manager_client, bill).rsplit("/", 1)[1]

    response = Client().get("/payments", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_every_status_and_flag_is_translated():
    codes = {*PaymentStatus.values, *ReviewStatus.values, *ReviewFlag.values}

    assert codes <= ENGLISH.keys()
    assert BANGLA.keys() == ENGLISH.keys()
