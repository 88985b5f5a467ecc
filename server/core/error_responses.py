"""Turns every failure into the API's one error format: {code, detail, fields}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, InvalidInputError, TooLargeError

CODES_BY_STATUS = {401: "not_authenticated", 403: "access_denied", 404: "not_found"}


def escape_surrogates(text: str) -> str:
    """An error can quote its input, and JSON input can hold lone surrogates, which UTF-8 cannot."""
    return text.encode(errors="backslashreplace").decode()


def build_error_body(
    code: str, detail: str, fields: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {
        "code": code,
        "detail": escape_surrogates(detail),
        "fields": {escape_surrogates(path): codes for path, codes in (fields or {}).items()},
    }


def flatten_errors(errors: Any, path: str = "") -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield each message with its dotted path, such as `answers.depth` or `photoUrls.0`."""
    if isinstance(errors, dict):
        for key, nested_errors in errors.items():
            yield from flatten_errors(nested_errors, f"{path}.{key}" if path else str(key))
    elif isinstance(errors, list):
        for nested_errors in errors:
            yield from flatten_errors(nested_errors, path)
    else:
        yield path, errors


def build_validation_response(error: exceptions.ValidationError) -> Response:
    fields: dict[str, list[str]] = {}
    messages = []
    for path, message in flatten_errors(error.detail):
        fields.setdefault(path, []).append(message.code or "invalid")
        messages.append(f"{path}: {message}")
    return Response(build_error_body("invalid_input", " ".join(messages), fields), status=400)


def build_api_error_response(error: ApiError) -> Response:
    fields = {error.field: [error.code]} if error.field else {}
    body = build_error_body(error.code, error.detail, fields)
    if error.params:
        body["params"] = error.params
    return Response(body, status=error.status_code)


def build_framework_error_response(error: exceptions.APIException) -> Response:
    code = CODES_BY_STATUS.get(error.status_code, error.default_code)
    response = Response(build_error_body(code, str(error.detail)), status=error.status_code)
    if retry_after_seconds := getattr(error, "wait", None):
        response["Retry-After"] = str(retry_after_seconds)
    if authenticate_header := getattr(error, "auth_header", None):
        response["WWW-Authenticate"] = authenticate_header
    return response


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    match error:
        case ApiError():
            return build_api_error_response(error)
        case exceptions.ValidationError():
            return build_validation_response(error)
        case exceptions.APIException():
            return build_framework_error_response(error)
        case RequestDataTooBig():
            return build_api_error_response(TooLargeError("request_too_large", str(error)))
        case SuspiciousOperation():
            return build_api_error_response(InvalidInputError("invalid_input", str(error)))
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("invalid_input", "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route matches the path."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "Internal server error."), status=500)
