import pytest

from deskbell.businesses.removal import remove_member
from tests.calls.phones import CUSTOMER
from tests.factories import CallFactory
from tests.memos.actions import create_memo, delete_memo, list_texts, post_memo, put_memo

parametrize_writes = pytest.mark.parametrize("send_write", [put_memo, delete_memo])


def test_employee_reads_the_owners_memo(contact, owner_client, employee_client):
    create_memo(owner_client, "Shared", contactId=contact.id)

    assert list_texts(employee_client, f"/contacts/{contact.id}") == ["Shared"]


def test_memo_keeps_the_name_of_a_removed_author(contact, owner_client, employee, employee_client):
    create_memo(employee_client, contactId=contact.id)

    remove_member(member=employee)

    [memo] = owner_client.get(f"/contacts/{contact.id}/memos").json()["results"]
    assert memo["authorName"] == "Theo Brandt"


@parametrize_writes
def test_employee_cannot_change_another_authors_memo(
    contact, owner_client, employee_client, send_write
):
    memo = create_memo(owner_client, contactId=contact.id)

    assert send_write(employee_client, memo["id"]).status_code == 403


@parametrize_writes
@pytest.mark.parametrize("client_name", ["employee_client", "owner_client"])
def test_author_and_owner_can_change_a_memo(
    request, contact, employee_client, send_write, client_name
):
    memo = create_memo(employee_client, "Original", contactId=contact.id)

    send_write(request.getfixturevalue(client_name), memo["id"])

    assert "Original" not in list_texts(employee_client, f"/contacts/{contact.id}")


@pytest.mark.parametrize(
    ("client_name", "remote"), [("other_business_client", CUSTOMER), ("employee_client", "")]
)
def test_memo_of_an_inaccessible_call_is_not_found(
    request, number, owner_client, client_name, remote
):
    client = request.getfixturevalue(client_name)
    call = CallFactory(number=number, remote=remote)
    memo = create_memo(owner_client, callId=call.id)

    responses = [
        client.get(f"/calls/{call.id}/memos"),
        post_memo(client, callId=call.id),
        put_memo(client, memo["id"]),
        delete_memo(client, memo["id"]),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_contact_of_another_business_is_not_found(contact, other_business_client):
    assert other_business_client.get(f"/contacts/{contact.id}/memos").status_code == 404
    assert post_memo(other_business_client, contactId=contact.id).status_code == 404
