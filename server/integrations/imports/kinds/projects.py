from collections.abc import Sequence
from typing import TypeVar

from accounts.scoping import scope_queryset
from backoffice.fields import IntegerField, TextField
from history.services import save_all_with_history
from integrations.imports.columns import (
    LAT_COLUMN,
    LNG_COLUMN,
    NAME_COLUMN,
    Column,
    build_choice_column,
    build_external_ref_column,
)
from integrations.imports.importer import (
    Importer,
    ReferenceIndex,
    Values,
    collect_values,
    copy_values,
    read_values,
)
from projects.editing import validate_project_change
from projects.models import DEFAULT_RADIUS_M, Programme, Project, ProjectStatus, Site

RecordT = TypeVar("RecordT", Project, Site)

# The largest value that the column stores.
MAX_RADIUS_M = 2**31 - 1
PROJECT_ATTRIBUTES = {
    "externalRef": "external_ref",
    "name": "name",
    "programme": "programme",
    "status": "status",
}
SITE_ATTRIBUTES = {
    "externalRef": "external_ref",
    "name": "name",
    "project": "project",
    "lat": "lat",
    "lng": "lng",
    "radiusM": "radius_m",
}


class ExternalRefImporter(Importer[RecordT]):
    """Matches a row to the record with its `externalRef`."""

    parent_field: str

    def load_records(self, rows: Sequence[Values]) -> None:
        records = self.model.objects.filter(external_ref__in=collect_values(rows, "externalRef"))
        self.records_by_ref: dict[str, RecordT] = {
            record.external_ref: record
            for record in self.lock_records(records.select_related(self.parent_field))
        }

    def get_keys(self, values: Values) -> dict[str, str]:
        return {"externalRef": values["externalRef"]}

    def find_record(self, values: Values) -> RecordT | None:
        return self.records_by_ref.get(values["externalRef"])


class ProjectImporter(ExternalRefImporter[Project]):
    kind = "projects"
    model = Project
    parent_field = "programme"
    columns = (
        build_external_ref_column(required=True),
        NAME_COLUMN,
        Column("programme", TextField(), "The name of an existing programme.", ["program"]),
        build_choice_column("status", ProjectStatus, default=ProjectStatus.PLANNED),
    )

    def load_records(self, rows: Sequence[Values]) -> None:
        super().load_records(rows)
        programmes = scope_queryset(Programme.objects.all(), self.actor)
        self.programmes = ReferenceIndex[Programme]("programme", programmes)

    def apply_values(self, record: Project, values: Values) -> None:
        programme = self.programmes.get_record(values["programme"], current_id=record.programme_id)
        copy_values(record, {**values, "programme": programme}, PROJECT_ATTRIBUTES)

    def describe_record(self, record: Project) -> Values:
        return read_values(record, PROJECT_ATTRIBUTES)

    def save_records(self, records: Sequence[Project]) -> None:
        save_all_with_history(Project, records, actor=self.actor)


class SiteImporter(ExternalRefImporter[Site]):
    kind = "sites"
    model = Site
    parent_field = "project"
    columns = (
        build_external_ref_column(required=True),
        NAME_COLUMN,
        Column("project", TextField(), "The externalRef or name of an existing project."),
        LAT_COLUMN,
        LNG_COLUMN,
        Column(
            "radiusM",
            IntegerField(required=False, min_value=1, max_value=MAX_RADIUS_M),
            f"In metres. A new site defaults to {DEFAULT_RADIUS_M}.",
            aliases=["radius"],
        ),
    )

    def load_records(self, rows: Sequence[Values]) -> None:
        super().load_records(rows)
        projects = scope_queryset(Project.objects.all(), self.actor)
        self.projects = ReferenceIndex[Project]("project", projects)

    def apply_values(self, record: Site, values: Values) -> None:
        previous_id = None if record._state.adding else record.project_id
        project = self.projects.get_record(values["project"], current_id=previous_id)
        copy_values(record, {**values, "project": project}, SITE_ATTRIBUTES)
        validate_project_change(record, previous_project_id=previous_id)

    def describe_record(self, record: Site) -> Values:
        return read_values(record, SITE_ATTRIBUTES)

    def save_records(self, records: Sequence[Site]) -> None:
        save_all_with_history(Site, records, actor=self.actor, extra_fields=["project_id"])
