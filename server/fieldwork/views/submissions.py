from datetime import datetime

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff
from core.pagination import CursorPagination
from fieldwork.selectors.submissions import (
    filter_submissions,
    get_submission,
    select_survey_responses,
    select_updates,
)
from fieldwork.serializers.stamps import CaptureTimeField
from fieldwork.serializers.submissions import SubmissionQuerySerializer
from fieldwork.serializers.survey_responses import (
    SurveyResponseInputSerializer,
    SurveyResponseSerializer,
    SurveyResponseSummarySerializer,
)
from fieldwork.serializers.updates import (
    FieldUpdateInputSerializer,
    FieldUpdateQuerySerializer,
    FieldUpdateSerializer,
    FieldUpdateSummarySerializer,
)
from fieldwork.services.survey_responses import SurveyResponseRequest, submit_survey_response
from fieldwork.services.updates import UpdateRequest, submit_update

DEVICE_TIME_HEADER = OpenApiParameter(
    "deviceTime",
    datetime,
    OpenApiParameter.HEADER,
    description="The phone's clock at send time, for the clock_skew flag.",
)


class SubmissionView(ApiView):
    """The base of views that answer with a submission's detail."""

    pagination_class = CursorPagination

    def build_update_response(self, id: str, *, is_created: bool = False) -> Response:
        update = get_submission(select_updates(), self.user, id)
        return self.build_response(FieldUpdateSerializer, update, is_created=is_created)

    def build_survey_response(self, id: str, *, is_created: bool = False) -> Response:
        response = get_submission(select_survey_responses(), self.user, id)
        return self.build_response(SurveyResponseSerializer, response, is_created=is_created)

    def parse_device_time(self) -> datetime | None:
        """A missing or unreadable header must not block the submission."""
        try:
            return CaptureTimeField().to_internal_value(self.request.headers.get("deviceTime", ""))
        except ValidationError:
            return None


class FieldUpdateListView(SubmissionView):
    access_rules = {"GET": allow_staff, "POST": allow_staff}

    @extend_schema(
        parameters=[FieldUpdateQuerySerializer], responses=FieldUpdateSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Field updates, last captured first."""
        query = self.parse_query(FieldUpdateQuerySerializer)
        updates = filter_submissions(select_updates(), self.user, **query)
        return self.build_page_response(FieldUpdateSummarySerializer, updates)

    @extend_schema(
        parameters=[DEVICE_TIME_HEADER],
        request=FieldUpdateInputSerializer,
        responses={200: FieldUpdateSerializer, 201: FieldUpdateSerializer},
    )
    def post(self, request: Request) -> Response:
        """Submit an update. A repeat of the same request answers 200 and creates nothing."""
        update, is_created = submit_update(
            submitter=self.user,
            request=UpdateRequest(**self.parse_body(FieldUpdateInputSerializer)),
            device_time=self.parse_device_time(),
        )
        return self.build_update_response(update.id, is_created=is_created)


class FieldUpdateDetailView(SubmissionView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=FieldUpdateSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_update_response(id)


class SurveyResponseListView(SubmissionView):
    access_rules = {"GET": allow_staff, "POST": allow_staff}

    @extend_schema(
        parameters=[SubmissionQuerySerializer], responses=SurveyResponseSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Survey responses, last captured first."""
        query = self.parse_query(SubmissionQuerySerializer)
        responses = filter_submissions(select_survey_responses(), self.user, **query)
        return self.build_page_response(SurveyResponseSummarySerializer, responses)

    @extend_schema(
        parameters=[DEVICE_TIME_HEADER],
        request=SurveyResponseInputSerializer,
        responses={200: SurveyResponseSerializer, 201: SurveyResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        """Submit a response. A repeat of the same request answers 200 and creates nothing."""
        response, is_created = submit_survey_response(
            submitter=self.user,
            request=SurveyResponseRequest(**self.parse_body(SurveyResponseInputSerializer)),
            device_time=self.parse_device_time(),
        )
        return self.build_survey_response(response.id, is_created=is_created)


class SurveyResponseDetailView(SubmissionView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=SurveyResponseSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_survey_response(id)
