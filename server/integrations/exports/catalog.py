"""The datasets and their columns. Assets, sites and projects use the import's column names."""

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, Model, OuterRef, Subquery, Value, When
from django.db.models.functions import Coalesce, NullIf

from accounts.models import User
from assets.models import Asset
from billing.models import PaymentRecord
from core.text import convert_to_camel_case
from fieldwork.models import FieldUpdate, Task
from history.models import HistoryEntry
from integrations.exports.dataset import Dataset
from photos.links import build_photo_path
from projects.models import Project, Site
from reports.models import PublicReport


def build_columns(*field_names: str) -> dict[str, str]:
    return {convert_to_camel_case(name): name for name in field_names}


def build_related_value(model: type[Model], foreign_key: str, field_name: str = "name") -> Subquery:
    """For a dataset with many relations: planning eight joins takes longer than reading a batch."""
    return Subquery(model._default_manager.filter(pk=OuterRef(foreign_key)).values(field_name))


def build_import_reference(relation: str) -> Coalesce:
    """How an import names a related record: by its external reference, or else by its name."""
    return Coalesce(NullIf(f"{relation}__external_ref", Value("")), f"{relation}__name")


def build_unhidden_value(field_name: str) -> Case:
    """A report's `field_name`, or NULL when the report is hidden."""
    return Case(When(is_hidden=False, then=F(field_name)))


PROJECT_COLUMNS = {
    "projectId": "project_id",
    "project": "project__name",
    "projectExternalRef": "project__external_ref",
}
SUBMISSION_COLUMNS = {
    **build_columns("id", "captured_at", "synced_at"),
    "submitter": build_related_value(User, "submitter"),
    **PROJECT_COLUMNS,
    "site": build_related_value(Site, "site"),
    "assetCode": build_related_value(Asset, "asset", "qr_code"),
    "task": build_related_value(Task, "task", "title"),
    **build_columns("accuracy_m", "distance_m", "radius_m", "flags", "review_status"),
    "reviewer": build_related_value(User, "reviewed_by"),
    **build_columns("reviewed_at", "review_comment", "supersedes_id"),
}


def build_report_dataset(origin: str) -> Dataset:
    def build_photo_urls(photo_ids: list[str] | None) -> list[str]:
        return [origin + build_photo_path(photo_id) for photo_id in photo_ids or []]

    return Dataset(
        name="reports",
        title="Citizen reports",
        description="Category, status, location and photo links. Never who reported.",
        records=PublicReport.objects.all(),
        time_field="created_at",
        columns={
            **build_columns("id", "created_at", "category", "status"),
            "description": build_unhidden_value("description"),
            **build_columns("lat", "lng"),
            "photoUrls": build_unhidden_value("photo_ids"),
            "assetCode": "asset__qr_code",
            "component": "component__name",
            "duplicateOf": "duplicate_of_id",
            **build_columns(
                "previous_report_id", "follower_count", "is_hidden", "updated_at", "closed_at"
            ),
        },
        converters={"photoUrls": build_photo_urls},
    )


UPDATES = Dataset(
    name="updates",
    title="Field updates",
    description="Progress, where and when it was captured, and the review decision.",
    records=FieldUpdate.objects.all(),
    time_field="effective_at",
    columns={
        **SUBMISSION_COLUMNS,
        "package": "package__name",
        **build_columns("progress_pct", "note"),
        "component": "component__name",
        **build_columns("condition", "photo_id"),
        "lat": "photo_lat",
        "lng": "photo_lng",
    },
)
BILLS = Dataset(
    name="bills",
    title="Bills",
    description="Amounts, verification, payment and the linked updates.",
    records=PaymentRecord.objects.all(),
    time_field="created_at",
    columns={
        **build_columns("id", "created_at", "bill_no"),
        **PROJECT_COLUMNS,
        "contract": "contract__number",
        "contractor": "contract__contractor",
        **build_columns("amount", "progress_pct", "status", "verified_at"),
        "verifier": "verified_by__name",
        **build_columns("override_reason", "paid_date", "payment_reference", "is_flagged"),
        "updateIds": ArraySubquery(
            FieldUpdate.objects.filter(payments=OuterRef("pk")).order_by("pk").values("pk")
        ),
    },
)
HISTORY = Dataset(
    name="history",
    title="History",
    description="Every change, with who made it and the values before and after.",
    records=HistoryEntry.objects.all(),
    time_field="at",
    columns={
        **build_columns("id", "at", "entity_type", "entity_id", "project_id", "action", "actor_id"),
        "actor": Subquery(
            User.objects.filter(pk=OuterRef("actor_id"), agency=OuterRef("agency_id")).values(
                "name"
            )
        ),
        **build_columns("reason", "before", "after"),
    },
)
ASSETS = Dataset(
    name="assets",
    title="Assets",
    description="The whole register. You can edit the CSV file and import it again.",
    records=Asset.objects.all(),
    columns={
        **build_columns("id", "external_ref"),
        "code": "qr_code",
        **build_columns("name", "type", "lat", "lng", "condition"),
        "site": build_import_reference("site"),
        **build_columns("checked_at", "is_archived"),
    },
)
SITES = Dataset(
    name="sites",
    title="Sites",
    description="Every site, with its project, location and radius.",
    records=Site.objects.all(),
    columns={
        **build_columns("id", "external_ref", "name"),
        "project": build_import_reference("project"),
        **build_columns("lat", "lng", "radius_m", "is_archived"),
    },
)
PROJECTS = Dataset(
    name="projects",
    title="Projects",
    description="Every project, with its programme, status and progress.",
    records=Project.objects.all(),
    columns={
        **build_columns("id", "external_ref", "name"),
        "programme": "programme__name",
        **build_columns("status", "progress_pct", "is_archived"),
    },
)


def list_record_datasets(origin: str) -> list[Dataset]:
    return [build_report_dataset(origin), UPDATES, BILLS, HISTORY, ASSETS, SITES, PROJECTS]
