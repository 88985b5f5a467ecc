from collections.abc import Callable

from django.http import HttpRequest, HttpResponse, JsonResponse

from core.error_responses import build_error_body

Handler = Callable[[HttpRequest], HttpResponse]


def reject_nul_in_url(get_response: Handler) -> Handler:
    """PostgreSQL text cannot hold NUL. Serializer fields reject it in request bodies."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "\0" in request.path or "%00" in request.META.get("QUERY_STRING", ""):
            body = build_error_body("invalid_input", "The URL contains a NUL character.")
            return JsonResponse(body, status=400)
        return get_response(request)

    return handle_request
