from uuid import uuid4

import pytest

from deskbell.core.pagination import PAGE_SIZE


def get_page(messenger, **query):
    return messenger.client.get(f"{messenger.path}/timeline", query).json()


@pytest.fixture
def middle_page(customer, owner_messenger):
    """The page around text "17" of the texts "0" to "34"."""
    for index in range(35):
        customer.send_text(str(index))
    entries = owner_messenger.list_entries()
    entry_id = next(entry["id"] for entry in entries if entry["message"]["body"] == "17")
    return get_page(owner_messenger, around=entry_id)


def test_timeline_pages_both_ways_from_an_old_entry(middle_page, owner_messenger):
    pages = [
        get_page(owner_messenger, after=middle_page["previousCursor"]),
        middle_page,
        get_page(owner_messenger, cursor=middle_page["nextCursor"]),
    ]

    bodies = [entry["message"]["body"] for page in pages for entry in page["results"]]
    assert bodies == [str(index) for index in reversed(range(35))]


def test_newer_page_links_back_to_the_older_one(middle_page, owner_messenger):
    newer_page = get_page(owner_messenger, after=middle_page["previousCursor"])

    older_page = get_page(owner_messenger, cursor=newer_page["nextCursor"])

    assert older_page["results"][0] == middle_page["results"][0]


def test_empty_newer_page_links_to_the_newest_entry(customer, owner_messenger):
    for index in range(PAGE_SIZE // 2 + 1):
        customer.send_text(str(index))
    note_id = uuid4()
    owner_messenger.post_request("/notes", {"id": note_id, "body": "Call back"})
    page = get_page(owner_messenger, around=owner_messenger.list_entries()[0]["id"])
    owner_messenger.client.delete(f"{owner_messenger.path}/notes/{note_id}")

    empty_page = get_page(owner_messenger, after=page["previousCursor"])

    assert empty_page["results"] == []
    assert get_page(owner_messenger, cursor=empty_page["nextCursor"])["results"] == page["results"]
