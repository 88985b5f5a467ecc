"""A survey's form edits copies: saving publishes a version and leaves the stored rows alone."""

from dataclasses import fields as get_dataclass_fields
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.contrib.admin.utils import quote
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from backoffice.access import get_user
from backoffice.base import ScopedAdmin, ScopedInline
from backoffice.display import render_chip
from backoffice.fields import IntegerField, LinesField
from core.errors import InvalidInputError
from fieldwork.models import SurveyField, SurveyTemplate
from fieldwork.selectors.survey_templates import is_replaced
from fieldwork.services.survey_templates import (
    MAX_FIELD_COUNT,
    FieldRow,
    publish_survey_template,
    validate_field_rows,
)
from history.services import save_with_history

ROW_FIELD_NAMES = [field.name for field in get_dataclass_fields(FieldRow)]


class QuestionForm(forms.ModelForm[SurveyField]):
    options = LinesField(required=False, help_text="For a choice: one option on each line.")
    options_bn = LinesField(label="Options in Bangla", required=False)
    order = IntegerField(required=False, help_text="Empty puts the question last.")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.pk:
            self.initial["order"] = self.instance.position + 1


class QuestionFormSet(forms.BaseInlineFormSet[Any, Any, Any]):
    def build_rows(self) -> list[FieldRow]:
        values = [form.cleaned_data for form in self.forms if form.cleaned_data]
        kept_values = [value for value in values if not value["DELETE"]]
        kept_values.sort(key=lambda value: (value["order"] is None, value["order"]))
        return [FieldRow(**{name: row[name] for name in ROW_FIELD_NAMES}) for row in kept_values]

    def clean(self) -> None:
        if any(self.errors):
            return
        try:
            validate_field_rows(self.build_rows())
        except InvalidInputError as error:
            raise ValidationError(error.detail) from error


class QuestionInline(ScopedInline):
    model = SurveyField
    form = QuestionForm
    formset = QuestionFormSet
    template = "admin/edit_inline/stacked.html"
    verbose_name = "question"
    max_num = MAX_FIELD_COUNT
    prepopulated_fields = {"key": ("label",)}
    fields = (
        ("label", "label_bn"),
        ("key", "type"),
        ("options", "options_bn"),
        ("min_value", "max_value"),
        ("order", "required"),
    )

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_change_permission(request)

    def get_extra(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> int:
        return 0 if obj else 1


class SurveyTemplateAdmin(ScopedAdmin[SurveyTemplate]):
    description = "Forms for field staff. Each edit publishes a new version."
    inlines = (QuestionInline,)
    list_display = ("title", "title_bn", "version", "render_origin")
    search_fields = ("title", "title_bn")
    ordering = ("title", "-version")

    def scope_records(
        self, request: HttpRequest, records: QuerySet[SurveyTemplate]
    ) -> QuerySet[SurveyTemplate]:
        return super().scope_records(request, records) | records.filter(agency=None)

    def has_change_permission(
        self, request: HttpRequest, obj: SurveyTemplate | None = None
    ) -> bool:
        return super().has_change_permission(request) and not (obj and is_replaced(obj))

    def get_fields(self, request: HttpRequest, obj: SurveyTemplate | None = None) -> Any:
        is_own = obj is not None and obj.agency_id is not None
        return ("title", "title_bn", "is_archived") if is_own else ("title", "title_bn")

    def get_record_title(self, record: SurveyTemplate) -> str:
        if record.agency_id is None:
            return f"{record.title} (ready-made: saving creates your own copy)"
        return f"{record.title}, version {record.version}"

    @admin.display(description="origin")
    def render_origin(self, template: SurveyTemplate) -> str:
        return (
            render_chip("Own", "green") if template.agency_id else render_chip("Ready-made", "grey")
        )

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        """`save_related` publishes the title together with the questions."""

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        actor = get_user(request)
        (questions,) = formsets
        draft = template = form.instance
        is_edited = questions.has_changed() or set(form.changed_data) - {"is_archived"}
        if is_edited or draft.agency_id is None:
            template = publish_survey_template(
                actor=actor,
                agency_id=str(actor.agency_id),
                title=draft.title,
                title_bn=draft.title_bn,
                rows=questions.build_rows(),
                previous=draft if change else None,
            )
        template.is_archived = draft.is_archived
        save_with_history(template, actor=actor)
        # The admin's success message and redirect name `form.instance`.
        draft.pk = template.pk

    def response_change(self, request: HttpRequest, obj: SurveyTemplate) -> HttpResponse:
        if "_continue" not in request.POST:
            return super().response_change(request, obj)
        # Django would return to the request's URL, which names the replaced version.
        self.message_user(request, f"The survey “{obj}” was saved.", messages.SUCCESS)
        return redirect("admin:fieldwork_surveytemplate_change", quote(obj.pk))
