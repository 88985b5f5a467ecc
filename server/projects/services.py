from collections.abc import Iterable

from django.db import transaction

from accounts.models import User
from history.services import save_with_history
from notifications.services import publish_change
from projects.models import Package, Project


def calculate_mean_progress(packages: Iterable[Package]) -> float:
    """The mean to two decimal places, or 0 when `packages` is empty."""
    percentages = [package.progress_pct for package in packages]
    return round(sum(percentages) / len(percentages), 2) if percentages else 0


@transaction.atomic(savepoint=False)
def recalculate_project_progress(*, project_id: str, actor: User | None) -> None:
    """Call this in each transaction that adds or archives a package or changes its progress."""
    project = Project.objects.select_for_update(no_key=True).get(pk=project_id)
    progress_pct = calculate_mean_progress(project.packages.filter(is_archived=False))
    if progress_pct != project.progress_pct:
        project.progress_pct = progress_pct
        save_with_history(project, actor=actor, action="progress_changed")
    publish_change(project)
