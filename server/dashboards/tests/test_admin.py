from datetime import date
from decimal import Decimal

import pytest

from backoffice.tests.pages import get_admin_url, log_in
from billing.tests.factories import BillFactory
from history.models import HistoryEntry
from history.services import save_with_history
from projects.tests.factories import ContractFactory, PackageFactory


@pytest.fixture
def contract(agency):
    return ContractFactory(
        project__agency=agency,
        number="W-19/2026",
        value=Decimal(5_000_000),
        signed_date=date(2026, 7, 9),
    )


def record_change(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    save_with_history(record, actor=None, action="updated")


def read_history_list(manager):
    return log_in(manager).get(get_admin_url(HistoryEntry, "changelist")).text


def test_reference_is_shown_by_name(manager, contract):
    record_change(PackageFactory(project=contract.project, contract=None), contract=contract)

    assert "<dt>Contract</dt><dd>None → W-19/2026</dd>" in read_history_list(manager)


@pytest.mark.parametrize(
    ("values", "expected_html"),
    [
        ({"value": Decimal(6_000_000)}, "<dt>Value</dt><dd>৳50,00,000 → ৳60,00,000</dd>"),
        ({"signed_date": date(2026, 8, 1)}, "<dt>Signed date</dt><dd>9 Jul 2026 → 1 Aug 2026</dd>"),
        ({"is_archived": True}, "<dt>Archived</dt><dd>No → Yes</dd>"),
    ],
)
def test_changed_value_is_formatted(manager, contract, values, expected_html):
    record_change(contract, **values)

    assert expected_html in read_history_list(manager)


def test_bill_is_named_with_its_contract(manager, contract):
    record_change(BillFactory(contract=contract), bill_no="7")

    assert "Bill: 7 · W-19/2026" in read_history_list(manager)
