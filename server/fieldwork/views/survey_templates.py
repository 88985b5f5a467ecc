from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff
from fieldwork.selectors.survey_templates import select_available_templates
from fieldwork.serializers.survey_templates import SurveyTemplateSerializer


class SurveyTemplateListView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=SurveyTemplateSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The current version of the agency's forms, and the ready-made ones."""
        templates = select_available_templates(self.user)
        return self.build_page_response(SurveyTemplateSerializer, templates)
