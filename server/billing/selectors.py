from dataclasses import dataclass
from typing import Any

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from billing.models import PaymentRecord, PaymentStatus
from billing.verification import (
    ZERO,
    BillFigures,
    Refusal,
    calculate_contract_figures,
    find_refusal,
    get_bill_figures,
)
from core.filters import build_search_filter
from fieldwork.models import FieldUpdate
from fieldwork.selectors.submissions import select_updates
from projects.models import Contract, Project
from projects.selectors import select_packages


@dataclass(frozen=True)
class BillDetail:
    """A bill, whose attributes it exposes, with its evidence and its calculation."""

    bill: PaymentRecord
    updates: list[FieldUpdate]
    figures: BillFigures
    # Why verification would be refused now; None unless the bill is a draft.
    refusal: Refusal | None

    def __getattr__(self, name: str) -> Any:
        return getattr(self.bill, name)


def sum_bills(status: PaymentStatus) -> Coalesce:
    """A subquery runs only for the contracts of one page; a join would sum every bill."""
    bills = PaymentRecord.objects.filter(contract=OuterRef("pk"), status=status).values("contract")
    return Coalesce(Subquery(bills.annotate(total=Sum("amount")).values("total")), ZERO)


def select_billed_contracts(user: User) -> QuerySet[Contract]:
    """Unscoped contracts with their packages, `verified_amount` and `paid_amount`."""
    return (
        Contract.objects.select_related("project")
        .prefetch_related(Prefetch("packages", select_packages(user)))
        .annotate(
            verified_amount=sum_bills(PaymentStatus.VERIFIED),
            paid_amount=sum_bills(PaymentStatus.PAID),
        )
    )


def select_contracts(
    user: User, *, project_id: str = "", search_text: str = ""
) -> QuerySet[Contract]:
    contracts = scope_queryset(select_billed_contracts(user), user).filter(is_archived=False)
    if project_id:
        project = get_scoped_record(Project.objects.all(), user, project_id)
        contracts = contracts.filter(project=project)
    if search_text:
        contracts = contracts.filter(
            build_search_filter(search_text, "number", "contractor", "project__name")
        )
    return contracts.order_by("-signed_date", "number", "id")


def get_contract(contract_id: str, user: User) -> Contract:
    return get_scoped_record(select_billed_contracts(user), user, contract_id)


def get_draft_figures(contract_id: str, user: User, *, progress_pct: int) -> BillFigures:
    contract = get_scoped_record(Contract.objects.all(), user, contract_id)
    return calculate_contract_figures(contract, progress_pct)


def select_bills(
    user: User, *, project_id: str = "", contract_id: str = "", status: str = ""
) -> QuerySet[PaymentRecord]:
    bills = scope_queryset(PaymentRecord.objects.select_related("contract", "project"), user)
    if project_id:
        bills = bills.filter(project=get_scoped_record(Project.objects.all(), user, project_id))
    if contract_id:
        bills = bills.filter(contract=get_scoped_record(Contract.objects.all(), user, contract_id))
    if status:
        bills = bills.filter(status=status)
    return bills.order_by("-created_at", "-id")


def get_bill(bill_id: str, user: User) -> PaymentRecord:
    bills = PaymentRecord.objects.select_related("contract", "project", "verified_by")
    return get_scoped_record(bills, user, bill_id)


def get_bill_detail(bill_id: str, user: User) -> BillDetail:
    bill = get_bill(bill_id, user)
    updates = list(select_updates().select_related("reviewed_by").filter(payments=bill))
    figures = get_bill_figures(bill, updates)
    refusal = find_refusal(bill, updates, figures) if bill.status == PaymentStatus.DRAFT else None
    return BillDetail(bill, updates, figures, refusal)
