"""Error handlers that answer with a page under the back office's path, and with JSON elsewhere."""

from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.urls import reverse

from core import error_responses


def is_back_office_request(request: HttpRequest) -> bool:
    return request.path.startswith(reverse("admin:index"))


def render_error_page(title: str, status: int) -> HttpResponse:
    """Uses no request context, which would query the database that may have caused the error."""
    return HttpResponse(render_to_string("backoffice/error.html", {"title": title}), status=status)


def handle_access_denied(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error_page("Your account cannot open this page", 403)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_back_office_request(request):
        return render_error_page("This page does not exist", 404)
    return error_responses.handle_not_found(request, exception)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if is_back_office_request(request):
        return render_error_page("Something went wrong on the server. Try again soon.", 500)
    return error_responses.handle_server_error(request)
