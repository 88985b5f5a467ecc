"""Sends generated valid and invalid input to every route in the OpenAPI file."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.callers import build_user_key
from accounts.tests.factories import CitizenFactory, UserFactory
from accounts.tokens import start_session
from assets.tests.factories import ComponentFactory
from config.wsgi import application
from fieldwork.tests.factories import FieldUpdateFactory, SurveyTemplateFactory, TaskFactory
from photos.tests.factories import PhotoFactory
from projects.tests.factories import ContractFactory, PackageFactory, SiteFactory
from reports.tests.factories import ReportFactory
from tests.route_access import load_route_access

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "8"))
ROUTE_ACCESS = load_route_access()
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@pytest.fixture(autouse=True)
def keep_connection_open(settings):
    """The WSGI handler would close the connection that holds the test's transaction."""
    settings.ALLOWED_HOSTS = ["localhost"]
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def create_references(agency, user):
    """Real values for the fields that name a record, so that requests get past the lookups."""
    contract = ContractFactory(project__agency=agency)
    package = PackageFactory(project=contract.project, contract=contract)
    site = SiteFactory(project=contract.project)
    component = ComponentFactory(asset__agency=agency)
    report = ReportFactory(agency=agency)
    template = SurveyTemplateFactory(agency=agency)
    update = FieldUpdateFactory(package=package)
    photo = PhotoFactory(owner_key=build_user_key(user.id), visibility="unattached")
    return {
        "assetId": component.asset_id,
        "assigneeId": update.submitter_id,
        "componentId": component.id,
        "contractId": contract.id,
        "duplicateOf": report.id,
        "packageId": package.id,
        "photoUrl": f"/media/{photo.id}",
        "photoUrls": [f"/media/{photo.id}"],
        "projectId": contract.project_id,
        "reportId": report.id,
        "reportIds": [ReportFactory(agency=agency).id],
        "siteId": site.id,
        "surveyTemplateId": template.id,
        "taskId": TaskFactory(agency=agency, assignee=update.submitter, site=site).id,
        "templateId": template.id,
        "updateIds": [update.id],
    }


def replace_references(values, references):
    if not isinstance(values, dict):
        return values
    return {name: references.get(name, value) for name, value in values.items()}


@pytest.mark.parametrize("route", ROUTE_ACCESS)
def test_route_answers_generated_input_within_its_schema(agency, route):
    access = ROUTE_ACCESS[route]
    method, path = route.split()
    is_staff_route = "manager" in access.allowed_callers
    user = UserFactory(agency=agency, role="manager") if is_staff_route else CitizenFactory()
    headers = {"Authorization": f"Bearer {start_session(user).access}", "deviceId": "d" * 32}
    path_parameters = access.build_request(agency).path_parameters
    references = create_references(agency, user)
    operation = SCHEMA[path][method]
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, is_generated_only=st.sampled_from([False, False, True]))
    def send_case(case, is_generated_only):
        if not is_generated_only:
            case.path_parameters = path_parameters
            case.query = replace_references(case.query, references)
            case.body = replace_references(case.body, references)
        with transaction.atomic():
            response = case.call(app=application, headers=headers)
            case.validate_response(
                response,
                checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
            )
            connection.check_constraints()
            transaction.set_rollback(True)

    send_case()
