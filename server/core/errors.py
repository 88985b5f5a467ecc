"""Errors that services raise. `code` is the stable name that clients translate."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(
        self, code: str, detail: str, *, field: str = "", params: dict[str, Any] | None = None
    ) -> None:
        """`field` is the request's JSON field at fault; `params` are values for the message."""
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field
        self.params = params or {}


class InvalidInputError(ApiError):
    status_code = 400


class UnauthenticatedError(ApiError):
    status_code = 401


class AccessDeniedError(ApiError):
    status_code = 403

    def __init__(self, detail: str, *, code: str = "access_denied", field: str = "") -> None:
        super().__init__(code, detail, field=field)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__("not_found", detail)


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class LimitReachedError(ApiError):
    """A limit that a retry does not lift. A retryable one raises DRF's `Throttled`."""

    status_code = 429
