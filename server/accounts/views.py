from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.codes import request_code, sign_in_with_code
from accounts.permissions import allow_anyone, allow_staff, allow_supervisors
from accounts.selectors import select_assignable_staff
from accounts.serializers import (
    CodeRequestSerializer,
    CodeVerificationSerializer,
    LoginSerializer,
    PasswordChangeSerializer,
    RefreshSerializer,
    StaffMemberSerializer,
    StaffQuerySerializer,
    TokensSerializer,
)
from accounts.services import change_password, refresh_session, sign_in_with_password, sign_out


class CredentialsView(ApiView):
    """The body holds the credentials, so an expired bearer token must not refuse the request."""

    authentication_classes = ()
    access_rules = {"POST": allow_anyone}


class LoginView(CredentialsView):
    @extend_schema(request=LoginSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        """Sign in a member of staff."""
        body = self.parse_body(LoginSerializer)
        tokens = sign_in_with_password(client_address=self.client_address, **body)
        return self.build_response(TokensSerializer, tokens)


class RefreshView(CredentialsView):
    @extend_schema(request=RefreshSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        """Extend the session by 30 days and issue new tokens."""
        tokens = refresh_session(**self.parse_body(RefreshSerializer))
        return self.build_response(TokensSerializer, tokens)


class LogoutView(CredentialsView):
    @extend_schema(request=RefreshSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the session of this refresh token."""
        sign_out(**self.parse_body(RefreshSerializer))
        return Response(status=204)


class CodeRequestView(CredentialsView):
    @extend_schema(request=CodeRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a six-digit sign-in code to a citizen."""
        request_code(client_address=self.client_address, **self.parse_body(CodeRequestSerializer))
        return Response(status=204)


class CodeVerificationView(CredentialsView):
    @extend_schema(request=CodeVerificationSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        """Sign in a citizen. The first sign-in of an address creates its account."""
        body = self.parse_body(CodeVerificationSerializer)
        tokens = sign_in_with_code(client_address=self.client_address, **body)
        return self.build_response(TokensSerializer, tokens)


class PasswordChangeView(ApiView):
    access_rules = {"POST": allow_staff}
    is_own_account = True

    @extend_schema(request=PasswordChangeSerializer, responses=TokensSerializer)
    def post(self, request: Request) -> Response:
        """Change the password, end every session and start a new one."""
        body = self.parse_body(PasswordChangeSerializer)
        tokens = change_password(user=self.user, client_address=self.client_address, **body)
        return self.build_response(TokensSerializer, tokens)


class StaffListView(ApiView):
    access_rules = {"GET": allow_supervisors}

    @extend_schema(parameters=[StaffQuerySerializer], responses=StaffMemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The members of the caller's agency who can be assigned a task, by name."""
        staff = select_assignable_staff(self.user, **self.parse_query(StaffQuerySerializer))
        return self.build_page_response(StaffMemberSerializer, staff)
