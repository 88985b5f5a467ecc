from decimal import Decimal

import factory

from billing.models import PaymentRecord
from fieldwork.tests.factories import FieldUpdateFactory
from projects.tests.factories import ContractFactory, PackageFactory


class BillFactory(factory.django.DjangoModelFactory):
    """Pass `contract` or `contract__project__agency`, and optionally `updates`."""

    class Meta:
        model = PaymentRecord
        skip_postgeneration_save = True

    contract = factory.SubFactory(ContractFactory)
    project = factory.SelfAttribute("contract.project")
    agency = factory.SelfAttribute("contract.agency")
    bill_no = factory.Sequence(lambda index: f"RA-{index}")
    amount = Decimal("100000.00")
    progress_pct = 0

    @factory.post_generation
    def updates(self, is_created, updates):
        self.updates.set(updates or [])


def create_package(contract, **overrides):
    return PackageFactory(project=contract.project, contract=contract, **overrides)


def create_approved_update(contract, progress_pct, **overrides):
    """An approved update on a new package of `contract` that has reached `progress_pct`."""
    return FieldUpdateFactory(
        package=create_package(contract, progress_pct=progress_pct),
        progress_pct=progress_pct,
        review_status="approved",
        **overrides,
    )
