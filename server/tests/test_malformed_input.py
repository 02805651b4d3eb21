"""No request body causes a server error on any endpoint."""

import json

import pytest
from drf_spectacular.generators import SchemaGenerator

from deskbell.messaging.services import open_conversation
from tests.support.routes import UNKNOWN_ID, list_endpoints

MALFORMED_VALUES = {
    "null": None,
    "boolean": True,
    "nul_character": "a\x00b",
    "lone_surrogate": "\ud800",
    "long_text": "9" * 5000,
    "large_integer": 10**40,
    "infinity": float("inf"),
    "empty_object": {},
}


@pytest.fixture(scope="module")
def field_names():
    document = SchemaGenerator(urlconf="config.urls").get_schema(public=True)
    schemas = document["components"]["schemas"]
    request_schemas = [schema for name, schema in schemas.items() if name.endswith("Request")]
    return {name for schema in request_schemas for name in schema.get("properties", {})}


@pytest.fixture
def write_endpoints(number, employee):
    """The (method, path) of each endpoint that takes a body, on an existing row where it can."""
    row_ids = {
        "<uuid:conversation_id>": open_conversation(number=number, remote="+12025550143"),
        "<uuid:number_id>": number.id,
        "<uuid:member_id>": employee.id,
    }
    return [
        (method, "/".join(resolve_segment(segment, row_ids) for segment in route.split("/")))
        for method, route in list_endpoints()
        if method in {"POST", "PUT", "PATCH"} and route != "/auth/sign-out"
    ]


def resolve_segment(segment, row_ids):
    return str(row_ids.get(segment, UNKNOWN_ID)) if segment.startswith("<") else segment


@pytest.mark.parametrize("value", MALFORMED_VALUES.values(), ids=MALFORMED_VALUES)
def test_malformed_value_causes_no_server_error(owner_client, write_endpoints, field_names, value):
    fields = dict.fromkeys(field_names, value)
    nested_fields = {"type": value, "id": value, "key": value}
    bodies = [
        value,
        fields,
        *(dict.fromkeys(fields, item) for item in ([value], nested_fields, [nested_fields])),
    ]

    failed_endpoints = {
        (method, path)
        for method, path in write_endpoints
        for body in bodies
        if owner_client.generic(method, path, json.dumps(body), "application/json").status_code
        >= 500
    }

    assert failed_endpoints == set()
