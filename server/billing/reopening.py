from django.db import transaction

from accounts.models import User
from billing.models import PaymentStatus
from fieldwork.models import FieldUpdate
from history.services import save_with_history
from notifications.services import publish_change
from projects.models import Contract


@transaction.atomic(savepoint=False)
def apply_update_reopening(*, update: FieldUpdate, actor: User, reason: str) -> None:
    """Return the verified bills that link `update` to draft, and flag the paid ones.

    Call this in the transaction that reopens `update`. Verification holds its contract's lock, so
    it either commits before the bills are read here, or starts after the update is pending.
    """
    if update.package is None:
        return
    # Every contract of the project, because a package can move from one contract to another.
    contracts = Contract.objects.filter(project_id=update.package.project_id).order_by("id")
    list(contracts.select_for_update(no_key=True))

    for bill in update.payments.exclude(status=PaymentStatus.DRAFT).order_by("id"):
        if bill.status == PaymentStatus.PAID:
            bill.is_flagged = True
            save_with_history(bill, actor=actor, action="flagged", reason=reason)
        else:
            bill.status = PaymentStatus.DRAFT
            bill.verified_at = bill.verified_by = bill.verified_figures = None
            bill.override_reason = ""
            save_with_history(bill, actor=actor, action="returned_to_draft", reason=reason)
        publish_change(bill)
