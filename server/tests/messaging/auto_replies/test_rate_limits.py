from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deskbell.businesses.models import Member
from deskbell.messaging.models import Conversation, Message
from deskbell.messaging.tasks import apply_sms_event
from deskbell.telephony.models import ProviderEvent
from dev.carrier.faults import set_fault
from dev.carrier.texts import send_customer_text
from tests.calls.phones import CUSTOMER, Caller, MemberPhone
from tests.messaging.auto_replies.actions import (
    AWAY_BODY,
    MISSED_CALL_BODY,
    count_auto_replies,
    miss_call,
    set_status,
)
from tests.messaging.phones import SEND_SECONDS
from tests.support.concurrency import run_concurrently
from tests.support.properties import roll_back_example

DAY_SECONDS = 24 * 60 * 60


def complete_call(worker, number, owner):
    set_status(owner, Member.Status.ONLINE)
    caller = Caller(worker, number)
    MemberPhone(worker, owner).answer_call(caller.get_call())
    caller.hang_up()
    set_status(owner, Member.Status.OFFLINE)


@pytest.mark.parametrize(("seconds", "expected_count"), [(DAY_SECONDS - 1, 1), (DAY_SECONDS, 2)])
def test_conversation_gets_one_reply_in_24_hours(worker, contact_business, seconds, expected_count):
    contact_business()
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_both_kinds_share_the_24_hour_limit(worker, number, customer):
    miss_call(worker, number)

    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [MISSED_CALL_BODY]


def test_deleting_a_failed_reply_does_not_reset_the_limit(contact_business, owner_messenger):
    set_fault("send_sms", "refuse")
    contact_business()
    reply_id = owner_messenger.list_entries()[-1]["id"]
    response = owner_messenger.client.delete(f"{owner_messenger.path}/messages/{reply_id}")

    contact_business()

    assert (response.status_code, count_auto_replies()) == (204, 0)


@pytest.mark.parametrize(("seconds", "expected_count"), [(299, 0), (300, 1)])
def test_no_reply_within_5_minutes_of_a_teammates_text(
    worker, contact_business, owner_messenger, seconds, expected_count
):
    owner_messenger.queue_text("On our way")
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_answered_call_gets_no_reply(worker, number, owner):
    complete_call(worker, number, owner)

    assert count_auto_replies() == 0


@pytest.mark.parametrize(("seconds", "expected_count"), [(299, 0), (300, 1)])
def test_no_reply_within_5_minutes_of_an_answered_call(
    worker, number, owner, contact_business, seconds, expected_count
):
    complete_call(worker, number, owner)
    worker.advance_clock(seconds - 1)

    contact_business()

    assert count_auto_replies() == expected_count


def test_duplicate_event_gets_one_reply(customer):
    set_fault("sms.received", "duplicate")

    customer.send_text("Are you open?")

    assert customer.list_received_bodies() == [AWAY_BODY]


@pytest.mark.django_db(transaction=True)
def test_three_first_texts_on_three_workers_get_one_reply(number):
    for body in "abc":
        send_customer_text(from_number=CUSTOMER, to_number=number.e164, body=body)
    event_ids = ProviderEvent.objects.values_list("pk", flat=True)

    run_concurrently(*(lambda pk=pk: apply_sms_event(pk) for pk in event_ids))

    assert (Conversation.objects.get().inbound_count, count_auto_replies()) == (3, 1)


def test_customers_auto_responder_ends_after_one_reply(worker, customer):
    customer.send_text("Are you open?")
    for _ in range(5):
        worker.advance_clock(SEND_SECONDS)
        customer.send_text("I'm driving and will get back to you.")

    assert customer.list_received_bodies() == [AWAY_BODY]


@settings(max_examples=15)
@given(contacts=st.lists(st.tuples(st.integers(0, 30), st.booleans()), min_size=2, max_size=5))
def test_replies_are_24_hours_apart_for_any_calls_and_texts(worker, number, customer, contacts):
    with roll_back_example(worker):
        for delay_hours, is_call in contacts:
            worker.advance_clock(delay_hours * 60 * 60)
            if is_call:
                miss_call(worker, number)
            else:
                customer.send_text("Are you open?")

        replies = Message.objects.filter(origin="auto_reply").order_by("created_at")
        # Whole seconds, since a reply is dated a microsecond after a cause with the same time.
        times = [int(reply.created_at.timestamp()) for reply in replies]
        assert times
        assert all(later - earlier >= DAY_SECONDS for earlier, later in pairwise(times))
