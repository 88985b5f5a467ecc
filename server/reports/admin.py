from django.contrib import admin
from django.utils.html import format_html_join
from django.utils.text import Truncator

from backoffice.base import ReadOnlyAdmin
from backoffice.display import build_chip_column, format_time, render_pairs
from photos.display import render_photo, render_thumbnail
from reports.models import PublicReport

HIDDEN_TEXT = "Hidden by a supervisor"
EXCERPT_LENGTH = 80

render_status = build_chip_column("status")


@admin.register(PublicReport)
class ReportAdmin(ReadOnlyAdmin[PublicReport]):
    """Lists its fields one by one, so that `reporter` and `device_hash` are never shown."""

    description = "Citizens' reports in the agency's area. Supervisors act on them in the app."
    list_display = ("render_thumbnail", "category", "format_excerpt", render_status, "created_at")
    list_display_links = ("category",)
    list_filter = ("status", "category")
    ordering = ("-created_at",)
    fields = (
        "render_photos",
        "format_description",
        "status",
        "format_position",
        "asset",
        "component",
        "follower_count",
        "render_timeline",
    )

    def get_record_title(self, record: PublicReport) -> str:
        return f"{record.get_category_display()} report"

    @admin.display(description="photo")
    def render_thumbnail(self, report: PublicReport) -> str:
        return render_thumbnail(report.thumbnail_photo_id, is_signed=False)

    @admin.display(description="photos")
    def render_photos(self, report: PublicReport) -> str:
        photos = [[render_photo(photo_id, is_signed=False)] for photo_id in report.public_photo_ids]
        return format_html_join("", "{}", photos) or HIDDEN_TEXT

    @admin.display(description="description")
    def format_description(self, report: PublicReport) -> str:
        return report.public_description or HIDDEN_TEXT

    @admin.display(description="description")
    def format_excerpt(self, report: PublicReport) -> str:
        return Truncator(self.format_description(report)).chars(EXCERPT_LENGTH)

    @admin.display(description="position")
    def format_position(self, report: PublicReport) -> str:
        return f"{report.lat:.5f}, {report.lng:.5f}"

    @admin.display(description="timeline")
    def render_timeline(self, report: PublicReport) -> str:
        return render_pairs(
            (format_time(event.at), f"{event.get_status_display()}. {event.note}")
            for event in report.timeline_events.order_by("id")
        )
