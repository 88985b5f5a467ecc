from django.db import transaction

from accounts.callers import Caller
from history.services import build_history_entry
from reports.locks import lock_report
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


@transaction.atomic
def follow_report(*, caller: Caller, report_id: str, push_token: str | None = None) -> None:
    report = lock_report(report_id)
    Follow.objects.update_or_create(
        report=report, owner_key=caller.owner_key, defaults={"push_token": push_token or ""}
    )
    update_follower_count(report)


@transaction.atomic
def unfollow_report(*, caller: Caller, report_id: str) -> None:
    report = lock_report(report_id)
    report.follows.filter(owner_key=caller.owner_key).delete()
    update_follower_count(report)
