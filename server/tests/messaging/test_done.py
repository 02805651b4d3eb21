import pytest

from tests.calls.phones import Caller


def mark_done(messenger):
    activity_count = messenger.get_conversation()["activityCount"]
    return messenger.post_request("/done", {"activityCount": activity_count})


@pytest.fixture
def messenger(customer, owner_messenger):
    """The owner's device, on a conversation that is done."""
    customer.send_text("Thanks!")
    mark_done(owner_messenger)
    return owner_messenger


@pytest.mark.parametrize(
    ("inbox_filter", "expected_count"),
    [("open", 0), ("unread", 0), ("needs_reply", 0), ("done", 1)],
)
def test_done_conversation_is_listed_only_under_done(messenger, inbox_filter, expected_count):
    assert len(messenger.list_inbox(filter=inbox_filter)) == expected_count


def test_new_text_reopens(messenger, customer):
    customer.send_text("One more thing")

    assert messenger.get_conversation()["isDone"] is False


def test_missed_call_reopens(worker, number, messenger):
    Caller(worker, number).hang_up()

    assert messenger.get_conversation()["isDone"] is False


def test_members_text_reopens(messenger):
    messenger.send_text("Following up")

    assert messenger.get_conversation()["isDone"] is False


def test_text_that_arrives_just_before_done_keeps_it_open(customer, owner_messenger):
    customer.send_text("Seen")
    activity_count = owner_messenger.get_conversation()["activityCount"]
    customer.send_text("Not seen yet")

    response = owner_messenger.post_request("/done", {"activityCount": activity_count})

    assert (response.json()["isDone"], response.json()["unreadCount"]) == (False, 2)


def test_each_change_has_one_line(messenger):
    mark_done(messenger)
    messenger.post_request("/reopen")
    messenger.post_request("/reopen")

    lines = [(entry["kind"], entry["actorName"]) for entry in messenger.list_entries()[1:]]
    assert lines == [("marked_done", "Maya Chen"), ("reopened", "Maya Chen")]


def test_wait_starts_again_after_done(worker, messenger, customer):
    worker.advance_clock(3600)

    customer.send_text("One more thing")

    conversation = messenger.get_conversation()
    assert conversation["waitingSince"] == conversation["lastActivityAt"]
