from decimal import Decimal

import pytest
import time_machine

from billing.tests.factories import BillFactory, create_approved_update, create_package
from fieldwork.models import FieldUpdate
from fieldwork.tests.factories import FieldUpdateFactory
from history.models import HistoryEntry
from projects.models import Contract, Package
from projects.tests.factories import ContractFactory
from review.services import reopen_submission
from tests.clients import create_client, get_error

PAYOUT = {"paidDate": "2026-08-01", "reference": "Cheque 0042"}


def post_verification(client, bill, **body):
    return client.post(f"/payments/{bill.id}/verify", body)


def get_detail(client, bill):
    return client.get(f"/payments/{bill.id}").json()


@pytest.fixture
def update(contract):
    """Earns 400,000 taka."""
    return create_approved_update(contract, 40)


@pytest.fixture
def verified_bill(manager_client, contract, update):
    bill = BillFactory(contract=contract, updates=[update])
    assert post_verification(manager_client, bill).status_code == 200
    return bill


@pytest.mark.parametrize("review_status", ["pending", "returned"])
def test_refusal_names_the_update_that_is_not_approved(
    manager_client, contract, update, review_status
):
    unapproved = FieldUpdateFactory(package=update.package, review_status=review_status)

    response = post_verification(
        manager_client, BillFactory(contract=contract, updates=[update, unapproved])
    )

    assert get_error(response) == (409, "update_not_approved")
    assert response.json()["params"]["updateIds"] == [unapproved.id]


def test_draft_shows_the_refusal_before_an_attempt(manager_client, contract):
    pending = FieldUpdateFactory(package=create_package(contract))

    detail = get_detail(manager_client, BillFactory(contract=contract, updates=[pending]))

    assert detail["refusal"] == {"code": "update_not_approved", "updateIds": [pending.id]}


def test_bill_without_updates_is_refused(manager_client, contract):
    response = post_verification(manager_client, BillFactory(contract=contract))

    assert get_error(response) == (409, "bill_has_no_updates")


def test_update_whose_package_has_left_the_contract_is_refused(manager_client, contract, update):
    bill = BillFactory(contract=contract, updates=[update])
    Package.objects.update(contract=ContractFactory(project=contract.project))

    assert get_error(post_verification(manager_client, bill)) == (409, "update_outside_contract")


def test_claim_above_the_highest_approved_progress_is_refused(manager_client, contract, update):
    bill = BillFactory(contract=contract, updates=[update], progress_pct=41)

    assert get_error(post_verification(manager_client, bill)) == (409, "claim_exceeds_progress")


def test_amount_and_claim_equal_to_their_limits_pass(manager_client, contract, update):
    bill = BillFactory(contract=contract, updates=[update], amount=400_000, progress_pct=40)

    assert post_verification(manager_client, bill).json()["status"] == "verified"


def test_amount_one_paisa_above_the_limit_is_refused_even_with_a_reason(
    manager_client, contract, update
):
    bill = BillFactory(contract=contract, updates=[update], amount=Decimal("400000.01"))

    response = post_verification(manager_client, bill, reason="Urgent")

    assert get_error(response) == (409, "amount_exceeds_limit")
    assert response.json()["params"]["limit"] == "400000.00"


def test_limit_subtracts_other_verified_and_paid_bills_but_not_drafts(
    manager_client, contract, update
):
    for status, amount in [("draft", 1000), ("verified", 20_000), ("paid", 300_000)]:
        BillFactory(contract=contract, status=status, amount=amount)
    BillFactory(contract__project=contract.project, status="paid")

    detail = get_detail(manager_client, BillFactory(contract=contract, updates=[update]))

    assert detail["figures"] == {
        "contractValue": "1000000.00",
        "highestProgressPct": 40,
        "earlierAmount": "320000.00",
        "limit": "80000.00",
        "meanProgressPct": 40,
        "meanLimit": "80000.00",
    }


def test_limit_uses_only_the_updates_that_the_bill_links(manager_client, contract, update):
    create_approved_update(contract, 90)

    detail = get_detail(manager_client, BillFactory(contract=contract, updates=[update]))

    assert detail["figures"]["limit"] == "400000.00"


def test_limit_rounds_down_to_the_paisa(manager_client, agency):
    contract = ContractFactory(project__agency=agency, value=Decimal("100.03"))
    bill = BillFactory(contract=contract, updates=[create_approved_update(contract, 33)])

    assert get_detail(manager_client, bill)["figures"]["limit"] == "33.00"


@pytest.fixture
def unevenly_earned_bill(contract):
    """Claims half of a contract whose packages are at 100, 0 and 0."""
    create_package(contract)
    create_package(contract)
    updates = [create_approved_update(contract, 100)]
    return BillFactory(contract=contract, updates=updates, amount=500_000)


@pytest.mark.parametrize("body", [{}, {"reason": "   "}, {"reason": "\u200d"}])
def test_amount_above_the_mean_limit_needs_a_reason(manager_client, unevenly_earned_bill, body):
    response = post_verification(manager_client, unevenly_earned_bill, **body)

    assert get_error(response) == (409, "amount_exceeds_mean_limit")
    assert response.json()["params"]["meanLimit"] == "333333.33"


def test_reason_for_exceeding_the_mean_limit_goes_in_history(manager_client, unevenly_earned_bill):
    post_verification(
        manager_client, unevenly_earned_bill, reason="Boreholes are half of the value"
    )

    entry = HistoryEntry.objects.get()
    assert (entry.action, entry.reason) == ("verified", "Boreholes are half of the value")


def test_amount_that_changed_since_it_was_shown_is_refused(manager_client, contract, update):
    bill = BillFactory(contract=contract, updates=[update], amount=300_000)

    response = post_verification(manager_client, bill, expectedAmount="200000")

    assert get_error(response) == (409, "bill_changed")


def test_verified_bill_keeps_the_figures_that_it_used(manager_client, verified_bill):
    Contract.objects.update(value=5)

    assert get_detail(manager_client, verified_bill)["figures"]["limit"] == "400000.00"


def test_bill_is_verified_only_once(manager_client, verified_bill):
    assert get_error(post_verification(manager_client, verified_bill)) == (409, "bill_not_draft")


def test_payment_records_a_date_and_a_reference(manager_client, verified_bill):
    detail = manager_client.post(f"/payments/{verified_bill.id}/pay", PAYOUT).json()

    assert detail | PAYOUT | {"status": "paid"} == detail


@pytest.mark.parametrize("status", ["draft", "paid"])
def test_only_a_verified_bill_can_be_paid(manager_client, contract, status):
    bill = BillFactory(contract=contract, status=status)

    response = manager_client.post(f"/payments/{bill.id}/pay", PAYOUT)

    assert get_error(response) == (409, "bill_not_verified")


@time_machine.travel("2026-07-31 12:00 +0600")
def test_payment_cannot_be_dated_in_the_future(manager, contract):
    bill = BillFactory(contract=contract, status="verified")

    response = create_client(manager).post(f"/payments/{bill.id}/pay", PAYOUT)

    assert get_error(response) == (400, "paid_date_in_future")


def test_reopening_returns_a_verified_bill_to_draft(manager, manager_client, verified_bill, update):
    reopen_submission(FieldUpdate, update.id, reviewer=manager, reason="Wrong site")

    detail = get_detail(manager_client, verified_bill)
    assert (detail["status"], detail["verifiedAt"]) == ("draft", None)
    assert detail["figures"]["limit"] == "0.00"


def test_reopening_flags_a_paid_bill_and_leaves_it_paid(
    manager, manager_client, verified_bill, update
):
    manager_client.post(f"/payments/{verified_bill.id}/pay", PAYOUT)

    reopen_submission(FieldUpdate, update.id, reviewer=manager, reason="Wrong site")

    detail = get_detail(manager_client, verified_bill)
    assert (detail["status"], detail["isFlagged"]) == ("paid", True)


def test_reopening_records_its_reason_on_the_bill(manager, verified_bill, update):
    reopen_submission(FieldUpdate, update.id, reviewer=manager, reason="Wrong site")

    entry = HistoryEntry.objects.filter(entity_id=verified_bill.id).latest("id")
    assert (entry.action, entry.reason) == ("returned_to_draft", "Wrong site")


def test_reopening_leaves_a_bill_that_does_not_link_the_update(manager, contract, verified_bill):
    other_update = create_approved_update(contract, 10)

    reopen_submission(FieldUpdate, other_update.id, reviewer=manager, reason="Wrong site")

    verified_bill.refresh_from_db()
    assert verified_bill.status == "verified"


@pytest.mark.parametrize("field", ["paidDate", "reference"])
def test_payment_requires_its_date_and_reference(manager_client, verified_bill, field):
    response = manager_client.post(f"/payments/{verified_bill.id}/pay", {**PAYOUT, field: ""})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_payment_is_recorded_in_history(manager, manager_client, verified_bill):
    manager_client.post(f"/payments/{verified_bill.id}/pay", PAYOUT)

    entry = HistoryEntry.objects.get(action="paid")
    assert (entry.actor_id, entry.after["paymentReference"]) == (manager.id, "Cheque 0042")


def test_limit_uses_the_highest_progress_of_several_updates(manager_client, contract, update):
    updates = [create_approved_update(contract, 70), update]

    detail = get_detail(manager_client, BillFactory(contract=contract, updates=updates))

    assert detail["figures"]["limit"] == "700000.00"
