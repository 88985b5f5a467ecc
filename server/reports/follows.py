from django.db import transaction

from accounts.callers import Caller
from accounts.services import lock_user
from core.references import get_record
from history.services import build_history_entry
from reports.locks import lock_selected_reports
from reports.models import Follow, PublicReport


def update_follower_count(report: PublicReport) -> None:
    """Recount the follows of `report`, which the caller has locked."""
    previous_count = report.follower_count
    report.follower_count = report.follows.count()
    if report.follower_count == previous_count:
        return
    report.save(update_fields=["follower_count"])
    build_history_entry(
        report,
        actor=None,
        action="followed" if report.follower_count > previous_count else "unfollowed",
        before={"followerCount": previous_count},
        after={"followerCount": report.follower_count},
    ).save()


def lock_followed_report(report_id: str) -> PublicReport:
    """The report that holds the follows of `report_id`: its target, once it is a duplicate."""

    def select_ids() -> set[str]:
        report = get_record(PublicReport.objects.only("duplicate_of"), report_id)
        return {report.duplicate_of_id or report.id}

    (report,) = lock_selected_reports(select_ids)
    return report


@transaction.atomic
def follow_report(*, caller: Caller, report_id: str, push_token: str | None = None) -> None:
    if caller.user is not None:
        # A concurrent deletion of the account would otherwise miss this follow.
        lock_user(caller.user)
    report = lock_followed_report(report_id)
    Follow.objects.update_or_create(
        report=report, owner_key=caller.owner_key, defaults={"push_token": push_token or ""}
    )
    update_follower_count(report)


@transaction.atomic
def unfollow_report(*, caller: Caller, report_id: str) -> None:
    report = lock_followed_report(report_id)
    report.follows.filter(owner_key=caller.owner_key).delete()
    update_follower_count(report)
