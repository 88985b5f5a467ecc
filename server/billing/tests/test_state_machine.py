"""Random sequences of field and billing actions, compared with a model that uses whole paisa."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from accounts.callers import build_user_key
from billing.models import PaymentRecord
from billing.services import BillRequest, create_bill, pay_bill, verify_bill
from billing.tests.factories import create_package
from core.errors import ConflictError
from core.ids import generate_id
from fieldwork.models import FieldUpdate
from fieldwork.services.updates import UpdateRequest, submit_update
from photos.tests.factories import PhotoFactory
from projects.models import Package, Project
from projects.tests.factories import ContractFactory, SiteFactory
from review.services import approve_submission, reopen_submission, return_submission

# Not divisible by 100, so that limits need rounding.
CONTRACT_PAISA = 1_000_003
PACKAGE_COUNT = 2


@dataclass
class UpdateModel:
    id: str
    package_index: int
    progress_pct: int
    capture_order: tuple[int, int]
    status: str = "pending"


@dataclass
class BillModel:
    id: str
    updates: list[UpdateModel]
    paisa: int
    claimed_pct: int
    status: str = "draft"
    is_flagged: bool = False


def filter_by_status(records, status):
    return [record for record in records if record.status == status]


def is_accepted(write):
    try:
        write()
    except ConflictError:
        return False
    return True


class BillingMachine(RuleBasedStateMachine):
    def __init__(self, manager, field_user, outcomes):
        super().__init__()
        self.manager, self.field_user, self.outcomes = manager, field_user, outcomes
        self.savepoint = transaction.savepoint()
        self.started_at = timezone.now()
        self.contract = ContractFactory(
            project__agency=manager.agency, value=Decimal(CONTRACT_PAISA) / 100
        )
        self.site = SiteFactory(project=self.contract.project)
        self.packages = [create_package(self.contract) for _ in range(PACKAGE_COUNT)]
        self.updates, self.bills = [], []

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint)

    def list_package_pcts(self):
        package_pcts = [0] * PACKAGE_COUNT
        approved_updates = filter_by_status(self.updates, "approved")
        for update in sorted(approved_updates, key=lambda update: update.capture_order):
            package_pcts[update.package_index] = update.progress_pct
        return package_pcts

    def calculate_limit_paisa(self, percentages):
        billed_paisa = sum(bill.paisa for bill in self.bills if bill.status != "draft")
        return CONTRACT_PAISA * sum(percentages) // (100 * len(percentages)) - billed_paisa

    def is_verifiable(self, bill, reason):
        highest_pct = max(update.progress_pct for update in bill.updates)
        return (
            bill.status == "draft"
            and all(update.status == "approved" for update in bill.updates)
            and bill.claimed_pct <= highest_pct
            and bill.paisa <= self.calculate_limit_paisa([highest_pct])
            and (reason != "" or bill.paisa <= self.calculate_limit_paisa(self.list_package_pcts()))
        )

    @initialize(data=st.data(), is_paid=st.booleans())
    def start_with_a_bill(self, data, is_paid):
        """Otherwise few sequences are long enough to reopen the update of a verified bill."""
        self.submit_update(package_index=0, progress_pct=33, age_days=15, is_approved_at_once=True)
        self.draft_bill(data=data, excess_pct=0)
        self.verify_bill(data=data, reason="Agreed")
        if is_paid:
            self.pay_bill(data=data)

    @rule(
        package_index=st.integers(0, PACKAGE_COUNT - 1),
        progress_pct=st.sampled_from([55, 100, 33, 7, 0]),
        age_days=st.integers(1, 30),
        is_approved_at_once=st.booleans(),
    )
    def submit_update(self, package_index, progress_pct, age_days, is_approved_at_once):
        sequence = len(self.updates)
        request = UpdateRequest(
            id=generate_id(),
            site_id=self.site.id,
            package_id=self.packages[package_index].id,
            captured_at=self.started_at - timedelta(days=age_days, seconds=-sequence),
            photo_id=PhotoFactory(
                owner_key=build_user_key(self.field_user.id), visibility="unattached"
            ).id,
            photo_lat=self.site.lat,
            photo_lng=self.site.lng,
            progress_pct=progress_pct,
        )
        submit_update(submitter=self.field_user, request=request)
        update = UpdateModel(request.id, package_index, progress_pct, (-age_days, sequence))
        self.updates.append(update)
        if is_approved_at_once:
            approve_submission(FieldUpdate, update.id, reviewer=self.manager)
            update.status = "approved"

    @precondition(lambda self: filter_by_status(self.updates, "pending"))
    @rule(data=st.data())
    def approve_update(self, data):
        update = data.draw(st.sampled_from(filter_by_status(self.updates, "pending")))
        approve_submission(FieldUpdate, update.id, reviewer=self.manager)
        update.status = "approved"

    @precondition(lambda self: filter_by_status(self.updates, "pending"))
    @rule(data=st.data())
    def return_update(self, data):
        update = data.draw(st.sampled_from(filter_by_status(self.updates, "pending")))
        return_submission(FieldUpdate, update.id, reviewer=self.manager, comment="Unclear")
        update.status = "returned"

    @precondition(lambda self: filter_by_status(self.updates, "approved"))
    @rule(data=st.data())
    def reopen_update(self, data):
        update = data.draw(st.sampled_from(filter_by_status(self.updates, "approved")))
        reopen_submission(FieldUpdate, update.id, reviewer=self.manager, reason="Wrong site")
        update.status = "pending"
        for bill in [bill for bill in self.bills if update in bill.updates]:
            self.outcomes.add(f"reopened under {bill.status}")
            if bill.status == "paid":
                bill.is_flagged = True
            else:
                bill.status = "draft"

    @precondition(lambda self: self.updates)
    @rule(data=st.data(), excess_pct=st.sampled_from([0, 0, 0, 1]))
    def draft_bill(self, data, excess_pct):
        """Amounts lie at and just above each limit, where an error would show."""
        updates = data.draw(st.lists(st.sampled_from(self.updates), min_size=1, max_size=2))
        highest_pct = max(update.progress_pct for update in updates)
        limit = self.calculate_limit_paisa([highest_pct])
        mean_limit = self.calculate_limit_paisa(self.list_package_pcts())
        amounts = [limit // 3, limit, limit + 1, mean_limit, mean_limit + 1]
        paisa = max(1, data.draw(st.sampled_from(amounts)))
        bill = BillModel(generate_id(), updates, paisa, min(100, highest_pct + excess_pct))
        request = BillRequest(
            id=bill.id,
            contract_id=self.contract.id,
            bill_no=str(len(self.bills)),
            amount=Decimal(paisa) / 100,
            progress_pct=bill.claimed_pct,
            update_ids=[update.id for update in updates],
        )
        create_bill(actor=self.manager, request=request)
        self.bills.append(bill)

    @precondition(lambda self: self.bills)
    @rule(data=st.data(), reason=st.sampled_from(["Agreed", ""]))
    def verify_bill(self, data, reason):
        bill = data.draw(st.sampled_from(self.bills[::-1]))
        is_verified = is_accepted(
            lambda: verify_bill(actor=self.manager, bill_id=bill.id, reason=reason)
        )
        assert is_verified == self.is_verifiable(bill, reason)
        self.outcomes.add("verified" if is_verified else "refused")
        if is_verified:
            bill.status = "verified"

    @precondition(lambda self: self.bills)
    @rule(data=st.data())
    def pay_bill(self, data):
        bill = data.draw(st.sampled_from(filter_by_status(self.bills, "verified") or self.bills))
        is_paid = is_accepted(
            lambda: pay_bill(
                actor=self.manager, bill_id=bill.id, paid_date=date(2026, 8, 1), reference="1"
            )
        )
        assert is_paid == (bill.status == "verified")
        if is_paid:
            bill.status = "paid"

    @invariant()
    def check_progress(self):
        expected_pcts = self.list_package_pcts()
        stored_pcts = dict(Package.objects.values_list("id", "progress_pct"))
        assert [stored_pcts[package.id] for package in self.packages] == expected_pcts
        assert Project.objects.get().progress_pct == sum(expected_pcts) / PACKAGE_COUNT

    @invariant()
    def check_bills(self):
        stored_bills = set(PaymentRecord.objects.values_list("id", "status", "is_flagged"))
        assert stored_bills == {(bill.id, bill.status, bill.is_flagged) for bill in self.bills}
        assert self.calculate_limit_paisa([100]) >= 0

    @invariant()
    def check_verified_bills_link_only_approved_updates(self):
        unapproved_updates = FieldUpdate.objects.exclude(review_status="approved")
        assert not unapproved_updates.filter(payments__status="verified").exists()


def test_any_sequence_of_actions_keeps_the_progress_and_billing_rules(manager, field_user):
    outcomes = set()

    run_state_machine_as_test(
        seed(1)(lambda: BillingMachine(manager, field_user, outcomes)),
        settings=settings(
            max_examples=25,
            stateful_step_count=25,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )

    assert outcomes >= {"verified", "refused", "reopened under verified", "reopened under paid"}
