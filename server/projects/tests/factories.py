from datetime import date
from decimal import Decimal

import factory

from accounts.tests.factories import LAT, LNG, AgencyFactory
from projects.models import Contract, Package, Programme, Project, Site, Tender


class ProgrammeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Programme

    agency = factory.SubFactory(AgencyFactory)
    name = factory.Sequence(lambda index: f"Programme {index}")
    start_date = date(2026, 7, 1)


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project

    agency = factory.SubFactory(AgencyFactory)
    programme = factory.SubFactory(ProgrammeFactory, agency=factory.SelfAttribute("..agency"))
    name = factory.Sequence(lambda index: f"Project {index}")
    status = "active"


class ProjectPartFactory(factory.django.DjangoModelFactory):
    """Pass `project`, or `project__agency`; the record takes the project's agency."""

    project = factory.SubFactory(ProjectFactory)
    agency = factory.SelfAttribute("project.agency")


class ContractFactory(ProjectPartFactory):
    class Meta:
        model = Contract

    number = factory.Sequence(lambda index: f"W-{index}/2026")
    contractor = "Demo Builders"
    value = Decimal("1000000.00")
    signed_date = date(2026, 7, 15)


class PackageFactory(ProjectPartFactory):
    class Meta:
        model = Package

    name = factory.Sequence(lambda index: f"Package {index}")


class SiteFactory(ProjectPartFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")
    lat = LAT
    lng = LNG


class TenderFactory(ProjectPartFactory):
    class Meta:
        model = Tender

    reference = factory.Sequence(lambda index: f"T-{index}/2026")
    open_date = date(2026, 6, 1)
    close_date = date(2026, 6, 30)
