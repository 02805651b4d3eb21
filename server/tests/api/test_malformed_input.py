"""One field of a valid request at a time gets a value that PostgreSQL or Python may not handle."""

import json
from urllib.parse import quote

import pytest
from django.utils.http import urlsafe_base64_encode

from tests.api.cases import CASES
from tests.api.requests import PLACEHOLDER
from tests.support.properties import roll_back_example
from tests.support.routes import UNKNOWN_ID, load_openapi_document

UNSTORABLE_TEXTS = {"nul_character": "a\x00b", "lone_surrogate": "a\ud800"}
EDGE_VALUES = {
    "null": None,
    "boolean": True,
    "long_text": "9" * 5000,
    "large_integer": 10**40,
    "infinity": float("inf"),
    "empty_object": {},
    "nested_list": [[]],
    "last_date": "9999-12-31T23:59:59-23:59",
}
# An address book's unstorable characters are dropped, so that they fail no import.
SANITIZING_ENDPOINT = "POST /contacts/import"


def iterate_variants(body, value):
    """Yield `body` with `value` in place of itself and of each of its descendants."""
    yield value
    if isinstance(body, dict):
        for name, child in body.items():
            yield from (body | {name: variant} for variant in iterate_variants(child, value))
    elif isinstance(body, list):
        yield from ([variant, *body[1:]] for variant in iterate_variants(body[0], value))


def send_json(tenant, case, method, url, body):
    client = tenant.clients[case.role.permitted_user]
    with roll_back_example(tenant.worker):
        response = client.generic(method, url, json.dumps(body), "application/json")
        tenant.worker.run_jobs()
    return response.status_code


def iterate_body_statuses(tenant, value):
    for case in CASES:
        if case.body and not case.files:
            method, url, body = case.resolve_request(tenant)
            for variant in iterate_variants(body, value):
                yield case.endpoint, variant, send_json(tenant, case, method, url, variant)


def iterate_query_statuses(tenant, encoded_value, names=None):
    cases = {case.endpoint: case for case in CASES}
    for path, operations in load_openapi_document()["paths"].items():
        for method, operation in operations.items():
            for parameter in operation.get("parameters", []):
                name = parameter["name"]
                if parameter["in"] == "query" and (names is None or name in names):
                    case = cases[f"{method.upper()} {PLACEHOLDER.sub('{}', path)}"]
                    url = case.resolve_request(tenant)[1]
                    url += f"{'&' if '?' in url else '?'}{name}={encoded_value}"
                    yield case.endpoint, name, send_json(tenant, case, method, url, {})


def encode_cursor(key):
    return urlsafe_base64_encode(f"{key} {UNKNOWN_ID}".encode(errors="surrogatepass"))


@pytest.mark.parametrize("value", UNSTORABLE_TEXTS.values(), ids=UNSTORABLE_TEXTS)
def test_unstorable_text_in_a_body_is_refused(tenant, value):
    assert [
        (endpoint, body, status)
        for endpoint, body, status in iterate_body_statuses(tenant, value)
        if status != 400 and (endpoint, status) != (SANITIZING_ENDPOINT, 200)
    ] == []


@pytest.mark.parametrize("value", EDGE_VALUES.values(), ids=EDGE_VALUES)
def test_edge_value_in_a_body_causes_no_server_error(tenant, value):
    assert [result for result in iterate_body_statuses(tenant, value) if result[2] >= 500] == []


def test_nul_character_in_a_query_is_refused(tenant):
    assert [result for result in iterate_query_statuses(tenant, "a%00b") if result[2] != 400] == []


def test_edge_value_in_a_query_causes_no_server_error(tenant):
    values = ["%ED%A0%80", "%FF", "9" * 5000, quote("%_\\'"), quote("ﷺ" * 200), "%CC%81"]
    values += map(encode_cursor, ["9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00+23:59"])

    results = [result for value in values for result in iterate_query_statuses(tenant, value)]

    assert [result for result in results if result[2] >= 500] == []


@pytest.mark.parametrize(
    "cursor", ["A" * 50_000, encode_cursor("\x00"), encode_cursor("\ud800")], ids=range(3)
)
def test_malformed_cursor_is_refused(tenant, cursor):
    results = iterate_query_statuses(tenant, cursor, names={"cursor", "after"})

    assert [result for result in results if result[2] != 400] == []


def test_search_refuses_a_cursor_at_the_earliest_date(owner_client, number):
    query = {"query": "leak", "cursor": encode_cursor("0001-01-01T00:00:00+00:00")}

    assert owner_client.get("/conversations/search", query).status_code == 400
