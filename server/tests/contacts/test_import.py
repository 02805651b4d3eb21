import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.contacts.models import Contact
from tests.calls.phones import CUSTOMER
from tests.support.api import get_error

PHONE = "+15105550164"


def build_entry(name="Omar Reyes", company="", phones=(PHONE,)):
    return {"name": name, "company": company, "phones": phones}


def import_entries(client, *entries):
    return client.generic(
        "POST", "/contacts/import", json.dumps({"entries": entries}), "application/json"
    )


def list_contacts(client):
    return client.get("/contacts").json()["results"]


@pytest.mark.parametrize(
    "suffix", ["", " ext. 204", "x12", " Extension 3", ",,3,44#", ";ext=9", "p123", " #5"]
)
def test_extension_or_pause_is_dropped(owner_client, suffix):
    import_entries(owner_client, build_entry(phones=[f"(510) 555-0164{suffix}"]))

    assert list_contacts(owner_client)[0]["phones"] == [PHONE]


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"name": "\u200b", "company": "Mission Hardware"}, "Mission Hardware"),
        ({"name": "x" * 200}, "x" * 60),
        ({"name": "Omar\x00\nReyes \ud83c"}, "Omar Reyes"),
    ],
)
def test_name_is_made_storable(owner_client, fields, expected_name):
    import_entries(owner_client, build_entry(**fields))

    assert list_contacts(owner_client)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"name": ""}, "no_name"),
        ({"phones": []}, "no_usable_number"),
        ({"phones": ["*86"]}, "no_usable_number"),
    ],
)
def test_unusable_entry_is_skipped(owner_client, fields, expected_status):
    (outcome,) = import_entries(owner_client, build_entry(**fields)).json()

    assert (outcome["status"], list_contacts(owner_client)) == (expected_status, [])


@pytest.mark.usefixtures("contact_path")
def test_entry_keeps_its_usable_number_and_reports_the_others(owner_client):
    entry = build_entry(phones=["555-0148", CUSTOMER, PHONE, "510 555 0164"])

    (outcome,) = import_entries(owner_client, entry).json()

    assert outcome["status"] == "imported"
    assert outcome["skippedPhones"] == [
        {"phone": CUSTOMER, "reason": "already_saved", "contactName": "Dana Whitfield"},
        {"phone": "555-0148", "reason": "invalid", "contactName": None},
    ]


def test_number_past_the_limit_is_reported(owner_client):
    phones = [f"+151055501{index:02}" for index in range(11)]

    (outcome,) = import_entries(owner_client, build_entry(phones=phones)).json()

    assert outcome["skippedPhones"] == [
        {"phone": phones[10], "reason": "over_limit", "contactName": None}
    ]


def test_request_past_the_limit_is_refused(owner_client):
    response = import_entries(owner_client, *[build_entry()] * 201)

    assert get_error(response)["detail"] == "Import up to 200 contacts at a time."


@settings(max_examples=20)
@given(st.lists(st.lists(st.sampled_from([PHONE, CUSTOMER, "+14155550118"])), max_size=5))
def test_each_number_is_stored_once(owner_client, phone_lists):
    Contact.objects.all().delete()
    entries = [build_entry(phones=phones) for phones in phone_lists]

    import_entries(owner_client, *entries)
    import_entries(owner_client, *reversed(entries))

    stored_phones = [phone for row in list_contacts(owner_client) for phone in row["phones"]]
    assert sorted(stored_phones) == sorted({phone for phones in phone_lists for phone in phones})
