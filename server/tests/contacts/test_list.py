from uuid import uuid4

import pytest
from django.utils.http import urlsafe_base64_encode

from deskbell.core.pagination import PAGE_SIZE
from tests.support.api import get_error


def list_names(client, **query):
    return [contact["name"] for contact in client.get("/contacts", query).json()["results"]]


@pytest.mark.parametrize(
    "query",
    ["JOSE", "35", "álv", "alvarez jose", "électr", "(510) 555", "5\u20110135", "+1 510 555 0135"],
)
def test_search_ignores_case_accents_and_formatting(owner_client, create_contact, query):
    create_contact("José Álvarez", ["+15105550135", "+15105550136"], company="Bay Electric")
    create_contact("Dana Whitfield")

    assert list_names(owner_client, query=query) == ["José Álvarez"]


def test_digits_also_match_a_name(owner_client, create_contact):
    create_contact("Pier 987 Grill")

    assert list_names(owner_client, query="987") == ["Pier 987 Grill"]


def test_finds_number_when_matches_are_too_many_for_the_index(
    owner_client, create_contact, monkeypatch
):
    monkeypatch.setattr("deskbell.contacts.selectors.MAX_INDEXED_MATCH_COUNT", 0)
    create_contact("Omar", ["+15105550135"])
    create_contact("Dana", ["+14155550118"])

    assert list_names(owner_client, query="510") == ["Omar"]


@pytest.mark.parametrize("query", ["🎂", "王", "伟 cakes"])
def test_finds_name_by_characters_without_a_trigram(owner_client, create_contact, query):
    create_contact("王伟 🎂 Cakes")

    assert list_names(owner_client, query=query) == ["王伟 🎂 Cakes"]


@pytest.mark.parametrize("query", ["%", "_", "Omar 555"])
@pytest.mark.usefixtures("contact_path")
def test_unrelated_query_matches_nothing(owner_client, query):
    assert list_names(owner_client, query=query) == []


def test_sections_are_alphabetical_and_contiguous(owner_client, create_contact):
    for index, name in enumerate(["Zoe", "王伟", "Émile", "ed", "24 Hour Locks"]):
        create_contact(name, [f"+1510555010{index}"])

    contacts = owner_client.get("/contacts").json()["results"]

    assert [f"{contact['section']} {contact['name']}" for contact in contacts] == [
        "# 24 Hour Locks",
        "# 王伟",
        "E ed",
        "E Émile",
        "Z Zoe",
    ]


def test_pages_cover_equal_names_with_fixed_query_count(
    owner_client, django_assert_max_num_queries
):
    entries = [
        {"name": "Ana K", "company": "", "phones": [f"+151055501{index:02}"]}
        for index in range(PAGE_SIZE + 5)
    ]
    owner_client.post("/contacts/import", {"entries": entries})

    with django_assert_max_num_queries(2):
        first_page = owner_client.get("/contacts").json()
    last_page = owner_client.get("/contacts", {"cursor": first_page["nextCursor"]}).json()

    phones = [contact["phones"] for contact in first_page["results"] + last_page["results"]]
    assert sorted(phones) == [entry["phones"] for entry in entries]


def test_cursor_with_nul_is_refused(owner_client):
    cursor = urlsafe_base64_encode(f"a\x00 {uuid4()}".encode())

    assert get_error(owner_client.get("/contacts", {"cursor": cursor}))["attr"] == "cursor"
