from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from core.pagination import CursorPagination
from core.rate_limits import enforce_rate_limit
from reports import selectors
from reports.flags import flag_report
from reports.follows import follow_report, unfollow_report
from reports.nearby import select_nearby_reports
from reports.serializers import (
    FlagSerializer,
    FollowSerializer,
    MyReportsQuerySerializer,
    ReportQuerySerializer,
    ReportSerializer,
    ReportSubmissionSerializer,
    ReportSummarySerializer,
)
from reports.services import ReportSubmission, submit_report

# High, because a mobile carrier puts thousands of phones behind one address.
WRITES_PER_ADDRESS_PER_MINUTE = 600


class ReportView(ApiView):
    """The base of views that answer with a report's detail."""

    def build_report_response(self, report_id: str, *, is_created: bool = False) -> Response:
        report = selectors.get_report_detail(report_id, self.caller)
        return self.build_response(ReportSerializer, report, is_created=is_created)

    def enforce_address_limit(self) -> None:
        enforce_rate_limit(
            f"report-writes:{self.client_address}",
            limit=WRITES_PER_ADDRESS_PER_MINUTE,
            window=timedelta(minutes=1),
        )


class ReportListView(ReportView):
    access_rules = {"GET": allow_anyone, "POST": allow_anyone}

    @extend_schema(parameters=[ReportQuerySerializer], responses=ReportSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Reports near a location, by distance and then newest."""
        query = self.parse_query(ReportQuerySerializer)
        if "asset_id" in query:
            reports = selectors.select_open_asset_reports(query["asset_id"])
        else:
            reports = select_nearby_reports(**query)
        return self.build_page_response(ReportSummarySerializer, reports)

    @extend_schema(
        request=ReportSubmissionSerializer, responses={200: ReportSerializer, 201: ReportSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a report. A repeat of the same request answers 200 and creates nothing."""
        self.enforce_address_limit()
        submission = ReportSubmission(**self.parse_body(ReportSubmissionSerializer))
        report, is_created = submit_report(caller=self.caller, submission=submission)
        return self.build_report_response(report.id, is_created=is_created)


class ReportDetailView(ReportView):
    access_rules = {"GET": allow_anyone}

    @extend_schema(responses=ReportSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_report_response(id)


class FollowView(ReportView):
    access_rules = {"PUT": allow_anyone, "DELETE": allow_anyone}

    @extend_schema(request=FollowSerializer, responses=ReportSerializer)
    def put(self, request: Request, id: str) -> Response:
        self.enforce_address_limit()
        follow_report(caller=self.caller, report_id=id, **self.parse_body(FollowSerializer))
        return self.build_report_response(id)

    @extend_schema(responses={200: ReportSerializer})
    def delete(self, request: Request, id: str) -> Response:
        unfollow_report(caller=self.caller, report_id=id)
        return self.build_report_response(id)


class FlagView(ReportView):
    access_rules = {"POST": allow_anyone}

    @extend_schema(request=FlagSerializer, responses={204: None})
    def post(self, request: Request, id: str) -> Response:
        """Ask the agency to look at a report's photos and description."""
        self.enforce_address_limit()
        flag_report(caller=self.caller, report_id=id, **self.parse_body(FlagSerializer))
        return Response(status=204)


class MyReportsView(ApiView):
    access_rules = {"GET": allow_anyone}
    pagination_class = CursorPagination

    @extend_schema(
        parameters=[MyReportsQuerySerializer], responses=ReportSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """The reports that the caller sent, or the other reports that the caller follows."""
        if self.parse_query(MyReportsQuerySerializer)["relation"] == "own":
            reports = selectors.select_own_reports(self.caller)
        else:
            reports = selectors.select_followed_reports(self.caller)
        return self.build_page_response(ReportSummarySerializer, reports)
