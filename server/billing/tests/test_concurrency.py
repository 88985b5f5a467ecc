"""Each test holds one transaction open until the other waits for a lock, so the race is certain."""

import pytest

from billing.services import verify_bill
from billing.tests.factories import BillFactory, create_approved_update
from fieldwork.models import FieldUpdate
from review.services import reopen_submission
from tests.concurrency import run_overlapping

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def update(contract):
    """Earns 400,000 taka."""
    return create_approved_update(contract, 40)


def test_two_bills_that_fit_only_separately_are_not_both_verified(manager, contract, update):
    first, second = BillFactory.create_batch(2, contract=contract, updates=[update], amount=300_000)

    refusal_code = run_overlapping(
        lambda: verify_bill(actor=manager, bill_id=first.id),
        lambda: verify_bill(actor=manager, bill_id=second.id),
    )

    assert refusal_code == "amount_exceeds_limit"


def test_verification_during_a_reopening_is_refused(manager, contract, update):
    bill = BillFactory(contract=contract, updates=[update])

    refusal_code = run_overlapping(
        lambda: reopen_submission(FieldUpdate, update.id, reviewer=manager, reason="Wrong site"),
        lambda: verify_bill(actor=manager, bill_id=bill.id),
    )

    assert refusal_code == "update_not_approved"


def test_reopening_during_a_verification_returns_the_bill_to_draft(manager, contract, update):
    bill = BillFactory(contract=contract, updates=[update])

    run_overlapping(
        lambda: verify_bill(actor=manager, bill_id=bill.id),
        lambda: reopen_submission(FieldUpdate, update.id, reviewer=manager, reason="Wrong site"),
    )

    bill.refresh_from_db()
    assert bill.status == "draft"
