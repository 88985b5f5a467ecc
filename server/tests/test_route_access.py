"""Calls every route in the OpenAPI file as every kind of caller."""

import json

import pytest
import yaml
from django.conf import settings

from accounts.tests.factories import CitizenFactory, UserFactory
from tests.clients import create_client
from tests.route_access import EMPLOYEES, EVERYONE, load_route_access

USER_BUILDERS = {
    "anonymous": lambda agency: None,
    "citizen": lambda agency: CitizenFactory(),
    "field": lambda agency: UserFactory(agency=agency),
    "contractor": lambda agency: UserFactory(agency=agency, is_contractor=True),
    "supervisor": lambda agency: UserFactory(agency=agency, role="supervisor"),
    "manager": lambda agency: UserFactory(agency=agency, role="manager"),
    "auditor": lambda agency: UserFactory(agency=agency, role="manager", is_read_only=True),
    "other_agency": lambda agency: UserFactory(role="manager"),
}
ROUTE_ACCESS = load_route_access()


def test_every_route_declares_its_access():
    schema = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
    routes = {
        f"{method.upper()} {path}"
        for path, methods in schema["paths"].items()
        for method in methods
    }

    assert routes == set(ROUTE_ACCESS)


@pytest.mark.parametrize("caller", sorted(EVERYONE))
@pytest.mark.parametrize("route", ROUTE_ACCESS)
def test_route_admits_only_its_declared_callers(agency, route, caller):
    access = ROUTE_ACCESS[route]
    method, path_template = route.split()
    request = access.build_request(agency)

    response = create_client(USER_BUILDERS[caller](agency)).generic(
        method,
        path_template.format(**request.path_parameters),
        "" if request.body is None else json.dumps(request.body),
        content_type="application/json",
        query_params=request.query,
    )

    if caller in access.allowed_callers:
        # A declaration may leave out the body, which is checked only after access.
        assert response.status_code in {200, 201, 202, 204, 400, 409}
    else:
        assert response.status_code == (401 if caller == "anonymous" else 403)
    if request.private_id and response.status_code == 200 and caller not in EMPLOYEES:
        assert request.private_id not in response.content.decode()
