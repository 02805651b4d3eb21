"""Schemathesis on the OpenAPI file. FUZZ_EXAMPLE_COUNT sets the requests per case."""

import os
from urllib.parse import parse_qsl

import pytest
import schemathesis
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.api.cases import CASES
from tests.api.requests import PLACEHOLDER, Case, Role
from tests.support.properties import roll_back_example
from tests.support.routes import load_openapi_document

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
ALL_CASES = [
    *CASES,
    Case(Role.USER, "POST /auth/code", {"email": "ivy@harbor.example"}),
    Case(Role.USER, "POST /auth/verify", {"email": "ivy@harbor.example", "code": "123456"}),
]


def get_resource(case):
    return case.endpoint.split("/")[1]


@pytest.fixture(scope="module")
def operations():
    schema = schemathesis.openapi.from_dict(load_openapi_document())
    schema.app = get_wsgi_application()
    schema.config.generation.update(with_security_parameters=False)
    operations = [result.ok() for result in schema.get_all_operations()]
    return {PLACEHOLDER.sub("{}", operation.label): operation for operation in operations}


@pytest.fixture(autouse=True)
def keep_test_transaction(tenant):
    """Django's test client does this per request, and undoes it while `tenant` is built."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


def merge_fields(generated, valid, random):
    """Keep some generated fields of a valid request, so that it gets past the lookups of ids."""
    if not isinstance(generated, dict):
        return generated
    kept_names = random.sample(sorted(generated), min(len(generated), random.choice([1, 1, 99])))
    return valid | {name: generated[name] for name in kept_names}


def build_valid_request(operation, case, tenant):
    _, url, body = case.resolve_request(tenant)
    path, _, query = url.partition("?")
    path_parameters = {
        name.strip("{}"): value
        for name, value in zip(operation.path.split("/"), path.split("/"), strict=True)
        if name.startswith("{")
    }
    request = operation.Case(path_parameters=path_parameters, query=dict(parse_qsl(query)))
    if body or case.files:
        request.body = (body or {}) | case.files
        request.media_type = "multipart/form-data" if case.files else "application/json"
    return request


def check_request(request, case, tenant):
    token = tenant.clients[case.role.permitted_user]._credentials["HTTP_AUTHORIZATION"]
    with roll_back_example(tenant.worker):
        response = request.call(headers={"Authorization": token})
        request.validate_response(response, checks=CHECKS)
        tenant.worker.run_jobs()
    # Any error status falls under the `default` response.
    documented_statuses = request.operation.definition.raw["responses"]
    assert response.status_code >= 400 or str(response.status_code) in documented_statuses


def fuzz_case(operation, case, tenant):
    valid_request = build_valid_request(operation, case, tenant)
    check_request(valid_request, case, tenant)
    if not operation.query and not operation.body:
        return

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(
        request=st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode),
        random=st.randoms(),
    )
    def check_generated_request(request, random):
        request.method = operation.method.upper()
        request.path_parameters = valid_request.path_parameters
        request.query = merge_fields(request.query, valid_request.query, random)
        request.body = merge_fields(request.body, valid_request.body, random)
        check_request(request, case, tenant)

    check_generated_request()


@pytest.mark.parametrize("resource", sorted({get_resource(case) for case in ALL_CASES}))
def test_responses_conform_to_the_schema(operations, tenant, resource):
    for case in ALL_CASES:
        if get_resource(case) == resource:
            fuzz_case(operations[case.endpoint], case, tenant)
