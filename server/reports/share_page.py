"""The public web page of a report, which is what a shared link opens."""

from datetime import datetime
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.utils.cache import patch_cache_control, patch_vary_headers
from django.views.decorators.http import require_safe

from accounts.callers import Caller
from core.errors import NotFoundError
from core.origin import get_origin
from core.text import convert_digits_to_bangla
from photos.links import build_photo_path
from reports.models import PublicReport
from reports.selectors import get_report_detail
from reports.share_strings import SHARE_STRINGS

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; base-uri 'none'"
)


def get_page_language(request: HttpRequest) -> str:
    """The `lang` parameter, or else the browser's first language."""
    preference = request.GET.get("lang") or request.headers.get("Accept-Language", "")
    return "bn" if preference.lower().startswith("bn") else "en"


def format_time(time: datetime, language: str) -> str:
    strings = SHARE_STRINGS[language]
    local_time = timezone.localtime(time)
    text = f"{local_time.day} {strings.months[local_time.month - 1]} {local_time:%Y, %H:%M}"
    return convert_digits_to_bangla(text) if language == "bn" else text


def list_timeline_steps(report: PublicReport, language: str) -> list[dict[str, str]]:
    strings = SHARE_STRINGS[language]
    steps: list[dict[str, str]] = []
    for event in report.timeline_events.all():
        is_transfer = bool(steps) and steps[-1]["status"] == event.status
        steps.append(
            {
                "status": event.status,
                "title": strings.transferred if is_transfer else strings.statuses[event.status],
                "time": format_time(event.at, language),
                "agency": event.agency.get_name(language) if event.agency else "",
                "note": event.note,
            }
        )
    return steps


def build_report_context(report: PublicReport, language: str) -> dict[str, Any]:
    strings = SHARE_STRINGS[language]
    completion_photo_id = report.public_completion_photo_id
    return {
        "report_id": report.id,
        "category": strings.categories[report.category],
        "status": report.status,
        "status_name": strings.statuses[report.status],
        "reported_time": format_time(report.created_at, language),
        "description": strings.hidden if report.is_hidden else report.description,
        "photo_paths": [build_photo_path(photo_id) for photo_id in report.public_photo_ids],
        "completion_photo_path": completion_photo_id and build_photo_path(completion_photo_id),
        "duplicate_of": report.duplicate_of_id,
        "lat": f"{report.lat:.5f}",
        "lng": f"{report.lng:.5f}",
        "steps": list_timeline_steps(report, language),
    }


@require_safe
def render_share_page(request: HttpRequest, id: str) -> HttpResponse:
    language = get_page_language(request)
    other_language = "en" if language == "bn" else "bn"
    context = {
        "origin": get_origin(request),
        "language": language,
        "strings": SHARE_STRINGS[language],
        "other_language": other_language,
        "other_language_name": SHARE_STRINGS[other_language].language_name,
    }
    try:
        report = get_report_detail(id, Caller())
    except NotFoundError:
        response = render(request, "reports/share_not_found.html", context, status=404)
    else:
        context |= build_report_context(report, language)
        response = render(request, "reports/share_report.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    # A cached page would keep showing a description after it is hidden.
    patch_cache_control(response, no_cache=True)
    patch_vary_headers(response, ["Accept-Language"])
    return response
