"""Each app declares who may call its routes in `<app>/tests/access.py`, as `ROUTE_ACCESS`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module

from django.conf import settings

MANAGERS = frozenset({"manager"})
SUPERVISORS = MANAGERS | {"supervisor"}
SUPERVISORS_AND_AUDITORS = SUPERVISORS | {"auditor"}
# `contractor` is a contractor of the agency with no listed contract.
EMPLOYEES = SUPERVISORS_AND_AUDITORS | {"field"}
AGENCY_STAFF = EMPLOYEES | {"contractor"}
# A manager of another agency.
OTHER_AGENCY = frozenset({"other_agency"})
ALL_STAFF = AGENCY_STAFF | OTHER_AGENCY
SIGNED_IN = ALL_STAFF | {"citizen"}
EVERYONE = SIGNED_IN | {"anonymous"}
EVERYONE_BUT_AUDITORS = EVERYONE - {"auditor"}


@dataclass(frozen=True)
class RouteRequest:
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # Agency data that a list must not show to another agency or to an unlisted contractor.
    private_id: str | None = None


@dataclass(frozen=True)
class RouteAccess:
    allowed_callers: frozenset[str]
    # Receives the agency under test, and creates the records that the request refers to.
    build_request: Callable[..., RouteRequest] = lambda agency: RouteRequest()


def load_route_access():
    return {
        route: access
        for path in sorted(settings.BASE_DIR.glob("*/tests/access.py"))
        for route, access in import_module(f"{path.parts[-3]}.tests.access").ROUTE_ACCESS.items()
    }
