from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.callers import Caller
from accounts.permissions import allow_citizens, allow_signed_in
from accounts.serializers import UserSerializer
from profiles.selectors import count_device_records
from profiles.serializers import DeviceRecordsSerializer, ProfileUpdateSerializer
from profiles.services import attach_device, delete_account, update_profile


class ProfileView(ApiView):
    access_rules = {"GET": allow_signed_in, "PATCH": allow_signed_in, "DELETE": allow_citizens}
    is_own_account = True

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(UserSerializer, self.user)

    @extend_schema(request=ProfileUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = update_profile(user=self.user, changes=self.parse_body(ProfileUpdateSerializer))
        return self.build_response(UserSerializer, user)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete a citizen's account. Its reports remain, unlinked."""
        delete_account(citizen=self.user)
        return Response(status=204)


class DeviceRecordsView(ApiView):
    access_rules = {"GET": allow_citizens, "POST": allow_citizens}

    @property
    def device(self) -> Caller:
        return Caller(device_hash=self.caller.device_hash)

    @extend_schema(responses=DeviceRecordsSerializer)
    def get(self, request: Request) -> Response:
        """What this phone sent and followed with no account."""
        return self.build_response(DeviceRecordsSerializer, count_device_records(self.device))

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Attach this phone's anonymous reports, follows and notifications to the account."""
        attach_device(citizen=self.user, device=self.device)
        return Response(status=204)
