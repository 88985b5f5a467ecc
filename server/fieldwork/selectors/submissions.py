from collections.abc import Sequence
from typing import TypeVar

from django.db.models import Q, QuerySet

from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from fieldwork.models import FieldUpdate, ReviewStatus, SurveyResponse
from projects.models import Package

SubmissionT = TypeVar("SubmissionT", FieldUpdate, SurveyResponse)

SUMMARY_RELATIONS = ("submitter", "task", "project", "site", "asset")


def select_updates() -> QuerySet[FieldUpdate]:
    """Newest first, with the rows that `FieldUpdateSummarySerializer` reads."""
    updates = FieldUpdate.objects.select_related(*SUMMARY_RELATIONS, "package", "component")
    return updates.defer("site__point", "asset__point").order_by("-effective_at")


def select_survey_responses() -> QuerySet[SurveyResponse]:
    """Newest first, with the rows that `SurveyResponseSummarySerializer` reads."""
    responses = SurveyResponse.objects.select_related(*SUMMARY_RELATIONS, "template")
    return responses.defer("site__point", "asset__point").order_by("-effective_at")


def filter_submissions(
    submissions: QuerySet[SubmissionT],
    user: User,
    *,
    review_statuses: Sequence[str] = (),
    contract_id: str = "",
    **column_filters: str,
) -> QuerySet[SubmissionT]:
    submissions = scope_queryset(submissions, user).filter(**column_filters)
    if contract_id:
        # With literal ids, and not a join, the planner knows which packages have many updates.
        package_ids = Package.objects.filter(contract=contract_id).values_list("id", flat=True)
        submissions = submissions.filter(Q(package__in=list(package_ids)))
    return submissions.filter(review_status__in=review_statuses) if review_statuses else submissions


def select_earlier_approved_updates(update: FieldUpdate) -> QuerySet[FieldUpdate]:
    """Approved updates of the same package, else asset, task or site, that precede `update`."""
    subject_ids = {
        "package": update.package_id,
        "asset": update.asset_id,
        "task": update.task_id,
        "site": update.site_id,
    }
    for relation, subject_id in subject_ids.items():
        if subject_id is not None:
            return select_updates().filter(
                review_status=ReviewStatus.APPROVED,
                effective_at__lt=min(update.captured_at, update.synced_at),
                **{relation: subject_id},
            )
    return FieldUpdate.objects.none()


def get_submission(submissions: QuerySet[SubmissionT], user: User, id: str) -> SubmissionT:
    """A submitter can always read their own, even after a contract or a task was taken away."""
    submissions = submissions.select_related("reviewed_by", "task__report")
    own_submission = submissions.filter(pk=id, submitter=user, agency=user.agency_id).first()
    return own_submission or get_scoped_record(submissions, user, id)


def find_resubmission_id(submission: FieldUpdate | SurveyResponse) -> str | None:
    """The id of the last received submission that supersedes `submission`."""
    resubmissions = type(submission).objects.filter(supersedes=submission.id)
    return resubmissions.order_by("-synced_at").values_list("id", flat=True).first()
