import pytest

from accounts.tests.factories import UserFactory
from billing.models import PaymentRecord
from billing.tests.factories import BillFactory, create_approved_update, create_package
from fieldwork.tests.factories import FieldUpdateFactory
from history.models import HistoryEntry
from projects.tests.factories import ContractFactory
from tests.clients import create_client, get_error, get_result_ids
from tests.queries import count_queries


def post_bill(client, contract, **overrides):
    body = {"contractId": contract.id, "billNo": "1", "amount": "100000", "progressPct": 10}
    return client.post("/payments", {**body, **overrides})


def test_draft_can_link_a_pending_update(manager_client, contract):
    update = FieldUpdateFactory(package=create_package(contract))

    response = post_bill(manager_client, contract, updateIds=[update.id])

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["updateIds"]) == ("draft", [update.id])


@pytest.mark.parametrize("amount", ["1,25,000.50", "125,000.5", "১,২৫,০০০.৫০", 125000.5])
def test_amount_accepts_grouping_commas_and_bangla_digits(manager_client, contract, amount):
    assert post_bill(manager_client, contract, amount=amount).json()["amount"] == "125000.50"


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("0", "min_value"),
        ("-5", "min_value"),
        ("10.005", "max_decimal_places"),
        ("1" * 17, "max_digits"),
        ("12,5", "invalid"),
        ("NaN", "invalid"),
        ("1e3", "invalid"),
        (True, "invalid"),
    ],
)
def test_invalid_amount_is_refused(manager_client, contract, amount, expected_code):
    response = post_bill(manager_client, contract, amount=amount)

    assert (response.status_code, response.json()["fields"]) == (400, {"amount": [expected_code]})


@pytest.mark.parametrize("bill_no", ["RA-3", " ra-3 ", "RA-৩"])
def test_bill_no_is_unique_within_a_contract(manager_client, contract, bill_no):
    BillFactory(contract=contract, bill_no="RA-3")

    response = post_bill(manager_client, contract, billNo=bill_no)

    assert get_error(response) == (409, "duplicate_bill_no")


def test_another_contract_can_use_the_same_bill_no(manager_client, contract):
    BillFactory(contract__project=contract.project, bill_no="1")

    assert post_bill(manager_client, contract, billNo="1").status_code == 201


def test_update_of_another_contract_is_refused_by_id(manager_client, contract):
    update = create_approved_update(ContractFactory(project=contract.project), 50)

    response = post_bill(manager_client, contract, updateIds=[update.id])

    assert get_error(response) == (400, "update_outside_contract")
    assert response.json()["params"] == {"updateIds": [update.id]}
    assert not PaymentRecord.objects.exists()


def test_update_without_a_package_is_refused(manager_client, contract):
    update = FieldUpdateFactory(agency=contract.agency)

    response = post_bill(manager_client, contract, updateIds=[update.id])

    assert get_error(response) == (400, "update_outside_contract")


def test_update_of_another_agency_is_denied(manager_client, contract):
    response = post_bill(manager_client, contract, updateIds=[FieldUpdateFactory().id])

    assert get_error(response) == (403, "access_denied")


def test_archived_contract_takes_no_new_bill(manager_client, agency):
    contract = ContractFactory(project__agency=agency, is_archived=True)

    assert get_error(post_bill(manager_client, contract)) == (409, "contract_archived")


def test_status_is_never_taken_from_the_body(manager_client, contract):
    assert post_bill(manager_client, contract, status="paid").json()["status"] == "draft"


def test_repeated_request_creates_one_bill_and_one_history_entry(manager_client, contract):
    responses = [post_bill(manager_client, contract, id="bill-1") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert (PaymentRecord.objects.count(), HistoryEntry.objects.count()) == (1, 1)


def test_same_id_with_another_amount_is_a_conflict(manager_client, contract):
    post_bill(manager_client, contract, id="bill-1")

    response = post_bill(manager_client, contract, id="bill-1", amount="5")

    assert get_error(response) == (409, "id_conflict")


def test_edit_keeps_the_fields_that_it_omits(manager_client, contract):
    update = create_approved_update(contract, 40)
    bill = BillFactory(contract=contract, bill_no="7", updates=[update])

    detail = manager_client.patch(f"/payments/{bill.id}", {"amount": "250"}).json()

    assert (detail["amount"], detail["billNo"], detail["updateIds"]) == ("250.00", "7", [update.id])


def test_change_of_links_is_recorded_in_history(manager_client, contract):
    first, second = create_approved_update(contract, 20), create_approved_update(contract, 40)
    bill = BillFactory(contract=contract, updates=[first])

    manager_client.patch(f"/payments/{bill.id}", {"updateIds": [second.id]})

    entry = HistoryEntry.objects.get()
    assert (entry.before["updateIds"], entry.after["updateIds"]) == ([first.id], [second.id])


def test_deleted_draft_stays_in_history(manager_client, contract):
    bill = BillFactory(contract=contract, bill_no="7")

    assert manager_client.delete(f"/payments/{bill.id}").status_code == 204

    entry = HistoryEntry.objects.get()
    assert (entry.action, entry.before["billNo"]) == ("deleted", "7")


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize("status", ["verified", "paid"])
def test_only_a_draft_can_be_changed(manager_client, contract, status, method):
    bill = BillFactory(contract=contract, status=status)

    response = getattr(manager_client, method)(f"/payments/{bill.id}", {"amount": "1"})

    assert get_error(response) == (409, "bill_not_draft")


def test_bills_are_filtered_by_contract_and_status(manager_client, contract):
    bill = BillFactory(contract=contract, status="paid")
    BillFactory(contract=contract)
    BillFactory(contract__project=contract.project, status="paid")

    response = manager_client.get("/payments", {"contractId": contract.id, "status": "paid"})

    assert get_result_ids(response) == [bill.id]


@pytest.mark.parametrize("path", ["/payments", "/contracts"])
def test_list_makes_a_constant_number_of_queries(manager_client, contract, path):
    BillFactory(contract=contract)
    query_count = count_queries(manager_client, path)
    BillFactory.create_batch(3, contract__project__agency=contract.agency)

    assert count_queries(manager_client, path) == query_count


def test_contractor_lists_only_the_bills_of_listed_contracts(contract):
    bill = BillFactory(contract=contract)
    BillFactory(contract__project=contract.project)
    contractor = UserFactory(agency=contract.agency, is_contractor=True)
    contractor.contracts.add(contract)

    assert get_result_ids(create_client(contractor).get("/payments")) == [bill.id]


def test_claim_defaults_to_the_highest_linked_progress(manager_client, contract):
    update_ids = [create_approved_update(contract, progress_pct).id for progress_pct in (25, 40)]
    body = {"contractId": contract.id, "billNo": "1", "amount": "100000", "updateIds": update_ids}

    assert manager_client.post("/payments", body).json()["progressPct"] == 40


def test_edit_cannot_take_the_bill_no_of_another_bill(manager_client, contract):
    BillFactory(contract=contract, bill_no="RA-3")

    response = manager_client.patch(
        f"/payments/{BillFactory(contract=contract).id}", {"billNo": "RA-3"}
    )

    assert get_error(response) == (409, "duplicate_bill_no")
