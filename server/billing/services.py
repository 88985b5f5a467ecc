"""Every write to a bill holds its contract's row lock, which serialises the contract's bills."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from accounts.callers import build_user_key
from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from billing.models import PaymentRecord, PaymentStatus
from billing.verification import (
    RefusalCode,
    calculate_bill_figures,
    find_refusal,
    is_update_of_contract,
)
from core.errors import ConflictError, InvalidInputError
from core.idempotency import create_once
from core.notes import has_visible_text
from fieldwork.models import FieldUpdate
from history.services import (
    Snapshot,
    build_history_entry,
    delete_with_history,
    save_with_history,
    take_snapshot,
)
from notifications.services import publish_change
from projects.models import Contract


@dataclass(frozen=True)
class BillRequest:
    id: str
    contract_id: str
    bill_no: str
    amount: Decimal
    # None claims the highest progress among the updates.
    progress_pct: int | None
    update_ids: Sequence[str]


def lock_contract(contract_id: str, actor: User) -> Contract:
    contracts = Contract.objects.select_for_update(no_key=True)
    return get_scoped_record(contracts, actor, contract_id, field="contractId")


def lock_bill(bill_id: str, actor: User, expected_status: PaymentStatus) -> PaymentRecord:
    contract_id = get_scoped_record(PaymentRecord.objects.all(), actor, bill_id).contract_id
    contract = lock_contract(contract_id, actor)
    # The bill may have changed while this transaction waited for the lock.
    bill = get_scoped_record(PaymentRecord.objects.all(), actor, bill_id)
    bill.contract = contract
    if bill.status != expected_status:
        raise ConflictError(
            f"bill_not_{expected_status}",
            f"status must be {expected_status}, got {bill.status}",
            params={"status": bill.status},
        )
    return bill


def validate_bill_no(bill: PaymentRecord) -> None:
    if bill.contract.payments.exclude(pk=bill.pk).filter(bill_no__iexact=bill.bill_no).exists():
        raise ConflictError(
            "duplicate_bill_no",
            f"Contract {bill.contract_id} already has billNo {bill.bill_no}",
            field="billNo",
        )


def resolve_updates(update_ids: Sequence[str], contract_id: str, actor: User) -> list[FieldUpdate]:
    updates = FieldUpdate.objects.select_related("package")
    updates_by_id = scope_queryset(updates, actor).in_bulk(update_ids)
    for update_id in update_ids:
        if update_id not in updates_by_id:
            # Raises the error that tells an unknown id from another agency's.
            updates_by_id[update_id] = get_scoped_record(
                updates, actor, update_id, field="updateIds"
            )
        if not is_update_of_contract(updates_by_id[update_id], contract_id):
            raise InvalidInputError(
                RefusalCode.UPDATE_OUTSIDE_CONTRACT,
                f"Update {update_id} is not on a package of contract {contract_id}",
                field="updateIds",
                params={"updateIds": [update_id]},
            )
    return list(updates_by_id.values())


def save_draft(
    bill: PaymentRecord, update_ids: Sequence[str] | None, *, actor: User, before: Snapshot | None
) -> None:
    """`save_with_history` cannot see a change of links, so this takes the snapshots itself."""
    validate_bill_no(bill)
    bill.save()
    if update_ids is not None:
        bill.updates.set(resolve_updates(update_ids, bill.contract_id, actor))
    after = take_snapshot(bill)
    if after != before:
        action = "created" if before is None else "updated"
        build_history_entry(bill, actor=actor, action=action, before=before, after=after).save()
        publish_change(bill)


def get_claimed_progress(request: BillRequest) -> int:
    if request.progress_pct is not None:
        return request.progress_pct
    updates = FieldUpdate.objects.filter(pk__in=request.update_ids)
    return int(updates.aggregate(highest=Max("progress_pct", default=0))["highest"])


def create_bill(*, actor: User, request: BillRequest) -> tuple[PaymentRecord, bool]:
    """Return the draft, and whether this call created it."""

    def create_draft(bill: PaymentRecord) -> None:
        contract = lock_contract(request.contract_id, actor)
        if contract.is_archived:
            raise ConflictError(
                "contract_archived", f"Contract {contract.id} is archived", field="contractId"
            )
        bill.contract = contract
        bill.agency_id = contract.agency_id
        bill.project_id = contract.project_id
        bill.bill_no = request.bill_no
        bill.amount = request.amount
        bill.progress_pct = get_claimed_progress(request)
        save_draft(bill, request.update_ids, actor=actor, before=None)

    return create_once(
        PaymentRecord,
        record_id=request.id,
        owner_key=build_user_key(actor.id),
        payload=asdict(request),
        create=create_draft,
    )


@transaction.atomic
def update_bill(
    *,
    actor: User,
    bill_id: str,
    bill_no: str | None = None,
    amount: Decimal | None = None,
    progress_pct: int | None = None,
    update_ids: Sequence[str] | None = None,
) -> None:
    """An argument that is None keeps its current value."""
    bill = lock_bill(bill_id, actor, PaymentStatus.DRAFT)
    before = take_snapshot(bill)
    if bill_no is not None:
        bill.bill_no = bill_no
    if amount is not None:
        bill.amount = amount
    if progress_pct is not None:
        bill.progress_pct = progress_pct
    save_draft(bill, update_ids, actor=actor, before=before)


@transaction.atomic
def delete_bill(*, actor: User, bill_id: str) -> None:
    bill = lock_bill(bill_id, actor, PaymentStatus.DRAFT)
    publish_change(bill)
    delete_with_history(bill, actor=actor)


@transaction.atomic
def verify_bill(
    *, actor: User, bill_id: str, reason: str = "", expected_amount: Decimal | None = None
) -> None:
    """`expected_amount` is the amount that the manager saw, in case another has edited it since."""
    bill = lock_bill(bill_id, actor, PaymentStatus.DRAFT)
    if expected_amount not in (None, bill.amount):
        raise ConflictError("bill_changed", f"amount is {bill.amount}, not {expected_amount}")

    updates = list(bill.updates.select_related("package").order_by("id"))
    figures = calculate_bill_figures(bill, updates)
    if refusal := find_refusal(bill, updates, figures):
        if refusal.code != RefusalCode.AMOUNT_EXCEEDS_MEAN_LIMIT or not has_visible_text(reason):
            params = {
                "updateIds": refusal.update_ids,
                "highestProgressPct": int(figures.highest_progress_pct),
                "limit": str(figures.limit),
                "meanLimit": str(figures.mean_limit),
            }
            raise ConflictError(refusal.code, refusal.detail, params=params)
        bill.override_reason = reason

    bill.status = PaymentStatus.VERIFIED
    bill.verified_at = timezone.now()
    bill.verified_by = actor
    bill.verified_figures = asdict(figures)
    save_with_history(bill, actor=actor, action="verified", reason=reason)
    publish_change(bill)


@transaction.atomic
def pay_bill(*, actor: User, bill_id: str, paid_date: date, reference: str) -> None:
    bill = lock_bill(bill_id, actor, PaymentStatus.VERIFIED)
    if paid_date > timezone.localdate():
        raise InvalidInputError(
            "paid_date_in_future", f"paidDate {paid_date} is after today", field="paidDate"
        )
    bill.status = PaymentStatus.PAID
    bill.paid_date = paid_date
    bill.payment_reference = reference
    save_with_history(bill, actor=actor, action="paid")
    publish_change(bill)
