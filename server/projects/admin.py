from typing import Any, ClassVar, TypeVar

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.urls import reverse

from accounts.models import User
from accounts.scoping import scope_queryset
from backoffice.access import get_user
from backoffice.base import ScopedAdmin
from backoffice.display import build_chip_column, format_taka, render_progress
from backoffice.fields import TextField
from backoffice.forms import RecordForm
from notifications.services import publish_change
from projects import editing
from projects.models import Contract, Package, Programme, Project, Site, Tender

PartT = TypeVar("PartT", Contract, Package, Site, Tender)


@admin.register(Programme)
class ProgrammeAdmin(ScopedAdmin[Programme]):
    description = "Groups of projects with one purpose or source of funds."
    fields = ("name", "start_date", "is_archived")
    list_display = ("name", "start_date")
    search_fields = ("name",)
    ordering = ("name",)


def describe_related_list(model: Any, project: Project) -> dict[str, Any]:
    """Links to `project`'s records of `model`, and to a new one with the project filled in."""
    url_prefix = f"admin:projects_{model._meta.model_name}"
    return {
        "name": model._meta.verbose_name_plural,
        "count": model.objects.filter(project=project, is_archived=False).count(),
        "list_url": reverse(f"{url_prefix}_changelist", query={"project__id__exact": project.pk}),
        "add_url": reverse(f"{url_prefix}_add", query={"project": project.pk}),
    }


@admin.register(Project)
class ProjectAdmin(ScopedAdmin[Project]):
    description = "Progress is the mean of a project's packages."
    menu_position = 1
    import_kind = "projects"
    fields = ("name", "programme", "status", "external_ref", "is_archived")
    autocomplete_fields = ("programme",)
    list_display = (
        "name",
        "programme",
        build_chip_column("status"),
        render_progress,
        "external_ref",
    )
    list_select_related = ("programme",)
    list_filter = ("status", "programme")
    search_fields = ("name", "external_ref")
    ordering = ("name",)
    change_form_template = "projects/project_form.html"

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if project := context["original"]:
            context["related_lists"] = [
                describe_related_list(model, project) for model in (Contract, Package, Site, Tender)
            ]
        return super().render_change_form(request, context, *args, **kwargs)

    def save_model(self, request: HttpRequest, obj: Project, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_change(obj)


class ProjectPartForm(RecordForm):
    def get_previous_id(self, field_name: str) -> str | None:
        return None if self.is_new else self.initial[field_name]

    def validate_record(self) -> None:
        previous_id = self.get_previous_id("project")
        editing.validate_project_change(self.instance, previous_project_id=previous_id)


class ProjectPartAdmin(ScopedAdmin[PartT]):
    form = ProjectPartForm
    autocomplete_fields: ClassVar[tuple[str, ...]] = ("project",)
    list_select_related: ClassVar[tuple[str, ...]] = ("project",)
    list_filter: ClassVar[tuple[str, ...]] = ("project",)

    def save_model(self, request: HttpRequest, obj: PartT, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_change(obj.project)


class ContractForm(ProjectPartForm):
    reason = TextField(
        label="Reason for a new value",
        required=False,
        max_length=500,
        help_text="Needed once a bill has been verified. It is kept in the history.",
    )

    def validate_record(self) -> None:
        super().validate_record()
        if not self.is_new:
            editing.validate_contract_value(
                self.instance,
                previous_value=self.initial["value"],
                reason=self.cleaned_data["reason"],
            )


@admin.register(Contract)
class ContractAdmin(ProjectPartAdmin[Contract]):
    description = "Values, contractors and the users who may see each contract."
    menu_position = 2
    form = ContractForm
    list_display = ("number", "contractor", "project", "format_value", "signed_date")
    search_fields = ("number", "contractor")
    ordering = ("number",)

    def get_fields(self, request: HttpRequest, obj: Contract | None = None) -> Any:
        if self.has_change_permission(request):
            value_fields = ["value", "reason"] if obj else ["value"]
        else:
            value_fields = ["format_value"]
        first_fields = ["number", "project", "contractor", *value_fields]
        return [*first_fields, "signed_date", "contractor_users", "is_archived"]

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        if db_field.name != "contractor_users":
            return super().formfield_for_dbfield(db_field, request, **kwargs)
        contractors = User.objects.filter(is_contractor=True).order_by("name")
        return forms.ModelMultipleChoiceField(
            scope_queryset(contractors, get_user(request)),
            required=False,
            widget=forms.CheckboxSelectMultiple,
            help_text="Users with the contractor role who may see this contract's work and bills.",
        )

    @admin.display(description="value", ordering="value")
    def format_value(self, contract: Contract) -> str:
        return format_taka(contract.value)

    def save_model(self, request: HttpRequest, obj: Contract, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_change(obj)

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        users = list(form.cleaned_data["contractor_users"])
        editing.set_contractor_users(form.instance, users, actor=get_user(request))


class PackageForm(ProjectPartForm):
    def validate_record(self) -> None:
        super().validate_record()
        editing.validate_contract_project(self.instance)
        previous_id = self.get_previous_id("contract")
        editing.validate_package_contract(self.instance, previous_contract_id=previous_id)


@admin.register(Package)
class PackageAdmin(ProjectPartAdmin[Package]):
    description = "The units of work whose progress field staff report."
    menu_position = 3
    form = PackageForm
    fields = ("name", "project", "contract", "is_archived")
    autocomplete_fields = ("project", "contract")
    list_display = ("name", "project", "contract", render_progress)
    list_select_related = ("project", "contract")
    search_fields = ("name", "project__name")
    ordering = ("name",)

    def save_model(self, request: HttpRequest, obj: Package, form: Any, change: bool) -> None:
        previous_id = form.get_previous_id("project")
        editing.save_package(obj, previous_project_id=previous_id, actor=get_user(request))


@admin.register(Site)
class SiteAdmin(ProjectPartAdmin[Site]):
    description = "Places of work. An update from beyond the radius is flagged."
    menu_position = 4
    import_kind = "sites"
    fields = ("name", "project", "lat", "lng", "radius_m", "external_ref", "is_archived")
    list_display = ("name", "project", "lat", "lng", "radius_m", "external_ref")
    search_fields = ("name", "external_ref")
    ordering = ("name",)


class TenderForm(ProjectPartForm):
    def validate_record(self) -> None:
        editing.validate_contract_project(self.instance)


@admin.register(Tender)
class TenderAdmin(ProjectPartAdmin[Tender]):
    description = "Dates, status and the awarded contract."
    menu_position = 5
    form = TenderForm
    fields = (
        "reference",
        "project",
        "open_date",
        "close_date",
        "status",
        "contract",
        "is_archived",
    )
    autocomplete_fields = ("project", "contract")
    list_display = ("reference", "project", build_chip_column("status"), "open_date", "close_date")
    list_filter = ("status", "project")
    search_fields = ("reference",)
    ordering = ("-open_date",)
