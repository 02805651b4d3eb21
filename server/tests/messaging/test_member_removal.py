from uuid import uuid4

import pytest

from deskbell.businesses.removal import remove_member
from deskbell.messaging.models import Conversation
from deskbell.messaging.tasks import release_removed_member_conversations, release_scheduled_texts
from deskbell.messaging.teamwork import assign_conversation


@pytest.fixture
def conversation(customer, owner, employee, owner_messenger, employee_messenger):
    """Assigned to the employee, who has scheduled a text for an hour from now."""
    customer.send_text("Is 3 pm OK?")
    conversation = Conversation.objects.get()
    assign_conversation(conversation=conversation, member=owner, assignee=employee)
    employee_messenger.schedule_text(sendsRegardless=True)
    return conversation


@pytest.fixture
def released_conversation(worker, conversation, employee):
    remove_member(member=employee)
    worker.run_jobs()
    return conversation


@pytest.mark.usefixtures("conversation")
def test_preview_counts_conversations_and_scheduled_texts(owner_client, employee):
    preview = owner_client.get(f"/members/{employee.id}/removal").json()

    assert (preview["conversationCount"], preview["scheduledTextCount"]) == (1, 1)


@pytest.mark.usefixtures("released_conversation")
def test_conversation_is_unassigned(owner_messenger):
    assert owner_messenger.get_conversation()["assigneeId"] is None
    assert owner_messenger.list_entries()[-1]["kind"] == "unassigned"


def test_scheduled_text_is_handed_to_the_team(released_conversation, owner_messenger):
    text = released_conversation.scheduled_texts.get()

    assert (text.state, text.review_reason) == ("needs_review", "no_access")
    assert len(owner_messenger.list_pushes("scheduled-text.needs-review")) == 1


@pytest.mark.usefixtures("released_conversation")
def test_held_text_is_not_sent_when_due(worker, customer):
    worker.advance_clock(3600)

    release_scheduled_texts()

    assert customer.list_received_bodies() == []


def test_teammate_can_send_the_held_text(released_conversation, owner_messenger, customer):
    text = released_conversation.scheduled_texts.get()

    owner_messenger.post_request(f"/scheduled-texts/{text.id}/send")

    assert customer.list_received_bodies() == ["Reminder"]


def test_sweep_releases_the_conversation_when_the_task_is_lost(worker, conversation, employee):
    remove_member(member=employee)
    worker.drop_tasks()

    release_removed_member_conversations()

    conversation.refresh_from_db()
    assert (conversation.assignee, conversation.has_text_to_review) == (None, True)


def test_texts_and_notes_keep_the_name(employee, employee_messenger, owner_messenger):
    employee_messenger.send_text("On my way")
    employee_messenger.post_request("/notes", {"id": uuid4(), "body": "Gate", "mentionedIds": []})

    remove_member(member=employee)

    assert [entry["actorName"] for entry in owner_messenger.list_entries()] == ["Theo Brandt"] * 2
