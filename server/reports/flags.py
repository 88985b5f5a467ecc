"""Anyone's request that an agency look at a report's photos and description."""

from django.db import transaction
from django.utils.crypto import salted_hmac

from accounts.callers import Caller
from history.services import save_with_history
from notifications.services import publish_change
from reports.locks import lock_report
from reports.models import PublicReport


@transaction.atomic
def flag_report(*, caller: Caller, report_id: str, reason: str) -> None:
    """A caller counts once for each report, so a dismissed flag cannot be raised again."""
    report = lock_report(report_id)
    sender_hash = salted_hmac("flags", f"{report.id}:{caller.owner_key}", algorithm="sha256")
    _, is_created = report.flags.get_or_create(
        sender_hash=sender_hash.hexdigest(), defaults={"reason": reason}
    )
    if is_created:
        report.flag_count += 1
        save_with_history(report, actor=None, action="flagged")
        publish_change(report)


def resolve_flags(report: PublicReport) -> None:
    """The caller has locked `report`, and saves it."""
    report.flags.update(is_resolved=True)
    report.flag_count = 0
