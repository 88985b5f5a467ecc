from django.http import HttpRequest


def get_origin(request: HttpRequest) -> str:
    """The scheme and host that `request` reached, with no trailing slash."""
    return f"{request.scheme}://{request.get_host()}"
