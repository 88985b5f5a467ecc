from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_managers, allow_supervisors
from core.queues import QueuePagination
from fieldwork.models import FieldUpdate, SurveyResponse
from fieldwork.serializers.survey_responses import SurveyResponseSerializer
from fieldwork.serializers.updates import FieldUpdateSerializer
from fieldwork.views.submissions import SubmissionView
from review.selectors import build_submission_queue, count_pending_submissions
from review.serializers import (
    ApproveUpdateSerializer,
    QueuedSubmissionSerializer,
    ReopenSerializer,
    ReturnSerializer,
    SubmissionCountsSerializer,
    SubmissionQueueQuerySerializer,
)
from review.services import (
    approve_submission,
    approve_update_and_fix_report,
    reopen_submission,
    return_submission,
)


class ApproveUpdateView(SubmissionView):
    access_rules = {"POST": allow_supervisors}

    @extend_schema(request=ApproveUpdateSerializer, responses=FieldUpdateSerializer)
    def post(self, request: Request, id: str) -> Response:
        if self.parse_body(ApproveUpdateSerializer).get("marks_report_fixed"):
            approve_update_and_fix_report(id, reviewer=self.user)
        else:
            approve_submission(FieldUpdate, id, reviewer=self.user)
        return self.build_update_response(id)


class ReturnUpdateView(SubmissionView):
    access_rules = {"POST": allow_supervisors}

    @extend_schema(request=ReturnSerializer, responses=FieldUpdateSerializer)
    def post(self, request: Request, id: str) -> Response:
        comment = self.parse_body(ReturnSerializer).get("comment", "")
        return_submission(FieldUpdate, id, reviewer=self.user, comment=comment)
        return self.build_update_response(id)


class ReopenUpdateView(SubmissionView):
    access_rules = {"POST": allow_managers}

    @extend_schema(request=ReopenSerializer, responses=FieldUpdateSerializer)
    def post(self, request: Request, id: str) -> Response:
        """Withdraw an approval. Progress is recalculated, and verified bills return to draft."""
        reason = self.parse_body(ReopenSerializer).get("reason", "")
        reopen_submission(FieldUpdate, id, reviewer=self.user, reason=reason)
        return self.build_update_response(id)


class ApproveSurveyResponseView(SubmissionView):
    access_rules = {"POST": allow_supervisors}

    @extend_schema(request=None, responses=SurveyResponseSerializer)
    def post(self, request: Request, id: str) -> Response:
        approve_submission(SurveyResponse, id, reviewer=self.user)
        return self.build_survey_response(id)


class ReturnSurveyResponseView(SubmissionView):
    access_rules = {"POST": allow_supervisors}

    @extend_schema(request=ReturnSerializer, responses=SurveyResponseSerializer)
    def post(self, request: Request, id: str) -> Response:
        comment = self.parse_body(ReturnSerializer).get("comment", "")
        return_submission(SurveyResponse, id, reviewer=self.user, comment=comment)
        return self.build_survey_response(id)


class ReopenSurveyResponseView(SubmissionView):
    access_rules = {"POST": allow_managers}

    @extend_schema(request=ReopenSerializer, responses=SurveyResponseSerializer)
    def post(self, request: Request, id: str) -> Response:
        reason = self.parse_body(ReopenSerializer).get("reason", "")
        reopen_submission(SurveyResponse, id, reviewer=self.user, reason=reason)
        return self.build_survey_response(id)


class SubmissionQueueView(ApiView):
    access_rules = {"GET": allow_supervisors}
    pagination_class = QueuePagination

    @extend_schema(
        parameters=[SubmissionQueueQuerySerializer], responses=QueuedSubmissionSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Field updates and survey responses in one list; pending ones come oldest first."""
        query = self.parse_query(SubmissionQueueQuerySerializer)
        queue = build_submission_queue(self.user, **query)
        return self.build_page_response(QueuedSubmissionSerializer, queue)


class SubmissionCountsView(ApiView):
    access_rules = {"GET": allow_supervisors}

    @extend_schema(responses=SubmissionCountsSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(SubmissionCountsSerializer, count_pending_submissions(self.user))
