from typing import Any, TypeVar

from django.contrib import admin
from django.utils.html import format_html, format_html_join

from backoffice.base import ReadOnlyAdmin
from backoffice.display import (
    build_chip_column,
    format_time,
    render_chip,
    render_pairs,
    render_progress,
)
from fieldwork.models import (
    TASK_LIST_ORDER,
    FieldUpdate,
    ReviewFlag,
    SurveyField,
    SurveyFieldType,
    SurveyResponse,
    Task,
)
from photos.display import render_photo, render_thumbnail

SubmissionT = TypeVar("SubmissionT", FieldUpdate, SurveyResponse)

CONTEXT_FIELDS = ("submitter", "captured_at", "synced_at", "task", "project", "site", "asset")
REVIEW_FIELDS = ("review_status", "render_flags", "reviewed_by", "reviewed_at", "review_comment")

render_review_status = build_chip_column("review_status")


class TaskAdmin(ReadOnlyAdmin[Task]):
    description = "Work that supervisors assign in the app."
    menu_position = 1
    list_display = ("title", "assignee", "project", build_chip_column("status"), "due_date")
    list_select_related = ("assignee", "project")
    list_filter = ("status",)
    ordering = TASK_LIST_ORDER
    fields = (
        "status",
        "due_date",
        "assignee",
        "created_by",
        "project",
        "package",
        "site",
        "asset",
        "survey_template",
    )


class SubmissionAdmin(ReadOnlyAdmin[SubmissionT]):
    list_display_links = ("captured_at",)
    list_filter = ("review_status", "project")
    ordering = ("-effective_at",)

    @admin.display(description="photo")
    def render_thumbnail(self, submission: SubmissionT) -> str:
        return render_thumbnail(submission.photo_id, is_signed=True)

    @admin.display(description="flags")
    def render_flags(self, submission: SubmissionT) -> str:
        chips = [[render_chip(ReviewFlag(flag).label, "red")] for flag in submission.flags]
        return format_html_join(" ", "{}", chips)

    @admin.display(description="review")
    def render_review(self, submission: SubmissionT) -> str:
        return format_html("{} {}", render_review_status(submission), self.render_flags(submission))


class FieldUpdateAdmin(SubmissionAdmin[FieldUpdate]):
    description = "Stamped photos and progress from the field."
    menu_position = 2
    list_display = (
        "render_thumbnail",
        "captured_at",
        "submitter",
        "package",
        render_progress,
        "render_review",
    )
    list_select_related = ("submitter", "package")
    fieldsets = (
        (
            None,
            {"fields": ("render_photo", "format_position", "package", "format_progress", "note")},
        ),
        ("Source", {"fields": (*CONTEXT_FIELDS, "component", "condition")}),
        ("Review", {"fields": REVIEW_FIELDS}),
    )

    def get_record_title(self, record: FieldUpdate) -> str:
        return f"Update by {record.submitter}"

    @admin.display(description="photo")
    def render_photo(self, update: FieldUpdate) -> str:
        return format_html(
            '<figure class="stamped">{}<figcaption><b>{} · {}</b>{}</figcaption></figure>',
            render_photo(update.photo_id, is_signed=True),
            format_time(update.captured_at),
            update.submitter,
            f"{update.photo_lat:.5f}, {update.photo_lng:.5f}",
        )

    @admin.display(description="progress")
    def format_progress(self, update: FieldUpdate) -> str:
        return render_progress(update)

    @admin.display(description="position")
    def format_position(self, update: FieldUpdate) -> str:
        return f"{update.distance_m:.0f} m from its target, where the limit is {update.radius_m} m"


def render_answer(field: SurveyField, answer: Any) -> str:
    if answer is None:
        return "—"
    match field.type:
        case SurveyFieldType.PHOTO:
            return render_photo(answer, is_signed=True)
        case SurveyFieldType.GPS:
            return f"{answer['lat']:.5f}, {answer['lng']:.5f}"
        case SurveyFieldType.NUMBER:
            return str(answer).removesuffix(".0")
    return str(answer)


class SurveyResponseAdmin(SubmissionAdmin[SurveyResponse]):
    description = "Answers, shown against the version that was filled in."
    menu_position = 3
    list_display = ("captured_at", "template", "submitter", "render_review")
    list_select_related = ("submitter", "template")
    fieldsets = (
        (None, {"fields": ("template", "render_answers")}),
        ("Source", {"fields": CONTEXT_FIELDS}),
        ("Review", {"fields": REVIEW_FIELDS}),
    )

    def get_record_title(self, record: SurveyResponse) -> str:
        return f"Response by {record.submitter}"

    @admin.display(description="answers")
    def render_answers(self, response: SurveyResponse) -> str:
        return render_pairs(
            (field.label, render_answer(field, response.answers.get(field.key)))
            for field in response.template.survey_fields.all()
        )
