from uuid import uuid4

import pytest

from deskbell.contacts.models import Contact
from deskbell.core.pagination import PAGE_SIZE
from deskbell.memos.models import Memo
from tests.calls.phones import CUSTOMER
from tests.factories import CallFactory
from tests.memos.actions import create_memo, delete_memo, list_texts, post_memo, put_memo
from tests.support.api import get_error


def test_call_memo_is_listed_on_the_call_and_its_contact(worker, number, contact, owner_client):
    call = CallFactory(number=number, remote=CUSTOMER)
    create_memo(owner_client, "Older", contactId=contact.id)
    worker.advance_clock(1)
    create_memo(owner_client, "Newer", callId=call.id, contactName="Ignored")

    assert list_texts(owner_client, f"/contacts/{contact.id}") == ["Newer", "Older"]
    assert list_texts(owner_client, f"/calls/{call.id}") == ["Newer"]
    assert Contact.objects.get().name == "Dana Whitfield"


def test_list_is_paginated_with_a_fixed_query_count(
    contact, owner, owner_client, django_assert_max_num_queries
):
    Memo.objects.bulk_create(
        Memo(business=owner.business, contact=contact, author=owner, text="A")
        for _ in range(PAGE_SIZE + 1)
    )
    path = f"/contacts/{contact.id}/memos"

    with django_assert_max_num_queries(4):
        first_page = owner_client.get(path).json()
    last_page = owner_client.get(path, {"cursor": first_page["nextCursor"]}).json()

    assert (len(first_page["results"]), len(last_page["results"])) == (PAGE_SIZE, 1)


@pytest.mark.parametrize(
    ("contact_name", "expected_name"), [(" Lee  Park ", "Lee Park"), ("", "(202) 555-0143")]
)
def test_unknown_number_gains_a_contact(number, owner_client, contact_name, expected_name):
    call = CallFactory(number=number, remote="+12025550143")

    memo = create_memo(owner_client, callId=call.id, contactName=contact_name)

    contact = owner_client.get(f"/contacts/{memo['contactId']}").json()
    assert (contact["name"], contact["phones"]) == (expected_name, ["+12025550143"])


@pytest.mark.parametrize("remote", ["", "72975"])
def test_caller_without_a_phone_number_gains_no_contact(number, owner_client, remote):
    call = CallFactory(number=number, remote=remote)

    create_memo(owner_client, "Will call back", callId=call.id)

    assert list_texts(owner_client, f"/calls/{call.id}") == ["Will call back"]
    assert not Contact.objects.exists()


def test_length_counts_code_points(contact, owner_client):
    assert create_memo(owner_client, "🔧" * 2000, contactId=contact.id)["text"] == "🔧" * 2000


@pytest.mark.parametrize(
    ("text", "expected_detail"),
    [(" \n", "Enter a memo"), ("a" * 2001, "Use 2,000 characters or fewer")],
    ids=["blank", "too long"],
)
def test_invalid_text_is_rejected(contact, owner_client, text, expected_detail):
    response = post_memo(owner_client, text, contactId=contact.id)

    assert get_error(response)["detail"] == expected_detail


@pytest.mark.parametrize("fields", [{}, {"contactId": uuid4(), "callId": uuid4()}])
def test_create_needs_exactly_one_parent(owner_client, fields):
    assert post_memo(owner_client, **fields).status_code == 400


def test_deleting_a_contact_deletes_its_memos(contact, owner_client):
    create_memo(owner_client, contactId=contact.id)

    owner_client.delete(f"/contacts/{contact.id}")

    assert not Memo.objects.exists()


def test_each_write_is_published(contact, owner_client, employee, get_socket_payloads):
    memo = create_memo(owner_client, contactId=contact.id)
    put_memo(owner_client, memo["id"])
    delete_memo(owner_client, memo["id"])

    assert get_socket_payloads(employee, "resource.changed").count({"resource": "memos"}) == 3


def test_replayed_create_adds_one_memo(contact, owner_client):
    fields = {"id": uuid4(), "operationId": uuid4(), "contactId": contact.id}

    assert create_memo(owner_client, **fields) == create_memo(owner_client, **fields)
    assert Memo.objects.count() == 1


def test_replayed_create_does_not_restore_a_deleted_memo(contact, owner_client):
    fields = {"id": uuid4(), "operationId": uuid4(), "contactId": contact.id}
    create_memo(owner_client, **fields)
    delete_memo(owner_client, fields["id"])

    assert create_memo(owner_client, **fields) is None
    assert not Memo.objects.exists()


def test_replayed_edit_does_not_overwrite_a_later_edit(contact, owner_client, employee_client):
    memo, operation_id = create_memo(employee_client, contactId=contact.id), uuid4()
    put_memo(employee_client, memo["id"], "First edit", operation_id)
    put_memo(owner_client, memo["id"], "Later edit")

    response = put_memo(employee_client, memo["id"], "First edit", operation_id)

    assert response.json()["memo"]["text"] == "Later edit"


def test_replayed_delete_succeeds(contact, owner_client):
    memo, operation_id = create_memo(owner_client, contactId=contact.id), uuid4()
    delete_memo(owner_client, memo["id"], operation_id)

    assert delete_memo(owner_client, memo["id"], operation_id).status_code == 204


def test_replay_of_a_rejected_operation_is_rejected_again(owner_client):
    fields = {"id": uuid4(), "operationId": uuid4(), "contactId": uuid4()}

    assert [post_memo(owner_client, **fields).status_code for _ in range(2)] == [404, 404]


def test_new_operation_cannot_reuse_a_memo_id(contact, owner_client):
    memo = create_memo(owner_client, contactId=contact.id)

    assert post_memo(owner_client, id=memo["id"], contactId=contact.id).status_code == 409
