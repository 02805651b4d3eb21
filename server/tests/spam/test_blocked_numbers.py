import pytest

from deskbell.core.pagination import PAGE_SIZE
from tests.calls.phones import CUSTOMER
from tests.support.api import get_error


def list_blocked_numbers(client):
    return client.get("/blocked-numbers").json()["results"]


def get_block(client):
    return client.get("/blocked-numbers/status", {"remote": CUSTOMER}).json()["block"]


def test_typed_number_is_listed_once_with_who_marked_it(mark_spam, owner_client):
    mark_spam("(202) 555-0143", CUSTOMER)

    (row,) = list_blocked_numbers(owner_client)

    assert (row["remote"], row["reason"]) == (CUSTOMER, "marked")
    assert row["markedByName"] == "Theo Brandt"


def test_reported_number_is_listed_once_it_has_called(report_number, place_call, owner_client):
    report_number(5)
    assert list_blocked_numbers(owner_client) == []

    place_call()

    (row,) = list_blocked_numbers(owner_client)
    assert (row["reason"], row["reportCount"]) == ("reported", 5)


def test_reported_number_leaves_the_list_with_its_reports(report_number, place_call, owner_client):
    report_number(5)
    place_call()

    report_number(2)

    assert list_blocked_numbers(owner_client) == []


def test_allowed_number_is_not_listed(report_number, unblock_number, owner_client):
    report_number(5)

    unblock_number(CUSTOMER)

    assert (list_blocked_numbers(owner_client), get_block(owner_client)) == ([], None)


def test_list_is_paged(mark_spam, owner_client):
    remotes = {f"+120255501{index:02}" for index in range(PAGE_SIZE + 1)}
    mark_spam(*remotes)

    first_page = owner_client.get("/blocked-numbers").json()
    last_page = owner_client.get("/blocked-numbers", {"cursor": first_page["nextCursor"]}).json()

    assert {row["remote"] for row in first_page["results"] + last_page["results"]} == remotes
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("remote", ["", "anonymous", "Unknown sender"])
def test_private_caller_cannot_be_marked(mark_spam, remote):
    assert get_error(mark_spam(remote))["detail"].startswith("Private callers can’t be blocked")


@pytest.mark.parametrize("remote", ["555-01", "Never texted", None])
def test_invalid_number_is_refused(mark_spam, remote):
    assert get_error(mark_spam(remote))["detail"] == "Enter a valid phone number"


def test_mark_is_published(mark_spam, owner, get_socket_payloads):
    mark_spam(CUSTOMER)

    assert {"resource": "blocked-numbers"} in get_socket_payloads(owner, "resource.changed")


def test_another_business_sees_no_marks(mark_spam, other_business_client):
    mark_spam(CUSTOMER)

    assert list_blocked_numbers(other_business_client) == []
    assert get_block(other_business_client) is None


def test_another_business_cannot_remove_a_mark(mark_spam, other_business_client, owner_client):
    mark_spam(CUSTOMER)

    other_business_client.post("/blocked-numbers/unblock", {"remotes": [CUSTOMER]})

    assert get_block(owner_client) == {"reason": "marked", "reportCount": 0}
