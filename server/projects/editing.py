"""Back office edits of projects and their parts. An edit must not falsify evidence or bills."""

from decimal import Decimal

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Sum

from accounts.models import User
from history.services import build_history_entry, save_with_history
from notifications.services import publish_change
from projects.models import Contract, Package, Site, Tender
from projects.services import recalculate_project_progress

ProjectPart = Contract | Package | Site | Tender

# The reverse relations whose rows store the same project as the record that they refer to.
PROJECT_BOUND_RELATIONS: dict[type[ProjectPart], tuple[str, ...]] = {
    Contract: ("packages", "tenders", "payments"),
    Package: ("tasks", "fieldupdates"),
    Site: ("tasks", "fieldupdates", "surveyresponses"),
    Tender: (),
}


def validate_project_change(record: ProjectPart, *, previous_project_id: str | None) -> None:
    if previous_project_id in (None, record.project_id):
        return
    for relation_name in PROJECT_BOUND_RELATIONS[type(record)]:
        referring_records = getattr(record, relation_name)
        if referring_records.exists():
            kind = record._meta.verbose_name
            referring_kind = referring_records.model._meta.verbose_name_plural
            message = (
                f"This {kind} has {referring_kind}, so it cannot move to another project. "
                f"Archive it, and add a new {kind} there."
            )
            raise ValidationError({"project": message})


def validate_contract_project(record: Package | Tender) -> None:
    if record.contract and record.contract.project_id != record.project_id:
        raise ValidationError({"contract": "This contract belongs to another project."})


def validate_package_contract(package: Package, *, previous_contract_id: str | None) -> None:
    if previous_contract_id in (None, package.contract_id):
        return
    if package.fieldupdates.filter(payments__isnull=False).exists():
        message = (
            "Bills of the present contract link this package's updates, so its contract cannot "
            "change. Add a new package for the remaining work."
        )
        raise ValidationError({"contract": message})


def validate_contract_value(contract: Contract, *, previous_value: Decimal, reason: str) -> None:
    """A verified bill keeps the value that it was checked against, so a variation is allowed."""
    if contract.value == previous_value:
        return
    billed_amount = contract.payments.exclude(status="draft").aggregate(sum=Sum("amount"))["sum"]
    if billed_amount is None:
        return
    if contract.value < billed_amount:
        message = f"The value cannot be less than the verified and paid bills: ৳{billed_amount}."
        raise ValidationError({"value": message})
    if not reason:
        message = "Bills were verified against the present value. Give the reason for changing it."
        raise ValidationError({"reason": message})


@transaction.atomic
def save_package(package: Package, *, previous_project_id: str | None, actor: User) -> None:
    # Snapshots leave the project out, so a move needs an explicit action to be recorded.
    is_moved = previous_project_id not in (None, package.project_id)
    save_with_history(package, actor=actor, action="updated" if is_moved else "")
    for project_id in sorted({package.project_id, previous_project_id or package.project_id}):
        recalculate_project_progress(project_id=project_id, actor=actor)


@transaction.atomic
def set_contractor_users(contract: Contract, users: list[User], *, actor: User) -> None:
    previous_ids = sorted(contract.contractor_users.values_list("id", flat=True))
    user_ids = sorted(user.id for user in users)
    if user_ids == previous_ids:
        return
    contract.contractor_users.set(users)
    build_history_entry(
        contract,
        actor=actor,
        action="access_changed",
        before={"contractorUserIds": previous_ids},
        after={"contractorUserIds": user_ids},
    ).save()
    publish_change(contract)
