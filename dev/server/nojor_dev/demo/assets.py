"""Assets of every type, their components and reports. Every id is `demo-asset-<key>`."""

from django.utils import timezone

from assets.models import Asset, Component
from assets.services import record_condition, save_assets, save_components
from nojor_dev.demo.context import Demo
from projects.models import Site
from reports.services import ReportSubmission, submit_report
from triage.services import StatusChange, change_report_statuses

# Key, site, code, type, name, condition, and the offset from the site in latitude and longitude.
ASSETS = [
    ("tubewell", "school", "7K2M-9QXD-4T", "tubewell", "Ward 19 school tubewell", "fair", 9, 14),
    ("pump", "tank", "3HVR-8NCP-6W", "pump", "Lakeside booster pump", "good", -12, -14),
    ("latrine", "terminal", "5BGT-2YKE-9A", "latrine", "Bus terminal toilets", "poor", 8, 15),
    ("drain", "road-11", "8DZF-4MJS-1X", "drain", "Road 11 storm drain", "broken", -14, 12),
    ("light", "badda", "6QWN-7RTC-2H", "streetlight", "Middle Badda lamp 14", "good", 12, -12),
    ("tap", "market", "9XEK-5VBA-3M", "other", "Kitchen market tap stand", "good", -6, 18),
    ("bangla", "outfall", "DPHE/19/0042", "tubewell", "মোল্লা বাড়ি নলকূপ, ওয়ার্ড ১৯", "good", 4, -24),
    ("south", "south", "2CPY-6GHD-8K", "pump", "Motijheel drainage pump", "fair", 14, 10),
]
OFFSET_UNIT_DEGREES = 0.0001
# By asset key: name and condition.
COMPONENTS = {
    "tubewell": [("Handle", "broken"), ("Platform", "fair"), ("Spout", "good")],
    "pump": [("Control panel", "good"), ("Foot valve", "fair"), ("Motor", "good")],
    "latrine": [("Door", "broken"), ("Pan", "fair"), ("Water tap", "poor")],
    "drain": [("Cover slab", "broken"), ("Grating", "poor")],
    "light": [("Lamp", "good"), ("Pole", "good")],
    "bangla": [("হাতল", "good"), ("পাটাতন", "fair")],
    "south": [("Motor", "fair"), ("Sluice valve", "good")],
}
# Asset key, component, category, description, age in days, whether it is acknowledged.
REPORTS = [
    ("tubewell", "Handle", "water_supply", "Tubewell handle is broken", 4, True),
    ("latrine", "Door", "sanitation", "The toilet door is off its hinges", 2, False),
    ("drain", "Cover slab", "blocked_drain", "The drain cover has fallen in", 5, True),
    ("drain", "Grating", "blocked_drain", "Rubbish blocks the grating", 1, False),
]


def load_assets(demo: Demo) -> None:
    for key, site_key, qr_code, asset_type, name, condition, lat_offset, lng_offset in ASSETS:
        site = Site.objects.get(pk=f"demo-site-{site_key}")
        manager = demo.users[f"{site.agency_id}.manager"]
        asset = Asset(
            id=f"demo-asset-{key}",
            agency_id=site.agency_id,
            site=site,
            qr_code=qr_code,
            type=asset_type,
            name=name,
            condition=condition,
            lat=round(site.lat + lat_offset * OFFSET_UNIT_DEGREES, 6),
            lng=round(site.lng + lng_offset * OFFSET_UNIT_DEGREES, 6),
        )
        save_assets([asset], actor=manager)
        for component_name, component_condition in COMPONENTS.get(key, []):
            component = Component(asset=asset, name=component_name)
            save_components([component], actor=manager)
            record_condition(
                asset_id=asset.id,
                component_id=component.id,
                condition=component_condition,
                checked_at=timezone.now(),
                actor=manager,
            )


def load_reports(demo: Demo) -> None:
    for index, (key, name, category, description, age_days, is_acknowledged) in enumerate(REPORTS):
        component = Component.objects.get(asset_id=f"demo-asset-{key}", name=name)
        asset = component.asset
        caller = demo.create_device_caller()
        with demo.backdate(days=age_days):
            submission = ReportSubmission(
                id=f"demo-report-asset-{index}",
                category=category,
                description=description,
                photo_ids=[demo.upload_photo(caller, asset.type).id],
                lat=asset.lat,
                lng=asset.lng,
                asset_id=asset.id,
                component_id=component.id,
            )
            submit_report(caller=caller, submission=submission)
        if is_acknowledged:
            with demo.backdate(days=age_days, hours=-3):
                change_report_statuses(
                    [submission.id],
                    StatusChange(status="acknowledged"),
                    agency_id=asset.agency_id,
                    actor=demo.users[f"{asset.agency_id}.supervisor"],
                )


def load_records(demo: Demo) -> None:
    with demo.backdate(days=6):
        load_assets(demo)
    load_reports(demo)
