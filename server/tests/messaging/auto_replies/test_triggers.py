import pytest

from deskbell.businesses.models import Member
from deskbell.calls.models import Call
from deskbell.calls.voicemails import mark_voicemail_heard
from deskbell.messaging.models import AutoReply
from tests.calls.phones import Caller
from tests.factories import PhoneNumberFactory
from tests.messaging.auto_replies.actions import (
    AWAY_BODY,
    MISSED_CALL_BODY,
    count_auto_replies,
    miss_call,
    set_status,
)
from tests.messaging.phones import Customer


def test_missed_call_gets_the_missed_call_reply(worker, number, customer):
    miss_call(worker, number)

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]


def test_voicemail_gets_the_missed_call_reply(worker, number, customer):
    caller = Caller(worker, number)
    caller.leave_voicemail()

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]
    assert caller.get_call().state == Call.State.VOICEMAIL


def test_hearing_a_voicemail_sends_no_reply(worker, number):
    AutoReply.objects.update(is_enabled=False)
    caller = Caller(worker, number)
    caller.leave_voicemail()
    AutoReply.objects.update(is_enabled=True)

    mark_voicemail_heard(call_id=caller.get_call().id)

    assert count_auto_replies() == 0


def test_missed_call_gets_a_reply_while_the_team_is_online(worker, number, owner):
    set_status(owner, Member.Status.ONLINE)

    miss_call(worker, number)

    assert count_auto_replies() == 1


def test_text_gets_the_away_reply(customer):
    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [AWAY_BODY]


@pytest.mark.parametrize(("has_access", "expected_count"), [(True, 0), (False, 1)])
def test_only_an_online_member_with_access_prevents_the_away_reply(
    customer, number, employee, has_access, expected_count
):
    if has_access:
        number.assigned_members.add(employee)

    customer.send_text("Are you open?")

    assert count_auto_replies() == expected_count


def test_disabled_reply_is_not_sent(contact_business):
    AutoReply.objects.update(is_enabled=False)

    contact_business()

    assert count_auto_replies() == 0


def test_another_number_has_no_replies_by_default(worker, business):
    other_number = PhoneNumberFactory(business=business)

    Customer(worker, other_number).send_text("Are you open?")
    miss_call(worker, other_number)

    assert count_auto_replies() == 0


def test_reply_follows_its_cause_and_leaves_the_conversation_in_needs_reply(
    contact_business, owner_messenger
):
    contact_business()

    assert owner_messenger.list_entries()[-1]["message"]["origin"] == "auto_reply"
    assert len(owner_messenger.list_inbox(filter="needs_reply")) == 1
