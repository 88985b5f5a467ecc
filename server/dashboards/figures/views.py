from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff, allow_supervisors
from dashboards.figures.overview import calculate_overview
from dashboards.figures.project_totals import calculate_project_totals
from dashboards.figures.serializers import OverviewSerializer, ProjectTotalsSerializer


class OverviewView(ApiView):
    access_rules = {"GET": allow_supervisors}

    @extend_schema(responses=OverviewSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(OverviewSerializer, calculate_overview(self.user))


class ProjectTotalsView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=ProjectTotalsSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_response(ProjectTotalsSerializer, calculate_project_totals(id, self.user))
