from functools import cached_property
from typing import Any, ClassVar

from django.http import QueryDict
from rest_framework.exceptions import NotAuthenticated
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.callers import Caller, hash_device_id
from accounts.models import User
from accounts.permissions import AccessRule
from core.errors import TooLargeError
from core.rate_limits import get_client_address

SerializerClass = type[BaseSerializer[Any]]


class ApiView(GenericAPIView[Any]):
    """The base of the API's views: access rules, the caller, input parsing and responses."""

    access_rules: ClassVar[dict[str, AccessRule]] = {}
    # True when the view changes only the caller's own sign-in or inbox, which an auditor may do.
    is_own_account: ClassVar[bool] = False
    max_body_bytes: ClassVar[int] = 256 * 1024
    too_large_code: ClassVar[str] = "request_too_large"
    http_method_names = ["get", "head", "post", "put", "patch", "delete"]

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        content_length = request.META.get("CONTENT_LENGTH") or ""
        if content_length.isdecimal() and int(content_length) > self.max_body_bytes:
            raise TooLargeError(
                self.too_large_code,
                f"The body must be at most {self.max_body_bytes} bytes, got {content_length}",
            )

    def finalize_response(
        self, request: Request, response: Any, *args: Any, **kwargs: Any
    ) -> Response:
        # A phone's HTTP cache would otherwise keep agency data on disk after sign-out.
        response.headers.setdefault("Cache-Control", "no-store")
        return super().finalize_response(request, response, *args, **kwargs)

    @cached_property
    def caller(self) -> Caller:
        user = self.request.user
        device_id = self.request.META.get("HTTP_DEVICEID")
        return Caller(
            user=user if isinstance(user, User) else None,
            device_hash=hash_device_id(device_id) if device_id else "",
        )

    @property
    def user(self) -> User:
        """The signed-in user, for views whose access rule requires one."""
        if self.caller.user is None:
            raise NotAuthenticated
        return self.caller.user

    @property
    def client_address(self) -> str:
        return get_client_address(self.request)

    def parse_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return self._validate_input(serializer_class, self.request.data)

    def parse_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """An empty parameter equals an absent one."""
        query = QueryDict(mutable=True)
        for name, values in self.request.query_params.lists():
            if any(values):
                query.setlist(name, values)
        return self._validate_input(serializer_class, query)

    def build_response(
        self, serializer_class: SerializerClass, record: object, *, is_created: bool = False
    ) -> Response:
        serializer = serializer_class(record, context=self.get_serializer_context())
        return Response(serializer.data, status=201 if is_created else 200)

    def get_page(self, rows: Any) -> list[Any]:
        """`rows` is whatever the view's `pagination_class` pages: a queryset, list or queue."""
        return list(self.paginate_queryset(rows) or [])

    def build_page_response(self, serializer_class: SerializerClass, rows: Any) -> Response:
        page = self.get_page(rows)
        serializer = serializer_class(page, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)

    def _validate_input(self, serializer_class: SerializerClass, data: object) -> dict[str, Any]:
        serializer = serializer_class(data=data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)
