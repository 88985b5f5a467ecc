"""Programmes, projects, contracts and tenders. Every id is `demo-<kind>-<key>`."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from accounts.models import AgencyOwnedModel
from history.services import save_with_history
from nojor_dev.demo.context import Demo
from projects.models import Contract, Package, Programme, Project, Site, Tender

# Key, agency, name.
PROGRAMMES = [
    ("water", "north", "Urban water programme"),
    ("roads", "north", "Roads and drainage programme"),
    ("south", "south", "Old town renewal programme"),
]
# Key, programme, name, status, external reference.
PROJECTS = [
    ("water", "water", "Safe water, Ward 19", "active", "NCW-2026-019"),
    ("toilets", "water", "Public toilets, Mohakhali", "planned", ""),
    ("drains", "roads", "Banani storm drains", "active", "NCW-2026-031"),
    ("road", "roads", "Gulshan link road resurfacing", "completed", "NCW-2026-007"),
    ("lights", "roads", "Street lighting, Badda", "suspended", "NCW-2026-044"),
    ("south", "south", "Motijheel drain repair", "active", "SCW-2026-012"),
    # End-to-end tests take this one from its first task to a paid bill.
    ("footbridge", "south", "Kamalapur footbridge", "active", "SCW-2026-027"),
]
# Key, project, number, contractor, value in taka.
CONTRACTS = [
    ("boreholes", "water", "W-19/2026", "Demo Drilling Ltd", "5000000"),
    ("supply", "water", "W-20/2026", "Demo Waterworks Ltd", "7000000"),
    ("drains", "drains", "D-31/2026", "Demo Civil Works Ltd", "8450000"),
    ("road", "road", "R-07/2026", "Demo Paving Ltd", "3200000"),
    ("south", "south", "S-12/2026", "Demo Builders Ltd", "2600000"),
    ("footbridge", "footbridge", "S-27/2026", "Demo Steelworks Ltd", "1000000"),
]
# Key, project, contract, name.
PACKAGES = [
    ("boreholes", "water", "boreholes", "Boreholes"),
    ("tank", "water", "supply", "Overhead tank"),
    ("pipes", "water", "supply", "Pipe network"),
    ("toilets", "toilets", None, "Toilet blocks"),
    ("main-drain", "drains", "drains", "Main drain"),
    ("covers", "drains", "drains", "Drain covers"),
    ("road", "road", "road", "Resurfacing"),
    ("lights", "lights", None, "Poles and lamps"),
    ("south", "south", "south", "Drain lining"),
    ("footbridge", "footbridge", "footbridge", "Steel deck"),
]
# Key, project, name, latitude, longitude.
SITES = [
    ("school", "water", "Ward 19 primary school", 23.7931, 90.4085),
    ("tank", "water", "Lakeside tank yard", 23.7889, 90.4112),
    ("market", "water", "Kitchen market", 23.7962, 90.4036),
    ("terminal", "toilets", "Bus terminal", 23.7778, 90.4005),
    ("road-11", "drains", "Road 11 crossing", 23.7907, 90.4031),
    ("outfall", "drains", "Lake outfall", 23.7984, 90.4094),
    ("link-road", "road", "Link road", 23.7806, 90.4198),
    ("badda", "lights", "Middle Badda", 23.7801, 90.4262),
    ("south", "south", "Motijheel circle", 23.7325, 90.4179),
    ("footbridge", "footbridge", "Station crossing", 23.7318, 90.4254),
]
# Key, project, awarded contract, reference, status, days since it opened.
TENDERS = [
    ("boreholes", "water", "boreholes", "T-19A/2026", "awarded", 235),
    ("supply", "water", "supply", "T-19B/2026", "awarded", 228),
    ("meters", "water", None, "T-19C/2026", "open", 9),
    ("toilets", "toilets", None, "T-52/2026", "draft", -14),
    ("drains", "drains", "drains", "T-31/2026", "awarded", 230),
    ("lights", "lights", None, "T-44/2026", "cancelled", 120),
    ("south", "south", "south", "T-12/2026", "awarded", 232),
]
TENDER_PERIOD = timedelta(days=28)


def create_record(demo: Demo, model: type[AgencyOwnedModel], key: str, **values: Any) -> None:
    record = model(id=f"demo-{model._meta.model_name}-{key}", **values)
    save_with_history(record, actor=demo.users[f"{record.agency_id}.manager"])


def create_project_part(
    demo: Demo, model: type[AgencyOwnedModel], key: str, project_key: str, **values: Any
) -> None:
    project = Project.objects.get(pk=f"demo-project-{project_key}")
    create_record(demo, model, key, project=project, agency_id=project.agency_id, **values)


def load_projects(demo: Demo, start_date: date) -> None:
    for key, agency_id, name in PROGRAMMES:
        create_record(demo, Programme, key, agency_id=agency_id, name=name, start_date=start_date)
    for key, programme_key, name, status, external_ref in PROJECTS:
        programme = Programme.objects.get(pk=f"demo-programme-{programme_key}")
        create_record(
            demo,
            Project,
            key,
            programme=programme,
            agency_id=programme.agency_id,
            name=name,
            status=status,
            external_ref=external_ref,
        )
    for key, project_key, name, lat, lng in SITES:
        create_project_part(demo, Site, key, project_key, name=name, lat=lat, lng=lng)


def load_contracts(demo: Demo, signed_date: date) -> None:
    for key, project_key, number, contractor, value in CONTRACTS:
        create_project_part(
            demo,
            Contract,
            key,
            project_key,
            number=number,
            contractor=contractor,
            value=Decimal(value),
            signed_date=signed_date,
        )
    demo.users["north.contractor"].contracts.add(Contract.objects.get(pk="demo-contract-boreholes"))
    for key, project_key, contract_key, name in PACKAGES:
        contract_id = contract_key and f"demo-contract-{contract_key}"
        create_project_part(demo, Package, key, project_key, name=name, contract_id=contract_id)


def load_tenders(demo: Demo) -> None:
    for key, project_key, contract_key, reference, status, age_days in TENDERS:
        open_date = demo.get_workday(day_offset=-age_days)
        create_project_part(
            demo,
            Tender,
            key,
            project_key,
            contract_id=contract_key and f"demo-contract-{contract_key}",
            reference=reference,
            status=status,
            open_date=open_date,
            close_date=open_date + TENDER_PERIOD,
        )


def load_records(demo: Demo) -> None:
    with demo.backdate(days=190) as moment:
        load_projects(demo, start_date=moment.date() - timedelta(days=60))
    with demo.backdate(days=185) as moment:
        load_contracts(demo, signed_date=moment.date())
        load_tenders(demo)
