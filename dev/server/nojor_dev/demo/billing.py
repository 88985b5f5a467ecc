"""Six months of approved progress, and bills in every state. Ids are `demo-bill-<key>`."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from accounts.callers import Caller
from billing.services import BillRequest, create_bill, pay_bill, verify_bill
from fieldwork.models import FieldUpdate
from fieldwork.services.updates import UpdateRequest, submit_update
from nojor_dev.demo.context import Demo
from projects.models import Contract, Site
from review.services import approve_submission, reopen_submission

# By package: the site, the picture's subject and the submitter.
WORKS = {
    "boreholes": ("school", "borehole", "north.contractor"),
    "tank": ("tank", "tank", "north.field2"),
    "pipes": ("market", "water_supply", "north.field2"),
    "main-drain": ("road-11", "drain", "north.field2"),
    "covers": ("outfall", "footpath", "north.field2"),
    "road": ("link-road", "road", "north.field2"),
    "south": ("south", "drain", "south.field"),
}
# Days ago, package, progress, note. Oldest first.
UPDATES = [
    (160, "boreholes", 15, "Test boring reached the aquifer at 95 m."),
    (150, "road", 45, "Old surface milled and base compacted."),
    (132, "tank", 20, "Foundation cast and cured."),
    (118, "main-drain", 25, "First 300 m excavated and lined."),
    (104, "boreholes", 30, "First borehole cased and developed."),
    (96, "road", 100, "Wearing course and markings finished."),
    (75, "tank", 45, "Columns and bracing complete."),
    (60, "south", 35, "Brick lining done up to the circle."),
    (48, "main-drain", 60, "Lined as far as the Road 11 crossing."),
    (37, "pipes", 20, "Main laid along the market road."),
    (30, "covers", 10, "First precast covers placed."),
    (20, "boreholes", 40, "Second borehole drilled to 60 m."),
    (4, "tank", 70, "Tank slab and walls cast."),
]
# Days ago, contract, bill number, amount, the package and progress of its update, final status.
BILLS = [
    (155, "boreholes", "1", "700000", "boreholes", 15, "paid"),
    (145, "road", "1", "1400000", "road", 45, "paid"),
    (100, "boreholes", "2", "800000", "boreholes", 30, "paid"),
    (90, "road", "2", "1800000", "road", 100, "paid"),
    (70, "supply", "1", "1500000", "tank", 45, "paid"),
    (55, "south", "1", "850000", "south", 35, "verified"),
    (44, "drains", "1", "2100000", "main-drain", 25, "paid"),
    (3, "supply", "2", "1200000", "tank", 70, "verified"),
    (2, "drains", "2", "1500000", "main-drain", 60, "draft"),
    (1, "supply", "3", "400000", "tank", 70, "draft"),
]


def build_update_id(package_key: str, progress_pct: int) -> str:
    return f"demo-update-{package_key}-{progress_pct}"


def load_approved_update(demo: Demo, package_key: str, progress_pct: int, note: str) -> None:
    site_key, subject, username = WORKS[package_key]
    site = Site.objects.get(pk=f"demo-site-{site_key}")
    submitter = demo.users[username]
    photo = demo.upload_photo(Caller(user=submitter), subject, progress_pct=progress_pct)
    request = UpdateRequest(
        id=build_update_id(package_key, progress_pct),
        site_id=site.id,
        package_id=f"demo-package-{package_key}",
        captured_at=timezone.now() - timedelta(hours=2),
        photo_id=photo.id,
        photo_lat=site.lat + demo.rng.uniform(-0.0003, 0.0003),
        photo_lng=site.lng + demo.rng.uniform(-0.0003, 0.0003),
        accuracy_m=demo.rng.randint(4, 15),
        progress_pct=progress_pct,
        note=note,
    )
    submit_update(submitter=submitter, request=request)
    approve_submission(FieldUpdate, request.id, reviewer=demo.users[f"{site.agency_id}.supervisor"])


def load_bill(
    demo: Demo,
    contract_key: str,
    bill_no: str,
    amount: str,
    *,
    progress_pct: int,
    update_ids: Sequence[str],
    status: str = "draft",
) -> None:
    contract = Contract.objects.get(pk=f"demo-contract-{contract_key}")
    manager = demo.users[f"{contract.agency_id}.manager"]
    bill_id = f"demo-bill-{contract_key}-{bill_no}"
    request = BillRequest(bill_id, contract.id, bill_no, Decimal(amount), progress_pct, update_ids)
    create_bill(actor=manager, request=request)
    if status != "draft":
        verify_bill(actor=manager, bill_id=bill_id)
    if status == "paid":
        reference = f"Cheque {demo.rng.randint(100000, 999999)}"
        pay_bill(
            actor=manager, bill_id=bill_id, paid_date=timezone.localdate(), reference=reference
        )


def load_records(demo: Demo) -> None:
    """Day by day, because a bill's limit depends on the progress and the bills before it."""
    for days in range(UPDATES[0][0], 0, -1):
        with demo.backdate(days=days):
            for _, package_key, progress_pct, note in (row for row in UPDATES if row[0] == days):
                load_approved_update(demo, package_key, progress_pct, note)
            for row in (row for row in BILLS if row[0] == days):
                _, contract_key, bill_no, amount, package_key, progress_pct, status = row
                load_bill(
                    demo,
                    contract_key,
                    bill_no,
                    amount,
                    progress_pct=progress_pct,
                    update_ids=[build_update_id(package_key, progress_pct)],
                    status=status,
                )

    with demo.backdate(hours=20):
        reopen_submission(
            FieldUpdate,
            build_update_id("main-drain", 25),
            reviewer=demo.users["north.manager"],
            reason="The audit measured 260 m of lining, not 300 m.",
        )
    pending_updates = FieldUpdate.objects.filter(
        package_id="demo-package-boreholes", review_status="pending"
    )
    update_ids = [build_update_id("boreholes", 40), *pending_updates.values_list("id", flat=True)]
    load_bill(demo, "boreholes", "3", "600000", progress_pct=55, update_ids=update_ids)
