import pytest

from deskbell.messaging import teamwork
from deskbell.messaging.models import Conversation
from deskbell.messaging.transactions import change_conversation
from tests.support.api import get_error


def assign_member(messenger, member):
    response = messenger.client.put(f"{messenger.path}/assignee", {"assigneeId": member.id})
    messenger.worker.run_jobs()
    return response


@pytest.fixture
def assignee_messenger(owner_messenger, employee, employee_messenger):
    owner_messenger.send_text("Hello")
    assign_member(owner_messenger, employee)
    return employee_messenger


def test_conversation_is_only_in_its_assignees_mine(assignee_messenger, owner_messenger):
    assert len(assignee_messenger.list_inbox(filter="mine")) == 1
    assert owner_messenger.list_inbox(filter="mine") == []


def test_assignee_is_notified_once(assignee_messenger, owner_messenger, employee):
    assign_member(owner_messenger, employee)

    (push,) = assignee_messenger.list_pushes("conversation.assigned")
    assert push.body == "Maya Chen assigned this conversation to you"


def test_assigning_oneself_sends_no_push(owner_messenger, owner):
    assign_member(owner_messenger, owner)

    assert owner_messenger.list_pushes("conversation.assigned") == []


def test_assignment_has_a_line(assignee_messenger):
    line = assignee_messenger.list_entries()[-1]

    assert (line["actorName"], line["assigneeName"]) == ("Maya Chen", "Theo Brandt")


@pytest.mark.parametrize(("status", "owner_push_count"), [("online", 0), ("offline", 1)])
def test_text_is_pushed_to_the_assignee_alone_while_online(
    assignee_messenger, owner_messenger, customer, status, owner_push_count
):
    assignee_messenger.client.put("/session/status", {"status": status})

    customer.send_text("Hi")

    assert len(assignee_messenger.list_pushes("message.received")) == 1
    assert len(owner_messenger.list_pushes("message.received")) == owner_push_count


def test_member_without_access_cannot_be_assigned(owner_messenger, employee):
    assert get_error(assign_member(owner_messenger, employee))["code"] == "no_access"


def test_member_of_another_business_cannot_be_assigned(owner_messenger, other_business_owner):
    response = assign_member(owner_messenger, other_business_owner)

    assert get_error(response)["code"] == "does_not_exist"


def test_losing_the_number_releases_the_assignment(
    worker, assignee_messenger, owner_messenger, employee
):
    owner_messenger.client.patch(f"/members/{employee.id}", {"numberIds": []})
    worker.run_jobs()

    assert owner_messenger.get_conversation()["assigneeId"] is None


def test_typing_reaches_teammates_but_not_the_typist(
    owner, employee, employee_messenger, get_socket_payloads
):
    employee_messenger.post_request("/typing")

    assert get_socket_payloads(owner, "conversation.typing")[0]["memberId"] == str(employee.id)
    assert get_socket_payloads(employee, "conversation.typing") == []


def test_assigned_conversation_without_texts_is_in_mine(
    owner_messenger, employee, employee_messenger
):
    assign_member(owner_messenger, employee)

    assert len(employee_messenger.list_inbox(filter="mine")) == 1


def test_conversation_without_texts_leaves_the_inbox_when_unassigned(
    owner_messenger, employee, employee_messenger
):
    assign_member(owner_messenger, employee)

    owner_messenger.client.put(f"{owner_messenger.path}/assignee", {"assigneeId": None})

    assert owner_messenger.list_inbox() == []


def test_release_keeps_an_assignment_made_since_its_query(
    monkeypatch, assignee_messenger, owner_messenger, owner, employee, number
):
    def change_after_reassignment(*args):
        Conversation.objects.update(assignee=owner)
        return change_conversation(*args)

    number.assigned_members.remove(employee)
    monkeypatch.setattr(teamwork, "change_conversation", change_after_reassignment)

    teamwork.unassign_inaccessible_conversations(employee.id)

    assert owner_messenger.get_conversation()["assigneeId"] == str(owner.id)
