"""The values that follow from approved updates. Call after an update gains or loses approval."""

from django.db.models import QuerySet

from accounts.models import User
from assets.models import Asset
from assets.services import record_condition
from fieldwork.models import FieldUpdate, ReviewStatus
from history.services import save_with_history
from notifications.services import publish_change
from projects.models import Package
from projects.services import recalculate_project_progress


def find_latest_approved_update(updates: QuerySet[FieldUpdate]) -> FieldUpdate | None:
    """The last one captured, which need not be the last one approved."""
    approved_updates = updates.filter(review_status=ReviewStatus.APPROVED)
    return approved_updates.order_by("-effective_at", "-synced_at").first()


def refresh_package_progress(update: FieldUpdate, *, actor: User) -> None:
    if update.package_id is None:
        return
    package = Package.objects.select_for_update(no_key=True).get(pk=update.package_id)
    latest_update = find_latest_approved_update(package.fieldupdates.all())
    progress_pct = latest_update.progress_pct if latest_update else 0
    if progress_pct == package.progress_pct:
        return
    package.progress_pct = progress_pct
    save_with_history(package, actor=actor, action="progress_changed")
    recalculate_project_progress(project_id=package.project_id, actor=actor)


def refresh_asset_condition(update: FieldUpdate, *, actor: User) -> None:
    """Apply the latest approved condition, unless it comes from an update newer than `update`."""
    if update.asset_id is None or not update.condition:
        return
    asset = Asset.objects.select_for_update(no_key=True).get(pk=update.asset_id)
    latest_update = find_latest_approved_update(
        asset.fieldupdates.filter(component=update.component_id).exclude(condition="")
    )
    if latest_update is None or latest_update.effective_at > update.effective_at:
        return
    record_condition(
        asset_id=asset.id,
        component_id=update.component_id,
        condition=latest_update.condition,
        checked_at=latest_update.effective_at,
        actor=actor,
    )
    publish_change(asset)
