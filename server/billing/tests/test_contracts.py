import pytest

from billing.tests.factories import BillFactory, create_package
from projects.tests.factories import ContractFactory
from tests.clients import get_result_ids


def test_contract_has_its_number_contractor_value_and_date(supervisor_client, agency):
    contract = ContractFactory(project__agency=agency, number="W-7")

    detail = supervisor_client.get(f"/contracts/{contract.id}").json()

    values = [detail[name] for name in ("number", "contractor", "value", "signedDate")]
    assert values == ["W-7", "Demo Builders", "1000000.00", "2026-07-15"]


def test_contracts_are_filtered_by_project(supervisor_client, agency, contract):
    ContractFactory(project__agency=agency)

    response = supervisor_client.get("/contracts", {"projectId": contract.project_id})

    assert get_result_ids(response) == [contract.id]


@pytest.mark.parametrize("search_text", ["wd-১৯", "MEGHNA", "canal"])
def test_search_matches_number_contractor_and_project(supervisor_client, contract, search_text):
    match = ContractFactory(
        project__agency=contract.agency, project__name="Canal", number="WD-19", contractor="Meghna"
    )

    assert get_result_ids(supervisor_client.get("/contracts", {"q": search_text})) == [match.id]


def test_contract_totals_its_verified_and_paid_bills(manager_client, contract):
    create_package(contract)
    create_package(contract)
    for status, amount in [("draft", 1), ("verified", 20), ("paid", 300), ("paid", 300)]:
        BillFactory(contract=contract, status=status, amount=amount)

    detail = manager_client.get(f"/contracts/{contract.id}").json()

    assert (detail["verifiedAmount"], detail["paidAmount"]) == ("20.00", "600.00")


def test_unsaved_draft_limit_subtracts_verified_and_paid_bills(manager_client, contract):
    for status, amount in [("draft", 1), ("verified", 20), ("paid", 300)]:
        BillFactory(contract=contract, status=status, amount=amount)

    response = manager_client.get(f"/contracts/{contract.id}/bill-figures", {"progressPct": 40})

    assert response.json()["limit"] == "399680.00"
