from unittest.mock import create_autospec

import pytest
from django.utils import timezone

from deskbell.accounts.models import DeviceToken
from deskbell.accounts.tokens import issue_token
from deskbell.notifications import tasks
from deskbell.notifications.messages import PushChannel, PushMessage
from deskbell.notifications.models import PushTicket
from deskbell.notifications.sender import PushResult, PushSender
from deskbell.notifications.services import send_push
from dev.models import SentPush
from tests.factories import PhoneNumberFactory
from tests.messaging.phones import Customer


def add_device(member, push_token, **fields):
    issue_token(user=member.user)
    DeviceToken.objects.filter(user=member.user, push_token=None).update(
        push_token=push_token, **fields
    )


def push_to_member(member, ttl_seconds=None):
    message = PushMessage(
        title="Missed call",
        body="(202) 555-0143",
        data={"type": "call.missed"},
        channel=PushChannel.MISSED_CALLS,
        ttl_seconds=ttl_seconds,
    )
    send_push(member_ids=[member.id], message=message)


def list_sent_tokens():
    return sorted(SentPush.objects.values_list("push_token", flat=True))


def list_attempts(sender):
    return [call.kwargs for call in sender.send_message.call_args_list]


@pytest.fixture
def sender(monkeypatch, owner):
    add_device(owner, "phone")
    sender = create_autospec(PushSender, instance=True)
    monkeypatch.setattr(tasks, "get_push_sender", lambda: sender)
    return sender


def test_push_reaches_each_unexpired_device_of_the_member(worker, owner, employee):
    add_device(owner, "phone")
    add_device(owner, "tablet")
    add_device(owner, "expired", expires_at=timezone.now())
    add_device(owner, None)
    add_device(employee, "other")

    push_to_member(owner)
    worker.run_jobs()

    assert list_sent_tokens() == ["phone", "tablet"]


def test_push_is_not_enqueued_before_the_commit(worker, owner):
    push_to_member(owner)

    assert worker.queued_tasks == []


def test_push_that_waited_past_its_ttl_is_discarded(worker, clock, owner):
    add_device(owner, "phone")
    push_to_member(owner, ttl_seconds=30)

    clock.shift(30)
    worker.run_jobs()

    assert list_sent_tokens() == []


def test_retries_carry_the_remaining_ttl_and_stop_when_it_ends(worker, owner, sender):
    sender.send_message.return_value = PushResult(retryable_tokens=["phone"])

    push_to_member(owner, ttl_seconds=10)
    worker.advance_clock(120)

    assert [attempt["message"].ttl_seconds for attempt in list_attempts(sender)] == [10, 9, 7, 3]


def test_retries_without_a_ttl_are_limited(worker, owner, sender):
    sender.send_message.return_value = PushResult(retryable_tokens=["phone"])

    push_to_member(owner)
    worker.advance_clock(3600)

    assert len(list_attempts(sender)) == tasks.MAX_ATTEMPT_COUNT


def test_retry_skips_the_tokens_that_were_accepted(worker, owner, sender):
    add_device(owner, "tablet")
    sender.send_message.side_effect = [PushResult(retryable_tokens=["tablet"]), PushResult()]

    push_to_member(owner)
    worker.advance_clock(60)

    assert list_attempts(sender)[1]["push_tokens"] == ["tablet"]


def test_unregistered_ticket_drops_the_token(worker, owner, sender):
    sender.send_message.return_value = PushResult(unregistered_tokens=["phone"])

    push_to_member(owner)
    worker.run_jobs()

    assert DeviceToken.objects.get().push_token is None


def test_unregistered_receipt_drops_the_token(worker, owner, sender):
    sender.send_message.return_value = PushResult(tokens_by_ticket_id={"ticket": "phone"})
    sender.find_unregistered_tickets.side_effect = lambda ticket_ids: set(ticket_ids)
    push_to_member(owner)
    worker.advance_clock(tasks.RECEIPT_DELAY.total_seconds())

    tasks.check_push_receipts()

    assert DeviceToken.objects.get().push_token is None
    assert not PushTicket.objects.exists()


def test_ticket_is_dropped_after_a_day_even_if_receipts_fail(worker, sender):
    sender.find_unregistered_tickets.side_effect = ConnectionError
    PushTicket.objects.create(id="ticket", push_token="phone")
    worker.advance_clock(tasks.RECEIPT_LIFETIME.total_seconds() + 1)

    with pytest.raises(ConnectionError):
        tasks.check_push_receipts()

    assert not PushTicket.objects.exists()


def test_text_push_carries_each_members_own_unread_count(worker, number, employee, sender):
    sender.send_message.return_value = PushResult()
    Customer(worker, number, "+12025550144").send_text("Are you open?")
    second_number = PhoneNumberFactory(business=number.business)
    second_number.assigned_members.add(employee)
    add_device(employee, "employee-phone")

    Customer(worker, second_number).send_text("Leaking tap")

    badge_counts = {
        attempt["push_tokens"][0]: attempt["message"].badge_count
        for attempt in list_attempts(sender)
    }
    assert badge_counts == {"phone": 2, "employee-phone": 1}


def test_call_push_leaves_the_badge_as_it_is(worker, owner, sender):
    sender.send_message.return_value = PushResult()

    push_to_member(owner)
    worker.run_jobs()

    assert list_attempts(sender)[0]["message"].badge_count is None
