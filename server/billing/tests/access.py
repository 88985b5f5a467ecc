from billing.tests.factories import BillFactory
from projects.tests.factories import ContractFactory
from tests.route_access import (
    MANAGERS,
    OTHER_AGENCY,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)

LIST_READERS = SUPERVISORS_AND_AUDITORS | OTHER_AGENCY | {"contractor"}


def create_contract_id(agency):
    return ContractFactory(project__agency=agency).id


def create_bill_id(agency):
    return BillFactory(contract__project__agency=agency).id


def build_bill_request(agency):
    return RouteRequest({"id": create_bill_id(agency)})


def build_draft_request(agency):
    body = {"contractId": create_contract_id(agency), "billNo": "1", "amount": "1"}
    return RouteRequest(body={**body, "progressPct": 0})


def build_payout_request(agency):
    body = {"paidDate": "2026-08-01", "reference": "Cheque 1"}
    return RouteRequest({"id": create_bill_id(agency)}, body=body)


ROUTE_ACCESS = {
    "GET /contracts": RouteAccess(
        LIST_READERS, lambda agency: RouteRequest(private_id=create_contract_id(agency))
    ),
    "GET /contracts/{id}": RouteAccess(
        SUPERVISORS_AND_AUDITORS, lambda agency: RouteRequest({"id": create_contract_id(agency)})
    ),
    "GET /contracts/{id}/bill-figures": RouteAccess(
        SUPERVISORS_AND_AUDITORS,
        lambda agency: RouteRequest({"id": create_contract_id(agency)}, {"progressPct": 50}),
    ),
    "GET /payments": RouteAccess(
        LIST_READERS, lambda agency: RouteRequest(private_id=create_bill_id(agency))
    ),
    "POST /payments": RouteAccess(MANAGERS, build_draft_request),
    "GET /payments/{id}": RouteAccess(SUPERVISORS_AND_AUDITORS, build_bill_request),
    "PATCH /payments/{id}": RouteAccess(MANAGERS, build_bill_request),
    "DELETE /payments/{id}": RouteAccess(MANAGERS, build_bill_request),
    "POST /payments/{id}/verify": RouteAccess(MANAGERS, build_bill_request),
    "POST /payments/{id}/pay": RouteAccess(MANAGERS, build_payout_request),
    "GET /payments/{id}/evidence-link": RouteAccess(SUPERVISORS_AND_AUDITORS, build_bill_request),
}
