from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from accounts.serializers import LoginSerializer, RefreshSerializer, TokensSerializer
from accounts.services import refresh_session, sign_in_with_password


class CredentialsView(ApiView):
    """The body holds the credentials, so an expired bearer token must not refuse the request."""

    authentication_classes = ()
    access_rules = {"POST": allow_anyone}


class LoginView(CredentialsView):
    @extend_schema(request=LoginSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_in_with_password(**self.parse_body(LoginSerializer))
        return self.build_response(TokensSerializer, tokens)


class RefreshView(CredentialsView):
    @extend_schema(request=RefreshSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**self.parse_body(RefreshSerializer))
        return self.build_response(TokensSerializer, tokens)
