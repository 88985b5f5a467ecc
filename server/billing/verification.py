"""What may be paid on a bill, and what prevents its verification."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

from django.db.models import Sum, TextChoices

from billing.models import PaymentRecord, PaymentStatus
from fieldwork.models import FieldUpdate, ReviewStatus
from projects.models import Contract

PAISA = Decimal("0.01")
ZERO = Decimal("0.00")


@dataclass(frozen=True)
class BillFigures:
    """Amounts are in taka. A limit is negative when earlier bills exceed what has been earned."""

    contract_value: Decimal
    highest_progress_pct: Decimal
    earlier_amount: Decimal
    limit: Decimal
    mean_progress_pct: Decimal
    mean_limit: Decimal


class RefusalCode(TextChoices):
    BILL_HAS_NO_UPDATES = "bill_has_no_updates"
    UPDATE_OUTSIDE_CONTRACT = "update_outside_contract"
    UPDATE_NOT_APPROVED = "update_not_approved"
    CLAIM_EXCEEDS_PROGRESS = "claim_exceeds_progress"
    AMOUNT_EXCEEDS_LIMIT = "amount_exceeds_limit"
    AMOUNT_EXCEEDS_MEAN_LIMIT = "amount_exceeds_mean_limit"


@dataclass(frozen=True)
class Refusal:
    code: RefusalCode
    detail: str
    update_ids: Sequence[str] = ()


def calculate_earned_amount(contract_value: Decimal, percentages: Sequence[int]) -> Decimal:
    """`contract_value` at the mean of `percentages`. It divides last, so no paisa is lost early."""
    if not percentages:
        return ZERO
    earned_amount = contract_value * sum(percentages) / (100 * len(percentages))
    return earned_amount.quantize(PAISA, ROUND_DOWN)


def calculate_contract_figures(contract: Contract, highest_pct: int) -> BillFigures:
    """The figures of any draft on `contract` whose highest approved progress is `highest_pct`."""
    package_pcts = list(
        contract.packages.filter(is_archived=False).values_list("progress_pct", flat=True)
    )
    earlier_bills = contract.payments.exclude(status=PaymentStatus.DRAFT)
    earlier_amount = earlier_bills.aggregate(total=Sum("amount"))["total"] or ZERO
    return BillFigures(
        contract_value=contract.value,
        highest_progress_pct=Decimal(highest_pct),
        earlier_amount=earlier_amount,
        limit=calculate_earned_amount(contract.value, [highest_pct]) - earlier_amount,
        mean_progress_pct=calculate_earned_amount(Decimal(100), package_pcts),
        mean_limit=calculate_earned_amount(contract.value, package_pcts) - earlier_amount,
    )


def calculate_bill_figures(draft: PaymentRecord, updates: Sequence[FieldUpdate]) -> BillFigures:
    approved_pcts = [
        update.progress_pct for update in updates if update.review_status == ReviewStatus.APPROVED
    ]
    return calculate_contract_figures(draft.contract, max(approved_pcts, default=0))


def get_bill_figures(bill: PaymentRecord, updates: Sequence[FieldUpdate]) -> BillFigures:
    """The figures that verification stored, or the current ones for a draft."""
    if bill.verified_figures is None:
        return calculate_bill_figures(bill, updates)
    return BillFigures(**{name: Decimal(value) for name, value in bill.verified_figures.items()})


def is_update_of_contract(update: FieldUpdate, contract_id: str) -> bool:
    return update.package is not None and update.package.contract_id == contract_id


def find_refusal(
    bill: PaymentRecord, updates: Sequence[FieldUpdate], figures: BillFigures
) -> Refusal | None:
    """The first rule that `bill` breaks. A reason can override only the last one."""
    if not updates:
        return Refusal(RefusalCode.BILL_HAS_NO_UPDATES, "A bill needs at least one linked update")
    if moved_ids := [
        update.id for update in updates if not is_update_of_contract(update, bill.contract_id)
    ]:
        detail = f"Updates {moved_ids} no longer belong to contract {bill.contract_id}"
        return Refusal(RefusalCode.UPDATE_OUTSIDE_CONTRACT, detail, moved_ids)
    if unapproved_ids := [
        update.id for update in updates if update.review_status != ReviewStatus.APPROVED
    ]:
        detail = f"Updates {unapproved_ids} are not approved"
        return Refusal(RefusalCode.UPDATE_NOT_APPROVED, detail, unapproved_ids)
    if bill.progress_pct > figures.highest_progress_pct:
        detail = (
            f"progressPct must be at most {figures.highest_progress_pct}, got {bill.progress_pct}"
        )
        return Refusal(RefusalCode.CLAIM_EXCEEDS_PROGRESS, detail)
    if bill.amount > figures.limit:
        detail = f"amount must be at most {figures.limit}, got {bill.amount}"
        return Refusal(RefusalCode.AMOUNT_EXCEEDS_LIMIT, detail)
    if bill.amount > figures.mean_limit:
        detail = f"reason is required for an amount above {figures.mean_limit}, got {bill.amount}"
        return Refusal(RefusalCode.AMOUNT_EXCEEDS_MEAN_LIMIT, detail)
    return None
