from typing import cast

from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import Token

from accounts.api_view import ApiView
from accounts.permissions import allow_managers
from accounts.tokens import SESSION_CLAIM
from billing import selectors, services
from billing.evidence_links import create_evidence_token
from billing.permissions import allow_bill_readers
from billing.serializers import (
    BillFiguresQuerySerializer,
    BillFiguresSerializer,
    ContractQuerySerializer,
    ContractSerializer,
    EvidenceLinkQuerySerializer,
    EvidenceLinkSerializer,
    PaymentChangeSerializer,
    PaymentDraftSerializer,
    PaymentQuerySerializer,
    PaymentSerializer,
    PaymentSummarySerializer,
    PayoutSerializer,
    VerificationSerializer,
)
from core.pagination import CursorPagination


class ContractListView(ApiView):
    access_rules = {"GET": allow_bill_readers}

    @extend_schema(parameters=[ContractQuerySerializer], responses=ContractSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = self.parse_query(ContractQuerySerializer)
        contracts = selectors.select_contracts(self.user, **query)
        return self.build_page_response(ContractSerializer, contracts)


class ContractDetailView(ApiView):
    access_rules = {"GET": allow_bill_readers}

    @extend_schema(responses=ContractSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_response(ContractSerializer, selectors.get_contract(id, self.user))


class BillFiguresView(ApiView):
    access_rules = {"GET": allow_bill_readers}

    @extend_schema(parameters=[BillFiguresQuerySerializer], responses=BillFiguresSerializer)
    def get(self, request: Request, id: str) -> Response:
        """The limit calculation of a draft on this contract, before it is saved."""
        query = self.parse_query(BillFiguresQuerySerializer)
        figures = selectors.get_draft_figures(id, self.user, **query)
        return self.build_response(BillFiguresSerializer, figures)


class PaymentView(ApiView):
    """The base of views that answer with a bill's detail."""

    def build_bill_response(self, bill_id: str, *, is_created: bool = False) -> Response:
        detail = selectors.get_bill_detail(bill_id, self.user)
        return self.build_response(PaymentSerializer, detail, is_created=is_created)


class PaymentListView(PaymentView):
    access_rules = {"GET": allow_bill_readers, "POST": allow_managers}
    pagination_class = CursorPagination

    @extend_schema(
        parameters=[PaymentQuerySerializer], responses=PaymentSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Bills, newest first."""
        bills = selectors.select_bills(self.user, **self.parse_query(PaymentQuerySerializer))
        return self.build_page_response(PaymentSummarySerializer, bills)

    @extend_schema(
        request=PaymentDraftSerializer, responses={200: PaymentSerializer, 201: PaymentSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a draft. A repeat of the same request answers 200 and creates nothing."""
        bill_request = services.BillRequest(**self.parse_body(PaymentDraftSerializer))
        bill, is_created = services.create_bill(actor=self.user, request=bill_request)
        return self.build_bill_response(bill.id, is_created=is_created)


class PaymentDetailView(PaymentView):
    access_rules = {"GET": allow_bill_readers, "PATCH": allow_managers, "DELETE": allow_managers}

    @extend_schema(responses=PaymentSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_bill_response(id)

    @extend_schema(request=PaymentChangeSerializer, responses=PaymentSerializer)
    def patch(self, request: Request, id: str) -> Response:
        services.update_bill(
            actor=self.user, bill_id=id, **self.parse_body(PaymentChangeSerializer)
        )
        return self.build_bill_response(id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: str) -> Response:
        services.delete_bill(actor=self.user, bill_id=id)
        return Response(status=204)


class VerifyPaymentView(PaymentView):
    access_rules = {"POST": allow_managers}

    @extend_schema(request=VerificationSerializer, responses=PaymentSerializer)
    def post(self, request: Request, id: str) -> Response:
        services.verify_bill(actor=self.user, bill_id=id, **self.parse_body(VerificationSerializer))
        return self.build_bill_response(id)


class PayPaymentView(PaymentView):
    access_rules = {"POST": allow_managers}

    @extend_schema(request=PayoutSerializer, responses=PaymentSerializer)
    def post(self, request: Request, id: str) -> Response:
        """Record that the bill was paid elsewhere. No money moves."""
        services.pay_bill(actor=self.user, bill_id=id, **self.parse_body(PayoutSerializer))
        return self.build_bill_response(id)


class EvidenceLinkView(ApiView):
    access_rules = {"GET": allow_bill_readers}

    @extend_schema(parameters=[EvidenceLinkQuerySerializer], responses=EvidenceLinkSerializer)
    def get(self, request: Request, id: str) -> Response:
        """A link to the bill's printable evidence page, valid for five minutes."""
        language = self.parse_query(EvidenceLinkQuerySerializer)["language"]
        token = create_evidence_token(
            bill_id=selectors.get_bill(id, self.user).id,
            session_id=cast(Token, request.auth)[SESSION_CLAIM],
        )
        path = reverse("bill-evidence", kwargs={"language": language, "token": token})
        return self.build_response(
            EvidenceLinkSerializer, {"url": request.build_absolute_uri(path)}
        )
