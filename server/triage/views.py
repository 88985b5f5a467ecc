from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff, allow_supervisors
from accounts.serializers import AgencySerializer
from core.pagination import PagePagination
from core.queues import QueuePagination
from fieldwork.services.tasks import TaskRequest
from reports.serializers import ReportSerializer, ReportSummarySerializer
from reports.views import ReportView
from triage import selectors, serializers, services
from triage.moderation import dismiss_flags, hide_report, restore_report


class TriageActionView(ReportView):
    access_rules = {"POST": allow_supervisors}

    @property
    def agency_id(self) -> str:
        return str(self.user.agency_id)


class StatusChangeView(TriageActionView):
    access_rules = {"POST": allow_staff}

    @extend_schema(request=serializers.SingleStatusChangeSerializer, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        """Move a report one step, or close it as rejected or duplicate."""
        change = services.StatusChange(**self.parse_body(serializers.SingleStatusChangeSerializer))
        if self.user.is_supervisor:
            services.change_report_statuses([id], change, agency_id=self.agency_id, actor=self.user)
        else:
            services.start_assigned_report(id, change, assignee=self.user)
        return self.build_report_response(id)


class BulkStatusChangeView(TriageActionView):
    @extend_schema(request=serializers.BulkStatusChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Change every report or none. A 409 names the report that refused in `params`."""
        body = self.parse_body(serializers.BulkStatusChangeSerializer)
        report_ids = body.pop("report_ids")
        services.change_report_statuses(
            report_ids, services.StatusChange(**body), agency_id=self.agency_id, actor=self.user
        )
        return Response(status=204)


class AssignView(TriageActionView):
    @extend_schema(request=serializers.AssignmentSerializer, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        """Create a task for a report, and move the report to assigned."""
        body = self.parse_body(serializers.AssignmentSerializer)
        expected_status = body.pop("expected_status", None)
        services.assign_report(
            TaskRequest(**body, report_id=id), actor=self.user, expected_status=expected_status
        )
        return self.build_report_response(id)


class TransferView(TriageActionView):
    @extend_schema(request=serializers.TransferSerializer, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        body = self.parse_body(serializers.TransferSerializer)
        services.transfer_report(
            id,
            target_agency_id=body["agency_id"],
            reason=body.get("reason", ""),
            agency_id=self.agency_id,
            actor=self.user,
        )
        return self.build_report_response(id)


class HideView(TriageActionView):
    @extend_schema(request=serializers.TriageReasonSerializer, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        reason = self.parse_body(serializers.TriageReasonSerializer).get("reason", "")
        hide_report(id, reason=reason, agency_id=self.agency_id, actor=self.user)
        return self.build_report_response(id)


class RestoreView(TriageActionView):
    @extend_schema(request=serializers.TriageReasonSerializer, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        """Publish again the description and photos that the caller's agency hid."""
        reason = self.parse_body(serializers.TriageReasonSerializer).get("reason", "")
        restore_report(id, reason=reason, agency_id=self.agency_id, actor=self.user)
        return self.build_report_response(id)


class DismissFlagsView(TriageActionView):
    @extend_schema(request=None, responses=ReportSerializer)
    def post(self, request: Request, id: str) -> Response:
        dismiss_flags(id, agency_id=self.agency_id, actor=self.user)
        return self.build_report_response(id)


class TriageReadView(ApiView):
    access_rules = {"GET": allow_supervisors}


class ReportQueueView(TriageReadView):
    pagination_class = QueuePagination

    @extend_schema(
        parameters=[serializers.ReportQueueQuerySerializer],
        responses=serializers.QueuedReportSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The agency's reports and the unrouted ones; the open ones unless `status` is given."""
        query = self.parse_query(serializers.ReportQueueQuerySerializer)
        queue = selectors.build_report_queue(self.user, **query)
        return self.build_page_response(serializers.QueuedReportSerializer, queue)


class ReportCountsView(TriageReadView):
    @extend_schema(responses=serializers.ReportCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = selectors.count_queued_reports(self.user)
        return self.build_response(serializers.ReportCountsSerializer, counts)


class TriageDetailView(TriageReadView):
    @extend_schema(responses=serializers.TriageDetailSerializer)
    def get(self, request: Request, id: str) -> Response:
        """What only the agency sees of a report."""
        detail = selectors.get_triage_detail(selectors.get_triage_report(id, self.user))
        return self.build_response(serializers.TriageDetailSerializer, detail)


class MergeCandidateListView(TriageReadView):
    @extend_schema(responses=ReportSummarySerializer(many=True))
    def get(self, request: Request, id: str) -> Response:
        """Open reports within 1 km that this one can be merged into, nearest first."""
        report = selectors.get_triage_report(id, self.user)
        candidates = selectors.select_merge_candidates(report, self.user)
        return self.build_page_response(ReportSummarySerializer, candidates)


class SimilarReportPagination(PagePagination):
    page_size = serializers.MAX_BULK_REPORTS


class SimilarReportListView(TriageReadView):
    pagination_class = SimilarReportPagination

    @extend_schema(responses=ReportSummarySerializer(many=True))
    def get(self, request: Request, id: str) -> Response:
        """Open reports of the same category within 100 m. One request can merge a whole page."""
        report = selectors.get_triage_report(id, self.user)
        similar_reports = selectors.select_similar_reports(report, self.user)
        return self.build_page_response(ReportSummarySerializer, similar_reports)


class AgencyListView(TriageReadView):
    @extend_schema(
        parameters=[serializers.AgencyQuerySerializer], responses=AgencySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """The agencies that a report can be transferred to."""
        query = self.parse_query(serializers.AgencyQuerySerializer)
        agencies = selectors.select_other_agencies(self.user, **query)
        return self.build_page_response(AgencySerializer, agencies)
