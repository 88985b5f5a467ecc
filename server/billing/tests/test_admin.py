from decimal import Decimal

from backoffice.tests.pages import get_admin_url, log_in
from billing.models import PaymentRecord
from billing.tests.factories import BillFactory, create_approved_update
from projects.tests.factories import ContractFactory


def test_bill_page_shows_the_limit(manager):
    contract = ContractFactory(project__agency=manager.agency, value=Decimal(5_000_000))
    bill = BillFactory(contract=contract, updates=[create_approved_update(contract, 40)])

    response = log_in(manager).get(get_admin_url(bill, "change"))

    assert "<dt>Limit for this bill</dt><dd>৳20,00,000</dd>" in response.text


def test_list_marks_a_bill_whose_evidence_was_reopened(manager):
    BillFactory(contract__project__agency=manager.agency, is_flagged=True)

    response = log_in(manager).get(get_admin_url(PaymentRecord, "changelist"))

    assert "Evidence reopened" in response.text
