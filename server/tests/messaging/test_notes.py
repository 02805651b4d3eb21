from uuid import uuid4

import pytest

from deskbell.accounts.models import DeviceToken
from dev.models import SentPush


def add_note(messenger, body="Can you take it?", **fields):
    return messenger.post_request("/notes", {"id": uuid4(), "body": body, **fields})


def test_teammate_sees_the_note(owner_messenger, employee_messenger):
    add_note(owner_messenger)

    assert employee_messenger.list_entries()[0]["note"]["body"] == "Can you take it?"


def test_note_never_reaches_the_customer(owner_messenger, customer):
    note_id = add_note(owner_messenger).json()["id"]

    owner_messenger.post_request(f"/messages/{note_id}/retry")
    owner_messenger.post_request(f"/scheduled-texts/{note_id}/send")

    assert customer.list_received_bodies() == []


def test_note_is_no_reply(owner_messenger, customer):
    customer.send_text("Hello")

    add_note(owner_messenger)

    assert owner_messenger.get_conversation()["waitingSince"] is not None


def test_repeated_request_adds_one_note(owner_messenger):
    note_id = uuid4()

    add_note(owner_messenger, id=note_id)
    add_note(owner_messenger, id=note_id)

    assert len(owner_messenger.list_entries()) == 1


def test_mention_is_pushed(owner_messenger, employee, employee_messenger):
    add_note(owner_messenger, "@Theo yours?", mentionedIds=[employee.id])

    (push,) = employee_messenger.list_pushes("note.mentioned")
    assert push.body == "Maya Chen mentioned you: @Theo yours?"


def test_mention_makes_the_conversation_unread(owner_messenger, employee, employee_messenger):
    add_note(owner_messenger, mentionedIds=[employee.id])

    assert len(employee_messenger.list_inbox(filter="unread")) == 1


@pytest.mark.parametrize("member_name", ["employee", "other_business_owner"])
def test_mention_of_someone_without_access_is_not_pushed(
    request, owner_messenger, employee_client, other_business_client, member_name
):
    unauthorized_member = request.getfixturevalue(member_name)
    DeviceToken.objects.filter(user=unauthorized_member.user).update(
        push_token="unauthorized-phone"
    )

    add_note(owner_messenger, mentionedIds=[unauthorized_member.id])

    assert not SentPush.objects.exists()


def test_owner_can_delete_an_employees_note(owner_messenger, employee_messenger):
    note_id = add_note(employee_messenger).json()["id"]

    owner_messenger.client.delete(f"{owner_messenger.path}/notes/{note_id}")

    assert employee_messenger.list_entries() == []


def test_employee_cannot_delete_someone_elses_note(owner_messenger, employee_messenger):
    note_id = add_note(owner_messenger).json()["id"]

    response = employee_messenger.client.delete(f"{owner_messenger.path}/notes/{note_id}")

    assert response.status_code == 403
