from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff, allow_supervisors
from projects import selectors
from projects.serializers import (
    ProgrammeSerializer,
    ProjectFilterSerializer,
    ProjectQuerySerializer,
    ProjectSerializer,
    ProjectSummarySerializer,
    TenderSerializer,
)


class ProgrammeListView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=ProgrammeSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page_response(ProgrammeSerializer, selectors.select_programmes(self.user))


class ProjectListView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(
        parameters=[ProjectQuerySerializer], responses=ProjectSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        projects = selectors.select_projects(self.user, **self.parse_query(ProjectQuerySerializer))
        return self.build_page_response(ProjectSummarySerializer, projects)


class ProjectDetailView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=ProjectSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_response(ProjectSerializer, selectors.get_project_detail(id, self.user))


class TenderListView(ApiView):
    access_rules = {"GET": allow_supervisors}

    @extend_schema(parameters=[ProjectFilterSerializer], responses=TenderSerializer(many=True))
    def get(self, request: Request) -> Response:
        tenders = selectors.select_tenders(self.user, **self.parse_query(ProjectFilterSerializer))
        return self.build_page_response(TenderSerializer, tenders)


class TenderDetailView(ApiView):
    access_rules = {"GET": allow_supervisors}

    @extend_schema(responses=TenderSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_response(TenderSerializer, selectors.get_tender(id, self.user))
