import json
import struct

import pytest
from django.core.files.base import ContentFile

from deskbell.contacts.importing import MAX_ENTRY_COUNT
from deskbell.contacts.serializers import MAX_ENTRY_PHONE_COUNT
from deskbell.core.pagination import PAGE_SIZE
from tests.factories import CallFactory
from tests.messaging.images import create_jpeg
from tests.support.api import get_error
from tests.support.audio import create_wav


@pytest.mark.parametrize(
    ("content", "expected_detail"),
    [
        ("[" * 100_000 + "]" * 100_000, "nested more than 16 levels"),
        ('{"a":' * 500 + "1" + "}" * 500, "nested more than 16 levels"),
        (json.dumps({"entries": [0] * 100_000}), "more than 1000 items"),
        (json.dumps({"entries": [[0] * 1000] * 30}), "more than 25000 values"),
        ("9" * 100_000, "JSON parse error"),
        (b'"\xff"', "JSON parse error"),
    ],
    ids=["deep_array", "deep_object", "long_array", "many_values", "long_integer", "not_utf_8"],
)
def test_oversized_or_malformed_json_names_its_cause(owner_client, content, expected_detail):
    response = owner_client.generic("POST", "/contacts/import", content, "application/json")

    assert response.status_code == 400
    assert expected_detail in get_error(response)["detail"]


def test_largest_contact_import_is_within_the_limits(owner_client):
    entry = {"name": "Dana", "company": "", "phones": [""] * MAX_ENTRY_PHONE_COUNT}

    response = owner_client.post("/contacts/import", {"entries": [entry] * MAX_ENTRY_COUNT})

    assert response.status_code == 200


def test_page_size_cannot_be_raised(owner_client, number):
    CallFactory.create_batch(PAGE_SIZE + 1, number=number)

    response = owner_client.get("/calls", dict.fromkeys(["limit", "pageSize", "size"], 10**9))

    assert len(response.json()["results"]) == PAGE_SIZE


def test_too_many_query_parameters_are_refused(owner_client):
    response = owner_client.get("/calls?" + "a=1&" * 2000)

    assert get_error(response)["code"] == "bad_request"


@pytest.mark.parametrize(
    "fields",
    [{"a": ["1"] * 2000}, {"photo": [ContentFile(b"a", name="a")] * 200}, {"a": "1" * 3 * 2**20}],
    ids=["many_fields", "many_files", "large_field"],
)
def test_oversized_form_is_refused(owner_client, fields):
    response = owner_client.post("/attachments", fields, format="multipart")

    assert get_error(response)["detail"] == "The request has too many or too large fields."


def test_small_photo_that_declares_billions_of_pixels_is_refused(owner_client):
    content = create_jpeg((40, 30)).replace(struct.pack(">HH", 30, 40), b"\xfd\xe8\xfd\xe8", 1)

    response = owner_client.post(
        "/attachments", {"photo": ContentFile(content, name="a.jpg")}, format="multipart"
    )

    assert get_error(response)["detail"] == "Choose a photo under 50 megapixels."


@pytest.mark.parametrize("sample_rate", [0, 100, 10**6])
def test_recording_that_declares_an_unsupported_sample_rate_is_refused(owner_client, sample_rate):
    content = bytearray(create_wav(4))
    struct.pack_into("<I", content, 24, sample_rate)
    fields = {"name": "Evening", "audio": ContentFile(content, name="a.wav")}

    response = owner_client.post("/greetings", fields, format="multipart")

    assert get_error(response)["code"] == "unreadable"
