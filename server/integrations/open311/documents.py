"""The content of Open311's responses. `base_url` and `origin` are absolute."""

from collections.abc import Sequence
from typing import Any

from core.text import format_datetime
from integrations.open311.selectors import (
    find_agency_names,
    find_completion_photo_ids,
    find_latest_notes,
)
from integrations.open311.statuses import UPDATE_STATUSES
from photos.links import build_photo_path
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus, TimelineEvent
from reports.share_strings import SHARE_STRINGS

Document = dict[str, Any]

# The time of the last change to these routes or to the list of services.
CHANGESET = "2027-01-10T00:00:00+00:00"
SERVICE_NAMES = SHARE_STRINGS["en"].categories
BANGLA_SERVICE_NAMES = SHARE_STRINGS["bn"].categories


def build_media_url(photo_id: str | None, origin: str) -> str | None:
    return origin + build_photo_path(photo_id) if photo_id else None


def build_discovery(base_url: str) -> Document:
    endpoint = {
        "specification": "http://wiki.open311.org/GeoReport_v2",
        "url": base_url,
        "changeset": CHANGESET,
        "type": "production",
        "formats": ["text/xml", "application/json"],
    }
    return {
        "changeset": CHANGESET,
        "contact": "Contact the agency that is named in a request's agency_responsible.",
        "key_service": "An agency's manager adds API keys in the Nojor back office.",
        "endpoints": [endpoint],
    }


def build_service(category: str) -> Document:
    name, bangla_name = SERVICE_NAMES[category], BANGLA_SERVICE_NAMES[category]
    return {
        "service_code": category,
        "service_name": name,
        "description": f"{name} ({bangla_name})",
        "metadata": False,
        "type": "realtime",
        "keywords": f"{name.lower()},{bangla_name}",
        "group": "Public works",
    }


def build_requests(reports: Sequence[PublicReport], origin: str) -> list[Document]:
    notes = find_latest_notes(reports)
    agency_names = find_agency_names(reports)
    return [
        {
            "service_request_id": report.id,
            "status": "open" if report.status in OPEN_STATUSES else "closed",
            "status_notes": notes.get(report.id, ""),
            "service_name": SERVICE_NAMES[report.category],
            "service_code": report.category,
            "description": report.public_description,
            "agency_responsible": agency_names.get(report.agency_id),
            "requested_datetime": format_datetime(report.created_at),
            "updated_datetime": format_datetime(report.updated_at),
            "address": None,
            "lat": report.lat,
            "long": report.lng,
            "media_url": build_media_url(report.thumbnail_photo_id, origin),
        }
        for report in reports
    ]


def build_updates(events: Sequence[TimelineEvent], origin: str) -> list[Document]:
    fixed_events = [event for event in events if event.status == ReportStatus.FIXED]
    photo_ids = find_completion_photo_ids([event.report_id for event in fixed_events])
    media_urls = {
        event.id: build_media_url(photo_ids.get(event.report_id), origin) for event in fixed_events
    }
    return [
        {
            "update_id": str(event.id),
            "service_request_id": event.report_id,
            "status": UPDATE_STATUSES[event.status],
            "updated_datetime": format_datetime(event.at),
            "description": event.note,
            "media_url": media_urls.get(event.id),
        }
        for event in events
    ]
