"""A new endpoint or id field fails here until tests/api/cases.py has a request with it."""

import re
from urllib.parse import parse_qsl

from tests.api.cases import CASES
from tests.api.requests import PLACEHOLDER
from tests.support.routes import PUBLIC_ENDPOINTS, list_endpoints, load_openapi_document


def iterate_schema_id_fields(schema, components, path=""):
    if reference := schema.get("$ref"):
        schema = components[reference.rpartition("/")[2]]
    if schema.get("format") == "uuid" or re.search(r"(\.id|Id)s?$", path):
        yield path
    for child in [*schema.get("allOf", []), *schema.get("oneOf", []), schema.get("items")]:
        if child:
            yield from iterate_schema_id_fields(child, components, path)
    for name, child in schema.get("properties", {}).items():
        yield from iterate_schema_id_fields(child, components, f"{path}.{name}")


def list_request_schemas(operation):
    parameters = [item for item in operation.get("parameters", []) if item["in"] != "path"]
    media_types = operation.get("requestBody", {}).get("content", {}).values()
    return [
        {"properties": {parameter["name"]: parameter["schema"] for parameter in parameters}},
        *(media_type["schema"] for media_type in media_types),
    ]


def iterate_placeholder_fields(value, path=""):
    if isinstance(value, dict):
        for name, child in value.items():
            yield from iterate_placeholder_fields(child, f"{path}.{name}")
    elif isinstance(value, list):
        for child in value:
            yield from iterate_placeholder_fields(child, path)
    elif PLACEHOLDER.fullmatch(str(value)):
        yield path


def test_every_endpoint_has_a_case():
    endpoints = {
        f"{method} {re.sub('<[^>]+>', '{}', route)}"
        for method, route in set(list_endpoints()) - PUBLIC_ENDPOINTS
    }

    assert {case.endpoint for case in CASES} == endpoints


def test_every_id_field_has_a_case():
    document = load_openapi_document()
    id_fields = {
        (f"{method.upper()} {PLACEHOLDER.sub('{}', path)}", field_path)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        for schema in list_request_schemas(operation)
        for field_path in iterate_schema_id_fields(schema, document["components"]["schemas"])
    }

    covered_fields = {
        (case.endpoint, field_path)
        for case in CASES
        for values in (case.body, dict(parse_qsl(case.request_line.partition("?")[2])))
        for field_path in iterate_placeholder_fields(values)
    }

    assert covered_fields == id_fields
